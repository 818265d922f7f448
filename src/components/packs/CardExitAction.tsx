import type { LucideIcon } from 'lucide-react-native'

import { useAppSelector } from '../../redux/hooks'
import { selectIsOffline } from '../../redux/status/statusSlice'
import CardRows from '../kit/CardRows'
import RowItem from '../kit/RowItem'
import TileIcon from '../kit/TileIcon'

type Props = { icon: LucideIcon; onPress: () => void; title: string }

/** The row that starts leaving or deleting a pack. It is disabled while offline. */
export default function CardExitAction(props: Props): React.ReactElement {
  const { icon, onPress, title } = props
  const isOffline = useAppSelector(selectIsOffline)
  return (
    <CardRows>
      <RowItem
        isDisabled={isOffline}
        leading={<TileIcon icon={icon} tone={isOffline ? 'neutral' : 'danger'} />}
        onPress={onPress}
        title={title}
        titleColor="danger"
        trailing={null}
      />
    </CardRows>
  )
}
