import { type CalendarEntry, filterEntries } from '../../domain/calendar/calendarEntries'
import { groupBy, sortBy } from '../../domain/collections'
import type { DatedDen, DenDirectory } from '../../domain/dens/denDirectory'
import { formatProgramYear, getProgramYear } from '../../domain/dens/programYear'
import type { DocumentLanguages } from '../../domain/languages/languages'
import { formatInviteCode } from '../../domain/packs/inviteCode'
import { isPackEvent, listYearEvents } from '../../domain/packYear/yearMonths'
import { fitOnOnePage, type FittedGroup } from '../../domain/printing/fitOnOnePage'
import { type Html, html } from '../../domain/printing/html'
import { createDocument, type PrintDocument, renderHeader } from '../../domain/printing/layout'
import { renderQrCode } from '../../domain/printing/qrCode'
import { joinDetails } from '../../domain/text'
import { type ClockFormat, formatDate, formatStandaloneDate } from '../../domain/time/formatting'
import { getMonthStart, type LocalDate } from '../../domain/time/localTime'
import type { NoMeetingDate } from '../../generated/api'
import { i18n, runInLanguage } from '../../global/translations/i18n'
import { formatDen, formatDenIds } from '../dens/denDisplay'

export type YearSource = {
  clock: ClockFormat
  /** Without a den, the calendar is the pack's, which leaves out den meetings. */
  den: DatedDen | undefined
  directory: DenDirectory
  entries: readonly CalendarEntry[]
  invite: { code: string; link: string } | undefined
  noMeetingDates: readonly NoMeetingDate[]
  packName: string
  today: LocalDate
  year: number
}

type Line = { content: Html; startDate: LocalDate }

/** Each of `languages` gets its own page. */
export function createYearDocument(
  source: YearSource,
  languages: DocumentLanguages,
): PrintDocument {
  const pages = languages.map((language) => {
    const content = runInLanguage(language, () => renderYear(source))
    return html`<div class="year" lang="${language}">${content}</div>`
  })
  const fileName = `calendar-${source.year}`
  return runInLanguage(languages[0], () =>
    createDocument({ body: html`${pages}`, fileName, title: formatTitle(source) }),
  )
}

function formatTitle(source: YearSource): string {
  const year = formatProgramYear(source.year)
  return source.den
    ? i18n.t('packYear.print.denTitle', { den: formatDen(source.den), year })
    : i18n.t('packYear.print.packTitle', { year })
}

function renderYear(source: YearSource): Html {
  const { invite, packName, today } = source
  const year = formatProgramYear(source.year)
  const title = formatTitle(source)
  const subtitle = i18n.t('packYear.print.subtitle', { date: formatDate(today, 'monthDayYear') })
  const lines = sortBy(
    [...listEventLines(source), ...listNoMeetingLines(source)],
    ({ startDate }) => startDate,
  )
  const { columns, fontSize, lineHeight } = fitOnOnePage(
    groupBy(lines, ({ startDate }) => getMonthStart(startDate)),
  )
  return html`<div class="year-header">
      ${renderHeader({ overline: packName, subtitle, title })}
      ${
        invite &&
        html`<div class="year-invite">
          ${renderQrCode(invite.link, i18n.t('packs.invite.qrCode'))}
          <p>${i18n.t('packYear.print.join', { code: formatInviteCode(invite.code) })}</p>
        </div>`
      }
    </div>
    <div class="year-columns" style="font-size: ${fontSize}pt; line-height: ${lineHeight}pt">
      ${columns.map((months) => html`<div>${months.map(renderMonth)}</div>`)}
    </div>
    ${lines.length === 0 && html`<p class="paragraph">${i18n.t('packYear.view.emptyTitle', { year })}</p>`}`
}

function renderMonth({ hiddenCount, key, lines }: FittedGroup<LocalDate, Line>): Html {
  const rows = lines.map(
    ({ content, startDate }) =>
      html`<p>
        <span class="year-date">${formatStandaloneDate(startDate, 'weekdayDay')}</span>${content}
      </p>`,
  )
  return html`<h2>${formatStandaloneDate(key, 'monthYear')}</h2>
    ${rows}
    ${hiddenCount > 0 && html`<p><i>${i18n.t('packYear.moreCount', { count: hiddenCount })}</i></p>`}`
}

function listEventLines({ clock, den, directory, entries, year }: YearSource): Line[] {
  const events = listYearEvents(entries, year, directory.yearStartMonth).filter(
    ({ isCanceled }) => !isCanceled,
  )
  const shownEvents = den
    ? filterEntries(events, { denIds: [den.id], types: [] })
    : events.filter(isPackEvent)
  return shownEvents.map(
    ({ denIds, isAllDay, lastDate, location, startDate, startTime, title }) => {
      const details = joinDetails(
        !isAllDay && clock.formatTime(startTime),
        formatLastDate(startDate, lastDate),
        !den && formatDenIds(directory, denIds, startDate),
        location,
      )
      return { content: html`<b>${title}</b> ${details}`, startDate }
    },
  )
}

function listNoMeetingLines({ directory, noMeetingDates, year }: YearSource): Line[] {
  return noMeetingDates
    .filter(({ startDate }) => getProgramYear(startDate, directory.yearStartMonth) === year)
    .map(({ endDate, label, startDate }) => {
      const text = joinDetails(
        i18n.t('packYear.print.noMeetings', { label }),
        formatLastDate(startDate, endDate),
      )
      return { content: html`<i>${text}</i>`, startDate }
    })
}

function formatLastDate(startDate: LocalDate, lastDate: LocalDate): string {
  return lastDate === startDate
    ? ''
    : i18n.t('calendar.until', { date: formatDate(lastDate, 'monthDay') })
}
