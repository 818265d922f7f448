import { formatDate } from '../../domain/time/formatting'
import { getMonthStart, type LocalDate } from '../../domain/time/localTime'

/** "Jan 23", "Jan 23–24" or "Jan 31–Feb 1" */
export function formatDateRange(firstDate: LocalDate, lastDate: LocalDate): string {
  if (firstDate === lastDate) {
    return formatDate(firstDate, 'monthDay')
  }
  return getMonthStart(firstDate) === getMonthStart(lastDate)
    ? `${formatDate(firstDate, 'sameMonthRangeStart')}–${formatDate(lastDate, 'sameMonthRangeEnd')}`
    : `${formatDate(firstDate, 'monthDay')}–${formatDate(lastDate, 'monthDay')}`
}
