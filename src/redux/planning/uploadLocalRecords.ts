import { buildUpload } from '../../domain/sync/upload'
import type { AppThunk } from '../types'
import { localRecordsUploaded, undoExpired } from './planningSlice'

/** Moves this phone's own records into a pack that the user leads. */
export function uploadLocalRecords(packId: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(undoExpired())
    const { localTables, replicas } = getState().planning
    if (replicas[packId]) {
      dispatch(
        localRecordsUploaded({ packId, changes: buildUpload(localTables), remainingTables: {} }),
      )
    }
  }
}
