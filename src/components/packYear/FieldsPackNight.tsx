import { useTranslation } from 'react-i18next'

import { WEEK_ORDINALS } from '../../domain/calendar/repeatRule'
import type { StarterSettings } from '../../domain/packYear/starterYear'
import { formatWeekday } from '../../domain/time/formatting'
import InputLocation from '../calendar/InputLocation'
import InputWeekday from '../calendar/InputWeekday'
import FormField from '../forms/FormField'
import InputDateTime from '../forms/InputDateTime'
import Chip from '../kit/Chip'
import ChipRow from '../kit/ChipRow'

type Props = { onChange: (settings: StarterSettings) => void; value: StarterSettings }

export default function FieldsPackNight(props: Props): React.ReactElement {
  const { onChange, value } = props
  const { t } = useTranslation()
  const weekdayName = formatWeekday(value.weekday, 'longWeekday')
  return (
    <>
      <InputWeekday
        label={t('packYear.starter.weekday')}
        onChange={(weekday) => onChange({ ...value, weekday })}
        value={value.weekday}
      />
      <FormField label={t('packYear.starter.ordinal', { weekday: weekdayName })}>
        <ChipRow flexWrap>
          {WEEK_ORDINALS.map((ordinal) => (
            <Chip
              isSelected={ordinal === value.ordinal}
              key={ordinal}
              label={t(`calendar.repeat.ordinals.${ordinal}`)}
              onPress={() => onChange({ ...value, ordinal })}
            />
          ))}
        </ChipRow>
      </FormField>
      <InputDateTime
        time={{
          label: t('calendar.editor.startTime'),
          onChange: (startTime) => onChange({ ...value, startTime }),
          value: value.startTime,
        }}
      />
      <InputLocation
        onChange={(location) => onChange({ ...value, location })}
        value={value.location}
      />
    </>
  )
}
