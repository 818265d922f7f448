import isEqual from 'fast-deep-equal'

import type { Event, Meeting, NoMeetingDate } from '../../generated/api'
import { type AdventurePlan, findPlan } from '../adventures/adventurePlans'
import type { CalendarEntry } from '../calendar/calendarEntries'
import { convertToEventTimes, moveToDate } from '../calendar/eventTimes'
import { getWeekday, listPatternDates } from '../calendar/meetingPattern'
import { findMostFrequent } from '../collections'
import { buildRecord } from '../records/buildRecord'
import { buildCreate, buildUpdate, type Change, isEmptyUpdate } from '../records/changes'
import { deriveAvailableId } from '../records/deriveId'
import { findRecords, getRecord, type Tables } from '../records/tables'
import { addMonths, type LocalDate } from '../time/localTime'
import { inferDenPattern } from './denPattern'
import { findSeasonWarning, type SeasonWarning } from './seasons'
import { findSkipReason } from './skipReasons'
import { listAttendedEntries } from './yearContext'

const SEARCH_MONTHS = 12

export type ShiftSource = {
  /** The calendar of the canceled event's program year, in date order. */
  entries: readonly CalendarEntry[]
  noMeetingDates: readonly NoMeetingDate[]
  packId: string
  tables: Tables
  timeZone: string
  today: LocalDate
}

/** The plans of `source` move to `target`, which is on `date` and may not be saved yet. */
export type PlanMove = { date: LocalDate; source: Event; target: Event }

/**
 * Moves a canceled den meeting's plans to the den's next date, and each displaced plan to the one
 * after it, as far as the first date without a plan. If there is none, one is added. An event on
 * another weekday or in another place keeps its plan, as does one that prepares for the derby.
 */
export function listPlanMoves(shiftSource: ShiftSource, canceledEvent: Event): PlanMove[] {
  const { tables, today } = shiftSource
  const usualEntries = listUsualEntries(shiftSource.entries, canceledEvent)
  const moves: PlanMove[] = []
  let source = canceledEvent
  for (const { id, startDate: date } of usualEntries) {
    const target = getRecord(tables, 'event', id)
    if (
      target &&
      target.start > canceledEvent.start &&
      date >= today &&
      isMovable(tables, target)
    ) {
      moves.push({ date, source, target })
      source = target
      if (listMeetings(tables, target).length === 0) {
        return moves
      }
    }
  }
  const added = buildAddedEvent(shiftSource, usualEntries, canceledEvent)
  return added ? [...moves, { ...added, source }] : []
}

/** Returns the single move from the first source to the last target, which displaces nothing. */
export function collapseMoves(moves: readonly PlanMove[]): PlanMove[] {
  const [firstMove] = moves
  const lastMove = moves.at(-1)
  return firstMove && lastMove ? [{ ...lastMove, source: firstMove.source }] : []
}

export function findMoveWarning(
  tables: Tables,
  { date, source }: PlanMove,
): SeasonWarning | undefined {
  return findSeasonWarning(findSeason(tables, source), date)
}

/** An event's title often names its plan, so it moves too. Dates and RSVPs stay. */
export function buildMoveChanges(tables: Tables, moves: readonly PlanMove[]): Change[] {
  const changes = moves.flatMap(({ source, target }) => [
    getRecord(tables, 'event', target.id)
      ? buildUpdate('event', target, { title: source.title })
      : buildCreate('event', { ...target, title: source.title }),
    ...listMeetings(tables, source).map((meeting) =>
      buildUpdate('meeting', meeting, { eventId: target.id }),
    ),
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
  return (
    !event.canceledAt &&
    !listMeetings(tables, event).some(({ completedAt }) => completedAt) &&
    findSeason(tables, event) !== 'derby'
  )
}

/** Returns the season of the built-in plan that the event's blocks came from. */
function findSeason(tables: Tables, event: Event): AdventurePlan['season'] {
  return listMeetings(tables, event)
    .flatMap(({ id }) => findRecords(tables, 'block', 'meetingId', id))
    .map(({ libraryItemId }) => findPlan(libraryItemId)?.season)
    .find(Boolean)
}

function buildAddedEvent(
  { entries, noMeetingDates, packId, tables, timeZone, today }: ShiftSource,
  usualEntries: readonly CalendarEntry[],
  { denIds, id: canceledId, seriesId, title, type }: Event,
): Omit<PlanMove, 'source'> | undefined {
  const lastEntry = usualEntries.at(-1)
  const pattern = inferDenPattern(usualEntries.map(({ startDate }) => startDate))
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
  const id = deriveAvailableId(packId, ['replacementEvent', canceledId], (eventId) =>
    Boolean(getRecord(tables, 'event', eventId)),
  )
  const times = convertToEventTimes(moveToDate(lastEntry, date), timeZone)
  const target = buildRecord('event', { ...times, denIds, id, location, seriesId, title, type })
  return { date, target }
}

function listMeetings(tables: Tables, { id }: Event): Meeting[] {
  return findRecords(tables, 'meeting', 'eventId', id)
}
