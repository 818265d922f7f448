import { countDaysBetween, type LocalDate } from '../../domain/time/localTime'

const MAX_WEEKDAY_CAPTION_DAYS = 14

/** For a TileDate without a month heading: the weekday of a near date, else the month. */
export function getDateCaption(date: LocalDate, today: LocalDate): 'shortMonth' | 'weekday' {
  return countDaysBetween(today, date) > MAX_WEEKDAY_CAPTION_DAYS ? 'shortMonth' : 'weekday'
}
