import { sortBy } from '../../collections'
import { DAY_MS } from '../../time/localTime'
import {
  convertToZone,
  type DateValue,
  getDayStart,
  getInstantMs,
  type LocalMs,
  type Zone,
} from './dateValues'
import { expandRule, type LocalRange } from './expandRule'
import { isCanceled, type Period, type Schedule } from './readSchedule'
import type { RecurrenceRule } from './recurrenceRule'
import type { StepBudget } from './StepBudget'

/** `originalMs` is the start that the series gave the occurrence. A single event has none. */
export type Occurrence = Period & { schedule: Schedule; originalMs: LocalMs | undefined }

export type ExpansionContext = { budget: StepBudget; producerZone: Zone; range: LocalRange }

type Override = Schedule & { originalStart: DateValue }

/** Returns the occurrences of the VEVENTs that share one UID. Some may lie outside the range. */
export function expandSeries(schedules: Schedule[], context: ExpansionContext): Occurrence[] {
  const first = schedules[0]!
  if (schedules.length === 1 && !first.originalStart) {
    return isCanceled(first.component) ? [] : expandMaster(first, [], context)
  }
  const revisions = sortBy(schedules, ({ sequence }) => sequence)
  const masters = revisions.filter((schedule) => !isOverride(schedule))
  const activeMasters = masters.filter(({ component }) => !isCanceled(component))
  const [firstMaster] = activeMasters
  if (masters.length > 0 && !firstMaster) {
    return []
  }
  const overrides = listLatestOverrides(revisions)
  const overrideOccurrences = overrides
    .filter(({ component }) => !isCanceled(component))
    .map((override) => ({
      schedule: override,
      start: override.start,
      duration: override.duration,
      originalMs: firstMaster
        ? convertToSeriesTime(override.originalStart, firstMaster, context)
        : override.originalStart.localMs,
    }))
  return activeMasters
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
  const { addedPeriods, duration, excludedDates, rules, start } = master
  const isSeries = rules.length > 0 || addedPeriods.length > 0
  if (!isSeries && excludedDates.length === 0 && overrides.length === 0) {
    return [{ schedule: master, start, duration, originalMs: undefined }]
  }
  const omittedDates = [...excludedDates, ...overrides.map(({ originalStart }) => originalStart)]
  const isOmitted = createDateMatcher(omittedDates, master, context)
  const shifts = listFutureShifts(master, overrides, context)
  const marginMs = Math.max(0, ...shifts.map(({ shiftMs }) => Math.abs(shiftMs)))
  const range = { fromMs: context.range.fromMs - marginMs, toMs: context.range.toMs + marginMs }

  const occurrences: Occurrence[] = []
  listDurationsByStart(master, { ...context, range }).forEach((ownDuration, originalMs) => {
    const shift = shifts.find(({ fromMs }) => fromMs <= originalMs)
    if (!isOmitted(originalMs) && !(shift && isCanceled(shift.override.component))) {
      const schedule = shift?.override ?? master
      occurrences.push({
        schedule,
        start: { ...schedule.start, localMs: originalMs + (shift?.shiftMs ?? 0) },
        duration: shift ? schedule.duration : ownDuration,
        originalMs: isSeries ? originalMs : undefined,
      })
    }
  })
  return occurrences
}

/** Returns how each RANGE=THISANDFUTURE override moves the later occurrences, latest first. */
function listFutureShifts(
  master: Schedule,
  overrides: Override[],
  context: ExpansionContext,
): { override: Override; fromMs: LocalMs; shiftMs: number }[] {
  return overrides
    .filter(({ overridesFuture }) => overridesFuture)
    .map((override) => {
      const fromMs = convertToSeriesTime(override.originalStart, master, context)
      return { override, fromMs, shiftMs: override.start.localMs - fromMs }
    })
    .reverse()
}

/** Returns the union of DTSTART, each RRULE and each RDATE. */
function listDurationsByStart(
  master: Schedule,
  context: ExpansionContext,
): Map<LocalMs, Period['duration']> {
  const { addedPeriods, duration, rules, start } = master
  const ruleStarts = rules.flatMap((rule) => {
    const toMs = Math.min(context.range.toMs, getUntilMs(rule, start))
    return expandRule(rule, start.localMs, { ...context.range, toMs }, context.budget)
  })
  const starts = rules.length > 0 ? ruleStarts : [start.localMs]
  const durations = new Map(starts.map((localMs) => [localMs, duration]))
  for (const period of addedPeriods) {
    const timeOfDayMs = period.start.isDate ? start.localMs - getDayStart(start.localMs) : 0
    durations.set(convertToSeriesTime(period.start, master, context) + timeOfDayMs, period.duration)
  }
  return durations
}

/** If UNTIL or DTSTART is a date, the series includes the day that UNTIL is written with. */
function getUntilMs({ until }: RecurrenceRule, start: DateValue): LocalMs {
  if (!until) {
    return Infinity
  }
  return until.isDate || start.isDate
    ? getDayStart(until.localMs) + DAY_MS - 1
    : convertToZone(until, start.zone)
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
