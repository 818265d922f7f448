import type { LiveRun } from '../../domain/live/liveRun'
import { calculateMinutesBehind, calculateProjectedEnd } from '../../domain/live/timing'
import { calculateTotalMinutes } from '../../domain/meetings/schedule'
import { addMinutes, type ClockTime, convertToLocal, SECOND_MS } from '../../domain/time/localTime'
import type { Block } from '../../generated/api'
import { useAppSelector } from '../../redux/hooks'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import { useClockValue } from '../hooks/useClockValue'

/** Renders its component only when the projection moves by a minute. */
export function useProjection(
  run: LiveRun,
  blocks: readonly Block[],
): { endTime: ClockTime; minutesBehind: number } {
  const timeZone = useAppSelector(selectTimeZone)
  const minutesBehind = useClockValue(
    (now) => calculateMinutesBehind(run, blocks, calculateProjectedEnd(run, blocks, now)),
    SECOND_MS,
  )
  const baselineTime = convertToLocal(run.baselineAt, timeZone).time
  return {
    endTime: addMinutes(baselineTime, calculateTotalMinutes(blocks) + minutesBehind),
    minutesBehind,
  }
}
