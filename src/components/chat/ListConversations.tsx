import { useTranslation } from 'react-i18next'
import { FlatList } from 'react-native'

import type { Conversation } from '../../domain/chat/conversation'
import { useScrollToTopRef } from '../hooks/useScrollToTopRef'
import CardSegment from '../kit/CardSegment'
import { layoutStyles } from '../kit/layoutStyles'
import PullToRefresh from '../kit/PullToRefresh'
import SectionTitle from '../kit/SectionTitle'
import RowConversation from './RowConversation'

const LISTED_KINDS = ['group', 'direct'] as const

type Props = { conversations: Conversation[]; header: React.ReactElement }

export default function ListConversations(props: Props): React.ReactElement {
  const { conversations, header } = props
  const { t } = useTranslation()
  const rows = LISTED_KINDS.flatMap((kind) =>
    conversations
      .filter(({ channel }) => channel.kind === kind)
      .map((conversation) => ({ conversation, kind })),
  )
  const listRef = useScrollToTopRef<FlatList<(typeof rows)[number]>>()
  return (
    <FlatList
      ListHeaderComponent={header}
      contentContainerStyle={[layoutStyles.screenContent, layoutStyles.floatingButtonClearance]}
      data={rows}
      keyExtractor={({ conversation }) => conversation.channel.id}
      ref={listRef}
      refreshControl={<PullToRefresh />}
      renderItem={({ index, item: { conversation, kind } }) => {
        const isFirst = rows[index - 1]?.kind !== kind
        return (
          <>
            {isFirst && <SectionTitle title={t(`chat.list.${kind}`)} variant="overline" />}
            <CardSegment isFirst={isFirst} isLast={rows[index + 1]?.kind !== kind}>
              <RowConversation conversation={conversation} />
            </CardSegment>
          </>
        )
      }}
    />
  )
}
