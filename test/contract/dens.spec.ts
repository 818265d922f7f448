import { buildEvent } from '../../dev/seeding/records'
import { buildRsvpValues } from '../../dev/seeding/responses'
import { pushDens, pushRecords } from '../../dev/seeding/TestApi'
import { listMemberships } from '../../src/api/packs'
import { saveOwnRsvp } from '../../src/api/responses'
import { sendRequest } from '../../src/api/sendRequest'
import { buildCreate } from '../../src/domain/records/changes'
import { expect, test } from './fixtures'

test('merging a den moves its households', async ({ api }) => {
  const leader = await api.createLeader()
  const [sourceId, targetId] = await pushDens(leader, ['Wolf 7', 'Wolf 3'])
  const parent = await api.createParent(leader, 'Al', { dens: ['Wolf 3', 'Wolf 7'] })

  await pushRecords(leader, [
    {
      operation: 'update',
      recordType: 'den',
      recordId: sourceId!,
      values: { mergedIntoId: targetId },
    },
  ])

  expect(await listMemberships(parent.http)).toMatchObject([
    { dens: [{ denId: targetId, scoutCount: 2 }] },
  ])
})

test("one adult's Yes puts another den's event on the other adult's Home", async ({ api }) => {
  const leader = await api.createLeader()
  const event = buildEvent({ denIds: await pushDens(leader, ['Bear']) })
  await pushRecords(leader, [buildCreate('event', event)])
  const parent = await api.createParent(leader, 'Al', { dens: ['Wolf'] })
  const { http, packId } = await api.createParent(leader, 'Bo', {
    familyCode: parent.membership.familyCode,
  })
  const getFeed = () => sendRequest(http, 'get', '/packs/{packId}/feed', { path: { packId } })
  expect(await getFeed()).toMatchObject({ events: [{ isForHousehold: false }] })

  await saveOwnRsvp(parent.http, event.id, buildRsvpValues())

  expect(await getFeed()).toMatchObject({ events: [{ isForHousehold: true }] })
})
