import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import {
  getLocalStart,
  type LocalEventTimes,
  shiftLocalTimes,
} from '../../domain/calendar/eventTimes'
import {
  countMinutesBetween,
  type LocalDate,
  type LocalDateTime,
} from '../../domain/time/localTime'
import { useServices } from '../../global/services/ServicesContext'
import { useAppSelector } from '../../redux/hooks'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import InputDateTime from '../forms/InputDateTime'
import AppText from '../kit/AppText'
import ButtonLink from '../kit/ButtonLink'
import Row from '../kit/Row'
import RowCheckbox from '../kit/RowCheckbox'

type Props = { error?: string; onChange: (times: LocalEventTimes) => void; value: LocalEventTimes }

/** Changing the start moves the end with it, which keeps the duration. */
export default function InputEventTimes(props: Props): React.ReactElement {
  const { error, onChange, value } = props
  const { t } = useTranslation()
  const deviceTimeZone = useServices().locale.getTimeZone()
  const timeZone = useAppSelector(selectTimeZone)
  // Once the user has opened or edited it, the end date stays visible even if it equals the start.
  const [isEndDateRequested, setIsEndDateRequested] = useState(false)
  const hasEndDate = isEndDateRequested || value.endDate !== value.startDate

  function changeStart(change: Partial<LocalDateTime>): void {
    const start = getLocalStart(value)
    onChange(shiftLocalTimes(value, countMinutesBetween(start, { ...start, ...change })))
  }

  function changeEndDate(endDate: LocalDate): void {
    setIsEndDateRequested(true)
    onChange({ ...value, endDate })
  }

  const timeParts = value.isAllDay
    ? undefined
    : {
        start: {
          label: t('calendar.editor.startTime'),
          onChange: (time: string) => changeStart({ time }),
          value: value.startTime,
        },
        end: {
          label: t('calendar.editor.endTime'),
          onChange: (endTime: string) => onChange({ ...value, endTime }),
          value: value.endTime,
        },
      }
  return (
    <>
      <InputDateTime
        date={{
          label: t(hasEndDate ? 'calendar.editor.startDate' : 'common.date'),
          onChange: (date) => changeStart({ date }),
          value: value.startDate,
        }}
        endTime={hasEndDate ? undefined : timeParts?.end}
        error={hasEndDate ? undefined : error}
        time={timeParts?.start}
      />
      {hasEndDate && (
        <InputDateTime
          date={{
            label: t('calendar.editor.endDate'),
            onChange: changeEndDate,
            value: value.endDate,
          }}
          error={error}
          time={timeParts?.end}
        />
      )}
      {!value.isAllDay && timeZone !== deviceTimeZone && (
        <AppText color="textMuted" variant="detail">
          {t('calendar.editor.timeZoneHint', { timeZone: timeZone.replaceAll('_', ' ') })}
        </AppText>
      )}
      <Row flexWrap gap={12}>
        <View style={styles.allDay}>
          <RowCheckbox
            isChecked={value.isAllDay}
            isOutlined
            onChange={(isAllDay) => onChange({ ...value, isAllDay })}
            title={t('calendar.allDay')}
          />
        </View>
        {!hasEndDate && (
          <ButtonLink
            icon={Plus}
            label={t('calendar.editor.addEndDate')}
            onPress={() => setIsEndDateRequested(true)}
          />
        )}
      </Row>
    </>
  )
}

const styles = StyleSheet.create({ allDay: { flexBasis: '50%', flexGrow: 1 } })
