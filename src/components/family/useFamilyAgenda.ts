import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import { listAgendaEntries } from '../../domain/family/familyAgenda'
import type { PublishedMeeting } from '../../generated/api'
import { selectFeedEntries } from '../../redux/calendar/calendarSelectors'
import { selectPlansByEventId } from '../../redux/feeds/feedSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectActiveMembership } from '../../redux/packs/packSelectors'
import { useLocalNow } from '../calendar/useLocalNow'

export type AgendaItem = { entry: CalendarEntry; plans: PublishedMeeting[] }

/** What lies ahead for the member's dens, read from the feed whatever the member's role. */
export function useFamilyAgenda(): AgendaItem[] {
  const now = useLocalNow()
  const entries = useAppSelector(selectFeedEntries)
  const plansByEventId = useAppSelector(selectPlansByEventId)
  const dens = useAppSelector((state) => selectActiveMembership(state)?.dens)
  return listAgendaEntries(entries, dens ?? [], now).map((entry) => ({
    entry,
    plans: entry.isCanceled ? [] : (plansByEventId.get(entry.id) ?? []),
  }))
}
