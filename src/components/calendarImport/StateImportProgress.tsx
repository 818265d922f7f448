import CalendarSync from 'lucide-react-native/icons/calendar-sync'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'

import type { DownloadProgress } from '../../global/services/Services'
import { useAppTheme } from '../../global/theme/theme'
import BarProgress from '../kit/BarProgress'
import ButtonAction from '../kit/ButtonAction'
import StateMessage from '../kit/StateMessage'

type Props = { onCancel: () => void; progress: DownloadProgress | undefined }

export default function StateImportProgress(props: Props): React.ReactElement {
  const { onCancel, progress } = props
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const message = progress
    ? t('calendarImport.progress.received', { kilobytes: Math.ceil(progress.loadedBytes / 1024) })
    : t('calendarImport.progress.waiting')
  return (
    <StateMessage icon={CalendarSync} message={message} title={t('calendarImport.progress.title')}>
      {progress?.totalBytes && progress.loadedBytes < progress.totalBytes ? (
        <BarProgress color="primary" fraction={progress.loadedBytes / progress.totalBytes} />
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
      )}
      <ButtonAction label={t('common.cancel')} onPress={onCancel} variant="plain" />
    </StateMessage>
  )
}
