import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { selectOwnDenIds } from '../../redux/home/homeSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectOwnRun } from '../../redux/live/liveSelectors'
import { selectMeeting, selectUpcomingMeetings } from '../../redux/meetings/meetingSelectors'
import { useToday } from '../hooks/useToday'

type HomeMeetings = {
  isRunning: boolean
  /**
   * The meeting that is running, else the next one. For a den leader, that is a meeting without a
   * den, and only if no meeting of their own is on an earlier date.
   */
  meeting: ResolvedMeeting | undefined
  /** The dens that the user leads, each with its next meeting. */
  ownDens: { denId: string; meeting: ResolvedMeeting | undefined }[]
}

export function useHomeMeetings(): HomeMeetings {
  const today = useToday()
  const runningMeeting = useAppSelector((state) =>
    selectMeeting(state, selectOwnRun(state)?.meetingId),
  )
  const meetings = useAppSelector((state) => selectUpcomingMeetings(state, today))
  const ownDens = useAppSelector((state) => selectOwnDenIds(state, today)).map((denId) => ({
    denId,
    meeting: meetings.find(({ event }) => event?.denIds.includes(denId)),
  }))
  const nextMeeting = meetings.find(({ date, event }) =>
    ownDens.every(({ meeting }) => !event?.denIds.length && (!meeting || date <= meeting.date)),
  )
  return {
    isRunning: runningMeeting !== undefined,
    meeting: runningMeeting ?? nextMeeting,
    ownDens,
  }
}
