import { useTranslation } from 'react-i18next'

import type { MeetingPattern } from '../../domain/calendar/meetingPattern'
import { WEEK_ORDINALS } from '../../domain/calendar/repeatRule'
import { formatWeekday } from '../../domain/time/formatting'
import InputWeekday from '../calendar/InputWeekday'
import FormField from '../forms/FormField'
import { toggleSelection } from '../forms/toggleSelection'
import Chip from '../kit/Chip'
import ChipRow from '../kit/ChipRow'

const FREQUENCIES = ['monthly', 'biweekly', 'weekly'] as const

type Props = { error?: string; onChange: (pattern: MeetingPattern) => void; value: MeetingPattern }

export default function InputPattern(props: Props): React.ReactElement {
  const { error, onChange, value } = props
  const { t } = useTranslation()
  const ordinalsLabel = t('calendar.repeat.ordinalsLabel', {
    weekday: formatWeekday(value.weekday, 'longWeekday'),
  })
  return (
    <>
      <InputWeekday
        label={t('yearPlan.form.weekday')}
        onChange={(weekday) => onChange({ ...value, weekday })}
        value={value.weekday}
      />
      <FormField label={t('yearPlan.form.frequency')}>
        <ChipRow flexWrap>
          {FREQUENCIES.map((frequency) => (
            <Chip
              isSelected={frequency === value.frequency}
              key={frequency}
              label={t(`yearPlan.form.frequencies.${frequency}`)}
              onPress={() => onChange({ ...value, frequency })}
            />
          ))}
        </ChipRow>
      </FormField>
      {value.frequency === 'monthly' && (
        <FormField error={error} label={ordinalsLabel}>
          <ChipRow flexWrap>
            {WEEK_ORDINALS.map((ordinal) => (
              <Chip
                isSelected={value.ordinals.includes(ordinal)}
                key={ordinal}
                label={t(`calendar.repeat.ordinals.${ordinal}`)}
                onPress={() =>
                  onChange({ ...value, ordinals: toggleSelection(value.ordinals, ordinal) })
                }
                role="checkbox"
              />
            ))}
          </ChipRow>
        </FormField>
      )}
    </>
  )
}
