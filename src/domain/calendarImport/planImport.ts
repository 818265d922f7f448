import type { CalendarSource, Event, ImportedValues } from '../../generated/api'
import {
  diffCalendar,
  type EventPair,
  listChangedFields,
  matchEvents,
  type MatchKey,
} from '../calendar/diffCalendar'
import type { EventTimes } from '../calendar/eventTimes'
import type { Checkpoint } from '../calendar/parsing/types'
import { sortBy } from '../collections'
import { MAX_TITLE_LENGTH } from '../limits'
import { getRecord, listRecords, type Tables } from '../records/tables'
import {
  convertToLocal,
  convertToTimestamp,
  type LocalDate,
  type Timestamp,
} from '../time/localTime'
import {
  convertParsedEvents,
  convertStoredEvents,
  pickImportedValues,
  truncateText,
} from './comparableEvents'
import { findSource } from './findSource'
import { guessEventType } from './guessEventType'
import { ImportIdAllocator, listExclusionIds } from './importIds'
import type { ImportPlan, IncomingEvent, LoadedCalendar, StoredEvent, Update } from './types'

type PlanOptions = {
  /** The title of an event that has none. */
  defaultTitle: string
  now: Timestamp
  onCheckpoint?: Checkpoint
  /** The id of the pack, or of the local profile. */
  scopeId: string
}

// Across sources, neither a UID nor a title at one time is enough: two dens' feeds can share either.
const CROSS_SOURCE_KEYS: MatchKey[] = [
  ['uid', 'title', 'start'],
  ['title', 'start', 'location'],
]
// A shorter UID may be a row number, which unrelated calendars also use.
const MIN_GLOBAL_UID_LENGTH = 16

/** Compares a calendar with the stored events. It changes nothing. */
export async function planImport(
  tables: Tables,
  calendar: LoadedCalendar,
  options: PlanOptions,
): Promise<ImportPlan> {
  const { defaultTitle, now, onCheckpoint, scopeId } = options
  const incomingEvents = convertParsedEvents(calendar.events, defaultTitle)
  await onCheckpoint?.()
  const storedEvents = listStoredEvents(tables, calendar)
  await onCheckpoint?.()

  const ids = new ImportIdAllocator(scopeId, (id) =>
    Boolean(getRecord(tables, 'event', id) ?? getRecord(tables, 'calendarSource', id)),
  )
  const origin = { name: truncateText(calendar.name, MAX_TITLE_LENGTH), url: calendar.url }
  const sources = listRecords(tables, 'calendarSource')
  const savedSource = findSource(sources, origin, storedEvents, incomingEvents)
  const source: CalendarSource = savedSource
    ? { ...savedSource, url: savedSource.url || origin.url }
    : {
        ...origin,
        id: ids.allocateSourceId(origin),
        denIds: [],
        excludedEventIds: [],
        lastImportedAt: now,
      }
  await onCheckpoint?.()

  const { added, pairs, removed } = matchStoredEvents(source, storedEvents, incomingEvents)
  const plan: ImportPlan = {
    source,
    isNewSource: !savedSource,
    added: [],
    excluded: [],
    changed: [],
    unchanged: [],
    removed: listRemovableEvents(removed, calendar, now),
  }
  for (const pair of sortBy(pairs, ({ incoming }) => incoming.start)) {
    const update = planUpdate(tables, source, pair)
    plan[update.changedFields.length > 0 ? 'changed' : 'unchanged'].push(update)
    await onCheckpoint?.()
  }
  const excludedIds = new Set(source.excludedEventIds)
  for (const incoming of added) {
    const exclusionIds = listExclusionIds(incoming)
    const additions = exclusionIds.some((id) => excludedIds.has(id)) ? plan.excluded : plan.added
    const guessedType = guessEventType(incoming.title)
    additions.push({ id: ids.allocateEventId(incoming), incoming, guessedType, exclusionIds })
    await onCheckpoint?.()
  }
  return plan
}

/** Counts the changes that no leader has decided on yet. */
export function countUnreviewedChanges({ added, changed, removed, source }: ImportPlan): number {
  const excludedIds = new Set(source.excludedEventIds)
  return added.length + changed.length + removed.filter(({ id }) => !excludedIds.has(id)).length
}

function listStoredEvents(tables: Tables, { window }: LoadedCalendar): StoredEvent[] {
  const startsBeforeWindow = createStartsBefore(window.windowStart, window.timeZone)
  const recentEvents = listRecords(tables, 'event').filter(
    (event) => !startsBeforeWindow(event) || !startsBeforeWindow(event.lastImportedValues ?? event),
  )
  return convertStoredEvents(recentEvents)
}

/** Matches the source's own events first, then those of other sources and those typed by hand. */
function matchStoredEvents(
  source: CalendarSource,
  storedEvents: StoredEvent[],
  incomingEvents: IncomingEvent[],
): ReturnType<typeof matchEvents<StoredEvent, IncomingEvent>> {
  const ownEvents = storedEvents.filter(({ event }) => event.sourceId === source.id)
  const otherEvents = storedEvents.filter(({ event }) => event.sourceId !== source.id)
  const own = diffCalendar(ownEvents, incomingEvents)
  const byContent = matchEvents(otherEvents, own.added, CROSS_SOURCE_KEYS)
  const byUid = matchEvents(
    byContent.removed.filter(({ uid }) => uid.length >= MIN_GLOBAL_UID_LENGTH),
    byContent.added,
    [
      ['uid', 'recurrenceId', 'start'],
      ['uid', 'recurrenceId', 'title'],
    ],
  )
  return {
    pairs: [...own.changed, ...own.unchanged, ...byContent.pairs, ...byUid.pairs],
    added: byUid.added,
    removed: own.removed,
  }
}

function planUpdate(
  tables: Tables,
  source: CalendarSource,
  pair: EventPair<StoredEvent, IncomingEvent>,
): Update {
  const { incoming } = pair
  const { event } = pair.previous
  const owner = event.sourceId ? getRecord(tables, 'calendarSource', event.sourceId) : undefined
  if (owner?.url && owner.id !== source.id) {
    // Two links that both updated it would undo each other's changes on every refresh.
    return { event, values: {}, changedFields: [] }
  }
  const values = {
    ...pickChangedValues(event.lastImportedValues ?? incoming, incoming),
    sourceId: source.id,
    sourceUid: incoming.uid,
    recurrenceId: incoming.recurrenceId,
    lastImportedValues: pickImportedValues(incoming),
  }
  return { event, values, changedFields: listChangedFields(event, { ...event, ...values }) }
}

/** Returns only what the source changed, so a leader's correction of another field survives. */
function pickChangedValues(
  previous: ImportedValues,
  incoming: ImportedValues,
): Partial<ImportedValues> {
  const fields = listChangedFields(previous, incoming).flatMap<keyof ImportedValues>((field) =>
    field === 'time' ? ['start', 'end', 'isAllDay'] : [field],
  )
  return Object.fromEntries(fields.map((field) => [field, incoming[field]]))
}

/** An event that is past, unreadable or outside the window is absent without having been removed. */
function listRemovableEvents(
  missingEvents: StoredEvent[],
  calendar: LoadedCalendar,
  now: Timestamp,
): Event[] {
  const { timeZone, windowEnd, windowStart } = calendar.window
  const startsBeforeWindow = createStartsBefore(windowStart, timeZone)
  const startsBeforeWindowEnd = createStartsBefore(windowEnd, timeZone)
  const today = convertToLocal(now, timeZone).date
  const skippedUids = new Set(
    calendar.warnings.flatMap((warning) => (warning.kind === 'skippedEvent' ? [warning.uid] : [])),
  )
  return missingEvents
    .filter((stored) => !startsBeforeWindow(stored) && startsBeforeWindowEnd(stored))
    .filter(({ uid }) => !skippedUids.has(uid))
    .map(({ event }) => event)
    .filter(({ canceledAt, isAllDay, start }) => !canceledAt && start >= (isAllDay ? today : now))
}

function createStartsBefore(date: LocalDate, timeZone: string): (times: EventTimes) => boolean {
  const midnight = convertToTimestamp(date, '00:00', timeZone)
  return ({ isAllDay, start }) => start < (isAllDay ? date : midnight)
}
