import { isAnyOf } from '@reduxjs/toolkit'

import { refreshRequested, socketEventReceived } from '../appActions'
import { membershipsReceived } from '../packs/packsSlice'
import { pullCompleted } from '../planning/planningSlice'
import type { StartListening } from '../types'
import {
  markQueued,
  markSettled,
  noticeSeen,
  noticesResource,
  receiptsSettled,
} from './noticesSlice'
import { sendNextMark, sendReceipts } from './noticeThunks'

export function addNoticeListeners(startListening: StartListening): void {
  noticesResource.addListeners(startListening)

  startListening({
    actionCreator: socketEventReceived,
    effect: ({ payload: { event, payload } }, { dispatch, getState }) => {
      // Leaders receive this event when a member has read an announcement.
      if (
        event === 'channel:update' &&
        getState().chat.channels[payload.channelId]?.kind === 'announcements'
      ) {
        dispatch(noticesResource.refresh(payload.packId))
      }
    },
  })

  startListening({
    matcher: isAnyOf(membershipsReceived, noticeSeen, receiptsSettled, refreshRequested),
    effect: (_action, { dispatch }) => dispatch(sendReceipts()),
  })

  startListening({
    matcher: isAnyOf(markQueued, markSettled, membershipsReceived, pullCompleted, refreshRequested),
    effect: (_action, { dispatch }) => dispatch(sendNextMark()),
  })
}
