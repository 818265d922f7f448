import { getFeed } from './feed'
import { createHttpClient } from './httpClient'
import { listNotifications } from './notifications'
import { parseServerEvent } from './socketEvents'

function createRespondingClient(body) {
  return createHttpClient({
    adapter: async (config) => ({ config, data: JSON.stringify(body), headers: {}, status: 200 }),
    baseUrl: 'https://denlight.example',
    getToken: async () => null,
  })
}

test("an unknown notification kind is read as 'other'", async () => {
  const http = createRespondingClient([{ kind: 'carpool_offer' }, { kind: 'announcement' }])

  expect(await listNotifications(http)).toEqual([{ kind: 'other' }, { kind: 'announcement' }])
})

test('an unknown value is replaced at any depth of a conditional response', async () => {
  const http = createRespondingClient({ meetings: [{ blocks: [{ type: 'snack' }] }] })

  const { feed } = await getFeed(http, 'pack', undefined)

  expect(feed.meetings).toEqual([{ blocks: [{ type: 'other' }] }])
})

test('an unknown value in a socket event is replaced', () => {
  const frame = JSON.stringify({ event: 'notification:new', payload: { kind: 'carpool_offer' } })

  expect(parseServerEvent(frame).payload).toEqual({ kind: 'other' })
})
