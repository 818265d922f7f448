import Bell from 'lucide-react-native/icons/bell'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'

import { useAppSelector } from '../../redux/hooks'
import { selectIsOffline } from '../../redux/status/statusSlice'
import StateNotDownloaded from '../home/StateNotDownloaded'
import StateMessage from '../kit/StateMessage'

export default function StateNoNotifications(): React.ReactElement {
  const { t } = useTranslation()
  const isLoaded = useAppSelector((state) => state.notifications.items !== null)
  const isOffline = useAppSelector(selectIsOffline)
  if (!isLoaded && !isOffline) {
    return <StateNotDownloaded />
  }
  const stateName = isLoaded ? 'empty' : 'offline'
  return (
    <StateMessage
      icon={isLoaded ? Bell : WifiOff}
      message={t(`notifications.${stateName}.message`)}
      title={t(`notifications.${stateName}.title`)}
    />
  )
}
