import Bug from 'lucide-react-native/icons/bug'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'

import { version } from '../../../package.json'
import { useServices } from '../../global/services/ServicesContext'
import { useAppDispatch } from '../../redux/hooks'
import { toastShown } from '../../redux/toast/toastSlice'
import { useRequest } from '../hooks/useRequest'
import RowItem from '../kit/RowItem'
import TileIcon from '../kit/TileIcon'

export default function RowErrorLog(): React.ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { logger, share } = useServices()
  const { errorMessage, runRequest } = useRequest()

  async function shareLog(): Promise<void> {
    const entries = await logger.readEntries()
    if (entries.length === 0) {
      dispatch(toastShown(t('settings.about.logEmpty')))
      return
    }
    const header = `Denlight ${version}, ${Platform.OS} ${Platform.Version}`
    const text = [header, ...entries].join('\n\n')
    await share.shareFile({ name: 'denlight-log.txt', mimeType: 'text/plain', text })
  }

  return (
    <RowItem
      detail={errorMessage ?? t('settings.about.logDetail')}
      leading={<TileIcon icon={Bug} tone="neutral" />}
      onPress={() => runRequest(shareLog)}
      showsFullText
      title={t('settings.about.logTitle')}
    />
  )
}
