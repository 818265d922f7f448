import ArrowDown from 'lucide-react-native/icons/arrow-down'
import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'

import type { Conversation } from '../../domain/chat/conversation'
import { hasOlderMessages } from '../../domain/chat/history'
import type { TimelineEntry } from '../../domain/chat/timeline'
import { selectHistory } from '../../redux/chat/chatSelectors'
import { loadOlderMessages } from '../../redux/chat/chatSync'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { useRequest } from '../hooks/useRequest'
import AppText from '../kit/AppText'
import BannerError from '../kit/BannerError'
import ButtonAction from '../kit/ButtonAction'
import ButtonFloating from '../kit/ButtonFloating'
import Column from '../kit/Column'
import { layoutStyles } from '../kit/layoutStyles'
import RowMessage from './RowMessage'
import RowOutgoingMessage from './RowOutgoingMessage'
import RowUnreadDivider from './RowUnreadDivider'
import { useFormatMessageTime } from './useFormatMessageTime'
import { useMessageStatus } from './useMessageStatus'
import { useTimeline } from './useTimeline'

const MIN_INITIAL_ROW_COUNT = 16
// Within this offset of the newest message, the list follows new messages.
const AUTOSCROLL_OFFSET = 120
const SCROLL_ANCHORING = { autoscrollToTopThreshold: AUTOSCROLL_OFFSET, minIndexForVisible: 1 }

type Props = { conversation: Conversation }

/** An inverted list: offset 0 is the newest message, and the footer is at the top. */
export default function ListMessages(props: Props): React.ReactElement {
  const { conversation } = props
  const channelId = conversation.channel.id
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { formatSeparator } = useFormatMessageTime()
  const { errorMessage, isPending, runRequest } = useRequest()
  const entries = useTimeline(conversation)
  const getStatus = useMessageStatus(conversation)
  const hasOlder = useAppSelector((state) => hasOlderMessages(selectHistory(state, channelId)))
  const listRef = useRef<FlatList<TimelineEntry>>(null)
  const unreadIndex = entries.findIndex(({ type }) => type === 'unread')
  const shouldScrollToUnreadRef = useRef(unreadIndex !== -1)
  const [initialRowCount] = useState(Math.max(unreadIndex + 2, MIN_INITIAL_ROW_COUNT))
  const [isScrolledBack, setIsScrolledBack] = useState(false)
  const lastSubmittedId = entries[0]?.type === 'outgoing' ? entries[0].key : undefined

  useEffect(() => {
    if (lastSubmittedId) {
      listRef.current?.scrollToOffset({ offset: 0 })
    }
  }, [lastSubmittedId])

  function scrollToUnread(): void {
    if (shouldScrollToUnreadRef.current) {
      shouldScrollToUnreadRef.current = false
      // The list records its cells' layouts later in the current frame.
      requestAnimationFrame(() =>
        listRef.current?.scrollToIndex({ animated: false, index: unreadIndex, viewPosition: 1 }),
      )
    }
  }

  function loadOlderPage(): void {
    runRequest(() => dispatch(loadOlderMessages(channelId)))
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
            message={entry.message}
            status={getStatus(entry.message)}
          />
        )
      case 'outgoing':
        return <RowOutgoingMessage message={entry.message} />
    }
  }

  const olderPageControl = (
    <Column>
      <BannerError message={errorMessage} />
      <ButtonAction
        isLoading={isPending}
        label={t('chat.channel.loadOlder')}
        onPress={loadOlderPage}
        variant="plain"
      />
    </Column>
  )

  return (
    <>
      <FlatList
        ListFooterComponent={hasOlder ? olderPageControl : undefined}
        contentContainerStyle={layoutStyles.screenContent}
        data={entries}
        initialNumToRender={initialRowCount}
        inverted
        keyExtractor={({ key }) => key}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onEndReached={hasOlder && !errorMessage ? loadOlderPage : undefined}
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
