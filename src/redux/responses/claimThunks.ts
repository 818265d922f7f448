import * as responsesApi from '../../api/responses'
import { feedResource, sheetReceived } from '../feeds/feedsSlice'
import { selectActivePackId } from '../packs/packSelectors'
import type { AppThunk } from '../types'
import { responsesResource } from './responsesSlice'

/** Claims or releases the user's spot on a sheet. */
export function setOwnClaim(sheetId: string, hasOwnClaim: boolean): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    const sendRequest = hasOwnClaim ? responsesApi.claimSpot : responsesApi.releaseOwnClaim
    try {
      dispatch(sheetReceived(await sendRequest(http, sheetId)))
    } finally {
      // A rejection means that the counts are stale, and a timed-out request may have succeeded.
      dispatch(refreshClaims())
    }
  }
}

export function releaseClaim(claimId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    await responsesApi.releaseClaim(http, claimId)
    await dispatch(refreshClaims())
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
