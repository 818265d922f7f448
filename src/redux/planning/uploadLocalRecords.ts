import { buildUpload } from '../../domain/sync/upload'
import { selectMembership } from '../packs/packSelectors'
import type { AppThunk } from '../types'
import { localRecordsUploaded, undoExpired } from './planningSlice'
import { realignMeetings } from './realignMeetings'

/** Moves this phone's own records, except the withheld events, into a pack that the user leads. */
export function uploadLocalRecords(
  packId: string,
  withheldEventIds: ReadonlySet<string> = new Set(),
): AppThunk {
  return (dispatch, getState) => {
    dispatch(undoExpired())
    const { planning, settings } = getState()
    const pack = selectMembership(getState(), packId)?.pack
    if (pack && planning.replicas[packId]) {
      dispatch(realignMeetings(null, settings.localProfile.timeZone, pack.timeZone))
      const upload = buildUpload(getState().planning.localTables, packId, withheldEventIds)
      dispatch(localRecordsUploaded({ packId, ...upload }))
    }
  }
}
