import { useTranslation } from 'react-i18next'

import { formatStandaloneDate } from '../../domain/time/formatting'
import {
  convertToLocal,
  countDaysBetween,
  type LocalDate,
  type Timestamp,
  WEEK_DAYS,
} from '../../domain/time/localTime'
import { useAppSelector } from '../../redux/hooks'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import { useClockFormat } from '../hooks/useClockFormat'
import { useToday } from '../hooks/useToday'

type MessageTimeFormat = {
  /** "Today", "Yesterday" or "Monday, January 4" */
  formatSeparator: (date: LocalDate) => string
  /** "1:42 PM", "Mon" or "Jan 4" */
  formatRecency: (sentAt: Timestamp) => string
}

export function useFormatMessageTime(): MessageTimeFormat {
  const { t } = useTranslation()
  const { formatTime } = useClockFormat()
  const timeZone = useAppSelector(selectTimeZone)
  const today = useToday()

  function formatSeparator(date: LocalDate): string {
    if (date === today) {
      return t('common.today')
    }
    if (countDaysBetween(date, today) === 1) {
      return t('chat.yesterday')
    }
    return formatStandaloneDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'long' : 'full')
  }

  function formatRecency(sentAt: Timestamp): string {
    const { date, time } = convertToLocal(sentAt, timeZone)
    if (date === today) {
      return formatTime(time)
    }
    return formatStandaloneDate(
      date,
      countDaysBetween(date, today) < WEEK_DAYS ? 'weekday' : 'monthDay',
    )
  }

  return { formatRecency, formatSeparator }
}
