import MessageSquareText from 'lucide-react-native/icons/message-square-text'
import Phone from 'lucide-react-native/icons/phone'
import { useTranslation } from 'react-i18next'

import { buildPhoneUrl } from '../../domain/members/phoneNumber'
import { useOpenUrl } from '../hooks/useOpenUrl'
import type { SheetAction } from '../sheets/ModalActions'

/** Returns a function that lists Text and Call for one number, or nothing for an empty one. */
export function usePhoneActions(): (phoneNumber: string) => SheetAction[] {
  const { t } = useTranslation()
  const openUrl = useOpenUrl()

  function buildAction(scheme: 'sms' | 'tel', phoneNumber: string): SheetAction {
    const failureMessage = t('members.phone.openFailed', { phoneNumber })
    return {
      detail: phoneNumber,
      icon: scheme === 'sms' ? MessageSquareText : Phone,
      label: t(`members.phone.actions.${scheme}`),
      onPress: () => openUrl(buildPhoneUrl(scheme, phoneNumber), failureMessage),
      tone: 'success',
    }
  }

  return (phoneNumber) =>
    phoneNumber ? [buildAction('sms', phoneNumber), buildAction('tel', phoneNumber)] : []
}
