import { StyleSheet, View } from 'react-native'

import type { Conversation } from '../../domain/chat/conversation'
import { joinDetails } from '../../domain/text'
import AppText from '../kit/AppText'
import CardRows from '../kit/CardRows'
import { formatUserName } from '../members/memberDisplay'
import ObserverSeen from '../notices/ObserverSeen'
import RowConversation from './RowConversation'
import { useSenderTitle } from './useSenderTitle'

const MAX_FULL_BODY_LENGTH = 160
const PREVIEW_LINE_COUNT = 3

type Props = { conversation: Conversation }

/** A short announcement is shown in full, and so counts as seen. */
export default function CardLatestAnnouncement(props: Props): React.ReactElement {
  const { conversation } = props
  const { channel, lastMessage } = conversation
  const senderTitle = useSenderTitle(lastMessage)
  const detail = lastMessage && joinDetails(formatUserName(lastMessage.sender), senderTitle)
  const isShownInFull = lastMessage !== undefined && isShortBody(lastMessage.body)
  return (
    <CardRows>
      <RowConversation conversation={conversation} detail={detail}>
        {lastMessage && (
          <View style={styles.body}>
            <AppText numberOfLines={isShownInFull ? undefined : PREVIEW_LINE_COUNT}>
              {lastMessage.body}
            </AppText>
            {isShownInFull && <ObserverSeen id={lastMessage.id} packId={channel.packId} />}
          </View>
        )}
      </RowConversation>
    </CardRows>
  )
}

function isShortBody(body: string): boolean {
  return body.length <= MAX_FULL_BODY_LENGTH && body.split('\n').length <= PREVIEW_LINE_COUNT
}

const styles = StyleSheet.create({ body: { marginBottom: 14, marginHorizontal: 14 } })
