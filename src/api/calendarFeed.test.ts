import { MAX_IMPORT_BYTES } from '../domain/limits'
import type { CalendarDownloadService } from '../global/services/Services'
import { fetchCalendarFeed } from './calendarFeed'

const FEED_URL = 'https://pack.example/feed'

/** Reports `loadedBytes`, then stalls until aborted. */
function createStalledService(loadedBytes = 0): CalendarDownloadService {
  return {
    downloadCalendar: (_url, { onProgress, signal }) =>
      new Promise((_resolve, reject) => {
        signal.addEventListener('abort', reject)
        onProgress({ loadedBytes, totalBytes: undefined })
      }),
  }
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test('times out after 15 seconds', async () => {
  const download = fetchCalendarFeed(createStalledService(), FEED_URL, {})

  jest.advanceTimersByTime(15_000)

  await expect(download).rejects.toMatchObject({ reason: 'timeout' })
})

test('aborts a download that exceeds the size limit', async () => {
  const download = fetchCalendarFeed(createStalledService(MAX_IMPORT_BYTES + 1), FEED_URL, {})

  await expect(download).rejects.toMatchObject({ reason: 'tooLarge' })
})

test('aborts the download when the caller cancels', async () => {
  const controller = new AbortController()
  const download = fetchCalendarFeed(createStalledService(), FEED_URL, {
    signal: controller.signal,
  })

  controller.abort()

  await expect(download).rejects.toMatchObject({ name: 'CalendarError' })
})

test.each([
  [403, 'signInRequired'],
  [404, 'notFound'],
  [500, 'hostError'],
])('reports status %d as %s', async (status, reason) => {
  const service = { downloadCalendar: async () => ({ status, bytes: new Uint8Array() }) }

  await expect(fetchCalendarFeed(service, FEED_URL, {})).rejects.toMatchObject({ reason })
})
