import { useTranslation } from 'react-i18next'

import ModalSharePreview from '../sharing/ModalSharePreview'
import { useShowSheet } from '../sheets/useShowSheet'

/** Returns a function that previews `text`, from where it can be shared or copied. */
export function useShareNotice(): (text: string) => void {
  const { t } = useTranslation()
  const showSheet = useShowSheet()
  return (text) => {
    const description = t('events.share.description')
    const versions = [{ description, label: t('sharing.families.label'), text }]
    showSheet((close) => (
      <ModalSharePreview
        onClose={close}
        title={t('calendar.cancel.shareTitle')}
        versions={versions}
      />
    ))
  }
}
