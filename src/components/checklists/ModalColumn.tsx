import { useController, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { MAX_COLUMN_NAME_LENGTH, MAX_NAME_LENGTH } from '../../domain/limits'
import { normalizeText } from '../../domain/text'
import type { ColumnValues } from '../../redux/checklists/checklistThunks'
import FieldText from '../forms/FieldText'
import ButtonAction from '../kit/ButtonAction'
import RowCheckbox from '../kit/RowCheckbox'
import ModalForm from '../sheets/ModalForm'
import type { CloseSheet } from '../sheets/useShowSheet'

type Props = {
  initialValues: ColumnValues
  onClose: CloseSheet<ColumnValues>
  /** The names of the checklist's other columns. */
  otherNames: readonly string[]
  title: string
}

export default function ModalColumn(props: Props): React.ReactElement {
  const { initialValues, onClose, otherNames, title } = props
  const { t } = useTranslation()
  const { familyLabel, isForFamilies, name } = initialValues
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { familyLabel, isForFamilies, name },
  })
  const visibility = useController({ control, name: 'isForFamilies' }).field

  function saveColumn(values: ColumnValues): void {
    if (otherNames.map(normalizeText).includes(normalizeText(values.name))) {
      setError('name', { message: t('checklists.column.nameTaken') })
    } else {
      onClose({ ...values, familyLabel: values.familyLabel.trim(), name: values.name.trim() })
    }
  }

  return (
    <ModalForm
      footer={<ButtonAction label={t('common.save')} onPress={handleSubmit(saveColumn)} />}
      isDirty={formState.isDirty}
      onDismiss={onClose}
      title={title}>
      <FieldText
        autoFocus={name === ''}
        control={control}
        label={t('checklists.column.name')}
        maxLength={MAX_COLUMN_NAME_LENGTH}
        name="name"
        placeholder={t('checklists.column.namePlaceholder')}
        requiredMessage={t('checklists.column.nameRequired')}
        returnKeyType="done"
      />
      <RowCheckbox
        detail={t('checklists.column.isForFamiliesDetail')}
        isChecked={visibility.value}
        isOutlined
        onChange={visibility.onChange}
        title={t('checklists.column.isForFamilies')}
      />
      {visibility.value && (
        <FieldText
          control={control}
          label={t('checklists.column.familyLabel')}
          maxLength={MAX_NAME_LENGTH}
          name="familyLabel"
          placeholder={t('checklists.column.familyLabelPlaceholder')}
          returnKeyType="done"
        />
      )}
    </ModalForm>
  )
}
