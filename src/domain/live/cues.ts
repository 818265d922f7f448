import type { MeetingRun, RunBlock } from '../../generated/api'
import { MINUTE_MS } from '../time/localTime'
import { getAllottedMinutes, getRemainingMs } from './timing'

export type CueKind = 'oneMinute' | 'overrun'
export type Cue = { kind: CueKind; dueAt: number }

export const CUE_KINDS: readonly CueKind[] = ['oneMinute', 'overrun']
const REMAINING_MINUTES_AT_CUE: Record<CueKind, number> = { oneMinute: 1, overrun: 0 }

/** Lists the running block's cues that are due after `now`, earliest first. */
export function listPendingCues(run: MeetingRun, block: RunBlock, now: number): Cue[] {
  return run.isPaused ? [] : listCues(run, block, now).filter(({ dueAt }) => dueAt > now)
}

/** Returns the last cue whose time has come, which sets the timer's color. */
export function findReachedCue(run: MeetingRun, block: RunBlock, now: number): CueKind | undefined {
  return listCues(run, block, now)
    .filter(({ dueAt }) => dueAt <= now)
    .at(-1)?.kind
}

function listCues(run: MeetingRun, block: RunBlock, now: number): Cue[] {
  const deadline = now + getRemainingMs(run, block, now)
  return CUE_KINDS.filter((kind) => getAllottedMinutes(block) > REMAINING_MINUTES_AT_CUE[kind]).map(
    (kind) => ({ kind, dueAt: deadline - REMAINING_MINUTES_AT_CUE[kind] * MINUTE_MS }),
  )
}
