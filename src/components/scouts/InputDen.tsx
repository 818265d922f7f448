import { useTranslation } from 'react-i18next'

import { MAX_DEN_LENGTH } from '../../domain/limits'
import { useAppSelector } from '../../redux/hooks'
import { selectDenChoices } from '../../redux/planning/planningSelectors'
import InputSuggested from '../forms/InputSuggested'

type Props = { onChange: (den: string) => void; value: string }

export default function InputDen(props: Props): React.ReactElement {
  const { t } = useTranslation()
  const dens = useAppSelector(selectDenChoices)
  return (
    <InputSuggested
      // InputSuggested reads `suggestions` once, so a newly saved den remounts it.
      key={dens.length}
      {...props}
      label={t('scouts.form.den')}
      maxLength={MAX_DEN_LENGTH}
      otherLabel={t('scouts.form.otherDen')}
      suggestions={dens}
    />
  )
}
