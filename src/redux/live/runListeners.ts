import { enterNextBlock, listLaterBlocks } from '../../domain/live/liveRun'
import { isOverdue } from '../../domain/live/timing'
import { getRecord } from '../../domain/records/tables'
import { i18n } from '../../global/translations/i18n'
import { selectActivePackId } from '../packs/packSelectors'
import { selectPackTables, selectRecord } from '../planning/planningSelectors'
import { pullCompleted } from '../planning/planningSlice'
import { toastShown } from '../toast/toastSlice'
import type { RootState, StartListening } from '../types'
import {
  selectActiveSession,
  selectLiveRole,
  selectOwnRun,
  selectRunnerName,
} from './liveSelectors'
import { practiceEnded } from './liveSlice'
import { updateRun } from './liveThunks'

export function addRunListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state) => canLeaveDeletedBlock(state),
    effect: (_action, { dispatch }) => dispatch(updateRun(enterNextBlock)),
  })

  startListening({
    predicate: (_action, state) => isPracticeObsolete(state),
    effect: (_action, { dispatch }) => {
      dispatch(practiceEnded())
    },
  })

  startListening({
    actionCreator: pullCompleted,
    effect: (_action, { dispatch, getOriginalState, getState }) => {
      const ownRun = selectOwnRun(getOriginalState())
      const run = selectRecord(getState(), 'meetingRun', ownRun?.id)
      if (run && run.runnerDeviceId !== ownRun?.runnerDeviceId) {
        const name = selectRunnerName(getState(), run.runnerUserId) || i18n.t('live.anotherLeader')
        dispatch(toastShown(i18n.t(run.endedAt ? 'live.finishedBy' : 'live.takenOver', { name })))
      }
    },
  })
}

/** Ignores a delete that is awaiting Undo, because saving the run would commit it. */
function canLeaveDeletedBlock(state: RootState): boolean {
  const run = selectActiveSession(state)?.run
  return (
    run !== undefined &&
    !getRecord(selectPackTables(state, selectActivePackId(state)), 'block', run.currentBlockId) &&
    listLaterBlocks(run).length > 0
  )
}

/** A practice that was left running must not be mistaken for the meeting. */
function isPracticeObsolete(state: RootState): boolean {
  const run = state.live.practice?.run
  if (!run) {
    return false
  }
  return (
    selectRecord(state, 'meeting', run.meetingId)?.completedAt !== null ||
    selectLiveRole(state, run.meetingId) !== 'practice' ||
    isOverdue(run, Date.now())
  )
}
