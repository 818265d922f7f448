import type { Store } from '@reduxjs/toolkit'

export type PausableStore<State> = Store<State> & {
  setPaused: (isPaused: boolean) => void
  sourceStore: Store<State>
}

/** Returns a view of `store` that, while paused, keeps its state and notifies no subscriber. */
export function createPausableStore<State>(store: Store<State>): PausableStore<State> {
  const listeners = new Set<() => void>()
  let pausedState: State | undefined
  return {
    ...store,
    getState: () => pausedState ?? store.getState(),
    setPaused(isPaused) {
      pausedState = isPaused ? store.getState() : undefined
      listeners.forEach((listener) => listener())
    },
    sourceStore: store,
    subscribe(listener) {
      listeners.add(listener)
      const unsubscribe = store.subscribe(() => {
        if (pausedState === undefined) {
          listener()
        }
      })
      return () => {
        listeners.delete(listener)
        unsubscribe()
      }
    },
  }
}
