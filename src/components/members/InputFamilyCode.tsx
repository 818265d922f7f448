import { useTranslation } from 'react-i18next'

import { normalizeFamilyCode } from '../../domain/packs/inviteCode'
import FormField from '../forms/FormField'
import InputInviteCode from '../forms/InputInviteCode'

type Props = { error?: string; onChange: (code: string) => void; value: string }

export default function InputFamilyCode(props: Props): React.ReactElement {
  const { error, onChange, value } = props
  const { t } = useTranslation()
  const label = t('members.familyCode.label')
  return (
    <FormField error={error} hint={t('members.familyCode.hint')} label={label}>
      <InputInviteCode
        autoFocus
        isInvalid={error !== undefined}
        label={label}
        normalizeCode={normalizeFamilyCode}
        onChange={onChange}
        value={value}
      />
    </FormField>
  )
}
