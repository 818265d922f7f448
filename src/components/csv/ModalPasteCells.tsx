import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import FieldText from '../forms/FieldText'
import ButtonAction from '../kit/ButtonAction'
import ModalForm from '../sheets/ModalForm'
import { getCsvErrorMessage } from './getCsvErrorMessage'

export type SheetKind = 'awards' | 'scouts'

type Props = {
  initialText: string
  kind: SheetKind
  onClose: () => void
  /** If it throws, the sheet stays open with the error. */
  onSubmit: (text: string) => void
}

export default function ModalPasteCells(props: Props): React.ReactElement {
  const { initialText, kind, onClose, onSubmit } = props
  const { t } = useTranslation()
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { text: initialText },
  })

  const submitForm = handleSubmit(({ text }) => {
    try {
      onSubmit(text)
      onClose()
    } catch (error) {
      setError('text', { message: getCsvErrorMessage(error) })
    }
  })

  return (
    <ModalForm
      footer={<ButtonAction label={t('scouts.paste.preview')} onPress={submitForm} />}
      isDirty={formState.isDirty}
      onDismiss={onClose}
      title={t(`${kind}.paste.title`)}>
      <FieldText
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus
        control={control}
        hint={t(`${kind}.import.privacy`)}
        label={t(`${kind}.paste.label`)}
        multiline
        name="text"
        placeholder={t(`${kind}.paste.placeholder`)}
        requiredMessage={t('scouts.paste.required')}
        scrollEnabled
        selectTextOnFocus={initialText !== ''}
        style={styles.input}
      />
    </ModalForm>
  )
}

const styles = StyleSheet.create({ input: { height: 150 } })
