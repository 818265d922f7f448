import { createSelector } from '@reduxjs/toolkit'
import isEqual from 'fast-deep-equal'

import { findBuiltInItem } from '../../domain/library/builtInItems'
import { type LibraryItem, pickContent } from '../../domain/library/items'
import { convertToItem } from '../../domain/library/ownItems'
import { listRecords } from '../../domain/records/tables'
import { getVisibleTables } from '../../domain/sync/replica'
import type { Scout } from '../../generated/api'
import { selectRecords } from '../planning/planningSelectors'
import { selectUser } from '../session/sessionSlice'
import type { RootState } from '../types'

/** The active pack's items, or this phone's, by item id. */
export const selectOwnItems = createSelector(
  [(state: RootState) => selectRecords(state, 'libraryItem')],
  (records) => new Map(records.map((record) => [record.itemId, convertToItem(record)])),
)

export function selectLibraryItem(state: RootState, itemId: string): LibraryItem | undefined {
  return (
    selectOwnItems(state).get(itemId) ??
    findBuiltInItem(itemId) ??
    state.library.cachedItems[itemId]
  )
}

/** The own plan that was made from a meeting. */
export function selectMeetingPlanItem(
  state: RootState,
  meetingId: string,
): LibraryItem | undefined {
  return [...selectOwnItems(state).values()].find((item) => item.meetingId === meetingId)
}

/** True if the signed-in account has shared the item. */
export function selectIsSharedByUser(state: RootState, itemId: string): boolean {
  const { cachedItems, ownListings } = state.library
  const user = selectUser(state)
  return (
    user !== null &&
    (cachedItems[itemId]?.author?.id === user.id || ownListings.some(({ id }) => id === itemId))
  )
}

export function selectIsOwnItem(state: RootState, itemId: string): boolean {
  return selectOwnItems(state).has(itemId) || selectIsSharedByUser(state, itemId)
}

/** True if the own version of a shared item differs from the public one. */
export function selectHasUnsharedEdits(state: RootState, itemId: string): boolean {
  const ownItem = selectOwnItems(state).get(itemId)
  const sharedItem = state.library.cachedItems[itemId]
  return Boolean(ownItem && sharedItem && !isEqual(pickContent(ownItem), pickContent(sharedItem)))
}

/** The scouts of every roster on this phone. Use it with useShallowSelector. */
export function selectAllScouts({ planning }: RootState): Scout[] {
  const packTables = Object.values(planning.replicas).map((replica) => getVisibleTables(replica))
  return [planning.localTables, ...packTables].flatMap((tables) => listRecords(tables, 'scout'))
}
