import { DAY_MS, MINUTE_MS } from '../../domain/time/localTime'
import type { Services } from '../../global/services/Services'
import { buildReminderNotifications, type ReminderState } from './buildReminderNotifications'

export const REFRESH_LEAD_MS = 10 * MINUTE_MS
const MAX_SHOWN_AGE_MS = 2 * DAY_MS

/**
 * Schedules the coming reminders, requests a background fetch shortly before the next one, and
 * dismisses the shown ones whose event has since been canceled, moved or deleted.
 */
export async function updateReminders(
  state: ReminderState,
  { locale, localNotifications, pushGateway }: Services,
): Promise<void> {
  const nowMs = Date.now()
  const reminders = buildReminderNotifications(state, locale, nowMs)
  await localNotifications.scheduleReminders(reminders)

  const recentReminders = buildReminderNotifications(state, locale, nowMs - MAX_SHOWN_AGE_MS)
  await localNotifications.dismissNotifications(
    (shown) =>
      shown.kind === 'event_reminder' && !recentReminders.some(({ id }) => id === shown.id),
  )

  const nextReminder = reminders.find(({ dueAt }) => dueAt - REFRESH_LEAD_MS > nowMs)
  if (nextReminder) {
    await pushGateway.requestFetch(nextReminder.dueAt - REFRESH_LEAD_MS)
  }
}
