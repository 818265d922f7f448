import {
  buildBlock,
  buildEvent,
  buildMeeting,
  buildPublishedMeeting,
  getDateFromToday,
} from '../../dev/seeding/records'
import { pushRecords } from '../../dev/seeding/TestApi'
import { getFeed } from '../../src/api/feed'
import { pullChanges } from '../../src/api/sync'
import { buildCreate, buildDelete } from '../../src/domain/records/changes'
import { MINUTE_MS } from '../../src/domain/time/localTime'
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

  await pushRecords(leader, [buildDelete('meeting', meeting)])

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

test('the feed contains only the published fields of published meetings', async ({ api }) => {
  const leader = await api.createLeader()
  const parent = await api.createParent(leader)
  const { changes, event, meeting } = buildPublishedMeeting({ notes: 'Private' })
  const block = buildBlock({ meetingId: meeting.id, notes: 'Private', presenter: 'Dana' })

  await pushRecords(leader, [
    buildCreate('meeting', buildMeeting()),
    ...changes,
    buildCreate('block', block),
  ])

  expect((await getFeed(parent.http, parent.packId))?.feed.meetings).toEqual([
    {
      id: meeting.id,
      eventId: event.id,
      title: event.title,
      date: getDateFromToday(7),
      startTime: '18:30',
      blocks: [{ type: 'activity', title: 'Relay', minutes: 10 }],
    },
  ])
})

test('an event in the feed ends with its published plan', async ({ api }) => {
  const leader = await api.createLeader()
  const { changes, event, meeting } = buildPublishedMeeting()

  await pushRecords(leader, [
    ...changes,
    buildCreate('block', buildBlock({ meetingId: meeting.id, minutes: 55 })),
  ])

  const end = new Date(Date.parse(event.start) + 55 * MINUTE_MS).toISOString()
  expect((await getFeed(leader.http, leader.packId))?.feed.events).toMatchObject([{ end }])
})

test('a new event reaches members as pack:changed', async ({ api }) => {
  const leader = await api.createLeader()
  const { events } = await api.openSocket(await api.createParent(leader))

  await pushRecords(leader, [buildCreate('event', buildEvent())])

  await expect
    .poll(() => events)
    .toContainEqual({
      event: 'pack:changed',
      payload: { packId: leader.packId, topics: ['records', 'feed'] },
    })
})
