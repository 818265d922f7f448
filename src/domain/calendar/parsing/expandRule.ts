import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, WEEK_MS } from '../../time/localTime'
import { getDayStart, type LocalMs } from './dateValues'
import { includesPosition, matchesDay, type RecurrenceRule } from './recurrenceRule'
import type { StepBudget } from './StepBudget'

/** Both bounds are inclusive. */
export type LocalRange = { fromMs: LocalMs; toMs: LocalMs }

/** Numbers the consecutive periods (years, months, weeks and so on) of a frequency. */
type PeriodScale = { getIndex: (localMs: LocalMs) => number; getStart: (index: number) => LocalMs }

const FIXED_PERIOD_MS: Record<string, number> = {
  SECONDLY: SECOND_MS,
  MINUTELY: MINUTE_MS,
  HOURLY: HOUR_MS,
  DAILY: DAY_MS,
  WEEKLY: WEEK_MS,
}
const TIME_PARTS = [
  { name: 'BYHOUR', unitMs: HOUR_MS, unitCount: 24 },
  { name: 'BYMINUTE', unitMs: MINUTE_MS, unitCount: 60 },
  { name: 'BYSECOND', unitMs: SECOND_MS, unitCount: 60 },
] as const
const EPOCH_YEAR = 1970
const EPOCH_WEEKDAY = 4

/**
 * Returns the wall-clock starts in `range`. `startMs` is DTSTART.
 * ICAL.RecurIterator is not used: it cannot skip ahead, and never returns if no date matches.
 */
export function expandRule(
  rule: RecurrenceRule,
  startMs: LocalMs,
  range: LocalRange,
  budget: StepBudget,
): LocalMs[] {
  const { count, interval } = rule
  const scale = createPeriodScale(rule)
  const lastIndex = scale.getIndex(range.toMs)
  let index = scale.getIndex(startMs)
  if (count === Infinity && startMs < range.fromMs) {
    index += Math.ceil((scale.getIndex(range.fromMs) - index) / interval) * interval
  }

  budget.startRule()
  const starts = rule.includesStart ? [startMs] : []
  const earliestMs = rule.includesStart ? startMs + 1 : startMs
  const listOffsets = createOffsetLister(rule, startMs, budget)
  const isUniform = hasUniformWeeks(rule)
  let offsets: number[] | undefined
  for (; index <= lastIndex && starts.length < count; index += interval) {
    const fromMs = scale.getStart(index)
    if (!offsets || !isUniform) {
      offsets = listOffsets({ fromMs, toMs: scale.getStart(index + 1) - 1 })
    } else {
      budget.consumeSteps(1 + offsets.length)
    }
    for (const offsetMs of offsets) {
      if (fromMs + offsetMs >= earliestMs && starts.length < count) {
        starts.push(fromMs + offsetMs)
      }
    }
  }
  return starts.filter((localMs) => localMs >= range.fromMs && localMs <= range.toMs)
}

/** True for a weekly rule that names only plain weekdays, so that every week has equal offsets. */
function hasUniformWeeks({ frequency, parts, weekdays }: RecurrenceRule): boolean {
  const hasPlainWeekdays = weekdays?.every(({ ordinal }) => ordinal === 0) ?? false
  return frequency === 'WEEKLY' && hasPlainWeekdays && Object.keys(parts).length === 1
}

/** Returns a function that lists a period's candidates, as offsets from the period's start. */
function createOffsetLister(
  rule: RecurrenceRule,
  startMs: LocalMs,
  budget: StepBudget,
): (period: LocalRange) => number[] {
  const weekdayGaps = listWeekdayGaps(rule)
  let times: number[] | undefined
  return (period) => {
    // Only periods shorter than a day differ in their times.
    if (!times || period.toMs + 1 - period.fromMs < DAY_MS) {
      times = listTimesOfDay(rule, startMs, period)
      budget.consumeSteps(TIME_PARTS.length + times.length)
    }
    const dayOffsets = listDays(rule, period, weekdayGaps, budget).map(
      (dayMs) => dayMs - period.fromMs,
    )
    budget.consumeSteps(1 + dayOffsets.length * times.length)
    return selectPositions(addOffsets(dayOffsets, times), rule.parts.BYSETPOS)
  }
}

function createPeriodScale({ frequency, weekStart }: RecurrenceRule): PeriodScale {
  const periodMs = FIXED_PERIOD_MS[frequency]
  if (periodMs) {
    const originMs = (weekStart - EPOCH_WEEKDAY) * DAY_MS
    return {
      getIndex: (localMs) => Math.floor((localMs - originMs) / periodMs),
      getStart: (index) => originMs + index * periodMs,
    }
  }
  const monthCount = frequency === 'YEARLY' ? 12 : 1
  return {
    getIndex: (localMs) => Math.floor(getMonthIndex(new Date(localMs)) / monthCount),
    getStart: (index) => Date.UTC(EPOCH_YEAR, index * monthCount),
  }
}

function getMonthIndex(date: Date): number {
  return (date.getUTCFullYear() - EPOCH_YEAR) * 12 + date.getUTCMonth()
}

function selectPositions(candidates: LocalMs[], positions: number[] | undefined): LocalMs[] {
  return positions
    ? candidates.filter((_candidate, index) =>
        includesPosition(positions, { fromStart: index + 1, fromEnd: index - candidates.length }),
      )
    : candidates
}

/** Returns, for each weekday, the number of days until the next weekday that BYDAY allows. */
function listWeekdayGaps({ weekdays }: RecurrenceRule): number[] {
  return [0, 1, 2, 3, 4, 5, 6].map((current) =>
    weekdays ? Math.min(...weekdays.map(({ weekday }) => (weekday - current + 7) % 7 || 7)) : 1,
  )
}

function listDays(
  rule: RecurrenceRule,
  period: LocalRange,
  weekdayGaps: number[],
  budget: StepBudget,
): LocalMs[] {
  const months = rule.parts.BYMONTH
  const days: LocalMs[] = []
  let dayMs = getDayStart(period.fromMs)
  while (dayMs <= period.toMs) {
    budget.consumeSteps(1)
    const date = new Date(dayMs)
    if (matchesDay(rule, date)) {
      days.push(dayMs)
    }
    dayMs =
      months && !months.includes(date.getUTCMonth() + 1)
        ? Date.UTC(EPOCH_YEAR, getMonthIndex(date) + 1)
        : dayMs + weekdayGaps[date.getUTCDay()]! * DAY_MS
  }
  return days
}

/** A time part expands a period that is longer than its unit, and filters any other period. */
function listTimesOfDay(rule: RecurrenceRule, startMs: LocalMs, period: LocalRange): number[] {
  let times = [0]
  for (const { name, unitCount, unitMs } of TIME_PARTS) {
    const expands = period.toMs - period.fromMs > unitMs
    const referenceMs = expands ? startMs : period.fromMs
    const referenceValue = Math.floor((referenceMs - getDayStart(referenceMs)) / unitMs) % unitCount
    const offsets = (rule.parts[name] ?? [referenceValue])
      .filter((value) => expands || value === referenceValue)
      .map((value) => value * unitMs)
    times = addOffsets(times, offsets)
  }
  return times.sort((left, right) => left - right)
}

function addOffsets(bases: readonly number[], offsets: readonly number[]): number[] {
  const sums: number[] = []
  bases.forEach((base) => offsets.forEach((offset) => sums.push(base + offset)))
  return sums
}
