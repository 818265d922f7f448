import Megaphone from 'lucide-react-native/icons/megaphone'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import { useTranslation } from 'react-i18next'

import type { ChannelKind } from '../../generated/api'
import StateMessage from '../kit/StateMessage'

type Props = { kind: ChannelKind }

export default function StateNoMessages(props: Props): React.ReactElement {
  const { kind } = props
  const { t } = useTranslation()
  return (
    <StateMessage
      icon={kind === 'announcements' ? Megaphone : MessageCircle}
      message={t(`chat.audience.${kind}`)}
      title={t('chat.list.noMessages')}
    />
  )
}
