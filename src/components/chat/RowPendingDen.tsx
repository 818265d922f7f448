import Hourglass from 'lucide-react-native/icons/hourglass'
import { useTranslation } from 'react-i18next'

import type { DatedDen } from '../../domain/dens/denDirectory'
import { useHasLargeText } from '../hooks/useHasLargeText'
import RowItem from '../kit/RowItem'
import TileIcon from '../kit/TileIcon'
import { formatDenChannelName } from './chatDisplay'

type Props = { den: DatedDen }

export default function RowPendingDen(props: Props): React.ReactElement {
  const { t } = useTranslation()
  const hasLargeText = useHasLargeText()
  return (
    <RowItem
      detail={t('chat.den.pending')}
      leading={!hasLargeText && <TileIcon icon={Hourglass} tone="neutral" />}
      title={formatDenChannelName(props.den)}
    />
  )
}
