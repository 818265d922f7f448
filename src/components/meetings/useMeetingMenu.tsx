import { useNavigation } from '@react-navigation/native'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Copy from 'lucide-react-native/icons/copy'
import EyeOff from 'lucide-react-native/icons/eye-off'
import Globe from 'lucide-react-native/icons/globe'
import LayoutTemplate from 'lucide-react-native/icons/layout-template'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import Trash2 from 'lucide-react-native/icons/trash-2'
import { useTranslation } from 'react-i18next'

import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { buildUpdate } from '../../domain/records/changes'
import { addDays, WEEK_DAYS } from '../../domain/time/localTime'
import { useAppDispatch, useAppStore } from '../../redux/hooks'
import { selectLiveRole } from '../../redux/live/liveSelectors'
import { selectMeetingBlocks } from '../../redux/meetings/meetingSelectors'
import { unpublishMeeting } from '../../redux/meetings/publishThunks'
import { saveChanges } from '../../redux/planning/planningThunks'
import { toastShown } from '../../redux/toast/toastSlice'
import { useItemAuthoring } from '../library/useItemAuthoring'
import { useShowActions } from '../sheets/useShowActions'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalTemplateSave from './ModalTemplateSave'
import { useCreateMeeting } from './useCreateMeeting'
import { useDeleteMeeting } from './useDeleteMeeting'

/** Returns a function that opens the editor's More menu. */
export function useMeetingMenu(): (meeting: ResolvedMeeting) => void {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const store = useAppStore()
  const navigation = useNavigation()
  const showSheet = useShowSheet()
  const showActions = useShowActions()
  const createMeeting = useCreateMeeting()
  const deleteMeeting = useDeleteMeeting()
  const { shareMeeting } = useItemAuthoring()

  function saveTemplate(meeting: ResolvedMeeting): void {
    showSheet((close) => <ModalTemplateSave meeting={meeting} onClose={close} />)
  }

  /** Proposes the same day of the following week, unless that day has passed. */
  function duplicateMeeting({ date, id, notes, startTime, title }: ResolvedMeeting): void {
    const blocks = selectMeetingBlocks(store.getState(), id)
    createMeeting({ blocks, date: addDays(date, WEEK_DAYS), notes, startTime, title })
  }

  function toggleCompletion(meeting: ResolvedMeeting): void {
    const completedAt = meeting.completedAt ? null : new Date().toISOString()
    dispatch(saveChanges([buildUpdate('meeting', meeting.record, { completedAt })]))
    if (completedAt && selectLiveRole(store.getState(), meeting.id) !== 'runner') {
      navigation.navigate('MeetingSummary', { meetingId: meeting.id })
    }
  }

  function hidePlan({ id }: ResolvedMeeting): void {
    dispatch(unpublishMeeting(id))
    dispatch(toastShown(t('meetings.publish.unpublished')))
  }

  return (meeting) =>
    showActions(meeting.title, [
      meeting.publishedAt !== null && {
        icon: EyeOff,
        label: t('meetings.publish.unpublish'),
        onPress: () => hidePlan(meeting),
      },
      {
        icon: LayoutTemplate,
        label: t('meetings.menu.saveTemplate'),
        onPress: () => saveTemplate(meeting),
      },
      {
        detail: t('library.share.meetingDetail'),
        icon: Globe,
        label: t('library.share.meetingAction'),
        onPress: () => shareMeeting(meeting),
      },
      { icon: Copy, label: t('common.duplicate'), onPress: () => duplicateMeeting(meeting) },
      {
        icon: meeting.completedAt ? RotateCcw : CircleCheck,
        label: t(meeting.completedAt ? 'meetings.menu.markNotDone' : 'meetings.menu.markDone'),
        onPress: () => toggleCompletion(meeting),
      },
      {
        icon: Trash2,
        label: t('meetings.menu.delete'),
        onPress: () => deleteMeeting(meeting),
        tone: 'danger',
      },
    ])
}
