import { useTranslation } from 'react-i18next'

import ScreenMissing from '../layout/ScreenMissing'

export default function ScreenPackMissing(): React.ReactElement {
  const { t } = useTranslation()
  return <ScreenMissing message={t('packs.missing.message')} title={t('packs.missing.title')} />
}
