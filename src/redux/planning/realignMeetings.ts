import { buildTimeZoneMoves } from '../../domain/calendar/meetingLink'
import type { AppThunk } from '../types'
import { selectPackTables } from './planningSelectors'
import { editMade } from './planningSlice'

/** Keeps linked meetings at their events' times when a pack, or this phone, changes its zone. */
export function realignMeetings(packId: string | null, oldZone: string, newZone: string): AppThunk {
  return (dispatch, getState) => {
    if (oldZone !== newZone) {
      const changes = buildTimeZoneMoves(selectPackTables(getState(), packId), oldZone, newZone)
      dispatch(editMade({ packId, changes }))
    }
  }
}
