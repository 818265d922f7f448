import type { Feed } from '../generated/api'
import { getIfModified } from './getIfModified'
import type { HttpClient } from './httpClient'

/** `etag` is absent once the phone has changed its copy. */
export type CachedFeed = { etag?: string; feed: Feed }

/** Resolves to null if the feed still matches `etag`. */
export async function getFeed(
  http: HttpClient,
  packId: string,
  etag?: string,
): Promise<CachedFeed | null> {
  const result = await getIfModified<Feed>(http, `/packs/${packId}/feed`, etag)
  return result && { etag: result.etag, feed: result.body }
}
