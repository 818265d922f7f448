import { type Checkpoint, forEachInBatches } from '../checkpoints'
import { groupBy } from '../collections'
import { MAX_IMPORT_BYTES } from '../limits'
import { DAY_MS } from '../time/localTime'
import { CalendarError, PropertyError } from './parsing/CalendarError'
import { decodeLines } from './parsing/decodeLines'
import { EventCollector } from './parsing/EventCollector'
import { expandSeries } from './parsing/expandSeries'
import { type Component, readText } from './parsing/properties'
import { readComponents } from './parsing/readComponents'
import { isCanceled, readSchedule, type Schedule } from './parsing/readSchedule'
import { StepBudget } from './parsing/StepBudget'
import type { CalendarWarning, ImportWindow, ParsedCalendar, ParsedEvent } from './parsing/types'
import { ZoneResolver } from './parsing/ZoneResolver'

type ParseOptions = ImportWindow & { onCheckpoint?: Checkpoint }

// Exceeds the largest difference between two zones' wall clocks.
const ZONE_MARGIN_MS = 2 * DAY_MS
const EVENTS_PER_CHECKPOINT = 20

/** Returns the occurrences that start in the window. Rejects with CalendarError if unreadable. */
export async function parseCalendar(
  bytes: Uint8Array,
  options: ParseOptions,
): Promise<ParsedEvent[]> {
  return (await readCalendar(bytes, options)).events
}

/** Like parseCalendar, with the name, the cancellations and a warning for each tolerated fault. */
export async function readCalendar(
  bytes: Uint8Array,
  options: ParseOptions,
): Promise<ParsedCalendar> {
  const { onCheckpoint, timeZone, windowEnd, windowStart } = options
  if (bytes.length > MAX_IMPORT_BYTES) {
    throw new CalendarError('tooLarge')
  }
  const calendar = await readComponents(decodeLines(bytes), onCheckpoint)
  const budget = new StepBudget()
  const zones = new ZoneResolver(calendar, timeZone, budget)
  const { schedules, warnings } = await readSchedules(calendar, zones, onCheckpoint)

  const range = {
    fromMs: Date.parse(windowStart) - ZONE_MARGIN_MS,
    toMs: Date.parse(windowEnd) + ZONE_MARGIN_MS,
  }
  const context = { budget, producerZone: zones.producerZone, range }
  const collector = new EventCollector(options, zones.packZone)
  const canceledCollector = new EventCollector(options, zones.packZone)
  const seriesList = [...groupBy(schedules, (schedule) => schedule.uid || schedule).values()]
  for (let index = 0; index < seriesList.length; index += 1) {
    const stepCount = budget.totalStepCount
    for (const occurrence of expandSeries(seriesList[index]!, context)) {
      const target = occurrence.schedule.isCanceled ? canceledCollector : collector
      target.addOccurrence(occurrence)
    }
    // One rule can cost as much as thousands of single events.
    if (budget.totalStepCount > stepCount || index % EVENTS_PER_CHECKPOINT === 0) {
      await onCheckpoint?.()
    }
  }
  return {
    name: readText(calendar, 'X-WR-CALNAME') || readText(calendar, 'NAME'),
    events: collector.listEvents(),
    canceledEvents: canceledCollector.listEvents(),
    warnings: [...warnings, ...collector.warnings],
  }
}

async function readSchedules(
  calendar: Component,
  zones: ZoneResolver,
  onCheckpoint?: Checkpoint,
): Promise<{ schedules: Schedule[]; warnings: CalendarWarning[] }> {
  const schedules: Schedule[] = []
  const warnings: CalendarWarning[] = []
  const components = calendar.children.filter(({ name }) => name === 'VEVENT')
  await forEachInBatches(
    components,
    { batchSize: EVENTS_PER_CHECKPOINT, onCheckpoint },
    (component) => {
      try {
        schedules.push(readSchedule(component, zones))
      } catch (error) {
        if (!(error instanceof PropertyError)) {
          throw error
        }
        if (!isCanceled(component)) {
          const subject = readText(component, 'SUMMARY')
          warnings.push({ kind: 'skippedEvent', subject, uid: readText(component, 'UID') })
        }
      }
    },
  )
  return { schedules, warnings }
}
