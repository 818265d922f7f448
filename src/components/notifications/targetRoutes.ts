import type { NavigationState } from '@react-navigation/native'

import type { LocalNotificationKind } from '../../domain/notifications/notificationKinds'

type TargetRoute = { name: string; idParam: string }

const CHANNEL_ROUTE = { name: 'Channel', idParam: 'channelId' }
const EVENT_ROUTE = { name: 'EventDetail', idParam: 'eventId' }
const PLAN_ROUTE = { name: 'PublishedPlan', idParam: 'meetingId' }

/** The screen that each kind opens, and the parameter that takes the notification's targetId. */
export const TARGET_ROUTES: Record<Exclude<LocalNotificationKind, 'other'>, TargetRoute> = {
  announcement: CHANNEL_ROUTE,
  checklist_reminder: { name: 'FamilyChecklists', idParam: 'checklistId' },
  direct_message: CHANNEL_ROUTE,
  event_canceled: EVENT_ROUTE,
  event_changed: EVENT_ROUTE,
  event_reminder: EVENT_ROUTE,
  group_message: CHANNEL_ROUTE,
  meeting_published: PLAN_ROUTE,
  rsvp_request: EVENT_ROUTE,
  spot_released: EVENT_ROUTE,
}

/** Returns the id of the meeting, channel or event that the top screen shows, or null. */
export function getFocusedTargetId({ index, routes }: NavigationState): string | null {
  const route = routes[index]
  const targetRoute = Object.values(TARGET_ROUTES).find(({ name }) => name === route?.name)
  const params: Record<string, string> = { ...route?.params }
  return (targetRoute && params[targetRoute.idParam]) ?? null
}
