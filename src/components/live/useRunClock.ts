import type { LiveSession } from '../../domain/live/liveRun'
import { SECOND_MS } from '../../domain/time/localTime'
import { useClockValue } from '../hooks/useClockValue'

/** Like useClockValue, with the time that the runner's phone shows. */
export function useRunClock<Value extends boolean | number | string | undefined>(
  { clockSkewMs }: LiveSession,
  getValue: (now: number) => Value,
  intervalMs = SECOND_MS,
): Value {
  return useClockValue((now) => getValue(now + clockSkewMs), intervalMs)
}
