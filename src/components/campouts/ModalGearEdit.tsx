import Trash2 from 'lucide-react-native/icons/trash-2'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { type GearDraft, trimGearDraft } from '../../domain/campouts/gear'
import { buildUpdate } from '../../domain/records/changes'
import type { GearItem } from '../../generated/api'
import { useAppDispatch } from '../../redux/hooks'
import { deleteWithUndo, saveChanges } from '../../redux/planning/planningThunks'
import ButtonAction from '../kit/ButtonAction'
import ButtonLink from '../kit/ButtonLink'
import ModalForm from '../sheets/ModalForm'
import FormGear from './FormGear'

type Props = { item: GearItem; onClose: () => void }

export default function ModalGearEdit(props: Props): React.ReactElement {
  const { item, onClose } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const form = useForm<GearDraft>({ defaultValues: { assignee: item.assignee, name: item.name } })

  const submitForm = form.handleSubmit((draft) => {
    dispatch(saveChanges([buildUpdate('gearItem', item, trimGearDraft(draft))]))
    onClose()
  })

  function deleteItem(): void {
    dispatch(deleteWithUndo('gearItem', [item], t('campouts.gear.deleted')))
    onClose()
  }

  return (
    <ModalForm
      action={
        <ButtonLink color="danger" icon={Trash2} label={t('common.delete')} onPress={deleteItem} />
      }
      footer={<ButtonAction label={t('common.save')} onPress={submitForm} />}
      isDirty={form.formState.isDirty}
      onDismiss={onClose}
      title={t('campouts.gear.edit')}>
      <FormGear campoutId={item.campoutEventId} control={form.control} onSubmit={submitForm} />
    </ModalForm>
  )
}
