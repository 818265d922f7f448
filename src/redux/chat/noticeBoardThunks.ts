import type { HttpClient } from '../../api/httpClient'
import * as noticeBoardApi from '../../api/noticeBoard'
import { buildPollEvent } from '../../domain/chat/polls'
import { buildCreate } from '../../domain/records/changes'
import type { LocalDate } from '../../domain/time/localTime'
import type { HouseholdBallot } from '../../generated/api'
import { i18n } from '../../global/translations/i18n'
import { selectPackProfile } from '../packs/packSelectors'
import { selectRecord } from '../planning/planningSelectors'
import { saveChanges } from '../planning/planningThunks'
import { toastShown } from '../toast/toastSlice'
import type { AppThunk } from '../types'
import { noticeBoardResource, selectPoll } from './noticeBoardsSlice'

export function setMessagePinned(messageId: string, isPinned: boolean): AppThunk<Promise<void>> {
  return changeNoticeBoard((http) => noticeBoardApi.setMessagePinned(http, messageId, isPinned))
}

export function castBallot(messageId: string, optionIndexes: number[]): AppThunk<Promise<void>> {
  return changeNoticeBoard((http) => noticeBoardApi.castBallot(http, messageId, optionIndexes))
}

export function castHouseholdBallot(
  messageId: string,
  ballot: HouseholdBallot,
): AppThunk<Promise<void>> {
  return changeNoticeBoard((http) => noticeBoardApi.castHouseholdBallot(http, messageId, ballot))
}

export function setPollClosed(messageId: string, isClosedEarly: boolean): AppThunk<Promise<void>> {
  return changeNoticeBoard((http) => noticeBoardApi.setPollClosed(http, messageId, isClosedEarly))
}

/** Does nothing if the poll already has its event, or is no longer in the active pack. */
export function createPollEvent(messageId: string, date: LocalDate): AppThunk {
  return (dispatch, getState) => {
    const { id: packId, timeZone } = selectPackProfile(getState())
    const poll = selectPoll(getState(), messageId)
    const event = poll && buildPollEvent(packId, poll, date, timeZone)
    if (event && !selectRecord(getState(), 'event', event.id)) {
      dispatch(saveChanges([buildCreate('event', event)]))
      dispatch(toastShown(i18n.t('announcements.poll.scheduled')))
    }
  }
}

/** Resolves after the active pack's notice board has been fetched again. */
function changeNoticeBoard(
  sendRequest: (http: HttpClient) => Promise<void>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { http }) => {
    const packId = selectPackProfile(getState()).id
    await sendRequest(http)
    await dispatch(noticeBoardResource.refresh(packId))
  }
}
