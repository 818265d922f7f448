import type { NoMeetingDate } from '../../generated/api'
import type { LocalDate } from '../time/localTime'

export function findNoMeetingDate(
  noMeetingDates: readonly NoMeetingDate[],
  date: LocalDate,
): NoMeetingDate | undefined {
  return noMeetingDates.find(({ endDate, startDate }) => startDate <= date && date <= endDate)
}
