import type { ImportWindow } from '../calendar/parsing/types'
import { convertToLocal, DATE_FORMAT, parseLocalDate } from '../time/localTime'

const PAST_MONTH_COUNT = 3
const FUTURE_MONTH_COUNT = 18

export function getImportWindow(nowMs: number, timeZone: string): ImportWindow {
  const today = convertToLocal(nowMs, timeZone).date
  return {
    timeZone,
    windowStart: parseLocalDate(today).subtract(PAST_MONTH_COUNT, 'months').format(DATE_FORMAT),
    windowEnd: parseLocalDate(today).add(FUTURE_MONTH_COUNT, 'months').format(DATE_FORMAT),
  }
}
