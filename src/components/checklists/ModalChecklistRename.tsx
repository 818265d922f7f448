import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { buildUpdate } from '../../domain/records/changes'
import type { Checklist } from '../../generated/api'
import { useAppDispatch } from '../../redux/hooks'
import { saveChanges } from '../../redux/planning/planningThunks'
import ButtonAction from '../kit/ButtonAction'
import ModalForm from '../sheets/ModalForm'
import FieldChecklistTitle from './FieldChecklistTitle'

type Props = { checklist: Checklist; onClose: () => void }

export default function ModalChecklistRename(props: Props): React.ReactElement {
  const { checklist, onClose } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { title: checklist.title },
  })

  const saveTitle = handleSubmit(({ title }) => {
    dispatch(saveChanges([buildUpdate('checklist', checklist, { title: title.trim() })]))
    onClose()
  })

  return (
    <ModalForm
      footer={<ButtonAction label={t('common.save')} onPress={saveTitle} />}
      isDirty={formState.isDirty}
      onDismiss={onClose}
      title={t('checklists.rename')}>
      <FieldChecklistTitle control={control} name="title" />
    </ModalForm>
  )
}
