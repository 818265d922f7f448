import { convertToLocalTimes, type EventTimes, getLastDate } from '../../domain/calendar/eventTimes'
import { capitalizeText, joinDetails } from '../../domain/text'
import { formatDate } from '../../domain/time/formatting'
import type { ClockTime, LocalDate } from '../../domain/time/localTime'
import { i18n } from '../../global/translations/i18n'
import { useAppSelector } from '../../redux/hooks'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import { useClockFormat } from './useClockFormat'
import { useToday } from './useToday'

/**
 * Returns a function that formats an event's times in the pack's zone, such as
 * "Sat, Jan 23 · 9:00 AM–12:00 PM". A date outside the current year includes its year.
 */
export function useFormatEventTimes(): (times: EventTimes) => string {
  const { formatTime, formatTimeRange } = useClockFormat()
  const timeZone = useAppSelector(selectTimeZone)
  const currentYear = useToday().slice(0, 4)

  function formatDay(date: LocalDate): string {
    return formatDate(date, date.startsWith(currentYear) ? 'short' : 'full')
  }

  function formatDayAndTime(date: LocalDate, time: ClockTime): string {
    return `${formatDay(date)}, ${formatTime(time)}`
  }

  function formatTimes(times: EventTimes): string {
    const localTimes = convertToLocalTimes(times, timeZone)
    const { endDate, endTime, isAllDay, startDate, startTime } = localTimes
    if (getLastDate(localTimes) === startDate) {
      const timeText = isAllDay ? i18n.t('calendar.allDay') : formatTimeRange(startTime, endTime)
      return joinDetails(formatDay(startDate), timeText)
    }
    return isAllDay
      ? `${formatDay(startDate)} – ${formatDay(endDate)}`
      : `${formatDayAndTime(startDate, startTime)} – ${formatDayAndTime(endDate, endTime)}`
  }

  return (times) => capitalizeText(formatTimes(times))
}
