import { useTranslation } from 'react-i18next'

import SectionAccount from '../../components/account/SectionAccount'
import SectionAccountAccess from '../../components/account/SectionAccountAccess'
import SectionBackup from '../../components/backup/SectionBackup'
import SectionLanguage from '../../components/languages/SectionLanguage'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenScroll from '../../components/layout/ScreenScroll'
import SectionAppearance from '../../components/settings/SectionAppearance'
import SectionCues from '../../components/settings/SectionCues'
import { useAppSelector } from '../../redux/hooks'
import { selectIsParent } from '../../redux/packs/packSelectors'
import { selectUser } from '../../redux/session/sessionSlice'

export default function Settings(): React.ReactElement {
  const { t } = useTranslation()
  const user = useAppSelector(selectUser)
  const isParent = useAppSelector(selectIsParent)
  return (
    <ScreenLayout title={t('settings.title')}>
      <ScreenScroll>
        {user && <SectionAccount user={user} />}
        <SectionLanguage />
        <SectionAppearance />
        {!isParent && <SectionCues />}
        <SectionBackup />
        {user && <SectionAccountAccess user={user} />}
      </ScreenScroll>
    </ScreenLayout>
  )
}
