import Copy from 'lucide-react-native/icons/copy'
import { useTranslation } from 'react-i18next'

import { useCopyText } from '../hooks/useCopyText'
import type { SheetAction } from '../sheets/ModalActions'

export function useCopyAction(text: string): SheetAction {
  const { t } = useTranslation()
  const copyText = useCopyText()
  return { icon: Copy, label: t('chat.message.copy'), onPress: () => copyText(text) }
}
