import type { MeetingRun, RunBlock } from '../../generated/api'
import { sumBy } from '../collections'
import { MIN_BLOCK_MINUTES } from '../limits'
import { calculateTotalMinutes } from '../meetings/schedule'
import { HOUR_MS, MINUTE_MS, SECOND_MS, type Timestamp } from '../time/localTime'
import { findCurrentIndex, getElapsedMs } from './liveRun'

const OFF_SCHEDULE_THRESHOLD_MS = HOUR_MS
const OVERDUE_THRESHOLD_MS = 2 * HOUR_MS

/** True if a start at `startAt` is so far from the plan that it may be practice. */
export function isOffSchedule(plannedStartAt: Timestamp, startAt: number): boolean {
  return Math.abs(startAt - Date.parse(plannedStartAt)) > OFF_SCHEDULE_THRESHOLD_MS
}

/** A run that started off schedule is measured from its actual start. */
export function calculatePlannedEnd({ blocks, plannedStartAt, startedAt }: MeetingRun): number {
  const baseline = isOffSchedule(plannedStartAt, Date.parse(startedAt)) ? startedAt : plannedStartAt
  return Date.parse(baseline) + calculateTotalMinutes(blocks) * MINUTE_MS
}

/** True if `now` is so long after the planned end that the meeting is assumed to be over. */
export function isOverdue(run: MeetingRun, now: number): boolean {
  return now - calculatePlannedEnd(run) > OVERDUE_THRESHOLD_MS
}

export function getAllottedMinutes({ addedMinutes, minutes }: RunBlock): number {
  return Math.max(minutes + addedMinutes, MIN_BLOCK_MINUTES)
}

/** Negative once the block has overrun. */
export function getRemainingMs(run: MeetingRun, block: RunBlock, now: number): number {
  return getAllottedMinutes(block) * MINUTE_MS - getElapsedMs(run, block, now)
}

/** Returns when the later block at `index` starts, if no block before it overruns any further. */
export function calculateProjectedStart(run: MeetingRun, index: number, now: number): number {
  const blocks = run.blocks.slice(findCurrentIndex(run), index).filter((block) => !block.isSkipped)
  return now + sumBy(blocks, (block) => Math.max(getRemainingMs(run, block, now), 0))
}

export function calculateProjectedEnd(run: MeetingRun, now: number): number {
  return calculateProjectedStart(run, run.blocks.length, now)
}

/** Returns how many minutes `endAt` falls after the planned end; negative when ahead. */
export function calculateMinutesBehind(run: MeetingRun, endAt: number): number {
  return Math.round((endAt - calculatePlannedEnd(run)) / MINUTE_MS)
}

export function getPace(minutesBehind: number): 'ahead' | 'behind' | 'onTime' {
  if (minutesBehind === 0) {
    return 'onTime'
  }
  return minutesBehind > 0 ? 'behind' : 'ahead'
}

/** Formats "8:17" or "2:05:00", or "+4:05" for an overrun. */
export function formatCountdown(remainingMs: number): string {
  const signedSeconds = Math.ceil(remainingMs / SECOND_MS)
  const seconds = Math.abs(signedSeconds)
  const sign = signedSeconds < 0 ? '+' : ''
  const minutes = Math.floor(seconds / 60)
  const padPart = (value: number): string => String(value % 60).padStart(2, '0')
  return minutes < 60
    ? `${sign}${minutes}:${padPart(seconds)}`
    : `${sign}${Math.floor(minutes / 60)}:${padPart(minutes)}:${padPart(seconds)}`
}
