import { useController, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { isEndBeforeStart } from '../../domain/calendar/eventTimes'
import { createCampoutEventDraft } from '../../domain/campouts/campout'
import { MAX_LOCATION_LENGTH, MAX_TITLE_LENGTH } from '../../domain/limits'
import { createCampoutEvent } from '../../redux/campouts/campoutThunks'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectActivePackId } from '../../redux/packs/packSelectors'
import InputEventTimes from '../calendar/InputEventTimes'
import InputDens from '../dens/InputDens'
import FieldText from '../forms/FieldText'
import { useToday } from '../hooks/useToday'
import ButtonAction from '../kit/ButtonAction'
import ModalForm from '../sheets/ModalForm'
import type { CloseSheet } from '../sheets/useShowSheet'

type Props = { onClose: CloseSheet<string> }

/** Creates an event with a campout, and closes with the event's id. */
export default function ModalCampoutCreate(props: Props): React.ReactElement {
  const { onClose } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const hasPack = useAppSelector(selectActivePackId) !== null
  const defaultValues = createCampoutEventDraft(useToday())
  const { control, formState, handleSubmit } = useForm({ defaultValues, mode: 'onChange' })
  const denIds = useController({ control, name: 'denIds' }).field
  const { field: times, fieldState: timesState } = useController({
    control,
    name: 'times',
    rules: { validate: (value) => !isEndBeforeStart(value) || t('calendar.editor.endBeforeStart') },
  })

  const submitForm = handleSubmit(({ location, title, ...draft }) => {
    onClose(
      dispatch(createCampoutEvent({ ...draft, location: location.trim(), title: title.trim() })),
    )
  })

  return (
    <ModalForm
      footer={<ButtonAction label={t('campouts.create.submit')} onPress={submitForm} />}
      isDirty={formState.isDirty}
      onDismiss={onClose}
      title={t('campouts.create.title')}>
      <FieldText
        autoCapitalize="words"
        control={control}
        hint={hasPack ? t('campouts.create.visibility') : undefined}
        label={t('common.title')}
        maxLength={MAX_TITLE_LENGTH}
        name="title"
        placeholder={t('campouts.create.titlePlaceholder')}
        requiredMessage={t('campouts.create.titleRequired')}
        returnKeyType="done"
      />
      <FieldText
        autoCapitalize="words"
        control={control}
        label={t('campouts.tour.destination')}
        maxLength={MAX_LOCATION_LENGTH}
        name="location"
        returnKeyType="done"
      />
      <InputEventTimes
        error={timesState.error?.message}
        onChange={times.onChange}
        value={times.value}
      />
      <InputDens date={times.value.startDate} onChange={denIds.onChange} value={denIds.value} />
    </ModalForm>
  )
}
