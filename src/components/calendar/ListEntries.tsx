import { SectionList, StyleSheet } from 'react-native'

import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import { useScrollToTopRef } from '../hooks/useScrollToTopRef'
import AppText from '../kit/AppText'
import Card from '../kit/Card'
import CardSegment from '../kit/CardSegment'
import { LIST_WINDOW_SIZE } from '../kit/listWindow'
import PullToRefresh from '../kit/PullToRefresh'
import SectionTitle from '../kit/SectionTitle'
import { useScreenContentStyle } from '../kit/useScreenContentStyle'
import CardSubscription from './CardSubscription'
import RowEntry from './RowEntry'

export type EntrySection = {
  action?: React.ReactNode
  data: readonly CalendarEntry[]
  /** Shown instead of the rows if `data` is empty. */
  emptyText?: string
  key: string
  title: string
}

type Props = {
  emptyState: React.ReactElement
  header: React.ReactElement
  /** The number of rows that fit below `header`. */
  initialRowCount?: number
  sections: EntrySection[]
}

export default function ListEntries(props: Props): React.ReactElement {
  const { emptyState, header, initialRowCount = 10, sections } = props
  const contentStyle = useScreenContentStyle()
  const listRef = useScrollToTopRef<SectionList<CalendarEntry, EntrySection>>()
  return (
    <SectionList
      ListEmptyComponent={emptyState}
      ListFooterComponent={CardSubscription}
      ListHeaderComponent={header}
      contentContainerStyle={[contentStyle, styles.content]}
      initialNumToRender={initialRowCount}
      ref={listRef}
      refreshControl={<PullToRefresh />}
      renderItem={({ index, item, section }) => (
        <CardSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
          <RowEntry entry={item} />
        </CardSegment>
      )}
      renderSectionFooter={({ section }) =>
        section.data.length > 0 ? null : (
          <Card>
            <AppText color="textMuted">{section.emptyText}</AppText>
          </Card>
        )
      }
      renderSectionHeader={({ section }) => (
        <SectionTitle action={section.action} title={section.title} variant="overline" />
      )}
      sections={sections}
      stickySectionHeadersEnabled={false}
      windowSize={LIST_WINDOW_SIZE}
    />
  )
}

const styles = StyleSheet.create({ content: { paddingTop: 8 } })
