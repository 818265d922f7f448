import isEqual from 'fast-deep-equal'

import type { RecordType } from '../../generated/api'
import { type Comparator, findLowerBound } from '../collections'
import { getRecord, listDifferingRecords, listRecords, type Tables } from './tables'
import type { RecordOf } from './types'

type RecordReader = <Type extends RecordType>(recordType: Type) => readonly RecordOf<Type>[]

// Each splice moves the rest of the array, so above this count one sort is cheaper.
const MAX_SPLICE_COUNT = 50

/**
 * Returns a function that lists the items of its `tables` in order. It patches its previous result
 * with the records that changed since, and returns the same array while the items are equal.
 * `buildItems` must return at most one item per record, and `compare` must never tie. If an item
 * also depends on other records, `listDependentIds` maps those to the id of the item's record.
 */
export function createSortedView<Item>(
  buildItems: (readRecords: RecordReader, tables: Tables) => readonly Item[],
  compare: Comparator<Item>,
  listDependentIds: (readRecords: RecordReader, tables: Tables) => readonly string[] = () => [],
): (tables: Tables) => Item[] {
  let previous: { items: Item[]; tables: Tables } | undefined

  function sortItems(tables: Tables): Item[] {
    return [...buildItems((type) => listRecords(tables, type), tables)].sort(compare)
  }

  function patchItems(items: Item[], oldTables: Tables, tables: Tables): Item[] {
    const dependentIds = [
      ...listDependentIds(createChangeReader(oldTables, tables), oldTables),
      ...listDependentIds(createChangeReader(tables, oldTables), tables),
    ]
    const removedItems = buildItems(createChangeReader(oldTables, tables, dependentIds), oldTables)
    const addedItems = buildItems(createChangeReader(tables, oldTables, dependentIds), tables)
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

/** Reads the records of `tables` that differ in `otherTables`, or that have one of `extraIds`. */
function createChangeReader(
  tables: Tables,
  otherTables: Tables,
  extraIds: readonly string[] = [],
): RecordReader {
  return (recordType) => {
    const records = listDifferingRecords(tables, otherTables, recordType)
    const extraRecords = extraIds.flatMap((id) => getRecord(tables, recordType, id) ?? [])
    return extraRecords.length > 0 ? [...new Set([...records, ...extraRecords])] : records
  }
}
