import type { CalendarEntry } from '../calendar/calendarEntries'
import type { EventDraft } from '../calendar/eventDraft'
import type { SeriesValues } from '../calendar/series'
import type { DenDirectory } from '../dens/denDirectory'
import { getRecord, type Tables } from '../records/tables'
import { normalizeText } from '../text'
import { countDaysBetween, getMonthStart, type LocalDate } from '../time/localTime'

const MAX_SIMILAR_DISTANCE_DAYS = 14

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
export type EventProposal = SeriesValues & {
  id: string
  draft: EventDraft
  /** Why saving it could put one event on the calendar twice. It then starts unchecked. */
  duplicateRisk: 'canceledEvent' | 'linkedEvent' | 'similarEvent' | undefined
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

/** True for events of one month or of nearby dates that share a title, or a type except "other". */
export function isSimilarEvent(entry: CalendarEntry, draft: EventDraft): boolean {
  const hasSameType = entry.type === draft.type && entry.type !== 'other'
  const { startDate } = draft.times
  // Pack nights of adjacent months are distinct, however near.
  const maxDistanceDays = draft.type === 'pack_night' ? 0 : MAX_SIMILAR_DISTANCE_DAYS
  const isNear =
    getMonthStart(entry.startDate) === getMonthStart(startDate) ||
    Math.abs(countDaysBetween(entry.startDate, startDate)) <= maxDistanceDays
  return isNear && (hasSameType || hasSameTitle(entry, draft))
}

/** Returns the ids of the proposals that start checked. */
export function listDefaultIds(proposals: readonly EventProposal[]): string[] {
  return proposals.filter(({ duplicateRisk }) => !duplicateRisk).map(({ id }) => id)
}
