import { SectionList, StyleSheet } from 'react-native'

import { groupBy } from '../../domain/collections'
import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { formatMonth } from '../../domain/time/formatting'
import { getMonthStart } from '../../domain/time/localTime'
import { useScrollToTopRef } from '../hooks/useScrollToTopRef'
import { useToday } from '../hooks/useToday'
import { layoutStyles } from '../kit/layoutStyles'
import ListGap from '../kit/ListGap'
import PullToRefresh from '../kit/PullToRefresh'
import SectionTitle from '../kit/SectionTitle'
import CardMeeting from './CardMeeting'

type Props = {
  emptyState: React.ReactElement
  header: React.ReactElement
  meetings: ResolvedMeeting[]
}

export default function ListMeetings(props: Props): React.ReactElement {
  const { emptyState, header, meetings } = props
  const today = useToday()
  const months = groupBy(meetings, ({ date }) => getMonthStart(date))
  const listRef = useScrollToTopRef<SectionList<ResolvedMeeting, { key: string }>>()
  return (
    <SectionList
      ItemSeparatorComponent={ListGap}
      ListEmptyComponent={emptyState}
      ListHeaderComponent={header}
      contentContainerStyle={[
        layoutStyles.screenContent,
        layoutStyles.floatingButtonClearance,
        styles.content,
      ]}
      keyboardShouldPersistTaps="handled"
      ref={listRef}
      refreshControl={<PullToRefresh />}
      renderItem={({ item }) => <CardMeeting meeting={item} />}
      renderSectionHeader={({ section }) => (
        <SectionTitle title={formatMonth(section.key, today)} variant="overline" />
      )}
      sections={[...months].map(([key, data]) => ({ key, data }))}
      stickySectionHeadersEnabled={false}
    />
  )
}

const styles = StyleSheet.create({ content: { paddingTop: 12 } })
