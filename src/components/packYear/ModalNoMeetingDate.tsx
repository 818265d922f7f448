import { useController, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { MAX_TITLE_LENGTH } from '../../domain/limits'
import { buildUpdate } from '../../domain/records/changes'
import { addDays, countDaysBetween, type LocalDate } from '../../domain/time/localTime'
import type { NoMeetingDate } from '../../generated/api'
import { useAppDispatch } from '../../redux/hooks'
import { addNoMeetingDate } from '../../redux/packYear/packYearThunks'
import { deleteWithUndo, saveChanges } from '../../redux/planning/planningThunks'
import FieldText from '../forms/FieldText'
import InputDateTime from '../forms/InputDateTime'
import { useToday } from '../hooks/useToday'
import ButtonAction from '../kit/ButtonAction'
import ButtonLink from '../kit/ButtonLink'
import ModalForm from '../sheets/ModalForm'

/** Without `shownRecord`, it adds a no-meeting date. */
type Props = { onClose: () => void; shownRecord?: NoMeetingDate }

export default function ModalNoMeetingDate(props: Props): React.ReactElement {
  const { onClose, shownRecord } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const today = useToday()
  const { control, formState, handleSubmit } = useForm<Omit<NoMeetingDate, 'id'>>({
    defaultValues: shownRecord ?? {
      label: t('packYear.noMeetingDates.defaultLabel'),
      startDate: today,
      endDate: today,
    },
    mode: 'onChange',
  })
  const startDate = useController({ control, name: 'startDate' }).field
  const { field: endDate, fieldState: endDateState } = useController({
    control,
    name: 'endDate',
    rules: {
      validate: (value, values) =>
        value >= values.startDate || t('packYear.noMeetingDates.endBeforeStart'),
    },
  })

  /** Moves the last day with the first, which keeps the number of days. */
  function changeStartDate(date: LocalDate): void {
    const dayOffset = countDaysBetween(startDate.value, date)
    startDate.onChange(date)
    endDate.onChange(addDays(endDate.value, dayOffset))
  }

  function deleteRecord(record: NoMeetingDate): void {
    onClose()
    dispatch(deleteWithUndo('noMeetingDate', [record], t('packYear.noMeetingDates.deleted')))
  }

  const submitForm = handleSubmit((formValues) => {
    const values = { ...formValues, label: formValues.label.trim() }
    if (shownRecord) {
      dispatch(saveChanges([buildUpdate('noMeetingDate', shownRecord, values)]))
      onClose()
    } else if (dispatch(addNoMeetingDate(values))) {
      onClose()
    }
  })

  return (
    <ModalForm
      action={
        shownRecord && (
          <ButtonLink
            color="danger"
            label={t('common.delete')}
            onPress={() => deleteRecord(shownRecord)}
          />
        )
      }
      footer={<ButtonAction label={t('common.save')} onPress={submitForm} />}
      isDirty={formState.isDirty}
      onDismiss={onClose}
      title={t(shownRecord ? 'packYear.noMeetingDates.edit' : 'packYear.noMeetingDates.add')}>
      <FieldText
        control={control}
        label={t('packYear.noMeetingDates.label')}
        maxLength={MAX_TITLE_LENGTH}
        name="label"
        requiredMessage={t('packYear.noMeetingDates.labelRequired')}
        returnKeyType="done"
        selectTextOnFocus
      />
      <InputDateTime
        date={{
          label: t('packYear.noMeetingDates.startDate'),
          onChange: changeStartDate,
          value: startDate.value,
        }}
      />
      <InputDateTime
        date={{
          label: t('packYear.noMeetingDates.endDate'),
          onChange: endDate.onChange,
          value: endDate.value,
        }}
        error={endDateState.error?.message}
      />
    </ModalForm>
  )
}
