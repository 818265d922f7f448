import { findLowerBound } from '../../domain/collections'
import { compareMeetings, type ResolvedMeeting } from '../../domain/meetings/meeting'
import { listInvitedScouts } from '../../domain/progress/wrapUp'
import { selectMeetings } from '../meetings/meetingSelectors'
import { selectProgressSource } from '../progress/progressSelectors'
import type { RootState } from '../types'

export function selectMeetingScoutCount(state: RootState, meeting: ResolvedMeeting): number {
  return listInvitedScouts(selectProgressSource(state), meeting).length
}

/** Returns the later meetings for the same dens that are neither done nor canceled. */
export function selectFollowingMeetings(
  state: RootState,
  meeting: ResolvedMeeting,
): ResolvedMeeting[] {
  const getDenKey = ({ event }: ResolvedMeeting): string => [...(event?.denIds ?? [])].sort().join()
  const meetings = selectMeetings(state)
  return meetings
    .slice(findLowerBound(meetings, (other) => compareMeetings(other, meeting) <= 0))
    .filter((other) => getDenKey(other) === getDenKey(meeting))
    .filter(({ completedAt, event }) => !completedAt && !event?.canceledAt)
}
