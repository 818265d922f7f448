import { useCallback } from 'react'

import { ApiError, getErrorMessage } from '../../api/ApiError'
import { useServices } from '../../global/services/ServicesContext'

/** Returns a function that logs a failed action's error and returns the user's wording for it. */
export function useReportError(): (error: unknown) => string {
  const { logger } = useServices()
  return useCallback(
    (error) => {
      if (error instanceof ApiError) {
        logger.logWarning('request', error)
      } else {
        logger.logError('request', error)
      }
      return getErrorMessage(error)
    },
    [logger],
  )
}
