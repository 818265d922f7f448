import { nanoid } from '@reduxjs/toolkit'
import { shallowEqual } from 'react-redux'

import { getErrorMessage, hasStatus } from '../../api/ApiError'
import type { HttpClient } from '../../api/httpClient'
import { saveHouseholdRsvp, saveOwnRsvp } from '../../api/responses'
import { calculateAnswerAgeMs, pickRsvpValues, type RsvpValues } from '../../domain/responses/rsvp'
import type { HouseholdRsvp } from '../../generated/api'
import { i18n } from '../../global/translations/i18n'
import { feedResource } from '../feeds/feedsSlice'
import { fetchMemberships } from '../memberships/packThunks'
import { selectActivePackId } from '../packs/packSelectors'
import { selectHasSession } from '../session/sessionSlice'
import { toastShown } from '../toast/toastSlice'
import type { AppThunk, RootState } from '../types'
import { selectOtherHouseholdId } from './responseSelectors'
import { responsesResource } from './responsesSlice'
import { type QueuedRsvp, rsvpAcknowledged, rsvpQueued, rsvpRejected } from './responsesSlice'

/** Queues an answer for `householdId`, by default the user's own household. */
export function saveRsvp(eventId: string, values: RsvpValues, householdId?: string): AppThunk {
  return (dispatch, getState) => {
    const packId = selectActivePackId(getState())
    if (packId === null) {
      return
    }
    dispatch(
      rsvpQueued({
        id: nanoid(),
        packId,
        eventId,
        householdId: selectOtherHouseholdId(getState(), householdId),
        values: pickRsvpValues(values),
        answeredAtMs: Date.now(),
      }),
    )
  }
}

/** Sends the queue in order. A temporary failure leaves the rest queued for the retry. */
export function sendQueuedRsvps(): AppThunk<Promise<void>> {
  return (dispatch, getState, { tasks }) =>
    tasks.runTask('rsvps', async () => {
      let queued = selectSendableRsvp(getState())
      while (queued && selectHasSession(getState())) {
        await dispatch(sendRsvp(queued))
        dispatch(feedResource.refresh(queued.packId))
        dispatch(responsesResource.refresh(queued.packId))
        queued = selectSendableRsvp(getState())
      }
    })
}

/** An answer waits while its event has unsent changes, which may create or restore the event. */
function selectSendableRsvp({ planning, responses }: RootState): QueuedRsvp | undefined {
  return responses.queuedRsvps.find(
    ({ eventId, packId }) =>
      !planning.replicas[packId]?.outbox.some(({ recordId }) => recordId === eventId),
  )
}

function sendRsvp(queued: QueuedRsvp): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    try {
      const rsvp = await putRsvp(http, queued)
      dispatch(rsvpAcknowledged({ queued, rsvp }))
      if (await dispatch(checkRsvpSuperseded(queued, pickRsvpValues(rsvp)))) {
        dispatch(toastShown(i18n.t('responses.rsvp.superseded')))
      }
    } catch (error) {
      if (!hasStatus(error, 400, 403, 404, 409)) {
        throw error
      }
      // If the cause is a demotion or removal, this lists the RSVP under "Couldn't save".
      if (queued.householdId && hasStatus(error, 403, 404)) {
        await dispatch(fetchMemberships())
      }
      dispatch(rsvpRejected(queued))
      dispatch(toastShown(i18n.t('responses.rsvp.rejected', { reason: getErrorMessage(error) })))
    }
  }
}

/** `storedValues` also differs if the server dropped the answer to a question that was removed. */
function checkRsvpSuperseded(
  { eventId, packId, values }: QueuedRsvp,
  storedValues: RsvpValues,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    if (shallowEqual(storedValues, values)) {
      return false
    }
    if (!shallowEqual(storedValues, { ...values, questionAnswer: '' })) {
      return true
    }
    await dispatch(feedResource.refresh(packId))
    return Boolean(getState().feeds[packId]?.feed.events.find(({ id }) => id === eventId)?.question)
  }
}

function putRsvp(http: HttpClient, queued: QueuedRsvp): Promise<HouseholdRsvp> {
  const { answeredAtMs, eventId, householdId, values } = queued
  const body = { ...values, ageMs: calculateAnswerAgeMs(answeredAtMs, Date.now()) }
  return householdId
    ? saveHouseholdRsvp(http, eventId, householdId, body)
    : saveOwnRsvp(http, eventId, body)
}
