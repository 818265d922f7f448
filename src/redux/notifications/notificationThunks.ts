import * as notificationsApi from '../../api/notifications'
import { MAX_LISTED_NOTIFICATIONS } from '../../domain/limits'
import { isChatKind, type NotificationLink } from '../../domain/notifications/notificationKinds'
import type { Notification } from '../../generated/api'
import { i18n } from '../../global/translations/i18n'
import { feedResource } from '../feeds/feedsSlice'
import { fetchLatest } from '../fetchLatest'
import { selectMembership, selectMemberships } from '../packs/packSelectors'
import { selectHasSession, selectIsConfirmedAdult } from '../session/sessionSlice'
import { selectIsOffline } from '../status/statusSlice'
import { toastShown } from '../toast/toastSlice'
import type { AppThunk } from '../types'
import {
  notificationReceived,
  notificationsFetched,
  permissionChanged,
  readsAcknowledged,
} from './notificationsSlice'
import { updateReminders } from './updateReminders'

/** Sends the reads that the server lacks, then replaces the list. */
export function syncNotifications(): AppThunk<Promise<void>> {
  return (dispatch, getState, { tasks }) =>
    tasks.runTask('notifications', async () => {
      if (selectHasSession(getState()) && selectIsConfirmedAdult(getState())) {
        await dispatch(sendReads())
        await dispatch(fetchNotifications())
      }
    })
}

function sendReads(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { http }) => {
    const { unsentReadIds } = getState().notifications
    const ids = unsentReadIds.slice(0, MAX_LISTED_NOTIFICATIONS)
    if (ids.length > 0) {
      await notificationsApi.markNotificationsRead(http, ids)
      dispatch(readsAcknowledged(ids))
    }
  }
}

function fetchNotifications(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { http }) =>
    dispatch(
      fetchLatest({
        canRead: selectIsConfirmedAdult,
        selectCached: (state) => state.notifications.items,
        fetchValue: () => notificationsApi.listNotifications(http),
        storeValue: (notifications) => dispatch(notificationsFetched(notifications)),
      }),
    )
}

/** Handles a message of the PushGateway. */
export function showNotification(notification: Notification): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { kind, packId } = notification
    if (!selectMembership(getState(), packId)) {
      return
    }
    dispatch(notificationReceived(notification))
    if (!getState().notifications.disabledKinds.includes(kind)) {
      await services.localNotifications.showNotification(notification)
    }
  }
}

/** Runs with each background fetch, when no socket keeps the feeds current. */
export function refreshReminders(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const memberships = selectMemberships(getState())
    await Promise.all(memberships.map(({ pack }) => dispatch(feedResource.refresh(pack.id))))
    await dispatch(scheduleReminders())
  }
}

export function scheduleReminders(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { services, tasks }) =>
    tasks.runTask('reminders', () => updateReminders(getState(), services))
}

/** Fetches the feed if it lacks the meeting or event of `link`, as after a cold start. */
export function loadLinkTarget({
  kind,
  packId,
  targetId,
}: NotificationLink): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { events = [], meetings = [] } = getState().feeds[packId]?.feed ?? {}
    const isCached = [...events, ...meetings].some(({ id }) => id === targetId)
    if (targetId && !isChatKind(kind) && !isCached && !selectIsOffline(getState())) {
      await dispatch(feedResource.refresh(packId))
    }
  }
}

/** Shows the system's prompt, unless the user has answered it before. */
export function requestNotificationPermission(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { services: { notificationPermission }, tasks }) =>
    tasks.runTask('notificationPermission', async () => {
      if ((await notificationPermission.getPermission()) === 'undetermined') {
        dispatch(permissionChanged(await notificationPermission.requestPermission()))
      }
    })
}

export function remindHouseholds(eventId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    const { householdCount } = await notificationsApi.remindHouseholds(http, eventId)
    dispatch(toastShown(i18n.t('notifications.remind.sent', { count: householdCount })))
  }
}
