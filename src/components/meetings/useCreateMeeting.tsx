import { StackActions, useNavigation, useRoute } from '@react-navigation/native'

import { getMeetingDefaults } from '../../domain/calendar/meetingLink'
import type { BlockDraft } from '../../domain/meetings/blocks'
import type { MeetingDetails } from '../../domain/meetings/meeting'
import { convertToLocal } from '../../domain/time/localTime'
import { useAppDispatch, useAppStore } from '../../redux/hooks'
import { selectMeetings } from '../../redux/meetings/meetingSelectors'
import { createMeeting } from '../../redux/meetings/meetingThunks'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import { selectRecord } from '../../redux/planning/planningSelectors'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalMeetingDetails from './ModalMeetingDetails'

const DEFAULT_START_TIME = '18:30'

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
    const initialDetails: MeetingDetails = {
      title: '',
      date: convertToLocal(Date.now(), timeZone).date,
      startTime: selectMeetings(state).at(-1)?.startTime ?? DEFAULT_START_TIME,
      eventId: null,
      ...seedDetails,
      ...(event && getMeetingDefaults(event, timeZone)),
    }
    const details = await showSheet<MeetingDetails>((close) => (
      <ModalMeetingDetails details={initialDetails} isNew onClose={close} />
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
