import type { ApiError } from './ApiError'

const INITIAL_DELAY_MS = 1000
const MAX_DELAY_MS = 30_000

/** Exponential backoff with jitter, so that phones do not all return at once after an outage. */
export function calculateBackoffMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS)
  return delayMs / 2 + (Math.random() * delayMs) / 2
}

/** Adds the backoff to the delay that the server asked for. */
export function calculateRetryDelayMs({ details }: ApiError, failureCount: number): number {
  return (details.retryAfterMs ?? 0) + calculateBackoffMs(failureCount)
}
