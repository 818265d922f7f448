import type { CalendarSource } from '../../generated/api'
import { diffCalendar } from '../calendar/diffCalendar'
import { joinKey, matchEvents, type Matching, type MatchRule } from '../calendar/matchEvents'
import {
  type ComparableEvent,
  CONTENT_RULES,
  createUidRule,
  createUniqueUidRule,
  isRowNumber,
  UID_RULES,
} from '../calendar/matchRules'
import { normalizeText } from '../text'
import { convertToLocal } from '../time/localTime'
import type { IncomingEvent, StoredEvent } from './types'

type StoredMatching = Matching<StoredEvent, IncomingEvent>

type IncomingCalendar = {
  canceledEvents: IncomingEvent[]
  events: IncomingEvent[]
  source: CalendarSource
  timeZone: string
}

// Across sources, neither a UID nor a title at one time is enough: two dens' feeds can share either.
const CROSS_SOURCE_RULES: MatchRule<ComparableEvent>[] = [
  { getKey: ({ start, title, uid }) => uid && joinKey(uid, title, start) },
  { getKey: ({ location, start, title }) => joinKey(title, start, location) },
]
const GLOBAL_UID_RULES = [createUidRule('start'), createUidRule('title')]
// Unrelated calendars may have a shorter UID in common.
const MIN_GLOBAL_UID_LENGTH = 16

/**
 * Matches the source's own events first, then those of other sources, then those that leaders
 * entered. `canceled` are the stored events that the calendar has only as canceled.
 */
export function matchStoredEvents(
  storedEvents: StoredEvent[],
  calendar: IncomingCalendar,
): StoredMatching & { canceled: StoredEvent[] } {
  const { canceledEvents, events, source } = calendar
  const ownEvents = storedEvents.filter(({ event }) => event.sourceId === source.id)
  const otherEvents = storedEvents.filter(({ event }) => event.sourceId !== source.id)
  const own = diffCalendar(ownEvents, events)
  const byContent = matchEvents(otherEvents, own.added, CROSS_SOURCE_RULES)
  const entered = matchEnteredEvents(byContent.removed, byContent.added, calendar)
  const byUid = matchEvents(byContent.removed.filter(hasGlobalUid), entered.added, [
    ...GLOBAL_UID_RULES,
    createUniqueUidRule([otherEvents, [...events, ...canceledEvents]]),
  ])
  return {
    pairs: [...own.changed, ...own.unchanged, ...byContent.pairs, ...entered.pairs, ...byUid.pairs],
    added: byUid.added,
    ...matchCancellations(own.removed, byUid.removed, calendar),
  }
}

/** Takes the unmatched events, so an event that the source canceled and created again stays on. */
function matchCancellations(
  ownEvents: StoredEvent[],
  otherEvents: StoredEvent[],
  { canceledEvents, events }: IncomingCalendar,
): { canceled: StoredEvent[]; removed: StoredEvent[] } {
  const uniqueUidRule = createUniqueUidRule([
    [...ownEvents, ...otherEvents],
    [...events, ...canceledEvents],
  ])
  const own = matchEvents(ownEvents, canceledEvents, [
    ...UID_RULES,
    ...CONTENT_RULES,
    uniqueUidRule,
  ])
  const other = matchEvents(otherEvents, own.added, [...GLOBAL_UID_RULES, uniqueUidRule])
  return {
    canceled: [...own.pairs, ...other.pairs].map(({ previous }) => previous),
    removed: own.removed,
  }
}

/**
 * Matches events that were never imported by title and start. The date is enough for an event that
 * is for the whole pack or for a den of the source.
 */
function matchEnteredEvents(
  storedEvents: StoredEvent[],
  incomingEvents: IncomingEvent[],
  { source, timeZone }: IncomingCalendar,
): Pick<StoredMatching, 'added' | 'pairs'> {
  const isForSourceDens = ({ event: { denIds } }: StoredEvent): boolean =>
    denIds.length === 0 || denIds.some((denId) => source.denIds.includes(denId))
  const getDate = ({ isAllDay, start }: ComparableEvent): string =>
    isAllDay ? start.slice(0, 10) : convertToLocal(start, timeZone).date
  const enteredEvents = storedEvents
    .filter(({ event }) => !event.lastImportedValues)
    .filter((stored) => source.denIds.length === 0 || isForSourceDens(stored))
  const byStart = matchEvents(enteredEvents, incomingEvents, [
    { getKey: (event) => joinKey(getTitleKey(event), event.start) },
  ])
  const byDate = matchEvents(byStart.removed.filter(isForSourceDens), byStart.added, [
    { getKey: (event) => joinKey(getTitleKey(event), getDate(event)) },
  ])
  return { pairs: [...byStart.pairs, ...byDate.pairs], added: byDate.added }
}

/** Equal for "Blue & Gold!" and "blue and gold". */
function getTitleKey({ title }: ComparableEvent): string {
  return normalizeText(title)
    .replaceAll('&', 'and')
    .replace(/[\s!'’,.:–-]/g, '')
}

function hasGlobalUid({ uid }: ComparableEvent): boolean {
  return uid.length >= MIN_GLOBAL_UID_LENGTH && !isRowNumber(uid)
}
