import Hourglass from 'lucide-react-native/icons/hourglass'
import { useTranslation } from 'react-i18next'

import type { DatedDen } from '../../domain/dens/denDirectory'
import RowItem from '../kit/RowItem'
import TileIcon from '../kit/TileIcon'
import { formatDenChannelName } from './chatDisplay'

type Props = { den: DatedDen }

export default function RowPendingDen(props: Props): React.ReactElement {
  const { t } = useTranslation()
  return (
    <RowItem
      detail={t('chat.den.pending')}
      leading={<TileIcon icon={Hourglass} tone="neutral" />}
      title={formatDenChannelName(props.den)}
    />
  )
}
