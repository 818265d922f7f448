import { convertToLocal, type LocalDateTime, MINUTE_MS } from '../../domain/time/localTime'
import { useAppSelector } from '../../redux/hooks'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import { useClockValue } from './useClockValue'

/** The current minute in the pack's time zone. */
export function useLocalNow(): LocalDateTime {
  const timeZone = useAppSelector(selectTimeZone)
  const minuteStartMs = useClockValue((nowMs) => nowMs - (nowMs % MINUTE_MS), MINUTE_MS)
  return convertToLocal(minuteStartMs, timeZone)
}
