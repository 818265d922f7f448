import type { MeetingRun } from '../../generated/api'
import { sortBy, sumBy } from '../collections'
import { MINUTE_MS } from '../time/localTime'
import { advanceRun, updateProgress } from './liveRun'
import { type FinishedRun, getActualMinutes } from './summary'
import { calculatePlannedEnd, calculateProjectedEnd, isOverdue } from './timing'

/** `blockMinutes` has the actual minutes of each block of the run, with 0 if it did not run. */
export type RunCorrection = Pick<FinishedRun, 'endedAt' | 'startedAt'> & { blockMinutes: number[] }

/** `endAt` precedes the last step if the timer was left running, and then used again. */
export function finishRun(run: MeetingRun, endAt: number): FinishedRun {
  const startAt = Date.parse(run.startedAt)
  const durationMs = Math.max(endAt - startAt, 0)
  const endedAt = new Date(startAt + durationMs).toISOString()
  return { ...limitElapsedTime(advanceRun(run, endAt), durationMs), endedAt }
}

/** Returns the likely end of a meeting whose timer was left running. */
export function estimateEnd(run: MeetingRun): number {
  const projectedEnd = calculateProjectedEnd(run, Date.parse(run.updatedAt))
  return isOverdue(run, projectedEnd) ? calculatePlannedEnd(run) : projectedEnd
}

/** Returns why a run cannot have ended at `endedAt`, or undefined if it can. */
export function findEndError(
  { endedAt, startedAt }: Pick<FinishedRun, 'endedAt' | 'startedAt'>,
  now: number,
): 'endBeforeStart' | 'endInFuture' | undefined {
  if (Date.parse(endedAt) < Date.parse(startedAt)) {
    return 'endBeforeStart'
  }
  return Date.parse(endedAt) > now ? 'endInFuture' : undefined
}

/** A block whose minutes are unchanged keeps its exact time. */
export function correctRun(run: FinishedRun, correction: RunCorrection): FinishedRun {
  const { blockMinutes, endedAt, startedAt } = correction
  const blocks = run.blocks.map((block, index) => {
    const minutes = blockMinutes[index] ?? 0
    return minutes === getActualMinutes(block)
      ? block
      : { ...block, elapsedMs: minutes * MINUTE_MS, isSkipped: minutes === 0 }
  })
  return { ...run, blocks, endedAt, startedAt }
}

/** Takes the time that exceeds `durationMs` from the block with the longest overrun. */
function limitElapsedTime(run: MeetingRun, durationMs: number): MeetingRun {
  const excessMs = sumBy(run.blocks, ({ elapsedMs }) => elapsedMs) - durationMs
  const [block] = sortBy(run.blocks, ({ elapsedMs, minutes }) => minutes * MINUTE_MS - elapsedMs)
  return block && excessMs > 0
    ? updateProgress(run, block.id, { elapsedMs: Math.max(block.elapsedMs - excessMs, 0) })
    : run
}
