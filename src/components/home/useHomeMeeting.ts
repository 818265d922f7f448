import type { Meeting } from '../../generated/api'
import { useAppSelector } from '../../redux/hooks'
import { selectActiveRun } from '../../redux/live/liveSelectors'
import { selectNextMeeting } from '../../redux/meetings/meetingSelectors'
import { selectRecord } from '../../redux/planning/planningSelectors'
import { useToday } from '../hooks/useToday'

/** The meeting that is running, else the next one. */
export function useHomeMeeting(): { isRunning: boolean; meeting: Meeting | undefined } {
  const today = useToday()
  const runningMeeting = useAppSelector((state) =>
    selectRecord(state, 'meeting', selectActiveRun(state)?.meetingId),
  )
  const nextMeeting = useAppSelector((state) => selectNextMeeting(state, today))
  return { isRunning: runningMeeting !== undefined, meeting: runningMeeting ?? nextMeeting }
}
