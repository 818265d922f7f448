import { convertToLocal, type LocalDate, SECOND_MS } from '../../domain/time/localTime'
import { useAppSelector } from '../../redux/hooks'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import { useClockValue } from './useClockValue'

/** Today's date in the pack's time zone. */
export function useToday(): LocalDate {
  const timeZone = useAppSelector(selectTimeZone)
  return useClockValue((now) => convertToLocal(now, timeZone).date, 10 * SECOND_MS)
}
