import { sortBy } from '../../domain/collections'
import { normalizeText } from '../../domain/text'
import type { FamilyChecklist } from '../../generated/api'
import { selectFeedEntries } from '../../redux/calendar/calendarSelectors'
import { useUpcomingEvents } from '../calendar/useUpcomingEvents'

/** Returns those of upcoming events, in order and with their event's title, and then the pack's. */
export function useCurrentChecklists(checklists: readonly FamilyChecklist[]): FamilyChecklist[] {
  const checklistsByEventId = new Map(checklists.map((checklist) => [checklist.eventId, checklist]))
  const eventChecklists = useUpcomingEvents(selectFeedEntries).flatMap(({ id, title }) => {
    const checklist = checklistsByEventId.get(id)
    return checklist ? [{ ...checklist, title }] : []
  })
  const packChecklists = checklists.filter(({ eventId }) => eventId === null)
  return [...eventChecklists, ...sortBy(packChecklists, ({ title }) => normalizeText(title))]
}
