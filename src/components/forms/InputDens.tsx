import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { sortDens } from '../../domain/dens'
import { useAppSelector } from '../../redux/hooks'
import { selectDenChoices } from '../../redux/planning/planningSelectors'
import Chip from '../kit/Chip'
import ChipRow from '../kit/ChipRow'
import FormField from './FormField'
import { toggleSelection } from './toggleSelection'

type Props = {
  /** The label of the chip for an empty `value`. Defaults to "Whole pack". */
  emptyLabel?: string
  /** Dens to offer besides the ranks and those in the planning records. */
  extraChoices?: readonly string[]
  hint?: string
  label?: string
  onChange: (dens: string[]) => void
  value: readonly string[]
}

/** Selects any number of dens. An empty list means the whole pack. */
export default function InputDens(props: Props): React.ReactElement {
  const { t } = useTranslation()
  const { emptyLabel = t('calendar.wholePack'), label = t('calendar.dens') } = props
  const { extraChoices = [], hint, onChange, value } = props
  const knownDens = useAppSelector(selectDenChoices)
  const [initialDens] = useState(value)

  return (
    <FormField hint={hint} label={label}>
      <ChipRow flexWrap>
        <Chip
          isSelected={value.length === 0}
          label={emptyLabel}
          onPress={() => onChange([])}
          role="checkbox"
        />
        {sortDens([...knownDens, ...extraChoices, ...initialDens]).map((den) => (
          <Chip
            isSelected={value.includes(den)}
            key={den}
            label={den}
            onPress={() => onChange(sortDens(toggleSelection(value, den)))}
            role="checkbox"
          />
        ))}
      </ChipRow>
    </FormField>
  )
}
