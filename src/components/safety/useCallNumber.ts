import { useTranslation } from 'react-i18next'

import { useOpenUrl } from '../hooks/useOpenUrl'

export function useCallNumber(): (number: string) => void {
  const { t } = useTranslation()
  const openUrl = useOpenUrl()
  return (number) => openUrl(`tel:${number}`, t('safety.callFailed', { number }))
}
