import { useTranslation } from 'react-i18next'

import FamilyHome from '../../components/family/FamilyHome'
import ScreenLayout from '../../components/layout/ScreenLayout'

export default function ParentPreview(): React.ReactElement {
  const { t } = useTranslation()
  return (
    <ScreenLayout hasHero leading="close" title={t('family.preview.screenTitle')}>
      <FamilyHome isBelowScreenBar />
    </ScreenLayout>
  )
}
