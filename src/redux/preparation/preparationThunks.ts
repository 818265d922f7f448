import { buildUpdate } from '../../domain/records/changes'
import { selectRecord } from '../planning/planningSelectors'
import { saveChanges } from '../planning/planningThunks'
import type { AppThunk } from '../types'

export function setChecklistItem(meetingId: string, key: string, isChecked: boolean): AppThunk {
  return (dispatch, getState) => {
    const meeting = selectRecord(getState(), 'meeting', meetingId)
    if (meeting) {
      const otherKeys = meeting.readinessChecks.filter((otherKey) => otherKey !== key)
      const readinessChecks = isChecked ? [...otherKeys, key] : otherKeys
      dispatch(saveChanges([buildUpdate('meeting', meeting, { readinessChecks })]))
    }
  }
}
