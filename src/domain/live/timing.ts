import type { Block } from '../../generated/api'
import { sumBy } from '../collections'
import { calculateTotalMinutes } from '../meetings/schedule'
import { MINUTE_MS, SECOND_MS } from '../time/localTime'
import { getElapsedMs, getProgress, type LiveRun } from './liveRun'

export function getAllottedMs(run: LiveRun, block: Block): number {
  return block.minutes * MINUTE_MS + getProgress(run, block.id).addedMs
}

/** Negative once the block has overrun. */
export function getRemainingMs(run: LiveRun, block: Block, now: number): number {
  return getAllottedMs(run, block) - getElapsedMs(run, block.id, now)
}

/** Returns -1 if the current block was deleted during the run. */
export function findCurrentIndex(run: LiveRun, blocks: readonly Block[]): number {
  return blocks.findIndex((block) => block.id === run.currentBlockId)
}

export function listLaterBlocks(run: LiveRun, blocks: readonly Block[]): Block[] {
  return omitSkipped(run, blocks.slice(findCurrentIndex(run, blocks) + 1))
}

export function findPreviousBlock(run: LiveRun, blocks: readonly Block[]): Block | undefined {
  return omitSkipped(run, blocks.slice(0, findCurrentIndex(run, blocks))).at(-1)
}

/** Returns the block to continue with after the current block was deleted. */
export function findReplacementBlock(run: LiveRun, blocks: readonly Block[]): Block | undefined {
  const isUnstarted = (block: Block): boolean => getProgress(run, block.id).elapsedMs === 0
  return omitSkipped(run, blocks).find(isUnstarted) ?? blocks.at(-1)
}

export function calculateProjectedEnd(run: LiveRun, blocks: readonly Block[], now: number): number {
  const unfinishedBlocks = omitSkipped(run, blocks.slice(findCurrentIndex(run, blocks)))
  return now + sumBy(unfinishedBlocks, (block) => Math.max(getRemainingMs(run, block, now), 0))
}

/** Returns how many minutes `endAt` falls after the planned end; negative when ahead. */
export function calculateMinutesBehind(
  run: LiveRun,
  blocks: readonly Block[],
  endAt: number,
): number {
  return Math.round((endAt - run.baselineAt) / MINUTE_MS) - calculateTotalMinutes(blocks)
}

export function getPace(minutesBehind: number): 'ahead' | 'behind' | 'onTime' {
  if (minutesBehind === 0) {
    return 'onTime'
  }
  return minutesBehind > 0 ? 'behind' : 'ahead'
}

/** Formats "8:17", or "+4:05" for an overrun. */
export function formatCountdown(remainingMs: number): string {
  const signedSeconds = Math.ceil(remainingMs / SECOND_MS)
  const seconds = Math.abs(signedSeconds)
  const sign = signedSeconds < 0 ? '+' : ''
  return `${sign}${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`
}

function omitSkipped(run: LiveRun, blocks: readonly Block[]): Block[] {
  return blocks.filter((block) => !getProgress(run, block.id).isSkipped)
}
