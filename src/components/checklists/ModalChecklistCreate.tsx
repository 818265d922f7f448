import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { MAX_COLUMN_NAME_LENGTH } from '../../domain/limits'
import { normalizeText } from '../../domain/text'
import type { ColumnValues } from '../../redux/checklists/checklistThunks'
import FieldText from '../forms/FieldText'
import FormField from '../forms/FormField'
import ButtonAction from '../kit/ButtonAction'
import RowCheckbox from '../kit/RowCheckbox'
import { sheetStyles } from '../sheets/ModalActions'
import ModalForm from '../sheets/ModalForm'
import type { CloseSheet } from '../sheets/useShowSheet'
import FieldChecklistTitle from './FieldChecklistTitle'

const STARTER_COLUMNS = [
  { isForFamilies: true, key: 'fee' },
  { isForFamilies: true, key: 'form' },
  { isForFamilies: false, key: 'presence' },
] as const

export type NewChecklist = { columns: ColumnValues[]; title: string }

type Props = { onClose: CloseSheet<NewChecklist>; scope: 'event' | 'pack' }

export default function ModalChecklistCreate(props: Props): React.ReactElement {
  const { onClose, scope } = props
  const { t } = useTranslation()
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { otherName: '', title: scope === 'pack' ? t('checklists.defaultTitle') : '' },
  })
  const [choices, setChoices] = useState({ fee: true, form: true, presence: false })

  function saveChecklist({ otherName, title }: { otherName: string; title: string }): void {
    const columns: ColumnValues[] = STARTER_COLUMNS.filter(({ key }) => choices[key]).map(
      ({ isForFamilies, key }) => ({
        familyLabel: '',
        isForFamilies,
        name: t(`checklists.create.starters.${scope}.${key}`),
      }),
    )
    const name = otherName.trim()
    if (
      name !== '' &&
      !columns.some((column) => normalizeText(column.name) === normalizeText(name))
    ) {
      columns.push({ familyLabel: '', isForFamilies: false, name })
    }
    if (columns.length === 0) {
      setError('otherName', { message: t('checklists.create.columnRequired') })
    } else {
      onClose({ columns, title: title.trim() })
    }
  }

  return (
    <ModalForm
      footer={
        <ButtonAction label={t('checklists.create.submit')} onPress={handleSubmit(saveChecklist)} />
      }
      isDirty={formState.isDirty}
      onDismiss={onClose}
      title={t('checklists.create.title')}>
      {scope === 'pack' && <FieldChecklistTitle control={control} name="title" />}
      <FormField label={t('checklists.create.columns')}>
        <View style={sheetStyles.rows}>
          {STARTER_COLUMNS.map(({ isForFamilies, key }) => (
            <RowCheckbox
              detail={t(
                isForFamilies ? 'checklists.column.forFamilies' : 'checklists.column.leadersOnly',
              )}
              isChecked={choices[key]}
              key={key}
              onChange={(isChecked) => setChoices({ ...choices, [key]: isChecked })}
              title={t(`checklists.create.starters.${scope}.${key}`)}
            />
          ))}
        </View>
      </FormField>
      <FieldText
        control={control}
        hint={t('checklists.create.otherHint')}
        label={t('checklists.create.other')}
        maxLength={MAX_COLUMN_NAME_LENGTH}
        name="otherName"
        returnKeyType="done"
      />
    </ModalForm>
  )
}
