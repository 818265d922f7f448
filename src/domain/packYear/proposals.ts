import type { Event } from '../../generated/api'
import type { CalendarEntry } from '../calendar/calendarEntries'
import type { EventDraft } from '../calendar/eventDraft'
import type { DenDirectory } from '../dens/denDirectory'
import { getRecord, type Tables } from '../records/tables'
import { normalizeText } from '../text'
import { getMonthStart, type LocalDate } from '../time/localTime'

/** The state from which events are proposed for the program year `year`. */
export type ProposalContext = {
  directory: DenDirectory
  entries: readonly CalendarEntry[]
  tables: Tables
  timeZone: string
  today: LocalDate
  year: number
}

/** An event that is not saved yet. Its `id` is derived, so two leaders who save it create one. */
export type EventProposal = Pick<Event, 'id' | 'seriesId'> & {
  draft: EventDraft
  /** True if the calendar seems to have it under another id. It then starts unchecked. */
  hasSimilarEvent: boolean
}

/** False for a proposal that is in the past, or already saved. */
export function isOpenProposal(
  { draft, id }: EventProposal,
  { tables, today }: ProposalContext,
): boolean {
  return draft.times.startDate >= today && !getRecord(tables, 'event', id)
}

export function hasSameTitle(entry: CalendarEntry, draft: EventDraft): boolean {
  return normalizeText(entry.title) === normalizeText(draft.title)
}

/** True for events of one month that share a title, or a type other than "other". */
export function isSimilarEvent(entry: CalendarEntry, draft: EventDraft): boolean {
  const hasSameType = entry.type === draft.type && entry.type !== 'other'
  return (
    getMonthStart(entry.startDate) === getMonthStart(draft.times.startDate) &&
    (hasSameType || hasSameTitle(entry, draft))
  )
}

/** Returns the ids of the proposals that start checked. */
export function listDefaultIds(proposals: readonly EventProposal[]): string[] {
  return proposals.filter(({ hasSimilarEvent }) => !hasSimilarEvent).map(({ id }) => id)
}
