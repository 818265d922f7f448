import { useNavigation, useRoute } from '@react-navigation/native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Download from 'lucide-react-native/icons/download'
import LogIn from 'lucide-react-native/icons/log-in'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { getActiveLanguage } from '../../domain/languages/activeLanguage'
import { useServices } from '../../global/services/ServicesContext'
import { SCREEN_GUTTER } from '../../global/theme/metrics'
import { useAppSelector } from '../../redux/hooks'
import { selectUser } from '../../redux/session/sessionSlice'
import { selectOfflineStatus } from '../../redux/status/statusSelectors'
import { useAccountGate } from '../account/useAccountGate'
import { useOpenUrl } from '../hooks/useOpenUrl'
import BannerNotice from '../kit/BannerNotice'
import type { StatusBannerProps } from '../layout/StatusBannerContext'

type Notice = React.ComponentProps<typeof BannerNotice>

/** Shows up to two notices: one about saving, and one about the connection. */
export default function BannerStatus(props: StatusBannerProps): React.ReactElement | null {
  const { isFullWidth, offlineMessage } = props
  const saveNotice = useSaveNotice()
  const connectionNotice = useConnectionNotice(offlineMessage)
  if (!saveNotice && !connectionNotice) {
    return null
  }
  return (
    <View style={!isFullWidth && styles.inset}>
      {saveNotice && <BannerNotice {...saveNotice} isFullWidth={isFullWidth} />}
      {connectionNotice && <BannerNotice {...connectionNotice} isFullWidth={isFullWidth} />}
    </View>
  )
}

function useSaveNotice(): Notice | undefined {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const route = useRoute()
  const hasWriteFailed = useAppSelector((state) => state.status.hasStorageWriteFailed)
  const failureCount = useAppSelector((state) => state.planning.failures.length)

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
  return undefined
}

function useConnectionNotice(offlineMessage: string | undefined): Notice | undefined {
  const { t } = useTranslation()
  const { requireSignIn } = useAccountGate()
  const { appLinkOrigin } = useServices()
  const openUrl = useOpenUrl()
  const isUpdateRequired = useAppSelector((state) => state.status.isUpdateRequired)
  const isExpired = useAppSelector((state) => state.session.isExpired)
  const offlineStatus = useAppSelector(selectOfflineStatus)
  const hasAccount = useAppSelector((state) => selectUser(state) !== null)

  if (isUpdateRequired) {
    const url = `${appLinkOrigin}/update?lang=${getActiveLanguage()}`
    return {
      action: {
        label: t('system.update.action'),
        onPress: () => openUrl(url, t('settings.about.contactFailed', { url })),
      },
      icon: Download,
      message: t('system.update.message'),
      title: t('system.update.title'),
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
  if (offlineStatus && (hasAccount || offlineMessage)) {
    const message = offlineMessage ?? t(`sync.offlineMessages.${offlineStatus}`)
    return { icon: WifiOff, message, title: t('sync.offline') }
  }
  return undefined
}

const styles = StyleSheet.create({
  inset: { gap: 8, marginHorizontal: SCREEN_GUTTER, marginTop: 12 },
})
