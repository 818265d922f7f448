import { useController, useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { MAX_NAME_LENGTH, MAX_PACK_NUMBER_LENGTH } from '../../domain/limits'
import type { PackRequest } from '../../generated/api'
import FieldText from '../forms/FieldText'
import InputTimeZone from './InputTimeZone'

type Props = { isNumberOptional?: boolean }

/** The `number`, `name` and `timeZone` fields of the enclosing FormProvider. */
export default function FieldsPackProfile(props: Props): React.ReactElement {
  const { t } = useTranslation()
  const { control } = useFormContext<PackRequest>()
  const { field: timeZoneField } = useController({ control, name: 'timeZone' })
  return (
    <>
      <FieldText
        control={control}
        inputMode="numeric"
        label={t('packs.number')}
        maxLength={MAX_PACK_NUMBER_LENGTH}
        name="number"
        requiredMessage={props.isNumberOptional ? undefined : t('packs.numberRequired')}
      />
      <FieldText
        autoCapitalize="words"
        control={control}
        hint={t('packs.nameHint')}
        label={t('packs.name')}
        maxLength={MAX_NAME_LENGTH}
        name="name"
        returnKeyType="done"
      />
      <InputTimeZone onChange={timeZoneField.onChange} value={timeZoneField.value} />
    </>
  )
}
