import { useNavigation } from '@react-navigation/native'
import LogIn from 'lucide-react-native/icons/log-in'
import LogOut from 'lucide-react-native/icons/log-out'
import ShieldPlus from 'lucide-react-native/icons/shield-plus'
import { useTranslation } from 'react-i18next'

import { useAccountGate } from '../../components/account/useAccountGate'
import { useSignOut } from '../../components/account/useSignOut'
import CardRows from '../../components/kit/CardRows'
import RowItem from '../../components/kit/RowItem'
import Section from '../../components/kit/Section'
import TileIcon from '../../components/kit/TileIcon'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenScroll from '../../components/layout/ScreenScroll'
import { useAppSelector } from '../../redux/hooks'
import { selectUser } from '../../redux/session/sessionSlice'

export default function More(): React.ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const user = useAppSelector(selectUser)
  const { requireSignIn } = useAccountGate()
  const signOut = useSignOut()
  return (
    <ScreenLayout title={t('common.tabs.more')}>
      <ScreenScroll>
        <CardRows>
          <RowItem
            detail={t('safety.menuDetail')}
            leading={<TileIcon icon={ShieldPlus} tone="danger" />}
            onPress={() => navigation.navigate('Safety')}
            title={t('safety.title')}
          />
        </CardRows>
        <Section title={t('settings.account')} variant="overline">
          <CardRows>
            {user ? (
              <RowItem
                detail={user.displayName}
                leading={<TileIcon icon={LogOut} />}
                onPress={signOut}
                title={t('account.signOut')}
              />
            ) : (
              <RowItem
                detail={t('settings.signInDetail')}
                leading={<TileIcon icon={LogIn} />}
                onPress={requireSignIn}
                title={t('account.signIn')}
              />
            )}
          </CardRows>
        </Section>
      </ScreenScroll>
    </ScreenLayout>
  )
}
