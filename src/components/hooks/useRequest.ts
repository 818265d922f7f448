import { useRef, useState } from 'react'

import { useReportError } from './useReportError'

type Request = {
  errorMessage: string | undefined
  isPending: boolean
  clearError: () => void
  /** Runs `task` unless one is running. A failure becomes `errorMessage`. */
  runRequest: (task: () => Promise<unknown>) => Promise<void>
}

/** Tracks a request that the user started, for a spinner and an error message. */
export function useRequest(): Request {
  const reportError = useReportError()
  const [errorMessage, setErrorMessage] = useState<string>()
  const [isPending, setIsPending] = useState(false)
  const isRunningRef = useRef(false)

  async function runRequest(task: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) {
      return
    }
    isRunningRef.current = true
    setErrorMessage(undefined)
    setIsPending(true)
    try {
      await task()
    } catch (error) {
      setErrorMessage(reportError(error))
    } finally {
      isRunningRef.current = false
      setIsPending(false)
    }
  }

  return { errorMessage, isPending, clearError: () => setErrorMessage(undefined), runRequest }
}
