import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import type { EventValues } from '../../domain/drafts/draftTemplates'
import { matchesQuery } from '../../domain/text'
import { type ClockFormat, formatDate } from '../../domain/time/formatting'
import { i18n } from '../../global/translations/i18n'
import type { DraftSource } from '../../redux/drafts/draftSelectors'
import { formatDen } from '../dens/denDisplay'

export function buildEventValues(source: DraftSource, clock: ClockFormat): EventValues {
  const { dens, entry, event, tasks } = source
  return {
    eventName: entry ? formatEventName(entry.title, dens.map(formatDen)) : '',
    date: entry ? formatEventDate(entry, clock) : '',
    location: entry?.location ?? '',
    details: event?.familyDetails ?? '',
    reason: event?.cancelReason ?? '',
    tasks: tasks.join('\n'),
  }
}

/** The greeting addresses the whole pack, so the name of a den's event includes its dens. */
function formatEventName(title: string, denNames: string[]): string {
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
