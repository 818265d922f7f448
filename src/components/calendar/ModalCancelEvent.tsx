import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { MAX_CANCEL_REASON_LENGTH } from '../../domain/limits'
import FieldText from '../forms/FieldText'
import AppText from '../kit/AppText'
import ButtonAction from '../kit/ButtonAction'
import ModalForm from '../sheets/ModalForm'
import type { CloseSheet } from '../sheets/useShowSheet'

type Props = { initialReason?: string; onClose: CloseSheet<string> }

/** Its result is the reason, which may be empty. */
export default function ModalCancelEvent(props: Props): React.ReactElement {
  const { initialReason = '', onClose } = props
  const { t } = useTranslation()
  const { control, formState, handleSubmit } = useForm({ defaultValues: { reason: initialReason } })
  const submitForm = handleSubmit(({ reason }) => onClose(reason.trim()))
  return (
    <ModalForm
      footer={
        <>
          <ButtonAction label={t('calendar.cancel.action')} onPress={submitForm} variant="danger" />
          <ButtonAction label={t('calendar.cancel.keep')} onPress={onClose} variant="plain" />
        </>
      }
      isDirty={formState.isDirty}
      onDismiss={onClose}
      title={t('calendar.cancel.title')}>
      <AppText color="textMuted">{t('calendar.cancel.message')}</AppText>
      <FieldText
        control={control}
        label={t('calendar.cancel.reason')}
        maxLength={MAX_CANCEL_REASON_LENGTH}
        multiline
        name="reason"
        placeholder={t('calendar.cancel.reasonPlaceholder')}
      />
    </ModalForm>
  )
}
