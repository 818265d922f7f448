import HardDrive from 'lucide-react-native/icons/hard-drive'
import { useTranslation } from 'react-i18next'
import { SafeAreaView } from 'react-native-safe-area-context'

import { useRequest } from '../../components/hooks/useRequest'
import BannerError from '../../components/kit/BannerError'
import ButtonAction from '../../components/kit/ButtonAction'
import { layoutStyles } from '../../components/kit/layoutStyles'
import StateMessage from '../../components/kit/StateMessage'
import ScreenScroll from '../../components/layout/ScreenScroll'
import { useServices } from '../../global/services/ServicesContext'
import { exportReadableState } from '../../redux/backup/backupThunks'

type Props = { onRetry: () => void }

/** Shown instead of the app when the stored state cannot be read. */
export default function StartupFailure(props: Props): React.ReactElement {
  const { t } = useTranslation()
  const services = useServices()
  const { errorMessage, isPending, runRequest } = useRequest()
  return (
    <SafeAreaView style={layoutStyles.grow}>
      <ScreenScroll>
        <StateMessage
          icon={HardDrive}
          message={t('backup.recovery.message')}
          title={t('backup.recovery.title')}>
          <ButtonAction label={t('common.tryAgain')} onPress={props.onRetry} variant="accent" />
          <ButtonAction
            isLoading={isPending}
            label={t('backup.recovery.export')}
            onPress={() => runRequest(() => exportReadableState(services))}
            variant="tonal"
          />
          <BannerError message={errorMessage && t('backup.recovery.failed')} />
        </StateMessage>
      </ScreenScroll>
    </SafeAreaView>
  )
}
