import { createSelector, weakMapMemoize } from '@reduxjs/toolkit'

import { buildChangeKey, resolveNoticeIds } from '../../domain/notices/noticeIds'
import {
  type HouseholdReach,
  listHouseholdReach,
  type NoticeAudience,
  type NoticeSubject,
} from '../../domain/notices/reach'
import type { Message, ToldMark } from '../../generated/api'
import { selectHistory } from '../chat/chatSelectors'
import { selectNoticeBoard } from '../chat/noticeBoardsSlice'
import { selectRecord } from '../planning/planningSelectors'
import { selectEventReplies, selectPackResponses } from '../responses/responseSelectors'
import { selectUser } from '../session/sessionSlice'
import type { RootState } from '../types'
import { selectPackNotices, selectStoredNotice } from './noticeSelectors'

/** The households other than the user's own. Undefined until they have been downloaded. */
export function selectHouseholdReach(
  state: RootState,
  subject: NoticeSubject,
): HouseholdReach[] | undefined {
  const responses = selectPackResponses(state)
  if (!responses || !selectPackNotices(state)) {
    return undefined
  }
  const audiences =
    'eventIds' in subject
      ? subject.eventIds.map((eventId) => selectEventAudience(state, eventId))
      : [selectAnnouncementAudience(state, subject)]
  return listOtherHouseholds(
    selectMarks(state),
    responses.ownHouseholdId,
    ...audiences.filter((audience) => audience !== undefined),
  )
}

/** Undefined if `subject` is not an announcement, or the announcement was deleted. */
export function selectAnnouncement(state: RootState, subject: NoticeSubject): Message | undefined {
  if ('eventIds' in subject) {
    return undefined
  }
  // A pinned announcement can be older than the cached history.
  const { pinnedMessages } = selectNoticeBoard(state)
  const messages = [...selectHistory(state, subject.channelId).messages, ...pinnedMessages]
  return messages.find(({ id, sender }) => id === subject.messageId && sender !== null)
}

const listOtherHouseholds = weakMapMemoize(
  (marks: ToldMark[], ownHouseholdId: string, ...audiences: NoticeAudience[]) =>
    listHouseholdReach(audiences, marks).filter(({ household }) => household.id !== ownHouseholdId),
)

/** The stored marks, with the queued ones applied. */
const selectMarks = createSelector(
  [selectPackNotices, (state: RootState) => state.notices.queuedMarks, selectUser],
  (notices, queuedMarks, user): ToldMark[] =>
    queuedMarks.reduce((marks, { householdId, isTold, noticeIds }) => {
      const ids = resolveNoticeIds(notices?.eventNotices ?? [], noticeIds)
      const otherMarks = marks.filter(
        (mark) => mark.householdId !== householdId || !ids.includes(mark.noticeId),
      )
      const leaderName = user?.displayName ?? null
      return isTold
        ? [...otherMarks, ...ids.map((noticeId) => ({ householdId, leaderName, noticeId }))]
        : otherMarks
    }, notices?.marks ?? []),
)

const selectEventAudience = createSelector(
  [
    (state: RootState, eventId: string) => selectRecord(state, 'event', eventId),
    selectEventReplies,
    selectStoredNotice,
  ],
  (event, replies = [], notice): NoticeAudience | undefined =>
    event && {
      noticeId: notice?.id ?? buildChangeKey(event.id, event),
      replies,
      seenHouseholdIds: new Set(notice?.seenHouseholdIds),
    },
)

const selectAnnouncementAudience = createSelector(
  [selectAnnouncement, selectPackResponses, selectPackNotices],
  (message, responses, notices): NoticeAudience | undefined => {
    if (!message || !responses || !notices) {
      return undefined
    }
    const readers = notices.seenAnnouncements.filter(({ sequences }) =>
      sequences.includes(message.sequence),
    )
    return {
      noticeId: message.id,
      replies: responses.households.map((household) => ({ household, rsvp: undefined })),
      seenHouseholdIds: new Set(readers.map(({ householdId }) => householdId)),
    }
  },
)
