import type { FieldValues, UseControllerProps } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { MAX_NAME_LENGTH } from '../../domain/limits'
import FieldText from '../forms/FieldText'

type Props<Values extends FieldValues> = Pick<UseControllerProps<Values>, 'control' | 'name'>

export default function FieldChecklistTitle<Values extends FieldValues>(
  props: Props<Values>,
): React.ReactElement {
  const { t } = useTranslation()
  return (
    <FieldText
      {...props}
      label={t('common.title')}
      maxLength={MAX_NAME_LENGTH}
      requiredMessage={t('checklists.titleRequired')}
      returnKeyType="done"
    />
  )
}
