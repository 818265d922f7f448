import type { SeriesFrequency } from '../../generated/api'
import { sortBy } from '../collections'
import {
  addDays,
  addMonths,
  countDaysBetween,
  findNextWeekday,
  getMonthStart,
  getWeekday,
  type LocalDate,
  parseLocalDate,
  WEEK_DAYS,
} from '../time/localTime'
import { listPatternDates, type MeetingPattern } from './meetingPattern'
import { getOrdinal, matchesOrdinal, WEEK_ORDINALS, type WeekOrdinal } from './repeatRule'

// Leaders skip a date more often than they move an event to another week.
const SKIPPED_DATE_COST = 1
const OFF_PATTERN_DATE_COST = 2

/** `dates` holds the pattern's dates from the series' first date to its last. */
export type SeriesPattern = MeetingPattern & { dates: readonly LocalDate[] }

/**
 * Returns the pattern with `weekday` and `frequency` that best explains `dates`. Of equally good
 * patterns, the one with the shorter interval takes precedence.
 */
export function inferPattern(
  dates: readonly LocalDate[],
  weekday: number,
  frequency: SeriesFrequency,
): SeriesPattern {
  const sortedDates = sortBy(dates, (date) => date)
  const weekly: MeetingPattern = { frequency: 'weekly', ordinals: [], weekday }
  const [firstDate, lastDate] = [sortedDates[0], sortedDates.at(-1)]
  const weeklyDates = firstDate && lastDate ? listPatternDates(weekly, firstDate, lastDate) : []
  const biweeklyPatterns = [0, 1].map((parity): SeriesPattern => ({
    ...weekly,
    frequency: 'biweekly',
    dates: weeklyDates.filter((_date, index) => index % 2 === parity),
  }))
  const monthlyPatterns = listOrdinalCombinations().map((ordinals): SeriesPattern => ({
    frequency: 'monthly',
    ordinals,
    weekday,
    dates: weeklyDates.filter((date) => ordinals.some((ordinal) => matchesOrdinal(date, ordinal))),
  }))
  const dateSet = new Set(dates)
  return [{ ...weekly, dates: weeklyDates }, ...biweeklyPatterns, ...monthlyPatterns]
    .filter((pattern) => frequency === 'unspecified' || pattern.frequency === frequency)
    .reduce((best, pattern) =>
      calculateCost(pattern, dateSet) < calculateCost(best, dateSet) ? pattern : best,
    )
}

/** Returns where `date` moves when `from` moves to `to`. `date` and `from` are on `pattern`. */
export function movePatternDate(
  date: LocalDate,
  pattern: MeetingPattern,
  move: { from: LocalDate; to: LocalDate },
): LocalDate {
  return keepsWeekOfMonth(pattern)
    ? moveMonthlyDate(date, pattern, move)
    : addDays(date, countDaysBetween(move.from, move.to))
}

/** False if the pattern has the fourth and the last week, which can resolve to one date. */
export function keepsWeekOfMonth({ frequency, ordinals }: MeetingPattern): boolean {
  return frequency === 'monthly' && !(ordinals.includes('fourth') && ordinals.includes('last'))
}

/** Returns a date such as the third Tuesday, in the month that contains `monthDate`. */
export function findOrdinalDate(
  monthDate: LocalDate,
  ordinal: WeekOrdinal,
  weekday: number,
): LocalDate {
  const monthStart = getMonthStart(monthDate)
  const weekStart =
    ordinal === 'last'
      ? addDays(addMonths(monthStart, 1), -WEEK_DAYS)
      : addDays(monthStart, WEEK_ORDINALS.indexOf(ordinal) * WEEK_DAYS)
  return findNextWeekday(weekStart, weekday)
}

/** A date can be both fourth and last, so the pattern's own ordinals take precedence. */
export function findPatternOrdinal(date: LocalDate, { ordinals }: MeetingPattern): WeekOrdinal {
  return ordinals.find((ordinal) => matchesOrdinal(date, ordinal)) ?? getOrdinal(date)
}

/** Events in the moved event's week of the month take its new week. Others shift by as many weeks. */
function moveMonthlyDate(
  date: LocalDate,
  pattern: MeetingPattern,
  { from, to }: { from: LocalDate; to: LocalDate },
): LocalDate {
  const weekday = getWeekday(to)
  const ordinal = findPatternOrdinal(date, pattern)
  const movedOrdinal = findPatternOrdinal(from, pattern)
  if (ordinal === movedOrdinal) {
    const monthDate = addMonths(date, countMonthsBetween(from, to))
    return findOrdinalDate(monthDate, findPatternOrdinal(to, pattern), weekday)
  }
  const dayOffset = countDaysBetween(findOrdinalDate(from, movedOrdinal, weekday), to)
  return addDays(findOrdinalDate(date, ordinal, weekday), dayOffset)
}

/** Each ordinal after the first adds 1, because enough ordinals match any short series. */
function calculateCost(pattern: SeriesPattern, dates: ReadonlySet<LocalDate>): number {
  const matchCount = pattern.dates.filter((date) => dates.has(date)).length
  return (
    (pattern.dates.length - matchCount) * SKIPPED_DATE_COST +
    (dates.size - matchCount) * OFF_PATTERN_DATE_COST +
    Math.max(pattern.ordinals.length - 1, 0)
  )
}

function listOrdinalCombinations(): WeekOrdinal[][] {
  const combinations: WeekOrdinal[][] = []
  for (const ordinal of WEEK_ORDINALS) {
    combinations.push([ordinal], ...combinations.map((ordinals) => [...ordinals, ordinal]))
  }
  return combinations
}

function countMonthsBetween(from: LocalDate, to: LocalDate): number {
  return parseLocalDate(getMonthStart(to)).diff(parseLocalDate(getMonthStart(from)), 'months')
}
