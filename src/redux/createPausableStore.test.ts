import { configureStore } from '@reduxjs/toolkit'

import { createPausableStore } from './createPausableStore'

/** Returns a store that was paused at 0, after which the count became 1. */
function createPausedCounter() {
  const store = createPausableStore(
    configureStore({
      reducer: (count: number = 0, { type }) => count + Number(type === 'increment'),
    }),
  )
  const listener = jest.fn()
  store.setPaused(true)
  const unsubscribe = store.subscribe(listener)
  store.dispatch({ type: 'increment' })
  return { listener, store, unsubscribe }
}

test('withholds a change while paused', () => {
  const { listener, store } = createPausedCounter()

  expect(store.getState()).toBe(0)
  expect(listener).not.toHaveBeenCalled()
})

test('delivers the withheld change on resuming', () => {
  const { listener, store } = createPausedCounter()

  store.setPaused(false)

  expect(store.getState()).toBe(1)
  expect(listener).toHaveBeenCalledTimes(1)
})

test('does not notify a listener that unsubscribed', () => {
  const { listener, store, unsubscribe } = createPausedCounter()

  unsubscribe()
  store.setPaused(false)
  store.dispatch({ type: 'increment' })

  expect(listener).not.toHaveBeenCalled()
})
