import { useTranslation } from 'react-i18next'

import {
  createRepeatRule,
  REPEAT_FREQUENCIES,
  type RepeatRule,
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
  onChange: (rule: RepeatRule) => void
  startDate: LocalDate
  value: RepeatRule
}

export default function InputRepeat(props: Props): React.ReactElement {
  const { error, onChange, startDate, value } = props
  const { t } = useTranslation()
  // Until a frequency is chosen, the rule's defaults follow the start date.
  const rule = value.frequency === 'never' ? createRepeatRule(startDate) : value
  return (
    <>
      <FormField label={t('calendar.repeat.label')}>
        <ChipRow flexWrap>
          {REPEAT_FREQUENCIES.map((frequency) => (
            <Chip
              isSelected={frequency === rule.frequency}
              key={frequency}
              label={t(`calendar.repeat.frequencies.${frequency}`)}
              onPress={() => onChange({ ...rule, frequency })}
            />
          ))}
        </ChipRow>
      </FormField>
      {rule.frequency === 'monthly' && (
        <FormField
          label={t('calendar.repeat.ordinalsLabel', {
            weekday: formatDate(startDate, 'longWeekday'),
          })}>
          <ChipRow>
            {WEEK_ORDINALS.map((ordinal) => (
              <Chip
                isSelected={rule.ordinals.includes(ordinal)}
                key={ordinal}
                label={t(`calendar.repeat.ordinals.${ordinal}`)}
                onPress={() =>
                  onChange({ ...rule, ordinals: toggleSelection(rule.ordinals, ordinal) })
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
            onChange: (untilDate) => onChange({ ...rule, untilDate }),
            value: rule.untilDate,
          }}
          error={error}
        />
      )}
    </>
  )
}
