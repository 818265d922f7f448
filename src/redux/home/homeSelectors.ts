import { createSelector } from '@reduxjs/toolkit'
import { shallowEqual } from 'react-redux'

import { findLowerBound } from '../../domain/collections'
import { listCurrentDenIds, listDens } from '../../domain/dens/denDirectory'
import { getProgramYearStart, getYearToPlan } from '../../domain/dens/programYear'
import { isPendingMeeting, type ResolvedMeeting, sortMeetings } from '../../domain/meetings/meeting'
import { needsWrapUp } from '../../domain/progress/wrapUp'
import { findRecords, listRecords } from '../../domain/records/tables'
import { findPackDen } from '../../domain/sync/moveMatches'
import { addDays, type LocalDate } from '../../domain/time/localTime'
import type { Pack, PendingAdmission } from '../../generated/api'
import { selectPendingAwards } from '../awards/awardSelectors'
import { selectChatOverview } from '../chat/chatSelectors'
import { selectDenDirectory } from '../dens/denSelectors'
import { selectOwnRun } from '../live/liveSelectors'
import { selectHasDenMet, selectMeetings } from '../meetings/meetingSelectors'
import { selectActiveMembership, selectActivePackId } from '../packs/packSelectors'
import {
  selectIsFirstPullPending,
  selectPackTables,
  selectRecords,
} from '../planning/planningSelectors'
import { selectProgressSource } from '../progress/progressSelectors'
import { selectPackResponses } from '../responses/responseSelectors'
import type { RootState } from '../types'

// Someone who plans for more dens than this leads the pack, not a den.
const MAX_INFERRED_DEN_COUNT = 2
// After this, only the den's page has the reminder.
const WRAP_UP_REMINDER_DAYS = 14
const SETUP_STEPS = ['year', 'calendar', 'scouts', 'families'] as const
export type SetupStep = (typeof SETUP_STEPS)[number]

const selectHasHeldMeeting = createSelector(
  [(state: RootState) => selectRecords(state, 'meeting')],
  (meetings) => meetings.some(({ completedAt }) => completedAt),
)

/** Returns a new array on each call, so use it with useShallowSelector. */
export function selectRemainingSetupSteps(state: RootState): SetupStep[] {
  const hasEvents = selectRecords(state, 'event').length > 0
  const isRemaining: Record<SetupStep, boolean> = {
    year: !hasEvents,
    calendar: !hasEvents,
    scouts: selectRecords(state, 'scout').length === 0,
    // Someone who has held a meeting without a pack is not asked again.
    families:
      selectActivePackId(state) === null
        ? !selectHasHeldMeeting(state)
        : selectPackResponses(state)?.households.length === 1,
  }
  return selectIsFirstPullPending(state) ? [] : SETUP_STEPS.filter((step) => isRemaining[step])
}

/**
 * Takes `(state, today)`. Returns the dens that the member leads or, without a pack, those that
 * have meetings on this phone. Dens that have ended are omitted.
 */
export const selectOwnDenIds = createSelector(
  [
    selectActiveMembership,
    selectMeetings,
    selectDenDirectory,
    (_state: RootState, today: LocalDate) => today,
  ],
  (membership, meetings, directory, today) => {
    const latestMeetings = membership ? [] : [...meetings].reverse()
    const candidateIds = membership?.ledDenIds ?? directory.dens.map(({ id }) => id)
    const denIds = listCurrentDenIds(directory, candidateIds, today).filter(
      (id) => membership ?? latestMeetings.some(({ event }) => event?.denIds.includes(id)),
    )
    const dens = listDens(directory, denIds, today)
    return membership || dens.length <= MAX_INFERRED_DEN_COUNT ? dens.map(({ id }) => id) : []
  },
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
)

/**
 * Takes `(state, today, skippedId)`. Returns the meetings that Home may show, in order: the next of
 * all, of the whole pack and of each own den. The array is the same until one of them changes.
 */
export const selectNextMeetings = createSelector(
  [
    selectMeetings,
    (state: RootState, today: LocalDate) => selectOwnDenIds(state, today),
    (_state: RootState, today: LocalDate) => today,
    (_state: RootState, _today: LocalDate, skippedId: string | undefined) => skippedId,
  ],
  (meetings, denIds, today, skippedId) => {
    const laterMeetings = meetings.slice(findLowerBound(meetings, ({ date }) => date < today))
    const isShown = (meeting: ResolvedMeeting): boolean =>
      isPendingMeeting(meeting) && meeting.id !== skippedId
    const nextMeetings = new Set([
      laterMeetings.find(isShown),
      laterMeetings.find((meeting) => !meeting.event?.denIds.length && isShown(meeting)),
      ...denIds.map((denId) =>
        laterMeetings.find((meeting) => meeting.event?.denIds.includes(denId) && isShown(meeting)),
      ),
    ])
    return sortMeetings([...nextMeetings].filter((meeting) => meeting !== undefined))
  },
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
)

/** False for someone who leads a den but not the pack. Their Home omits the pack's tasks. */
export function selectPlansForPack(state: RootState, today: LocalDate): boolean {
  return (
    selectActiveMembership(state)?.role === 'leader' || selectOwnDenIds(state, today).length === 0
  )
}

/** Returns a new array on each call, so use it with useShallowSelector. */
export function selectOwnAdmissions(state: RootState, today: LocalDate): PendingAdmission[] {
  return selectChatOverview(state).pendingAdmissions.filter(
    ({ denId }) =>
      selectPlansForPack(state, today) || selectOwnDenIds(state, today).includes(denId),
  )
}

export function selectHasLocalMeetings(state: RootState): boolean {
  return listRecords(selectPackTables(state, null), 'meeting').length > 0
}

/** The pack that is offered this phone's own plans. Its creator was asked on creating it. */
export function selectMoveTarget(state: RootState): Pack | undefined {
  const membership = selectActiveMembership(state)
  return membership?.role === 'coleader' && selectHasLocalMeetings(state)
    ? membership.pack
    : undefined
}

/**
 * Returns the pack's dens for which this phone's own records have a planned year, if they are few
 * enough to be one leader's own.
 */
export function selectPlannedDenIds(state: RootState, packId: string): string[] {
  const localTables = selectPackTables(state, null)
  const packDens = listRecords(localTables, 'den')
    .filter(({ id }) => findRecords(localTables, 'denAdventure', 'denId', id).length > 0)
    .flatMap((den) => findPackDen(localTables, selectPackTables(state, packId), den) ?? [])
    .filter(({ crossedOverOn }) => crossedOverOn === null)
  const denIds = [...new Set(packDens.map(({ id }) => id))]
  return denIds.length <= MAX_INFERRED_DEN_COUNT ? denIds : []
}

/** Returns the den's latest recent meeting that needs a wrap-up, unless its timer is running. */
export function selectMeetingToWrapUp(
  state: RootState,
  denId: string,
  today: LocalDate,
): ResolvedMeeting | undefined {
  return selectMeetingsToWrapUp(state, denId, today)[0]
}

/** Returns a recent pack meeting that has awards left, and is canceled or needs a wrap-up. */
export function selectMeetingWithPendingAwards(
  state: RootState,
  today: LocalDate,
): ResolvedMeeting | undefined {
  const canceledMeetings = selectRecentMeetings(state, null, today).filter(
    ({ event }) => event?.canceledAt,
  )
  return [...selectMeetingsToWrapUp(state, null, today), ...canceledMeetings].find(
    ({ id }) => selectPendingAwards(state, id).length > 0,
  )
}

/** True if the den has met in the year that Home would plan. */
export function selectHasDenMetThisYear(
  state: RootState,
  denId: string,
  today: LocalDate,
): boolean {
  const { yearStartMonth } = selectDenDirectory(state)
  const yearStart = getProgramYearStart(getYearToPlan(today), yearStartMonth)
  return selectHasDenMet(state, denId, yearStart, addDays(today, 1))
}

function selectMeetingsToWrapUp(
  state: RootState,
  denId: string | null,
  today: LocalDate,
): ResolvedMeeting[] {
  const runningMeetingId = selectOwnRun(state)?.meetingId
  const source = selectProgressSource(state)
  return selectRecentMeetings(state, denId, today).filter(
    (meeting) => meeting.id !== runningMeetingId && needsWrapUp(source, meeting, today),
  )
}

/**
 * Takes `(state, denId, today)`, with a null `denId` for the whole pack. Latest first. A meeting can
 * be completed before its date.
 */
const selectRecentMeetings = createSelector(
  [
    selectMeetings,
    (_state: RootState, denId: string | null) => denId,
    (_state: RootState, _denId: string | null, today: LocalDate) => today,
  ],
  (meetings, denId, today) => {
    const firstDate = addDays(today, -WRAP_UP_REMINDER_DAYS)
    const lastDate = addDays(today, WRAP_UP_REMINDER_DAYS)
    return meetings
      .slice(
        findLowerBound(meetings, ({ date }) => date < firstDate),
        findLowerBound(meetings, ({ date }) => date <= lastDate),
      )
      .filter(({ event }) => (denId ? event?.denIds.includes(denId) : !event?.denIds.length))
      .reverse()
  },
)
