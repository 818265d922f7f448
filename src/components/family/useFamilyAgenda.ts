import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import { listAgendaEntries } from '../../domain/family/familyAgenda'
import type { PublishedMeeting } from '../../generated/api'
import { selectFeedEntries } from '../../redux/calendar/calendarSelectors'
import { selectFeed, selectPlansByEventId } from '../../redux/feeds/feedSelectors'
import { useAppSelector } from '../../redux/hooks'
import { useLocalNow } from '../calendar/useLocalNow'

export type AgendaItem = { entry: CalendarEntry; plans: PublishedMeeting[] }

/** What lies ahead for the member's household, read from the feed whatever the member's role. */
export function useFamilyAgenda(): AgendaItem[] {
  const now = useLocalNow()
  const entries = useAppSelector(selectFeedEntries)
  const plansByEventId = useAppSelector(selectPlansByEventId)
  const feed = useAppSelector(selectFeed)
  return listAgendaEntries(entries, feed?.events ?? [], now).map((entry) => ({
    entry,
    plans: entry.isCanceled ? [] : (plansByEventId.get(entry.id) ?? []),
  }))
}
