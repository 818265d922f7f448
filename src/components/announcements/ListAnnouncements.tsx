import { useCallback, useState } from 'react'
import { FlatList, StyleSheet } from 'react-native'

import type { Conversation } from '../../domain/chat/conversation'
import type { Message } from '../../generated/api'
import { selectNoticeBoard } from '../../redux/chat/noticeBoardsSlice'
import { useAppSelector, useShallowSelector } from '../../redux/hooks'
import RowOutgoingMessage from '../chat/RowOutgoingMessage'
import StateNoMessages from '../chat/StateNoMessages'
import { useMarkRead } from '../chat/useMarkRead'
import { useOlderMessages } from '../chat/useOlderMessages'
import { useScrollOnSubmit } from '../chat/useScrollOnSubmit'
import CardRows from '../kit/CardRows'
import Column from '../kit/Column'
import ListGap from '../kit/ListGap'
import { LIST_WINDOW_SIZE } from '../kit/listWindow'
import PullToRefresh from '../kit/PullToRefresh'
import { useScreenContentStyle } from '../kit/useScreenContentStyle'
import CardAnnouncement from './CardAnnouncement'
import RowPin from './RowPin'

// A card is on screen if all of it is visible, or it covers this share of the list.
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 25 }

type Props = { conversation: Conversation }

/** Pins, then cards from newest to oldest. It marks read only up to the newest card on screen. */
export default function ListAnnouncements(props: Props): React.ReactElement {
  const { channel, messages } = props.conversation
  const contentStyle = useScreenContentStyle()
  const { pinnedMessages } = useAppSelector(selectNoticeBoard)
  const outgoingMessages = useShallowSelector((state) =>
    state.chat.outgoingMessages.filter(({ channelId }) => channelId === channel.id),
  )
  const pagingProps = useOlderMessages(channel.id)
  const listRef = useScrollOnSubmit<Message>(outgoingMessages.at(-1)?.id)
  const [initialReadSequence] = useState(channel.readSequence)
  const [visibleSequence, setVisibleSequence] = useState(0)
  useMarkRead(channel, visibleSequence)

  const updateVisibleSequence = useCallback(
    ({ viewableItems }: { viewableItems: { item: Message }[] }) => {
      setVisibleSequence(viewableItems[0]?.item.sequence ?? 0)
    },
    [],
  )

  const header = (
    <Column style={styles.header}>
      {pinnedMessages.length > 0 && (
        <CardRows>
          {pinnedMessages.map((message) => (
            <RowPin key={message.id} message={message} />
          ))}
        </CardRows>
      )}
      {outgoingMessages.map((message) => (
        <RowOutgoingMessage key={message.id} message={message} />
      ))}
    </Column>
  )
  const hasHeader = pinnedMessages.length + outgoingMessages.length > 0
  return (
    <FlatList
      {...pagingProps}
      ItemSeparatorComponent={ListGap}
      ListEmptyComponent={hasHeader ? undefined : <StateNoMessages kind={channel.kind} />}
      ListHeaderComponent={hasHeader ? header : undefined}
      contentContainerStyle={contentStyle}
      data={messages.filter(({ sender }) => sender !== null).reverse()}
      initialNumToRender={6}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onViewableItemsChanged={updateVisibleSequence}
      ref={listRef}
      refreshControl={<PullToRefresh />}
      renderItem={({ item }) => (
        <CardAnnouncement isUnread={item.sequence > initialReadSequence} message={item} />
      )}
      viewabilityConfig={VIEWABILITY_CONFIG}
      windowSize={LIST_WINDOW_SIZE}
    />
  )
}

const styles = StyleSheet.create({ header: { paddingBottom: 12 } })
