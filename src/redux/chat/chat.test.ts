import { waitFor } from '@testing-library/react-native'

import { createFakeCredential } from '../../../dev/fakeApi/createFakeApi'
import {
  buildBodies,
  createPackWithGroup,
  getAnnouncementsId,
  postMessages,
} from '../../../dev/seeding/chat'
import { TestApi } from '../../../dev/seeding/TestApi'
import { createTestLocalNotifications } from '../../../test/support/services/localNotifications'
import { createTestPushGateway } from '../../../test/support/services/pushGateway'
import { createTestServices } from '../../../test/support/testServices'
import { openTestStore } from '../../../test/support/testStore'
import { updateProfile } from '../../api/accounts'
import { deleteMessage, listMessages } from '../../api/chat'
import { REQUEST_TIMEOUT_MS } from '../../api/httpClient'
import { removeMember } from '../../api/members'
import { CACHED_MESSAGE_COUNT } from '../../domain/chat/history'
import { signIn } from '../account/sessionThunks'
import { selectUnreadNotificationCount } from '../notifications/notificationsSlice'
import {
  selectConversation,
  selectUnreadConversations,
  selectUnreadMessageCount,
} from './chatSelectors'
import {
  channelClosed,
  channelRead,
  chatResource,
  draftChanged,
  messageDiscarded,
  messageSubmitted,
} from './chatSlice'
import { loadOlderMessages } from './chatSync'
import { sendDraft, setNotificationLevel, setUserBlocked } from './chatThunks'

/** Opens the store of a parent in a group. `network.dropsFrames` discards incoming frames. */
async function openParentStore(...bodies: string[]) {
  const api = new TestApi()
  const pack = await createPackWithGroup(api)
  const lastMessageId = await postMessages(api, pack.leader, pack.channelId, ...bodies)
  const network = { dropsFrames: false }
  const localNotifications = createTestLocalNotifications()
  const store = await openTestStore(
    createTestServices({
      ...api.connection,
      identity: { requestCredential: () => createFakeCredential('google', pack.parent.login) },
      localNotifications,
      pushGateway: createTestPushGateway(api.connection),
      openSocket: (url, token, handlers) =>
        api.connection.openSocket(url, token, {
          ...handlers,
          onMessage: (frame) => network.dropsFrames || handlers.onMessage(frame),
        }),
    }),
  )
  const listBodies = (channelId = pack.channelId) =>
    selectConversation(store.getState(), channelId)?.messages.map(({ body }) => body)
  await store.dispatch(signIn('google'))
  await waitFor(() => expect(listBodies()).toContain(bodies.at(-1)))
  return { ...pack, api, lastMessageId, listBodies, network, store, tray: localNotifications.tray }
}

afterEach(() => jest.useRealTimers())

test('a sequence gap fetches the missed message', async () => {
  const { api, channelId, leader, listBodies, network } = await openParentStore('First')
  network.dropsFrames = true
  await postMessages(api, leader, channelId, 'Second')
  network.dropsFrames = false

  await postMessages(api, leader, channelId, 'Third')

  await waitFor(() => expect(listBodies()).toEqual(['First', 'Second', 'Third']))
})

test('a retry after a lost confirmation does not duplicate the message', async () => {
  const { channelId, listBodies, network, store } = await openParentStore('First')
  const input = { id: 'reply', channelId, body: 'Reply' }
  network.dropsFrames = true
  await store.dispatch(messageSubmitted(input))
  network.dropsFrames = false

  store.dispatch(messageSubmitted(input))

  await waitFor(() => expect(store.getState().chat.outgoingMessages).toEqual([]))
  expect(listBodies()).toEqual(['First', 'Reply'])
})

test('a timeout reconnects, and the catch-up confirms the message', async () => {
  const { channelId, listBodies, network, store } = await openParentStore('First')
  network.dropsFrames = true
  jest.useFakeTimers({ doNotFake: ['queueMicrotask'] })
  store.dispatch(draftChanged({ channelId, text: 'Reply' }))
  store.dispatch(sendDraft(channelId))

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS)

  await waitFor(() => expect(listBodies()).toEqual(['First', 'Reply']))
})

test('a rejected message keeps its text and the error code', async () => {
  const { parent, store } = await openParentStore('First')
  const input = { id: 'reply', channelId: await getAnnouncementsId(parent), body: 'Reply' }

  store.dispatch(messageSubmitted(input))

  await waitFor(() =>
    expect(store.getState().chat.outgoingMessages).toEqual([
      { ...input, errorCode: 'leader_required' },
    ]),
  )
})

test('a deleted message leaves the cache', async () => {
  const { lastMessageId, leader, listBodies } = await openParentStore('First', 'Mistake')

  await deleteMessage(leader.http, lastMessageId)

  await waitFor(() => expect(listBodies()).toEqual(['First', '']))
})

test('removal from the pack clears its messages', async () => {
  const { leader, packId, parent, store } = await openParentStore('First')

  await removeMember(leader.http, { packId, memberId: parent.membership.id })

  await waitFor(() => expect(store.getState().chat.histories).toEqual({}))
})

test('a block hides group messages but not announcements', async () => {
  const { api, leader, listBodies, store } = await openParentStore('First')
  const announcementsId = await getAnnouncementsId(leader)

  await store.dispatch(setUserBlocked(leader.user.id, true))
  await postMessages(api, leader, announcementsId, 'Use door 4.')

  expect(listBodies()).toEqual([])
  expect(listBodies(announcementsId)).toEqual(['Use door 4.'])
})

test('a muted channel does not count toward the badge', async () => {
  const { channelId, store } = await openParentStore('First')

  await store.dispatch(setNotificationLevel(channelId, 'none'))

  expect(selectUnreadMessageCount(store.getState())).toBe(0)
})

test("an unread conversation previews the unread message, not the user's later one", async () => {
  const { api, channelId, listBodies, parent, store } = await openParentStore('First')

  await postMessages(api, parent, channelId, 'Reply')
  await waitFor(() => expect(listBodies()).toContain('Reply'))

  expect(selectUnreadConversations(store.getState())).toMatchObject([
    { lastMessage: { body: 'First' } },
  ])
})

test('the read position survives a refresh', async () => {
  const { channelId, packId, store } = await openParentStore('First', 'Second', 'Third')

  store.dispatch(channelRead({ channelId, sequence: 1 }))
  await store.dispatch(chatResource.refresh(packId))

  expect(selectUnreadMessageCount(store.getState())).toBe(2)
})

test('older messages stay cached until the channel closes', async () => {
  const bodies = buildBodies(CACHED_MESSAGE_COUNT + 20)
  const { channelId, listBodies, store } = await openParentStore(...bodies)

  await store.dispatch(loadOlderMessages(channelId))
  expect(listBodies()).toEqual(bodies)

  store.dispatch(channelClosed(channelId))
  expect(listBodies()).toEqual(bodies.slice(20))
})

test('discarding a message whose confirmation was lost deletes it for everyone', async () => {
  const { channelId, leader, listBodies, network, packId, store } = await openParentStore('First')
  const input = { id: 'reply', channelId, body: 'Reply' }
  network.dropsFrames = true
  await store.dispatch(messageSubmitted(input))
  network.dropsFrames = false

  store.dispatch(messageDiscarded(input))
  await store.dispatch(chatResource.refresh(packId))

  await waitFor(async () =>
    expect((await listMessages(leader.http, channelId)).messages).toMatchObject([
      { body: 'First' },
      { id: 'reply', sender: null },
    ]),
  )
  expect(listBodies()).toEqual(['First'])
})

test('blocking the sender of an unread message clears the tray and the bell', async () => {
  const { api, channelId, leader, store, tray } = await openParentStore('First')
  await postMessages(api, leader, channelId, 'Second')
  await waitFor(() => expect(tray.shown).toHaveLength(1))

  await store.dispatch(setUserBlocked(leader.user.id, true))

  await waitFor(() => expect(tray.shown).toEqual([]))
  expect(selectUnreadNotificationCount(store.getState())).toBe(0)
})

test('a changed name replaces the name on cached messages', async () => {
  const { channelId, leader, store } = await openParentStore('First')

  await updateProfile(leader.http, { displayName: 'Maria Reyes' })

  await waitFor(() =>
    expect(selectConversation(store.getState(), channelId)?.lastMessage?.sender?.displayName).toBe(
      'Maria Reyes',
    ),
  )
})
