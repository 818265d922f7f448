import type { CalendarEvent } from '../../domain/calendar/calendarEntries'
import { countOpenSpots, type ResolvedFamilySheet } from '../../domain/responses/sheets'
import { joinDetails } from '../../domain/text'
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
  const paragraphs = [
    joinLines([event.title, timesText, event.location]),
    event.familyDetails.trim(),
    joinLines([replyByText, event.question]),
    formatList(i18n.t('events.packing.sectionTitle'), event.packingList),
    formatList(i18n.t('family.helpNeeded'), sheetLines),
  ]
  return paragraphs.filter(Boolean).join('\n\n')
}

function buildCancellationText(event: CalendarEvent, timesText: string): string {
  const headline = i18n.t('calendar.cancel.headline', { title: event.title })
  return joinLines([headline, timesText, event.cancelReason])
}

export function joinLines(lines: readonly (string | null)[]): string {
  return lines.filter(Boolean).join('\n')
}

function formatList(title: string, items: readonly string[]): string {
  const heading = i18n.t('events.share.listHeading', { title })
  return items.length > 0 ? joinLines([heading, ...items.map((item) => `• ${item}`)]) : ''
}
