import type { Block } from '../../generated/api'
import { MINUTE_MS } from '../time/localTime'
import { addBlockTime, type CueKind, getProgress, type LiveRun, updateProgress } from './liveRun'
import { getAllottedMs, getRemainingMs } from './timing'

export type Cue = { kind: CueKind; dueAt: number }

export const CUE_KINDS: readonly CueKind[] = ['oneMinute', 'overrun']
const REMAINING_MS_AT_CUE: Record<CueKind, number> = { oneMinute: MINUTE_MS, overrun: 0 }

/** Lists the running block's cues that have not fired, earliest first. */
export function listPendingCues(run: LiveRun, block: Block, now: number): Cue[] {
  const { firedCues } = getProgress(run, block.id)
  return run.resumedAt === null
    ? []
    : listCues(run, block, now).filter(({ kind }) => !firedCues.includes(kind))
}

/** Returns the last cue whose time has come, which sets the timer's color. */
export function findReachedCue(run: LiveRun, block: Block, now: number): CueKind | undefined {
  return listCues(run, block, now)
    .filter(({ dueAt }) => dueAt <= now)
    .at(-1)?.kind
}

export function markCuesFired(run: LiveRun, kinds: readonly CueKind[]): LiveRun {
  const firedCues = [...new Set([...getProgress(run, run.currentBlockId).firedCues, ...kinds])]
  return updateProgress(run, run.currentBlockId, { firedCues })
}

/** Adds a minute. If that ends an overrun, the overrun cue fires again at the new deadline. */
export function extendBlock(run: LiveRun, block: Block, now: number): LiveRun {
  const extendedRun = addBlockTime(run, block.id, MINUTE_MS)
  if (getRemainingMs(extendedRun, block, now) <= 0) {
    return extendedRun
  }
  const firedCues = getProgress(run, block.id).firedCues.filter((kind) => kind !== 'overrun')
  return updateProgress(extendedRun, block.id, { firedCues })
}

function listCues(run: LiveRun, block: Block, now: number): Cue[] {
  const deadline = now + getRemainingMs(run, block, now)
  return CUE_KINDS.filter((kind) => getAllottedMs(run, block) > REMAINING_MS_AT_CUE[kind]).map(
    (kind) => ({ kind, dueAt: deadline - REMAINING_MS_AT_CUE[kind] }),
  )
}
