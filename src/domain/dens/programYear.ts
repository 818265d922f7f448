import type { YearStartMonth } from '../../generated/api'
import { addDays, type LocalDate } from '../time/localTime'
import { type Rank, RANKS } from './ranks'

export const YEAR_START_MONTHS: readonly YearStartMonth[] = [6, 7, 8]
export const DEFAULT_YEAR_START_MONTH: YearStartMonth = 6
const PLANNING_LEAD_MONTHS = 2
const DEN_PLANNING_MONTH = 5

/** Returns the calendar year in which the program year of `date` starts. */
export function getProgramYear(date: LocalDate, yearStartMonth: YearStartMonth): number {
  return getLatestYearOfMonth(date, yearStartMonth)
}

/** Returns the `kindergartenYear` of a den that has `rank` on `date`. */
export function getKindergartenYear(
  rank: Rank | undefined,
  date: LocalDate,
  yearStartMonth: YearStartMonth,
): number | null {
  return rank ? getProgramYear(date, yearStartMonth) - RANKS.indexOf(rank) : null
}

export function getProgramYearStart(year: number, yearStartMonth: YearStartMonth): LocalDate {
  return `${year}-0${yearStartMonth}-01`
}

export function getProgramYearEnd(year: number, yearStartMonth: YearStartMonth): LocalDate {
  return addDays(getProgramYearStart(year + 1, yearStartMonth), -1)
}

/** "2026–27" */
export function formatProgramYear(year: number): string {
  return `${year}–${String(year + 1).slice(-2)}`
}

/** Returns the year that leaders plan on `date`: the next one, during a year's last two months. */
export function getPlanningYear(date: LocalDate, yearStartMonth: YearStartMonth): number {
  return getLatestYearOfMonth(date, yearStartMonth - PLANNING_LEAD_MONTHS)
}

/** From May on, a den's leader plans the program year that starts that summer. */
export function getYearToPlan(today: LocalDate): number {
  return getLatestYearOfMonth(today, DEN_PLANNING_MONTH)
}

/** Returns the year in which `month` last began, as of `date`. January is 1. */
function getLatestYearOfMonth(date: LocalDate, month: number): number {
  const year = Number(date.slice(0, 4))
  return Number(date.slice(5, 7)) >= month ? year : year - 1
}
