import { buildBlock, buildEvent, buildMeeting } from '../../dev/seeding/records'
import { pushRecords } from '../../dev/seeding/TestApi'
import { getFeed } from '../../src/api/feed'
import { pullChanges } from '../../src/api/sync'
import { buildCreate, buildDelete } from '../../src/domain/records/changes'
import { expect, test } from './fixtures'

test('a pull returns the pushed records unchanged', async ({ api }) => {
  const leader = await api.createLeader()
  const event = buildEvent()
  const meeting = buildMeeting({
    eventId: event.id,
    notes: ' Bring rope\n',
    publishedAt: new Date().toISOString(),
  })

  await pushRecords(leader, [buildCreate('event', event), buildCreate('meeting', meeting)])

  const { records } = await pullChanges(leader.http, leader.packId, 0)
  expect([records.event, records.meeting]).toEqual([[event], [meeting]])
})

test('a pull reports a delete as a tombstone', async ({ api }) => {
  const leader = await api.createLeader()
  const meeting = buildMeeting()
  await pushRecords(leader, [buildCreate('meeting', meeting)])
  const { revision } = await pullChanges(leader.http, leader.packId, 0)

  await pushRecords(leader, [buildDelete({}, 'meeting', meeting)])

  const { tombstones } = await pullChanges(leader.http, leader.packId, revision)
  expect(tombstones).toEqual([{ recordType: 'meeting', recordId: meeting.id }])
})

test('a parent can neither pull nor push', async ({ api }) => {
  const parent = await api.createParent(await api.createLeader())

  await expect(pullChanges(parent.http, parent.packId, 0)).rejects.toMatchObject({ status: 403 })
  await expect(pushRecords(parent, [])).rejects.toMatchObject({ status: 403 })
})

test('a non-member gets 404 for the feed', async ({ api }) => {
  const [leader, otherLeader] = [await api.createLeader(), await api.createLeader()]

  await expect(getFeed(otherLeader.http, leader.packId)).rejects.toMatchObject({ status: 404 })
})

test('the feed holds only the published fields of published meetings', async ({ api }) => {
  const leader = await api.createLeader()
  const parent = await api.createParent(leader)
  const meeting = buildMeeting({ notes: 'Private', publishedAt: new Date().toISOString() })
  const block = buildBlock({ meetingId: meeting.id, notes: 'Private', presenter: 'Dana' })

  await pushRecords(leader, [
    buildCreate('meeting', buildMeeting()),
    buildCreate('meeting', meeting),
    buildCreate('block', block),
  ])

  const { date, id, startTime, title } = meeting
  expect((await getFeed(parent.http, parent.packId))?.feed.meetings).toEqual([
    { id, title, date, startTime, blocks: [{ type: 'activity', title: 'Relay', minutes: 10 }] },
  ])
})

test('a push reaches members as pack:changed', async ({ api }) => {
  const leader = await api.createLeader()
  const { events } = await api.openSocket(await api.createParent(leader))

  await pushRecords(leader, [buildCreate('meeting', buildMeeting())])

  await expect
    .poll(() => events)
    .toContainEqual({
      event: 'pack:changed',
      payload: { packId: leader.packId, topics: ['records', 'feed'] },
    })
})
