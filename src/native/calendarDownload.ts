import axios from 'axios'

import type { CalendarDownloadService } from '../global/services/Services'

// Separate from the API's client, so a calendar's host receives no session token and no cookies.
const client = axios.create({
  adapter: 'xhr',
  headers: { Accept: 'text/calendar, */*', 'Cache-Control': 'no-cache, no-store' },
  responseType: 'arraybuffer',
  validateStatus: null,
  withCredentials: false,
})

export const calendarDownload: CalendarDownloadService = {
  async downloadCalendar(url, { onProgress, signal }) {
    // Release builds block cleartext traffic, so an http: link can only work over HTTPS.
    const httpsUrl = url.replace(/^http:/, 'https:')
    const { data, status } = await client.get<ArrayBuffer | null>(httpsUrl, {
      onDownloadProgress: ({ loaded, total }) =>
        onProgress({ loadedBytes: loaded, totalBytes: total }),
      signal,
    })
    return { status, bytes: data ? new Uint8Array(data) : new Uint8Array() }
  },
}
