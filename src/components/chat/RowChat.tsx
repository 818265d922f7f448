import { useNavigation } from '@react-navigation/native'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import { useTranslation } from 'react-i18next'

import { selectUnreadMessageCount } from '../../redux/chat/chatSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectActivePackId } from '../../redux/packs/packSelectors'
import BadgeCount from '../kit/BadgeCount'
import RowItem from '../kit/RowItem'
import TileIcon from '../kit/TileIcon'

export default function RowChat(): React.ReactElement | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const hasPack = useAppSelector(selectActivePackId) !== null
  const unreadCount = useAppSelector(selectUnreadMessageCount)
  return hasPack ? (
    <RowItem
      detail={t('chat.summary')}
      leading={<TileIcon icon={MessageCircle} />}
      onPress={() => navigation.navigate('Chat')}
      title={t('common.tabs.chat')}
      trailing={unreadCount > 0 ? <BadgeCount count={unreadCount} /> : undefined}
    />
  ) : null
}
