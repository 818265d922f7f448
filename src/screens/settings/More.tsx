import LogIn from 'lucide-react-native/icons/log-in'
import LogOut from 'lucide-react-native/icons/log-out'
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
  const user = useAppSelector(selectUser)
  const { requireSignIn } = useAccountGate()
  const signOut = useSignOut()
  return (
    <ScreenLayout title={t('common.tabs.more')}>
      <ScreenScroll>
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
