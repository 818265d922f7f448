import {
  addDays,
  countDaysBetween,
  findNextWeekday,
  type LocalDate,
  WEEK_DAYS,
} from '../time/localTime'
import { matchesOrdinal, type RepeatRule } from './repeatRule'

/** Such as the 1st and 3rd Thursdays. Unlike a RepeatRule, it needs no first event. */
export type MeetingPattern = Pick<RepeatRule, 'ordinals'> & {
  frequency: Exclude<RepeatRule['frequency'], 'never'>
  /** 0 is Sunday. */
  weekday: number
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
