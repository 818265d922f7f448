import { useTranslation } from 'react-i18next'

import FormField from '../forms/FormField'
import Chip from '../kit/Chip'
import ChipRow from '../kit/ChipRow'
import type { LanguageChoice } from './useLanguageChoice'

type Props = LanguageChoice['inputProps']

export default function InputLanguageChoice(props: Props): React.ReactElement {
  const { onChange, options, value: selectedValue } = props
  const { t } = useTranslation()
  return (
    <FormField label={t('languages.title')}>
      <ChipRow>
        {options.map(({ label, value }) => (
          <Chip
            isSelected={value === selectedValue}
            key={value}
            label={label}
            onPress={() => onChange(value)}
          />
        ))}
      </ChipRow>
    </FormField>
  )
}
