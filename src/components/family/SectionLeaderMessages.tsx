import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { summarizeLeaderMessages } from '../../domain/family/leaderMessages'
import { selectConversations } from '../../redux/chat/chatSelectors'
import { selectNoticeBoard } from '../../redux/chat/noticeBoardsSlice'
import { useAppSelector } from '../../redux/hooks'
import { selectIsParent, selectTimeZone } from '../../redux/packs/packSelectors'
import RowOpenPoll from '../announcements/RowOpenPoll'
import CardLatestAnnouncement from '../chat/CardLatestAnnouncement'
import RowConversation from '../chat/RowConversation'
import { useToday } from '../hooks/useToday'
import ButtonLink from '../kit/ButtonLink'
import CardRows from '../kit/CardRows'
import Section from '../kit/Section'

export default function SectionLeaderMessages(): React.ReactElement | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const today = useToday()
  const timeZone = useAppSelector(selectTimeZone)
  const isParent = useAppSelector(selectIsParent)
  const { polls } = useAppSelector(selectNoticeBoard)
  // A leader's preview omits the leader's own conversations.
  const conversations = useAppSelector(selectConversations).filter(
    ({ channel }) => isParent || channel.kind === 'announcements',
  )
  const { announcements, openPolls, unreadConversations } = summarizeLeaderMessages({
    conversations,
    polls,
    timeZone,
    today,
  })
  const rows = [
    ...openPolls.map((openPoll) => <RowOpenPoll key={openPoll.message.id} {...openPoll} />),
    ...unreadConversations.map((conversation) => (
      <RowConversation conversation={conversation} key={conversation.channel.id} />
    )),
  ]
  if (!announcements && rows.length === 0) {
    return null
  }
  return (
    <Section
      action={
        <ButtonLink label={t('common.tabs.chat')} onPress={() => navigation.navigate('Chat')} />
      }
      title={t('chat.fromLeaders')}>
      {announcements && <CardLatestAnnouncement conversation={announcements} />}
      {rows.length > 0 && <CardRows>{rows}</CardRows>}
    </Section>
  )
}
