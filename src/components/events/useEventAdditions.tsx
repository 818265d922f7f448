import { useNavigation } from '@react-navigation/native'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import HandHelping from 'lucide-react-native/icons/hand-helping'
import ListChecks from 'lucide-react-native/icons/list-checks'
import { useTranslation } from 'react-i18next'

import { isMeetingType } from '../../domain/calendar/calendarEntries'
import type { ResolvedEvent } from '../../domain/calendar/planTimes'
import { selectEventChecklist } from '../../redux/checklists/checklistSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectEventMeetings } from '../../redux/meetings/meetingSelectors'
import { useUpcomingEvents } from '../calendar/useUpcomingEvents'
import { useNewChecklist } from '../checklists/useNewChecklist'
import { useIsEventOpen } from '../responses/useIsEventOpen'
import type { SheetAction } from '../sheets/ModalActions'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalSignupEditor from '../signups/ModalSignupEditor'
import { useEventOptions } from './useEventOptions'

/** The actions that add what an upcoming event does not have yet. */
export function useEventAdditions(event: ResolvedEvent): SheetAction[] {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const showSheet = useShowSheet()
  const openNewChecklist = useNewChecklist()
  const hasChecklist = useAppSelector(
    (state) => selectEventChecklist(state, event.id) !== undefined,
  )
  const hasPlan = useAppSelector((state) => selectEventMeetings(state, event.id).length > 0)
  const isUpcoming = useUpcomingEvents().some(({ id }) => id === event.id)
  const isOpen = useIsEventOpen(event.id)
  const unusedOptions = useEventOptions(event.record).filter(({ summary }) => summary === null)
  const sheetAction: SheetAction = {
    detail: t('events.add.sheet'),
    icon: HandHelping,
    label: t('events.add.sheetTitle'),
    onPress: () => showSheet((close) => <ModalSignupEditor event={event} onClose={close} />),
    tone: 'orange',
  }
  const checklistAction: SheetAction = {
    detail: t('checklists.create.scopes.event.detail'),
    icon: ListChecks,
    label: t('checklists.eventTitle'),
    onPress: () => openNewChecklist(event.id),
    tone: 'success',
  }
  const planAction: SheetAction = {
    detail: t('events.add.plan'),
    icon: ClipboardList,
    label: t('calendar.plan.title', { count: 1 }),
    onPress: () => navigation.navigate('MeetingCreate', { eventId: event.id }),
  }
  const actions = [
    isOpen && sheetAction,
    isOpen && !hasChecklist && checklistAction,
    ...unusedOptions,
    // SectionEventMeeting offers a plan in the other cases.
    !hasPlan && !isMeetingType(event.type) && planAction,
  ]
  return isUpcoming ? actions.filter((action) => action !== false) : []
}
