import type { Page } from '@playwright/test'

import {
  buildAwardItem,
  buildBlock,
  buildMeeting,
  buildPublishedMeeting,
  buildScout,
  getDateFromToday,
} from '../../dev/seeding/records'
import { getMemberKey, pushRecords } from '../../dev/seeding/TestApi'
import { changeMemberRole } from '../../src/api/members'
import { buildCreate, buildDelete, buildUpdate } from '../../src/domain/records/changes'
import {
  completeSignIn,
  getButton,
  getField,
  getText,
  restartApp,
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

function failStorageWrites() {
  IDBObjectStore.prototype.put = () => {
    throw new Error('Injected write failure.')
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

test('several changes that could not be saved', async ({ api, page }) => {
  const leader = await api.createLeader()
  const meeting = buildMeeting({ notes: 'Gym opens at 6.' })
  const otherMeeting = buildMeeting({
    title: 'Blue and Gold Banquet with the Arrow of Light crossover',
  })
  const block = buildBlock({ meetingId: meeting.id })
  await pushRecords(leader, [
    buildCreate('meeting', meeting),
    buildCreate('meeting', otherMeeting),
    buildCreate('block', block),
  ])
  await signInFromWelcome(page, leader)
  await tapTab(page, 'Meetings')
  await tapButton(page, /January Pack Night/)
  await page.context().setOffline(true)
  await getText(page, 'Relay').click()
  await getField(page, 'Title').fill('Snowball relay')
  await tapButton(page, 'Save')
  await tapChip(page, 'Notes')
  await getField(page, 'Meeting notes').fill('Gym opens at 6. Bring the rope and two spare flags.')
  await tapButton(page, 'Back')
  await tapButton(page, /Blue and Gold/)
  await tapChip(page, 'Notes')
  await getField(page, 'Meeting notes').fill('Ask Troop 12 for the bridge.')
  await pushRecords(leader, [
    buildUpdate('block', block, { title: 'Sled relay' }),
    buildUpdate('meeting', meeting, { notes: 'Gym opens at 6. The door code is 1214.' }),
    buildDelete('meeting', otherMeeting),
  ])
  await page.context().setOffline(false)
  await tapButton(page, 'Review')
  await captureScreen(page, 'sync-failures')
  await tapButton(page, 'Keep both')
  await captureScreen(page, 'sync-failures-undo')
})

test('draft moved while another leader published it', async ({ api, page }) => {
  const leader = await api.createLeader()
  const meeting = buildMeeting()
  await pushRecords(leader, [
    buildCreate('meeting', meeting),
    buildCreate('block', buildBlock({ meetingId: meeting.id })),
  ])
  await signInFromWelcome(page, leader)
  await tapButton(page, /January Pack Night/)
  await page.context().setOffline(true)
  await tapButton(page, 'Publish')
  await tapButton(page, 'Publish to families')
  await pushRecords(leader, [buildUpdate('meeting', meeting, { date: getDateFromToday(20) })])
  await page.context().setOffline(false)
  await expect(getText(page, "Couldn't save 1 change")).toBeVisible()
  await page.context().setOffline(true)
  await expect(getText(page, 'Offline')).toBeVisible()
  await captureScreen(page, 'status-stacked')
  await tapButton(page, 'Back')
  await captureScreen(page, 'status-stacked-home')
  await tapButton(page, 'Review')
  await captureScreen(page, 'sync-publish-conflict')
})

test('demoted with an unsent publish', async ({ api, page }) => {
  const leader = await api.createLeader()
  const coleader = await api.createColeader(leader)
  const { changes, meeting } = buildPublishedMeeting({ publishedAt: null })
  await pushRecords(leader, [
    ...changes,
    buildCreate('block', buildBlock({ meetingId: meeting.id })),
  ])
  await signInFromWelcome(page, coleader)
  await tapTab(page, 'Meetings')
  await tapButton(page, /January Pack Night/)
  await page.context().setOffline(true)
  await tapButton(page, 'Publish')
  await tapButton(page, 'Publish to families')
  await changeMemberRole(leader.http, getMemberKey(coleader), 'parent')
  await page.context().setOffline(false)
  await tapButton(page, 'Review')
  await expect(getText(page, 'Publishing the plan')).toBeVisible()
  await captureScreen(page, 'sync-lost-access')
})

test('pack night with awards outside its plan', async ({ api, page }) => {
  const leader = await api.createLeader()
  const { changes, event, meeting } = buildPublishedMeeting()
  const awardMeeting = buildMeeting({ eventId: event.id })
  const scout = buildScout()
  await pushRecords(leader, [
    ...changes,
    buildCreate('block', buildBlock({ meetingId: meeting.id })),
    buildCreate('meeting', awardMeeting),
    buildCreate('scout', scout),
    buildCreate('awardItem', buildAwardItem({ meetingId: awardMeeting.id, scoutId: scout.id })),
  ])
  await signInFromWelcome(page, leader)
  await expect(getButton(page, 'Move it')).toBeVisible()
  await captureScreen(page, 'home-stray-awards')
})

test('plans moving into a pack', async ({ api, page }) => {
  await startWithoutAccount(page)
  await createMeetingFromTemplate(page)
  await page.route(CHANGES_URL, (route, request) => request.method() === 'GET' && route.continue())
  await tapButton(page, 'Publish')
  await tapButton(page, 'Create a pack')
  await getField(page, 'Pack number').fill('214')
  await tapButton(page, 'Create pack')
  await completeSignIn(page, (await api.createAdult()).login)
  await getButton(page, 'Publish').waitFor()
  await tapButton(page, 'Back')
  await tapTab(page, 'Pack')
  await getText(page, /^Moving your plans/).scrollIntoViewIfNeeded()
  await captureScreen(page, 'pack-moving-records')
})

test('pack missing from the server', async ({ api, page }) => {
  const leader = await api.createLeader()
  await pushRecords(leader, [buildCreate('meeting', buildMeeting())])
  await signInFromWelcome(page, leader)
  await expect(getText(page, 'January Pack Night')).toBeVisible()
  await page.route('**/api/packs', (route) => route.fulfill({ json: [] }))
  await page.route(CHANGES_URL, (route) =>
    route.fulfill({ json: { code: 'not_found', message: '' }, status: 404 }),
  )
  await restartApp(page)
  await expect(getText(page, "Pack 214 isn't on the server")).toBeVisible()
  await captureScreen(page, 'pack-missing')
})

test('storage write failure', async ({ page }) => {
  await startWithoutAccount(page)
  await page.evaluate(failStorageWrites)
  await createMeetingFromTemplate(page)
  await expect(getText(page, /^Couldn't save to this phone/)).toBeVisible()
  await captureScreen(page, 'storage-write-failure')
})
