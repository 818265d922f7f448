import Trash2 from 'lucide-react-native/icons/trash-2'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { formatScoutName } from '../../domain/scouts/names'
import type { AwardItem } from '../../generated/api'
import { renameAward } from '../../redux/awards/awardThunks'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { deleteWithUndo } from '../../redux/planning/planningThunks'
import { selectMeetingRoster } from '../../redux/scouts/scoutSelectors'
import ButtonAction from '../kit/ButtonAction'
import ButtonLink from '../kit/ButtonLink'
import ModalForm from '../sheets/ModalForm'
import FieldAward from './FieldAward'

type Props = { item: AwardItem; onClose: () => void }

export default function ModalAward(props: Props): React.ReactElement {
  const { item, onClose } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const scout = useAppSelector((state) =>
    selectMeetingRoster(state, item.meetingId).find(({ id }) => id === item.scoutId),
  )
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { award: item.award },
  })

  const submitForm = handleSubmit(({ award }) => {
    if (dispatch(renameAward(item, award.trim()))) {
      onClose()
    } else {
      setError('award', { message: t('awards.field.duplicate') })
    }
  })

  function deleteAward(): void {
    dispatch(deleteWithUndo('awardItem', [item], t('awards.deleted')))
    onClose()
  }

  return (
    <ModalForm
      action={
        <ButtonLink color="danger" icon={Trash2} label={t('common.delete')} onPress={deleteAward} />
      }
      footer={<ButtonAction label={t('common.save')} onPress={submitForm} />}
      isDirty={formState.isDirty}
      onDismiss={onClose}
      title={scout ? formatScoutName(scout) : t('awards.field.label')}>
      <FieldAward control={control} scouts={scout ? [scout] : []} />
    </ModalForm>
  )
}
