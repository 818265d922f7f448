import { i18n } from '../../global/translations/i18n'

// An ordinary meeting is planned in minutes: "60 min" or "90 min".
const MIN_MINUTES_WITH_HOURS = 120

/** "45 min", "2 hr" or "20 hr 30 min", which can wrap only after "hr". */
export function formatDuration(totalMinutes: number): string {
  if (totalMinutes < MIN_MINUTES_WITH_HOURS) {
    return i18n.t('common.duration.minutes', { minutes: totalMinutes })
  }
  const hours = Math.floor(totalMinutes / 60)
  const minutes = totalMinutes % 60
  return minutes === 0
    ? i18n.t('common.duration.hours', { hours })
    : i18n.t('common.duration.hoursAndMinutes', { hours, minutes })
}
