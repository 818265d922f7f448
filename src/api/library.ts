import type {
  ItemRating,
  ItemReportReason,
  LibraryContentRequest,
  LibraryOverview,
  LibraryPage,
  operations,
  SharedItem,
} from '../generated/api'
import type { HttpClient } from './httpClient'
import { sendRequest } from './sendRequest'

export function getLibraryOverview(http: HttpClient): Promise<LibraryOverview> {
  return sendRequest(http, 'get', '/library', {})
}

export function searchLibrary(
  http: HttpClient,
  query: operations['searchLibrary']['parameters']['query'],
): Promise<LibraryPage> {
  return sendRequest(http, 'get', '/library/items', { query })
}

export function getLibraryItem(http: HttpClient, itemId: string): Promise<SharedItem> {
  return sendRequest(http, 'get', '/library/items/{itemId}', { path: { itemId } })
}

export function shareLibraryItem(
  http: HttpClient,
  itemId: string,
  body: LibraryContentRequest,
): Promise<SharedItem> {
  return sendRequest(http, 'put', '/library/items/{itemId}', { path: { itemId }, body })
}

export function withdrawLibraryItem(http: HttpClient, itemId: string): Promise<void> {
  return sendRequest(http, 'delete', '/library/items/{itemId}', { path: { itemId } })
}

export function rateLibraryItem(
  http: HttpClient,
  itemId: string,
  stars: number,
): Promise<ItemRating> {
  return sendRequest(http, 'put', '/library/items/{itemId}/rating', {
    path: { itemId },
    body: { stars },
  })
}

export function reportLibraryItem(
  http: HttpClient,
  itemId: string,
  reason: ItemReportReason,
): Promise<void> {
  return sendRequest(http, 'put', '/library/items/{itemId}/report', {
    path: { itemId },
    body: { reason },
  })
}

export function hideAuthor(http: HttpClient, authorId: string): Promise<void> {
  return sendRequest(http, 'put', '/library/hidden-authors/{authorId}', { path: { authorId } })
}

export function unhideAuthor(http: HttpClient, authorId: string): Promise<void> {
  return sendRequest(http, 'delete', '/library/hidden-authors/{authorId}', { path: { authorId } })
}
