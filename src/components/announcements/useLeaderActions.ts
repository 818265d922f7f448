import Lock from 'lucide-react-native/icons/lock'
import LockOpen from 'lucide-react-native/icons/lock-open'
import Pin from 'lucide-react-native/icons/pin'
import PinOff from 'lucide-react-native/icons/pin-off'
import { useTranslation } from 'react-i18next'

import { selectIsPinned, selectPoll } from '../../redux/chat/noticeBoardsSlice'
import { setMessagePinned, setPollClosed } from '../../redux/chat/noticeBoardThunks'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectIsParent } from '../../redux/packs/packSelectors'
import { selectIsOffline } from '../../redux/status/statusSlice'
import { toastShown } from '../../redux/toast/toastSlice'
import type { AppThunk } from '../../redux/types'
import { useReportError } from '../hooks/useReportError'
import { useToday } from '../hooks/useToday'
import type { SheetAction } from '../sheets/ModalActions'

/** The pin and poll entries of an announcement's menu. A parent has none. */
export function useLeaderActions(messageId: string): SheetAction[] {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const reportError = useReportError()
  const today = useToday()
  const isParent = useAppSelector(selectIsParent)
  const isDisabled = useAppSelector(selectIsOffline)
  const isPinned = useAppSelector((state) => selectIsPinned(state, messageId))
  const poll = useAppSelector((state) => selectPoll(state, messageId))

  function sendRequest(request: AppThunk<Promise<void>>): void {
    dispatch(request).catch((error: unknown) => dispatch(toastShown(reportError(error))))
  }

  if (isParent) {
    return []
  }
  const pinAction = {
    icon: isPinned ? PinOff : Pin,
    isDisabled,
    label: t(isPinned ? 'announcements.pin.remove' : 'announcements.pin.add'),
    onPress: () => sendRequest(setMessagePinned(messageId, !isPinned)),
  }
  if (!poll || poll.closesOn < today) {
    return [pinAction]
  }
  const { isClosedEarly } = poll
  const closeAction = {
    icon: isClosedEarly ? LockOpen : Lock,
    isDisabled,
    label: t(isClosedEarly ? 'announcements.poll.reopen' : 'announcements.poll.close'),
    onPress: () => sendRequest(setPollClosed(messageId, !isClosedEarly)),
  }
  return [pinAction, closeAction]
}
