import Megaphone from 'lucide-react-native/icons/megaphone'
import PawPrint from 'lucide-react-native/icons/paw-print'
import Users from 'lucide-react-native/icons/users'

import type { Channel } from '../../generated/api'
import { getRankTone } from '../dens/denDisplay'
import TileIcon from '../kit/TileIcon'
import TileInitials, { getNameTone } from '../kit/TileInitials'
import { formatUserName } from '../members/memberDisplay'
import { useFindChannelDen } from './useFindChannelDen'

type Props = { channel: Channel }

export default function TileChannel(props: Props): React.ReactElement {
  const { channel } = props
  const findChannelDen = useFindChannelDen()
  switch (channel.kind) {
    case 'announcements':
      return <TileIcon icon={Megaphone} tone="orange" />
    case 'den':
      return <TileIcon icon={PawPrint} tone={getRankTone(findChannelDen(channel)?.rank)} />
    case 'group':
      return <TileIcon icon={Users} tone={getNameTone(channel.name)} />
    case 'direct':
      return <TileInitials name={formatUserName(channel.peer)} />
  }
}
