import { type FieldValues, useController, type UseControllerProps } from 'react-hook-form'

import InputText, { type InputTextProps } from './InputText'

type Props<Values extends FieldValues> = InputTextProps &
  Pick<UseControllerProps<Values>, 'control' | 'name'> & {
    /** Makes the field required, with this error for empty or blank text. */
    requiredMessage?: string
  }

/** An InputText bound to a react-hook-form field. */
export default function FieldText<Values extends FieldValues>(
  props: Props<Values>,
): React.ReactElement {
  const { control, name, requiredMessage, ...inputProps } = props
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: (text: string) => (text.trim() === '' ? requiredMessage : undefined) },
  })
  return (
    <InputText
      error={fieldState.error?.message}
      onBlur={field.onBlur}
      onChangeText={field.onChange}
      ref={field.ref}
      value={field.value}
      {...inputProps}
    />
  )
}
