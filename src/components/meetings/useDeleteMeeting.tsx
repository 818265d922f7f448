import { useNavigation } from '@react-navigation/native'
import CalendarX from 'lucide-react-native/icons/calendar-x'
import ClipboardX from 'lucide-react-native/icons/clipboard-x'
import Trash2 from 'lucide-react-native/icons/trash-2'
import { useTranslation } from 'react-i18next'

import { isUpcomingEvent } from '../../domain/calendar/calendarEntries'
import type { ResolvedEvent } from '../../domain/calendar/planTimes'
import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { convertToLocal } from '../../domain/time/localTime'
import { selectCalendarEntries, selectEvent } from '../../redux/calendar/calendarSelectors'
import { cancelEvent } from '../../redux/calendar/calendarThunks'
import { useAppDispatch, useAppStore } from '../../redux/hooks'
import { selectIsWholeEvent } from '../../redux/meetings/meetingSelectors'
import { deleteMeetingWithUndo } from '../../redux/meetings/meetingThunks'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import ModalCancelEvent from '../calendar/ModalCancelEvent'
import { useConfirmEventDeletion } from '../calendar/useConfirmEventDeletion'
import { useAnnounceCancellation } from '../notices/useAnnounceCancellation'
import { useShowActions } from '../sheets/useShowActions'
import { useShowSheet } from '../sheets/useShowSheet'
import { useConfirmProgressLoss } from './useConfirmProgressLoss'

/** Returns a function that deletes a meeting. It asks if families expect it or it holds progress. */
export function useDeleteMeeting(): (meeting: ResolvedMeeting) => Promise<void> {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const store = useAppStore()
  const navigation = useNavigation()
  const showActions = useShowActions()
  const showSheet = useShowSheet()
  const confirmEventDeletion = useConfirmEventDeletion()
  const confirmProgressLoss = useConfirmProgressLoss()
  const announceCancellation = useAnnounceCancellation()

  /** Returns the meeting's event if it is upcoming and consists of this published plan. */
  function findExpectedEvent(meeting: ResolvedMeeting): ResolvedEvent | undefined {
    const state = store.getState()
    const now = convertToLocal(Date.now(), selectTimeZone(state))
    const isUpcoming = selectCalendarEntries(state).some(
      (entry) => entry.id === meeting.eventId && isUpcomingEvent(entry, now),
    )
    return meeting.publishedAt && isUpcoming && selectIsWholeEvent(state, meeting)
      ? selectEvent(state, meeting.eventId)
      : undefined
  }

  function deleteMeeting(meetingId: string, { deletesEvent = false } = {}): void {
    navigation.goBack()
    dispatch(deleteMeetingWithUndo(meetingId, { deletesEvent }))
  }

  async function requestCancellation(meetingId: string, event: ResolvedEvent): Promise<void> {
    const cancelReason = await showSheet<string>((close) => <ModalCancelEvent onClose={close} />)
    if (cancelReason !== undefined) {
      dispatch(cancelEvent(event.record, cancelReason))
      deleteMeeting(meetingId)
      announceCancellation([event.id])
    }
  }

  async function requestDeletion(meetingId: string, event: ResolvedEvent): Promise<void> {
    if (await confirmEventDeletion([event.id])) {
      deleteMeeting(meetingId, { deletesEvent: true })
    }
  }

  return async (meeting) => {
    if (!(await confirmProgressLoss(meeting))) {
      return
    }
    const event = findExpectedEvent(meeting)
    if (!event) {
      deleteMeeting(meeting.id)
      return
    }
    showActions(t('meetings.delete.title'), [
      {
        detail: t('meetings.delete.cancelDetail'),
        icon: CalendarX,
        label: t('meetings.delete.cancel'),
        onPress: () => requestCancellation(meeting.id, event),
        tone: 'warning',
      },
      {
        detail: t('meetings.delete.planDetail'),
        icon: ClipboardX,
        label: t('meetings.delete.plan'),
        onPress: () => deleteMeeting(meeting.id),
      },
      {
        detail: t('meetings.delete.bothDetail'),
        icon: Trash2,
        label: t('meetings.delete.both'),
        onPress: () => requestDeletion(meeting.id, event),
        tone: 'danger',
      },
    ])
  }
}
