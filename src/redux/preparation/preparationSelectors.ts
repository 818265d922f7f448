import { findLowerBound } from '../../domain/collections'
import { findDen } from '../../domain/dens/denDirectory'
import { compareMeetings, type ResolvedMeeting } from '../../domain/meetings/meeting'
import { isOnRoster } from '../../domain/progress/attendance'
import { selectDenDirectory } from '../dens/denSelectors'
import { selectMeetings } from '../meetings/meetingSelectors'
import { selectRecords } from '../planning/planningSelectors'
import type { RootState } from '../types'

/** Counts the scouts of the meeting's dens, or of the pack if it has none. */
export function selectMeetingScoutCount(
  state: RootState,
  { date, event }: ResolvedMeeting,
): number {
  const directory = selectDenDirectory(state)
  const isInvited = (denId: string | null): boolean =>
    event?.denIds.length
      ? denId !== null && event.denIds.includes(denId)
      : findDen(directory, denId, date)?.status !== 'ended'
  return selectRecords(state, 'scout').filter(
    (scout) => isOnRoster(scout, date) && isInvited(scout.denId),
  ).length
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
