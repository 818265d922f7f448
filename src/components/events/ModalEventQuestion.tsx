import Trash2 from 'lucide-react-native/icons/trash-2'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { MAX_QUESTION_LENGTH, QUESTION_ANSWER_RETENTION_DAYS } from '../../domain/limits'
import { buildUpdate } from '../../domain/records/changes'
import type { Event } from '../../generated/api'
import { useAppDispatch } from '../../redux/hooks'
import { saveChanges } from '../../redux/planning/planningThunks'
import FieldText from '../forms/FieldText'
import BannerNotice from '../kit/BannerNotice'
import ButtonAction from '../kit/ButtonAction'
import ButtonLink from '../kit/ButtonLink'
import ModalForm from '../sheets/ModalForm'
import { useConfirm } from '../sheets/useConfirm'

type Props = { event: Event; hasAnswers: boolean; onClose: () => void }

export default function ModalEventQuestion(props: Props): React.ReactElement {
  const { event, hasAnswers, onClose } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const confirm = useConfirm()
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { question: event.question },
  })
  const isNew = event.question === ''

  function saveQuestion({ question }: { question: string }): void {
    dispatch(saveChanges([buildUpdate('event', event, { question: question.trim() })]))
    onClose()
  }

  async function removeQuestion(): Promise<void> {
    const isConfirmed = await confirm({
      confirmLabel: t('events.question.remove'),
      icon: Trash2,
      isDestructive: true,
      message: t('events.question.removeMessage'),
      title: t('events.question.removeTitle'),
    })
    if (isConfirmed) {
      saveQuestion({ question: '' })
    }
  }

  return (
    <ModalForm
      action={
        !isNew && <ButtonLink color="danger" label={t('events.remove')} onPress={removeQuestion} />
      }
      footer={<ButtonAction label={t('common.save')} onPress={handleSubmit(saveQuestion)} />}
      isDirty={formState.isDirty}
      onDismiss={onClose}
      title={t('events.question.title')}>
      <FieldText
        autoFocus={isNew}
        control={control}
        hint={t('events.question.hint', { count: QUESTION_ANSWER_RETENTION_DAYS })}
        label={t('events.question.label')}
        maxLength={MAX_QUESTION_LENGTH}
        name="question"
        placeholder={t('events.question.placeholder')}
        requiredMessage={t('events.question.required')}
        returnKeyType="done"
      />
      {hasAnswers && <BannerNotice message={t('events.question.keepsAnswers')} tone="warning" />}
    </ModalForm>
  )
}
