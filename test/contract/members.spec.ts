import { buildHouseholdDens } from '../../dev/seeding/dens'
import { getMemberKey, pushDens, type TestLeader, type TestMember } from '../../dev/seeding/TestApi'
import {
  changeMemberRole,
  linkHouseholds,
  listMembers,
  readmitMember,
  removeMember,
  setMemberMuted,
  unlinkHousehold,
} from '../../src/api/members'
import {
  joinPack,
  leavePack,
  linkOwnHousehold,
  listMemberships,
  previewInvite,
  unlinkOwnHousehold,
  updateOwnDens,
} from '../../src/api/packs'
import { expect, test as baseTest } from './fixtures'

const test = baseTest.extend<{ leader: TestLeader; parent: TestMember }>({
  leader: async ({ api }, provide) => provide(await api.createLeader()),
  parent: async ({ api, leader }, provide) => provide(await api.createParent(leader)),
})

test('a parent cannot list the members', async ({ parent }) => {
  await expect(listMembers(parent.http, parent.packId)).rejects.toMatchObject({ status: 403 })
})

test('the member list shows a mute', async ({ leader, parent }) => {
  await setMemberMuted(leader.http, getMemberKey(parent), true)

  expect(await listMembers(leader.http, leader.packId)).toMatchObject([
    { displayName: 'Maria Lopez', role: 'leader', mutedAt: null },
    { displayName: 'Jordan Tate', role: 'parent', mutedAt: expect.any(String) },
  ])
})

test('a co-leader cannot promote', async ({ api, leader, parent }) => {
  const { http } = await api.createColeader(leader)

  await expect(changeMemberRole(http, getMemberKey(parent), 'coleader')).rejects.toMatchObject({
    code: 'leader_role_required',
  })
})

test('a co-leader cannot remove a leader', async ({ api, leader }) => {
  const { http } = await api.createColeader(leader)

  await expect(removeMember(http, getMemberKey(leader))).rejects.toMatchObject({ status: 403 })
})

test('the last leader can neither step down nor leave', async ({ leader }) => {
  const { http, packId } = leader
  const rejection = { status: 409, code: 'last_leader' }

  await expect(changeMemberRole(http, getMemberKey(leader), 'parent')).rejects.toMatchObject(
    rejection,
  )
  await expect(leavePack(http, packId)).rejects.toMatchObject(rejection)
})

test('a removed member cannot rejoin', async ({ leader, parent }) => {
  await removeMember(leader.http, getMemberKey(parent))

  await expect(joinPack(parent.http, { code: leader.inviteCode })).rejects.toMatchObject({
    code: 'member_removed',
  })
})

test('a removed co-leader is readmitted as a parent', async ({ api, leader }) => {
  const coleader = await api.createColeader(leader)
  await removeMember(leader.http, getMemberKey(coleader))

  await readmitMember(leader.http, getMemberKey(coleader))

  expect(await listMemberships(coleader.http)).toMatchObject([{ role: 'parent' }])
})

test('a co-leader who left rejoins as a parent', async ({ api, leader }) => {
  const { http, inviteCode, packId } = await api.createColeader(leader)

  await leavePack(http, packId)

  expect(await joinPack(http, { code: inviteCode })).toMatchObject({ role: 'parent' })
})

test('a member updates their own dens', async ({ parent }) => {
  const dens = buildHouseholdDens(['Bear', 'Bear'], parent.membership.pack)

  await updateOwnDens(parent.http, parent.packId, dens)

  expect(await listMemberships(parent.http)).toMatchObject([{ dens }])
})

test('a joining parent and a leader who choose one rank make one den', async ({ api, leader }) => {
  await api.createParent(leader, 'Al', { dens: ['Wolf'] })
  const [id] = await pushDens(leader, ['Wolf'])

  expect((await previewInvite(leader.http, leader.inviteCode)).dens).toMatchObject([{ id }])
})

test('an unknown family code rejects the join', async ({ api, leader }) => {
  await expect(api.createParent(leader, 'Al', { familyCode: 'AAAAAAAA' })).rejects.toMatchObject({
    code: 'family_code_unknown',
  })
})

test('a member links and unlinks their own household', async ({ leader, parent }) => {
  const linked = await linkOwnHousehold(parent.http, parent.packId, leader.membership.familyCode)
  const unlinked = await unlinkOwnHousehold(parent.http, parent.packId)

  expect([linked.relativeNames, unlinked.relativeNames]).toEqual([['Maria Lopez'], []])
})

test('a leader links and unlinks households', async ({ leader, parent }) => {
  await linkHouseholds(leader.http, getMemberKey(parent), leader.membership.id)
  expect(await listMemberships(parent.http)).toMatchObject([{ relativeNames: ['Maria Lopez'] }])

  await unlinkHousehold(leader.http, getMemberKey(parent))
  expect(await listMemberships(parent.http)).toMatchObject([{ relativeNames: [] }])
})
