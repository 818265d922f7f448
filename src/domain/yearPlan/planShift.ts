import isEqual from 'fast-deep-equal'

import type { Event, Meeting, NoMeetingDate } from '../../generated/api'
import { type AdventurePlan, findPlan } from '../adventures/adventurePlans'
import type { CalendarEntry } from '../calendar/calendarEntries'
import { convertToEventTimes, moveToDate } from '../calendar/eventTimes'
import { listPatternDates } from '../calendar/meetingPattern'
import { findMostFrequent, groupBy, sortBy } from '../collections'
import { buildRecord } from '../records/buildRecord'
import { buildCreate, buildUpdate, type Change, isEmptyUpdate } from '../records/changes'
import { deriveAvailableId } from '../records/deriveId'
import { findRecords, getRecord, type Tables } from '../records/tables'
import { addMonths, getWeekday, type LocalDate } from '../time/localTime'
import { inferDenPattern } from './denPattern'
import { findSeasonWarning, type SeasonWarning } from './seasons'
import { findSkipReason } from './skipReasons'
import { listAttendedEntries } from './yearContext'

const SEARCH_MONTHS = 12

type ShiftSource = {
  /** The calendar of the event's program year, in date order. */
  entries: readonly CalendarEntry[]
  noMeetingDates: readonly NoMeetingDate[]
  packId: string
  tables: Tables
  timeZone: string
  today: LocalDate
}

/** `meetings` move from `source` to `target`, which is on `date` and may not be saved yet. */
export type PlanMove = { date: LocalDate; meetings: Meeting[]; source: Event; target: Event }

/**
 * Returns the plans that need another date: all of a canceled den meeting, or one of two that a den
 * has at the same time.
 */
export function listDisplacedMeetings(tables: Tables, event: Event): Meeting[] {
  const records = listMeetings(tables, event)
  if (
    event.type !== 'den_meeting' ||
    event.isAllDay ||
    (records.length < 2 && !event.canceledAt) ||
    records.some(({ completedAt }) => completedAt)
  ) {
    return []
  }
  const meetings = sortBy(
    records,
    ({ title }) => title,
    ({ id }) => id,
  )
  if (event.canceledAt) {
    return meetings
  }
  const groups = groupBy(meetings, ({ startOffsetMinutes }) => startOffsetMinutes)
  const overlappingMeetings = [...groups.values()].find((group) => group.length > 1) ?? []
  return event.denIds.length === 1 ? overlappingMeetings.slice(-1) : []
}

/**
 * Moves the event's displaced plans to the den's next date, and each later plan to the one after it,
 * as far as the first date without a plan. If there is none, one is added. An event on another
 * weekday or in another place keeps its plan, as does one that prepares for the derby.
 */
export function listPlanMoves(shiftSource: ShiftSource, event: Event): PlanMove[] {
  const { tables, today } = shiftSource
  const usualEntries = listUsualEntries(shiftSource.entries, event)
  const moves: PlanMove[] = []
  let origin = { meetings: listDisplacedMeetings(tables, event), source: event }
  for (const { id, startDate: date } of usualEntries) {
    const target = getRecord(tables, 'event', id)
    if (target && target.start > event.start && date >= today && isMovable(tables, target)) {
      moves.push({ ...origin, date, target })
      origin = { meetings: listMeetings(tables, target), source: target }
      if (origin.meetings.length === 0) {
        return moves
      }
    }
  }
  const added = buildAddedEvent(shiftSource, usualEntries, event)
  return added ? [...moves, { ...origin, ...added }] : []
}

/** Returns the single move from the first source to the last target, which displaces nothing. */
export function collapseMoves(moves: readonly PlanMove[]): PlanMove[] {
  const [firstMove] = moves
  const lastMove = moves.at(-1)
  return firstMove && lastMove
    ? [{ ...firstMove, date: lastMove.date, target: lastMove.target }]
    : []
}

export function findMoveWarning(
  tables: Tables,
  { date, meetings }: PlanMove,
): SeasonWarning | undefined {
  return findSeasonWarning(findSeason(tables, meetings), date)
}

/** An event's title often names its plan, so it moves too. Dates and RSVPs stay. */
export function buildMoveChanges(tables: Tables, moves: readonly PlanMove[]): Change[] {
  const changes = moves.flatMap(({ meetings, source, target }) => [
    getRecord(tables, 'event', target.id)
      ? buildUpdate('event', target, { title: source.title })
      : buildCreate('event', { ...target, title: source.title }),
    ...meetings.map((meeting) => buildUpdate('meeting', meeting, { eventId: target.id })),
  ])
  return changes.filter((change) => !isEmptyUpdate(change))
}

/** Returns the dens' meetings with the weekday and location that prevail from the event on. */
function listUsualEntries(
  entries: readonly CalendarEntry[],
  { denIds, id }: Event,
): CalendarEntry[] {
  const denEntries = entries
    .filter(({ isAllDay, type }) => type === 'den_meeting' && !isAllDay)
    .filter((entry) => isEqual([...entry.denIds].sort(), [...denIds].sort()))
  const getKey = ({ location, startDate }: CalendarEntry): string =>
    `${getWeekday(startDate)} ${location}`
  const eventIndex = denEntries.findIndex((entry) => entry.id === id)
  const usualKey = findMostFrequent(denEntries.slice(eventIndex).map(getKey))
  return denEntries.filter((entry) => getKey(entry) === usualKey)
}

function isMovable(tables: Tables, event: Event): boolean {
  const meetings = listMeetings(tables, event)
  return (
    !event.canceledAt &&
    !meetings.some(({ completedAt }) => completedAt) &&
    findSeason(tables, meetings) !== 'derby'
  )
}

/** Returns the season of the built-in plan that the blocks of `meetings` came from. */
function findSeason(tables: Tables, meetings: readonly Meeting[]): AdventurePlan['season'] {
  return meetings
    .flatMap(({ id }) => findRecords(tables, 'block', 'meetingId', id))
    .map(({ libraryItemId }) => findPlan(libraryItemId)?.season)
    .find(Boolean)
}

function buildAddedEvent(
  { entries, noMeetingDates, packId, tables, timeZone, today }: ShiftSource,
  usualEntries: readonly CalendarEntry[],
  { denIds, id: sourceId, seriesFrequency, seriesId, title, type }: Event,
): Pick<PlanMove, 'date' | 'target'> | undefined {
  const lastEntry = usualEntries.at(-1)
  const pattern = inferDenPattern(
    usualEntries.map(({ startDate }) => startDate),
    seriesFrequency,
  )
  if (!lastEntry) {
    return undefined
  }
  const { location, startDate: lastDate } = lastEntry
  const attendedEntries = listAttendedEntries(entries, denIds)
  const date = listPatternDates(pattern, lastDate, addMonths(lastDate, SEARCH_MONTHS))
    .filter((candidate) => candidate > lastDate && candidate > today)
    .find((candidate) => !findSkipReason(candidate, noMeetingDates, attendedEntries))
  if (!date) {
    return undefined
  }
  const id = deriveAvailableId(packId, ['replacementEvent', sourceId], (eventId) =>
    Boolean(getRecord(tables, 'event', eventId)),
  )
  const times = convertToEventTimes(moveToDate(lastEntry, date), timeZone)
  const target = buildRecord('event', {
    ...times,
    denIds,
    id,
    location,
    seriesFrequency,
    seriesId,
    title,
    type,
  })
  return { date, target }
}

function listMeetings(tables: Tables, { id }: Event): Meeting[] {
  return findRecords(tables, 'meeting', 'eventId', id)
}
