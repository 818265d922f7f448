import { useEffect, useLayoutEffect, useState } from 'react'

import type { ItemFilter } from '../../domain/library/search'
import type { SharedListing } from '../../generated/api'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { fetchPage } from '../../redux/library/libraryThunks'
import { selectUser } from '../../redux/session/sessionSlice'
import { useReportError } from '../hooks/useReportError'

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
  const reportError = useReportError()
  const [state, setState] = useState(INITIAL_STATE)
  const [reloadCount, setReloadCount] = useState(0)
  const { isLoading, listings, nextOffset } = state

  // A layout effect discards the previous search's pages before they are painted again.
  useLayoutEffect(() => setState(INITIAL_STATE), [filter, hasNetwork, reloadCount, userId])

  useEffect(() => {
    if (!isEnabled || !isLoading || nextOffset === null) {
      return
    }
    let isCurrent = true
    const delayMs = nextOffset === 0 && filter.query ? SEARCH_DEBOUNCE_MS : 0
    const timer = setTimeout(async () => {
      const update = await dispatch(fetchPage(filter, nextOffset)).then(
        (page) => ({ listings: [...listings, ...page.items], nextOffset: page.nextOffset }),
        (error: unknown) => ({ errorMessage: reportError(error), listings, nextOffset }),
      )
      if (isCurrent) {
        setState({ ...update, isLoading: false })
      }
    }, delayMs)
    return () => {
      isCurrent = false
      clearTimeout(timer)
    }
  }, [
    dispatch,
    filter,
    isEnabled,
    isLoading,
    listings,
    nextOffset,
    reloadCount,
    reportError,
    userId,
  ])

  function loadNextPage(): void {
    if (!isLoading && nextOffset !== null) {
      setState({ isLoading: true, listings, nextOffset })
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
