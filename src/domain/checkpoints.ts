/** Awaited between small units of work, so the caller can yield to the UI or throw to cancel. */
export type Checkpoint = () => Promise<void>

/** Calls `visit` on each item, and awaits `onCheckpoint` after every `batchSize` items. */
export async function forEachInBatches<Item>(
  items: readonly Item[],
  { batchSize, onCheckpoint }: { batchSize: number; onCheckpoint?: Checkpoint },
  visit: (item: Item) => void,
): Promise<void> {
  for (let index = 0; index < items.length; index += batchSize) {
    items.slice(index, index + batchSize).forEach(visit)
    await onCheckpoint?.()
  }
}
