import { type FieldValues, useController, type UseControllerProps } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import FormField from './FormField'
import InputStepper from './InputStepper'

type Props<Values extends FieldValues> = Pick<UseControllerProps<Values>, 'control' | 'name'> & {
  label: string
  max: number
  min: number
}

/** An InputStepper bound to a react-hook-form field, which must be from `min` to `max`. */
export default function FieldCount<Values extends FieldValues>(
  props: Props<Values>,
): React.ReactElement {
  const { control, label, max, min, name } = props
  const { t } = useTranslation()
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: (value: number) => value >= min && value <= max },
  })
  return (
    <FormField
      error={fieldState.invalid ? t('common.numberRange', { max, min }) : undefined}
      label={label}>
      <InputStepper
        isInvalid={fieldState.invalid}
        label={label}
        max={max}
        min={min}
        onChange={field.onChange}
        value={field.value}
      />
    </FormField>
  )
}
