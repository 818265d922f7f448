import { useNavigation } from '@react-navigation/native'
import Users from 'lucide-react-native/icons/users'
import { useTranslation } from 'react-i18next'

import AppText from '../../components/kit/AppText'
import ButtonAction from '../../components/kit/ButtonAction'
import CardRows from '../../components/kit/CardRows'
import StateMessage from '../../components/kit/StateMessage'
import ScreenHero from '../../components/layout/ScreenHero'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenScroll from '../../components/layout/ScreenScroll'
import CardInvite from '../../components/packs/CardInvite'
import { formatPackNumber } from '../../components/packs/formatPackName'
import RowRoster from '../../components/scouts/RowRoster'
import { useAppSelector } from '../../redux/hooks'
import { selectActiveMembership } from '../../redux/packs/packSelectors'

export default function Pack(): React.ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const membership = useAppSelector(selectActiveMembership)
  if (!membership?.invite) {
    return (
      <ScreenLayout title={t('common.tabs.pack')}>
        <ScreenScroll>
          <CardRows>
            <RowRoster />
          </CardRows>
          <StateMessage
            icon={Users}
            message={t('packs.empty.message')}
            title={t('packs.empty.title')}>
            <ButtonAction
              label={t('packs.create.title')}
              onPress={() => navigation.navigate('PackCreate')}
            />
            <ButtonAction
              label={t('packs.join.title')}
              onPress={() => navigation.navigate('PackJoin')}
              variant="tonal"
            />
          </StateMessage>
        </ScreenScroll>
      </ScreenLayout>
    )
  }
  const { invite, pack } = membership
  return (
    <ScreenLayout hasHero title={formatPackNumber(pack)}>
      <ScreenScroll>
        <ScreenHero card={<CardInvite invite={invite} pack={pack} />}>
          <AppText align="center" color="onHeaderMuted" variant="detail">
            {pack.name}
          </AppText>
        </ScreenHero>
        <CardRows>
          <RowRoster />
        </CardRows>
      </ScreenScroll>
    </ScreenLayout>
  )
}
