import type { LiveSession } from '../../domain/live/liveRun'
import {
  calculateMinutesBehind,
  calculatePlannedEnd,
  calculateProjectedEnd,
} from '../../domain/live/timing'
import { type ClockTime, convertToLocal, MINUTE_MS } from '../../domain/time/localTime'
import { useAppSelector } from '../../redux/hooks'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import { useRunClock } from './useRunClock'

/** Renders its component only when the projection moves by a minute. */
export function useProjection(session: LiveSession): { endTime: ClockTime; minutesBehind: number } {
  const { run } = session
  const timeZone = useAppSelector(selectTimeZone)
  const minutesBehind = useRunClock(session, (now) =>
    calculateMinutesBehind(run, calculateProjectedEnd(run, now)),
  )
  const endAt = calculatePlannedEnd(run) + minutesBehind * MINUTE_MS
  return { endTime: convertToLocal(endAt, timeZone).time, minutesBehind }
}
