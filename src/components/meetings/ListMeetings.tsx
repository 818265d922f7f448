import { SectionList, StyleSheet } from 'react-native'

import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import { groupBy, sortBy } from '../../domain/collections'
import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { formatMonth } from '../../domain/time/formatting'
import { getMonthStart, type LocalDate } from '../../domain/time/localTime'
import { useScrollToTopRef } from '../hooks/useScrollToTopRef'
import { useToday } from '../hooks/useToday'
import ListGap from '../kit/ListGap'
import { LIST_WINDOW_SIZE } from '../kit/listWindow'
import PullToRefresh from '../kit/PullToRefresh'
import SectionTitle from '../kit/SectionTitle'
import { useScreenContentStyle } from '../kit/useScreenContentStyle'
import CardMeeting from './CardMeeting'
import CardUnplannedDate from './CardUnplannedDate'

type Item = CalendarEntry | ResolvedMeeting

type Props = {
  emptyState: React.ReactElement
  header: React.ReactElement
  meetings: ResolvedMeeting[]
  /** They are sorted in among `meetings`, which must then be in ascending order. */
  unplannedEntries: CalendarEntry[]
}

export default function ListMeetings(props: Props): React.ReactElement {
  const { emptyState, header, meetings, unplannedEntries } = props
  const contentStyle = useScreenContentStyle({ hasFloatingButton: true })
  const today = useToday()
  const items: Item[] =
    unplannedEntries.length > 0 ? sortBy([...meetings, ...unplannedEntries], getDate) : meetings
  const months = groupBy(items, (item) => getMonthStart(getDate(item)))
  const listRef = useScrollToTopRef<SectionList<Item, { key: string }>>()
  return (
    <SectionList
      ItemSeparatorComponent={ListGap}
      ListEmptyComponent={emptyState}
      ListHeaderComponent={header}
      contentContainerStyle={[contentStyle, styles.content]}
      initialNumToRender={7}
      keyboardShouldPersistTaps="handled"
      ref={listRef}
      refreshControl={<PullToRefresh />}
      renderItem={({ item }) =>
        'record' in item ? <CardMeeting meeting={item} /> : <CardUnplannedDate entry={item} />
      }
      renderSectionHeader={({ section }) => (
        <SectionTitle title={formatMonth(section.key, today)} variant="overline" />
      )}
      sections={[...months].map(([key, data]) => ({ key, data }))}
      stickySectionHeadersEnabled={false}
      windowSize={LIST_WINDOW_SIZE}
    />
  )
}

function getDate(item: Item): LocalDate {
  return 'record' in item ? item.date : item.startDate
}

const styles = StyleSheet.create({ content: { paddingTop: 12 } })
