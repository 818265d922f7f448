import { formatDate } from '../../domain/time/formatting'
import { convertToLocal, type Timestamp } from '../../domain/time/localTime'
import { useAppSelector } from '../../redux/hooks'
import { useClockFormat } from '../hooks/useClockFormat'

/** Returns a function that formats a date and time in the zone of this phone's own records. */
export function useFormatTimestamp(): (timestamp: Timestamp) => string {
  const { formatTime } = useClockFormat()
  const timeZone = useAppSelector((state) => state.settings.localProfile.timeZone)
  return (timestamp) => {
    const { date, time } = convertToLocal(timestamp, timeZone)
    return `${formatDate(date, 'full')}, ${formatTime(time)}`
  }
}
