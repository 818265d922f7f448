import { useTranslation } from 'react-i18next'

import { formatDate } from '../../domain/time/formatting'
import {
  convertToLocal,
  countDaysBetween,
  HOUR_MS,
  MINUTE_MS,
  type Timestamp,
} from '../../domain/time/localTime'
import { useAppSelector } from '../../redux/hooks'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import { useClockValue } from '../hooks/useClockValue'

/** "Just now", "2 hours ago", "Yesterday" or "Mon, Jan 4" */
export function useMessageAge(sentAt: Timestamp): string {
  const { t } = useTranslation()
  const timeZone = useAppSelector(selectTimeZone)
  const { date } = convertToLocal(sentAt, timeZone)

  function formatAge(nowMs: number): string {
    const today = convertToLocal(nowMs, timeZone).date
    const dayCount = countDaysBetween(date, today)
    const ageMs = Math.max(nowMs - Date.parse(sentAt), 0)
    if (dayCount > 1) {
      return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'monthDayYear')
    }
    if (ageMs < HOUR_MS) {
      return t('announcements.minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) })
    }
    return dayCount === 1
      ? t('chat.yesterday')
      : t('announcements.hoursAgo', { count: Math.floor(ageMs / HOUR_MS) })
  }

  return useClockValue(formatAge, MINUTE_MS)
}
