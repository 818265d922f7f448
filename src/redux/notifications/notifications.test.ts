import { waitFor } from '@testing-library/react-native'

import { createFakeCredential } from '../../../dev/fakeApi/createFakeApi'
import { pushRecords, TestApi } from '../../../dev/seeding/TestApi'
import { cancelEvent, publishMeeting, pushEvent } from '../../../test/support/notifications'
import { createTestLocalNotifications } from '../../../test/support/services/localNotifications'
import { createTestPushGateway } from '../../../test/support/services/pushGateway'
import { createTestServices } from '../../../test/support/testServices'
import { openLeaderStore, openTestStore } from '../../../test/support/testStore'
import { MAX_BURST_SIZE } from '../../api/createPushGateway'
import { listNotifications } from '../../api/notifications'
import { leavePack } from '../../api/packs'
import { buildDelete } from '../../domain/records/changes'
import type { Notification } from '../../generated/api'
import type { NotificationPermission } from '../../global/services/Services'
import { signIn, signOut } from '../account/sessionThunks'
import { socketEventReceived } from '../appActions'
import { languagePreferenceChanged } from '../settings/settingsSlice'
import { setForeground } from '../store'
import {
  allNotificationsRead,
  notificationKindToggled,
  selectUnreadNotificationCount,
  visibleTargetChanged,
} from './notificationsSlice'
import { scheduleReminders, syncNotifications } from './notificationThunks'
import { runHeadlessFetch } from './runHeadlessFetch'
import { REFRESH_LEAD_MS } from './updateReminders'

async function openParentPhone() {
  const api = new TestApi()
  const leader = await api.createLeader()
  const parent = await api.createParent(leader)
  const event = await pushEvent(leader, { location: 'Gym' })
  const localNotifications = createTestLocalNotifications()
  const pushGateway = createTestPushGateway(api.connection)
  const services = createTestServices({
    ...api.connection,
    identity: { requestCredential: (provider) => createFakeCredential(provider, parent.login) },
    localNotifications,
    pushGateway,
  })
  const store = await openTestStore(services)
  await store.dispatch(signIn('google'))
  const { tray } = localNotifications
  await waitFor(() => expect(tray.reminders).toHaveLength(2))
  return { event, leader, parent, pushGateway, services, store, tray }
}

function buildMessageAction(packId: string, channelId: string) {
  const payload: Notification = {
    id: `message-in-${channelId}`,
    packId,
    kind: 'direct_message',
    title: 'Maria Lopez',
    body: 'See you there',
    targetId: channelId,
    createdAt: new Date().toISOString(),
    isRead: false,
  }
  return socketEventReceived({ event: 'notification:new', payload })
}

function createPermissionService(permission: NotificationPermission) {
  return {
    getPermission: async () => permission,
    openSettings: jest.fn(),
    requestPermission: jest.fn().mockResolvedValue('granted'),
  }
}

test('a notification that arrives by socket and by background fetch is shown once', async () => {
  const { leader, pushGateway, tray } = await openParentPhone()
  await publishMeeting(leader)
  await waitFor(() => expect(tray.shown).toHaveLength(1))

  await pushGateway.runBackgroundFetch()

  expect(tray.shown).toMatchObject([{ title: 'New plan: January Pack Night' }])
})

test('a background fetch shows a cancellation and removes its reminders', async () => {
  const { event, leader, pushGateway, store, tray } = await openParentPhone()
  await store.dispatch(setForeground(false))
  await cancelEvent(leader, event)

  await pushGateway.runBackgroundFetch()

  expect(tray).toMatchObject({ shown: [{ kind: 'event_canceled' }], reminders: [], badgeCount: 1 })
})

test('a headless fetch shows a cancellation and removes its reminders', async () => {
  const { event, leader, services, store, tray } = await openParentPhone()
  await store.dispatch(setForeground(false))
  const pushGateway = createTestPushGateway(services)
  await pushGateway.receiveNotifications([])
  await cancelEvent(leader, event)

  await runHeadlessFetch({ ...services, pushGateway })

  expect(tray).toMatchObject({ shown: [{ kind: 'event_canceled' }], reminders: [] })
})

test('a headless fetch removes the reminders of a pack that the user has left', async () => {
  const { parent, services, store, tray } = await openParentPhone()
  await store.dispatch(setForeground(false))
  await leavePack(parent.http, parent.packId)

  await runHeadlessFetch(services)

  expect(tray.reminders).toEqual([])
})

test('a headless fetch keeps the reminders of an unchanged feed', async () => {
  const { services, store, tray } = await openParentPhone()
  await store.dispatch(setForeground(false))

  await runHeadlessFetch(services)

  expect(tray.reminders).toHaveLength(2)
})

test('a background fetch removes the reminders of a deleted event', async () => {
  const { event, leader, pushGateway, store, tray } = await openParentPhone()
  await store.dispatch(setForeground(false))
  await pushRecords(leader, [buildDelete('event', event)])

  await pushGateway.runBackgroundFetch()

  expect(tray.reminders).toEqual([])
})

test('a background fetch is requested shortly before the next reminder', async () => {
  const { pushGateway, tray } = await openParentPhone()

  expect(pushGateway.requestedFetchTimes).toContain(tray.reminders[0]!.dueAt - REFRESH_LEAD_MS)
})

test('a reminder does not promise that the event is still on', async () => {
  const { tray } = await openParentPhone()

  expect(tray.reminders[1]!.body).toMatch(
    /^Planned for .+\u00a0· Gym\u00a0· Tap to check for changes$/,
  )
})

test('a shown reminder is dismissed when its event is canceled', async () => {
  const { event, leader, tray } = await openParentPhone()
  tray.shown.push(tray.reminders[0]!)

  await cancelEvent(leader, event)

  await waitFor(() => expect(tray.shown).toMatchObject([{ kind: 'event_canceled' }]))
})

test('a shown reminder persists while its event is unchanged', async () => {
  const { store, tray } = await openParentPhone()
  const reminder = tray.reminders[0]!
  tray.shown.push(reminder)
  const clock = jest.spyOn(Date, 'now').mockReturnValue(reminder.dueAt + 1)

  await store.dispatch(scheduleReminders())
  clock.mockRestore()

  expect(tray.shown).toEqual([reminder])
})

test('a backlog shows only its newest notifications', async () => {
  const { leader, pushGateway, store, tray } = await openParentPhone()
  await store.dispatch(setForeground(false))
  for (let index = 0; index <= MAX_BURST_SIZE; index += 1) {
    await publishMeeting(leader, `Meeting ${index}`)
  }

  await pushGateway.runBackgroundFetch()

  expect(tray.shown.map(({ title }) => title.at(-1))).toEqual(['1', '2', '3', '4', '5'])
})

test('notifications from before the sign-in are listed but not shown', async () => {
  const { leader, pushGateway, store, tray } = await openParentPhone()
  await store.dispatch(signOut())
  await publishMeeting(leader)

  await store.dispatch(signIn('google'))
  await waitFor(() => expect(selectUnreadNotificationCount(store.getState())).toBe(1))
  await pushGateway.runBackgroundFetch()

  expect(tray.shown).toEqual([])
})

test('a disabled kind is listed but not shown', async () => {
  const { leader, pushGateway, store, tray } = await openParentPhone()
  store.dispatch(notificationKindToggled('meeting_published'))

  await publishMeeting(leader)
  await pushGateway.runBackgroundFetch()

  expect(selectUnreadNotificationCount(store.getState())).toBe(1)
  expect(tray.shown).toEqual([])
})

test('a message is emitted unless its channel is on screen', async () => {
  const { leader, pushGateway, store } = await openParentPhone()
  const listener = jest.fn()
  pushGateway.onMessage(listener)
  store.dispatch(visibleTargetChanged('open-channel'))

  store.dispatch(buildMessageAction(leader.packId, 'open-channel'))
  store.dispatch(buildMessageAction(leader.packId, 'other-channel'))

  await waitFor(() => expect(listener.mock.calls).toMatchObject([[{ targetId: 'other-channel' }]]))
})

test('a notification that the server no longer lists is dismissed', async () => {
  const { leader, store, tray } = await openParentPhone()
  store.dispatch(buildMessageAction(leader.packId, 'channel'))
  await waitFor(() => expect(tray.shown).toHaveLength(1))

  store.dispatch(socketEventReceived({ event: 'notification:update', payload: {} }))

  await waitFor(() => expect(tray.shown).toEqual([]))
})

test('reads reach the server', async () => {
  const { leader, parent, store } = await openParentPhone()
  await publishMeeting(leader)
  await store.dispatch(syncNotifications())

  store.dispatch(allNotificationsRead())

  await waitFor(() => expect(store.getState().notifications.unsentReadIds).toEqual([]))
  expect(await listNotifications(parent.http)).toMatchObject([{ isRead: true }])
})

test('signing out clears the tray, the reminders and the badge', async () => {
  const { leader, pushGateway, store, tray } = await openParentPhone()
  await publishMeeting(leader)
  await waitFor(() => expect(tray.shown).toHaveLength(1))

  await store.dispatch(signOut())
  await publishMeeting(leader)
  await pushGateway.runBackgroundFetch()

  await waitFor(() => expect(tray).toEqual({ shown: [], reminders: [], badgeCount: 0 }))
})

test('turning event reminders off removes the scheduled ones', async () => {
  const { store, tray } = await openParentPhone()

  store.dispatch(notificationKindToggled('event_reminder'))

  await waitFor(() => expect(tray.reminders).toEqual([]))
})

test('permission is not requested without a pack', async () => {
  const notificationPermission = createPermissionService('undetermined')
  const store = await openTestStore(createTestServices({ notificationPermission }))

  await store.dispatch(signIn('google'))

  expect(notificationPermission.requestPermission).not.toHaveBeenCalled()
})

test('permission is requested after creating a pack', async () => {
  const notificationPermission = createPermissionService('undetermined')

  await openLeaderStore(createTestServices({ notificationPermission }))

  await waitFor(() => expect(notificationPermission.requestPermission).toHaveBeenCalledTimes(1))
})

test('a language change rewrites the scheduled reminders', async () => {
  const { store, tray } = await openParentPhone()

  store.dispatch(languagePreferenceChanged('es'))

  await waitFor(() => expect(tray.reminders[0]!.body).toMatch(/^Programado para mañana/))
})

test("a headless fetch writes reminders in the phone's current language", async () => {
  const { services, store, tray } = await openParentPhone()
  await store.dispatch(setForeground(false))

  await runHeadlessFetch({ ...services, locale: { ...services.locale, getLanguage: () => 'es' } })

  expect(tray.reminders[0]!.body).toMatch(/^Programado para mañana/)
})
