import { buildUpload } from '../../domain/sync/upload'
import type { AppThunk } from '../types'
import { localRecordsUploaded, undoExpired } from './planningSlice'

/** Moves this phone's own records, except the withheld events, into a pack that the user leads. */
export function uploadLocalRecords(
  packId: string,
  withheldEventIds: ReadonlySet<string> = new Set(),
): AppThunk {
  return (dispatch, getState) => {
    dispatch(undoExpired())
    const { localTables, replicas } = getState().planning
    if (replicas[packId]) {
      const upload = buildUpload(localTables, packId, withheldEventIds)
      dispatch(localRecordsUploaded({ packId, ...upload }))
    }
  }
}
