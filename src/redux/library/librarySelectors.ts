import isEqual from 'fast-deep-equal'

import { findBuiltInItem } from '../../domain/library/builtInItems'
import { type LibraryItem, pickContent } from '../../domain/library/items'
import { listRecords } from '../../domain/records/tables'
import { getVisibleTables } from '../../domain/sync/replica'
import type { Scout } from '../../generated/api'
import { selectUser } from '../session/sessionSlice'
import type { RootState } from '../types'

export function selectLibraryItem({ library }: RootState, itemId: string): LibraryItem | undefined {
  return library.ownItems[itemId] ?? findBuiltInItem(itemId) ?? library.cachedItems[itemId]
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
  return itemId in state.library.ownItems || selectIsSharedByUser(state, itemId)
}

/** True if this phone's version of a shared item differs from the public one. */
export function selectHasUnsharedEdits({ library }: RootState, itemId: string): boolean {
  const ownItem = library.ownItems[itemId]
  const sharedItem = library.cachedItems[itemId]
  return Boolean(ownItem && sharedItem && !isEqual(pickContent(ownItem), pickContent(sharedItem)))
}

/** The scouts of every roster on this phone. Use it with useShallowSelector. */
export function selectAllScouts({ planning }: RootState): Scout[] {
  const packTables = Object.values(planning.replicas).map((replica) => getVisibleTables(replica))
  return [planning.localTables, ...packTables].flatMap((tables) => listRecords(tables, 'scout'))
}
