import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import type { EventValues } from '../../domain/drafts/draftTemplates'
import { matchesQuery } from '../../domain/text'
import { type ClockFormat, formatDate } from '../../domain/time/formatting'
import { i18n } from '../../global/translations/i18n'
import type { DraftSource } from '../../redux/drafts/draftSelectors'
import { formatSheetTitle } from '../calendar/formatShift'
import { formatDen } from '../dens/denDisplay'

export function buildEventValues(source: DraftSource | undefined, clock: ClockFormat): EventValues {
  const { entry, event, openJobs = [] } = source ?? {}
  const tasks = openJobs.map(({ openCount, sheet }) =>
    i18n.t('drafts.text.openSpots', { count: openCount, name: formatSheetTitle(sheet, clock) }),
  )
  return {
    eventName: source ? formatEventName(source) : '',
    date: entry ? formatEventDate(entry, clock) : '',
    location: entry?.location ?? '',
    details: event?.familyDetails ?? '',
    packingList: event?.packingList.join('\n') || i18n.t('drafts.text.campout.defaultPackingList'),
    reason: event?.cancelReason ?? '',
    tasks: tasks.join('\n'),
  }
}

/** The greeting addresses the whole pack, so the name of a den's event includes its dens. */
export function formatEventName({ dens, entry: { title } }: DraftSource): string {
  const denNames = dens.map(formatDen)
  return denNames.every((name) => matchesQuery(title, name))
    ? title
    : `${title} (${denNames.join(', ')})`
}

function formatEventDate(entry: CalendarEntry, clock: ClockFormat): string {
  const { endTime, isAllDay, startTime } = entry
  const startDate = formatDate(entry.startDate, 'long')
  const endDate = formatDate(entry.endDate, 'long')
  if (entry.lastDate === entry.startDate) {
    return isAllDay ? startDate : `${startDate}, ${clock.formatTimeRange(startTime, endTime)}`
  }
  return isAllDay
    ? i18n.t('drafts.text.dateRange', { endDate, startDate })
    : i18n.t('drafts.text.dateTimeRange', {
        endDate,
        endTime: clock.formatTime(endTime),
        startDate,
        startTime: clock.formatTime(startTime),
      })
}
