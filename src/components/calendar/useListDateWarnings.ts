import { useTranslation } from 'react-i18next'

import { type Booking, findLocationConflicts } from '../../domain/calendar/locations'
import { findNoMeetingDate } from '../../domain/calendar/noMeetingDates'
import { selectCalendarEntries, selectNoMeetingDates } from '../../redux/calendar/calendarSelectors'
import { useAppSelector } from '../../redux/hooks'

/** Returns a function that warns of a no-meeting date, and of a location that is in use. */
export function useListDateWarnings(): (booking: Booking) => string[] {
  const { t } = useTranslation()
  const entries = useAppSelector(selectCalendarEntries)
  const noMeetingDates = useAppSelector(selectNoMeetingDates)
  return (booking) => {
    const noMeetingDate = findNoMeetingDate(noMeetingDates, booking.startDate)
    const [conflict] = findLocationConflicts(entries, booking)
    const warnings = [
      noMeetingDate && t('calendar.warnings.noMeetingDate', { label: noMeetingDate.label }),
      conflict &&
        t('calendar.warnings.sameLocation', { location: conflict.location, title: conflict.title }),
    ]
    return warnings.filter((warning) => warning !== undefined)
  }
}
