import type { ResolvedSheet } from '../../domain/responses/sheets'
import type { Shift } from '../../domain/responses/shifts'
import { capitalizeText } from '../../domain/text'
import { type ClockFormat, formatDate } from '../../domain/time/formatting'
import { i18n } from '../../global/translations/i18n'

/** "8:30–9:30 AM", or "Sun, Jan 31, 7:00–8:30 AM" if the event does not imply the date. */
export function formatShift(shift: Shift, clock: ClockFormat): string {
  return capitalizeText(formatInlineShift(shift, clock))
}

/** "Pit crew, 8:30–9:30 AM", which distinguishes the shifts of one job. */
export function formatSheetTitle({ item, shift }: ResolvedSheet, clock: ClockFormat): string {
  return shift
    ? i18n.t('signups.shift.label', { item, time: formatInlineShift(shift, clock) })
    : item
}

function formatInlineShift({ end, isDateImplied, start }: Shift, clock: ClockFormat): string {
  const time = clock.formatTimeRange(start.time, end.time)
  return isDateImplied ? time : i18n.t('signups.shift.onDay', { day: formatDate(start.date), time })
}
