import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { useAppSelector } from '../../redux/hooks'
import { selectActiveRun } from '../../redux/live/liveSelectors'
import { selectMeeting, selectNextMeeting } from '../../redux/meetings/meetingSelectors'
import { useToday } from '../hooks/useToday'

/** The meeting that is running, else the next one. */
export function useHomeMeeting(): { isRunning: boolean; meeting: ResolvedMeeting | undefined } {
  const today = useToday()
  const runningMeeting = useAppSelector((state) =>
    selectMeeting(state, selectActiveRun(state)?.meetingId),
  )
  const nextMeeting = useAppSelector((state) => selectNextMeeting(state, today))
  return { isRunning: runningMeeting !== undefined, meeting: runningMeeting ?? nextMeeting }
}
