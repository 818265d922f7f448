import type { AxiosAdapter } from 'axios'

import { buildEvent } from '../../../dev/seeding/records'
import { rejectWithStatus, rejectWithTimeout } from '../../../test/support/interceptRequests'
import { openColeaderStore } from '../../../test/support/openColeaderStore'
import { buildCreate } from '../../domain/records/changes'
import { refreshAllResources } from '../account/sessionListeners'
import { saveChanges } from '../planning/planningThunks'
import { selectDownloadStatus, selectOfflineStatus } from './statusSelectors'
import { selectIsOffline } from './statusSlice'

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] })

/** Refreshes a store while `failRequest` handles the requests whose URL ends in `urlSuffix`. */
async function refreshWithFailure(failRequest: AxiosAdapter, urlSuffix = '') {
  const { interceptor, store } = await openColeaderStore()
  interceptor.handleRequest = (config) =>
    config.url!.endsWith(urlSuffix) ? failRequest(config) : interceptor.forwardRequest(config)
  await store.dispatch(refreshAllResources())

  async function restoreServer() {
    interceptor.handleRequest = interceptor.forwardRequest
    await jest.advanceTimersByTimeAsync(2000)
  }
  return { restoreServer, store }
}

test.each([502, 503, 504])('a %i means that the server is unreachable', async (status) => {
  const { store } = await refreshWithFailure((config) => rejectWithStatus(config, status))

  expect(selectIsOffline(store.getState())).toBe(true)
})

test('a timeout means that the server is unreachable', async () => {
  const { store } = await refreshWithFailure(rejectWithTimeout)

  expect(selectIsOffline(store.getState())).toBe(true)
})

test('the app is online again when the server responds', async () => {
  const { restoreServer, store } = await refreshWithFailure(rejectWithTimeout)

  await restoreServer()

  expect(selectIsOffline(store.getState())).toBe(false)
})

test('a pull that always times out is a failed download while /health succeeds', async () => {
  const { store } = await refreshWithFailure(rejectWithTimeout, '/changes')
  const statuses = new Set()
  store.subscribe(() => statuses.add(selectDownloadStatus(store.getState())))

  await jest.advanceTimersByTimeAsync(60_000)

  expect(statuses).toEqual(new Set(['offline', 'failed']))
})

test('a successful retry ends the failed download', async () => {
  const { restoreServer, store } = await refreshWithFailure(
    (config) => rejectWithStatus(config, 500),
    '/changes',
  )
  expect(selectDownloadStatus(store.getState())).toBe('failed')

  await restoreServer()

  expect(selectDownloadStatus(store.getState())).toBe('loading')
})

test('a 426 is reported as an outdated app, not as a lost connection', async () => {
  const { store } = await refreshWithFailure((config) => rejectWithStatus(config, 426))

  expect(selectDownloadStatus(store.getState())).toBe('outdated')
})

test('a 426 requires an update', async () => {
  const { store } = await refreshWithFailure((config) => rejectWithStatus(config, 426))

  expect(store.getState().status.isUpdateRequired).toBe(true)
})

describe('selectOfflineStatus', () => {
  test('is null online', async () => {
    const { store } = await openColeaderStore()

    expect(selectOfflineStatus(store.getState())).toBeNull()
  })

  test('reports saved data after the first download', async () => {
    const { store } = await refreshWithFailure(rejectWithTimeout)

    expect(selectOfflineStatus(store.getState())).toBe('saved')
  })

  test('reports an unsent change', async () => {
    const { store } = await refreshWithFailure(rejectWithTimeout)

    store.dispatch(saveChanges([buildCreate('event', buildEvent())]))

    expect(selectOfflineStatus(store.getState())).toBe('unsent')
  })
})
