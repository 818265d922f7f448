import type { HttpClient } from './httpClient'

/** Sends a conditional GET. Resolves to null if the resource still matches `etag`. */
export async function getIfModified<Body>(
  http: HttpClient,
  path: string,
  etag: string | undefined,
): Promise<{ body: Body; etag: string } | null> {
  const response = await http.get<Body>(path, {
    headers: { 'If-None-Match': etag },
    validateStatus: (status) => status === 200 || status === 304,
  })
  return response.status === 304
    ? null
    : { body: response.data, etag: String(response.headers.etag) }
}
