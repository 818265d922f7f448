import { useTranslation } from 'react-i18next'

import { formatDate } from '../../domain/time/formatting'
import { addDays, type ClockTime, type LocalDate } from '../../domain/time/localTime'
import { useToday } from './useToday'

const EVENING_START = '17:00'

/** Returns a function that names a day "Today", "Tonight", "Tomorrow" or "Jan 19". */
export function useFormatDay(): (date: LocalDate, time?: ClockTime) => string {
  const { t } = useTranslation()
  const today = useToday()
  return (date, time = '00:00') => {
    if (date === today) {
      return t(time >= EVENING_START ? 'common.tonight' : 'common.today')
    }
    return date === addDays(today, 1) ? t('common.tomorrow') : formatDate(date, 'monthDay')
  }
}
