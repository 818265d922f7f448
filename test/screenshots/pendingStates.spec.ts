import type { Page } from '@playwright/test'

import { buildEvent } from '../../dev/seeding/records'
import { pushRecords } from '../../dev/seeding/TestApi'
import { buildCreate, buildDelete } from '../../src/domain/records/changes'
import { getButton, getText, signInFromWelcome, tapButton, tapTab } from '../e2e/support/actions'
import { test } from '../e2e/support/fixtures'
import { captureScreen } from './captureScreen'

/** Leaves the requests for a pack's records, feed and chat without a response. */
async function stallPackRequests(page: Page) {
  await page.route(/\/api\/packs\/.+\/(changes|chat|feed)/, () => {})
}

test('a leader before the first download', async ({ api, page }) => {
  await stallPackRequests(page)
  await signInFromWelcome(page, await api.createLeader())
  await captureScreen(page, 'home-leader-loading')
})

test('a failed first download', async ({ api, page }) => {
  await page.route('**/changes?*', (route) => route.fulfill({ status: 500 }))
  await signInFromWelcome(page, await api.createLeader())
  await getButton(page, 'Try again').waitFor()
  await captureScreen(page, 'home-download-failed')
})

test('a parent before the first download', async ({ api, page }) => {
  await stallPackRequests(page)
  await signInFromWelcome(page, await api.createParent(await api.createLeader()))
  await tapTab(page, 'Calendar')
  await captureScreen(page, 'calendar-loading')
  await page.context().setOffline(true)
  await tapTab(page, 'Home')
  await captureScreen(page, 'home-parent-not-downloaded')
  await tapTab(page, 'Chat')
  await captureScreen(page, 'chat-not-downloaded')
})

test('a failed subscription link and a deleted event', async ({ api, page }) => {
  const leader = await api.createLeader()
  const event = buildEvent()
  await pushRecords(leader, [buildCreate('event', event)])
  await signInFromWelcome(page, await api.createParent(leader))
  await tapButton(page, /Pinewood Derby/)
  await captureScreen(page, 'event-parent-no-details')
  await pushRecords(leader, [buildDelete('event', event)])
  await getButton(page, 'Go back').waitFor()
  await captureScreen(page, 'event-missing')
  await tapButton(page, 'Go back')

  await page.route('**/calendar-link', (route) => route.fulfill({ status: 500 }))
  await tapTab(page, 'Calendar')
  await tapButton(page, 'Add to my calendar')
  await getText(page, 'Try again').waitFor()
  await captureScreen(page, 'calendar-subscription-error')
})
