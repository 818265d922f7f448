import { useNavigation } from '@react-navigation/native'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import { useTranslation } from 'react-i18next'

import { selectUnreadMessageCount } from '../../redux/chat/chatSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectActivePackId } from '../../redux/packs/packSelectors'
import ButtonIcon from '../kit/ButtonIcon'

export default function ButtonChat(): React.ReactElement | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const packId = useAppSelector(selectActivePackId)
  const count = useAppSelector(selectUnreadMessageCount)
  const title = t('common.tabs.chat')
  if (packId === null) {
    return null
  }
  return (
    <ButtonIcon
      badgeCount={count}
      icon={MessageCircle}
      label={count > 0 ? t('chat.unreadLabel', { count, title }) : title}
      onPress={() => navigation.navigate('Chat')}
    />
  )
}
