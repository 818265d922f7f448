import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { MAX_TITLE_LENGTH } from '../../domain/limits'
import { buildUpdate } from '../../domain/records/changes'
import type { Template } from '../../generated/api'
import { useAppDispatch } from '../../redux/hooks'
import { saveChanges } from '../../redux/planning/planningThunks'
import FieldText from '../forms/FieldText'
import ButtonAction from '../kit/ButtonAction'
import ModalForm from '../sheets/ModalForm'

type Props = { onClose: () => void; template: Template }

export default function ModalTemplateRename(props: Props): React.ReactElement {
  const { onClose, template } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { control, formState, handleSubmit } = useForm({ defaultValues: { title: template.title } })

  const submitForm = handleSubmit(({ title }) => {
    dispatch(saveChanges([buildUpdate('template', template, { title: title.trim() })]))
    onClose()
  })

  return (
    <ModalForm
      footer={<ButtonAction label={t('common.save')} onPress={submitForm} />}
      isDirty={formState.isDirty}
      onDismiss={onClose}
      title={t('meetings.templates.renameTitle')}>
      <FieldText
        autoCapitalize="words"
        autoFocus
        control={control}
        label={t('meetings.templates.name')}
        maxLength={MAX_TITLE_LENGTH}
        name="title"
        onSubmitEditing={() => submitForm()}
        requiredMessage={t('meetings.templates.nameRequired')}
        returnKeyType="done"
      />
    </ModalForm>
  )
}
