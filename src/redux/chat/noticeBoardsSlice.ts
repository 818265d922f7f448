import { createSlice } from '@reduxjs/toolkit'

import { getNoticeBoard } from '../../api/noticeBoard'
import type { NoticeBoard, Poll } from '../../generated/api'
import { selectActivePackId } from '../packs/packSelectors'
import { createPackResource, type PackResource } from '../resources/createPackResource'
import type { RootState } from '../types'

const EMPTY_NOTICE_BOARD: NoticeBoard = { pinnedMessages: [], polls: [] }

/** A pack's pinned announcements, and its polls with their totals. */
export const noticeBoardResource: PackResource<NoticeBoard> = createPackResource({
  name: 'noticeBoard',
  audience: 'members',
  // The totals change when a household merges or leaves.
  topics: ['members', 'notice_board'],
  fetchValue: getNoticeBoard,
  selectCached: (state, packId) => state.noticeBoards[packId],
})

const initialState: Record<string, NoticeBoard> = {}

export const noticeBoardsSlice = createSlice({
  name: 'noticeBoards',
  initialState,
  reducers: {},
  extraReducers: (builder) => noticeBoardResource.addReducers(builder, (state) => state),
})

export function selectNoticeBoard(state: RootState): NoticeBoard {
  return state.noticeBoards[selectActivePackId(state) ?? ''] ?? EMPTY_NOTICE_BOARD
}

export function selectPoll(state: RootState, messageId: string): Poll | undefined {
  return selectNoticeBoard(state).polls.find((poll) => poll.messageId === messageId)
}

export function selectIsPinned(state: RootState, messageId: string): boolean {
  return selectNoticeBoard(state).pinnedMessages.some(({ id }) => id === messageId)
}
