import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useTranslation } from 'react-i18next'

import ModalExport from '../backup/ModalExport'
import ButtonAction from '../kit/ButtonAction'
import StateMessage from '../kit/StateMessage'
import ScreenScroll from '../layout/ScreenScroll'
import { useShowSheet } from '../sheets/useShowSheet'
import type { FallbackProps } from './ErrorBoundary'

export default function StateRenderFailure(props: FallbackProps): React.ReactElement {
  const { t } = useTranslation()
  const showSheet = useShowSheet()

  function showExport(): void {
    showSheet((close) => <ModalExport onClose={close} />)
  }

  return (
    <ScreenScroll>
      <StateMessage
        icon={TriangleAlert}
        message={t('system.renderFailure.message')}
        title={t('system.renderFailure.title')}
        tone="danger">
        <ButtonAction label={t('common.tryAgain')} onPress={props.onRetry} />
        <ButtonAction label={t('backup.export.title')} onPress={showExport} variant="tonal" />
      </StateMessage>
    </ScreenScroll>
  )
}
