import { StatusBannerContext } from '../components/layout/StatusBannerContext'
import { useNotificationRouting } from '../components/notifications/useNotificationRouting'
import SheetHost from '../components/sheets/SheetHost'
import BannerStatus from '../components/status/BannerStatus'
import KeyboardArea from './KeyboardArea'
import PromptExactAlarms from './PromptExactAlarms'
import { useInviteLinks } from './useInviteLinks'
import { useMembershipEndedNotice } from './useMembershipEndedNotice'

type Props = { children: React.ReactNode }

/** Wraps all screens. The keyboard shortens it, which keeps every footer and sheet visible. */
export default function RootLayout(props: Props): React.ReactElement {
  useInviteLinks()
  useMembershipEndedNotice()
  useNotificationRouting()
  return (
    <KeyboardArea>
      <SheetHost>
        <StatusBannerContext value={BannerStatus}>{props.children}</StatusBannerContext>
        <PromptExactAlarms />
      </SheetHost>
    </KeyboardArea>
  )
}
