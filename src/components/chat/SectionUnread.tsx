import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { selectUnreadConversations } from '../../redux/chat/chatSelectors'
import { useAppSelector } from '../../redux/hooks'
import ButtonLink from '../kit/ButtonLink'
import CardRows from '../kit/CardRows'
import Section from '../kit/Section'
import RowConversation from './RowConversation'

const MAX_ROW_COUNT = 4

export default function SectionUnread(): React.ReactElement | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const conversations = useAppSelector(selectUnreadConversations)
  if (conversations.length === 0) {
    return null
  }
  return (
    <Section
      action={<ButtonLink label={t('chat.open')} onPress={() => navigation.navigate('Chat')} />}
      title={t('chat.unread')}>
      <CardRows>
        {conversations.slice(0, MAX_ROW_COUNT).map((conversation) => (
          <RowConversation conversation={conversation} key={conversation.channel.id} />
        ))}
      </CardRows>
    </Section>
  )
}
