import Bell from 'lucide-react-native/icons/bell'
import { useTranslation } from 'react-i18next'

import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { remindHouseholds } from '../../redux/notifications/notificationThunks'
import { selectIsOffline } from '../../redux/status/statusSlice'
import { useAccountGate } from '../account/useAccountGate'
import ButtonAction from '../kit/ButtonAction'
import { useConfirm } from '../sheets/useConfirm'

type Props = {
  eventId: string
  /** The number of households that have not replied. */
  householdCount: number
}

export default function ButtonRemindFamilies(props: Props): React.ReactElement {
  const { eventId, householdCount: count } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const confirm = useConfirm()
  const { requireAdult } = useAccountGate()
  const isOffline = useAppSelector(selectIsOffline)

  async function confirmReminder(): Promise<void> {
    if (await requireAdult()) {
      await confirm({
        confirmLabel: t('notifications.remind.confirm'),
        icon: Bell,
        message: t('notifications.remind.message'),
        onConfirm: () => dispatch(remindHouseholds(eventId)),
        title: t('notifications.remind.title'),
      })
    }
  }

  return (
    <ButtonAction
      icon={Bell}
      isCompact
      isDisabled={isOffline}
      label={t('notifications.remind.button', { count })}
      onPress={confirmReminder}
      variant="tonal"
    />
  )
}
