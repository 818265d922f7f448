import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { selectConversations } from '../../redux/chat/chatSelectors'
import { useAppSelector } from '../../redux/hooks'
import ButtonLink from '../kit/ButtonLink'
import Section from '../kit/Section'
import CardLatestAnnouncement from './CardLatestAnnouncement'

export default function SectionAnnouncements(): React.ReactElement | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const announcements = useAppSelector((state) =>
    selectConversations(state).find(({ channel }) => channel.kind === 'announcements'),
  )
  if (!announcements?.lastMessage) {
    return null
  }
  return (
    <Section
      action={
        <ButtonLink label={t('common.tabs.chat')} onPress={() => navigation.navigate('Chat')} />
      }
      title={t('chat.fromLeaders')}>
      <CardLatestAnnouncement conversation={announcements} />
    </Section>
  )
}
