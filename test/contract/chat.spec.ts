import { v4 as createUuid } from 'uuid'

import {
  admitAllHouseholds,
  buildDatePoll,
  createGroup,
  createPackWithGroup,
  getAnnouncementsId,
  getDenChannelId,
  postAnnouncement,
  postMessages,
  sendFrame,
} from '../../dev/seeding/chat'
import * as chatApi from '../../src/api/chat'
import { setMemberMuted } from '../../src/api/members'
import { castBallot, getNoticeBoard } from '../../src/api/noticeBoard'
import { expect, test } from './fixtures'

test('a parent is offered only leaders as contacts', async ({ api }) => {
  const { leader, packId, parent } = await createPackWithGroup(api)
  await api.createParent(leader, 'Dana Wu')

  expect(await chatApi.listContacts(parent.http, packId)).toEqual([
    {
      id: leader.user.id,
      displayName: 'Maria Lopez',
      role: 'leader',
      title: '',
      ledDenIds: [],
      denIds: [],
    },
  ])
})

test('a direct channel between two parents responds with 403', async ({ api }) => {
  const { leader, packId, parent } = await createPackWithGroup(api)
  const { user } = await api.createParent(leader)

  await expect(chatApi.openDirectChannel(parent.http, packId, user.id)).rejects.toMatchObject({
    status: 403,
    code: 'recipient_not_allowed',
  })
})

test('both members open the same direct channel', async ({ api }) => {
  const { leader, packId, parent } = await createPackWithGroup(api)

  const [first, second] = await Promise.all([
    chatApi.openDirectChannel(parent.http, packId, leader.user.id),
    chatApi.openDirectChannel(leader.http, packId, parent.user.id),
  ])

  expect(first).toEqual(second)
})

test('a parent cannot create a group', async ({ api }) => {
  const { leader, parent } = await createPackWithGroup(api)

  await expect(createGroup(parent, [leader])).rejects.toMatchObject({ code: 'leader_required' })
})

test('a parent cannot post an announcement', async ({ api }) => {
  const { parent } = await createPackWithGroup(api)

  const request = postMessages(api, parent, await getAnnouncementsId(parent), 'Hi')

  await expect(request).rejects.toThrow('leader_required')
})

test('a muted member is rejected', async ({ api }) => {
  const { channelId, leader, packId, parent } = await createPackWithGroup(api)

  await setMemberMuted(leader.http, { packId, memberId: parent.membership.id }, true)

  await expect(postMessages(api, parent, channelId, 'Hi')).rejects.toThrow('member_muted')
})

test('a resent message is confirmed and stored once', async ({ api }) => {
  const { channelId, parent } = await createPackWithGroup(api)
  const input = { id: createUuid(), channelId, body: 'Hi' }

  const responses = await Promise.all([
    sendFrame(api, parent, input),
    sendFrame(api, parent, input),
  ])

  expect(responses.map(({ event }) => event)).toEqual(['message:new', 'message:new'])
  expect((await chatApi.listMessages(parent.http, channelId)).messages).toMatchObject([input])
})

test('a delta contains the tombstone of a deleted message', async ({ api }) => {
  const { channelId, leader, parent } = await createPackWithGroup(api)

  await chatApi.deleteMessage(leader.http, await postMessages(api, parent, channelId, 'A', 'B'))

  expect(await chatApi.listMessages(parent.http, channelId, { since: 2 })).toMatchObject({
    isDelta: true,
    messages: [{ body: '', revision: 3, sender: null, sequence: 2 }],
  })
})

test('a parent cannot delete the message of another member', async ({ api }) => {
  const { channelId, leader, parent } = await createPackWithGroup(api)
  const messageId = await postMessages(api, leader, channelId, 'Hi')

  await expect(chatApi.deleteMessage(parent.http, messageId)).rejects.toMatchObject({ status: 403 })
})

test('a member who left a group cannot read it', async ({ api }) => {
  const { channelId, packId, parent } = await createPackWithGroup(api)

  await chatApi.leaveGroup(parent.http, { channelId, packId })

  await expect(chatApi.listMessages(parent.http, channelId)).rejects.toMatchObject({ status: 404 })
})

test('the only leader of a group cannot leave it', async ({ api }) => {
  const { channelId, leader, packId } = await createPackWithGroup(api)

  await expect(chatApi.leaveGroup(leader.http, { channelId, packId })).rejects.toMatchObject({
    status: 409,
    code: 'last_group_leader',
  })
})

test("a household reads its den's channel only after admission", async ({ api }) => {
  const leader = await api.createLeader()
  const parent = await api.createParent(leader, 'Dana Wu', { dens: ['Wolf'] })
  const channelId = await getDenChannelId(leader, parent.membership.dens![0]!.denId)
  await expect(chatApi.listMessages(parent.http, channelId)).rejects.toMatchObject({ status: 404 })

  await admitAllHouseholds(leader)

  expect(await chatApi.listMessages(parent.http, channelId)).toMatchObject({ messages: [] })
})

test('simultaneous ballots total correctly', async ({ api }) => {
  const leader = await api.createLeader()
  const parents = await Promise.all(Array.from({ length: 6 }, () => api.createParent(leader)))
  const { id } = await postAnnouncement(leader, 'Which day?', { poll: buildDatePoll() })

  await Promise.all(parents.map(({ http }, index) => castBallot(http, id, [0, 1 + (index % 2)])))

  const { polls } = await getNoticeBoard(leader.http, leader.packId)
  expect(polls).toMatchObject([{ ballotCount: 6, ownOptionIndexes: [], voteCounts: [6, 3, 3] }])
})
