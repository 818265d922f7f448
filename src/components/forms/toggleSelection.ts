/** Returns `selection` without `item` if it contains it, and with `item` appended otherwise. */
export function toggleSelection<Item>(selection: readonly Item[], item: Item): Item[] {
  return selection.includes(item)
    ? selection.filter((other) => other !== item)
    : [...selection, item]
}
