import type { Meeting } from '../../generated/api'
import { createComparator } from '../collections'
import type { LocalDate } from '../time/localTime'

export type MeetingStatus = 'done' | 'draft' | 'published'
export type MeetingDetails = Pick<Meeting, 'date' | 'eventId' | 'startTime' | 'title'>

export function getMeetingStatus(meeting: Meeting): MeetingStatus {
  if (meeting.completedAt) {
    return 'done'
  }
  return meeting.publishedAt ? 'published' : 'draft'
}

export function isUpcomingMeeting(meeting: Meeting, today: LocalDate): boolean {
  return meeting.date >= today && !meeting.completedAt
}

export const compareMeetings = createComparator<Meeting>(
  (meeting) => meeting.date,
  (meeting) => meeting.startTime,
  (meeting) => meeting.id,
)

export function sortMeetings(meetings: readonly Meeting[]): Meeting[] {
  return [...meetings].sort(compareMeetings)
}
