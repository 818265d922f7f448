import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'

import { type Conversation, isArchivedChannel } from '../../domain/chat/conversation'
import { sortBy } from '../../domain/collections'
import { type DatedDen, listActiveDens } from '../../domain/dens/denDirectory'
import { selectDenDirectory } from '../../redux/dens/denSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectActiveMembership } from '../../redux/packs/packSelectors'
import { useScrollToTopRef } from '../hooks/useScrollToTopRef'
import { useToday } from '../hooks/useToday'
import CardSegment from '../kit/CardSegment'
import PullToRefresh from '../kit/PullToRefresh'
import SectionTitle from '../kit/SectionTitle'
import { useScreenContentStyle } from '../kit/useScreenContentStyle'
import RowConversation from './RowConversation'
import RowPendingDen from './RowPendingDen'

const SECTIONS = ['den', 'group', 'direct', 'archived'] as const

type ListRow = { key: string; section: (typeof SECTIONS)[number] } & (
  { conversation: Conversation } | { pendingDen: DatedDen }
)
type Props = { conversations: Conversation[]; header: React.ReactElement }

export default function ListConversations(props: Props): React.ReactElement {
  const { conversations, header } = props
  const { t } = useTranslation()
  const contentStyle = useScreenContentStyle({ hasFloatingButton: true })
  const rows = useRows(conversations)
  const listRef = useScrollToTopRef<FlatList<ListRow>>()
  return (
    <FlatList
      ListHeaderComponent={header}
      ListHeaderComponentStyle={rows.length === 0 && styles.fullHeader}
      contentContainerStyle={contentStyle}
      data={rows}
      ref={listRef}
      refreshControl={<PullToRefresh />}
      renderItem={({ index, item: row }) => {
        const isFirst = rows[index - 1]?.section !== row.section
        return (
          <>
            {isFirst && <SectionTitle title={t(`chat.list.${row.section}`)} variant="overline" />}
            <CardSegment isFirst={isFirst} isLast={rows[index + 1]?.section !== row.section}>
              {'conversation' in row ? (
                <RowConversation conversation={row.conversation} />
              ) : (
                <RowPendingDen den={row.pendingDen} />
              )}
            </CardSegment>
          </>
        )
      }}
    />
  )
}

/** Orders den channels by rank, and adds the household's dens to which it is not admitted yet. */
function useRows(conversations: Conversation[]): ListRow[] {
  const dens = listActiveDens(useAppSelector(selectDenDirectory), useToday())
  const ownDens = useAppSelector(selectActiveMembership)?.dens ?? []
  // Every pack has announcements, so an empty list has not been fetched yet.
  if (conversations.length === 0) {
    return []
  }
  const pendingRows = dens
    .filter(({ id }) => ownDens.some(({ denId }) => denId === id))
    .filter(({ id }) => !conversations.some(({ channel }) => channel.denId === id))
    .map((den): ListRow => ({ key: den.id, pendingDen: den, section: 'den' }))
  const channelRows = sortBy(conversations, ({ channel }) =>
    dens.findIndex(({ id }) => id === channel.denId),
  ).flatMap((conversation): ListRow[] => {
    const { channel } = conversation
    const section = isArchivedChannel(channel) ? 'archived' : channel.kind
    return section === 'announcements' ? [] : [{ conversation, key: channel.id, section }]
  })
  return sortBy([...channelRows, ...pendingRows], ({ section }) => SECTIONS.indexOf(section))
}

const styles = StyleSheet.create({ fullHeader: { flexGrow: 1 } })
