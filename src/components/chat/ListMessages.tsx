import ArrowDown from 'lucide-react-native/icons/arrow-down'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'

import type { Conversation } from '../../domain/chat/conversation'
import type { TimelineEntry } from '../../domain/chat/timeline'
import AppText from '../kit/AppText'
import ButtonFloating from '../kit/ButtonFloating'
import { useScreenContentStyle } from '../kit/useScreenContentStyle'
import RowMessage from './RowMessage'
import RowOutgoingMessage from './RowOutgoingMessage'
import RowUnreadDivider from './RowUnreadDivider'
import { useFormatMessageTime } from './useFormatMessageTime'
import { useOlderMessages } from './useOlderMessages'
import { useScrollOnSubmit } from './useScrollOnSubmit'
import { useTimeline } from './useTimeline'

const MIN_INITIAL_ROW_COUNT = 16
// Within this offset of the newest message, the list follows new messages.
const AUTOSCROLL_OFFSET = 120
const SCROLL_ANCHORING = { autoscrollToTopThreshold: AUTOSCROLL_OFFSET, minIndexForVisible: 1 }

type Props = { conversation: Conversation }

/** An inverted list: offset 0 is the newest message, and the footer is at the top. */
export default function ListMessages(props: Props): React.ReactElement {
  const { conversation } = props
  const { t } = useTranslation()
  const contentStyle = useScreenContentStyle()
  const { formatSeparator } = useFormatMessageTime()
  const entries = useTimeline(conversation)
  const pagingProps = useOlderMessages(conversation.channel.id)
  const unreadIndex = entries.findIndex(({ type }) => type === 'unread')
  const shouldScrollToUnreadRef = useRef(unreadIndex !== -1)
  const [initialRowCount] = useState(Math.max(unreadIndex + 2, MIN_INITIAL_ROW_COUNT))
  const [isScrolledBack, setIsScrolledBack] = useState(false)
  const lastSubmittedId = entries[0]?.type === 'outgoing' ? entries[0].key : undefined
  const listRef = useScrollOnSubmit<TimelineEntry>(lastSubmittedId)

  function scrollToUnread(): void {
    if (shouldScrollToUnreadRef.current) {
      shouldScrollToUnreadRef.current = false
      // The list records its cells' layouts later in the current frame.
      requestAnimationFrame(() =>
        listRef.current?.scrollToIndex({ animated: false, index: unreadIndex, viewPosition: 1 }),
      )
    }
  }

  function renderEntry(entry: TimelineEntry): React.ReactElement {
    switch (entry.type) {
      case 'day':
        return (
          <AppText align="center" color="textMuted" style={styles.day} variant="label">
            {formatSeparator(entry.date)}
          </AppText>
        )
      case 'unread':
        return <RowUnreadDivider count={entry.count} onLayout={scrollToUnread} />
      case 'message':
        return (
          <RowMessage
            hasHeader={entry.hasHeader}
            isLast={entry.message === conversation.lastMessage}
            message={entry.message}
          />
        )
      case 'outgoing':
        return <RowOutgoingMessage message={entry.message} />
    }
  }

  return (
    <>
      <FlatList
        {...pagingProps}
        contentContainerStyle={contentStyle}
        data={entries}
        initialNumToRender={initialRowCount}
        inverted
        keyExtractor={({ key }) => key}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onEndReachedThreshold={1}
        onScroll={({ nativeEvent }) =>
          setIsScrolledBack(nativeEvent.contentOffset.y > AUTOSCROLL_OFFSET)
        }
        onScrollToIndexFailed={({ averageItemLength, index }) =>
          listRef.current?.scrollToOffset({ animated: false, offset: averageItemLength * index })
        }
        ref={listRef}
        renderItem={({ item }) => renderEntry(item)}
        windowSize={9}
      />
      {isScrolledBack && (
        <ButtonFloating
          icon={ArrowDown}
          label={t('chat.channel.latest')}
          onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({ day: { paddingTop: 18 } })
