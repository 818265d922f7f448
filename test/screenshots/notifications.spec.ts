import { pushRecords } from '../../dev/seeding/TestApi'
import { remindHouseholds } from '../../src/api/notifications'
import { buildUpdate } from '../../src/domain/records/changes'
import { getButton, signInFromWelcome, tapButton, tapTab } from '../e2e/support/actions'
import { test } from '../e2e/support/fixtures'
import {
  denyNotificationPermission,
  openEmptyNotificationList,
} from '../e2e/support/notificationActions'
import { cancelEvent, publishMeeting, pushEvent } from '../support/notifications'
import { captureScreen } from './captureScreen'

const LONG_TITLE =
  'Winter Cabin Trip with Sledding, a Night Hike and the Webelos Cooking Challenge at Camp Alder North Lodge'

test('list and settings', async ({ api, page }) => {
  const leader = await api.createLeader()
  await denyNotificationPermission(page)
  await openEmptyNotificationList(page, await api.createParent(leader))
  await captureScreen(page, 'notifications-empty-denied')

  const event = await pushEvent(leader, { location: 'School gym' })
  await publishMeeting(leader)
  await tapButton(page, 'Mark all as read')
  await remindHouseholds(leader.http, event.id)
  const longReason = 'The county has closed the road to camp until the plows get through. '.repeat(
    6,
  )
  await cancelEvent(leader, await pushEvent(leader, { title: LONG_TITLE }), longReason)
  await pushRecords(leader, [buildUpdate('event', event, { location: 'Fire Station 2' })])
  await getButton(page, /New location/).waitFor()
  await tapButton(page, 'Open phone settings')
  await captureScreen(page, 'notifications-list')
  await tapButton(page, 'Alert settings')
  await captureScreen(page, 'notifications-settings')
})

test('reminding families', async ({ api, page }) => {
  const leader = await api.createLeader()
  await api.createParent(leader)
  await remindHouseholds(leader.http, (await pushEvent(leader)).id)
  await signInFromWelcome(page, leader)
  await tapTab(page, 'Calendar')
  await tapButton(page, /Pinewood Derby/)
  await tapButton(page, /^Remind \d famil/)
  await tapButton(page, 'Send reminder')
  await page.getByRole('alert').waitFor()
  await captureScreen(page, 'notifications-remind-rejected')
})
