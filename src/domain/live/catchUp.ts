import type { MeetingRun, RunBlock } from '../../generated/api'
import { sortBy } from '../collections'
import { MINUTE_MS } from '../time/localTime'
import { addBlockMinutes, listLaterBlocks } from './liveRun'
import {
  calculateMinutesBehind,
  calculateProjectedEnd,
  getAllottedMinutes,
  getRemainingMs,
} from './timing'

type BlockCut = { block: RunBlock; minutes: number }

/** Proposes cuts to later blocks: activities first, longest first, none below half its minutes. */
export function proposeCuts(run: MeetingRun, now: number): BlockCut[] {
  let minutesBehind = calculateMinutesBehind(run, calculateProjectedEnd(run, now))
  const candidates = sortBy(
    listLaterBlocks(run),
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

export function applyCuts(run: MeetingRun, cuts: readonly BlockCut[]): MeetingRun {
  return cuts.reduce((result, cut) => addBlockMinutes(result, cut.block, -cut.minutes), run)
}

function calculateSpareMinutes(run: MeetingRun, block: RunBlock, now: number): number {
  const minutesAboveHalf = getAllottedMinutes(block) - block.minutes / 2
  return Math.floor(Math.min(minutesAboveHalf, getRemainingMs(run, block, now) / MINUTE_MS))
}
