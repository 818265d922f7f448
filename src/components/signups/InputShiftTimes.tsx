import { useTranslation } from 'react-i18next'

import type { EventTimes } from '../../domain/calendar/eventTimes'
import { calculateStartOffset } from '../../domain/calendar/planTimes'
import {
  calculateShift,
  countMinutesUntil,
  isShiftInRange,
  type ShiftOffsets,
} from '../../domain/responses/shifts'
import type { LocalDateTime } from '../../domain/time/localTime'
import { useAppSelector } from '../../redux/hooks'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import InputDateTime from '../forms/InputDateTime'

type Props = { event: EventTimes; onChange: (offsets: ShiftOffsets) => void; value: ShiftOffsets }

/** A shift's date and times. Moving the start keeps its length. */
export default function InputShiftTimes(props: Props): React.ReactElement {
  const { event, onChange, value } = props
  const { t } = useTranslation()
  const timeZone = useAppSelector(selectTimeZone)
  const { end, start } = calculateShift(value, event, timeZone)

  function changeStart(part: Partial<LocalDateTime>): void {
    const startOffsetMinutes = calculateStartOffset(event, { ...start, ...part }, timeZone)
    onChange({ ...value, startOffsetMinutes })
  }

  return (
    <InputDateTime
      date={{
        label: t('signups.shift.date'),
        onChange: (date) => changeStart({ date }),
        value: start.date,
      }}
      endTime={{
        label: t(end.date === start.date ? 'signups.shift.end' : 'signups.shift.endNextDay'),
        onChange: (time) => onChange({ ...value, minutes: countMinutesUntil(start, time) }),
        value: end.time,
      }}
      error={isShiftInRange(value) ? undefined : t('signups.shift.tooFar')}
      time={{
        label: t('signups.shift.start'),
        onChange: (time) => changeStart({ time }),
        value: start.time,
      }}
    />
  )
}
