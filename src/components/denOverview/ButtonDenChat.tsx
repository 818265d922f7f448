import { useNavigation } from '@react-navigation/native'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import { useTranslation } from 'react-i18next'

import { selectConversations } from '../../redux/chat/chatSelectors'
import { useAppSelector } from '../../redux/hooks'
import ButtonIcon from '../kit/ButtonIcon'

type Props = { denId: string }

/** Renders nothing unless the user is in the den's channel. */
export default function ButtonDenChat(props: Props): React.ReactElement | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const conversation = useAppSelector((state) =>
    selectConversations(state).find(({ channel }) => channel.denId === props.denId),
  )
  if (!conversation) {
    return null
  }
  const { channel, unreadCount: count } = conversation
  const title = t('chat.den.title')
  return (
    <ButtonIcon
      badgeCount={count}
      icon={MessageCircle}
      label={count > 0 ? t('chat.unreadLabel', { count, title }) : title}
      onPress={() => navigation.navigate('Channel', { channelId: channel.id })}
    />
  )
}
