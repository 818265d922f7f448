import type { CalendarSource } from '../../generated/api'
import { diffCalendar } from '../calendar/diffCalendar'
import { groupBy, sortBy } from '../collections'
import type { IncomingEvent, LoadedCalendar, StoredEvent } from './types'

/**
 * Returns the saved source that `calendar` is a new version of. Two links are one source only if
 * they are equal. A file has no address and is often renamed, so it is recognized by its events.
 */
export function findSource(
  sources: readonly CalendarSource[],
  calendar: Pick<LoadedCalendar, 'name' | 'url'>,
  storedEvents: readonly StoredEvent[],
  incomingEvents: readonly IncomingEvent[],
): CalendarSource | undefined {
  const linkSource = sources.find(({ url }) => url !== '' && url === calendar.url)
  if (linkSource) {
    return linkSource
  }
  const eventsBySource = groupBy(storedEvents, ({ event }) => event.sourceId)
  const matches = sources
    .filter(({ url }) => url === '' || calendar.url === '')
    .flatMap((source) => {
      const events = eventsBySource.get(source.id) ?? []
      const sharedCount = countSharedEvents(events, incomingEvents)
      const isMatch =
        source.name === calendar.name
          ? sharedCount > 0 || events.length === 0
          : sharedCount > events.length / 2
      return isMatch ? [{ source, sharedCount }] : []
    })
  return sortBy(matches, ({ sharedCount }) => -sharedCount)[0]?.source
}

/** Unrelated calendars can have equal UIDs, such as row numbers, so a UID alone does not count. */
function countSharedEvents(
  storedEvents: readonly StoredEvent[],
  incomingEvents: readonly IncomingEvent[],
): number {
  const { changed, unchanged } = diffCalendar(storedEvents, incomingEvents)
  const similarPairs = changed.filter(
    ({ incoming, previous }) =>
      previous.title === incoming.title || previous.start === incoming.start,
  )
  return unchanged.length + similarPairs.length
}
