import type { CalendarSource } from '../../generated/api'
import { diffCalendar } from '../calendar/diffCalendar'
import type { EventPair } from '../calendar/matchEvents'
import { type ComparableEvent, getSeriesUid, isRowNumber } from '../calendar/matchRules'
import { groupBy, sortBy } from '../collections'
import type { LoadedCalendar, StoredEvent } from './types'

type SourceSearch = {
  /** The likeliest source, or undefined if the calendar is probably a new one. */
  source: CalendarSource | undefined
  /** The sources that a leader must choose among. Empty if `source` is certain. */
  possibleSources: CalendarSource[]
}

type Overlap = {
  source: CalendarSource
  storedCount: number
  /** The source's events that match an event of the calendar by any rule. */
  pairCount: number
  /** The matches that rest on more than a row number. */
  matchedCount: number
  /** The matches that are equal or have one UID. Two dens' "Den Meeting" has neither. */
  identicalCount: number
}

const MIN_CERTAIN_FRACTION = 0.75

/**
 * Finds the saved source that `calendar` is a new version of. Two links are one source only if
 * they are equal. A file has no address and is often renamed, so it is recognized by its events.
 */
export function findSource(
  sources: readonly CalendarSource[],
  calendar: Pick<LoadedCalendar, 'name' | 'url'>,
  storedEvents: readonly StoredEvent[],
  incomingEvents: readonly ComparableEvent[],
): SourceSearch {
  const linkSource = sources.find(({ url }) => url !== '' && url === calendar.url)
  if (linkSource) {
    return { source: linkSource, possibleSources: [] }
  }
  const eventsBySource = groupBy(storedEvents, ({ event }) => event.sourceId)
  const overlaps = sortBy(
    sources
      .filter(({ url }) => url === '' || calendar.url === '')
      .map((source) => measureOverlap(source, eventsBySource.get(source.id) ?? [], incomingEvents))
      .filter(({ matchedCount, pairCount, source, storedCount }) =>
        source.name === calendar.name
          ? pairCount > 0 || storedCount === 0
          : matchedCount > storedCount / 2,
      ),
    (overlap) => -calculateScore(overlap),
    ({ storedCount }) => storedCount,
  )
  const [best] = overlaps
  if (!best || isCertain(best, incomingEvents.length)) {
    return { source: best?.source, possibleSources: [] }
  }
  return {
    source: best.matchedCount > best.storedCount / 2 ? best.source : undefined,
    possibleSources: overlaps.map(({ source }) => source),
  }
}

function measureOverlap(
  source: CalendarSource,
  storedEvents: readonly StoredEvent[],
  incomingEvents: readonly ComparableEvent[],
): Overlap {
  const { changed, unchanged } = diffCalendar(storedEvents, incomingEvents)
  return {
    source,
    storedCount: storedEvents.length,
    pairCount: unchanged.length + changed.length,
    matchedCount: unchanged.length + changed.filter((pair) => !isCoincidence(pair)).length,
    identicalCount: unchanged.length + changed.filter(hasOneIdentity).length,
  }
}

/** Each of the source's events that the calendar has counts for it, and each other against it. */
function calculateScore({ identicalCount, storedCount }: Overlap): number {
  return identicalCount - (storedCount - identicalCount)
}

function hasOneIdentity({
  incoming,
  previous,
}: EventPair<ComparableEvent, ComparableEvent>): boolean {
  const uid = getSeriesUid(incoming)
  return uid !== '' && uid === getSeriesUid(previous) && !isRowNumber(uid)
}

/** True if the two events have only a row number in common. */
function isCoincidence({
  incoming,
  previous,
}: EventPair<ComparableEvent, ComparableEvent>): boolean {
  return (
    isRowNumber(incoming.uid) &&
    previous.title !== incoming.title &&
    previous.start !== incoming.start
  )
}

/** Each den's calendar also has the pack's events, so those never show that a file is one den's. */
function isCertain(
  { identicalCount, source, storedCount }: Overlap,
  incomingCount: number,
): boolean {
  if (identicalCount === incomingCount) {
    return true
  }
  return source.denIds.length === 0
    ? identicalCount >= storedCount * MIN_CERTAIN_FRACTION
    : identicalCount === storedCount && identicalCount >= incomingCount * MIN_CERTAIN_FRACTION
}
