import { PACK_INPUT, pushDens } from '../../dev/seeding/TestApi'
import {
  createPack,
  deletePack,
  joinPack,
  listMemberships,
  previewInvite,
  rotateInviteCode,
  updatePack,
} from '../../src/api/packs'
import { expect, test } from './fixtures'

test('an invite code has 8 unambiguous characters', async ({ api }) => {
  expect((await api.createLeader()).inviteCode).toMatch(/^[A-HJ-NP-Z2-9]{8}$/)
})

test('a joiner is a parent and does not receive the invite', async ({ api }) => {
  const parent = await api.createParent(await api.createLeader())

  expect(await listMemberships(parent.http)).toMatchObject([
    { role: 'parent', invite: null, pack: PACK_INPUT },
  ])
})

test('a code ignores case, spaces and hyphens', async ({ api }) => {
  const { inviteCode, packId } = await api.createLeader()
  const code = ` ${inviteCode.slice(0, 4)} - ${inviteCode.slice(4)}`.toLowerCase()

  const membership = await joinPack((await api.createAdult()).http, { code })

  expect(membership.pack.id).toBe(packId)
})

test('an unknown code responds with 404', async ({ api }) => {
  const { http } = await api.createAdult()

  await expect(joinPack(http, { code: 'AAAAAAAA' })).rejects.toMatchObject({
    status: 404,
    code: 'invite_unknown',
  })
})

test('the preview of a family code responds with its own error code', async ({ api }) => {
  const { familyCode } = (await api.createLeader()).membership

  await expect(previewInvite((await api.createAdult()).http, familyCode)).rejects.toMatchObject({
    status: 404,
    code: 'invite_is_family_code',
  })
})

test('a replaced code responds with 410', async ({ api }) => {
  const leader = await api.createLeader()

  expect(await rotateInviteCode(leader.http, leader.packId)).toMatchObject({ codeVersion: 2 })

  await expect(api.createParent(leader)).rejects.toMatchObject({
    status: 410,
    code: 'invite_replaced',
  })
})

test('joining and creating a pack require the adult confirmation', async ({ api }) => {
  const { inviteCode } = await api.createLeader()
  const { http } = await api.createAccount()
  const rejection = { status: 403, code: 'adult_confirmation_required' }

  await expect(joinPack(http, { code: inviteCode })).rejects.toMatchObject(rejection)
  await expect(createPack(http, PACK_INPUT)).rejects.toMatchObject(rejection)
})

test('a parent cannot replace the code', async ({ api }) => {
  const { http, packId } = await api.createParent(await api.createLeader())

  await expect(rotateInviteCode(http, packId)).rejects.toMatchObject({ status: 403 })
})

test('a preview lists the dens and does not join', async ({ api }) => {
  const leader = await api.createLeader()
  await pushDens(leader, ['Den 4'])
  const { http } = await api.createAdult()

  const preview = await previewInvite(http, leader.inviteCode)

  expect(preview).toMatchObject({ pack: PACK_INPUT, dens: [{ label: 'Den 4' }], isMember: false })
  expect(await listMemberships(http)).toEqual([])
})

test('a co-leader edits the pack', async ({ api }) => {
  const { http, packId } = await api.createColeader(await api.createLeader())
  const profile = { name: '', number: '7', timeZone: 'America/Denver' }

  await updatePack(http, packId, profile)

  expect(await listMemberships(http)).toMatchObject([{ pack: profile }])
})

test('only a leader deletes the pack', async ({ api }) => {
  const leader = await api.createLeader()
  const { http, packId } = await api.createColeader(leader)

  await expect(deletePack(http, packId)).rejects.toMatchObject({ status: 403 })
  await deletePack(leader.http, packId)

  expect(await listMemberships(http)).toEqual([])
})
