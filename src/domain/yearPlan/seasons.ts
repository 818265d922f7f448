import type { AdventurePlan } from '../adventures/adventurePlans'
import type { LocalDate } from '../time/localTime'

export type SeasonWarning = 'needsDark' | 'needsMild'

/** The 'derby' season depends on the pack's calendar and not on the date, so it always matches. */
export function isInSeason(season: AdventurePlan['season'], date: LocalDate): boolean {
  const monthDay = date.slice(5)
  switch (season) {
    case 'mild':
      return monthDay >= '03-01' && monthDay < '12-01'
    case 'dark':
      // Daylight saving time ends by November 7.
      return monthDay > '11-07' || monthDay < '03-01'
    default:
      return true
  }
}

export function findSeasonWarning(
  season: AdventurePlan['season'],
  date: LocalDate,
): SeasonWarning | undefined {
  if (isInSeason(season, date)) {
    return undefined
  }
  return season === 'dark' ? 'needsDark' : 'needsMild'
}
