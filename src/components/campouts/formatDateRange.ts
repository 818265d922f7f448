import { formatDate } from '../../domain/time/formatting'
import { getMonthStart, type LocalDate } from '../../domain/time/localTime'

/** "Jan 23", "Jan 23–24" or "Jan 31–Feb 1" */
export function formatDateRange(firstDate: LocalDate, lastDate: LocalDate): string {
  const firstText = formatDate(firstDate, 'monthDay')
  if (firstDate === lastDate) {
    return firstText
  }
  const isSameMonth = getMonthStart(firstDate) === getMonthStart(lastDate)
  return `${firstText}–${formatDate(lastDate, isSameMonth ? 'day' : 'monthDay')}`
}
