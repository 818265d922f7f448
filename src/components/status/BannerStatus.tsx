import { useNavigation, useRoute } from '@react-navigation/native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import LogIn from 'lucide-react-native/icons/log-in'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { SCREEN_GUTTER } from '../../global/theme/metrics'
import { useAppSelector } from '../../redux/hooks'
import { selectUnsentCount } from '../../redux/planning/planningSelectors'
import { selectUser } from '../../redux/session/sessionSlice'
import { selectIsOffline } from '../../redux/status/statusSlice'
import { useAccountGate } from '../account/useAccountGate'
import BannerNotice from '../kit/BannerNotice'
import type { StatusBannerProps } from '../layout/StatusBannerContext'

type Notice = React.ComponentProps<typeof BannerNotice>

/** Shows the most urgent of: a failed write, unsaved changes, an expired session, and Offline. */
export default function BannerStatus(props: StatusBannerProps): React.ReactElement | null {
  const { isFullWidth, offlineMessage } = props
  const notice = useStatusNotice(offlineMessage)
  if (!notice) {
    return null
  }
  return (
    <View style={!isFullWidth && styles.inset}>
      <BannerNotice {...notice} isFullWidth={isFullWidth} />
    </View>
  )
}

function useStatusNotice(offlineMessage: string | undefined): Notice | undefined {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const route = useRoute()
  const { requireSignIn } = useAccountGate()
  const hasWriteFailed = useAppSelector((state) => state.status.hasStorageWriteFailed)
  const failureCount = useAppSelector((state) => state.planning.failures.length)
  const isExpired = useAppSelector((state) => state.session.isExpired)
  const isOffline = useAppSelector(selectIsOffline)
  const hasAccount = useAppSelector((state) => selectUser(state) !== null)
  const hasUnsentChanges = useAppSelector((state) => isOffline && selectUnsentCount(state) > 0)

  if (hasWriteFailed) {
    return { icon: CircleAlert, message: t('sync.writeFailed'), tone: 'danger' }
  }
  if (failureCount > 0 && route.name !== 'SyncFailures') {
    return {
      action: { label: t('sync.review'), onPress: () => navigation.navigate('SyncFailures') },
      icon: CircleAlert,
      message: t('sync.failureCount', { count: failureCount }),
      tone: 'danger',
    }
  }
  if (isExpired) {
    return {
      action: { label: t('account.signIn'), onPress: requireSignIn },
      icon: LogIn,
      message: t('sync.sessionExpired'),
    }
  }
  // Without an account, only a screen that needs the network mentions being offline.
  if (isOffline && (hasAccount || offlineMessage)) {
    const message =
      offlineMessage ?? t(hasUnsentChanges ? 'sync.offlineUnsent' : 'sync.offlineSaved')
    return { icon: WifiOff, message, title: t('sync.offline') }
  }
  return undefined
}

const styles = StyleSheet.create({ inset: { marginHorizontal: SCREEN_GUTTER, marginTop: 12 } })
