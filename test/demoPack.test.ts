import { ensureDemoPack } from '../dev/demo/ensureDemoPack'
import { TEST_ACCOUNTS } from '../dev/logins/testAccounts'
import { TestApi } from '../dev/seeding/TestApi'
import { getFeed } from '../src/api/feed'
import { listMemberships } from '../src/api/packs'
import { pullChanges } from '../src/api/sync'
import { RECORD_TYPES } from '../src/domain/records/types'

const api = new TestApi()

beforeAll(() => ensureDemoPack(api))

test.each([
  ['leader', 'leader'],
  ['coleader', 'coleader'],
  ['parent', 'parent'],
  ['secondParent', 'parent'],
  ['spanishParent', 'parent'],
] as const)('the %s login has the role %s', async (accountName, expectedRole) => {
  const { http } = await api.signIn(TEST_ACCOUNTS[accountName].login)

  const memberships = await listMemberships(http)

  expect(memberships.map(({ role }) => role)).toEqual([expectedRole])
})

test('the newcomer login has not passed the age gate', async () => {
  const { user } = await api.signIn(TEST_ACCOUNTS.newcomer.login)

  expect(user.adultConfirmedAt).toBeNull()
})

test('the spanishParent account is in Spanish', async () => {
  const { user } = await api.signIn(TEST_ACCOUNTS.spanishParent.login)

  expect(user.language).toBe('es')
})

test('the pack has a logo', async () => {
  const { pack } = await ensureDemoPack(api)

  expect(pack.logoPath).not.toBeNull()
})

test('a second call creates no second pack', async () => {
  const { http } = await api.signIn(TEST_ACCOUNTS.leader.login)

  await ensureDemoPack(api)

  expect(await listMemberships(http)).toHaveLength(1)
})

test('a parent has an upcoming event of every type', async () => {
  const { pack } = await ensureDemoPack(api)
  const { http } = await api.signIn(TEST_ACCOUNTS.parent.login)

  const { feed } = (await getFeed(http, pack.id))!

  const upcomingEvents = feed.events.filter(({ start }) => Date.parse(start) > Date.now())
  expect(new Set(upcomingEvents.map(({ type }) => type))).toEqual(
    new Set(['campout', 'den_meeting', 'derby', 'other', 'pack_night']),
  )
})

test('the pack has a record of every type', async () => {
  const { pack } = await ensureDemoPack(api)
  const { http } = await api.signIn(TEST_ACCOUNTS.leader.login)

  const { records } = await pullChanges(http, pack.id, 0)

  expect(RECORD_TYPES.filter((type) => !records[type]?.length)).toEqual([])
})
