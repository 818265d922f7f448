import { useEffect } from 'react'

import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { refreshLibraryOverview } from '../../redux/library/libraryThunks'
import { selectHasSession } from '../../redux/session/sessionSlice'

/** Refreshes ratings, own listings and hidden authors on mount, sign-in, reconnect and foreground. */
export function useLibraryOverview(isEnabled = true): void {
  const dispatch = useAppDispatch()
  const hasSession = useAppSelector(selectHasSession)
  const canFetch = useAppSelector(({ status }) => status.hasNetwork && status.isForeground)
  useEffect(() => {
    if (canFetch && isEnabled) {
      dispatch(refreshLibraryOverview())
    }
  }, [canFetch, dispatch, hasSession, isEnabled])
}
