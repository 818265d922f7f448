import type { MeetingRun, RunBlock } from '../../generated/api'
import { calculateTotalMinutes } from '../meetings/schedule'
import { MINUTE_MS, SECOND_MS, type Timestamp } from '../time/localTime'
import { findCurrentIndex } from './liveRun'
import { calculateMinutesBehind } from './timing'

export type FinishedRun = MeetingRun & { endedAt: Timestamp }

type RunSummary = {
  plannedMinutes: number
  actualMinutes: number
  /** Negative if the meeting ended early. */
  minutesLate: number
}

const MIN_RUN_DURATION_MS = 15 * SECOND_MS

export function isFinished(run: MeetingRun | undefined): run is FinishedRun {
  return Boolean(run?.endedAt)
}

export function didBlockRun({ elapsedMs, isSkipped }: RunBlock): boolean {
  return !isSkipped && elapsedMs >= MIN_RUN_DURATION_MS
}

/** Returns 0 only for a block that did not run. */
export function getActualMinutes(block: RunBlock): number {
  return didBlockRun(block) ? Math.max(Math.round(block.elapsedMs / MINUTE_MS), 1) : 0
}

/**
 * Returns those of a meeting's `blocks` that ran. Without a run, all count. If the run was never
 * finished, so do the blocks that it had neither skipped nor passed.
 */
export function listBlocksThatRan<Block extends { id: string }>(
  run: MeetingRun | undefined,
  blocks: readonly Block[],
): Block[] {
  if (isFinished(run)) {
    const ids = new Set(run.blocks.filter(didBlockRun).map(({ id }) => id))
    return blocks.filter(({ id }) => ids.has(id))
  }
  const omittedBlocks = run?.blocks.filter((block, index) =>
    index < findCurrentIndex(run) ? !didBlockRun(block) : block.isSkipped,
  )
  const omittedIds = new Set(omittedBlocks?.map(({ id }) => id))
  return blocks.filter(({ id }) => !omittedIds.has(id))
}

export function summarizeRun(run: FinishedRun): RunSummary {
  const endAt = Date.parse(run.endedAt)
  return {
    plannedMinutes: calculateTotalMinutes(run.blocks),
    actualMinutes: Math.round((endAt - Date.parse(run.startedAt)) / MINUTE_MS),
    minutesLate: calculateMinutesBehind(run, endAt),
  }
}
