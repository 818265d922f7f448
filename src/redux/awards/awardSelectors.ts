import { isUpcomingMeeting, type ResolvedMeeting } from '../../domain/meetings/meeting'
import { addDays, type LocalDate } from '../../domain/time/localTime'
import type { AwardItem } from '../../generated/api'
import { selectMeetings } from '../meetings/meetingSelectors'
import { selectRecord, selectRecordsBy } from '../planning/planningSelectors'
import type { RootState } from '../types'

// Shorter than a program year, because Bobcat and several electives are earned again each year.
const DUPLICATE_WINDOW_DAYS = 120

export type AwardProgress = { givenCount: number; totalCount: number }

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

export function selectAwardProgress(state: RootState, meetingId: string): AwardProgress {
  const awards = selectMeetingAwards(state, meetingId)
  return { givenCount: awards.filter(({ given }) => given).length, totalCount: awards.length }
}

/** Returns the awards of the meetings within DUPLICATE_WINDOW_DAYS of `date`. */
export function selectAwardsNearDate(state: RootState, date: LocalDate): AwardItem[] {
  const firstDate = addDays(date, -DUPLICATE_WINDOW_DAYS)
  const lastDate = addDays(date, DUPLICATE_WINDOW_DAYS)
  return selectMeetings(state)
    .filter((meeting) => meeting.date >= firstDate && meeting.date <= lastDate)
    .flatMap(({ id }) => selectMeetingAwards(state, id))
}

/**
 * Returns the upcoming meetings that can take over the pending awards of `source`. The first is the
 * earliest that includes the den of every recipient, if there is one; the rest are in date order.
 */
export function selectCarryOverTargets(
  state: RootState,
  source: ResolvedMeeting,
  today: LocalDate,
): ResolvedMeeting[] {
  const meetings = selectMeetings(state).filter(
    (meeting) =>
      meeting.id !== source.id && meeting.date >= source.date && isUpcomingMeeting(meeting, today),
  )
  const recipientDenIds = selectPendingAwards(state, source.id).map(
    ({ scoutId }) => selectRecord(state, 'scout', scoutId)?.denId ?? '',
  )
  const preferred = meetings.find(({ event }) => {
    const denIds = event?.denIds ?? []
    return denIds.length === 0 || recipientDenIds.every((denId) => denIds.includes(denId))
  })
  return preferred ? [preferred, ...meetings.filter((meeting) => meeting !== preferred)] : meetings
}
