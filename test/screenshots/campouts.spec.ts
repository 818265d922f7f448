import { mkdir, writeFile } from 'node:fs/promises'
import path from 'node:path'

import type { Page } from '@playwright/test'

import { getDateFromToday } from '../../dev/seeding/records'
import { pushRecords } from '../../dev/seeding/TestApi'
import { PROJECT_DIRECTORY } from '../../dev/stack/startBackend'
import { buildCreate } from '../../src/domain/records/changes'
import {
  getField,
  signInFromWelcome,
  startWithoutAccount,
  tapButton,
  tapTab,
} from '../e2e/support/actions'
import { previewAwardImport } from '../e2e/support/awardActions'
import { toggleCheckbox } from '../e2e/support/calendarActions'
import { openCampouts, openPackTrip, renderPreviewPdf } from '../e2e/support/campoutActions'
import { test } from '../e2e/support/fixtures'
import { createMeetingFromTemplate } from '../e2e/support/meetingActions'
import { buildTrip, buildTripChanges } from '../support/campouts'
import { buildPurchaseOrder } from '../support/purchaseOrder'
import { captureScreen } from './captureScreen'

const PDF_DIRECTORY = path.join(PROJECT_DIRECTORY, 'out/documents')
const LONG_TEXT =
  'Twelve-person canvas wall tent with the green poles, the spare stakes and the repair kit from the church basement'
const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley and her family'

/** Captures the preview screen, and saves its document as out/documents/<name>.pdf. */
async function captureDocument(page: Page, name: string) {
  await mkdir(PDF_DIRECTORY, { recursive: true })
  await writeFile(`${PDF_DIRECTORY}/${name}.pdf`, await renderPreviewPdf(page))
  await captureScreen(page, name)
}

function getOvernightTimes(daysFromToday: number) {
  return {
    start: `${getDateFromToday(daysFromToday)}T16:00:00.000Z`,
    end: `${getDateFromToday(daysFromToday + 1)}T16:00:00.000Z`,
  }
}

test('first campout', async ({ page }) => {
  await startWithoutAccount(page)
  await openCampouts(page)
  await captureScreen(page, 'campouts-empty')
  await tapButton(page, 'Plan a campout')
  await tapButton(page, 'Start planning')
  await captureScreen(page, 'campout-create')
  await getField(page, 'Title').fill('Spring Campout')
  await tapButton(page, 'Start planning')
  await captureScreen(page, 'campout-gear-empty')
  await tapButton(page, 'More actions')
  await tapButton(page, 'Use a starter list')
  await captureScreen(page, 'campout-starter-lists')
})

test('planner', async ({ api, page }) => {
  await openPackTrip(api, page, buildTrip(5))
  await captureScreen(page, 'campout-gear')
  await tapButton(page, 'Add gear')
  await captureScreen(page, 'campout-gear-add')
  await tapButton(page, 'Done')
  await tapTab(page, 'Tour plan')
  await captureScreen(page, 'campout-tour')
  await tapButton(page, /^Departure/)
  await captureScreen(page, 'campout-tour-edit')
  await tapButton(page, 'Save')
  await tapTab(page, 'Readiness')
  await toggleCheckbox(page, /^BALOO/)
  await captureScreen(page, 'campout-readiness')
  await tapButton(page, 'Print packet')
  await captureDocument(page, 'packet-5-items')
})

test('several campouts', async ({ api, page }) => {
  const leader = await openPackTrip(api, page, buildTrip(200))
  await pushRecords(leader, [
    ...buildTripChanges(buildTrip(12, { title: 'Fall Campout', ...getOvernightTimes(-90) })),
    buildCreate('event', buildTrip(0, { title: 'Spring Campout', ...getOvernightTimes(90) }).event),
  ])
  await tapButton(page, 'Print packet')
  await captureDocument(page, 'packet-200-items')
  await tapButton(page, 'Back')
  await tapButton(page, 'More actions')
  await tapButton(page, 'Copy from a campout')
  await captureScreen(page, 'campout-gear-copy')
  await tapButton(page, /^Fall Campout/)
  await tapButton(page, 'Back')
  await captureScreen(page, 'campouts')
  await tapButton(page, 'New campout')
  await captureScreen(page, 'campout-new-menu')
  await tapButton(page, /^From the calendar/)
  await captureScreen(page, 'campout-event-picker')
  await tapButton(page, /^Spring Campout/)
  await tapButton(page, 'More actions')
  await tapButton(page, 'Open the event')
  await page.getByText('Campout plan').scrollIntoViewIfNeeded()
  await captureScreen(page, 'campout-event')
})

test('long text and a rescheduled event', async ({ api, page }) => {
  const trip = buildTrip(5, { location: LONG_TEXT.repeat(4), title: LONG_TEXT })
  Object.assign(trip.event, getOvernightTimes(14))
  Object.assign(trip.gear[0], { assignee: LONG_NAME, name: LONG_TEXT })
  Object.assign(trip.campout, {
    drivers: Array(8).fill(LONG_NAME),
    emergencyContactRole: LONG_TEXT,
  })
  await openPackTrip(api, page, trip)
  await captureScreen(page, 'campout-long-text')
  await tapButton(page, 'Print packet')
  await captureDocument(page, 'packet-long-text')
})

test('agenda', async ({ page }) => {
  await startWithoutAccount(page)
  await createMeetingFromTemplate(page)
  await previewAwardImport(page, buildPurchaseOrder(80))
  await tapButton(page, /^Add 80 awards/)
  await tapButton(page, 'Share')
  await tapButton(page, /^Print agenda/)
  await captureDocument(page, 'agenda-families')
  await tapTab(page, 'For leaders')
  await captureDocument(page, 'agenda-80-awards')
})

test('poster', async ({ api, page }) => {
  await signInFromWelcome(page, await api.createLeader())
  await tapTab(page, 'Pack')
  await tapButton(page, /^Join-night poster/)
  await captureDocument(page, 'join-poster')
})
