import { SectionList, type SectionListProps } from 'react-native'

import CardSegment from './CardSegment'
import { LIST_WINDOW_SIZE } from './listWindow'
import SectionTitle from './SectionTitle'
import { useScreenContentStyle } from './useScreenContentStyle'

type ListGroup<Item> = {
  action?: React.ReactNode
  data: readonly Item[]
  /** Shown above the title. */
  header?: React.ReactNode
  key: string
  title: string
}

type Props<Item> = Pick<
  SectionListProps<Item, ListGroup<Item>>,
  | 'keyExtractor'
  | 'ListEmptyComponent'
  | 'ListFooterComponent'
  | 'ListHeaderComponent'
  | 'refreshControl'
> & { groups: ListGroup<Item>[]; renderRow: (item: Item) => React.ReactElement }

/** A virtualized list with a heading and a card for each group that has rows. */
export default function ListGrouped<Item>(props: Props<Item>): React.ReactElement {
  const { groups, renderRow, ...listProps } = props
  const contentStyle = useScreenContentStyle()
  return (
    <SectionList<Item, ListGroup<Item>>
      {...listProps}
      contentContainerStyle={contentStyle}
      initialNumToRender={12}
      keyboardShouldPersistTaps="handled"
      renderItem={({ index, item, section }) => (
        <CardSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
          {renderRow(item)}
        </CardSegment>
      )}
      renderSectionHeader={({ section }) => (
        <>
          {section.header}
          <SectionTitle action={section.action} title={section.title} variant="overline" />
        </>
      )}
      sections={groups.filter(({ data }) => data.length > 0)}
      stickySectionHeadersEnabled={false}
      windowSize={LIST_WINDOW_SIZE}
    />
  )
}
