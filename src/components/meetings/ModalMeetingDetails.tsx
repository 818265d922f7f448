import { useController, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { type CalendarEntry, isOnDate } from '../../domain/calendar/calendarEntries'
import { MAX_TITLE_LENGTH } from '../../domain/limits'
import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import type { MeetingDetails } from '../../domain/meetings/meetingDetails'
import type { LocalDate } from '../../domain/time/localTime'
import { selectEventChoices } from '../../redux/calendar/calendarSelectors'
import { useAppSelector, useShallowSelector } from '../../redux/hooks'
import { selectIsWholeEvent } from '../../redux/meetings/meetingSelectors'
import FieldText from '../forms/FieldText'
import InputDateTime from '../forms/InputDateTime'
import AppText from '../kit/AppText'
import ButtonAction from '../kit/ButtonAction'
import ModalForm from '../sheets/ModalForm'
import type { CloseSheet } from '../sheets/useShowSheet'
import InputPlanEvent from './InputPlanEvent'

type Props = {
  details: MeetingDetails
  /** The meeting that is being edited. A new one has none. */
  meeting?: ResolvedMeeting
  onClose: CloseSheet<MeetingDetails>
}

export default function ModalMeetingDetails(props: Props): React.ReactElement {
  const { details, meeting, onClose } = props
  const isNew = meeting === undefined
  const { t } = useTranslation()
  const { control, formState, getValues, handleSubmit, setValue } = useForm({
    defaultValues: details,
    mode: 'onChange',
  })
  const date = useController({ control, name: 'date', rules: { validate: validateDate } })
  const startTime = useController({ control, name: 'startTime' }).field
  const eventId = useController({ control, name: 'eventId', rules: { deps: 'date' } }).field
  const events = useShallowSelector((state) =>
    selectEventChoices(state, date.field.value, details.eventId),
  )
  const isWholeEvent = useAppSelector((state) => meeting && selectIsWholeEvent(state, meeting))
  // Changing the date can remove the checked event from the choices.
  const checkedEvent = events.find(({ id }) => id === eventId.value)
  const editsEvent = (event: CalendarEntry) => isWholeEvent && event.id === details.eventId
  const hint =
    checkedEvent &&
    t(editsEvent(checkedEvent) ? 'meetings.details.editsEvent' : 'meetings.details.editsPlan', {
      title: checkedEvent.title,
    })
  const submitForm = handleSubmit((values) =>
    onClose({ ...values, eventId: checkedEvent?.id ?? null, title: values.title.trim() }),
  )

  function validateDate(value: LocalDate, values: MeetingDetails): string | undefined {
    const event = events.find(({ id }) => id === values.eventId && id === details.eventId)
    return event && !editsEvent(event) && value !== details.date && !isOnDate(event, value)
      ? t('meetings.details.outsideEvent', { title: event.title })
      : undefined
  }

  function changeEvent(event: CalendarEntry | null): void {
    eventId.onChange(event?.id ?? null)
    if (event && isNew) {
      setValue('title', getValues('title') || event.title, { shouldValidate: true })
      if (!event.isAllDay && event.startDate === date.field.value) {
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
        date={{ label: t('common.date'), onChange: date.field.onChange, value: date.field.value }}
        error={date.fieldState.error?.message}
        time={{
          label: t('meetings.details.startTime'),
          onChange: startTime.onChange,
          value: startTime.value,
        }}
      />
      {meeting?.publishedAt ? (
        <AppText color="textMuted" variant="detail">
          {hint}
        </AppText>
      ) : (
        <InputPlanEvent
          eventId={checkedEvent?.id ?? null}
          events={events}
          hint={hint}
          onChange={changeEvent}
        />
      )}
    </ModalForm>
  )
}
