import { getMemberKey } from '../../../dev/seeding/TestApi'
import { openColeaderStore } from '../../../test/support/openColeaderStore'
import { changeMemberRole } from '../../api/members'
import { signOut } from '../account/sessionThunks'
import { membersResource } from '../members/membersSlice'
import { setForeground } from '../store'

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] })

type Phone = Awaited<ReturnType<typeof openColeaderStore>>

async function demoteColeader({ coleader, leader }: Phone) {
  await changeMemberRole(leader.http, getMemberKey(coleader), 'parent')
  await jest.advanceTimersByTimeAsync(0)
}

/** Requests the members, and delays the response until the returned function is called. */
async function startDelayedFetch({ interceptor, packId, store }: Phone) {
  const delivery = Promise.withResolvers<void>()
  jest.spyOn(interceptor, 'handleRequest').mockImplementationOnce(async (config) => {
    const response = await interceptor.forwardRequest(config)
    await delivery.promise
    return response
  })
  const request = store.dispatch(membersResource.fetch(packId))
  await jest.advanceTimersByTimeAsync(0)
  return () => {
    delivery.resolve()
    return request
  }
}

async function listForegroundRequests({ interceptor, store }: Phone) {
  interceptor.requestedUrls = []
  await store.dispatch(setForeground(true))
  await jest.advanceTimersByTimeAsync(10_000)
  return interceptor.requestedUrls.map((url) => url.split('/').at(-1)).sort()
}

async function enterBackground({ store }: Phone) {
  await store.dispatch(setForeground(false))
  await jest.advanceTimersByTimeAsync(0)
}

describe('a return to the foreground fetches each resource once', () => {
  const FAMILY_RESOURCES = ['chat', 'feed', 'me', 'notice-board', 'notifications', 'packs']
  const LEADER_RESOURCES = [
    ...FAMILY_RESOURCES,
    'changes',
    'members',
    'notices',
    'responses',
  ].sort()

  test('with a socket', async () => {
    const phone = await openColeaderStore()
    await enterBackground(phone)

    expect(await listForegroundRequests(phone)).toEqual(LEADER_RESOURCES)
  })

  test('if the socket never opens', async () => {
    const phone = await openColeaderStore({ openSocket: () => ({ close() {}, send() {} }) })
    await enterBackground(phone)

    expect(await listForegroundRequests(phone)).toEqual(LEADER_RESOURCES)
  })

  test('if the memberships changed', async () => {
    const phone = await openColeaderStore()
    await enterBackground(phone)
    await demoteColeader(phone)

    expect(await listForegroundRequests(phone)).toEqual(FAMILY_RESOURCES)
  })
})

test('a topic refreshes its resource', async () => {
  const { api, leader, packId, store } = await openColeaderStore()

  await api.createParent(leader)
  await jest.advanceTimersByTimeAsync(0)

  expect(store.getState().members.listsByPackId[packId]).toHaveLength(3)
})

test("a demotion purges only the leaders' resources", async () => {
  const phone = await openColeaderStore()

  await demoteColeader(phone)

  const { feeds, members, responses } = phone.store.getState()
  expect([members.listsByPackId, responses.cachedByPackId]).toEqual([{}, {}])
  expect(feeds).toHaveProperty(phone.packId)
})

test('a sign-out purges every resource', async () => {
  const { store } = await openColeaderStore()

  await store.dispatch(signOut())

  const { feeds, members, responses } = store.getState()
  expect([feeds, members.listsByPackId, responses.cachedByPackId]).toEqual([{}, {}, {}])
})

test('discards a response that arrives after a demotion', async () => {
  const phone = await openColeaderStore()
  const deliverResponse = await startDelayedFetch(phone)
  await demoteColeader(phone)

  await deliverResponse()

  expect(phone.store.getState().members.listsByPackId).toEqual({})
})

test('a stale response does not replace a newer value', async () => {
  const phone = await openColeaderStore()
  const deliverResponse = await startDelayedFetch(phone)
  await phone.api.createParent(phone.leader)
  await jest.advanceTimersByTimeAsync(0)

  await deliverResponse()

  expect(phone.store.getState().members.listsByPackId[phone.packId]).toHaveLength(3)
})
