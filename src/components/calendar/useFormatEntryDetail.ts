import { useTranslation } from 'react-i18next'

import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import { joinDetails } from '../../domain/text'
import { formatDate } from '../../domain/time/formatting'
import { useFormatDens } from '../dens/useFormatDens'
import { useClockFormat } from '../hooks/useClockFormat'

/** Returns a function that formats an entry's time and dens: "6:00 PM · Until Jan 24 · Wolf". */
export function useFormatEntryDetail(): (entry: CalendarEntry) => string {
  const { t } = useTranslation()
  const formatDens = useFormatDens()
  const { formatTime } = useClockFormat()
  return ({ denIds, isAllDay, lastDate, startDate, startTime }) =>
    joinDetails(
      isAllDay ? t('calendar.allDay') : formatTime(startTime),
      lastDate !== startDate && t('calendar.until', { date: formatDate(lastDate, 'monthDay') }),
      formatDens(denIds, startDate),
    )
}
