import { type CalendarEntry, isUpcomingEvent } from '../../domain/calendar/calendarEntries'
import { selectCalendarEntries } from '../../redux/calendar/calendarSelectors'
import { useAppSelector } from '../../redux/hooks'
import { useLocalNow } from '../hooks/useLocalNow'

/** The events that are neither canceled nor over, in order of their start. */
export function useUpcomingEvents(selectEntries = selectCalendarEntries): CalendarEntry[] {
  const now = useLocalNow()
  return useAppSelector(selectEntries).filter((entry) => isUpcomingEvent(entry, now))
}
