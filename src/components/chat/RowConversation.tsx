import { useNavigation } from '@react-navigation/native'
import BellOff from 'lucide-react-native/icons/bell-off'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Conversation } from '../../domain/chat/conversation'
import { useAppTheme } from '../../global/theme/theme'
import { selectHistory, selectUserId } from '../../redux/chat/chatSelectors'
import { useAppSelector } from '../../redux/hooks'
import { useHasLargeText } from '../hooks/useHasLargeText'
import AppText from '../kit/AppText'
import BadgeCount from '../kit/BadgeCount'
import Column from '../kit/Column'
import Row from '../kit/Row'
import { rowStyles } from '../kit/RowItem'
import TouchArea from '../kit/TouchArea'
import { formatUserName } from '../members/memberDisplay'
import TileChannel from './TileChannel'
import { useFormatChannelName } from './useFormatChannelName'
import { useFormatMessageTime } from './useFormatMessageTime'

type Props = {
  children?: React.ReactNode
  conversation: Conversation
  /** Replaces the preview of the last message. */
  detail?: string
}

export default function RowConversation(props: Props): React.ReactElement {
  const { children, conversation, detail } = props
  const { channel, lastMessage, unreadCount } = conversation
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const navigation = useNavigation()
  const { formatRecency } = useFormatMessageTime()
  const formatChannelName = useFormatChannelName()
  const hasLargeText = useHasLargeText()
  const preview = usePreview(conversation)
  const hasFailure = useAppSelector((state) =>
    state.chat.outgoingMessages.some(
      ({ channelId, errorCode }) => channelId === channel.id && errorCode,
    ),
  )
  const lineCount = hasLargeText ? 2 : 1
  const time = lastMessage && (
    <AppText color="textMuted" variant="label">
      {formatRecency(lastMessage.sentAt)}
    </AppText>
  )
  return (
    <TouchArea onPress={() => navigation.navigate('Channel', { channelId: channel.id })}>
      <View style={rowStyles.row}>
        {!hasLargeText && <TileChannel channel={channel} />}
        <Column flexGrow gap={1}>
          <AppText numberOfLines={lineCount} variant="itemTitle">
            {formatChannelName(channel)}
          </AppText>
          <AppText
            color={hasFailure ? 'danger' : 'textMuted'}
            numberOfLines={lineCount}
            variant="detail">
            {hasFailure ? t('chat.list.failed') : (detail ?? preview)}
          </AppText>
          {hasLargeText && time}
        </Column>
        <Column gap={3} style={styles.status}>
          {!hasLargeText && time}
          <Row gap={4}>
            {channel.notificationLevel === 'none' && <BellOff color={colors.textMuted} size={15} />}
            <BadgeCount count={unreadCount} />
          </Row>
        </Column>
      </View>
      {children}
    </TouchArea>
  )
}

function usePreview({ channel, lastMessage }: Conversation): string {
  const { t } = useTranslation()
  const userId = useAppSelector(selectUserId)
  const draft = useAppSelector((state) => state.chat.drafts[channel.id]?.trim())
  const isOutdated = useAppSelector(
    (state) => selectHistory(state, channel.id).revision < channel.revision,
  )
  if (draft) {
    return t('chat.list.draft', { body: draft })
  }
  if (!lastMessage) {
    return t(isOutdated ? 'common.loading' : 'chat.list.noMessages')
  }
  const { body, sender } = lastMessage
  if (sender?.id === userId) {
    return t('chat.list.ownPreview', { body })
  }
  const [name] = formatUserName(sender).split(' ')
  return channel.kind === 'direct' ? body : t('chat.list.preview', { body, name })
}

const styles = StyleSheet.create({ status: { alignItems: 'flex-end', alignSelf: 'flex-start' } })
