import type { Page } from '@playwright/test'

import { getDateFromToday } from '../../dev/seeding/records'
import { PACK_INPUT, pushRecords, type TestLeader } from '../../dev/seeding/TestApi'
import { pullChanges } from '../../src/api/sync'
import { PAGE } from '../../src/domain/printing/stylesheet'
import { buildUpdate } from '../../src/domain/records/changes'
import { convertToTimestamp } from '../../src/domain/time/localTime'
import { buildTrip } from '../support/campouts'
import {
  getField,
  getText,
  pickDateTime,
  restartApp,
  startWithoutAccount,
  tapButton,
  tapChip,
  tapTab,
} from './support/actions'
import { toggleCheckbox } from './support/calendarActions'
import {
  getPreviewFrame,
  openCampouts,
  openPackTrip,
  renderPreviewPdf,
} from './support/campoutActions'
import { expect, test } from './support/fixtures'

const MARKUP = '<img src="/pixel.png"><script>document.body.remove()</script>'
const PIXELS_PER_POINT = 96 / 72

async function createLocalCampout(page: Page) {
  await startWithoutAccount(page)
  await openCampouts(page)
  await tapButton(page, 'Plan a campout')
  await getField(page, 'Title').fill('Spring Campout')
  await getField(page, 'Destination').fill('Camp Alder')
  await tapButton(page, 'Start planning')
}

async function addGearItem(page: Page, name: string, assignee: string) {
  await tapButton(page, 'Add gear')
  await getField(page, 'Item').fill(name)
  await getField(page, 'Who brings it').fill(assignee)
  await tapButton(page, 'Done')
}

async function openPacket(page: Page) {
  await tapButton(page, 'Print packet')
  return getPreviewFrame(page).contentFrame().locator('body')
}

async function getServerRecords({ http, packId }: TestLeader) {
  return (await pullChanges(http, packId, 0)).records
}

test('a campout planned without an account prints on US Letter @campout-packet', async ({
  page,
}) => {
  await createLocalCampout(page)
  await addGearItem(page, 'Camp stove', 'Chris')
  await tapTab(page, 'Tour plan')
  await tapButton(page, /^Drivers/)
  await getField(page, 'Drivers').fill('Maria\nDana')
  await getField(page, 'Emergency contact role').fill('Treasurer')
  await tapButton(page, 'Save')
  await restartApp(page)
  await openCampouts(page)
  await tapButton(page, /Spring Campout/)

  const packet = await openPacket(page)

  for (const text of [
    'Camp Alder',
    'Maria; Dana',
    'Treasurer',
    'Chris · 1 item',
    'Camp stove',
    'BALOO',
    'Missing child',
    'Nearest hospital',
  ]) {
    await expect(packet).toContainText(text)
  }
  expect((await renderPreviewPdf(page)).includes('/MediaBox [0 0 612 792]')).toBe(true)
})

test('the emergency steps fit on one page @campout-packet', async ({ page }) => {
  await createLocalCampout(page)

  const steps = (await openPacket(page)).locator('.unbroken:has(.steps)')

  const heightPixels = await steps.evaluate((element) => element.scrollHeight)
  expect(heightPixels / PIXELS_PER_POINT).toBeLessThan(PAGE.height - 2 * PAGE.margin)
})

test('the packet lists the headcount and sign-ups @campout-packet', async ({ api, page }) => {
  await openPackTrip(api, page, buildTrip(5))
  await expect(getText(page, /Camp Alder\s· 4 coming/)).toBeVisible()

  const packet = await openPacket(page)

  await expect(packet).toContainText('Pack 214 · Maple Grove')
  await expect(packet).toContainText(/Coming\s*4\s*Scouts\s*1\s*Adults\s*2/)
  await expect(packet).toContainText('Jordan Tate · 2 spots open')
})

test('markup in user text is previewed as text @campout-packet', async ({ page }) => {
  await createLocalCampout(page)
  await addGearItem(page, MARKUP, 'Chris')

  const packet = await openPacket(page)

  await expect(packet).toContainText(MARKUP)
  await expect(packet.locator('img, script')).toHaveCount(0)
})

test('the document itself blocks scripts and requests @campout-packet', async ({ page }) => {
  await createLocalCampout(page)
  await openPacket(page)
  const markup = await getPreviewFrame(page).getAttribute('srcdoc')
  const failedRequest = page.waitForEvent('requestfailed', (request) =>
    request.url().endsWith('/pixel.png'),
  )

  await page.setContent(markup + MARKUP)

  await expect(page.getByRole('heading', { name: 'Spring Campout' })).toBeVisible()
  expect((await failedRequest).failure()?.errorText).toBe('csp')
})

test('the print button hands over the previewed document', async ({ page }) => {
  await createLocalCampout(page)
  await openPacket(page)
  const markup = await getPreviewFrame(page).getAttribute('srcdoc')

  await tapButton(page, 'Print or share PDF')

  await expect(page.locator('#print-frame')).toHaveAttribute('srcdoc', markup!)
})

test('packing an item removes it from "Not packed"', async ({ page }) => {
  await createLocalCampout(page)
  await tapButton(page, /^Day trip/)
  await tapChip(page, 'Not packed')

  await toggleCheckbox(page, 'First aid kit')

  await expect(getText(page, '1 of 13 packed')).toBeVisible()
  await expect(getText(page, 'First aid kit')).toBeHidden()
})

test('Undo restores a deleted gear item', async ({ page }) => {
  await createLocalCampout(page)
  await addGearItem(page, 'Camp stove', 'Chris')
  await tapButton(page, /^Chris brings Camp stove/)
  await tapButton(page, 'Delete')
  await expect(getText(page, 'No gear yet')).toBeVisible()

  await tapButton(page, 'Undo')

  await expect(getText(page, 'Camp stove')).toBeVisible()
})

test('a deleted campout can be started again', async ({ api, page }) => {
  const leader = await openPackTrip(api, page, buildTrip(5))
  await tapButton(page, 'More actions')
  await tapButton(page, /^Delete campout plan/)

  await tapButton(page, /Start planning/)
  await tapTab(page, 'Readiness')
  await toggleCheckbox(page, /^BALOO/)

  await expect
    .poll(() => getServerRecords(leader))
    .toMatchObject({ campout: [{ drivers: [], readinessChecks: ['baloo'] }], gearItem: [] })
})

test("the packet prints an event's new location and hours", async ({ api, page }) => {
  const trip = buildTrip(0)
  const leader = await openPackTrip(api, page, trip)
  const [start, end] = [14, 15].map((days) =>
    convertToTimestamp(getDateFromToday(days), '13:45', PACK_INPUT.timeZone),
  )
  await pushRecords(leader, [
    buildUpdate('event', trip.event, { end, location: '12 Lake Road', start }),
  ])

  await tapButton(page, 'Print packet')

  await expect(getPreviewFrame(page)).toHaveAttribute(
    'srcdoc',
    /Destination.*12 Lake Road.*Departure.*1:45\sPM.*Return/s,
  )
})

test("the packet's preview offers to replace an outdated destination", async ({ api, page }) => {
  const trip = buildTrip(0)
  const campout = { ...trip.campout, baseDestination: 'Camp Oak', destination: 'Oak gate' }
  await openPackTrip(api, page, { ...trip, campout })
  await tapButton(page, 'Print packet')

  await tapButton(page, 'Review')
  await tapButton(page, /^Use the event's/)

  await expect(getPreviewFrame(page)).not.toHaveAttribute('srcdoc', /Oak gate/)
})

test('a return before the departure is rejected', async ({ page }) => {
  await createLocalCampout(page)
  await tapTab(page, 'Tour plan')
  await tapButton(page, /^Return/)

  await pickDateTime(page, 'Return date', getDateFromToday(-3))
  await tapButton(page, 'Save')

  await expect(getText(page, "You can't return before you leave.")).toBeVisible()
})
