import { createAction } from '@reduxjs/toolkit'

import type { ServerEvent } from '../api/socketEvents'

/** Dispatched once the stored state has loaded. */
export const appStarted = createAction('app/started')

/**
 * Dispatched while signed in, on start, foreground and reconnect, if the fetched memberships are
 * unchanged. On this action or `membershipsReceived`, each feature fetches what it may have missed.
 */
export const refreshRequested = createAction('app/refreshRequested')

export const socketEventReceived = createAction<ServerEvent>('app/socketEventReceived')

/** Each slice that holds account or pack data clears it on this action. */
export const signedOut = createAction('app/signedOut')
