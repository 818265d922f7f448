import { useCallback, useEffect, useState } from 'react'

import { findBuiltInItem } from '../../domain/library/builtInItems'
import type { LibraryItem } from '../../domain/library/items'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectIsSharedByUser, selectLibraryItem } from '../../redux/library/librarySelectors'
import { fetchItem } from '../../redux/library/libraryThunks'

type ItemQuery = { error: unknown; item: LibraryItem | undefined; reloadItem: () => void }

/** Returns the phone's copy of an item at once, and fetches a shared item's current version. */
export function useLibraryItem(itemId: string): ItemQuery {
  const dispatch = useAppDispatch()
  const item = useAppSelector((state) => selectLibraryItem(state, itemId))
  const isShared = useAppSelector((state) =>
    itemId in state.library.ownItems
      ? selectIsSharedByUser(state, itemId)
      : !findBuiltInItem(itemId),
  )
  const [error, setError] = useState<unknown>()

  const reloadItem = useCallback(() => {
    if (isShared) {
      setError(undefined)
      dispatch(fetchItem(itemId)).catch(setError)
    }
  }, [dispatch, isShared, itemId])
  useEffect(reloadItem, [reloadItem])

  return { error, item, reloadItem }
}
