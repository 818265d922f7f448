import { isUpcomingEvent } from '../../domain/calendar/calendarEntries'
import { selectCalendarEntries } from '../../redux/calendar/calendarSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectActivePackId } from '../../redux/packs/packSelectors'
import { useLocalNow } from '../hooks/useLocalNow'

/** True for a pack's event that takes RSVPs and claims: it is neither canceled nor over. */
export function useIsEventOpen(eventId: string | undefined): boolean {
  const now = useLocalNow()
  const hasPack = useAppSelector((state) => selectActivePackId(state) !== null)
  const entry = useAppSelector(selectCalendarEntries).find(({ id }) => id === eventId)
  return hasPack && entry !== undefined && isUpcomingEvent(entry, now)
}
