import { i18n } from '../global/translations/i18n'

type ErrorDetails = {
  /** The word for which the server's filter rejected the text. */
  blockedWord?: string
  /** The delay in the response's Retry-After header. */
  retryAfterMs?: number
}

/** A failed request. `code` is the server's error code, or 'network' or 'timeout'. */
export class ApiError extends Error {
  readonly code: string
  /** Undefined when no response arrived. */
  readonly status: number | undefined
  readonly details: ErrorDetails

  constructor(code: string, message: string, status?: number, details: ErrorDetails = {}) {
    super(message)
    this.name = 'ApiError'
    this.code = code
    this.status = status
    this.details = details
  }
}

export function hasStatus(error: unknown, ...statuses: number[]): error is ApiError {
  return error instanceof ApiError && statuses.some((status) => status === error.status)
}

/** True if no response arrived, or if a proxy responded in place of the API. */
export function isServerUnreachable({ code, status }: ApiError): boolean {
  return status === undefined || (code === 'server_error' && [502, 503, 504].includes(status))
}

/** Returns the user's wording for an error, from the `errors` translations. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError && error.details.blockedWord) {
    return i18n.t('errors.word_blocked_named', { word: error.details.blockedWord })
  }
  const messages: Record<string, string> = i18n.t('errors', { returnObjects: true })
  const message = error instanceof ApiError ? messages[error.code] : undefined
  return message ?? i18n.t('errors.unknown')
}
