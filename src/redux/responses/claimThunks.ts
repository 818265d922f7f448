import { ApiError, isServerUnreachable } from '../../api/ApiError'
import * as responsesApi from '../../api/responses'
import type { FamilySheet, WriteInInputRequest } from '../../generated/api'
import { selectFeed } from '../feeds/feedSelectors'
import { feedResource, sheetReceived } from '../feeds/feedsSlice'
import { selectActivePackId } from '../packs/packSelectors'
import type { AppThunk, RootState } from '../types'
import { selectPackResponses } from './responseSelectors'
import { responsesResource } from './responsesSlice'

/** Takes a spot for the user, or changes the `contribution` of the spot that the user holds. */
export function claimSpot(sheetId: string, contribution?: string): AppThunk<Promise<void>> {
  return sendClaimRequest(
    async (dispatch, _getState, { http }) => {
      dispatch(sheetReceived(await responsesApi.claimSpot(http, sheetId, contribution)))
    },
    (state) => {
      const { hasOwnClaim = false, ownContribution } = selectSheet(state, sheetId) ?? {}
      return hasOwnClaim && (contribution === undefined || contribution === ownContribution)
    },
  )
}

export function releaseOwnClaim(sheetId: string): AppThunk<Promise<void>> {
  return sendClaimRequest(
    async (dispatch, _getState, { http }) => {
      dispatch(sheetReceived(await responsesApi.releaseOwnClaim(http, sheetId)))
    },
    (state) => !selectSheet(state, sheetId)?.hasOwnClaim,
  )
}

export function writeInHelper(
  sheetId: string,
  input: WriteInInputRequest,
): AppThunk<Promise<void>> {
  return sendClaimRequest(
    async (dispatch, _getState, { http }) => {
      await responsesApi.writeInHelper(http, sheetId, input)
      await dispatch(refreshClaims())
    },
    (state) => selectHasClaim(state, input.id),
  )
}

export function releaseClaim(claimId: string): AppThunk<Promise<void>> {
  return sendClaimRequest(
    async (dispatch, _getState, { http }) => {
      await responsesApi.releaseClaim(http, claimId)
      await dispatch(refreshClaims())
    },
    (state) => !selectHasClaim(state, claimId),
  )
}

/**
 * A request whose response was lost succeeds if `isApplied` holds for the refreshed claims.
 * Otherwise it rejects with the code `claim_unconfirmed`, since it may still have been applied.
 */
function sendClaimRequest(
  request: AppThunk<Promise<void>>,
  isApplied: (state: RootState) => boolean,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    try {
      await dispatch(request)
    } catch (error) {
      if (!(error instanceof ApiError && isServerUnreachable(error))) {
        throw error
      }
      // After a timeout, the user does not wait for a second one.
      if (error.code !== 'timeout') {
        await dispatch(refreshClaims())
      }
      if (!isApplied(getState())) {
        throw new ApiError('claim_unconfirmed', error.message)
      }
    } finally {
      dispatch(refreshClaims())
    }
  }
}

function refreshClaims(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const packId = selectActivePackId(getState())
    if (packId !== null) {
      await Promise.all([
        dispatch(feedResource.refresh(packId)),
        dispatch(responsesResource.refresh(packId)),
      ])
    }
  }
}

function selectSheet(state: RootState, sheetId: string): FamilySheet | undefined {
  return selectFeed(state)?.sheets.find(({ id }) => id === sheetId)
}

function selectHasClaim(state: RootState, claimId: string): boolean {
  return selectPackResponses(state)?.claims.some(({ id }) => id === claimId) ?? false
}
