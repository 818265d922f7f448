import type { Page } from '@playwright/test'

import { buildMeeting } from '../../dev/seeding/records'
import { pushRecords } from '../../dev/seeding/TestApi'
import { buildCreate, buildDelete } from '../../src/domain/records/changes'
import {
  getField,
  getText,
  signInFromWelcome,
  startWithoutAccount,
  tapButton,
  tapChip,
  tapTab,
} from '../e2e/support/actions'
import { expect, test } from '../e2e/support/fixtures'
import { createMeetingFromTemplate } from '../e2e/support/meetingActions'
import { captureScreen } from './captureScreen'

const CHANGES_URL = '**/changes*'

function failStorageMethod(method: 'getAllKeys' | 'put') {
  IDBObjectStore.prototype[method] = () => {
    throw new Error(`IDBObjectStore.${method} failed.`)
  }
}

function getSkeleton(page: Page) {
  return page.getByRole('progressbar', { name: 'Loading' })
}

test('first download', async ({ api, page }) => {
  await page.route(CHANGES_URL, () => {})
  await signInFromWelcome(page, await api.createLeader())
  await tapTab(page, 'Meetings')
  await expect(getSkeleton(page)).toBeVisible()
  await captureScreen(page, 'meetings-first-download')
})

test('expired session', async ({ api, page }) => {
  await page.route(CHANGES_URL, (route) =>
    route.fulfill({ json: { code: 'session_expired', message: '' }, status: 401 }),
  )
  await signInFromWelcome(page, await api.createLeader())
  await tapTab(page, 'Meetings')
  await expect(getText(page, /^You've been signed out/)).toBeVisible()
  await expect(getSkeleton(page)).toBeHidden()
  await captureScreen(page, 'session-expired')
})

test('meeting deleted by another leader', async ({ api, page }) => {
  const leader = await api.createLeader()
  const meeting = buildMeeting()
  await pushRecords(leader, [buildCreate('meeting', meeting)])
  await signInFromWelcome(page, leader)
  await tapButton(page, /January Pack Night/)
  await page.context().setOffline(true)
  await tapChip(page, 'Notes')
  await getField(page, 'Meeting notes').fill('Bring the rope and two spare flags.')
  await pushRecords(leader, [buildDelete('meeting', meeting)])
  await page.context().setOffline(false)
  await expect(getText(page, 'This meeting is gone')).toBeVisible()
  await captureScreen(page, 'meeting-missing')
  await tapButton(page, 'Review')
  await captureScreen(page, 'sync-deleted')
  await tapButton(page, 'Discard')
  await captureScreen(page, 'sync-resolved')
})

test('storage write failure', async ({ page }) => {
  await startWithoutAccount(page)
  await page.evaluate(failStorageMethod, 'put' as const)
  await createMeetingFromTemplate(page)
  await expect(getText(page, /^Couldn't save to this phone/)).toBeVisible()
  await captureScreen(page, 'storage-write-failure')
})

test('storage read failure', async ({ page }) => {
  await page.addInitScript(failStorageMethod, 'getAllKeys' as const)
  await page.goto('/')
  await expect(getText(page, "Couldn't open your saved plans")).toBeVisible()
  await captureScreen(page, 'storage-read-failure')
})
