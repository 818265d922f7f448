import type { Feed } from '../generated/api'
import type { HttpClient } from './httpClient'
import { getIfModified } from './sendRequest'

/** `etag` is absent once the phone has changed its copy. */
export type CachedFeed = { etag?: string; feed: Feed }

/** Resolves to null if the feed still matches `etag`. */
export async function getFeed(
  http: HttpClient,
  packId: string,
  etag?: string,
): Promise<CachedFeed | null> {
  const result = await getIfModified(http, '/packs/{packId}/feed', { path: { packId } }, etag)
  return result && { etag: result.etag, feed: result.body }
}
