import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { parseRosterList } from '../../domain/scouts/parseRosterList'
import type { ScoutDraft } from '../../domain/scouts/roster'
import { useAppSelector } from '../../redux/hooks'
import { selectDenChoices } from '../../redux/planning/planningSelectors'
import { getCsvErrorMessage } from '../csv/getCsvErrorMessage'
import FieldText from '../forms/FieldText'
import ButtonAction from '../kit/ButtonAction'
import ModalForm from '../sheets/ModalForm'

type Props = {
  onClose: () => void
  /** Resolves to true once `drafts` are imported. Otherwise the sheet stays open with its text. */
  onPreview: (drafts: ScoutDraft[]) => Promise<boolean>
}

export default function ModalPasteRoster(props: Props): React.ReactElement {
  const { onClose, onPreview } = props
  const { t } = useTranslation()
  const dens = useAppSelector(selectDenChoices)
  const { control, formState, handleSubmit, setError } = useForm({ defaultValues: { text: '' } })

  const submitForm = handleSubmit(async ({ text }) => {
    try {
      if (await onPreview(parseRosterList(text, dens))) {
        onClose()
      }
    } catch (error) {
      setError('text', { message: getCsvErrorMessage(error) })
    }
  })

  return (
    <ModalForm
      footer={<ButtonAction label={t('scouts.paste.preview')} onPress={submitForm} />}
      isDirty={formState.isDirty}
      onDismiss={onClose}
      title={t('scouts.paste.title')}>
      <FieldText
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus
        control={control}
        hint={t('scouts.import.privacy')}
        label={t('scouts.paste.label')}
        multiline
        name="text"
        placeholder={t('scouts.paste.placeholder')}
        requiredMessage={t('scouts.paste.required')}
        scrollEnabled
        style={styles.input}
      />
    </ModalForm>
  )
}

const styles = StyleSheet.create({ input: { height: 150 } })
