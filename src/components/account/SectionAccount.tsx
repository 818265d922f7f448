import LogOut from 'lucide-react-native/icons/log-out'
import UserRound from 'lucide-react-native/icons/user-round'
import { useTranslation } from 'react-i18next'

import type { User } from '../../generated/api'
import { useAppSelector } from '../../redux/hooks'
import { selectIsOffline } from '../../redux/status/statusSlice'
import CardRows from '../kit/CardRows'
import RowItem from '../kit/RowItem'
import Section from '../kit/Section'
import TileIcon from '../kit/TileIcon'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalDisplayName from './ModalDisplayName'
import { useAccountGate } from './useAccountGate'
import { useSignOut } from './useSignOut'

type Props = { user: User }

export default function SectionAccount(props: Props): React.ReactElement {
  const { t } = useTranslation()
  const showSheet = useShowSheet()
  const signOut = useSignOut()
  const { requireSignIn } = useAccountGate()
  const isOffline = useAppSelector(selectIsOffline)

  async function editDisplayName(): Promise<void> {
    if (await requireSignIn()) {
      showSheet((close) => <ModalDisplayName onClose={close} />)
    }
  }

  return (
    <Section title={t('account.title')} variant="overline">
      <CardRows>
        <RowItem
          detail={props.user.displayName || t('account.displayName.missing')}
          isDisabled={isOffline}
          leading={<TileIcon icon={UserRound} />}
          onPress={editDisplayName}
          title={t('account.displayName.title')}
        />
        <RowItem
          leading={<TileIcon icon={LogOut} tone="neutral" />}
          onPress={signOut}
          title={t('account.signOut')}
          trailing={null}
        />
      </CardRows>
    </Section>
  )
}
