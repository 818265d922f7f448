import { useTranslation } from 'react-i18next'

import { INVITE_CODE_LENGTH } from '../../domain/limits'
import { normalizeFamilyCode } from '../../domain/packs/inviteCode'
import FormField from '../forms/FormField'
import InputInviteCode from '../forms/InputInviteCode'

type Props = { error?: string; onChange: (code: string) => void; value: string }

export default function InputFamilyCode(props: Props): React.ReactElement {
  const { error, onChange, value } = props
  const { t } = useTranslation()
  const label = t('members.familyCode.label')
  const isComplete = value.length === INVITE_CODE_LENGTH
  return (
    <FormField
      error={error}
      hint={t(isComplete ? 'members.familyCode.effect' : 'members.familyCode.hint')}
      label={label}>
      <InputInviteCode
        autoFocus={value === ''}
        isInvalid={error !== undefined}
        label={label}
        onChangeText={(text) => onChange(normalizeFamilyCode(text))}
        value={value}
      />
    </FormField>
  )
}
