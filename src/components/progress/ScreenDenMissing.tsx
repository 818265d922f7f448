import { useTranslation } from 'react-i18next'

import ScreenMissing from '../layout/ScreenMissing'

export default function ScreenDenMissing(): React.ReactElement {
  const { t } = useTranslation()
  return (
    <ScreenMissing message={t('progress.missing.message')} title={t('progress.missing.title')} />
  )
}
