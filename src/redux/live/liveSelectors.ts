import type { LiveRun } from '../../domain/live/liveRun'
import type { Block } from '../../generated/api'
import { selectRecord } from '../planning/planningSelectors'
import type { RootState } from '../types'

/** The unfinished run, provided that its meeting is among the visible records. */
export function selectActiveRun(state: RootState): LiveRun | undefined {
  const { run } = state.live
  return run?.finishedAt === null && selectRecord(state, 'meeting', run.meetingId) ? run : undefined
}

export function selectCurrentBlock(state: RootState): Block | undefined {
  return selectRecord(state, 'block', selectActiveRun(state)?.currentBlockId)
}
