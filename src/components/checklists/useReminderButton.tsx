import Bell from 'lucide-react-native/icons/bell'
import { useTranslation } from 'react-i18next'

import { listUncheckedHouseholds } from '../../domain/checklists/checks'
import { canNotifyHousehold, isUnregistered } from '../../domain/members/households'
import type { ChecklistColumn, RespondingHousehold } from '../../generated/api'
import { remindUncheckedHouseholds } from '../../redux/checklists/checklistThunks'
import { useAppSelector } from '../../redux/hooks'
import { selectPackResponses } from '../../redux/responses/responseSelectors'
import { selectIsOffline } from '../../redux/status/statusSlice'
import { useConfirmRequest } from '../account/useConfirmRequest'
import ButtonAction from '../kit/ButtonAction'
import { useShowActions } from '../sheets/useShowActions'

type Reminder = { column: ChecklistColumn; count: number; unregisteredNames: string[] }

/** Returns the button for a screen's footer, or null if none of `households` can be reminded. */
export function useReminderButton(
  columns: readonly ChecklistColumn[],
  households: readonly RespondingHousehold[],
): React.ReactElement | null {
  const { t } = useTranslation()
  const confirmRequest = useConfirmRequest()
  const showActions = useShowActions()
  const isOffline = useAppSelector(selectIsOffline)
  const ownHouseholdId = useAppSelector((state) => selectPackResponses(state)?.ownHouseholdId)
  const reminders = columns
    .filter(({ isForFamilies }) => isForFamilies)
    .map(buildReminder)
    .filter(({ count }) => count > 0)
  const onlyReminder = reminders.length === 1 ? reminders[0] : undefined

  function buildReminder(column: ChecklistColumn): Reminder {
    const unchecked = listUncheckedHouseholds(column, households)
    return {
      column,
      count: unchecked.filter((household) => canNotifyHousehold(household, ownHouseholdId)).length,
      unregisteredNames: unchecked.filter(isUnregistered).map(({ profile }) => profile.name),
    }
  }

  function formatLabel({ column, count }: Reminder): string {
    return t('checklists.remind.column', { count, name: column.name })
  }

  function confirmReminder({ column, count, unregisteredNames }: Reminder): void {
    const messageKey = unregisteredNames.length > 0 ? 'messageWithNames' : 'message'
    confirmRequest(remindUncheckedHouseholds(column.id), {
      confirmLabel: t('notifications.remind.confirm'),
      icon: Bell,
      message: t(`checklists.remind.${messageKey}`, {
        label: column.familyLabel || column.name,
        names: unregisteredNames.join(', '),
      }),
      title: t('checklists.remind.title', { count }),
    })
  }

  function chooseReminder(): void {
    showActions(
      t('checklists.remind.any'),
      reminders.map((reminder) => ({
        icon: Bell,
        label: formatLabel(reminder),
        onPress: () => confirmReminder(reminder),
      })),
    )
  }

  return reminders.length === 0 ? null : (
    <ButtonAction
      flexGrow
      icon={Bell}
      isDisabled={isOffline}
      label={onlyReminder ? formatLabel(onlyReminder) : t('checklists.remind.any')}
      onPress={onlyReminder ? () => confirmReminder(onlyReminder) : chooseReminder}
      variant="tonal"
    />
  )
}
