import { convertToLocal, convertToTimestamp, type Timestamp } from '../../domain/time/localTime'
import { useAppSelector } from '../../redux/hooks'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import InputDateTime from '../forms/InputDateTime'

type Props = {
  dateLabel: string
  error?: string
  onChange: (value: Timestamp) => void
  timeLabel: string
  value: Timestamp
}

/** An instant, entered as a date and time in the pack's zone. */
export default function InputTimestamp(props: Props): React.ReactElement {
  const { dateLabel, error, onChange, timeLabel, value } = props
  const timeZone = useAppSelector(selectTimeZone)
  const { date, time } = convertToLocal(value, timeZone)
  return (
    <InputDateTime
      date={{
        label: dateLabel,
        onChange: (newDate) => onChange(convertToTimestamp(newDate, time, timeZone)),
        value: date,
      }}
      error={error}
      time={{
        label: timeLabel,
        onChange: (newTime) => onChange(convertToTimestamp(date, newTime, timeZone)),
        value: time,
      }}
    />
  )
}
