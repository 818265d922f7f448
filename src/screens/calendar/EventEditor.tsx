import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native'
import Copy from 'lucide-react-native/icons/copy'
import { useState } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import FormEvent, { type EventFormValues } from '../../components/calendar/FormEvent'
import ModalRepeatDates from '../../components/calendar/ModalRepeatDates'
import { useChooseSeriesScope } from '../../components/calendar/useChooseSeriesScope'
import { useDiscardGuard } from '../../components/forms/useDiscardGuard'
import { useLocalNow } from '../../components/hooks/useLocalNow'
import BannerError from '../../components/kit/BannerError'
import BannerNotice from '../../components/kit/BannerNotice'
import ButtonAction from '../../components/kit/ButtonAction'
import Column from '../../components/kit/Column'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenScroll from '../../components/layout/ScreenScroll'
import { useShowSheet } from '../../components/sheets/useShowSheet'
import {
  convertToDraft,
  createEventDraft,
  type EventDraft,
  moveToFuture,
} from '../../domain/calendar/eventDraft'
import type { Repeat } from '../../domain/calendar/eventEdits'
import { createRepeatRule } from '../../domain/calendar/repeatRule'
import type { LocalDate } from '../../domain/time/localTime'
import { selectEvent } from '../../redux/calendar/calendarSelectors'
import { createEvent, duplicateEvent, updateEvent } from '../../redux/calendar/calendarThunks'
import { selectOwnDenIds, selectPlansForPack } from '../../redux/home/homeSelectors'
import { useAppDispatch, useAppSelector, useAppStore } from '../../redux/hooks'
import { selectTimeZone } from '../../redux/packs/packSelectors'

/** Edits `eventId`, or a copy of it if `isCopy`. Without `eventId`, adds an event on `date`. */
type Props = StaticScreenProps<{ date?: LocalDate; eventId?: string; isCopy?: boolean }>

export default function EventEditor(props: Props): React.ReactElement {
  const now = useLocalNow()
  const { date = now.date, eventId, isCopy } = props.route.params
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const store = useAppStore()
  const navigation = useNavigation()
  const showSheet = useShowSheet()
  const chooseSeriesScope = useChooseSeriesScope()
  const timeZone = useAppSelector(selectTimeZone)
  // A snapshot, so that saving writes only the fields that this leader changed.
  const [sourceEvent] = useState(() => selectEvent(store.getState(), eventId))
  const shownEvent = isCopy ? undefined : sourceEvent
  const ownDenIds = useAppSelector((state) => selectOwnDenIds(state, now.date))
  const plansForPack = useAppSelector((state) => selectPlansForPack(state, now.date))
  const initialDraft = getInitialDraft()
  const { control, formState, handleSubmit } = useForm<EventFormValues>({
    defaultValues: { ...initialDraft, repeat: { frequency: 'never' } },
    mode: 'onChange',
  })
  const isRepeating = useWatch({ control, name: 'repeat' }).frequency !== 'never'
  const disableDiscardGuard = useDiscardGuard(formState.isDirty)
  // The footer repeats it, because its field may be scrolled out of view.
  const [firstError] = Object.values(formState.errors)

  /** A past day that the leader selected on the calendar is kept. */
  function getInitialDraft(): EventDraft {
    const type = ownDenIds.length > 0 ? 'den_meeting' : 'other'
    const draft: EventDraft = sourceEvent
      ? convertToDraft(sourceEvent, timeZone)
      : { ...createEventDraft(date), denIds: ownDenIds, type }
    return shownEvent || date < now.date ? draft : moveToFuture(draft, now)
  }

  async function saveEvent(draft: EventDraft, repeat?: Repeat): Promise<void> {
    if (shownEvent) {
      const followingEvents = await chooseSeriesScope(shownEvent.record, {
        shownEvent,
        times: draft.times,
      })
      if (followingEvents) {
        dispatch(updateEvent({ draft, followingEvents, shownEvent }, repeat))
        disableDiscardGuard()
        navigation.goBack()
      }
    } else {
      const createdEventId = dispatch(
        sourceEvent
          ? duplicateEvent(sourceEvent.record, draft, repeat)
          : createEvent(draft, repeat),
      )
      disableDiscardGuard()
      navigation.dispatch(StackActions.replace('EventDetail', { eventId: createdEventId }))
    }
  }

  const submitForm = handleSubmit(async ({ repeat, ...values }) => {
    const draft = { ...values, location: values.location.trim(), title: values.title.trim() }
    const booking = { ...draft.times, id: shownEvent?.id, location: draft.location }
    const rule = createRepeatRule(booking.startDate, repeat)
    const repeatDates = isRepeating
      ? await showSheet<LocalDate[]>((close) => (
          <ModalRepeatDates booking={booking} onClose={close} rule={rule} />
        ))
      : []
    // The screen loses focus on saving, so a second tap during the transition saves nothing.
    if (repeatDates && navigation.isFocused()) {
      const { frequency } = rule
      await saveEvent(draft, frequency === 'never' ? undefined : { dates: repeatDates, frequency })
    }
  })

  return (
    <ScreenLayout
      footer={
        <Column flexGrow gap={8}>
          {formState.isSubmitted && <BannerError message={firstError?.message} />}
          <ButtonAction
            label={t(isRepeating ? 'calendar.repeat.review' : 'common.save')}
            onPress={submitForm}
          />
        </Column>
      }
      leading="close"
      title={t(
        sourceEvent
          ? `calendar.editor.${isCopy ? 'copy' : 'edit'}Title`
          : 'calendar.editor.newTitle',
      )}>
      <ScreenScroll>
        {isCopy && (
          <BannerNotice icon={Copy} message={t('calendar.editor.copyNotice')} tone="primary" />
        )}
        <FormEvent
          canRepeat={!shownEvent?.seriesId && !shownEvent?.sourceId}
          control={control}
          ownDenIds={sourceEvent ? undefined : ownDenIds}
          plansForPack={plansForPack}
          shownEvent={shownEvent}
        />
      </ScreenScroll>
    </ScreenLayout>
  )
}
