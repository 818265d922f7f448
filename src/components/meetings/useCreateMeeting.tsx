import { StackActions, useNavigation, useRoute } from '@react-navigation/native'

import { DEFAULT_START_TIME, getDefaultDate } from '../../domain/calendar/eventDraft'
import type { BlockDraft } from '../../domain/meetings/blocks'
import { getMeetingDefaults, type MeetingDetails } from '../../domain/meetings/meetingDetails'
import { convertToLocal } from '../../domain/time/localTime'
import { useAppDispatch, useAppStore } from '../../redux/hooks'
import { selectMeetings } from '../../redux/meetings/meetingSelectors'
import { createMeeting } from '../../redux/meetings/meetingThunks'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import { selectRecord } from '../../redux/planning/planningSelectors'
import type { RootState } from '../../redux/types'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalMeetingDetails from './ModalMeetingDetails'

type MeetingSeed = Partial<MeetingDetails> & { blocks?: readonly BlockDraft[]; notes?: string }

/** Returns a function that asks for a new meeting's details, creates it and opens its editor. */
export function useCreateMeeting(): (seed?: MeetingSeed) => Promise<void> {
  const dispatch = useAppDispatch()
  const store = useAppStore()
  const navigation = useNavigation()
  const route = useRoute()
  const showSheet = useShowSheet()

  return async ({ blocks = [], eventId, notes, ...seedDetails } = {}) => {
    const state = store.getState()
    const timeZone = selectTimeZone(state)
    const event = selectRecord(state, 'event', eventId)
    const initialDetails = event
      ? getMeetingDefaults(event, timeZone)
      : getDraftDefaults(state, seedDetails)
    const details = await showSheet<MeetingDetails>((close) => (
      <ModalMeetingDetails details={initialDetails} onClose={close} />
    ))
    if (details) {
      const meetingId = dispatch(createMeeting({ ...details, notes }, blocks))
      // Back from the editor skips the template picker.
      const createAction =
        route.name === 'TemplatePicker' ? StackActions.replace : StackActions.push
      navigation.dispatch(createAction('MeetingEditor', { meetingId }))
    }
  }
}

/** The proposed start is always in the future, so a seed's `date` that has passed is replaced. */
function getDraftDefaults(state: RootState, seed: Partial<MeetingDetails>): MeetingDetails {
  const startTime = seed.startTime ?? selectMeetings(state).at(-1)?.startTime ?? DEFAULT_START_TIME
  const defaultDate = getDefaultDate(convertToLocal(Date.now(), selectTimeZone(state)), startTime)
  const date = seed.date && seed.date > defaultDate ? seed.date : defaultDate
  return { title: seed.title ?? '', date, startTime, eventId: null }
}
