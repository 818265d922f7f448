import { CalendarError, type CalendarErrorReason } from '../domain/calendar/parsing/CalendarError'
import { MAX_IMPORT_BYTES } from '../domain/limits'
import type { CalendarDownloadService, DownloadOptions } from '../global/services/Services'
import { REQUEST_TIMEOUT_MS } from './httpClient'

const REASONS_BY_STATUS: Record<number, CalendarErrorReason> = {
  401: 'signInRequired',
  403: 'signInRequired',
  404: 'notFound',
  410: 'notFound',
}

/** Downloads a subscription link within the size and time limits. Rejects with CalendarError. */
export async function fetchCalendarFeed(
  service: CalendarDownloadService,
  url: string,
  { onProgress, signal }: Partial<DownloadOptions>,
): Promise<Uint8Array> {
  const controller = new AbortController()
  let failureReason: CalendarErrorReason = 'network'
  function abortDownload(reason: CalendarErrorReason): void {
    failureReason = reason
    controller.abort()
  }
  signal?.addEventListener('abort', () => controller.abort())
  // The request timeout of iOS restarts with each received byte, so it cannot bound a download.
  const timer = setTimeout(() => abortDownload('timeout'), REQUEST_TIMEOUT_MS)

  const { bytes, status } = await service
    .downloadCalendar(url, {
      onProgress(progress) {
        if (Math.max(progress.loadedBytes, progress.totalBytes ?? 0) > MAX_IMPORT_BYTES) {
          abortDownload('tooLarge')
        } else {
          onProgress?.(progress)
        }
      },
      signal: controller.signal,
    })
    .catch(() => Promise.reject(new CalendarError(failureReason)))
    .finally(() => clearTimeout(timer))
  if (status >= 300) {
    throw new CalendarError(REASONS_BY_STATUS[status] ?? 'hostError')
  }
  return bytes
}
