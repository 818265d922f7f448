import { buildUpload } from '../../domain/sync/upload'
import { selectMembership } from '../packs/packSelectors'
import type { AppThunk } from '../types'
import { localRecordsUploaded, undoExpired } from './planningSlice'

/** Moves this phone's own records, except the withheld events, into a pack that the user leads. */
export function uploadLocalRecords(
  packId: string,
  withheldEventIds: ReadonlySet<string> = new Set(),
): AppThunk {
  return (dispatch, getState) => {
    dispatch(undoExpired())
    const { planning } = getState()
    const pack = selectMembership(getState(), packId)?.pack
    if (pack && planning.replicas[packId]) {
      const upload = buildUpload(planning.localTables, pack, withheldEventIds)
      dispatch(localRecordsUploaded({ packId, ...upload }))
    }
  }
}
