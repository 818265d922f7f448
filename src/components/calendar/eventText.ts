import type { CalendarEvent } from '../../domain/calendar/calendarEntries'
import { countOpenSpots, type ResolvedFamilySheet } from '../../domain/responses/sheets'
import { formatTitledList, joinDetails, joinLines, joinParagraphs } from '../../domain/text'
import { type ClockFormat, formatDate } from '../../domain/time/formatting'
import type { LocalDate } from '../../domain/time/localTime'
import { i18n } from '../../global/translations/i18n'
import { formatSheetTitle } from './formatShift'

/** Holds only what families may read. */
type EventTextSource = {
  clock: ClockFormat
  event: CalendarEvent
  replyByDate: LocalDate | null
  sheets: readonly ResolvedFamilySheet[]
  timesText: string
}

export function buildEventText(source: EventTextSource): string {
  const { clock, event, replyByDate, sheets, timesText } = source
  if (event.canceledAt) {
    return buildCancellationText(event, timesText)
  }
  const sheetLines = sheets
    .filter((sheet) => countOpenSpots(sheet) > 0)
    .map((sheet) =>
      joinDetails(
        formatSheetTitle(sheet, clock),
        i18n.t('responses.sheet.spotsLeft', { count: countOpenSpots(sheet) }),
      ),
    )
  const replyByText = replyByDate && i18n.t('events.replyBy.tag', { date: formatDate(replyByDate) })
  return joinParagraphs(
    joinLines(event.title, timesText, event.location),
    event.familyDetails.trim(),
    joinLines(replyByText, event.question),
    formatSection(i18n.t('events.packing.sectionTitle'), event.packingList),
    formatSection(i18n.t('family.helpNeeded'), sheetLines),
  )
}

function buildCancellationText(event: CalendarEvent, timesText: string): string {
  const headline = i18n.t('calendar.cancel.headline', { title: event.title })
  return joinLines(headline, timesText, event.cancelReason)
}

function formatSection(title: string, items: readonly string[]): string {
  return formatTitledList(i18n.t('events.share.listHeading', { title }), items)
}
