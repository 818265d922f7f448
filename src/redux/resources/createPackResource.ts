import {
  type ActionCreatorWithPayload,
  type ActionReducerMapBuilder,
  createAction,
  type Draft,
  isAnyOf,
} from '@reduxjs/toolkit'
import isEqual from 'fast-deep-equal'

import type { HttpClient } from '../../api/httpClient'
import type { Membership, PackChanged } from '../../generated/api'
import { refreshRequested, signedOut, socketEventReceived } from '../appActions'
import { fetchLatest } from '../fetchLatest'
import { selectMemberships } from '../packs/packSelectors'
import { membershipsReceived } from '../packs/packsSlice'
import type { AppThunk, RootState, StartListening } from '../types'

type Definition<Value> = {
  name: string
  /** 'leaders' includes co-leaders. */
  audience: 'leaders' | 'members'
  /** The topics of `pack:changed` that invalidate the value. */
  topics: PackChanged['topics']
  /** Resolves to null if `cached` is current. */
  fetchValue: (http: HttpClient, packId: string, cached?: Value) => Promise<Value | null>
  /** Omitted if the slice merges `received` into other state in place of calling `addReducers`. */
  selectCached?: (state: RootState, packId: string) => Value | undefined
}

export type PackResource<Value> = {
  received: ActionCreatorWithPayload<{ packId: string; value: Value }>
  /** Fetches once, and rejects on failure. */
  fetch: (packId: string) => AppThunk<Promise<void>>
  /** Fetches in the background, and retries a temporary failure. */
  refresh: (packId: string) => AppThunk<Promise<void>>
  /** Refreshes on `topics`, start-up, foreground, reconnect and a change of memberships. */
  addListeners: (startListening: StartListening) => void
  /**
   * Stores each pack's value in `getCache(state)`, and purges it when access ends. Call it after
   * the slice's own `addCase` calls.
   */
  addReducers: <State>(
    builder: ActionReducerMapBuilder<State>,
    getCache: (state: Draft<State>) => Record<string, Value>,
  ) => void
}

/** Defines a server resource of which the phone caches one value per pack. */
export function createPackResource<Value>(definition: Definition<Value>): PackResource<Value> {
  const { audience, fetchValue, name, selectCached, topics } = definition
  const received = createAction<{ packId: string; value: Value }>(`${name}/received`)

  function canRead(memberships: Membership[], packId: string): boolean {
    return memberships.some(
      ({ pack, role }) => pack.id === packId && (audience === 'members' || role !== 'parent'),
    )
  }

  function fetchResource(packId: string): AppThunk<Promise<void>> {
    return (dispatch, getState, { http }) =>
      dispatch(
        fetchLatest({
          canRead: (state) => canRead(selectMemberships(state), packId),
          selectCached: (state) => selectCached?.(state, packId),
          fetchValue: () => fetchValue(http, packId, selectCached?.(getState(), packId)),
          storeValue(value) {
            if (value !== null && !isEqual(value, selectCached?.(getState(), packId))) {
              dispatch(received({ packId, value }))
            }
          },
        }),
      )
  }

  function refreshResource(packId: string): AppThunk<Promise<void>> {
    return (dispatch, _getState, { tasks }) =>
      tasks.runTask(`${name}/${packId}`, () => dispatch(fetchResource(packId)))
  }

  return {
    received,
    fetch: fetchResource,
    refresh: refreshResource,

    addListeners(startListening) {
      startListening({
        actionCreator: socketEventReceived,
        effect: ({ payload: { event, payload } }, { dispatch }) => {
          if (event === 'pack:changed' && payload.topics.some((topic) => topics.includes(topic))) {
            dispatch(refreshResource(payload.packId))
          }
        },
      })
      startListening({
        matcher: isAnyOf(refreshRequested, membershipsReceived),
        effect: (_action, { dispatch, getState }) => {
          selectMemberships(getState()).forEach(({ pack }) => dispatch(refreshResource(pack.id)))
        },
      })
    },

    addReducers(builder, getCache) {
      builder.addCase(received, (state, { payload }) => {
        getCache(state)[payload.packId] = payload.value
      })
      builder.addMatcher(isAnyOf(membershipsReceived, signedOut), (state, action) => {
        const memberships = membershipsReceived.match(action) ? action.payload : []
        const cache = getCache(state)
        for (const packId of Object.keys(cache)) {
          if (!canRead(memberships, packId)) {
            delete cache[packId]
          }
        }
      })
    },
  }
}
