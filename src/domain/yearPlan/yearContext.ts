import type { NoMeetingDate, YearStartMonth } from '../../generated/api'
import { type CalendarEntry, filterEntries } from '../calendar/calendarEntries'
import { findLowerBound } from '../collections'
import { getProgramYearEnd, getProgramYearStart } from '../dens/programYear'
import type { Rank } from '../dens/ranks'
import { listPlannedRequirementIds } from '../progress/denMeetings'
import type { DenYear } from '../progress/denYear'
import { findRequirementAdventure } from '../progress/requirements'
import { findRecords, type Tables } from '../records/tables'
import type { LocalDate } from '../time/localTime'
import { type AdventurePart, listOpenParts } from './adventureParts'

/** What a den's calendar and progress contribute to planning one program year. */
export type YearContext = {
  /** The electives that the den chose or began, and that still need a date. */
  begunElectiveIds: string[]
  /** The electives that are finished or fully planned. */
  coveredElectiveIds: string[]
  denId: string
  /** The whole pack's calendar for the year, in date order. */
  entries: CalendarEntry[]
  lastDate: LocalDate
  /** The date of the den's last meeting that works on a requirement. */
  lastPlannedDate: LocalDate | undefined
  noMeetingDates: readonly NoMeetingDate[]
  openParts: AdventurePart[]
  rank: Rank
  /** The den's own events that are not canceled and have no plan for it. */
  unplannedEntries: CalendarEntry[]
  year: number
}

type PackCalendar = {
  noMeetingDates: readonly NoMeetingDate[]
  sortedEntries: readonly CalendarEntry[]
  tables: Tables
  yearStartMonth: YearStartMonth
}

/** Returns undefined for a den that has no rank in that year. */
export function buildYearContext(
  calendar: PackCalendar,
  denYear: DenYear,
): YearContext | undefined {
  const { noMeetingDates, sortedEntries, tables, yearStartMonth } = calendar
  const { adventures, den, rank, year } = denYear
  if (!rank) {
    return undefined
  }
  const entries = listYearEntries(sortedEntries, year, yearStartMonth)
  const electives = adventures.filter(({ adventure }) => !adventure.isRequired)
  const listElectiveIds = (isUndated: boolean): string[] =>
    electives
      .filter(({ status }) => (status === 'undated') === isUndated)
      .map(({ adventure }) => adventure.id)
  return {
    begunElectiveIds: listElectiveIds(true),
    coveredElectiveIds: listElectiveIds(false),
    denId: den.id,
    entries,
    lastDate: getProgramYearEnd(year, yearStartMonth),
    lastPlannedDate: denYear.meetings
      .filter(
        ({ event, id }) => !event?.canceledAt && listPlannedRequirementIds(tables, id).length > 0,
      )
      .at(-1)?.date,
    noMeetingDates,
    openParts: listOpenParts(tables, denYear),
    rank,
    unplannedEntries: entries.filter(
      (entry) =>
        entry.denIds.includes(den.id) && !entry.isCanceled && !hasPlan(tables, entry, rank),
    ),
    year,
  }
}

export function listYearEntries(
  sortedEntries: readonly CalendarEntry[],
  year: number,
  yearStartMonth: YearStartMonth,
): CalendarEntry[] {
  function findYearIndex(programYear: number): number {
    const firstDate = getProgramYearStart(programYear, yearStartMonth)
    return findLowerBound(sortedEntries, ({ startDate }) => startDate < firstDate)
  }

  return sortedEntries.slice(findYearIndex(year), findYearIndex(year + 1))
}

/** Returns the events of the den and of the whole pack that are not canceled. */
export function listAttendedEntries(
  entries: readonly CalendarEntry[],
  denIds: readonly string[],
): CalendarEntry[] {
  return filterEntries(entries, { denIds, types: [] }).filter(({ isCanceled }) => !isCanceled)
}

/** Returns the first derby that the den attends between two dates, inclusive. */
export function findDerby(
  { denId, entries }: YearContext,
  { finishDate, startDate }: { finishDate: LocalDate; startDate: LocalDate },
): CalendarEntry | undefined {
  return listAttendedEntries(entries, [denId]).find(
    (entry) =>
      entry.type === 'derby' && startDate <= entry.startDate && entry.startDate <= finishDate,
  )
}

/** On an event that several dens share, a plan for another rank does not count. */
function hasPlan(tables: Tables, { denIds, id }: CalendarEntry, rank: Rank): boolean {
  return findRecords(tables, 'meeting', 'eventId', id).some((meeting) => {
    const ranks = listPlannedRequirementIds(tables, meeting.id).map(
      (requirementId) => findRequirementAdventure(requirementId)?.rank,
    )
    return denIds.length === 1 || ranks.length === 0 || ranks.includes(rank)
  })
}
