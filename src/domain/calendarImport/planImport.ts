import type { CalendarSource, Event, ImportedValues } from '../../generated/api'
import { listChangedFields } from '../calendar/diffCalendar'
import type { EventTimes } from '../calendar/eventTimes'
import type { EventPair } from '../calendar/matchEvents'
import type { Checkpoint } from '../checkpoints'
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
import { matchStoredEvents } from './matchStoredEvents'
import { listNewProposals } from './proposals'
import type { ImportPlan, IncomingEvent, LoadedCalendar, StoredEvent, Update } from './types'

type PlanOptions = {
  /** A leader's choice among `possibleSources`, or null for a new source. */
  chosenSourceId?: string | null
  /** The title of an event that has none. */
  defaultTitle: string
  now: Timestamp
  onCheckpoint?: Checkpoint
  /** The id of the pack, or of the local profile. */
  scopeId: string
}

/** Compares a calendar with the stored events. It changes nothing. */
export async function planImport(
  tables: Tables,
  calendar: LoadedCalendar,
  options: PlanOptions,
): Promise<ImportPlan> {
  const { chosenSourceId, defaultTitle, now, onCheckpoint, scopeId } = options
  const { timeZone } = calendar.window
  const events = convertParsedEvents(calendar.events, defaultTitle)
  const canceledEvents = convertParsedEvents(calendar.canceledEvents, defaultTitle)
  await onCheckpoint?.()
  const storedEvents = listStoredEvents(tables, calendar)
  await onCheckpoint?.()

  const ids = new ImportIdAllocator(scopeId, (id) =>
    Boolean(getRecord(tables, 'event', id) ?? getRecord(tables, 'calendarSource', id)),
  )
  const origin = { name: truncateText(calendar.name, MAX_TITLE_LENGTH), url: calendar.url }
  const sources = listRecords(tables, 'calendarSource')
  const { possibleSources, source: savedSource } =
    chosenSourceId === undefined
      ? findSource(sources, origin, storedEvents, [...events, ...canceledEvents])
      : { possibleSources: [], source: sources.find(({ id }) => id === chosenSourceId) }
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

  const matching = matchStoredEvents(storedEvents, { canceledEvents, events, source, timeZone })
  const isUpcoming = createIsUpcoming(now, timeZone)
  const listScheduledEvents = (entries: StoredEvent[]): Event[] =>
    entries.map(({ event }) => event).filter((event) => !event.canceledAt && isUpcoming(event))
  const plan: ImportPlan = {
    source,
    isNewSource: !savedSource,
    possibleSources,
    added: [],
    excluded: [],
    changed: [],
    unchanged: [],
    removed: listScheduledEvents(listRemovedEvents(matching.removed, calendar)),
    canceled: listScheduledEvents(sortBy(matching.canceled, ({ start }) => start)),
    restorable: [],
  }
  for (const pair of sortBy(matching.pairs, ({ incoming }) => incoming.start)) {
    const update = planUpdate(tables, source, pair)
    plan[update.changedFields.length > 0 ? 'changed' : 'unchanged'].push(update)
    const { canceledAt, isCanceledByImport } = update.event
    const isRescheduled = update.changedFields.includes('time')
    if (canceledAt && (isCanceledByImport || isRescheduled) && isUpcoming(pair.incoming)) {
      plan.restorable.push({ ...update.event, ...update.values })
    }
    await onCheckpoint?.()
  }
  const excludedIds = new Set(source.excludedEventIds)
  for (const incoming of matching.added) {
    const exclusionIds = listExclusionIds(incoming)
    const additions = exclusionIds.some((id) => excludedIds.has(id)) ? plan.excluded : plan.added
    const guessedType = guessEventType(incoming.title)
    additions.push({ id: ids.allocateEventId(incoming), incoming, guessedType, exclusionIds })
    await onCheckpoint?.()
  }
  return plan
}

/** Counts the changes that no leader has decided on yet. */
export function countUnreviewedChanges(plan: ImportPlan): number {
  return plan.changed.length + listNewProposals(plan).length
}

function listStoredEvents(tables: Tables, { window }: LoadedCalendar): StoredEvent[] {
  const startsBeforeWindow = createStartsBefore(window.windowStart, window.timeZone)
  const recentEvents = listRecords(tables, 'event').filter(
    (event) => !startsBeforeWindow(event) || !startsBeforeWindow(event.lastImportedValues ?? event),
  )
  return convertStoredEvents(recentEvents)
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
    ...pickChangedValues(event.lastImportedValues ?? buildBaseline(event, incoming), incoming),
    sourceId: source.id,
    sourceUid: incoming.uid,
    recurrenceId: incoming.recurrenceId,
    lastImportedValues: pickImportedValues(incoming),
  }
  return { event, values, changedFields: listChangedFields(event, { ...event, ...values }) }
}

/** The import baseline of an entered event, which takes a new start and any missing text. */
function buildBaseline(event: Event, incoming: ImportedValues): ImportedValues {
  return {
    ...pickImportedValues(event.start === incoming.start ? incoming : event),
    title: incoming.title,
    location: event.location && incoming.location,
    notes: event.notes && incoming.notes,
  }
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

/** An event that is unreadable or outside the window is absent without having been removed. */
function listRemovedEvents(missingEvents: StoredEvent[], calendar: LoadedCalendar): StoredEvent[] {
  const { timeZone, windowEnd, windowStart } = calendar.window
  const startsBeforeWindow = createStartsBefore(windowStart, timeZone)
  const startsBeforeWindowEnd = createStartsBefore(windowEnd, timeZone)
  const skippedUids = new Set(
    calendar.warnings.flatMap((warning) => (warning.kind === 'skippedEvent' ? [warning.uid] : [])),
  )
  return missingEvents
    .filter((stored) => !startsBeforeWindow(stored) && startsBeforeWindowEnd(stored))
    .filter(({ uid }) => !skippedUids.has(uid))
}

function createIsUpcoming(now: Timestamp, timeZone: string): (times: EventTimes) => boolean {
  const today = convertToLocal(now, timeZone).date
  return ({ isAllDay, start }) => start >= (isAllDay ? today : now)
}

function createStartsBefore(date: LocalDate, timeZone: string): (times: EventTimes) => boolean {
  const midnight = convertToTimestamp(date, '00:00', timeZone)
  return ({ isAllDay, start }) => start < (isAllDay ? date : midnight)
}
