import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { parseRosterList } from '../../domain/csv/parseRosterList'
import { listActiveDens } from '../../domain/dens/denDirectory'
import type { ScoutRow } from '../../domain/scouts/roster'
import { selectDenDirectory } from '../../redux/dens/denSelectors'
import { useAppSelector } from '../../redux/hooks'
import { getCsvErrorMessage } from '../csv/getCsvErrorMessage'
import { formatDen } from '../dens/denDisplay'
import FieldText from '../forms/FieldText'
import { useToday } from '../hooks/useToday'
import ButtonAction from '../kit/ButtonAction'
import ModalForm from '../sheets/ModalForm'

type Props = {
  onClose: () => void
  /** Resolves to true once `rows` are imported. Otherwise the sheet stays open with its text. */
  onPreview: (rows: ScoutRow[]) => Promise<boolean>
}

export default function ModalPasteRoster(props: Props): React.ReactElement {
  const { onClose, onPreview } = props
  const { t } = useTranslation()
  const denNames = listActiveDens(useAppSelector(selectDenDirectory), useToday()).map(formatDen)
  const { control, formState, handleSubmit, setError } = useForm({ defaultValues: { text: '' } })

  const submitForm = handleSubmit(async ({ text }) => {
    try {
      if (await onPreview(parseRosterList(text, denNames))) {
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
