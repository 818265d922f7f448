import { isAnyOf } from '@reduxjs/toolkit'

import { appStarted, refreshRequested, signedOut, socketEventReceived } from '../appActions'
import { selectMembership, selectMemberships } from '../packs/packSelectors'
import { membershipsReceived } from '../packs/packsSlice'
import { selectHasSession, signedIn } from '../session/sessionSlice'
import { foregroundChanged } from '../status/statusSlice'
import type { RootState, StartListening } from '../types'
import {
  notificationReceived,
  notificationsFetched,
  permissionChanged,
  selectUnreadNotificationCount,
} from './notificationsSlice'
import {
  requestNotificationPermission,
  scheduleReminders,
  syncNotifications,
} from './notificationThunks'

export function addNotificationListeners(startListening: StartListening): void {
  addListListeners(startListening)
  addGatewayListeners(startListening)
  addTrayListeners(startListening)
  addPermissionListeners(startListening)
}

function addListListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) => {
      const { unsentReadIds } = state.notifications
      const hasNewReads =
        unsentReadIds.length > 0 && unsentReadIds !== previousState.notifications.unsentReadIds
      return isAnyOf(refreshRequested, membershipsReceived)(action) || hasNewReads
    },
    effect: (_action, { dispatch }) => dispatch(syncNotifications()),
  })

  startListening({
    actionCreator: socketEventReceived,
    effect: ({ payload: { event, payload } }, { dispatch, getState }) => {
      if (event === 'notification:new' && getState().notifications.items) {
        dispatch(notificationReceived(payload))
      } else if (event === 'notification:new' || event === 'notification:update') {
        dispatch(syncNotifications())
      }
    },
  })
}

function addGatewayListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(appStarted, signedIn),
    effect: (_action, { extra: { services, tasks }, getState }) =>
      tasks.runTask('pushRegistration', async () => {
        const token = await services.tokenStorage.readToken()
        if (token && selectHasSession(getState())) {
          await services.pushGateway.register(token)
        }
      }),
  })

  startListening({
    actionCreator: signedOut,
    effect: (_action, { extra }) => extra.services.pushGateway.unregister(),
  })

  startListening({
    matcher: isAnyOf(notificationReceived, notificationsFetched),
    effect: async (_action, { extra, getState }) => {
      const { items } = getState().notifications
      if (items) {
        await extra.services.pushGateway.receiveNotifications(items)
      }
    },
  })
}

function addTrayListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      signedOut.match(action) || state.notifications.items !== previousState.notifications.items,
    effect: async (action, { extra: { services }, getState }) => {
      await services.localNotifications.dismissNotifications(({ id, kind, packId }) => {
        const item = getState().notifications.items?.find((candidate) => candidate.id === id)
        // Only a fetched list is complete: a stored one lacks what a headless task showed.
        const isWithdrawn = notificationsFetched.match(action) && kind !== 'event_reminder' && !item
        return isWithdrawn || Boolean(item?.isRead) || !selectMembership(getState(), packId)
      })
      await services.localNotifications.setBadgeCount(selectUnreadNotificationCount(getState()))
    },
  })

  startListening({
    predicate: (action, { feeds, notifications }, previousState) =>
      // An unchanged feed also needs new reminders, as the scheduled ones come due.
      isAnyOf(refreshRequested, membershipsReceived)(action) ||
      feeds !== previousState.feeds ||
      notifications.disabledKinds !== previousState.notifications.disabledKinds ||
      notifications.permission !== previousState.notifications.permission,
    effect: (_action, { dispatch }) => dispatch(scheduleReminders()),
  })
}

function addPermissionListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(appStarted, foregroundChanged),
    effect: async (_action, { dispatch, extra: { services } }) => {
      dispatch(permissionChanged(await services.notificationPermission.getPermission()))
    },
  })

  startListening({
    predicate: (_action, state, previousState) => hasGainedPack(state, previousState),
    effect: (_action, { dispatch }) => dispatch(requestNotificationPermission()),
  })
}

/** True after joining or creating a pack, and after a member signs in on a new phone. */
function hasGainedPack(state: RootState, previousState: RootState): boolean {
  return selectMemberships(state).length > selectMemberships(previousState).length
}
