import type { Event, ImportedValues } from '../../generated/api'
import type { ComparableEvent } from '../calendar/matchRules'
import type { ParsedEvent } from '../calendar/parsing/types'
import { groupBy, sortBy } from '../collections'
import { MAX_LOCATION_LENGTH, MAX_NOTES_LENGTH, MAX_TITLE_LENGTH, MAX_UID_LENGTH } from '../limits'
import type { IncomingEvent, StoredEvent } from './types'

export function convertParsedEvents(
  events: readonly ParsedEvent[],
  defaultTitle: string,
): IncomingEvent[] {
  return markUniqueUids(
    events.map((event) => ({
      ...event,
      uid: truncateText(event.uid, MAX_UID_LENGTH),
      title: truncateText(event.title.replace(/\s+/g, ' '), MAX_TITLE_LENGTH) || defaultTitle,
      start: new Date(event.start).toISOString(),
      end: new Date(event.end).toISOString(),
      location: truncateText(event.location, MAX_LOCATION_LENGTH),
      notes: truncateText(event.notes, MAX_NOTES_LENGTH),
    })),
  )
}

/** Returns the events in the order of parseCalendar, so that equal matches pair up in order. */
export function convertStoredEvents(events: readonly Event[]): StoredEvent[] {
  const storedEvents = events.map((event) => ({
    ...(event.lastImportedValues ?? pickImportedValues(event)),
    uid: event.sourceUid,
    recurrenceId: event.recurrenceId,
    event,
  }))
  return sortBy(
    storedEvents,
    ({ start }) => start,
    ({ title }) => title,
    ({ end }) => end,
  )
}

export function markUniqueUids<Item extends ComparableEvent>(
  events: readonly Item[],
): (Item & { hasUniqueUid: boolean })[] {
  const groups = groupBy(events, formatIdentity)
  return events.map((event) => ({
    ...event,
    hasUniqueUid: event.uid !== '' && groups.get(formatIdentity(event))?.length === 1,
  }))
}

export function pickImportedValues(values: ImportedValues): ImportedValues {
  const { end, isAllDay, location, notes, start, title } = values
  return { title, start, end, isAllDay, location, notes }
}

/** The server rejects NUL and half of a surrogate pair, so the result has neither. */
export function truncateText(rawText: string, maxLength: number): string {
  const text = rawText.replaceAll('\0', '').trim()
  return text.length > maxLength
    ? `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`
    : text
}

function formatIdentity({ recurrenceId, uid }: ComparableEvent): string {
  return `${recurrenceId}/${uid}`
}
