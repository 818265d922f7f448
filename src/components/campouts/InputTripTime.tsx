import { useTranslation } from 'react-i18next'

import { convertToLocal, convertToTimestamp, type Timestamp } from '../../domain/time/localTime'
import { useAppSelector } from '../../redux/hooks'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import InputDateTime from '../forms/InputDateTime'

type Props = {
  error?: string
  kind: 'departure' | 'return'
  onChange: (value: Timestamp) => void
  value: Timestamp
}

/** Edits a timestamp as a date and a time in the pack's zone. */
export default function InputTripTime(props: Props): React.ReactElement {
  const { error, kind, onChange, value } = props
  const { t } = useTranslation()
  const timeZone = useAppSelector(selectTimeZone)
  const { date, time } = convertToLocal(value, timeZone)
  return (
    <InputDateTime
      date={{
        label: t(`campouts.tour.${kind}Date`),
        onChange: (newDate) => onChange(convertToTimestamp(newDate, time, timeZone)),
        value: date,
      }}
      error={error}
      time={{
        label: t(`campouts.tour.${kind}Time`),
        onChange: (newTime) => onChange(convertToTimestamp(date, newTime, timeZone)),
        value: time,
      }}
    />
  )
}
