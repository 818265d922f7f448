import { findBuiltInItem } from '../../domain/library/builtInItems'
import type { LibraryItem } from '../../domain/library/items'
import { useAppSelector } from '../../redux/hooks'
import {
  selectIsSharedByUser,
  selectLibraryItem,
  selectOwnItems,
} from '../../redux/library/librarySelectors'
import { fetchItem } from '../../redux/library/libraryThunks'
import { useQuery } from '../hooks/useQuery'

type ItemQuery = { error: unknown; item: LibraryItem | undefined; reloadItem: () => void }

/** Returns the phone's copy of an item at once, and fetches a shared item's current version. */
export function useLibraryItem(itemId: string): ItemQuery {
  const item = useAppSelector((state) => selectLibraryItem(state, itemId))
  const isShared = useAppSelector((state) =>
    selectOwnItems(state).has(itemId)
      ? selectIsSharedByUser(state, itemId)
      : !findBuiltInItem(itemId),
  )
  const { error, reload } = useQuery(itemId, fetchItem(itemId), { isEnabled: isShared })

  return { error, item, reloadItem: reload }
}
