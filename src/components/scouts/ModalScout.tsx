import Grid3x3 from 'lucide-react-native/icons/grid-3x3'
import Trash2 from 'lucide-react-native/icons/trash-2'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import type { ScoutDraft } from '../../domain/scouts/roster'
import type { Scout } from '../../generated/api'
import { useAppDispatch } from '../../redux/hooks'
import { updateScouts } from '../../redux/scouts/scoutThunks'
import ButtonAction from '../kit/ButtonAction'
import ButtonLink from '../kit/ButtonLink'
import Row from '../kit/Row'
import ModalForm from '../sheets/ModalForm'
import ButtonArchive from './ButtonArchive'
import FormScout from './FormScout'
import { useConfirmFirstName } from './useConfirmFirstName'
import { useDeleteScouts } from './useDeleteScouts'

type Props = { onClose: () => void; onOpenProgress?: () => void; scout: Scout }

export default function ModalScout(props: Props): React.ReactElement {
  const { onClose, onOpenProgress, scout } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const confirmFirstName = useConfirmFirstName()
  const deleteScouts = useDeleteScouts()
  const form = useForm<ScoutDraft>({ defaultValues: scout })

  const submitForm = form.handleSubmit(async (draft) => {
    const values = draft.firstName === scout.firstName ? draft : await confirmFirstName(draft)
    if (values) {
      dispatch(updateScouts([{ scout, values }]))
      onClose()
    }
  })

  async function deleteScout(): Promise<void> {
    if (await deleteScouts([scout])) {
      onClose()
    }
  }

  return (
    <ModalForm
      action={
        <ButtonLink color="danger" icon={Trash2} label={t('common.delete')} onPress={deleteScout} />
      }
      footer={
        <Row flexWrap>
          <ButtonArchive onDone={onClose} scouts={[scout]} />
          <ButtonAction flexGrow label={t('common.save')} onPress={submitForm} />
        </Row>
      }
      isDirty={form.formState.isDirty}
      onDismiss={onClose}
      title={t('scouts.edit')}>
      <FormScout form={form} onSubmit={submitForm} />
      {onOpenProgress && (
        <ButtonLink
          icon={Grid3x3}
          isDisabled={form.formState.isDirty}
          label={t('scouts.seeProgress')}
          onPress={() => {
            onClose()
            onOpenProgress()
          }}
        />
      )}
    </ModalForm>
  )
}
