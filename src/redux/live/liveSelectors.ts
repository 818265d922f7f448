import { createSelector } from '@reduxjs/toolkit'

import {
  applyPlan,
  calculateClockSkewMs,
  findCurrentIndex,
  type LiveSession,
  type Runner,
} from '../../domain/live/liveRun'
import { type FinishedRun, isFinished, listBlocksThatRan } from '../../domain/live/summary'
import { sortBlocks } from '../../domain/meetings/blocks'
import { isActiveMember } from '../../domain/members/memberList'
import { findRecords } from '../../domain/records/tables'
import type { Block, MeetingRun } from '../../generated/api'
import { selectMeetingBlocks } from '../meetings/meetingSelectors'
import { selectMembers } from '../members/memberSelectors'
import { selectActivePackId } from '../packs/packSelectors'
import { selectRecord, selectTables } from '../planning/planningSelectors'
import { selectUser } from '../session/sessionSlice'
import type { RootState } from '../types'

/** The values that mark a run as this phone's. */
export const selectOwnRunner = createSelector(
  [
    (state: RootState) => state.live.clockOffsetMs,
    (state: RootState) => state.settings.localProfile.id,
    (state: RootState) => selectUser(state)?.id ?? null,
  ],
  (clockOffsetMs, runnerDeviceId, runnerUserId): Runner => ({
    clockOffsetMs,
    runnerDeviceId,
    runnerUserId,
  }),
)

/** The unfinished run that this phone records. */
export const selectOwnRun = createSelector(
  [
    (state: RootState) => selectTables(state).meetingRun,
    (state: RootState) => state.settings.localProfile.id,
  ],
  (meetingRun, deviceId) =>
    findRecords({ meetingRun }, 'meetingRun', 'endedAt', null).find(
      ({ runnerDeviceId }) => runnerDeviceId === deviceId,
    ),
)

/** The run or practice that this phone controls. */
export function selectActiveRun(state: RootState): MeetingRun | undefined {
  return selectOwnRun(state) ?? state.live.practice?.run
}

export function selectFinishedRun(state: RootState, meetingId?: string): FinishedRun | undefined {
  const run = selectRecord(state, 'meetingRun', meetingId)
  return isFinished(run) ? run : undefined
}

/** Returns undefined if the meeting is not live. A recorded run takes precedence over practice. */
export function selectLiveRole(
  state: RootState,
  meetingId: string | undefined,
): LiveSession['role'] | undefined {
  const run = selectRecord(state, 'meetingRun', meetingId)
  if (run?.endedAt === null) {
    return run.runnerDeviceId === state.settings.localProfile.id ? 'runner' : 'follower'
  }
  return meetingId && state.live.practice?.run.meetingId === meetingId ? 'practice' : undefined
}

/** Takes `(state, meetingId)`. */
export const selectLiveSession = createSelector(
  [
    selectLiveRun,
    selectLiveRole,
    selectClockSkewMs,
    (state: RootState) => selectTables(state).block,
  ],
  (storedRun, role, clockSkewMs, block): LiveSession | undefined => {
    if (!storedRun || !role) {
      return undefined
    }
    const blocks = sortBlocks(findRecords({ block }, 'block', 'meetingId', storedRun.meetingId))
    const run = applyPlan(storedRun, blocks)
    const currentBlock = run.blocks[findCurrentIndex(run)]
    return currentBlock && { clockSkewMs, currentBlock, role, run }
  },
)

export function selectActiveSession(state: RootState): LiveSession | undefined {
  const run = selectActiveRun(state)
  return run && selectLiveSession(state, run.meetingId)
}

/** Returns a new array on each call, so use it with useShallowSelector. */
export function selectBlocksThatRan(state: RootState, meetingId: string): Block[] {
  const run = selectRecord(state, 'meetingRun', meetingId)
  return listBlocksThatRan(run, selectMeetingBlocks(state, meetingId))
}

/** Returns undefined for a user who is in none of this phone's member lists. */
export function selectRunnerName(state: RootState, userId: string | null): string | undefined {
  const user = selectUser(state)
  if (user?.id === userId) {
    return user.displayName
  }
  const members = Object.values(state.members.listsByPackId).flat()
  return members.find((member) => member.userId === userId)?.displayName
}

/** True if the active pack lists `userId` as a parent or a former member. */
export function selectHasRunnerLostAccess(state: RootState, userId: string | null): boolean {
  const packId = selectActivePackId(state)
  const members = packId
    ? selectMembers(state, packId).filter((member) => member.userId === userId)
    : []
  return (
    members.length > 0 &&
    !members.some((member) => isActiveMember(member) && member.role !== 'parent')
  )
}

function selectLiveRun(state: RootState, meetingId: string | undefined): MeetingRun | undefined {
  return selectLiveRole(state, meetingId) === 'practice'
    ? state.live.practice?.run
    : selectRecord(state, 'meetingRun', meetingId)
}

function selectClockSkewMs(state: RootState, meetingId: string | undefined): number {
  const run = selectLiveRun(state, meetingId)
  return run ? calculateClockSkewMs(run, selectOwnRunner(state)) : 0
}
