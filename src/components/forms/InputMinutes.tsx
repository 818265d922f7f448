import { useTranslation } from 'react-i18next'

import { MAX_BLOCK_MINUTES, MIN_BLOCK_MINUTES } from '../../domain/limits'
import { isValidBlockMinutes } from '../../domain/meetings/blocks'
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen'
import Chip from '../kit/Chip'
import ChipRow from '../kit/ChipRow'
import Row from '../kit/Row'
import FormField from './FormField'
import InputStepper from './InputStepper'

const PRESET_MINUTES = [5, 10, 15, 30]

type Props = { hint?: string; onChange: (minutes: number) => void; value: number }

export default function InputMinutes(props: Props): React.ReactElement {
  const { hint, onChange, value } = props
  const { t } = useTranslation()
  const label = t('meetings.block.minutes')
  const range = { min: MIN_BLOCK_MINUTES, max: MAX_BLOCK_MINUTES }
  const presets = useIsNarrowScreen() ? PRESET_MINUTES.slice(0, -1) : PRESET_MINUTES
  const isInvalid = !isValidBlockMinutes(value)
  return (
    <FormField
      error={isInvalid ? t('meetings.block.minutesRange', range) : undefined}
      hint={hint}
      label={label}>
      <Row flexWrap gap={0} justifyContent="space-between">
        <InputStepper
          {...range}
          isInvalid={isInvalid}
          label={label}
          onChange={onChange}
          value={value}
        />
        <ChipRow flexWrap>
          {presets.map((minutes) => (
            <Chip
              isSelected={minutes === value}
              key={minutes}
              label={String(minutes)}
              onPress={() => onChange(minutes)}
            />
          ))}
        </ChipRow>
      </Row>
    </FormField>
  )
}
