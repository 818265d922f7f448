import { sumBy } from '../../src/domain/collections'
import { createRun } from '../../src/domain/live/liveRun'
import type { FinishedRun } from '../../src/domain/live/summary'
import { MINUTE_MS, type Timestamp } from '../../src/domain/time/localTime'
import type { Block, MeetingRun } from '../../src/generated/api'

/** Returns a run that has just started on time, on another phone. `blocks` must not be empty. */
export function buildRun(blocks: readonly Block[], startedAt: Timestamp): MeetingRun {
  return createRun(blocks as [Block, ...Block[]], startedAt, Date.parse(startedAt))
}

/** In turn, the blocks take a minute less than planned, their planned time, and a minute more. */
export function buildFinishedRun(planBlocks: readonly Block[], startedAt: Timestamp): FinishedRun {
  const run = buildRun(planBlocks, startedAt)
  const blocks = run.blocks.map((block, index) => ({
    ...block,
    elapsedMs: (block.minutes + (index % 3) - 1) * MINUTE_MS,
  }))
  const endAt = Date.parse(startedAt) + sumBy(blocks, ({ elapsedMs }) => elapsedMs)
  const endedAt = new Date(endAt).toISOString()
  return { ...run, blocks, currentBlockId: blocks.at(-1)!.id, endedAt, updatedAt: endedAt }
}
