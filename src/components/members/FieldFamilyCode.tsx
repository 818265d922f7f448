import { useState } from 'react'
import { useController, useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { INVITE_CODE_LENGTH } from '../../domain/limits'
import RowCheckbox from '../kit/RowCheckbox'
import InputFamilyCode from './InputFamilyCode'

type Values = { familyCode: string }

/** The `familyCode` field of the enclosing FormProvider, required once its box is checked. */
export default function FieldFamilyCode(): React.ReactElement {
  const { t } = useTranslation()
  const { getValues } = useFormContext<Values>()
  const [hasRelative, setHasRelative] = useState(getValues('familyCode') !== '')
  const { field, fieldState } = useController<Values>({
    name: 'familyCode',
    rules: {
      validate: (code) =>
        !hasRelative || code.length === INVITE_CODE_LENGTH || t('members.familyCode.incomplete'),
    },
  })

  function changeHasRelative(isChecked: boolean): void {
    setHasRelative(isChecked)
    field.onChange('')
  }

  return (
    <>
      <RowCheckbox
        detail={t('members.familyCode.hasRelativeDetail')}
        isChecked={hasRelative}
        isOutlined
        onChange={changeHasRelative}
        title={t('members.familyCode.hasRelative')}
      />
      {hasRelative && (
        <InputFamilyCode
          error={fieldState.error?.message}
          onChange={field.onChange}
          value={field.value}
        />
      )}
    </>
  )
}
