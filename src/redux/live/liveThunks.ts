import { finishRun } from '../../domain/live/ending'
import { advanceRun, applyPlan, createRun, transferRun } from '../../domain/live/liveRun'
import { getPlannedStart, type ResolvedMeeting } from '../../domain/meetings/meeting'
import { buildCreate, buildDelete, buildUpdate, type Change } from '../../domain/records/changes'
import type { MeetingRun } from '../../generated/api'
import { selectMeeting, selectMeetingBlocks } from '../meetings/meetingSelectors'
import { selectTimeZone } from '../packs/packSelectors'
import { selectRecord } from '../planning/planningSelectors'
import { saveChanges } from '../planning/planningThunks'
import type { AppThunk, RootState } from '../types'
import { selectActiveSession, selectLiveRole, selectOwnRun, selectOwnRunner } from './liveSelectors'
import { practiceEnded, practiceRunChanged } from './liveSlice'

/** Replaces a finished run of the meeting. Does nothing if a leader is already running it. */
export function startMeeting(
  { id }: Pick<ResolvedMeeting, 'id'>,
  { isPractice = false } = {},
): AppThunk {
  return (dispatch, getState) => {
    const state = getState()
    const meeting = selectMeeting(state, id)
    const [firstBlock, ...laterBlocks] = selectMeetingBlocks(state, id)
    if (!meeting || !firstBlock || selectRecord(state, 'meetingRun', id)?.endedAt === null) {
      return
    }
    const plannedStartAt = getPlannedStart(meeting, selectTimeZone(state))
    const run = {
      ...createRun([firstBlock, ...laterBlocks], plannedStartAt, Date.now()),
      ...selectOwnRunner(state),
    }
    dispatch(practiceEnded())
    if (isPractice) {
      dispatch(practiceRunChanged(run))
    } else {
      dispatch(saveChanges([buildRunChange(state, run)]))
    }
  }
}

/** Applies a step from domain/live to this phone's run or practice, at the current time. */
export function updateRun(applyStep: (run: MeetingRun) => MeetingRun): AppThunk {
  return (dispatch, getState) => {
    const state = getState()
    const session = selectActiveSession(state)
    if (!session) {
      return
    }
    const blocks = selectMeetingBlocks(state, session.run.meetingId)
    const run = {
      ...applyPlan(applyStep(advanceRun(session.run, Date.now())), blocks),
      ...selectOwnRunner(state),
    }
    if (session.role === 'practice') {
      dispatch(practiceRunChanged(run))
    } else {
      dispatch(saveChanges([buildRunChange(state, run)]))
    }
  }
}

/** Ends the run that this phone records, and marks its meeting as done. */
export function finishMeeting(endAt = Date.now()): AppThunk {
  return (dispatch, getState) => {
    const session = selectActiveSession(getState())
    if (session?.role === 'runner') {
      dispatch(saveRunAndCompletion(finishRun(session.run, endAt)))
    }
  }
}

/** Does nothing if the run has ended meanwhile. */
export function takeOverRun(meetingId: string): AppThunk {
  return (dispatch, getState) => {
    if (selectLiveRole(getState(), meetingId) === 'follower') {
      dispatch(continueRun(meetingId))
    }
  }
}

/** Continues a run on this phone from its current block. A finished run is reopened. */
export function continueRun(meetingId: string): AppThunk {
  return (dispatch, getState) => {
    const run = selectRecord(getState(), 'meetingRun', meetingId)
    if (run) {
      dispatch(practiceEnded())
      dispatch(saveRunAndCompletion(transferRun(run, selectOwnRunner(getState()), Date.now())))
    }
  }
}

/** Ends this phone's run or practice, and keeps none of its times. */
export function discardRun(): AppThunk {
  return (dispatch, getState) => {
    const run = selectOwnRun(getState())
    if (run) {
      dispatch(saveChanges([buildDelete('meetingRun', run)]))
    }
    dispatch(practiceEnded())
  }
}

function saveRunAndCompletion(run: MeetingRun): AppThunk {
  return (dispatch, getState) => {
    const meeting = selectRecord(getState(), 'meeting', run.meetingId)
    if (meeting) {
      const completion = buildUpdate('meeting', meeting, { completedAt: run.endedAt })
      dispatch(saveChanges([buildRunChange(getState(), run), completion]))
    }
  }
}

function buildRunChange(state: RootState, run: MeetingRun): Change {
  const storedRun = selectRecord(state, 'meetingRun', run.id)
  return storedRun ? buildUpdate('meetingRun', storedRun, run) : buildCreate('meetingRun', run)
}
