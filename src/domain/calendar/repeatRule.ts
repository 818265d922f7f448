import {
  addDays,
  addMonths,
  getMonthStart,
  type LocalDate,
  parseLocalDate,
} from '../time/localTime'

export const REPEAT_FREQUENCIES = ['never', 'weekly', 'biweekly', 'monthly'] as const
export const WEEK_ORDINALS = ['first', 'second', 'third', 'fourth', 'last'] as const
export const MAX_REPEAT_MONTHS = 24

const DEFAULT_REPEAT_MONTHS = 4
const WEEK_DAYS = 7

export type WeekOrdinal = (typeof WEEK_ORDINALS)[number]

/** Every rule repeats on the weekday of the event's start. */
export type RepeatRule = {
  frequency: (typeof REPEAT_FREQUENCIES)[number]
  /** The occurrences of that weekday within each month. Only a monthly rule reads it. */
  ordinals: WeekOrdinal[]
  untilDate: LocalDate
}

export type RepeatError = 'noDates' | 'noOrdinals' | 'tooLong'

export function createRepeatRule(startDate: LocalDate): RepeatRule {
  return {
    frequency: 'never',
    ordinals: WEEK_ORDINALS.filter((ordinal) => matchesOrdinal(startDate, ordinal)).slice(0, 1),
    untilDate: addMonths(startDate, DEFAULT_REPEAT_MONTHS),
  }
}

/** Returns the dates after `startDate` on which the event repeats. */
export function listRepeatDates(startDate: LocalDate, rule: RepeatRule): LocalDate[] {
  const { frequency, ordinals, untilDate } = rule
  if (frequency === 'never') {
    return []
  }
  const stepDays = frequency === 'biweekly' ? 2 * WEEK_DAYS : WEEK_DAYS
  const dates: LocalDate[] = []
  for (let date = addDays(startDate, stepDays); date <= untilDate; date = addDays(date, stepDays)) {
    dates.push(date)
  }
  return frequency === 'monthly'
    ? dates.filter((date) => ordinals.some((ordinal) => matchesOrdinal(date, ordinal)))
    : dates
}

export function findRepeatError(startDate: LocalDate, rule: RepeatRule): RepeatError | undefined {
  if (rule.frequency === 'never') {
    return undefined
  }
  if (rule.frequency === 'monthly' && rule.ordinals.length === 0) {
    return 'noOrdinals'
  }
  if (rule.untilDate > addMonths(startDate, MAX_REPEAT_MONTHS)) {
    return 'tooLong'
  }
  return listRepeatDates(startDate, rule).length === 0 ? 'noDates' : undefined
}

export function matchesOrdinal(date: LocalDate, ordinal: WeekOrdinal): boolean {
  if (ordinal === 'last') {
    return getMonthStart(addDays(date, WEEK_DAYS)) !== getMonthStart(date)
  }
  const weekIndex = Math.floor((parseLocalDate(date).date() - 1) / WEEK_DAYS)
  return WEEK_ORDINALS[weekIndex] === ordinal
}
