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

/** Returns a copy in ascending order of the keys. Strings compare by code unit, not by locale. */
export function sortBy<Item>(
  items: readonly Item[],
  ...keyGetters: ((item: Item) => number | string)[]
): Item[] {
  return [...items].sort((left, right) => {
    for (const getKey of keyGetters) {
      const leftKey = getKey(left)
      const rightKey = getKey(right)
      if (leftKey !== rightKey) {
        return leftKey < rightKey ? -1 : 1
      }
    }
    return 0
  })
}
