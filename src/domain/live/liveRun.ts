import type { Block, MeetingRun, RunBlock } from '../../generated/api'
import { MAX_ADDED_MINUTES } from '../limits'
import type { Timestamp } from '../time/localTime'

export type Runner = Pick<MeetingRun, 'clockOffsetMs' | 'runnerDeviceId' | 'runnerUserId'>
type BlockProgress = Pick<RunBlock, 'addedMinutes' | 'elapsedMs' | 'isSkipped'>

/** An unfinished run as one phone sees it. */
export type LiveSession = {
  run: MeetingRun
  currentBlock: RunBlock
  role: 'follower' | 'practice' | 'runner'
  /** The runner's clock minus this phone's. */
  clockSkewMs: number
}

const NO_RUNNER: Runner = { clockOffsetMs: 0, runnerDeviceId: null, runnerUserId: null }
const NO_PROGRESS: BlockProgress = { addedMinutes: 0, elapsedMs: 0, isSkipped: false }

export function createRun(
  blocks: readonly [Block, ...Block[]],
  plannedStartAt: Timestamp,
  now: number,
): MeetingRun {
  const [{ id: currentBlockId, meetingId }] = blocks
  const startedAt = new Date(now).toISOString()
  return {
    ...NO_RUNNER,
    id: meetingId,
    meetingId,
    plannedStartAt,
    startedAt,
    updatedAt: startedAt,
    endedAt: null,
    isPaused: false,
    currentBlockId,
    blocks: blocks.map((block) => createRunBlock(block)),
  }
}

/**
 * Gives an unfinished run the plan's current blocks, with the times that they have used. A current
 * block that was deleted keeps its index until the run leaves it.
 */
export function applyPlan(run: MeetingRun, planBlocks: readonly Block[]): MeetingRun {
  const blocksById = new Map(run.blocks.map((block) => [block.id, block]))
  const blocks = planBlocks.map((block) => createRunBlock(block, blocksById.get(block.id)))
  const currentBlock = blocksById.get(run.currentBlockId)
  if (currentBlock && !blocks.some(({ id }) => id === currentBlock.id)) {
    const earlierIds = new Set(run.blocks.slice(0, findCurrentIndex(run)).map(({ id }) => id))
    blocks.splice(blocks.map(({ id }) => earlierIds.has(id)).lastIndexOf(true) + 1, 0, currentBlock)
  }
  return { ...run, blocks }
}

export function findCurrentIndex(run: MeetingRun): number {
  return run.blocks.findIndex(({ id }) => id === run.currentBlockId)
}

/** Omits skipped blocks. */
export function listLaterBlocks(run: MeetingRun): RunBlock[] {
  return run.blocks.slice(findCurrentIndex(run) + 1).filter(({ isSkipped }) => !isSkipped)
}

export function findPreviousBlock(run: MeetingRun): RunBlock | undefined {
  return run.blocks
    .slice(0, findCurrentIndex(run))
    .filter(({ isSkipped }) => !isSkipped)
    .at(-1)
}

export function getElapsedMs(run: MeetingRun, block: RunBlock, now: number): number {
  const isRunning = block.id === run.currentBlockId && !run.isPaused && run.endedAt === null
  return block.elapsedMs + (isRunning ? Math.max(now - Date.parse(run.updatedAt), 0) : 0)
}

/** Adds the time since the last step to the current block. Every step starts with this. */
export function advanceRun(run: MeetingRun, now: number): MeetingRun {
  const blocks = run.blocks.map((block) => ({ ...block, elapsedMs: getElapsedMs(run, block, now) }))
  return { ...run, blocks, updatedAt: new Date(now).toISOString() }
}

/** Makes `blockId` the running block, continuing from the time that it has already used. */
export function enterBlock(run: MeetingRun, blockId: string): MeetingRun {
  const unskippedRun = updateProgress(run, blockId, { isSkipped: false })
  return { ...unskippedRun, currentBlockId: blockId, isPaused: false }
}

/** Stays in the current block if it is the last. */
export function enterNextBlock(run: MeetingRun): MeetingRun {
  const [nextBlock] = listLaterBlocks(run)
  return nextBlock ? enterBlock(run, nextBlock.id) : run
}

export function skipBlock(run: MeetingRun, blockId: string): MeetingRun {
  const skippedRun = updateProgress(run, blockId, { isSkipped: true })
  return blockId === run.currentBlockId ? enterNextBlock(skippedRun) : skippedRun
}

/** Changes a block's length for this run only. Negative `minutes` shorten it. */
export function addBlockMinutes(run: MeetingRun, block: RunBlock, minutes: number): MeetingRun {
  const addedMinutes = Math.min(block.addedMinutes + minutes, MAX_ADDED_MINUTES)
  return updateProgress(run, block.id, { addedMinutes })
}

export function updateProgress(
  run: MeetingRun,
  blockId: string,
  progress: Partial<BlockProgress>,
): MeetingRun {
  const blocks = run.blocks.map((block) =>
    block.id === blockId ? { ...block, ...progress } : block,
  )
  return { ...run, blocks }
}

/** Returns the clock of the run's phone minus the clock of `viewer`. */
export function calculateClockSkewMs(run: MeetingRun, viewer: Runner): number {
  return run.runnerDeviceId === viewer.runnerDeviceId ? 0 : viewer.clockOffsetMs - run.clockOffsetMs
}

/** Continues a run, finished or not, on the phone of `runner`, whose clock shows `now`. */
export function transferRun(run: MeetingRun, runner: Runner, now: number): MeetingRun {
  return {
    ...advanceRun(run, now + calculateClockSkewMs(run, runner)),
    ...runner,
    updatedAt: new Date(now).toISOString(),
    endedAt: null,
  }
}

function createRunBlock(
  { id, minutes, presenter, title, type }: Block,
  { addedMinutes, elapsedMs, isSkipped }: BlockProgress = NO_PROGRESS,
): RunBlock {
  return { id, type, title, presenter, minutes, addedMinutes, elapsedMs, isSkipped }
}
