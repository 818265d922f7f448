import { useTranslation } from 'react-i18next'

import {
  createRepeatRule,
  REPEAT_FREQUENCIES,
  type RepeatChoices,
  WEEK_ORDINALS,
} from '../../domain/calendar/repeatRule'
import { formatDate } from '../../domain/time/formatting'
import type { LocalDate } from '../../domain/time/localTime'
import FormField from '../forms/FormField'
import InputDateTime from '../forms/InputDateTime'
import { toggleSelection } from '../forms/toggleSelection'
import Chip from '../kit/Chip'
import ChipRow from '../kit/ChipRow'

type Props = {
  error?: string
  onChange: (choices: RepeatChoices) => void
  startDate: LocalDate
  value: RepeatChoices
}

export default function InputRepeat(props: Props): React.ReactElement {
  const { error, onChange, startDate, value } = props
  const { t } = useTranslation()
  const rule = createRepeatRule(startDate, value)
  return (
    <>
      <FormField label={t('calendar.repeat.label')}>
        <ChipRow flexWrap>
          {REPEAT_FREQUENCIES.map((frequency) => (
            <Chip
              isSelected={frequency === rule.frequency}
              key={frequency}
              label={t(`calendar.repeat.frequencies.${frequency}`)}
              onPress={() => onChange({ ...value, frequency })}
            />
          ))}
        </ChipRow>
      </FormField>
      {rule.frequency === 'monthly' && (
        <FormField
          label={t('calendar.repeat.ordinalsLabel', {
            weekday: formatDate(startDate, 'longWeekday'),
          })}>
          <ChipRow flexWrap>
            {WEEK_ORDINALS.map((ordinal) => (
              <Chip
                isSelected={rule.ordinals.includes(ordinal)}
                key={ordinal}
                label={t(`calendar.repeat.ordinals.${ordinal}`)}
                onPress={() =>
                  onChange({ ...value, ordinals: toggleSelection(rule.ordinals, ordinal) })
                }
                role="checkbox"
              />
            ))}
          </ChipRow>
        </FormField>
      )}
      {rule.frequency !== 'never' && (
        <InputDateTime
          date={{
            label: t('calendar.repeat.until'),
            onChange: (untilDate) => onChange({ ...value, untilDate }),
            value: rule.untilDate,
          }}
          error={error}
        />
      )}
    </>
  )
}
