import type { CalendarEvent } from '../../domain/calendar/calendarEntries'
import { groupBy } from '../../domain/collections'
import { joinLines, joinParagraphs } from '../../domain/text'
import { i18n } from '../../global/translations/i18n'
import { useFormatEventTimes } from '../hooks/useFormatEventTimes'

/** Returns a function that writes canceled or changed events as a message, with each reason once. */
export function useFormatChanges(): (events: readonly CalendarEvent[]) => string {
  const formatEventTimes = useFormatEventTimes()

  function formatChange(event: CalendarEvent): string {
    const { canceledAt, location, title } = event
    const headline = i18n.t(canceledAt ? 'calendar.cancel.headline' : 'notices.text.changed', {
      title,
    })
    return joinLines(headline, formatEventTimes(event), !canceledAt && location)
  }

  return (events) => {
    const groups = [...groupBy(events, ({ cancelReason }) => cancelReason)]
    return joinParagraphs(
      ...groups.map(([reason, group]) => joinLines(...group.map(formatChange), reason)),
    )
  }
}
