import type { ScoutAwards } from '../../domain/awards/awardList'
import { addDays, type LocalDate } from '../../domain/time/localTime'
import type { AwardItem } from '../../generated/api'
import { selectMeetings } from '../meetings/meetingSelectors'
import { selectRecord, selectRecordsBy } from '../planning/planningSelectors'
import type { RootState } from '../types'

// Shorter than a program year, because some recognitions are given again each year.
const DUPLICATE_WINDOW_DAYS = 120

export type AwardProgress = { givenCount: number; totalCount: number }

/** With `isPractice`, the practice's checkmarks take precedence over the saved ones. */
type CheckScope = { isPractice?: boolean }

// The selectors that return an array or object build a new one, so use useShallowSelector.

export function selectMeetingAwards(state: RootState, meetingId: string): AwardItem[] {
  return selectRecordsBy(state, 'awardItem', 'meetingId', meetingId)
}

export function selectScoutAwards(state: RootState, scoutId: string): AwardItem[] {
  return selectRecordsBy(state, 'awardItem', 'scoutId', scoutId)
}

export function selectPendingAwards(state: RootState, meetingId: string): AwardItem[] {
  return selectMeetingAwards(state, meetingId).filter(({ given }) => !given)
}

export function selectAwardProgress(
  state: RootState,
  meetingId: string,
  scope: CheckScope = {},
): AwardProgress {
  const awards = selectMeetingAwards(state, meetingId)
  const practiceChecks = selectPracticeChecks(state, scope)
  const givenAwards = awards.filter(({ given, id }) => practiceChecks?.[id] ?? given)
  return { givenCount: givenAwards.length, totalCount: awards.length }
}

export function selectGivenCount(
  state: RootState,
  awardIds: readonly string[],
  scope: CheckScope,
): number {
  const practiceChecks = selectPracticeChecks(state, scope)
  return awardIds.filter(
    (id) => practiceChecks?.[id] ?? selectRecord(state, 'awardItem', id)?.given,
  ).length
}

function selectPracticeChecks(
  state: RootState,
  { isPractice }: CheckScope,
): Record<string, boolean> | undefined {
  return isPractice ? state.live.practice?.givenByAwardId : undefined
}

export function selectAreAwardsGiven(
  state: RootState,
  awardIds: readonly string[],
  scope: CheckScope,
): boolean {
  return selectGivenCount(state, awardIds, scope) === awardIds.length
}

export function selectIsScoutAway(state: RootState, meetingId: string, scoutId: string): boolean {
  return selectRecord(state, 'meeting', meetingId)?.absentScoutIds.includes(scoutId) ?? false
}

export function selectPresentRecipients(
  state: RootState,
  meetingId: string,
  recipients: readonly ScoutAwards[],
): ScoutAwards[] {
  return recipients.filter(({ scout }) => !selectIsScoutAway(state, meetingId, scout.id))
}

/** Returns the awards of the meetings within DUPLICATE_WINDOW_DAYS of `date`. */
export function selectAwardsNearDate(state: RootState, date: LocalDate): AwardItem[] {
  const firstDate = addDays(date, -DUPLICATE_WINDOW_DAYS)
  const lastDate = addDays(date, DUPLICATE_WINDOW_DAYS)
  return selectMeetings(state)
    .filter((meeting) => meeting.date >= firstDate && meeting.date <= lastDate)
    .flatMap(({ id }) => selectMeetingAwards(state, id))
}
