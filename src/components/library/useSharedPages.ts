import { useEffect, useMemo, useState } from 'react'

import { getErrorMessage } from '../../api/ApiError'
import type { ItemFilter } from '../../domain/library/search'
import type { SharedListing } from '../../generated/api'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { fetchPage } from '../../redux/library/libraryThunks'
import { selectUser } from '../../redux/session/sessionSlice'

const SEARCH_DEBOUNCE_MS = 250

type PageState = {
  listings: SharedListing[]
  /** Null after the last page. */
  nextOffset: number | null
  isLoading: boolean
  errorMessage?: string
}

export type SharedPages = PageState & { loadNextPage: () => void; reloadPages: () => void }

const INITIAL_STATE: PageState = { listings: [], nextOffset: 0, isLoading: true }

/** Pages through other leaders' items. `filter` must be memoized: a new one restarts the paging. */
export function useSharedPages(filter: ItemFilter, isEnabled: boolean): SharedPages {
  const dispatch = useAppDispatch()
  const userId = useAppSelector((state) => selectUser(state)?.id)
  const hasNetwork = useAppSelector((state) => state.status.hasNetwork)
  const [reloadCount, setReloadCount] = useState(0)
  // Loaded pages belong to one identity of `search`, so a change of any member discards them.
  const search = useMemo(
    () => ({ filter, hasNetwork, reloadCount, userId }),
    [filter, hasNetwork, reloadCount, userId],
  )
  const [result, setResult] = useState({ search, state: INITIAL_STATE })
  const state = result.search === search ? result.state : INITIAL_STATE

  useEffect(() => {
    const { isLoading, listings, nextOffset } = state
    if (!isEnabled || !isLoading || nextOffset === null) {
      return
    }
    let isCurrent = true
    const delayMs = nextOffset === 0 && search.filter.query ? SEARCH_DEBOUNCE_MS : 0
    const timer = setTimeout(async () => {
      const update = await dispatch(fetchPage(search.filter, nextOffset)).then(
        (page) => ({ listings: [...listings, ...page.items], nextOffset: page.nextOffset }),
        (error: unknown) => ({ errorMessage: getErrorMessage(error) }),
      )
      if (isCurrent) {
        setResult({ search, state: { ...state, ...update, isLoading: false } })
      }
    }, delayMs)
    return () => {
      isCurrent = false
      clearTimeout(timer)
    }
  }, [dispatch, isEnabled, search, state])

  function loadNextPage(): void {
    if (!state.isLoading && state.nextOffset !== null) {
      setResult({ search, state: { ...state, errorMessage: undefined, isLoading: true } })
    }
  }

  return {
    ...state,
    errorMessage: isEnabled ? state.errorMessage : undefined,
    isLoading: isEnabled && state.isLoading,
    loadNextPage,
    reloadPages: () => setReloadCount((count) => count + 1),
  }
}
