import { useState } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'

import { matchesQuery } from '../../domain/text'
import { SCREEN_GUTTER } from '../../global/theme/metrics'
import { rowStyles } from '../kit/RowItem'
import StateNoResults from '../kit/StateNoResults'
import ModalSheet from '../sheets/ModalSheet'
import InputSearch from './InputSearch'

type Props<Item> = {
  getSearchText: (item: Item) => string
  items: readonly Item[]
  onDismiss: () => void
  renderRow: (item: Item) => React.ReactElement
  title: string
}

/** A sheet with a search field above a virtualized list. */
export default function ModalSearchList<Item>(props: Props<Item>): React.ReactElement {
  const { getSearchText, items, onDismiss, renderRow, title } = props
  const [query, setQuery] = useState('')
  return (
    <ModalSheet hasOwnScroll onDismiss={onDismiss} title={title}>
      <View style={styles.search}>
        <InputSearch onChange={setQuery} value={query} />
      </View>
      <FlatList
        ListEmptyComponent={<StateNoResults query={query} />}
        contentContainerStyle={styles.rows}
        data={items.filter((item) => matchesQuery(getSearchText(item), query))}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => renderRow(item)}
        style={styles.list}
      />
    </ModalSheet>
  )
}

const styles = StyleSheet.create({
  // A fixed basis keeps the search field still while the result count changes.
  list: { flexBasis: 480, flexGrow: 0 },
  rows: { paddingHorizontal: SCREEN_GUTTER - rowStyles.row.paddingHorizontal },
  search: { paddingBottom: 8, paddingHorizontal: SCREEN_GUTTER },
})
