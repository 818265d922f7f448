import { screen } from '@testing-library/react-native'
import type { AxiosAdapter } from 'axios'

import { TestApi } from '../../dev/seeding/TestApi'
import { networkChanged } from '../../src/redux/status/statusSlice'
import { rejectWithTimeout } from '../support/interceptRequests'
import { openMemberStore } from './createPackFixture'
import { renderRoutes } from './renderRoutes'

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] })

async function renderOfflineParentHome({ hasFeed }: { hasFeed: boolean }) {
  const api = new TestApi()
  const parent = await api.createParent(await api.createLeader())
  const httpAdapter: AxiosAdapter = (config) =>
    !hasFeed && config.url!.endsWith('/feed')
      ? rejectWithTimeout(config)
      : api.connection.httpAdapter(config)
  const store = await openMemberStore({ api, parent }, 'parent', { httpAdapter })
  store.dispatch(networkChanged(false))
  await renderRoutes(store, { name: 'Tabs' })
}

test('the offline banner says that a downloaded pack is shown', async () => {
  await renderOfflineParentHome({ hasFeed: true })

  expect(screen.getByText(/Showing what's saved on this phone/)).toBeOnTheScreen()
})

test('the offline banner says that the pack is not downloaded', async () => {
  await renderOfflineParentHome({ hasFeed: false })

  expect(screen.getByText(/Your pack isn't on this phone yet/)).toBeOnTheScreen()
})
