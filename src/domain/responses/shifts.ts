import type { SignupSheet } from '../../generated/api'
import {
  convertToLocalTimes,
  type EventTimes,
  getLocalEnd,
  getLocalStart,
  isWithinOneDay,
} from '../calendar/eventTimes'
import { calculatePlanStart } from '../calendar/planTimes'
import { MAX_START_OFFSET_MINUTES } from '../limits'
import {
  type ClockTime,
  countMinutesBetween,
  DAY_MINUTES,
  type LocalDateTime,
  shiftLocalDateTime,
} from '../time/localTime'

const DEFAULT_SHIFT_MINUTES = 60
const ALL_DAY_START_OFFSET_MINUTES = 9 * 60
const SPLIT_MINUTES = [15, 30, 45, 60, 90, 120, 180]

/** A sheet's time in the pack's zone. It is derived from the event, so it moves with it. */
export type Shift = {
  start: LocalDateTime
  end: LocalDateTime
  /** False if the event lasts several days, or the shift is on another day. */
  isDateImplied: boolean
}

/** A shift as a sheet stores it. */
export type ShiftOffsets = { startOffsetMinutes: number; minutes: number }
export type SheetTimes = Pick<SignupSheet, keyof ShiftOffsets>

/** Returns null for a sheet that has no time. */
export function getShiftOffsets({ minutes, startOffsetMinutes }: SheetTimes): ShiftOffsets | null {
  return startOffsetMinutes === null ? null : { startOffsetMinutes, minutes }
}

export function calculateShift(offsets: ShiftOffsets, event: EventTimes, timeZone: string): Shift {
  const start = calculatePlanStart(event, offsets.startOffsetMinutes, timeZone)
  const { endDate, startDate } = convertToLocalTimes(event, timeZone)
  return {
    start,
    end: shiftLocalDateTime(start, offsets.minutes),
    isDateImplied: start.date === startDate && start.date === endDate,
  }
}

/** Covers the whole event, or its first hour if it is all-day or lasts several days. */
export function getDefaultShiftOffsets(event: EventTimes, timeZone: string): ShiftOffsets {
  const times = convertToLocalTimes(event, timeZone)
  const eventMinutes = countMinutesBetween(getLocalStart(times), getLocalEnd(times))
  return {
    startOffsetMinutes: event.isAllDay ? ALL_DAY_START_OFFSET_MINUTES : 0,
    minutes: isWithinOneDay(times) && eventMinutes > 0 ? eventMinutes : DEFAULT_SHIFT_MINUTES,
  }
}

/** Counts to the next occurrence of `time`, so a shift can pass midnight and lasts up to a day. */
export function countMinutesUntil(start: LocalDateTime, time: ClockTime): number {
  const minutes = countMinutesBetween(start, { date: start.date, time })
  return minutes > 0 ? minutes : minutes + DAY_MINUTES
}

export function isShiftInRange({ minutes, startOffsetMinutes }: ShiftOffsets): boolean {
  return Math.abs(startOffsetMinutes) + minutes <= MAX_START_OFFSET_MINUTES
}

/** The shift lengths, in minutes, that split `offsets` into at least two shifts. */
export function listSplitLengths(offsets: ShiftOffsets): number[] {
  return SPLIT_MINUTES.filter((length) => length < offsets.minutes)
}

/** Returns consecutive shifts of `shiftMinutes`. The last one takes the remainder. */
export function splitIntoShifts(offsets: ShiftOffsets, shiftMinutes: number): ShiftOffsets[] {
  const { minutes, startOffsetMinutes } = offsets
  return Array.from({ length: Math.ceil(minutes / shiftMinutes) }, (_value, index) => ({
    startOffsetMinutes: startOffsetMinutes + index * shiftMinutes,
    minutes: Math.min(shiftMinutes, minutes - index * shiftMinutes),
  }))
}

/** Back-to-back shifts do not overlap. */
export function areShiftsOverlapping(left: Shift, right: Shift): boolean {
  return !hasShiftEnded(left, right.start) && !hasShiftEnded(right, left.start)
}

export function hasShiftEnded({ end }: Shift, now: LocalDateTime): boolean {
  return end.date === now.date ? end.time <= now.time : end.date < now.date
}
