import HandHelping from 'lucide-react-native/icons/hand-helping'
import ListChecks from 'lucide-react-native/icons/list-checks'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'

import type { ResolvedEvent } from '../../domain/calendar/planTimes'
import { selectEventChecklist } from '../../redux/checklists/checklistSelectors'
import { useAppSelector } from '../../redux/hooks'
import { useUpcomingEvents } from '../calendar/useUpcomingEvents'
import { useNewChecklist } from '../checklists/useNewChecklist'
import ButtonAction from '../kit/ButtonAction'
import { useIsEventOpen } from '../responses/useIsEventOpen'
import type { SheetAction } from '../sheets/ModalActions'
import { useShowActions } from '../sheets/useShowActions'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalSignupEditor from '../signups/ModalSignupEditor'
import { useEventOptions } from './useEventOptions'

type Props = { event: ResolvedEvent }

/** Opens a menu of what an upcoming event does not have yet. */
export default function ButtonAddToEvent(props: Props): React.ReactElement | null {
  const { event } = props
  const { t } = useTranslation()
  const showActions = useShowActions()
  const showSheet = useShowSheet()
  const openNewChecklist = useNewChecklist()
  const hasChecklist = useAppSelector(
    (state) => selectEventChecklist(state, event.id) !== undefined,
  )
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
  const packActions = hasChecklist ? [sheetAction] : [sheetAction, checklistAction]
  const actions = isOpen ? [...packActions, ...unusedOptions] : unusedOptions
  return isUpcoming && actions.length > 0 ? (
    <ButtonAction
      icon={Plus}
      label={t('events.add.button')}
      onPress={() => showActions(t('events.add.label'), actions)}
      variant="tonal"
    />
  ) : null
}
