export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>()
  for (const item of items) {
    const key = getKey(item)
    const group = groups.get(key)
    if (group) {
      group.push(item)
    } else {
      groups.set(key, [item])
    }
  }
  return groups
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0)
}

/** Of equally frequent values, returns the one that occurs first. */
export function findMostFrequent<Value>(values: readonly Value[]): Value | undefined {
  const groups = [...groupBy(values, (value) => value).values()]
  return sortBy(groups, ({ length }) => -length)[0]?.[0]
}

/** Like `lists.flat()`, but copies each list as a block instead of item by item. */
export function concatenateLists<Item>(lists: readonly (readonly Item[])[]): Item[] {
  return ([] as Item[]).concat(...lists)
}

export type Comparator<Item> = (left: Item, right: Item) => number
type KeyGetter<Item> = (item: Item) => number | string

/** Returns a copy in ascending order of the keys. */
export function sortBy<Item>(items: readonly Item[], ...keyGetters: KeyGetter<Item>[]): Item[] {
  return [...items].sort(createComparator(...keyGetters))
}

/** Orders by each key in turn, ascending. Strings compare by code unit, not by locale. */
export function createComparator<Item>(...keyGetters: KeyGetter<Item>[]): Comparator<Item> {
  return (left, right) => {
    for (const getKey of keyGetters) {
      const leftKey = getKey(left)
      const rightKey = getKey(right)
      if (leftKey !== rightKey) {
        return leftKey < rightKey ? -1 : 1
      }
    }
    return 0
  }
}

/** A binary search for the first index at which `isBefore` is false, or else the length. */
export function findLowerBound<Item>(
  sortedItems: readonly Item[],
  isBefore: (item: Item) => boolean,
): number {
  let low = 0
  let high = sortedItems.length
  while (low < high) {
    const middle = Math.floor((low + high) / 2)
    if (isBefore(sortedItems[middle] as Item)) {
      low = middle + 1
    } else {
      high = middle
    }
  }
  return low
}

/** Returns consecutive slices of at most `size` items. */
export function splitIntoBatches<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_value, index) =>
    items.slice(index * size, (index + 1) * size),
  )
}

export function mapObjectValues<Value, Result>(
  values: Record<string, Value>,
  convert: (value: Value) => Result,
): Record<string, Result> {
  return Object.fromEntries(Object.entries(values).map(([key, value]) => [key, convert(value)]))
}
