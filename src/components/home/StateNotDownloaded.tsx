import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppSelector } from '../../redux/hooks'
import { selectIsOffline } from '../../redux/status/statusSlice'
import StateLoading from '../kit/StateLoading'
import StateMessage from '../kit/StateMessage'

/** Replaces pack data that this phone has not stored yet: a skeleton, or a message while offline. */
export default function StateNotDownloaded(): React.ReactElement {
  const { t } = useTranslation()
  const isOffline = useAppSelector(selectIsOffline)
  return isOffline ? (
    <StateMessage
      icon={WifiOff}
      message={t('home.notDownloaded.message')}
      title={t('home.notDownloaded.title')}
    />
  ) : (
    <View style={styles.skeleton}>
      <StateLoading />
    </View>
  )
}

const styles = StyleSheet.create({ skeleton: { paddingTop: 8 } })
