import { useController, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { MAX_STEP_DAYS_AHEAD, MAX_STEP_LENGTH } from '../../domain/limits'
import type { PreparationStep } from '../../generated/api'
import FieldCount from '../forms/FieldCount'
import FieldText from '../forms/FieldText'
import ButtonAction from '../kit/ButtonAction'
import RowCheckbox from '../kit/RowCheckbox'
import ModalForm from '../sheets/ModalForm'
import type { CloseSheet } from '../sheets/useShowSheet'

const NEW_STEP: PreparationStep = { daysAhead: 1, isForFamilies: false, text: '' }

type Props = { onClose: CloseSheet<PreparationStep>; step?: PreparationStep }

export default function ModalStep(props: Props): React.ReactElement {
  const { onClose, step } = props
  const { t } = useTranslation()
  const { control, formState, handleSubmit } = useForm({ defaultValues: step ?? NEW_STEP })
  const isForFamilies = useController({ control, name: 'isForFamilies' }).field
  const submitForm = handleSubmit((values) => onClose({ ...values, text: values.text.trim() }))
  return (
    <ModalForm
      footer={<ButtonAction label={t('common.done')} onPress={submitForm} />}
      isDirty={formState.isDirty}
      onDismiss={onClose}
      title={t('preparation.doAhead')}>
      <FieldText
        autoFocus={!step}
        control={control}
        label={t('preparation.step.text')}
        maxLength={MAX_STEP_LENGTH}
        multiline
        name="text"
        placeholder={t('preparation.step.textPlaceholder')}
        requiredMessage={t('preparation.step.textRequired')}
      />
      <FieldCount
        control={control}
        label={t('preparation.step.daysAhead')}
        max={MAX_STEP_DAYS_AHEAD}
        min={0}
        name="daysAhead"
      />
      <RowCheckbox
        detail={t('preparation.step.forFamiliesDetail')}
        isChecked={isForFamilies.value}
        isOutlined
        onChange={isForFamilies.onChange}
        title={t('preparation.step.forFamilies')}
      />
    </ModalForm>
  )
}
