import { useTranslation } from 'react-i18next'

import {
  getLocalStart,
  type LocalEventTimes,
  shiftLocalTimes,
} from '../../domain/calendar/eventTimes'
import { countMinutesBetween, type LocalDateTime } from '../../domain/time/localTime'
import { useServices } from '../../global/services/ServicesContext'
import { useAppSelector } from '../../redux/hooks'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import InputDateTime from '../forms/InputDateTime'
import AppText from '../kit/AppText'
import RowCheckbox from '../kit/RowCheckbox'

type Props = { error?: string; onChange: (times: LocalEventTimes) => void; value: LocalEventTimes }

/** Changing the start moves the end with it, which keeps the duration. */
export default function InputEventTimes(props: Props): React.ReactElement {
  const { error, onChange, value } = props
  const { t } = useTranslation()
  const deviceTimeZone = useServices().locale.getTimeZone()
  const timeZone = useAppSelector(selectTimeZone)

  function changeStart(change: Partial<LocalDateTime>): void {
    const start = getLocalStart(value)
    onChange(shiftLocalTimes(value, countMinutesBetween(start, { ...start, ...change })))
  }

  const startTimePart = {
    label: t('calendar.editor.startTime'),
    onChange: (time: string) => changeStart({ time }),
    value: value.startTime,
  }
  const endTimePart = {
    label: t('calendar.editor.endTime'),
    onChange: (endTime: string) => onChange({ ...value, endTime }),
    value: value.endTime,
  }
  return (
    <>
      <InputDateTime
        date={{
          label: t('calendar.editor.startDate'),
          onChange: (date) => changeStart({ date }),
          value: value.startDate,
        }}
        time={value.isAllDay ? undefined : startTimePart}
      />
      <InputDateTime
        date={{
          label: t('calendar.editor.endDate'),
          onChange: (endDate) => onChange({ ...value, endDate }),
          value: value.endDate,
        }}
        error={error}
        time={value.isAllDay ? undefined : endTimePart}
      />
      {!value.isAllDay && timeZone !== deviceTimeZone && (
        <AppText color="textMuted" variant="detail">
          {t('calendar.editor.timeZoneHint', { timeZone: timeZone.replaceAll('_', ' ') })}
        </AppText>
      )}
      <RowCheckbox
        isChecked={value.isAllDay}
        isOutlined
        onChange={(isAllDay) => onChange({ ...value, isAllDay })}
        title={t('calendar.allDay')}
      />
    </>
  )
}
