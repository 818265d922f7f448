const MAX_PENDING_COUNT = 64

/** iOS silently drops the scheduled notifications beyond its limit. A stand-in throws instead. */
export function checkPendingCount(pendingCount: number): void {
  if (pendingCount > MAX_PENDING_COUNT) {
    throw new RangeError(`pendingCount is ${pendingCount}, but iOS keeps ${MAX_PENDING_COUNT}.`)
  }
}
