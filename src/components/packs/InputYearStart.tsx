import { useTranslation } from 'react-i18next'

import { YEAR_START_MONTHS } from '../../domain/dens/programYear'
import type { YearStartMonth } from '../../generated/api'
import FormField from '../forms/FormField'
import Chip from '../kit/Chip'
import ChipRow from '../kit/ChipRow'

type Props = { onChange: (month: YearStartMonth) => void; value: YearStartMonth }

export default function InputYearStart(props: Props): React.ReactElement {
  const { onChange, value } = props
  const { t } = useTranslation()
  return (
    <FormField hint={t('dens.yearStart.hint')} label={t('dens.yearStart.label')}>
      <ChipRow flexWrap>
        {YEAR_START_MONTHS.map((month) => (
          <Chip
            isSelected={month === value}
            key={month}
            label={t(`dens.yearStart.months.${month}`)}
            onPress={() => onChange(month)}
          />
        ))}
      </ChipRow>
    </FormField>
  )
}
