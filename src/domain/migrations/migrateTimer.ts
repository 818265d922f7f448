import type { MeetingRun, RunBlock } from '../../generated/api'
import { MIN_BLOCK_MINUTES } from '../limits'
import { MINUTE_MS } from '../time/localTime'
import type { StoredState } from './StoredState'

/** Version 1 kept its run on the phone, with times in epoch milliseconds. */
type StoredTimer = {
  meetingId: string
  currentBlockId: string
  startedAt: number
  baselineAt: number
  isOffSchedule: boolean
  resumedAt: number | null
  finishedAt: number | null
  progress: Record<string, { addedMs: number; elapsedMs: number; isSkipped: boolean }>
}

type TimerSlices = { live: { run: StoredTimer | null }; session: { user: { id: string } | null } }

/** A timer that started far from its planned time continues as practice. */
export function migrateTimer(state: StoredState, nowMs: number): StoredState {
  const run = readTimer(state, nowMs, { isOffSchedule: true })
  return { ...state, live: { practice: run ? { givenByAwardId: {}, run } : null } }
}

/** Returns the unfinished timer of that kind as a run, which applyPlan completes. */
export function readTimer(
  state: StoredState,
  nowMs: number,
  { isOffSchedule }: Pick<StoredTimer, 'isOffSchedule'>,
): MeetingRun | undefined {
  const { live, session } = state as StoredState & TimerSlices
  const timer = live.run
  if (timer?.finishedAt !== null || timer.isOffSchedule !== isOffSchedule) {
    return undefined
  }
  return {
    id: timer.meetingId,
    meetingId: timer.meetingId,
    runnerUserId: session.user?.id ?? null,
    runnerDeviceId: state.settings.localProfile.id || null,
    clockOffsetMs: 0,
    plannedStartAt: new Date(timer.baselineAt).toISOString(),
    startedAt: new Date(timer.startedAt).toISOString(),
    updatedAt: new Date(timer.resumedAt ?? nowMs).toISOString(),
    endedAt: null,
    isPaused: timer.resumedAt === null,
    currentBlockId: timer.currentBlockId,
    blocks: Object.entries(timer.progress).map(
      ([id, { addedMs, elapsedMs, isSkipped }]): RunBlock => ({
        id,
        type: 'other',
        title: '…',
        presenter: '',
        minutes: MIN_BLOCK_MINUTES,
        addedMinutes: addedMs / MINUTE_MS,
        elapsedMs,
        isSkipped,
      }),
    ),
  }
}
