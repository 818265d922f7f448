import { hasStatus } from '../../api/ApiError'
import * as libraryApi from '../../api/library'
import { buildMeetingCopy } from '../../domain/library/copying'
import { type LibraryItem, pickContent } from '../../domain/library/items'
import { createItemRecord } from '../../domain/library/ownItems'
import type { ItemFilter } from '../../domain/library/search'
import { buildCreate, buildUpdate } from '../../domain/records/changes'
import type { ItemReportReason, LibraryAuthor, LibraryPage, SharedItem } from '../../generated/api'
import { i18n } from '../../global/translations/i18n'
import { appendBlocks } from '../meetings/meetingThunks'
import { selectPackProfile } from '../packs/packSelectors'
import { selectRecord, selectRecordsBy } from '../planning/planningSelectors'
import { deleteWithUndo, saveChanges } from '../planning/planningThunks'
import { selectUser } from '../session/sessionSlice'
import type { AppThunk } from '../types'
import { selectLibraryItem } from './librarySelectors'
import {
  authorHidden,
  authorUnhidden,
  overviewReceived,
  pageReceived,
  ratingReceived,
  sharedItemReceived,
  sharedItemRemoved,
} from './librarySlice'

export function refreshLibraryOverview(): AppThunk<Promise<void>> {
  return (dispatch, getState, { http, tasks }) =>
    tasks.runTask('library', async () => {
      const userId = selectUser(getState())?.id
      const overview = await libraryApi.getLibraryOverview(http)
      // The server treats an expired session as a caller without an account.
      if (selectUser(getState())?.id === userId && !getState().session.isExpired) {
        dispatch(overviewReceived(overview))
      }
    })
}

export function fetchPage(filter: ItemFilter, offset: number): AppThunk<Promise<LibraryPage>> {
  return async (dispatch, _getState, { http }) => {
    const page = await libraryApi.searchLibrary(http, { ...filter, offset })
    dispatch(pageReceived(page))
    return page
  }
}

export function fetchItem(itemId: string): AppThunk<Promise<SharedItem>> {
  return async (dispatch, _getState, { http }) => {
    try {
      const item = await libraryApi.getLibraryItem(http, itemId)
      dispatch(sharedItemReceived(item))
      return item
    } catch (error) {
      if (hasStatus(error, 404)) {
        dispatch(sharedItemRemoved(itemId))
      }
      throw error
    }
  }
}

/** Downloads, in the background, those of `itemIds` that this phone lacks. */
export function prefetchItems(itemIds: readonly string[]): AppThunk {
  return (dispatch, getState, { tasks }) => {
    for (const itemId of itemIds.filter((id) => !selectLibraryItem(getState(), id))) {
      tasks.runTask(`library/${itemId}`, async () => {
        await dispatch(fetchItem(itemId))
      })
    }
  }
}

/** `shownItem` is the item as the form showed it before the edit. */
export function saveOwnItem(item: LibraryItem, shownItem?: LibraryItem): AppThunk {
  return (dispatch, getState) => {
    const state = getState()
    const [record] = selectRecordsBy(state, 'libraryItem', 'itemId', item.id)
    const shownRecord = record && { ...record, ...pickContent(shownItem ?? record) }
    const change = shownRecord
      ? buildUpdate('libraryItem', shownRecord, pickContent(item))
      : buildCreate('libraryItem', createItemRecord(selectPackProfile(state).id, item))
    dispatch(saveChanges([change]))
  }
}

export function deleteOwnItem({ id, title }: LibraryItem): AppThunk {
  return (dispatch, getState) => {
    const records = selectRecordsBy(getState(), 'libraryItem', 'itemId', id)
    dispatch(deleteWithUndo('libraryItem', records, i18n.t('library.menu.deleted', { title })))
  }
}

export function shareItem(item: LibraryItem): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    const sharedItem = await libraryApi.shareLibraryItem(http, item.id, pickContent(item))
    dispatch(sharedItemReceived(sharedItem))
  }
}

/** Takes the item out of the shared library, and keeps it as an own item. */
export function withdrawItem(item: LibraryItem): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    dispatch(saveOwnItem(item))
    await libraryApi.withdrawLibraryItem(http, item.id)
    dispatch(sharedItemRemoved(item.id))
  }
}

export function rateItem(itemId: string, stars: number): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    dispatch(ratingReceived(await libraryApi.rateLibraryItem(http, itemId, stars)))
  }
}

export function reportItem(itemId: string, reason: ItemReportReason): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { http }) => libraryApi.reportLibraryItem(http, itemId, reason)
}

export function hideAuthor(author: LibraryAuthor): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    await libraryApi.hideAuthor(http, author.id)
    dispatch(authorHidden(author))
  }
}

export function unhideAuthor(authorId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    await libraryApi.unhideAuthor(http, authorId)
    dispatch(authorUnhidden(authorId))
  }
}

/** Returns false, and changes nothing, if the meeting was deleted or would exceed its block limit. */
export function copyItemToMeeting(item: LibraryItem, meetingId: string): AppThunk<boolean> {
  return (dispatch, getState) => {
    const meeting = selectRecord(getState(), 'meeting', meetingId)
    if (!meeting) {
      return false
    }
    const { blocks, notes } = buildMeetingCopy(item, meeting.notes)
    const isAppended = dispatch(appendBlocks(meetingId, blocks))
    if (isAppended) {
      dispatch(saveChanges([buildUpdate('meeting', meeting, { notes })]))
    }
    return isAppended
  }
}
