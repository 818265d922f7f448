import { formatDate } from '../../domain/time/formatting'
import { countDaysBetween, type LocalDate, WEEK_DAYS } from '../../domain/time/localTime'
import type { Poll } from '../../generated/api'
import { i18n } from '../../global/translations/i18n'

/** "closes tonight", "closes Friday" or "closes Apr 2" */
export function formatPollClosing({ closesOn }: Poll, today: LocalDate): string {
  const style = countDaysBetween(today, closesOn) < WEEK_DAYS ? 'longWeekday' : 'monthDay'
  return closesOn === today
    ? i18n.t('announcements.poll.closesToday')
    : i18n.t('announcements.poll.closesOn', { day: formatDate(closesOn, style) })
}
