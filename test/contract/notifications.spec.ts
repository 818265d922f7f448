import { getAnnouncementsId, postMessages } from '../../dev/seeding/chat'
import type { TestAccount, TestApi } from '../../dev/seeding/TestApi'
import { deleteMessage, markChannelRead, openDirectChannel } from '../../src/api/chat'
import {
  listNotifications,
  markNotificationsRead,
  remindHouseholds,
} from '../../src/api/notifications'
import { cancelEvent, publishMeeting, pushEvent } from '../support/notifications'
import { expect, test } from './fixtures'

async function waitForNotification({ http }: TestAccount) {
  await expect.poll(() => listNotifications(http), { timeout: 20_000 }).toHaveLength(1)
  return (await listNotifications(http))[0]!
}

async function deliverAnnouncement(api: TestApi) {
  const leader = await api.createLeader()
  const parent = await api.createParent(leader)
  const channelId = await getAnnouncementsId(leader)
  const messageId = await postMessages(api, leader, channelId, 'Use door 4.')
  return { channelId, leader, messageId, notification: await waitForNotification(parent), parent }
}

test('a published meeting is listed and sent on the socket', async ({ api }) => {
  const leader = await api.createLeader()
  const parent = await api.createParent(leader)
  const { connection, events } = await api.openSocket(parent)

  const meeting = await publishMeeting(leader)

  const payload = await waitForNotification(parent)
  expect(payload).toMatchObject({ kind: 'meeting_published', targetId: meeting.id, isRead: false })
  await expect.poll(() => events).toContainEqual({ event: 'notification:new', payload })
  connection.close()
})

test('a notification can be marked read', async ({ api }) => {
  const leader = await api.createLeader()
  const parent = await api.createParent(leader)
  await cancelEvent(leader, await pushEvent(leader))

  await markNotificationsRead(parent.http, [(await waitForNotification(parent)).id])

  expect(await listNotifications(parent.http)).toMatchObject([
    { kind: 'event_canceled', isRead: true },
  ])
})

test('a reminder reaches a family that has not replied', async ({ api }) => {
  const leader = await api.createLeader()
  const parent = await api.createParent(leader)
  const { id } = await pushEvent(leader)

  expect(await remindHouseholds(leader.http, id)).toEqual({ householdCount: 1 })
  expect(await waitForNotification(parent)).toMatchObject({ kind: 'rsvp_request', targetId: id })
})

test('a second reminder within an hour is rejected', async ({ api }) => {
  const leader = await api.createLeader()
  await api.createParent(leader)
  const { id } = await pushEvent(leader)
  await remindHouseholds(leader.http, id)

  await expect(remindHouseholds(leader.http, id)).rejects.toMatchObject({
    code: 'recently_reminded',
  })
})

test('a parent cannot send a reminder', async ({ api }) => {
  const leader = await api.createLeader()
  const parent = await api.createParent(leader)
  const { id } = await pushEvent(leader)

  await expect(remindHouseholds(parent.http, id)).rejects.toMatchObject({ status: 403 })
})

test('an announcement notifies a parent', async ({ api }) => {
  const { channelId, notification } = await deliverAnnouncement(api)

  expect(notification).toMatchObject({
    kind: 'announcement',
    title: 'Announcement from Maria Lopez',
    body: 'Use door 4.',
    targetId: channelId,
  })
})

test('a direct message notifies its recipient', async ({ api }) => {
  const leader = await api.createLeader()
  const parent = await api.createParent(leader)
  const { channelId } = await openDirectChannel(leader.http, leader.packId, parent.user.id)

  await postMessages(api, leader, channelId, 'Can you drive?')

  expect(await waitForNotification(parent)).toMatchObject({
    kind: 'direct_message',
    title: 'Maria Lopez',
  })
})

test('reading a channel marks its notifications read', async ({ api }) => {
  const { channelId, parent } = await deliverAnnouncement(api)

  await markChannelRead(parent.http, channelId, 1)

  expect(await listNotifications(parent.http)).toMatchObject([{ isRead: true }])
})

test('deleting a message withdraws its notification', async ({ api }) => {
  const { leader, messageId, parent } = await deliverAnnouncement(api)

  await deleteMessage(leader.http, messageId)

  expect(await listNotifications(parent.http)).toEqual([])
})
