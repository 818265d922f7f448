import CloudOff from 'lucide-react-native/icons/cloud-off'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { refreshAllResources } from '../../redux/account/sessionListeners'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectDownloadStatus } from '../../redux/status/statusSelectors'
import { useRequest } from '../hooks/useRequest'
import ButtonAction from '../kit/ButtonAction'
import StateLoading from '../kit/StateLoading'
import StateMessage from '../kit/StateMessage'

/** Replaces data that this phone has not stored yet: a skeleton, or why it cannot be loaded. */
export default function StateNotDownloaded(): React.ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { isPending, runRequest } = useRequest()
  const status = useAppSelector(selectDownloadStatus)
  if (status === 'loading') {
    return (
      <View style={styles.skeleton}>
        <StateLoading />
      </View>
    )
  }
  return (
    <StateMessage
      icon={status === 'offline' ? WifiOff : CloudOff}
      message={t(`home.notDownloaded.${status}`)}
      title={t('home.notDownloaded.title')}>
      {status === 'failed' && (
        <ButtonAction
          isLoading={isPending}
          label={t('common.tryAgain')}
          onPress={() => runRequest(() => dispatch(refreshAllResources()))}
          variant="tonal"
        />
      )}
    </StateMessage>
  )
}

const styles = StyleSheet.create({ skeleton: { paddingTop: 8 } })
