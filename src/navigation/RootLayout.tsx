import { StatusBannerContext } from '../components/layout/StatusBannerContext'
import NotificationRouter from '../components/notifications/NotificationRouter'
import SheetHost from '../components/sheets/SheetHost'
import BannerStatus from '../components/status/BannerStatus'
import JoinLinkRouter from './JoinLinkRouter'
import KeyboardArea from './KeyboardArea'
import PromptExactAlarms from './PromptExactAlarms'
import { useMembershipEndedNotice } from './useMembershipEndedNotice'
import { useWelcomeRedirect } from './useWelcomeRedirect'

type Props = { children: React.ReactNode }

/** Wraps all screens. The keyboard shortens it, which keeps every footer and sheet visible. */
export default function RootLayout(props: Props): React.ReactElement {
  useMembershipEndedNotice()
  useWelcomeRedirect()
  return (
    <KeyboardArea>
      <SheetHost>
        <StatusBannerContext value={BannerStatus}>{props.children}</StatusBannerContext>
        <JoinLinkRouter />
        <NotificationRouter />
        <PromptExactAlarms />
      </SheetHost>
    </KeyboardArea>
  )
}
