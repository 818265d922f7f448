import HandHelping from 'lucide-react-native/icons/hand-helping'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'

import type { ResolvedEvent } from '../../domain/calendar/planTimes'
import ButtonAction from '../kit/ButtonAction'
import { useIsEventOpen } from '../responses/useIsEventOpen'
import { useUpcomingEvents } from '../responses/useUpcomingEvents'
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
  const actions = isOpen ? [sheetAction, ...unusedOptions] : unusedOptions
  return isUpcoming && actions.length > 0 ? (
    <ButtonAction
      icon={Plus}
      label={t('events.add.button')}
      onPress={() => showActions(t('events.add.label'), actions)}
      variant="tonal"
    />
  ) : null
}
