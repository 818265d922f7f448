import type { ImportedValues } from '../../generated/api'
import { groupBy } from '../collections'

export type ComparableEvent = ImportedValues & { uid: string; recurrenceId: string }

/** `time` stands for start, end and the all-day flag, which are only valid together. */
export type ChangedField = 'location' | 'notes' | 'time' | 'title'

export type EventPair<Previous, Incoming> = { previous: Previous; incoming: Incoming }

/** The fields that must be equal for two events to match. */
export type MatchKey = readonly (keyof ComparableEvent)[]

type Matching<Previous, Incoming> = {
  pairs: EventPair<Previous, Incoming>[]
  added: Incoming[]
  removed: Previous[]
}

type CalendarDiff<Previous, Incoming> = {
  added: Incoming[]
  changed: EventPair<Previous, Incoming>[]
  removed: Previous[]
  unchanged: EventPair<Previous, Incoming>[]
}

// Producers share, omit and regenerate UIDs, so the keys run from the most to the least specific.
const MATCH_KEYS: MatchKey[] = [
  ['uid', 'recurrenceId', 'title', 'start', 'end'],
  ['uid', 'recurrenceId', 'title', 'start'],
  ['uid', 'recurrenceId', 'start'],
  ['uid', 'recurrenceId', 'title'],
  ['uid', 'recurrenceId'],
  ['title', 'start', 'end', 'location', 'notes'],
  ['title', 'start'],
]

/** Compares two versions of one calendar, in linear time. */
export function diffCalendar<Previous extends ComparableEvent, Incoming extends ComparableEvent>(
  previousEvents: readonly Previous[],
  incomingEvents: readonly Incoming[],
): CalendarDiff<Previous, Incoming> {
  const { added, pairs, removed } = matchEvents(previousEvents, incomingEvents, MATCH_KEYS)
  const groups = groupBy(pairs, ({ incoming, previous }) =>
    listChangedFields(previous, incoming).length > 0 ? 'changed' : 'unchanged',
  )
  return {
    added,
    changed: groups.get('changed') ?? [],
    removed,
    unchanged: groups.get('unchanged') ?? [],
  }
}

/** Pairs events one to one. Each key is tried on the events that earlier keys left unmatched. */
export function matchEvents<Previous extends ComparableEvent, Incoming extends ComparableEvent>(
  previousEvents: readonly Previous[],
  incomingEvents: readonly Incoming[],
  matchKeys: readonly MatchKey[],
): Matching<Previous, Incoming> {
  const pairs: EventPair<Previous, Incoming>[] = []
  const removed = new Set(previousEvents)
  const added = new Set(incomingEvents)
  const incomingUids = new Set(incomingEvents.map(({ uid }) => uid).filter(Boolean))
  for (const matchKey of matchKeys) {
    const requiresUid = matchKey.includes('uid')
    const candidates = [...removed].filter(({ uid }) => !requiresUid || incomingUids.has(uid))
    if (candidates.length === 0 || added.size === 0) {
      continue
    }
    // Reversed, so that pop() returns the candidates of a key in their original order.
    const candidatesByKey = groupBy(candidates.reverse(), (event) => formatKey(event, matchKey))
    for (const incoming of added) {
      const previous = candidatesByKey.get(formatKey(incoming, matchKey))?.pop()
      if (previous) {
        pairs.push({ previous, incoming })
        removed.delete(previous)
        added.delete(incoming)
      }
    }
  }
  return { pairs, added: [...added], removed: [...removed] }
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

function formatKey(event: ComparableEvent, matchKey: MatchKey): string {
  return matchKey.map((field) => event[field]).join('\0')
}
