import { sortBy } from '../../collections'
import { DAY_MS, SECOND_MS } from '../../time/localTime'
import {
  convertToZone,
  type DateValue,
  getDayStart,
  getInstantMs,
  type LocalMs,
  type Zone,
} from './dateValues'
import { expandRule, type LocalRange } from './expandRule'
import type { Period, Schedule } from './readSchedule'
import type { RecurrenceRule } from './recurrenceRule'
import { omitSupersededMasters, sortRevisions } from './revisions'
import type { StepBudget } from './StepBudget'

/** `originalMs` is the start that the series gave the occurrence. A single event has none. */
export type Occurrence = Period & { schedule: Schedule; originalMs: LocalMs | undefined }

type ExpansionContext = { budget: StepBudget; producerZone: Zone; range: LocalRange }

type Override = Schedule & { originalStart: DateValue }

/** How a RANGE=THISANDFUTURE override moves the occurrences that start at `fromMs` or later. */
type FutureShift = { override: Override; fromMs: LocalMs; shiftMs: number }

/**
 * Returns the occurrences of the VEVENTs that share one UID, canceled ones included. Some may lie
 * outside the range.
 */
export function expandSeries(schedules: Schedule[], context: ExpansionContext): Occurrence[] {
  const first = schedules[0]!
  if (schedules.length === 1 && !first.originalStart) {
    return expandMaster(first, [], context)
  }
  const revisions = sortRevisions(schedules)
  const masters = omitSupersededMasters(revisions.filter((schedule) => !isOverride(schedule)))
  const mainMaster = masters.find(({ isCanceled }) => !isCanceled) ?? masters[0]
  const overrides = listLatestOverrides(revisions).map((override) =>
    mainMaster?.isCanceled ? { ...override, isCanceled: true } : override,
  )
  const overrideOccurrences = overrides.map((override) => ({
    schedule: override,
    start: override.start,
    duration: override.duration,
    originalMs: mainMaster
      ? convertToSeriesTime(override.originalStart, mainMaster, context)
      : override.originalStart.localMs,
  }))
  return masters
    .flatMap((master) => expandMaster(master, overrides, context))
    .concat(overrideOccurrences)
}

function isOverride(schedule: Schedule): schedule is Override {
  return schedule.originalStart !== undefined
}

/** Keeps the last revision of each override, in the order of their original starts. */
function listLatestOverrides(revisions: Schedule[]): Override[] {
  const overrides = new Map<number, Override>()
  for (const override of revisions.filter(isOverride)) {
    overrides.set(getInstantMs(override.originalStart), override)
  }
  return sortBy([...overrides], ([instantMs]) => instantMs).map(([, override]) => override)
}

function expandMaster(
  master: Schedule,
  overrides: Override[],
  context: ExpansionContext,
): Occurrence[] {
  if (master.excludedDates.length === 0 && overrides.length === 0) {
    return listOccurrences(master, context)
  }
  const shifts = listFutureShifts(master, overrides, context)
  const marginMs = Math.max(0, ...shifts.map(({ shiftMs }) => Math.abs(shiftMs)))
  const range = { fromMs: context.range.fromMs - marginMs, toMs: context.range.toMs + marginMs }
  const omittedDates = [
    ...master.excludedDates,
    ...overrides.map(({ originalStart }) => originalStart),
  ]
  const isOmitted = createDateMatcher(omittedDates, master, context)
  return listOccurrences(master, { ...context, range })
    .filter((occurrence) => !isOmitted(occurrence.start.localMs))
    .map((occurrence) => applyFutureShifts(occurrence, shifts))
}

function applyFutureShifts(occurrence: Occurrence, shifts: FutureShift[]): Occurrence {
  const { localMs } = occurrence.start
  const shift = shifts.find(({ fromMs }) => fromMs <= localMs)
  if (!shift) {
    return occurrence
  }
  const { override, shiftMs } = shift
  const start = { ...override.start, localMs: localMs + shiftMs }
  return { ...occurrence, schedule: override, start, duration: override.duration }
}

/** Returns the latest shift first. */
function listFutureShifts(
  master: Schedule,
  overrides: Override[],
  context: ExpansionContext,
): FutureShift[] {
  return overrides
    .filter(({ overridesFuture }) => overridesFuture)
    .map((override) => {
      const fromMs = convertToSeriesTime(override.originalStart, master, context)
      return { override, fromMs, shiftMs: override.start.localMs - fromMs }
    })
    .reverse()
}

/** Returns the union of DTSTART, each RRULE and each RDATE, without the starts of any EXRULE. */
function listOccurrences(master: Schedule, context: ExpansionContext): Occurrence[] {
  const { addedPeriods, duration, rules, start } = master
  if (rules.length === 0 && addedPeriods.length === 0) {
    return [{ schedule: master, start, duration, originalMs: undefined }]
  }
  const ruleStarts = rules.length > 0 ? expandRules(rules, start, context) : [start.localMs]
  const addedDurations = new Map<LocalMs, Period['duration']>()
  for (const period of addedPeriods) {
    const timeOfDayMs = period.start.isDate ? start.localMs - getDayStart(start.localMs) : 0
    addedDurations.set(
      convertToSeriesTime(period.start, master, context) + timeOfDayMs,
      period.duration,
    )
  }
  const starts = new Set([...ruleStarts, ...addedDurations.keys()])
  expandRules(master.exclusionRules, start, context).forEach((localMs) => starts.delete(localMs))
  const { isDate, zone } = start
  return [...starts].map((localMs) => ({
    schedule: master,
    start: { localMs, isDate, zone },
    duration: addedDurations.get(localMs) ?? duration,
    originalMs: localMs,
  }))
}

function expandRules(
  rules: RecurrenceRule[],
  start: DateValue,
  context: ExpansionContext,
): LocalMs[] {
  return rules.flatMap((rule) => {
    const toMs = Math.min(context.range.toMs, getUntilMs(rule, start, context.producerZone))
    return expandRule(rule, start.localMs, { ...context.range, toMs }, context.budget)
  })
}

/** If UNTIL or DTSTART is a date, the series includes the day that UNTIL is written with. */
function getUntilMs({ until }: RecurrenceRule, start: DateValue, producerZone: Zone): LocalMs {
  if (!until) {
    return Infinity
  }
  if (!until.isDate && !start.isDate) {
    return convertToZone(until, start.zone)
  }
  // The last second of a local day, written in UTC, can have the date of the next day.
  const producerMs = convertToZone(until, producerZone)
  const isEndOfLocalDay = (producerMs + SECOND_MS) % DAY_MS === 0
  return isEndOfLocalDay ? producerMs : getDayStart(until.localMs) + DAY_MS - 1
}

/** A date matches every start on that day, and a time matches one start. */
function createDateMatcher(
  values: DateValue[],
  master: Schedule,
  context: ExpansionContext,
): (localMs: LocalMs) => boolean {
  const days = new Set<LocalMs>()
  const times = new Set<LocalMs>()
  context.budget.consumeSteps(values.length)
  for (const value of values) {
    const matches = value.isDate ? days : times
    matches.add(convertToSeriesTime(value, master, context))
  }
  return (localMs) => times.has(localMs) || days.has(getDayStart(localMs))
}

/** Converts an EXDATE, RDATE or RECURRENCE-ID to the wall-clock time of the series. */
function convertToSeriesTime(
  value: DateValue,
  master: Schedule,
  context: ExpansionContext,
): LocalMs {
  if (!master.start.isDate) {
    return convertToZone(value, master.start.zone)
  }
  // Some producers write a day of an all-day series as the UTC instant of its local midnight.
  const producerMs = convertToZone(value, context.producerZone)
  const isLocalMidnight = producerMs % DAY_MS === 0
  return getDayStart(isLocalMidnight ? producerMs : value.localMs)
}
