import type { Block } from '../../generated/api'
import { MINUTE_MS } from '../time/localTime'

export type CueKind = 'oneMinute' | 'overrun'

export type BlockProgress = {
  /** Time spent in the block, excluding the interval that is running now. */
  elapsedMs: number
  /** Time added to, or cut from, the planned minutes for this run only. */
  addedMs: number
  isSkipped: boolean
  firedCues: CueKind[]
}

/** A meeting being run. All times are epoch milliseconds, so the run survives a restart. */
export type LiveRun = {
  meetingId: string
  currentBlockId: string
  startedAt: number
  /** The start that "ahead" and "behind" are measured from. */
  baselineAt: number
  /** True if the run started more than an hour from the planned time, as a rehearsal does. */
  isOffSchedule: boolean
  /** When the current interval began, or null while paused. */
  resumedAt: number | null
  finishedAt: number | null
  progress: Record<string, BlockProgress>
}

const OFF_SCHEDULE_THRESHOLD_MS = 60 * MINUTE_MS
const INITIAL_PROGRESS: BlockProgress = {
  elapsedMs: 0,
  addedMs: 0,
  isSkipped: false,
  firedCues: [],
}

export function isOffSchedule(plannedStartAt: number, startedAt: number): boolean {
  return Math.abs(startedAt - plannedStartAt) > OFF_SCHEDULE_THRESHOLD_MS
}

export function startRun(firstBlock: Block, plannedStartAt: number, now: number): LiveRun {
  return {
    meetingId: firstBlock.meetingId,
    currentBlockId: firstBlock.id,
    startedAt: now,
    baselineAt: isOffSchedule(plannedStartAt, now) ? now : plannedStartAt,
    isOffSchedule: isOffSchedule(plannedStartAt, now),
    resumedAt: now,
    finishedAt: null,
    progress: {},
  }
}

export function getProgress(run: LiveRun, blockId: string): BlockProgress {
  return run.progress[blockId] ?? INITIAL_PROGRESS
}

export function getElapsedMs(run: LiveRun, blockId: string, now: number): number {
  const runningMs = blockId === run.currentBlockId ? now - (run.resumedAt ?? now) : 0
  return getProgress(run, blockId).elapsedMs + Math.max(runningMs, 0)
}

export function pauseRun(run: LiveRun, now: number): LiveRun {
  const elapsedMs = getElapsedMs(run, run.currentBlockId, now)
  return { ...updateProgress(run, run.currentBlockId, { elapsedMs }), resumedAt: null }
}

/** Makes `blockId` the running block, continuing from the time that it has already used. */
export function enterBlock(run: LiveRun, blockId: string, now: number): LiveRun {
  const pausedRun = updateProgress(pauseRun(run, now), blockId, { isSkipped: false })
  return { ...pausedRun, currentBlockId: blockId, resumedAt: now }
}

export function addBlockTime(run: LiveRun, blockId: string, durationMs: number): LiveRun {
  return updateProgress(run, blockId, { addedMs: getProgress(run, blockId).addedMs + durationMs })
}

export function finishRun(run: LiveRun, now: number): LiveRun {
  return { ...pauseRun(run, now), finishedAt: now }
}

export function updateProgress(
  run: LiveRun,
  blockId: string,
  values: Partial<BlockProgress>,
): LiveRun {
  const progress = { ...run.progress, [blockId]: { ...getProgress(run, blockId), ...values } }
  return { ...run, progress }
}
