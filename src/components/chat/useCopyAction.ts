import Copy from 'lucide-react-native/icons/copy'
import { useTranslation } from 'react-i18next'

import { useServices } from '../../global/services/ServicesContext'
import { useAppDispatch } from '../../redux/hooks'
import { toastShown } from '../../redux/toast/toastSlice'
import type { SheetAction } from '../sheets/ModalActions'

export function useCopyAction(text: string): SheetAction {
  const { t } = useTranslation()
  const { clipboard } = useServices()
  const dispatch = useAppDispatch()
  return {
    icon: Copy,
    label: t('chat.message.copy'),
    onPress: () => {
      clipboard.copyText(text)
      dispatch(toastShown(t('common.copied')))
    },
  }
}
