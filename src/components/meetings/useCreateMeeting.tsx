import { StackActions, useNavigation, useRoute } from '@react-navigation/native'

import { isMeetingType } from '../../domain/calendar/calendarEntries'
import { DEFAULT_START_TIME, getDefaultDate } from '../../domain/calendar/eventDraft'
import { convertToLocalTimes, isWithinOneDay } from '../../domain/calendar/eventTimes'
import type { BlockDraft } from '../../domain/meetings/blocks'
import { getMeetingDefaults, type MeetingDetails } from '../../domain/meetings/meetingDetails'
import { convertToLocal } from '../../domain/time/localTime'
import type { Event } from '../../generated/api'
import { selectNextUnplannedEntry } from '../../redux/calendar/calendarSelectors'
import { useAppDispatch, useAppStore } from '../../redux/hooks'
import {
  selectEmptyMeeting,
  selectEventMeetings,
  selectMeetings,
} from '../../redux/meetings/meetingSelectors'
import { createMeeting } from '../../redux/meetings/meetingThunks'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import { selectRecord } from '../../redux/planning/planningSelectors'
import type { RootState } from '../../redux/types'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalMeetingDetails from './ModalMeetingDetails'

/** Without `eventId`, a meeting for a den takes that den's next date that has no plan. */
export type MeetingTarget = { denId?: string; eventId?: string | null }

type MeetingSeed = MeetingTarget &
  Partial<MeetingDetails> & {
    blocks?: readonly BlockDraft[]
    /** By default, the plan of an event has the event's title. */
    keepsTitle?: boolean
    notes?: string
  }

/** Returns a function that asks for a new meeting's details, creates it and opens its editor. */
export function useCreateMeeting(): (seed?: MeetingSeed) => Promise<void> {
  const dispatch = useAppDispatch()
  const store = useAppStore()
  const navigation = useNavigation()
  const route = useRoute()
  const showSheet = useShowSheet()

  return async ({ blocks = [], denId, eventId, keepsTitle, notes, ...seedDetails } = {}) => {
    const state = store.getState()
    const timeZone = selectTimeZone(state)
    const today = convertToLocal(Date.now(), timeZone).date
    const event = selectRecord(
      state,
      'event',
      eventId ?? selectNextUnplannedEntry(state, today, denId)?.id,
    )
    const initialDetails = event
      ? {
          ...getMeetingDefaults(event, timeZone),
          title: (keepsTitle && seedDetails.title) || event.title,
        }
      : getDraftDefaults(state, seedDetails)
    const details =
      eventId && event && selectImpliesDetails(state, event)
        ? initialDetails
        : await showSheet<MeetingDetails>((close) => (
            <ModalMeetingDetails details={initialDetails} onClose={close} />
          ))
    if (details) {
      const meetingId = dispatch(createMeeting({ ...details, notes }, blocks))
      // Back from the editor skips the picker.
      const createAction = route.name === 'MeetingCreate' ? StackActions.replace : StackActions.push
      navigation.dispatch(createAction('MeetingEditor', { meetingId }))
    }
  }
}

/** True if a new plan is all of `event`, so that there is nothing to ask. */
function selectImpliesDetails(state: RootState, event: Event): boolean {
  return (
    isMeetingType(event.type) &&
    isWithinOneDay(convertToLocalTimes(event, selectTimeZone(state))) &&
    (selectEventMeetings(state, event.id).length === 0 ||
      selectEmptyMeeting(state, event.id) !== undefined)
  )
}

/** The proposed start is always in the future, so a seed's `date` that has passed is replaced. */
function getDraftDefaults(state: RootState, seed: Partial<MeetingDetails>): MeetingDetails {
  const startTime = seed.startTime ?? selectMeetings(state).at(-1)?.startTime ?? DEFAULT_START_TIME
  const defaultDate = getDefaultDate(convertToLocal(Date.now(), selectTimeZone(state)), startTime)
  const date = seed.date && seed.date > defaultDate ? seed.date : defaultDate
  return { title: seed.title ?? '', date, startTime, eventId: null }
}
