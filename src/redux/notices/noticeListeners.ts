import { isAnyOf } from '@reduxjs/toolkit'

import { refreshRequested } from '../appActions'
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
    matcher: isAnyOf(membershipsReceived, noticeSeen, receiptsSettled, refreshRequested),
    effect: (_action, { dispatch }) => dispatch(sendReceipts()),
  })

  startListening({
    matcher: isAnyOf(markQueued, markSettled, membershipsReceived, pullCompleted, refreshRequested),
    effect: (_action, { dispatch }) => dispatch(sendNextMark()),
  })
}
