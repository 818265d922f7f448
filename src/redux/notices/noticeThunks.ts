import { nanoid } from '@reduxjs/toolkit'

import { hasStatus } from '../../api/ApiError'
import { recordReceipts, setToldMarks } from '../../api/notices'
import { splitIntoBatches } from '../../domain/collections'
import { MAX_NOTICES_PER_REQUEST } from '../../domain/limits'
import { getChangeKeyEventId, resolveNoticeIds } from '../../domain/notices/noticeIds'
import type { HouseholdReach } from '../../domain/notices/reach'
import { fetchMemberships } from '../memberships/packThunks'
import { selectPackProfile } from '../packs/packSelectors'
import { selectHasSession } from '../session/sessionSlice'
import type { AppThunk, RootState } from '../types'
import {
  markQueued,
  markSettled,
  noticesResource,
  type QueuedMark,
  receiptsSettled,
} from './noticesSlice'

export function setHouseholdTold(row: HouseholdReach, isTold: boolean): AppThunk {
  return (dispatch, getState) => {
    const key = { householdId: row.household.id, packId: selectPackProfile(getState()).id }
    for (const noticeIds of splitIntoBatches(row.unseenNoticeIds, MAX_NOTICES_PER_REQUEST)) {
      dispatch(markQueued({ ...key, id: nanoid(), isTold, noticeIds }))
    }
  }
}

export function sendReceipts(): AppThunk<Promise<void>> {
  return (dispatch, getState, { http, tasks }) =>
    tasks.runTask('receipts', async () => {
      const { unsentReceipts } = getState().notices
      const packId = unsentReceipts[0]?.packId
      if (packId && selectHasSession(getState())) {
        const receipts = unsentReceipts.filter((receipt) => receipt.packId === packId)
        const ids = receipts.slice(0, MAX_NOTICES_PER_REQUEST).map(({ id }) => id)
        await recordReceipts(http, packId, ids).catch(ignoreLostAccess)
        dispatch(receiptsSettled(ids))
      }
    })
}

/** Marks are sent in order, because a later one may undo an earlier one. */
export function sendNextMark(): AppThunk<Promise<void>> {
  return (dispatch, getState, { tasks }) =>
    tasks.runTask('toldMarks', async () => {
      const [mark] = getState().notices.queuedMarks
      if (mark && selectHasSession(getState()) && !isWaitingForPush(getState(), mark)) {
        try {
          await dispatch(sendMark(mark))
        } catch (error) {
          ignoreLostAccess(error)
          // If the cause is a demotion or removal, this lists the mark under "Couldn't save".
          await dispatch(fetchMemberships())
        }
        dispatch(markSettled(mark.id))
      }
    })
}

function sendMark(mark: QueuedMark): AppThunk<Promise<void>> {
  return async (dispatch, getState, { http }) => {
    if (mark.noticeIds.some(getChangeKeyEventId)) {
      await dispatch(noticesResource.fetch(mark.packId))
    }
    const notices = getState().notices.cachedByPackId[mark.packId]?.eventNotices ?? []
    // A key that is still unresolved belongs to a change that was rejected or replaced.
    const noticeIds = resolveNoticeIds(notices, mark.noticeIds).filter(
      (id) => !getChangeKeyEventId(id),
    )
    await setToldMarks(http, mark, { isTold: mark.isTold, noticeIds })
    await dispatch(noticesResource.fetch(mark.packId))
  }
}

function isWaitingForPush({ planning }: RootState, { noticeIds, packId }: QueuedMark): boolean {
  const eventIds = noticeIds.map(getChangeKeyEventId)
  const outbox = planning.replicas[packId]?.outbox ?? []
  return outbox.some(({ recordId }) => eventIds.includes(recordId))
}

/** The user's membership or role has ended, or the household has left the pack. */
function ignoreLostAccess(error: unknown): void {
  if (!hasStatus(error, 403, 404)) {
    throw error
  }
}
