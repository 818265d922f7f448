import { useController, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import { MAX_TITLE_LENGTH } from '../../domain/limits'
import type { MeetingDetails } from '../../domain/meetings/meeting'
import { selectLinkableEvents } from '../../redux/calendar/calendarSelectors'
import { useShallowSelector } from '../../redux/hooks'
import InputEventLink from '../calendar/InputEventLink'
import FieldText from '../forms/FieldText'
import InputDateTime from '../forms/InputDateTime'
import ButtonAction from '../kit/ButtonAction'
import ModalForm from '../sheets/ModalForm'
import type { CloseSheet } from '../sheets/useShowSheet'

type Props = { details: MeetingDetails; isNew: boolean; onClose: CloseSheet<MeetingDetails> }

export default function ModalMeetingDetails(props: Props): React.ReactElement {
  const { details, isNew, onClose } = props
  const { t } = useTranslation()
  const { control, formState, getValues, handleSubmit, setValue } = useForm({
    defaultValues: details,
  })
  const date = useController({ control, name: 'date' }).field
  const startTime = useController({ control, name: 'startTime' }).field
  const eventId = useController({ control, name: 'eventId' }).field
  const events = useShallowSelector((state) =>
    selectLinkableEvents(state, date.value, isNew ? null : details.eventId),
  )
  // Changing the date can remove the checked event from the choices.
  const linkedEventId = events.find(({ id }) => id === eventId.value)?.id ?? null
  const submitForm = handleSubmit((values) =>
    onClose({ ...values, eventId: linkedEventId, title: values.title.trim() }),
  )

  function changeEvent(event: CalendarEntry | null): void {
    eventId.onChange(event?.id ?? null)
    if (event && isNew) {
      setValue('title', getValues('title') || event.title, { shouldValidate: true })
      if (!event.isAllDay && event.startDate === date.value) {
        startTime.onChange(event.startTime)
      }
    }
  }

  return (
    <ModalForm
      footer={
        <ButtonAction
          label={t(isNew ? 'meetings.details.create' : 'common.save')}
          onPress={submitForm}
        />
      }
      isDirty={formState.isDirty}
      onDismiss={onClose}
      title={t(isNew ? 'meetings.newMeeting' : 'meetings.details.edit')}>
      <FieldText
        autoCapitalize="words"
        autoFocus={details.title === ''}
        control={control}
        label={t('common.title')}
        maxLength={MAX_TITLE_LENGTH}
        name="title"
        placeholder={t('meetings.details.titlePlaceholder')}
        requiredMessage={t('meetings.details.titleRequired')}
        returnKeyType="done"
      />
      <InputDateTime
        date={{ label: t('common.date'), onChange: date.onChange, value: date.value }}
        time={{
          label: t('meetings.details.startTime'),
          onChange: startTime.onChange,
          value: startTime.value,
        }}
      />
      <InputEventLink eventId={linkedEventId} events={events} onChange={changeEvent} />
    </ModalForm>
  )
}
