import { isSheetOpen, type ResolvedSheet } from '../../domain/responses/sheets'
import { selectCalendarEntries } from '../../redux/calendar/calendarSelectors'
import { useAppSelector } from '../../redux/hooks'
import { useLocalNow } from '../hooks/useLocalNow'

export function useIsSheetOpen(
  sheet: ResolvedSheet,
  selectEntries = selectCalendarEntries,
): boolean {
  const now = useLocalNow()
  const event = useAppSelector(selectEntries).find(({ id }) => id === sheet.eventId)
  return event !== undefined && isSheetOpen(sheet, event, now)
}
