import { addDays, addMonths, getMonthStart, type LocalDate, WEEK_DAYS } from '../time/localTime'

export const REPEAT_FREQUENCIES = ['never', 'weekly', 'biweekly', 'monthly'] as const
export const WEEK_ORDINALS = ['first', 'second', 'third', 'fourth', 'last'] as const
export const MAX_REPEAT_MONTHS = 24

const MAY = 5
const AUGUST = 8

export type WeekOrdinal = (typeof WEEK_ORDINALS)[number]

/** Every rule repeats on the weekday of the event's start. */
export type RepeatRule = {
  frequency: (typeof REPEAT_FREQUENCIES)[number]
  /** The occurrences of that weekday within each month. Only a monthly rule reads it. */
  ordinals: WeekOrdinal[]
  untilDate: LocalDate
}

type RepeatError = 'noDates' | 'noOrdinals' | 'tooLong'

/** What the user has set of a rule. The other fields follow the event's start date. */
export type RepeatChoices = Partial<RepeatRule>

export function createRepeatRule(startDate: LocalDate, choices: RepeatChoices = {}): RepeatRule {
  return {
    frequency: 'never',
    ordinals: [getOrdinal(startDate)],
    untilDate: getDefaultUntilDate(startDate),
    ...choices,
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
  return ordinal === 'last'
    ? getMonthStart(addDays(date, WEEK_DAYS)) !== getMonthStart(date)
    : getOrdinal(date) === ordinal
}

/** Returns 'last' only for the fifth occurrence of a weekday in its month. */
export function getOrdinal(date: LocalDate): WeekOrdinal {
  const dayOfMonth = Number(date.slice(8))
  return WEEK_ORDINALS[Math.floor((dayOfMonth - 1) / WEEK_DAYS)] ?? 'last'
}

/** A series lasts to the end of the school year or, if it starts in May to July, of the summer. */
function getDefaultUntilDate(startDate: LocalDate): LocalDate {
  const year = Number(startDate.slice(0, 4))
  const month = Number(startDate.slice(5, 7))
  if (month >= AUGUST) {
    return `${year + 1}-05-31`
  }
  return month >= MAY ? `${year}-08-31` : `${year}-05-31`
}
