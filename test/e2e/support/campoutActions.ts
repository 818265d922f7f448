import type { Page } from '@playwright/test'
import { v4 as createUuid } from 'uuid'

import { pushRecords, type TestApi } from '../../../dev/seeding/TestApi'
import { claimSpot, saveOwnRsvp } from '../../../src/api/responses'
import { buildCreate } from '../../../src/domain/records/changes'
import { type buildTrip, buildTripChanges } from '../../support/campouts'
import { signInFromWelcome, tapButton, tapTab } from './actions'

export async function openCampouts(page: Page) {
  await tapTab(page, 'More')
  await tapButton(page, /^Campouts/)
}

/** Opens `trip` in a new pack, where Jordan Tate is coming with 3 others and cooks dinner. */
export async function openPackTrip(api: TestApi, page: Page, trip: ReturnType<typeof buildTrip>) {
  const leader = await api.createLeader()
  const parent = await api.createParent(leader)
  const sheet = { id: createUuid(), eventId: trip.event.id, item: 'Cook dinner', cap: 3 }
  await pushRecords(leader, [...buildTripChanges(trip), buildCreate('signupSheet', sheet)])
  await saveOwnRsvp(parent.http, trip.event.id, {
    answer: 'yes',
    adults: 2,
    scouts: 1,
    siblingCount: 1,
  })
  await claimSpot(parent.http, sheet.id)
  await signInFromWelcome(page, leader)
  await openCampouts(page)
  await page.getByRole('button', { name: trip.event.title }).click()
  return leader
}

export function getPreviewFrame(page: Page) {
  return page.locator('iframe:visible')
}

/** Prints the previewed document with Chromium, the engine that Android prints with. */
export async function renderPreviewPdf(page: Page) {
  const printPage = await page.context().newPage()
  await printPage.setContent((await getPreviewFrame(page).getAttribute('srcdoc'))!)
  const pdf = await printPage.pdf({ preferCSSPageSize: true })
  await printPage.close()
  return pdf
}
