import { getPackResponses } from '../../api/responses'
import { selectLeadsPack } from '../packs/packSelectors'
import type { AppThunk } from '../types'
import { responsesReceived } from './responsesSlice'

/** Fetches everyone's RSVPs and claims, if the user leads the pack. */
export function refreshResponses(packId: string): AppThunk<Promise<void>> {
  return (dispatch, getState, { http, tasks }) =>
    tasks.runTask(`responses/${packId}`, async () => {
      if (!selectLeadsPack(getState(), packId)) {
        return
      }
      const previous = getState().responses.cachedByPackId[packId]
      const cached = await getPackResponses(http, packId, previous?.etag)
      // A write that was acknowledged during the request may be newer, and refreshes again itself.
      const isStale = getState().responses.cachedByPackId[packId] !== previous
      if (cached && !isStale && selectLeadsPack(getState(), packId)) {
        dispatch(responsesReceived({ packId, cached }))
      }
    })
}
