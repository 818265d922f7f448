import isEqual from 'fast-deep-equal'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { memo } from 'react'
import { type Control, useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import type { EventDraft } from '../../domain/calendar/eventDraft'
import { isEndBeforeStart } from '../../domain/calendar/eventTimes'
import type { ResolvedEvent } from '../../domain/calendar/planTimes'
import {
  createRepeatRule,
  findRepeatError,
  MAX_REPEAT_MONTHS,
  type RepeatChoices,
} from '../../domain/calendar/repeatRule'
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '../../domain/limits'
import type { EventType } from '../../generated/api'
import { selectIsEndExtended } from '../../redux/calendar/calendarSelectors'
import { useAppSelector } from '../../redux/hooks'
import InputDens from '../dens/InputDens'
import FieldText from '../forms/FieldText'
import FormField from '../forms/FormField'
import BannerNotice from '../kit/BannerNotice'
import Chip from '../kit/Chip'
import ChipRow from '../kit/ChipRow'
import BannerShiftsMove from './BannerShiftsMove'
import { EVENT_TYPE_STYLES, EVENT_TYPES } from './eventTypeStyles'
import InputEventTimes from './InputEventTimes'
import InputLocation from './InputLocation'
import InputRepeat from './InputRepeat'
import { useListDateWarnings } from './useListDateWarnings'

export type EventFormValues = EventDraft & { repeat: RepeatChoices }

type Props = {
  canRepeat: boolean
  control: Control<EventFormValues>
  /** The default dens of a den meeting and, unless `plansForPack`, of an outing. */
  ownDenIds?: readonly string[]
  plansForPack: boolean
  shownEvent?: ResolvedEvent
}

export default memo(function FormEvent(props: Props): React.ReactElement {
  const { canRepeat, control, ownDenIds = [], plansForPack, shownEvent } = props
  const { t } = useTranslation()
  const listDateWarnings = useListDateWarnings()
  const type = useController({ control, name: 'type' }).field
  const denIds = useController({ control, name: 'denIds' }).field
  const location = useController({ control, name: 'location' }).field
  const times = useController({
    control,
    name: 'times',
    rules: {
      deps: 'repeat',
      validate: (value) => !isEndBeforeStart(value) || t('calendar.editor.endBeforeStart'),
    },
  })
  const repeat = useController({ control, name: 'repeat', rules: { validate: validateRepeat } })
  const isEndExtended = useAppSelector(
    (state) => shownEvent && selectIsEndExtended(state, shownEvent, times.field.value),
  )
  const warnings = listDateWarnings({
    ...times.field.value,
    id: shownEvent?.id,
    location: location.value,
  })

  function getDefaultDenIds(eventType: EventType): readonly string[] {
    const isDenOuting = !plansForPack && (eventType === 'campout' || eventType === 'other')
    return eventType === 'den_meeting' || isDenOuting ? ownDenIds : []
  }

  function changeType(newType: EventType): void {
    if (isEqual(denIds.value, getDefaultDenIds(type.value))) {
      denIds.onChange(getDefaultDenIds(newType))
    }
    type.onChange(newType)
  }

  function validateRepeat(choices: RepeatChoices, values: EventFormValues): string | undefined {
    const { startDate } = values.times
    const error = findRepeatError(startDate, createRepeatRule(startDate, choices))
    return error && t(`calendar.repeat.errors.${error}`, { limit: MAX_REPEAT_MONTHS })
  }

  return (
    <>
      <FormField label={t('calendar.editor.type')}>
        <ChipRow flexWrap>
          {EVENT_TYPES.map((eventType) => (
            <Chip
              key={eventType}
              {...EVENT_TYPE_STYLES[eventType]}
              isSelected={eventType === type.value}
              label={t(`calendar.eventTypes.${eventType}`)}
              onPress={() => changeType(eventType)}
            />
          ))}
        </ChipRow>
      </FormField>
      <FieldText
        autoCapitalize="words"
        control={control}
        label={t('common.title')}
        maxLength={MAX_TITLE_LENGTH}
        name="title"
        requiredMessage={t('calendar.editor.titleRequired')}
        returnKeyType="done"
      />
      <InputEventTimes
        error={times.fieldState.error?.message}
        onChange={times.field.onChange}
        value={times.field.value}
      />
      {isEndExtended && <BannerNotice message={t('calendar.editor.endExtended')} />}
      {shownEvent && <BannerShiftsMove event={shownEvent.record} newTimes={times.field.value} />}
      {canRepeat && (
        <InputRepeat
          error={repeat.fieldState.error?.message}
          onChange={repeat.field.onChange}
          startDate={times.field.value.startDate}
          value={repeat.field.value}
        />
      )}
      <InputLocation onChange={location.onChange} value={location.value} />
      {warnings.map((warning) => (
        <BannerNotice icon={TriangleAlert} key={warning} message={warning} />
      ))}
      <InputDens
        date={times.field.value.startDate}
        onChange={denIds.onChange}
        value={denIds.value}
      />
      <FieldText
        control={control}
        label={t('calendar.familyDetails')}
        maxLength={MAX_NOTES_LENGTH}
        multiline
        name="familyDetails"
        placeholder={t('calendar.editor.detailsPlaceholder')}
      />
      <FieldText
        control={control}
        isLeadersOnly
        label={t('common.notes')}
        maxLength={MAX_NOTES_LENGTH}
        multiline
        name="notes"
      />
    </>
  )
})
