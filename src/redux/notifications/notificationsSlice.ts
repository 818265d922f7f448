import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import { MAX_LISTED_NOTIFICATIONS } from '../../domain/limits'
import {
  isChatKind,
  type LocalNotificationKind,
} from '../../domain/notifications/notificationKinds'
import type { Notification } from '../../generated/api'
import type { NotificationPermission } from '../../global/services/Services'
import { appStarted, signedOut } from '../appActions'
import { membershipsReceived } from '../packs/packsSlice'

type NotificationsState = {
  /** Newest first. Null until the first response. */
  items: Notification[] | null
  /** The ids read on this device that the server has not acknowledged. */
  unsentReadIds: string[]
  /** The kinds that this device lists but does not show as system notifications. */
  disabledKinds: LocalNotificationKind[]
  /** The meeting, channel or event on screen. */
  visibleTargetId: string | null
  permission: NotificationPermission
}

const initialState: NotificationsState = {
  items: null,
  unsentReadIds: [],
  disabledKinds: [],
  visibleTargetId: null,
  permission: 'undetermined',
}

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    notificationsFetched(state, { payload }: PayloadAction<Notification[]>) {
      state.items = payload
      applyLocalReads(state)
    },
    notificationReceived(state, { payload }: PayloadAction<Notification>) {
      if (state.items?.every(({ id }) => id !== payload.id)) {
        state.items = [payload, ...state.items].slice(0, MAX_LISTED_NOTIFICATIONS)
        applyLocalReads(state)
      }
    },
    notificationRead(state, { payload: id }: PayloadAction<string>) {
      // After a cold start, a pressed notification may not be in `items` yet.
      state.unsentReadIds.push(id)
      applyLocalReads(state)
    },
    allNotificationsRead(state) {
      markRead(state, () => true)
    },
    readsAcknowledged(state, { payload: ids }: PayloadAction<string[]>) {
      state.unsentReadIds = state.unsentReadIds.filter((id) => !ids.includes(id))
    },
    visibleTargetChanged(state, { payload: targetId }: PayloadAction<string | null>) {
      state.visibleTargetId = targetId
      markRead(state, (item) => targetId !== null && item.targetId === targetId)
    },
    notificationKindToggled(state, { payload: kind }: PayloadAction<LocalNotificationKind>) {
      state.disabledKinds = state.disabledKinds.includes(kind)
        ? state.disabledKinds.filter((disabledKind) => disabledKind !== kind)
        : [...state.disabledKinds, kind]
    },
    permissionChanged(state, action: PayloadAction<NotificationPermission>) {
      state.permission = action.payload
    },
  },
  extraReducers: (builder) => {
    builder.addCase(appStarted, (state) => {
      state.visibleTargetId = null
    })
    builder.addCase(signedOut, (state) => ({ ...state, items: null, unsentReadIds: [] }))
    builder.addCase(membershipsReceived, (state, { payload: memberships }) => {
      const packIds = memberships.map(({ pack }) => pack.id)
      state.items &&= state.items.filter(({ packId }) => packIds.includes(packId))
    })
  },
  selectors: {
    selectUnreadNotificationCount: ({ items }) =>
      items?.filter(({ isRead }) => !isRead).length ?? 0,
  },
})

/** A message in the channel on screen is read on arrival, so it raises no system notification. */
function applyLocalReads(state: NotificationsState): void {
  markRead(
    state,
    ({ id, kind, targetId }) =>
      state.unsentReadIds.includes(id) || (isChatKind(kind) && targetId === state.visibleTargetId),
  )
}

function markRead(state: NotificationsState, predicate: (item: Notification) => boolean): void {
  const items = state.items ?? []
  const ids = items.filter((item) => !item.isRead && predicate(item)).map(({ id }) => id)
  if (ids.length > 0) {
    state.items = items.map((item) => (ids.includes(item.id) ? { ...item, isRead: true } : item))
    state.unsentReadIds = [...new Set([...state.unsentReadIds, ...ids])]
  }
}

export const {
  allNotificationsRead,
  notificationKindToggled,
  notificationRead,
  notificationReceived,
  notificationsFetched,
  permissionChanged,
  readsAcknowledged,
  visibleTargetChanged,
} = notificationsSlice.actions
export const { selectUnreadNotificationCount } = notificationsSlice.selectors
