import HardDrive from 'lucide-react-native/icons/hard-drive'
import { useTranslation } from 'react-i18next'
import { SafeAreaView } from 'react-native-safe-area-context'

import ButtonAction from '../../components/kit/ButtonAction'
import { layoutStyles } from '../../components/kit/layoutStyles'
import StateMessage from '../../components/kit/StateMessage'
import ScreenScroll from '../../components/layout/ScreenScroll'

type Props = { onRetry: () => void }

/** Shown instead of the app when the stored state cannot be read. */
export default function StartupFailure(props: Props): React.ReactElement {
  const { t } = useTranslation()
  return (
    <SafeAreaView style={layoutStyles.grow}>
      <ScreenScroll>
        <StateMessage
          icon={HardDrive}
          message={t('sync.readFailed.message')}
          title={t('sync.readFailed.title')}
          tone="danger">
          <ButtonAction label={t('common.tryAgain')} onPress={props.onRetry} variant="accent" />
        </StateMessage>
      </ScreenScroll>
    </SafeAreaView>
  )
}
