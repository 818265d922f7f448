import { useTranslation } from 'react-i18next'

import { useServices } from '../../global/services/ServicesContext'
import { useAppDispatch } from '../../redux/hooks'
import { toastShown } from '../../redux/toast/toastSlice'

/** Returns a function that copies `text` to the clipboard and confirms it with a toast. */
export function useCopyText(): (text: string) => void {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { clipboard } = useServices()
  return (text) => {
    clipboard.copyText(text)
    dispatch(toastShown(t('common.copied')))
  }
}
