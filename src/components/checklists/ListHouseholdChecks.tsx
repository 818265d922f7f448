import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, View } from 'react-native'

import { listHouseholdDenIds } from '../../domain/dens/householdDens'
import { matchesQuery } from '../../domain/text'
import type { ChecklistColumn } from '../../generated/api'
import { MIN_TOUCH_TARGET, SCREEN_GUTTER } from '../../global/theme/metrics'
import { useFormatDens } from '../dens/useFormatDens'
import InputSearch from '../forms/InputSearch'
import { formatHousehold, sortByHouseholdName } from '../households/householdDisplay'
import AppText from '../kit/AppText'
import ButtonIcon from '../kit/ButtonIcon'
import CardSegment from '../kit/CardSegment'
import ChipRow from '../kit/ChipRow'
import { layoutStyles } from '../kit/layoutStyles'
import { LIST_WINDOW_SIZE } from '../kit/listWindow'
import PullToRefresh from '../kit/PullToRefresh'
import Row from '../kit/Row'
import StateNoResults from '../kit/StateNoResults'
import { useScreenContentStyle } from '../kit/useScreenContentStyle'
import HeaderColumns from './HeaderColumns'
import RowHouseholdChecks, { type HouseholdRow } from './RowHouseholdChecks'
import { useTableLayout } from './useTableLayout'

type Props = {
  columns: readonly ChecklistColumn[]
  emptyState: React.ReactElement
  footer: React.ReactElement
  rows: readonly HouseholdRow[]
  /** The rows that a search covers. Defaults to `rows`. */
  searchableRows?: readonly HouseholdRow[]
  summary: string
}

/** A table of households, by name, with a box in each column. Its heading does not scroll. */
export default function ListHouseholdChecks(props: Props): React.ReactElement {
  const { columns, emptyState, footer, rows, searchableRows = rows, summary } = props
  const { t } = useTranslation()
  const contentStyle = useScreenContentStyle()
  const formatDens = useFormatDens()
  const layout = useTableLayout(columns)
  const [query, setQuery] = useState<string>()
  const isSearching = query !== undefined
  const shownRows = sortByHouseholdName(
    query ? searchableRows.filter((row) => matchesQuery(getSearchText(row), query)) : rows,
  )
  const headings = (
    <HeaderColumns
      columns={columns}
      households={rows.map(({ household }) => household)}
      layout={layout}
    />
  )

  function getSearchText({ detail, household }: HouseholdRow): string {
    return [
      formatHousehold(household),
      formatDens(listHouseholdDenIds(household.dens)),
      detail,
    ].join(' ')
  }

  return (
    <>
      <View style={styles.header}>
        {isSearching && (
          <InputSearch
            autoFocus
            label={t('responses.replies.search')}
            onChange={setQuery}
            value={query}
          />
        )}
        <Row gap={0}>
          <Row gap={0} style={styles.summary}>
            <AppText
              color="textMuted"
              role="heading"
              style={layoutStyles.shrink}
              variant="overline">
              {summary}
            </AppText>
            <ButtonIcon
              color="textMuted"
              icon={isSearching ? X : Search}
              label={t(isSearching ? 'common.closeSearch' : 'common.search')}
              onPress={() => setQuery(isSearching ? undefined : '')}
              size={18}
            />
          </Row>
          {!layout.isStacked && headings}
        </Row>
        {layout.isStacked && <ChipRow>{headings}</ChipRow>}
      </View>
      <FlatList
        ListEmptyComponent={query ? <StateNoResults query={query} /> : emptyState}
        ListFooterComponent={footer}
        contentContainerStyle={[contentStyle, styles.list]}
        data={shownRows}
        keyExtractor={({ household }) => household.id}
        keyboardShouldPersistTaps="handled"
        refreshControl={<PullToRefresh />}
        renderItem={({ index, item }) => (
          <CardSegment isFirst={index === 0} isLast={index === shownRows.length - 1}>
            <RowHouseholdChecks {...item} columns={columns} layout={layout} />
          </CardSegment>
        )}
        windowSize={LIST_WINDOW_SIZE}
      />
    </>
  )
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_GUTTER, paddingTop: 10 },
  list: { paddingTop: 0 },
  summary: { flex: 1, minHeight: MIN_TOUCH_TARGET },
})
