import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { Conversation } from '../../domain/chat/conversation'
import ButtonLink from '../kit/ButtonLink'
import Section from '../kit/Section'
import CardLatestAnnouncement from './CardLatestAnnouncement'

type Props = { conversation: Conversation }

export default function SectionAnnouncements(props: Props): React.ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Section
      action={
        <ButtonLink label={t('common.tabs.chat')} onPress={() => navigation.navigate('Chat')} />
      }
      title={t('chat.fromLeaders')}>
      <CardLatestAnnouncement conversation={props.conversation} />
    </Section>
  )
}
