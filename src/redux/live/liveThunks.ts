import { enterBlock, finishRun, type LiveRun, startRun } from '../../domain/live/liveRun'
import { getActualSeconds } from '../../domain/live/summary'
import { findReplacementBlock } from '../../domain/live/timing'
import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { buildUpdate } from '../../domain/records/changes'
import { convertToTimestamp } from '../../domain/time/localTime'
import { selectMeetingBlocks } from '../meetings/meetingSelectors'
import { selectTimeZone } from '../packs/packSelectors'
import { saveChanges } from '../planning/planningThunks'
import type { AppThunk } from '../types'
import { selectActiveRun } from './liveSelectors'
import { runChanged } from './liveSlice'

export function startMeeting(meeting: ResolvedMeeting): AppThunk {
  return (dispatch, getState) => {
    const [firstBlock] = selectMeetingBlocks(getState(), meeting.id)
    if (firstBlock) {
      const plannedStart = convertToTimestamp(
        meeting.date,
        meeting.startTime,
        selectTimeZone(getState()),
      )
      dispatch(runChanged(startRun(firstBlock, Date.parse(plannedStart), Date.now())))
    }
  }
}

/** Applies a transition from domain/live to the active run, at the current time. */
export function updateRun(transition: (run: LiveRun, now: number) => LiveRun): AppThunk {
  return (dispatch, getState) => {
    const run = selectActiveRun(getState())
    if (run) {
      dispatch(runChanged(transition(run, Date.now())))
    }
  }
}

/** Continues the run after another leader, or the editor, deleted its current block. */
export function replaceDeletedBlock(): AppThunk {
  return (dispatch, getState) =>
    dispatch(
      updateRun((run, now) => {
        const block = findReplacementBlock(run, selectMeetingBlocks(getState(), run.meetingId))
        return block ? enterBlock(run, block.id, now) : run
      }),
    )
}

/** Ends the run. A rehearsal passes `marksDone: false`, which leaves the meeting unchanged. */
export function finishMeeting(
  meeting: ResolvedMeeting,
  { marksDone }: { marksDone: boolean },
): AppThunk {
  return (dispatch, getState) => {
    dispatch(updateRun(finishRun))
    const { run } = getState().live
    if (run && marksDone) {
      const blockUpdates = selectMeetingBlocks(getState(), meeting.id).map((block) =>
        buildUpdate('block', block, { actualSeconds: getActualSeconds(run, block) }),
      )
      const completedAt = new Date().toISOString()
      dispatch(
        saveChanges([...blockUpdates, buildUpdate('meeting', meeting.record, { completedAt })]),
      )
    }
  }
}
