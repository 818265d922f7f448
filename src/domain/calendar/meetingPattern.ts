import { addDays, countDaysBetween, type LocalDate } from '../time/localTime'
import { matchesOrdinal, type RepeatRule, WEEK_DAYS } from './repeatRule'

/** Such as the 1st and 3rd Thursdays. Unlike a RepeatRule, it needs no first event. */
export type MeetingPattern = Pick<RepeatRule, 'ordinals'> & {
  frequency: Exclude<RepeatRule['frequency'], 'never'>
  /** 0 is Sunday. */
  weekday: number
}

/** 0 is Sunday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay()
}

/** Returns the first date on or after `date` that falls on `weekday`. */
export function findNextWeekday(date: LocalDate, weekday: number): LocalDate {
  return addDays(date, (weekday - getWeekday(date) + WEEK_DAYS) % WEEK_DAYS)
}

/** Both bounds are inclusive. A biweekly pattern is in step with the week of `anchorDate`. */
export function listPatternDates(
  { frequency, ordinals, weekday }: MeetingPattern,
  startDate: LocalDate,
  endDate: LocalDate,
  anchorDate = startDate,
): LocalDate[] {
  const stepDays = frequency === 'biweekly' ? 2 * WEEK_DAYS : WEEK_DAYS
  const offsetDays = countDaysBetween(startDate, findNextWeekday(anchorDate, weekday)) % stepDays
  const firstDate = addDays(startDate, (offsetDays + stepDays) % stepDays)
  const dates: LocalDate[] = []
  for (let date = firstDate; date <= endDate; date = addDays(date, stepDays)) {
    dates.push(date)
  }
  return frequency === 'monthly'
    ? dates.filter((date) => ordinals.some((ordinal) => matchesOrdinal(date, ordinal)))
    : dates
}
