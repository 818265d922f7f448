import { createChecklist } from '../../dev/seeding/checklists'
import { createUnregisteredHousehold, fetchHouseholdId } from '../../dev/seeding/households'
import { getMemberKey } from '../../dev/seeding/TestApi'
import { getFeed } from '../../src/api/feed'
import {
  deleteUnregisteredHousehold,
  linkUnregisteredHousehold,
  replaceHouseholdPage,
  revokeHouseholdPage,
} from '../../src/api/households'
import { listMembers, removeMember } from '../../src/api/members'
import { remindUncheckedHouseholds } from '../../src/api/notifications'
import { joinPack, leavePack, updateOwnPhoneNumber } from '../../src/api/packs'
import { getPackResponses } from '../../src/api/responses'
import { expect, test } from './fixtures'

test('a family without the app is listed with its profile', async ({ api }) => {
  const leader = await api.createLeader()
  const { householdId, packId, ...profile } = await createUnregisteredHousehold(leader)

  const { responses } = (await getPackResponses(leader.http, packId))!

  expect(responses.households[1]).toEqual({
    id: householdId,
    memberNames: [],
    profile,
    dens: [],
    mergedIds: [],
  })
})

test('a page is revoked, and replaced with a new link', async ({ api }) => {
  const leader = await api.createLeader()
  const household = await createUnregisteredHousehold(leader)

  const revoked = await revokeHouseholdPage(leader.http, household)
  const replaced = await replaceHouseholdPage(leader.http, household)

  expect(revoked.pageUrl).toBeNull()
  expect([null, household.pageUrl]).not.toContain(replaced.pageUrl)
})

test('a family whose adult has joined cannot be deleted', async ({ api }) => {
  const leader = await api.createLeader()
  const household = await createUnregisteredHousehold(leader)
  await api.createParent(leader, 'Rosa Ibarra', { familyCode: household.familyCode })

  const request = deleteUnregisteredHousehold(leader.http, household)

  await expect(request).rejects.toMatchObject({ code: 'household_registered' })
})

test('a linked adult has the checks of both households', async ({ api }) => {
  const leader = await api.createLeader()
  const parent = await api.createParent(leader)
  const household = await createUnregisteredHousehold(leader)
  await createChecklist(leader, { title: 'Dues' }, [
    { checkedHouseholdIds: [household.householdId] },
    { checkedHouseholdIds: [await fetchHouseholdId(leader, parent)] },
    { checkedHouseholdIds: [] },
  ])

  await linkUnregisteredHousehold(leader.http, household, parent.membership.id)

  const { feed } = (await getFeed(parent.http, parent.packId))!
  expect(feed.checklists[0]!.items.map(({ isChecked }) => isChecked)).toEqual([true, true, false])
})

test('a reminder counts the unchecked families that have the app', async ({ api }) => {
  const leader = await api.createLeader()
  await api.createParent(leader)
  await createUnregisteredHousehold(leader)
  const { columns } = await createChecklist(leader, { title: 'Dues' }, [{}])

  const result = await remindUncheckedHouseholds(leader.http, leader.packId, columns[0]!.id)

  expect(result).toEqual({ householdCount: 1 })
})

test("the member list has an adult's phone number", async ({ api }) => {
  const leader = await api.createLeader()
  const parent = await api.createParent(leader)

  await updateOwnPhoneNumber(parent.http, parent.packId, '612-555-0142')

  expect((await listMembers(leader.http, leader.packId))[1]!.phoneNumber).toBe('612-555-0142')
})

test('a member who left and was then removed cannot rejoin', async ({ api }) => {
  const leader = await api.createLeader()
  const parent = await api.createParent(leader)
  await leavePack(parent.http, parent.packId)
  await removeMember(leader.http, getMemberKey(parent))

  const request = joinPack(parent.http, { code: leader.inviteCode })

  await expect(request).rejects.toMatchObject({ code: 'member_removed' })
})
