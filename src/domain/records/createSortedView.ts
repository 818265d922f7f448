import isEqual from 'fast-deep-equal'

import type { RecordType } from '../../generated/api'
import { type Comparator, findLowerBound } from '../collections'
import { listDifferingRecords, listRecords, type Tables } from './tables'
import type { RecordOf } from './types'

type RecordReader = <Type extends RecordType>(recordType: Type) => readonly RecordOf<Type>[]

// Each splice moves the rest of the array, so above this count one sort is cheaper.
const MAX_SPLICE_COUNT = 50

/**
 * Returns a function that lists the items of its `tables` in order. It patches its previous result
 * with the records that changed since, and returns the same array while the items are equal.
 * `buildItems` must derive each item from one record, and `compare` must never tie.
 */
export function createSortedView<Item>(
  buildItems: (readRecords: RecordReader) => readonly Item[],
  compare: Comparator<Item>,
): (tables: Tables) => Item[] {
  let previous: { items: Item[]; tables: Tables } | undefined

  function sortItems(tables: Tables): Item[] {
    return [...buildItems((type) => listRecords(tables, type))].sort(compare)
  }

  function patchItems(items: Item[], oldTables: Tables, tables: Tables): Item[] {
    const removedItems = buildItems((type) => listDifferingRecords(oldTables, tables, type))
    const addedItems = buildItems((type) => listDifferingRecords(tables, oldTables, type))
    if (isEqual(removedItems, addedItems)) {
      return items
    }
    if (removedItems.length + addedItems.length > MAX_SPLICE_COUNT) {
      return sortItems(tables)
    }
    const result = items.slice()
    const findIndex = (item: Item) => findLowerBound(result, (other) => compare(other, item) < 0)
    removedItems.forEach((item) => result.splice(findIndex(item), 1))
    addedItems.forEach((item) => result.splice(findIndex(item), 0, item))
    return result
  }

  return (tables) => {
    if (previous?.tables !== tables) {
      const items = previous
        ? patchItems(previous.items, previous.tables, tables)
        : sortItems(tables)
      previous = { items, tables }
    }
    return previous.items
  }
}
