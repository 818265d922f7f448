import type { SeriesFrequency } from '../../generated/api'
import type { MeetingPattern } from '../calendar/meetingPattern'
import { inferPattern } from '../calendar/seriesPattern'
import { findMostFrequent } from '../collections'
import { getWeekday, type LocalDate } from '../time/localTime'

const TUESDAY = 2
// Fewer dates than this match several patterns equally well.
export const MIN_PATTERN_DATE_COUNT = 3

/** Returns the pattern of a den's meeting dates, or else the 1st and 3rd weeks of each month. */
export function inferDenPattern(
  dates: readonly LocalDate[],
  seriesFrequency: SeriesFrequency = 'unspecified',
): MeetingPattern {
  const weekday = findMostFrequent(dates.map(getWeekday)) ?? TUESDAY
  if (dates.length < MIN_PATTERN_DATE_COUNT) {
    return { frequency: 'monthly', ordinals: ['first', 'third'], weekday }
  }
  const { frequency, ordinals } = inferPattern(dates, weekday, seriesFrequency)
  return { frequency, ordinals, weekday }
}
