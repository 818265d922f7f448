import { useNavigation } from '@react-navigation/native'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Copy from 'lucide-react-native/icons/copy'
import Globe from 'lucide-react-native/icons/globe'
import LayoutTemplate from 'lucide-react-native/icons/layout-template'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import Trash2 from 'lucide-react-native/icons/trash-2'
import { useTranslation } from 'react-i18next'

import { buildUpdate } from '../../domain/records/changes'
import { addDays } from '../../domain/time/localTime'
import type { Meeting } from '../../generated/api'
import { useAppDispatch, useAppStore } from '../../redux/hooks'
import { selectMeetingBlocks } from '../../redux/meetings/meetingSelectors'
import { saveAsTemplate } from '../../redux/meetings/meetingThunks'
import { deleteWithUndo, saveChanges } from '../../redux/planning/planningThunks'
import { toastShown } from '../../redux/toast/toastSlice'
import { useToday } from '../hooks/useToday'
import { useItemAuthoring } from '../library/useItemAuthoring'
import { useShowActions } from '../sheets/useShowActions'
import { useCreateMeeting } from './useCreateMeeting'

/** Returns a function that opens the editor's More menu. */
export function useMeetingMenu(): (meeting: Meeting) => void {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const store = useAppStore()
  const navigation = useNavigation()
  const showActions = useShowActions()
  const today = useToday()
  const createMeeting = useCreateMeeting()
  const { shareMeeting } = useItemAuthoring()

  function saveTemplate({ id, title }: Meeting): void {
    dispatch(saveAsTemplate(id, title))
    dispatch(toastShown(t('meetings.templates.savedToast')))
  }

  /** Proposes the same day of the following week, or today if that day has passed. */
  function duplicateMeeting({ date, id, notes, startTime, title }: Meeting): void {
    const blocks = selectMeetingBlocks(store.getState(), id)
    const nextDate = addDays(date, 7)
    createMeeting({ blocks, date: nextDate < today ? today : nextDate, notes, startTime, title })
  }

  function toggleCompletion(meeting: Meeting): void {
    const completedAt = meeting.completedAt ? null : new Date().toISOString()
    dispatch(saveChanges([buildUpdate('meeting', meeting, { completedAt })]))
  }

  function deleteMeeting(meeting: Meeting): void {
    navigation.goBack()
    dispatch(deleteWithUndo('meeting', [meeting], t('meetings.menu.deleted')))
  }

  return (meeting) =>
    showActions(meeting.title, [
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
