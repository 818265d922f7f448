import {
  type CalendarEntry,
  filterEntries,
  isUpcomingEvent,
} from '../../domain/calendar/calendarEntries'
import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { selectCalendarEntries } from '../../redux/calendar/calendarSelectors'
import { useAppSelector } from '../../redux/hooks'
import { useLocalNow } from '../hooks/useLocalNow'
import type { HomeMeetings } from './useHomeMeetings'

/**
 * Returns the next event that has no card on Home. A den's leader skips other dens' events. For
 * anyone else, any other event takes precedence over den meetings.
 */
export function useNextEntry(homeMeetings: HomeMeetings): CalendarEntry | undefined {
  const { ownDens, shownMeetings, unplannedEntry } = homeMeetings
  const now = useLocalNow()
  const denIds = ownDens.map(({ denId }) => denId)
  const entries = filterEntries(useAppSelector(selectCalendarEntries), { denIds, types: [] })
    .filter((entry) => isUpcomingEvent(entry, now) && entry.id !== unplannedEntry?.id)
    .filter((entry) => !shownMeetings.some((meeting) => isRedundant(entry, meeting)))
  return entries.find(({ type }) => denIds.length > 0 || type !== 'den_meeting') ?? entries[0]
}

/** A plan, such as a campfire, is only part of a campout or a derby. */
function isRedundant(entry: CalendarEntry, { date, event }: ResolvedMeeting): boolean {
  if (entry.id === event?.id) {
    return entry.type !== 'campout' && entry.type !== 'derby'
  }
  return (
    entry.type === 'den_meeting' &&
    entry.startDate > date &&
    entry.denIds.some((denId) => event?.denIds.includes(denId))
  )
}
