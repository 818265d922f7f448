import { StyleSheet } from 'react-native'

import type { Conversation } from '../../domain/chat/conversation'
import { joinDetails } from '../../domain/text'
import AppText from '../kit/AppText'
import CardRows from '../kit/CardRows'
import { formatUserName } from './chatDisplay'
import RowConversation from './RowConversation'
import { useSenderTitle } from './useSenderTitle'

type Props = { conversation: Conversation }

export default function CardLatestAnnouncement(props: Props): React.ReactElement {
  const { conversation } = props
  const { lastMessage } = conversation
  const senderTitle = useSenderTitle(lastMessage)
  const detail = lastMessage && joinDetails(formatUserName(lastMessage.sender), senderTitle)
  return (
    <CardRows>
      <RowConversation conversation={conversation} detail={detail}>
        {lastMessage && (
          <AppText numberOfLines={3} style={styles.body}>
            {lastMessage.body}
          </AppText>
        )}
      </RowConversation>
    </CardRows>
  )
}

const styles = StyleSheet.create({ body: { marginBottom: 14, marginHorizontal: 14 } })
