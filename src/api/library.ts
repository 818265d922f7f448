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

export async function getLibraryOverview(http: HttpClient): Promise<LibraryOverview> {
  return (await http.get('/library')).data
}

export async function searchLibrary(
  http: HttpClient,
  params: operations['searchLibrary']['parameters']['query'],
): Promise<LibraryPage> {
  return (await http.get('/library/items', { params })).data
}

export async function getLibraryItem(http: HttpClient, itemId: string): Promise<SharedItem> {
  return (await http.get(`/library/items/${itemId}`)).data
}

export async function shareLibraryItem(
  http: HttpClient,
  itemId: string,
  body: LibraryContentRequest,
): Promise<SharedItem> {
  return (await http.put(`/library/items/${itemId}`, body)).data
}

export async function withdrawLibraryItem(http: HttpClient, itemId: string): Promise<void> {
  await http.delete(`/library/items/${itemId}`)
}

export async function rateLibraryItem(
  http: HttpClient,
  itemId: string,
  stars: number,
): Promise<ItemRating> {
  return (await http.put(`/library/items/${itemId}/rating`, { stars })).data
}

export async function reportLibraryItem(
  http: HttpClient,
  itemId: string,
  reason: ItemReportReason,
): Promise<void> {
  await http.put(`/library/items/${itemId}/report`, { reason })
}

export async function hideAuthor(http: HttpClient, authorId: string): Promise<void> {
  await http.put(`/library/hidden-authors/${authorId}`)
}

export async function unhideAuthor(http: HttpClient, authorId: string): Promise<void> {
  await http.delete(`/library/hidden-authors/${authorId}`)
}
