import { sumBy } from '../collections'
import { addMinutes, type ClockTime } from '../time/localTime'

type TimedBlock = { minutes: number }

export function calculateTotalMinutes(blocks: readonly TimedBlock[]): number {
  return sumBy(blocks, (block) => block.minutes)
}

export function calculateEndTime(startTime: ClockTime, blocks: readonly TimedBlock[]): ClockTime {
  return addMinutes(startTime, calculateTotalMinutes(blocks))
}

/** Adds each block's own start time. */
export function scheduleBlocks<Block extends TimedBlock>(
  startTime: ClockTime,
  blocks: readonly Block[],
): (Block & { startTime: ClockTime })[] {
  return blocks.map((block, index) => ({
    ...block,
    startTime: calculateEndTime(startTime, blocks.slice(0, index)),
  }))
}
