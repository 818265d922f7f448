import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { MAX_PHONE_NUMBER_LENGTH } from '../../domain/limits'
import { isPhoneNumberValid, normalizePhoneNumber } from '../../domain/members/phoneNumber'
import InputText from '../forms/InputText'

type Props = {
  /** False when a leader enters another family's number. */
  isOwnNumber: boolean
  onChange: (phoneNumber: string) => void
  value: string
}

export default function InputPhoneNumber(props: Props): React.ReactElement {
  const { isOwnNumber, onChange, value } = props
  const { t } = useTranslation()
  const [isFocused, setIsFocused] = useState(false)
  return (
    <InputText
      autoComplete={isOwnNumber ? 'tel' : 'off'}
      error={isFocused || isPhoneNumberValid(value) ? undefined : t('members.phone.invalid')}
      hint={t(isOwnNumber ? 'members.phone.ownHint' : 'members.phone.hint')}
      inputMode="tel"
      label={t('members.phone.label')}
      maxLength={MAX_PHONE_NUMBER_LENGTH}
      onBlur={() => setIsFocused(false)}
      onChangeText={(text) => onChange(normalizePhoneNumber(text))}
      onFocus={() => setIsFocused(true)}
      returnKeyType="done"
      value={value}
    />
  )
}
