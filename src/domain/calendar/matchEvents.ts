import { groupBy, sortBy } from '../collections'

type TimedEvent = { start: string }

export type EventPair<Previous, Incoming> = { previous: Previous; incoming: Incoming }

export type Matching<Previous, Incoming> = {
  pairs: EventPair<Previous, Incoming>[]
  added: Incoming[]
  removed: Previous[]
}

export type MatchRule<Item> = {
  /** Two events match only if their keys are equal. An empty key exempts an event from the rule. */
  getKey: (event: Item) => string
  /** The largest difference between the two starts. Without it, the starts are not compared. */
  maxShiftMs?: number
}

/** Pairs events one to one. Each rule is tried on the events that earlier rules left unmatched. */
export function matchEvents<Previous extends TimedEvent, Incoming extends TimedEvent>(
  previousEvents: readonly Previous[],
  incomingEvents: readonly Incoming[],
  rules: readonly MatchRule<NoInfer<Incoming | Previous>>[],
): Matching<Previous, Incoming> {
  const pairs: EventPair<Previous, Incoming>[] = []
  const removed = new Set(previousEvents)
  const added = new Set(incomingEvents)
  for (const rule of rules) {
    for (const pair of listPairs([...removed], [...added], rule)) {
      pairs.push(pair)
      removed.delete(pair.previous)
      added.delete(pair.incoming)
    }
  }
  return { pairs, added: [...added], removed: [...removed] }
}

export function joinKey(...parts: (number | string)[]): string {
  return parts.join('\0')
}

function listPairs<Previous extends TimedEvent, Incoming extends TimedEvent>(
  previousEvents: Previous[],
  incomingEvents: Incoming[],
  { getKey, maxShiftMs }: MatchRule<Incoming | Previous>,
): EventPair<Previous, Incoming>[] {
  if (previousEvents.length === 0 || incomingEvents.length === 0) {
    return []
  }
  const orderEvents = <Item extends TimedEvent>(events: Item[]): Item[] =>
    maxShiftMs === undefined ? events : sortBy(events, ({ start }) => start)
  // Reversed, so that pop() returns the candidates of a key in order.
  const candidatesByKey = groupBy(orderEvents(previousEvents).reverse(), getKey)
  candidatesByKey.delete('')
  const pairs: EventPair<Previous, Incoming>[] = []
  for (const incoming of orderEvents(incomingEvents)) {
    const candidates = candidatesByKey.get(getKey(incoming))
    const previous = candidates && popCandidate(candidates, incoming, maxShiftMs)
    if (previous) {
      pairs.push({ previous, incoming })
    }
  }
  return pairs
}

/** Also discards the candidates that start too early, since later events cannot match them either. */
function popCandidate<Previous extends TimedEvent>(
  candidates: Previous[],
  incoming: TimedEvent,
  maxShiftMs: number | undefined,
): Previous | undefined {
  if (maxShiftMs === undefined) {
    return candidates.pop()
  }
  const startMs = Date.parse(incoming.start)
  while (candidates.length > 0 && Date.parse(candidates.at(-1)!.start) <= startMs + maxShiftMs) {
    const candidate = candidates.pop()!
    if (Date.parse(candidate.start) >= startMs - maxShiftMs) {
      return candidate
    }
  }
  return undefined
}
