import { useNavigation } from '@react-navigation/native'
import BookOpen from 'lucide-react-native/icons/book-open'
import FilePlus from 'lucide-react-native/icons/file-plus'
import LayoutTemplate from 'lucide-react-native/icons/layout-template'
import { useTranslation } from 'react-i18next'

import type { SheetAction } from '../sheets/ModalActions'
import { useCreateMeeting } from './useCreateMeeting'

/** The ways to start a meeting, the recommended one first and Blank last. */
export function useNewMeetingActions(): SheetAction[] {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const createMeeting = useCreateMeeting()
  return [
    {
      detail: t('meetings.new.templateDetail'),
      icon: LayoutTemplate,
      label: t('meetings.new.template'),
      onPress: () => navigation.navigate('TemplatePicker'),
    },
    {
      detail: t('library.fromPlanDetail'),
      icon: BookOpen,
      label: t('library.fromPlan'),
      onPress: () => navigation.navigate('PlanPicker'),
      tone: 'purple',
    },
    {
      detail: t('meetings.new.blankDetail'),
      icon: FilePlus,
      label: t('meetings.new.blank'),
      onPress: () => createMeeting(),
      tone: 'teal',
    },
  ]
}
