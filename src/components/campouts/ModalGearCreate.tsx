import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { type GearDraft, trimGearDraft } from '../../domain/campouts/gear'
import { addGear } from '../../redux/campouts/campoutThunks'
import { useAppDispatch } from '../../redux/hooks'
import { toastShown } from '../../redux/toast/toastSlice'
import ButtonAction from '../kit/ButtonAction'
import Row from '../kit/Row'
import ModalForm from '../sheets/ModalForm'
import FormGear from './FormGear'

type Props = { campoutId: string; onClose: () => void }

/** Adds one item after another. The assignee stays selected and the keyboard stays open. */
export default function ModalGearCreate(props: Props): React.ReactElement {
  const { campoutId, onClose } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const form = useForm<GearDraft>({ defaultValues: { assignee: '', name: '' } })
  const hasName = useWatch({ control: form.control, name: 'name' }).trim() !== ''

  function saveDraft(draft: GearDraft): boolean {
    return dispatch(addGear(campoutId, [trimGearDraft(draft)]))
  }

  const saveAndContinue = form.handleSubmit((draft) => {
    if (saveDraft(draft)) {
      dispatch(toastShown(t('campouts.gear.addedName', { name: draft.name.trim() })))
      form.resetField('name')
      form.setFocus('name')
    }
  })

  function saveAndClose(): void {
    if (!hasName || saveDraft(form.getValues())) {
      onClose()
    }
  }

  return (
    <ModalForm
      footer={
        <Row flexWrap>
          <ButtonAction
            flexGrow
            label={t('campouts.gear.addAnother')}
            onPress={saveAndContinue}
            variant="tonal"
          />
          <ButtonAction flexGrow label={t('common.done')} onPress={saveAndClose} />
        </Row>
      }
      isDirty={hasName}
      onDismiss={onClose}
      title={t('campouts.gear.add')}>
      <FormGear autoFocus campoutId={campoutId} control={form.control} onSubmit={saveAndContinue} />
    </ModalForm>
  )
}
