import { listReminders, type Reminder } from '../../domain/notifications/reminders'
import { joinDetails } from '../../domain/text'
import { type ClockFormat, createClockFormat } from '../../domain/time/formatting'
import type { ScheduledNotification } from '../../global/services/LocalNotifications'
import type { Services } from '../../global/services/Services'
import { i18n } from '../../global/translations/i18n'
import type { RootState } from '../types'

export type ReminderState = Pick<RootState, 'feeds' | 'notifications' | 'packs'>

export function buildReminderNotifications(
  { feeds, notifications, packs }: ReminderState,
  locale: Services['locale'],
  sinceMs = Date.now(),
): ScheduledNotification[] {
  if (notifications.disabledKinds.includes('event_reminder')) {
    return []
  }
  const packFeeds = packs.memberships.flatMap((membership) => {
    const feed = feeds[membership.pack.id]?.feed
    return feed ? [{ feed, membership }] : []
  })
  const clockFormat = createClockFormat(locale.uses24HourClock())
  return listReminders(packFeeds, sinceMs).map((reminder) => formatReminder(reminder, clockFormat))
}

function formatReminder(
  { dueAt, event, pack, sheet, startTime, timing }: Reminder,
  { formatTime }: ClockFormat,
): ScheduledNotification {
  const startText =
    startTime === null
      ? i18n.t(`notifications.reminders.allDay.${timing}`)
      : i18n.t(`notifications.reminders.timed.${timing}`, { time: formatTime(startTime) })
  return {
    id: `${(sheet ?? event).id}/${dueAt}`,
    kind: 'event_reminder',
    packId: pack.id,
    targetId: event.id,
    title: sheet
      ? i18n.t('signups.reminderTitle', { event: event.title, item: sheet.item })
      : event.title,
    // This phone may not have heard of a cancellation.
    body: joinDetails(startText, event.location, i18n.t('notifications.reminders.caveat')),
    dueAt,
  }
}
