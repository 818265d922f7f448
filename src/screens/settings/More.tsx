import { useNavigation } from '@react-navigation/native'
import Info from 'lucide-react-native/icons/info'
import Settings from 'lucide-react-native/icons/settings'
import ShieldPlus from 'lucide-react-native/icons/shield-plus'
import { useTranslation } from 'react-i18next'

import CardAccount from '../../components/account/CardAccount'
import RowCampouts from '../../components/campouts/RowCampouts'
import RowDrafts from '../../components/drafts/RowDrafts'
import CardRows from '../../components/kit/CardRows'
import RowItem from '../../components/kit/RowItem'
import Section from '../../components/kit/Section'
import TileIcon from '../../components/kit/TileIcon'
import ScreenHero from '../../components/layout/ScreenHero'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenScroll from '../../components/layout/ScreenScroll'
import RowNotificationSettings from '../../components/notifications/RowNotificationSettings'
import SectionMyPack from '../../components/packs/SectionMyPack'
import { useAppSelector } from '../../redux/hooks'
import { selectIsParent } from '../../redux/packs/packSelectors'

export default function More(): React.ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isParent = useAppSelector(selectIsParent)
  return (
    <ScreenLayout hasHero title={t('common.tabs.more')}>
      <ScreenScroll>
        <ScreenHero card={<CardAccount />} />
        <CardRows>
          {!isParent && <RowCampouts />}
          {!isParent && <RowDrafts />}
          <RowItem
            detail={t('safety.menuDetail')}
            leading={<TileIcon icon={ShieldPlus} tone="danger" />}
            onPress={() => navigation.navigate('Safety')}
            title={t('safety.title')}
          />
        </CardRows>
        <SectionMyPack />
        <Section title={t('settings.app')} variant="overline">
          <CardRows>
            <RowItem
              detail={t('settings.menuDetail')}
              leading={<TileIcon icon={Settings} tone="neutral" />}
              onPress={() => navigation.navigate('Settings')}
              title={t('settings.title')}
            />
            <RowNotificationSettings />
            <RowItem
              detail={t('settings.about.menuDetail')}
              leading={<TileIcon icon={Info} />}
              onPress={() => navigation.navigate('About')}
              title={t('settings.about.title')}
            />
          </CardRows>
        </Section>
      </ScreenScroll>
    </ScreenLayout>
  )
}
