import PencilOff from 'lucide-react-native/icons/pencil-off'
import { useTranslation } from 'react-i18next'

import { useConfirm } from './useConfirm'

/** Asks whether to discard what was entered into a form. */
export function useConfirmDiscard(): () => Promise<boolean | undefined> {
  const { t } = useTranslation()
  const confirm = useConfirm()
  return () =>
    confirm({
      cancelLabel: t('common.discard.cancel'),
      confirmLabel: t('common.discard.confirm'),
      icon: PencilOff,
      isDestructive: true,
      message: t('common.discard.message'),
      title: t('common.discard.title'),
    })
}
