import { useTranslation } from 'react-i18next'

import { MAX_NAME_LENGTH } from '../../domain/limits'
import FieldText from '../forms/FieldText'

/** The `displayName` field of the enclosing FormProvider. */
export default function FieldDisplayName(): React.ReactElement {
  const { t } = useTranslation()
  return (
    <FieldText
      autoCapitalize="words"
      autoComplete="name"
      hint={t('members.displayName.hint')}
      label={t('members.displayName.label')}
      maxLength={MAX_NAME_LENGTH}
      name="displayName"
      requiredMessage={t('members.displayName.required')}
      returnKeyType="done"
    />
  )
}
