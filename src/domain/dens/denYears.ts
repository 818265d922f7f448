import type { Den, YearStartMonth } from '../../generated/api'
import type { LocalDate } from '../time/localTime'
import { getProgramYear } from './programYear'
import { type Rank, RANKS } from './ranks'

/** Returns this program year, or the den's last one if it has ended, or its first if it is to come. */
export function getLatestDenYear(
  { crossedOverOn, kindergartenYear }: Den,
  today: LocalDate,
  yearStartMonth: YearStartMonth,
): number {
  const lastDate = crossedOverOn !== null && crossedOverOn < today ? crossedOverOn : today
  const year = getProgramYear(lastDate, yearStartMonth)
  return kindergartenYear === null
    ? year
    : Math.min(Math.max(year, kindergartenYear), kindergartenYear + RANKS.length - 1)
}

/** Returns the den's ranks before the program year `year`, latest first. */
export function listEarlierRanks(
  { kindergartenYear }: Den,
  year: number,
): { rank: Rank; year: number }[] {
  return kindergartenYear === null
    ? []
    : RANKS.map((rank, grade) => ({ rank, year: kindergartenYear + grade }))
        .filter((entry) => entry.year < year)
        .reverse()
}
