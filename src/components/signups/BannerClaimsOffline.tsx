import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'

import { useAppSelector } from '../../redux/hooks'
import { selectIsOffline } from '../../redux/status/statusSlice'
import BannerNotice from '../kit/BannerNotice'

/** Explains why the buttons of a modal are disabled, since it covers the screen's own banner. */
export default function BannerClaimsOffline(): React.ReactElement | null {
  const { t } = useTranslation()
  const isOffline = useAppSelector(selectIsOffline)
  return isOffline ? <BannerNotice icon={WifiOff} message={t('responses.claim.offline')} /> : null
}
