import { createFakeApi } from '../../../dev/fakeApi/createFakeApi'
import { interceptRequests } from '../../../test/support/interceptRequests'
import { createTestServices } from '../../../test/support/testServices'
import { openLeaderStore } from '../../../test/support/testStore'
import { MINUTE_MS } from '../../domain/time/localTime'
import { syncPack } from './syncPack'

afterEach(() => jest.restoreAllMocks())

test("a slow page does not hide the clock offset that a pull's fast page shows", async () => {
  const connection = createFakeApi()
  const { httpAdapter, interceptor } = interceptRequests(connection)
  const { packId, store } = await openLeaderStore(
    createTestServices({ ...connection, httpAdapter }),
  )
  await store.dispatch(syncPack(packId))
  let nowMs = Date.now()
  jest.spyOn(Date, 'now').mockImplementation(() => nowMs)
  const pageDurationsMs = [0, MINUTE_MS]
  interceptor.handleRequest = async (config) => {
    const response = await interceptor.forwardRequest(config)
    const serverTime = new Date(nowMs + 5000).toISOString()
    nowMs += pageDurationsMs.shift() ?? 0
    const page = { ...JSON.parse(response.data), hasMore: pageDurationsMs.length > 0, serverTime }
    return { ...response, data: page }
  }

  await store.dispatch(syncPack(packId))

  expect(store.getState().live.clockOffsetMs).toBe(5000)
})
