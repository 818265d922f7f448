import type { Block } from '../../generated/api'
import { sortBy } from '../collections'
import { MINUTE_MS } from '../time/localTime'
import { addBlockTime, type LiveRun } from './liveRun'
import {
  calculateMinutesBehind,
  calculateProjectedEnd,
  getAllottedMs,
  getRemainingMs,
  listLaterBlocks,
} from './timing'

export type BlockCut = { block: Block; minutes: number }

/** Proposes cuts to later blocks: activities first, longest first, none below half its minutes. */
export function proposeCuts(run: LiveRun, blocks: readonly Block[], now: number): BlockCut[] {
  let minutesBehind = calculateMinutesBehind(run, blocks, calculateProjectedEnd(run, blocks, now))
  const candidates = sortBy(
    listLaterBlocks(run, blocks),
    (block) => (block.type === 'activity' ? 0 : 1),
    (block) => -block.minutes,
  )
  const cuts: BlockCut[] = []
  for (const block of candidates) {
    const minutes = Math.min(minutesBehind, calculateSpareMinutes(run, block, now))
    if (minutes > 0) {
      cuts.push({ block, minutes })
      minutesBehind -= minutes
    }
  }
  return cuts
}

export function applyCuts(run: LiveRun, cuts: readonly BlockCut[]): LiveRun {
  return cuts.reduce(
    (result, cut) => addBlockTime(result, cut.block.id, -cut.minutes * MINUTE_MS),
    run,
  )
}

function calculateSpareMinutes(run: LiveRun, block: Block, now: number): number {
  const aboveHalfMs = getAllottedMs(run, block) - (block.minutes * MINUTE_MS) / 2
  return Math.floor(Math.min(aboveHalfMs, getRemainingMs(run, block, now)) / MINUTE_MS)
}
