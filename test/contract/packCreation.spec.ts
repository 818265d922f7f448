import { PACK_INPUT } from '../../dev/seeding/TestApi'
import { createPack, listMemberships } from '../../src/api/packs'
import { expect, test } from './fixtures'

for (const name of [PACK_INPUT.name, '', 'maple']) {
  test(`a pack's leader who creates it again as "${name}" gets the same pack`, async ({ api }) => {
    const leader = await api.createLeader()

    const { pack } = await createPack(leader.http, { ...PACK_INPUT, name })

    expect(pack).toEqual(leader.membership.pack)
  })
}

test('another name creates another pack with the same number', async ({ api }) => {
  const { http } = await api.createLeader()

  await createPack(http, { ...PACK_INPUT, name: 'Cedar Hollow' })

  expect(await listMemberships(http)).toHaveLength(2)
})

test('simultaneous requests create one pack', async ({ api }) => {
  const { http } = await api.createAdult()

  await Promise.all(Array.from({ length: 5 }, () => createPack(http, PACK_INPUT)))

  expect(await listMemberships(http)).toHaveLength(1)
})

test('another number creates another pack', async ({ api }) => {
  const { http } = await api.createLeader()

  await createPack(http, { ...PACK_INPUT, number: '7' })

  expect(await listMemberships(http)).toHaveLength(2)
})
