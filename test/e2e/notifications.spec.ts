import { getAnnouncementsId, postMessages } from '../../dev/seeding/chat'
import { openDirectChannel } from '../../src/api/chat'
import { joinPack } from '../../src/api/packs'
import { cancelEvent, publishMeeting, pushEvent } from '../support/notifications'
import { getButton, getText, tapButton, tapTab } from './support/actions'
import { getMessages } from './support/chatActions'
import { expect, test } from './support/fixtures'
import {
  denyNotificationPermission,
  getSystemNotification,
  openEmptyNotificationList,
} from './support/notificationActions'

test('tapping a notification opens its screen in whichever pack sent it', async ({ api, page }) => {
  const [firstLeader, secondLeader] = [await api.createLeader(), await api.createLeader()]
  const parent = await api.createParent(firstLeader)
  await joinPack(parent.http, { code: secondLeader.inviteCode })
  await openEmptyNotificationList(page, parent)

  await publishMeeting(secondLeader, 'Blue and Gold')
  await getSystemNotification(page, /New plan: Blue and Gold/).click()
  await expect(getText(page, 'Blue and Gold')).toBeVisible()

  await cancelEvent(firstLeader, await pushEvent(firstLeader, { familyDetails: 'Bring a car.' }))
  await getSystemNotification(page, /Canceled: Pinewood Derby/).click()
  await expect(getText(page, 'Bring a car.')).toBeVisible()
})

test('a notification opens its screen from a cold start', async ({ api, page }) => {
  const leader = await api.createLeader()
  await openEmptyNotificationList(page, await api.createParent(leader))
  await cancelEvent(leader, await pushEvent(leader, { familyDetails: 'Bring a car.' }))

  await page.goto((await getSystemNotification(page, /Canceled/).getAttribute('href'))!)

  await expect(getText(page, 'Bring a car.')).toBeVisible()
})

test("an announcement's notification opens the announcement", async ({ api, page }) => {
  const leader = await api.createLeader()
  await openEmptyNotificationList(page, await api.createParent(leader))
  await postMessages(api, leader, await getAnnouncementsId(leader), 'Use door 4.')

  await getSystemNotification(page, /Use door 4/).click()

  await expect(getMessages(page)).toHaveText(['Use door 4.'])
})

test("a first direct message's notification opens the conversation", async ({ api, page }) => {
  const leader = await api.createLeader()
  const parent = await api.createParent(leader)
  await openEmptyNotificationList(page, leader)
  const { channelId } = await openDirectChannel(parent.http, parent.packId, leader.user.id)
  await postMessages(api, parent, channelId, 'We are running late.')

  await getSystemNotification(page, /Jordan Tate/).click()

  await expect(getMessages(page)).toHaveText(['We are running late.'])
})

test('without permission, a notification appears only as a badge and in the list', async ({
  api,
  page,
}) => {
  const leader = await api.createLeader()
  await denyNotificationPermission(page)
  await openEmptyNotificationList(page, await api.createParent(leader))
  await tapButton(page, 'Back')

  await publishMeeting(leader)

  await tapButton(page, 'Notifications, 1 unread')
  await expect(getButton(page, /New plan: January Pack Night/)).toBeVisible()
  await expect(getSystemNotification(page, /New plan/)).toHaveCount(0)
})

test('a leader reminds the families who have not replied', async ({ api, openPhone, page }) => {
  const leader = await api.createLeader()
  await pushEvent(leader)
  await openEmptyNotificationList(page, await api.createParent(leader))
  const leaderPage = await openPhone(leader)
  await tapTab(leaderPage, 'Calendar')
  await tapButton(leaderPage, /Pinewood Derby/)

  await tapButton(leaderPage, /^Remind \d famil/)
  await tapButton(leaderPage, 'Send reminder')

  await expect(getSystemNotification(page, /Are you coming\? Pinewood Derby/)).toBeVisible()
})

test('the preview emits a test notification', async ({ api, page }) => {
  await page.setViewportSize({ width: 1200, height: 800 })
  await openEmptyNotificationList(page, await api.createLeader())

  // The server does not list a test notification, so any fetch would withdraw it.
  await page.route('**/notifications', (route) => route.abort())
  await tapButton(page, 'Emit test notification')

  await expect(getSystemNotification(page, /Test notification/)).toBeVisible()
})
