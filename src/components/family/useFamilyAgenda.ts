import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import { listAgendaEntries, listCurrentEntries } from '../../domain/family/familyAgenda'
import type { PublishedMeeting } from '../../generated/api'
import { selectHouseholdEntries } from '../../redux/calendar/calendarSelectors'
import { selectFeed, selectOwnRsvps, selectPlansByEventId } from '../../redux/feeds/feedSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import { useLocalNow } from '../hooks/useLocalNow'

// Later entries fill Home up to this number of events.
const TARGET_ENTRY_COUNT = 5

type FamilyAgenda = {
  currentEntries: CalendarEntry[]
  laterEntries: CalendarEntry[]
  /** The next published plan, unless a current entry has one. */
  laterPlan: PublishedMeeting | undefined
}

/** What lies ahead for the member's household, read from the feed whatever the member's role. */
export function useFamilyAgenda(): FamilyAgenda {
  const now = useLocalNow()
  const agenda = listAgendaEntries(useAppSelector(selectHouseholdEntries), now)
  const plansByEventId = useAppSelector(selectPlansByEventId)
  const events = useAppSelector(selectFeed)?.events ?? []
  const rsvps = useAppSelector(selectOwnRsvps)
  const timeZone = useAppSelector(selectTimeZone)
  const currentEntries = listCurrentEntries(agenda, { events, rsvps, timeZone, today: now.date })
  const [nextPlan] = agenda
    .filter(({ isCanceled }) => !isCanceled)
    .flatMap(({ id }) => plansByEventId.get(id) ?? [])
  return {
    currentEntries,
    laterEntries: agenda
      .filter((entry) => !currentEntries.includes(entry) && entry.id !== nextPlan?.eventId)
      .slice(0, Math.max(TARGET_ENTRY_COUNT - currentEntries.length, 0)),
    laterPlan: currentEntries.some(({ id }) => id === nextPlan?.eventId) ? undefined : nextPlan,
  }
}
