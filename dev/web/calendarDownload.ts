import type { CalendarDownloadService } from '../../src/global/services/Services'

/** Sends no custom header, because few calendar hosts respond to a CORS preflight. */
export const calendarDownload: CalendarDownloadService = {
  async downloadCalendar(url, { onProgress, signal }) {
    const response = await fetch(url, { cache: 'no-store', credentials: 'omit', signal })
    const totalBytes = Number(response.headers.get('content-length')) || undefined
    let loadedBytes = 0
    const progressStream = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, controller) {
        loadedBytes += chunk.length
        onProgress({ loadedBytes, totalBytes })
        controller.enqueue(chunk)
      },
    })
    const bytes = await new Response(response.body?.pipeThrough(progressStream)).bytes()
    return { status: response.status, bytes }
  },
}
