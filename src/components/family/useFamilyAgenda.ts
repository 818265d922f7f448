import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import { listAgendaEntries, listCurrentEntries } from '../../domain/family/familyAgenda'
import type { PublishedMeeting } from '../../generated/api'
import { selectFeedEntries } from '../../redux/calendar/calendarSelectors'
import { selectFeed, selectOwnRsvps, selectPlansByEventId } from '../../redux/feeds/feedSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import { useLocalNow } from '../hooks/useLocalNow'

export type AgendaItem = { entry: CalendarEntry; plans: PublishedMeeting[] }
type FamilyAgenda = { currentItems: AgendaItem[]; laterItems: AgendaItem[] }

/** What lies ahead for the member's household, read from the feed whatever the member's role. */
export function useFamilyAgenda(): FamilyAgenda {
  const now = useLocalNow()
  const entries = useAppSelector(selectFeedEntries)
  const plansByEventId = useAppSelector(selectPlansByEventId)
  const { events = [], notices = [] } = useAppSelector(selectFeed) ?? {}
  const rsvps = useAppSelector(selectOwnRsvps)
  const timeZone = useAppSelector(selectTimeZone)
  const agenda = listAgendaEntries(entries, events, now)
  const source = { events, notices, rsvps, timeZone, today: now.date }
  const currentEntries = listCurrentEntries(agenda, source)

  function buildItem(entry: CalendarEntry): AgendaItem {
    return { entry, plans: entry.isCanceled ? [] : (plansByEventId.get(entry.id) ?? []) }
  }

  return {
    currentItems: currentEntries.map(buildItem),
    laterItems: agenda.filter((entry) => !currentEntries.includes(entry)).map(buildItem),
  }
}
