/** Wraps `task` so that each call starts after the previous call has settled. */
export function serializeCalls<Args extends unknown[]>(
  task: (...args: Args) => Promise<void>,
): (...args: Args) => Promise<void> {
  let lastCall = Promise.resolve()
  return (...args) => {
    lastCall = Promise.allSettled([lastCall]).then(() => task(...args))
    return lastCall
  }
}
