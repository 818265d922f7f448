import { useNavigation } from '@react-navigation/native'
import Copy from 'lucide-react-native/icons/copy'
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone'
import UserRoundX from 'lucide-react-native/icons/user-round-x'
import { useTranslation } from 'react-i18next'

import type { User } from '../../generated/api'
import { signOutOtherDevices } from '../../redux/account/sessionThunks'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectIsOffline } from '../../redux/status/statusSlice'
import { toastShown } from '../../redux/toast/toastSlice'
import { useCopyText } from '../hooks/useCopyText'
import CardRows from '../kit/CardRows'
import RowItem from '../kit/RowItem'
import Section from '../kit/Section'
import TileIcon from '../kit/TileIcon'
import { useConfirm } from '../sheets/useConfirm'
import { useAccountGate } from './useAccountGate'

type Props = { user: User }

/** The account's rarely used actions, which end Settings. */
export default function SectionAccountAccess(props: Props): React.ReactElement {
  const { t } = useTranslation()
  const copyText = useCopyText()
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const confirm = useConfirm()
  const { requireSignIn } = useAccountGate()
  const isOffline = useAppSelector(selectIsOffline)

  async function confirmSignOutOthers(): Promise<void> {
    if (!(await requireSignIn())) {
      return
    }
    const isConfirmed = await confirm({
      confirmLabel: t('account.otherDevices.confirm'),
      icon: TabletSmartphone,
      message: t('account.otherDevices.message'),
      onConfirm: () => dispatch(signOutOtherDevices()),
      title: t('account.otherDevices.question'),
    })
    if (isConfirmed) {
      dispatch(toastShown(t('account.otherDevices.done')))
    }
  }

  return (
    <Section title={t('account.manageTitle')} variant="overline">
      <CardRows>
        <RowItem
          detail={props.user.id}
          leading={<TileIcon icon={Copy} tone="neutral" />}
          onPress={() => copyText(props.user.id)}
          title={t('settings.copyAccountId')}
          trailing={null}
        />
        <RowItem
          isDisabled={isOffline}
          leading={<TileIcon icon={TabletSmartphone} tone="neutral" />}
          onPress={confirmSignOutOthers}
          title={t('account.otherDevices.title')}
          trailing={null}
        />
        <RowItem
          leading={<TileIcon icon={UserRoundX} tone="danger" />}
          onPress={() => navigation.navigate('AccountDelete')}
          title={t('account.delete.title')}
          titleColor="danger"
        />
      </CardRows>
    </Section>
  )
}
