import { rejectWithStatus } from '../../test/support/interceptRequests'
import { getErrorMessage } from './ApiError'
import { createHttpClient } from './httpClient'

test.each([
  ['the current token', 'old', 1],
  ['a replaced token', 'new', 0],
])('a 401 for %s is reported only if current', async (_name, laterToken, expectedCount) => {
  const onSettled = jest.fn()
  const http = createHttpClient({
    adapter: (config) => rejectWithStatus(config, 401),
    getToken: jest.fn().mockResolvedValueOnce('old').mockResolvedValue(laterToken),
    onSettled,
  })

  await expect(http.get('/me')).rejects.toMatchObject({ status: 401 })

  expect(onSettled).toHaveBeenCalledTimes(expectedCount)
})

/** Creates a client whose server is busy for its first `busyCount` requests. */
function createBusyClient(busyCount, getToken = async () => 'token') {
  jest.useFakeTimers()
  const busyResponse = { data: { code: 'server_busy' }, headers: { 'retry-after': '2' } }
  const adapter = jest.fn(async (config) =>
    adapter.mock.calls.length <= busyCount
      ? rejectWithStatus(config, 503, busyResponse)
      : { data: config.data, status: 200 },
  )
  return { adapter, http: createHttpClient({ adapter, getToken }) }
}

test('repeats a busy request with the same body', async () => {
  const request = createBusyClient(1).http.post('/join', { code: 'ABCDEFGH' })

  await jest.runAllTimersAsync()

  expect((await request).data).toEqual({ code: 'ABCDEFGH' })
})

test('waits for Retry-After before it repeats a busy request', async () => {
  const { adapter, http } = createBusyClient(1)

  http.post('/join')
  await jest.advanceTimersByTimeAsync(2000)

  expect(adapter).toHaveBeenCalledTimes(1)
})

test('fails after three busy responses', async () => {
  const request = createBusyClient(3).http.post('/join')

  const [result] = await Promise.allSettled([request, jest.runAllTimersAsync()])

  expect(result.reason.code).toBe('server_busy')
})

test("does not repeat a busy request with another account's token", async () => {
  const getToken = jest.fn().mockResolvedValueOnce('old').mockResolvedValue('new')
  const { adapter, http } = createBusyClient(1, getToken)

  await Promise.allSettled([http.post('/join'), jest.runAllTimersAsync()])

  expect(adapter).toHaveBeenCalledTimes(1)
})

test('the message for a blocked word names it', async () => {
  const data = { code: 'word_blocked', fields: { word: 'darn' } }
  const adapter = (config) => rejectWithStatus(config, 400, { data })
  const http = createHttpClient({ adapter, getToken: async () => null })

  const message = await http.put('/library/items/1').catch(getErrorMessage)

  expect(message).toBe("“darn” isn't allowed in Denlight. Reword it and try again.")
})
