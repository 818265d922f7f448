import type { ImportedValues } from '../../generated/api'
import { groupBy } from '../collections'
import { type EventPair, matchEvents, type MatchRule } from './matchEvents'
import {
  type ComparableEvent,
  CONTENT_RULES,
  createUniqueTitleRule,
  createUniqueUidRule,
  SAME_DAY_RULES,
  SERIES_RULES,
  UID_RULES,
} from './matchRules'

/** `time` covers start, end and the all-day flag, which are only valid together. */
export type ChangedField = 'location' | 'notes' | 'time' | 'title'

type CalendarDiff<Previous, Incoming> = {
  added: Incoming[]
  changed: EventPair<Previous, Incoming>[]
  removed: Previous[]
  unchanged: EventPair<Previous, Incoming>[]
}

/** Compares two versions of one calendar, in a fixed number of passes over the events. */
export function diffCalendar<Previous extends ComparableEvent, Incoming extends ComparableEvent>(
  previousEvents: readonly Previous[],
  incomingEvents: readonly Incoming[],
): CalendarDiff<Previous, Incoming> {
  const incomingUids = new Set(incomingEvents.map(({ uid }) => uid))
  const uidRules = previousEvents.some(({ uid }) => incomingUids.has(uid)) ? UID_RULES : []
  const exact = matchEvents(previousEvents, incomingEvents, [...uidRules, ...CONTENT_RULES])
  const hasCandidates = exact.removed.length > 0 && exact.added.length > 0
  const rules = hasCandidates ? listMoveRules([previousEvents, incomingEvents], exact.pairs) : []
  const { added, pairs, removed } = matchEvents(exact.removed, exact.added, rules)
  const groups = groupBy([...exact.pairs, ...pairs], ({ incoming, previous }) =>
    listChangedFields(previous, incoming).length > 0 ? 'changed' : 'unchanged',
  )
  return {
    added,
    changed: groups.get('changed') ?? [],
    removed,
    unchanged: groups.get('unchanged') ?? [],
  }
}

export function listChangedFields(
  previous: ImportedValues,
  incoming: ImportedValues,
): ChangedField[] {
  const hasSameTime =
    previous.start === incoming.start &&
    previous.end === incoming.end &&
    previous.isAllDay === incoming.isAllDay
  return (['title', 'time', 'location', 'notes'] as const).filter((field) =>
    field === 'time' ? !hasSameTime : previous[field] !== incoming[field],
  )
}

/** Where the producer keeps its UIDs, a single event with a new UID on another day is a new event. */
function listMoveRules(
  calendars: (readonly ComparableEvent[])[],
  exactPairs: EventPair<ComparableEvent, ComparableEvent>[],
): MatchRule<ComparableEvent>[] {
  const hasUnstableUids =
    exactPairs.length > 0 &&
    exactPairs.every(({ incoming, previous }) => !incoming.uid || incoming.uid !== previous.uid)
  return [
    ...SAME_DAY_RULES,
    createUniqueUidRule(calendars),
    ...SERIES_RULES,
    ...(hasUnstableUids ? [createUniqueTitleRule(calendars)] : []),
  ]
}
