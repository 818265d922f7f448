import Megaphone from 'lucide-react-native/icons/megaphone'
import Users from 'lucide-react-native/icons/users'

import type { Channel } from '../../generated/api'
import TileIcon from '../kit/TileIcon'
import TileInitials, { getNameTone } from '../kit/TileInitials'
import { formatChannelName } from './chatDisplay'

type Props = { channel: Channel }

export default function TileChannel(props: Props): React.ReactElement {
  const { channel } = props
  switch (channel.kind) {
    case 'announcements':
      return <TileIcon icon={Megaphone} tone="orange" />
    case 'group':
      return <TileIcon icon={Users} tone={getNameTone(channel.name)} />
    case 'direct':
      return <TileInitials name={formatChannelName(channel)} />
  }
}
