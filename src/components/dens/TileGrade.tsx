import PawPrint from 'lucide-react-native/icons/paw-print'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { type Rank, RANKS } from '../../domain/dens/ranks'
import TileIcon from '../kit/TileIcon'
import TileText from '../kit/TileText'
import { getRankTone } from './denDisplay'

type Props = { rank: Rank | undefined; size?: number }

/** A rank's school grade, in the rank's color. */
export default function TileGrade(props: Props): React.ReactElement {
  const { rank, size } = props
  const { t } = useTranslation()
  if (!rank) {
    return <TileIcon icon={PawPrint} size={size} />
  }
  const text = rank === 'lion' ? t('dens.kindergartenInitial') : String(RANKS.indexOf(rank))
  return (
    <View aria-hidden>
      <TileText size={size} text={text} tone={getRankTone(rank)} />
    </View>
  )
}
