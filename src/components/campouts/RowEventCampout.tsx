import Tent from 'lucide-react-native/icons/tent'
import { useTranslation } from 'react-i18next'

import RowItem from '../kit/RowItem'
import TileIcon from '../kit/TileIcon'
import { useCampoutStatus } from './useCampoutStatus'
import { useOpenCampout } from './useOpenCampout'

type Props = { eventId: string }

/** Opens the event's campout, or offers to start it. */
export default function RowEventCampout(props: Props): React.ReactElement {
  const { eventId } = props
  const { t } = useTranslation()
  const openCampout = useOpenCampout()
  const status = useCampoutStatus(eventId)
  return (
    <RowItem
      detail={status ?? t('campouts.event.detail')}
      leading={<TileIcon icon={Tent} tone="success" />}
      onPress={() => openCampout(eventId)}
      title={t(status ? 'campouts.event.title' : 'campouts.event.start')}
    />
  )
}
