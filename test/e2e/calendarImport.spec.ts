import { randomUUID } from 'node:crypto'

import type { Page, Route } from '@playwright/test'

import { listDenIds } from '../../dev/seeding/dens'
import { buildRsvpValues, buildSheet } from '../../dev/seeding/responses'
import { pushRecords, type TestLeader } from '../../dev/seeding/TestApi'
import { claimSpot, saveOwnRsvp } from '../../src/api/responses'
import { pullChanges } from '../../src/api/sync'
import { sortBy } from '../../src/domain/collections'
import { buildCreate } from '../../src/domain/records/changes'
import { HOUR_MS } from '../../src/domain/time/localTime'
import {
  completeAgeGate,
  completeSignIn,
  getButton,
  getField,
  getText,
  restartApp,
  signInFromWelcome,
  startWithoutAccount,
  tapButton,
  tapTab,
  waitForStableLayout,
} from './support/actions'
import { expect, test } from './support/fixtures'
import {
  chooseCalendarFile,
  formatPackCalendar,
  formatUpcomingEvent,
  openImport,
  serveFeed,
  submitFeedLink,
} from './support/importActions'

const HIKE = formatUpcomingEvent('Hike', 20, '1300')
const CALENDAR = formatPackCalendar(formatUpcomingEvent('Derby', 10, '1000'), HIKE)
const EDITED_CALENDAR = formatPackCalendar(formatUpcomingEvent('Derby', 10, '0900'), HIKE)

async function getServerEvents({ http, packId }: TestLeader) {
  return sortBy((await pullChanges(http, packId, 0)).records.event, ({ title }) => title)
}

async function previewFile(page: Page, text: string) {
  await openImport(page)
  await chooseCalendarFile(page, text)
}

/** Imports CALENDAR, and gives its Derby an RSVP for five and a sheet with one claim. */
async function importAnsweredDerby(page: Page, leader: TestLeader) {
  await signInFromWelcome(page, leader)
  await previewFile(page, CALENDAR)
  await tapButton(page, 'Apply 2 changes')
  await expect.poll(() => getServerEvents(leader)).toHaveLength(2)
  const [derby] = await getServerEvents(leader)
  const sheet = buildSheet({ eventId: derby.id })
  await pushRecords(leader, [buildCreate('signupSheet', sheet)])
  await claimSpot(leader.http, sheet.id)
  await saveOwnRsvp(leader.http, derby.id, buildRsvpValues())
}

async function previewLink(page: Page, body: string | undefined) {
  const requestHeaders = await serveFeed(page, body)
  await openImport(page)
  await submitFeedLink(page)
  return requestHeaders
}

test('a re-import changes one event in place', { tag: '@acceptance-9' }, async ({ api, page }) => {
  const leader = await api.createLeader()
  await signInFromWelcome(page, leader)
  await previewFile(page, CALENDAR)
  await tapButton(page, 'Apply 2 changes')
  await expect.poll(() => getServerEvents(leader)).toHaveLength(2)
  const [derby, hike] = await getServerEvents(leader)

  await previewFile(page, EDITED_CALENDAR)
  await expect(getText(page, '0New1Changed0Removed')).toBeVisible()
  await tapButton(page, 'Apply 1 change')

  const start = new Date(Date.parse(derby.start) - HOUR_MS).toISOString()
  await expect.poll(() => getServerEvents(leader)).toMatchObject([{ id: derby.id, start }, hike])
  await previewFile(page, EDITED_CALENDAR)
  await expect(getText(page, "You're up to date")).toBeVisible()
})

test('RSVPs and claims survive a re-import that moves their event', async ({
  api,
  openPhone,
  page,
}) => {
  const leader = await api.createLeader()
  await importAnsweredDerby(page, leader)

  await previewFile(page, EDITED_CALENDAR)
  await tapButton(page, 'Apply 1 change')

  const otherPhone = await openPhone(leader)
  await tapButton(otherPhone, /Derby 9:00 AM · 5 people coming/)
  await expect(getText(otherPhone, '1 of 2 · Maria')).toBeVisible()
})

test('a re-import cancels a removed event that has RSVPs', async ({ api, page }) => {
  const leader = await api.createLeader()
  await importAnsweredDerby(page, leader)

  await previewFile(page, formatPackCalendar(HIKE))
  await expect(getText(page, /1 RSVP\s· 1 sign-up sheet$/)).toBeVisible()
  await page.getByRole('checkbox', { name: /^Cancel it on our calendar too/ }).click()
  await tapButton(page, 'Apply 1 change')

  await expect
    .poll(() => getServerEvents(leader))
    .toMatchObject([{ canceledAt: expect.any(String) }, { canceledAt: null }])
})

test('two leaders importing one feed make no duplicates', async ({ api, openPhone, page }) => {
  const leader = await api.createLeader()
  await signInFromWelcome(page, leader)
  const phones = [page, await openPhone(leader)]
  await Promise.all(phones.map((phone) => previewLink(phone, CALENDAR)))
  const heldRoutes: Route[] = []
  for (const phone of phones) {
    await phone.route('**/changes', (route) => heldRoutes.push(route))
    await tapButton(phone, 'Apply 2 changes')
  }
  await expect.poll(() => heldRoutes.length).toBe(2)

  await Promise.all(heldRoutes.map((route) => route.continue()))

  for (const route of heldRoutes) {
    const response = await route.request().response()
    expect((await response!.json()).rejections).toEqual([])
  }
  expect(await getServerEvents(leader)).toHaveLength(2)
})

test("the preview's choices reach the pack", async ({ api, page }) => {
  const leader = await api.createLeader()
  await signInFromWelcome(page, leader)
  await previewFile(page, CALENDAR)

  await page.getByRole('checkbox', { name: 'Wolf' }).click()
  await page.getByRole('checkbox', { name: /Derby/ }).click()
  await tapButton(page, 'Type of Hike: Other')
  await tapButton(page, 'Den meeting')
  await tapButton(page, 'Apply 1 change')

  await expect
    .poll(() => getServerEvents(leader))
    .toMatchObject([
      { title: 'Hike', type: 'den_meeting', denIds: listDenIds(['Wolf'], leader.membership.pack) },
    ])
})

test("a calendar's host receives no token or cookie", async ({ api, page }) => {
  await page
    .context()
    .addCookies([{ name: 'session', value: '1', sameSite: 'None', url: 'https://pack.example' }])
  await signInFromWelcome(page, await api.createLeader())

  const requestHeaders = await previewLink(page, CALENDAR)

  await expect(getButton(page, 'Apply 2 changes')).toBeVisible()
  expect(requestHeaders[0]).not.toHaveProperty('authorization')
  expect(requestHeaders[0]).not.toHaveProperty('cookie')
})

test('an import cannot be applied to a pack offline', async ({ api, page }) => {
  await signInFromWelcome(page, await api.createLeader())
  await previewFile(page, CALENDAR)
  await expect(getButton(page, 'Apply 2 changes')).toBeEnabled()

  await page.context().setOffline(true)

  await expect(getButton(page, 'Apply 2 changes')).toBeDisabled()
})

test('a sign-in page is rejected with its cause', async ({ page }) => {
  await startWithoutAccount(page)

  await previewLink(page, '<html><body>Sign in</body></html>')

  await expect(getText(page, "Couldn't read this calendar.")).toBeVisible()
  await expect(getText(page, /That link opens a web page/)).toBeVisible()
})

test('canceling a download keeps the entered link', async ({ page }) => {
  await startWithoutAccount(page)
  await previewLink(page, undefined)

  await tapButton(page, 'Cancel')

  await expect(getField(page, 'Subscription link')).toHaveValue(/^webcal:/)
})

test('a link is checked once a day, and its changes wait for review', async ({ page }) => {
  await startWithoutAccount(page)
  await previewLink(page, CALENDAR)
  await tapButton(page, 'Apply 2 changes')
  await expect(getButton(page, /Derby 10:00/)).toBeVisible()
  const requestHeaders = await serveFeed(page, EDITED_CALENDAR)

  await restartApp(page)
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible()
  await page.clock.setSystemTime(Date.now() + 25 * HOUR_MS)
  await restartApp(page)
  await expect(getButton(page, /1 change to review/)).toBeVisible()
  await restartApp(page)
  await expect(getButton(page, /1 change to review/)).toBeVisible()
  expect(requestHeaders).toHaveLength(1)

  await tapButton(page, /1 change to review/)
  await tapButton(page, 'Apply 1 change')
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible()
  await expect(getButton(page, /to review/)).toBeHidden()
})

test('an event withheld from a new pack stays unchecked on re-import', async ({ page }) => {
  await startWithoutAccount(page)
  await previewFile(page, CALENDAR)
  await tapButton(page, 'Apply 2 changes')
  await tapTab(page, 'Pack')
  await tapButton(page, 'Create a pack')
  await getField(page, 'Pack number').fill('214')
  await tapButton(page, /Families will see 2 events/)
  await page.getByRole('checkbox', { name: /Derby/ }).click()
  await tapButton(page, 'Done')
  await tapButton(page, 'Create pack')
  await completeSignIn(page, randomUUID())
  await completeAgeGate(page)

  await previewFile(page, CALENDAR)

  await expect(getText(page, /1 event unchanged/)).toBeVisible()
  await expect(page.getByRole('checkbox', { name: /Derby/ })).not.toBeChecked()
})

test('a slow import does not close the screen that was opened meanwhile', async ({ api, page }) => {
  await signInFromWelcome(page, await api.createLeader())
  await previewFile(page, CALENDAR)
  await expect(getButton(page, 'Apply 2 changes')).toBeEnabled()
  const editorOpened = Promise.withResolvers<void>()
  await page.route('**/responses*', async (route) => {
    await editorOpened.promise
    await route.continue()
  })
  await tapButton(page, 'Apply 2 changes')
  await tapButton(page, 'Close')
  await tapButton(page, 'New event')

  editorOpened.resolve()

  await expect(getText(page, /^2 changes/)).toBeVisible()
  await waitForStableLayout(page)
  await expect(getField(page, 'Title')).toBeVisible()
})
