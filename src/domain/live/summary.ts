import type { Block } from '../../generated/api'
import { sumBy } from '../collections'
import type { ResolvedMeeting } from '../meetings/meeting'
import { calculateTotalMinutes } from '../meetings/schedule'
import {
  addMinutes,
  type ClockTime,
  convertToLocal,
  convertToTimestamp,
  MINUTE_MS,
  SECOND_MS,
} from '../time/localTime'
import { getProgress, isOffSchedule, type LiveRun } from './liveRun'

export type MeetingSummary = {
  /** False if the meeting was not run live. The other fields then repeat the plan. */
  isTimed: boolean
  /** All blocks, with `actualSeconds` null for those that were not run. */
  blocks: Block[]
  runBlocks: Block[]
  startTime: ClockTime
  endTime: ClockTime
  plannedMinutes: number
  actualMinutes: number
  /** Negative if the meeting ended early. */
  minutesLate: number
}

type Sources = {
  blocks: Block[]
  lastRun: LiveRun | null
  meeting: ResolvedMeeting
  timeZone: string
}

export function getActualSeconds(run: LiveRun, block: Block): number | null {
  const { elapsedMs } = getProgress(run, block.id)
  return elapsedMs > 0 ? Math.ceil(elapsedMs / SECOND_MS) : null
}

/** Summarizes this phone's last run of the meeting, or else the times stored with its blocks. */
export function summarizeMeeting({
  lastRun,
  meeting,
  timeZone,
  ...sources
}: Sources): MeetingSummary {
  const run = lastRun?.meetingId === meeting.id && lastRun.finishedAt !== null ? lastRun : null
  const blocks = sources.blocks.map((block) =>
    run ? { ...block, actualSeconds: getActualSeconds(run, block) } : block,
  )
  const timedBlocks = blocks.filter((block) => block.actualSeconds !== null)
  const plannedMinutes = calculateTotalMinutes(blocks)
  const finishedAt =
    run?.finishedAt ?? (meeting.completedAt ? Date.parse(meeting.completedAt) : null)
  if (finishedAt === null || timedBlocks.length === 0) {
    const { startTime } = meeting
    const endTime = addMinutes(startTime, plannedMinutes)
    return {
      isTimed: false,
      blocks,
      runBlocks: blocks,
      startTime,
      endTime,
      plannedMinutes,
      actualMinutes: plannedMinutes,
      minutesLate: 0,
    }
  }
  const startedAt =
    run?.startedAt ?? finishedAt - sumBy(blocks, (block) => block.actualSeconds ?? 0) * SECOND_MS
  const plannedStartAt = Date.parse(convertToTimestamp(meeting.date, meeting.startTime, timeZone))
  const baselineAt = isOffSchedule(plannedStartAt, startedAt) ? startedAt : plannedStartAt
  return {
    isTimed: true,
    blocks,
    runBlocks: timedBlocks,
    startTime: convertToLocal(startedAt, timeZone).time,
    endTime: convertToLocal(finishedAt, timeZone).time,
    plannedMinutes,
    actualMinutes: Math.round((finishedAt - startedAt) / MINUTE_MS),
    minutesLate: Math.round((finishedAt - baselineAt) / MINUTE_MS) - plannedMinutes,
  }
}
