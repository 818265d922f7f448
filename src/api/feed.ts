import type { Feed } from '../generated/api'
import type { HttpClient } from './httpClient'

export type CachedFeed = { etag: string; feed: Feed }

/** Resolves to null if the feed still matches `etag`. */
export async function getFeed(
  http: HttpClient,
  packId: string,
  etag?: string,
): Promise<CachedFeed | null> {
  const response = await http.get<Feed>(`/packs/${packId}/feed`, {
    headers: { 'If-None-Match': etag },
    validateStatus: (status) => status === 200 || status === 304,
  })
  return response.status === 304
    ? null
    : { etag: String(response.headers.etag), feed: response.data }
}
