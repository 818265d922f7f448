import { useEffect, useEffectEvent, useState } from 'react'

import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectIsOffline } from '../../redux/status/statusSlice'
import type { AppThunk } from '../../redux/types'
import { useReportError } from './useReportError'

type Result<Data> = { data?: Data; error?: unknown; errorMessage?: string }

/** A query is loading while it has neither `data` nor `errorMessage`. */
export type Query<Data> = Result<Data> & { reload: () => void }

/**
 * Reads from the server on demand. It dispatches `request` on mount, when `key` changes, when
 * `isEnabled` becomes true, and when the connection returns after a failure. `key` must identify
 * the request's arguments.
 */
export function useQuery<Data>(
  key: string,
  request: AppThunk<Promise<Data>>,
  { isEnabled = true } = {},
): Query<Data> {
  const dispatch = useAppDispatch()
  const reportError = useReportError()
  const isOffline = useAppSelector(selectIsOffline)
  const [state, setState] = useState<Result<Data> & { key: string }>({ key })
  const [attemptIndex, setAttemptIndex] = useState(0)
  const { data, error, errorMessage }: Result<Data> = state.key === key ? state : {}

  const sendRequest = useEffectEvent(() =>
    dispatch(request).then(
      (response): Result<Data> => ({ data: response }),
      (reason: unknown): Result<Data> => ({
        data,
        error: reason,
        errorMessage: reportError(reason),
      }),
    ),
  )
  useEffect(() => {
    let isCurrent = true
    if (isEnabled) {
      sendRequest().then((result) => isCurrent && setState({ ...result, key }))
    }
    return () => {
      isCurrent = false
    }
  }, [attemptIndex, isEnabled, key])

  const retryFailure = useEffectEvent(() => {
    if (errorMessage !== undefined) {
      setAttemptIndex(attemptIndex + 1)
    }
  })
  useEffect(() => {
    if (!isOffline) {
      retryFailure()
    }
  }, [isOffline])

  function reload(): void {
    setState({ data, key })
    setAttemptIndex((index) => index + 1)
  }

  return { data, error, errorMessage, reload }
}
