import Megaphone from 'lucide-react-native/icons/megaphone'
import { useTranslation } from 'react-i18next'

import { useServices } from '../../global/services/ServicesContext'
import { useConfirm } from '../sheets/useConfirm'

/** Returns a function that previews `text`, then opens the share sheet. */
export function useShareNotice(): (text: string) => void {
  const { t } = useTranslation()
  const { share } = useServices()
  const confirm = useConfirm()
  return (text) =>
    confirm({
      cancelLabel: t('common.notNow'),
      confirmLabel: t('calendar.cancel.shareMessage'),
      icon: Megaphone,
      message: text,
      onConfirm: () => share.shareText(text),
      title: t('calendar.cancel.shareTitle'),
    })
}
