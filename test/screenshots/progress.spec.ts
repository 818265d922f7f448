import type { Page } from '@playwright/test'

import { buildDen } from '../../dev/seeding/dens'
import { buildPlanMeeting, buildWolfYear, getProgramYearDate } from '../../dev/seeding/progress'
import { buildScout } from '../../dev/seeding/records'
import { pushRecords, type TestApi } from '../../dev/seeding/TestApi'
import { listPlans } from '../../src/domain/adventures/adventurePlans'
import { buildCreate } from '../../src/domain/records/changes'
import {
  getButton,
  signInFromWelcome,
  startWithoutAccount,
  tapButton,
  tapChip,
  tapTab,
} from '../e2e/support/actions'
import { test } from '../e2e/support/fixtures'
import { captureScreen } from './captureScreen'

const OTHER_DEN_NAMES = ['Lion', 'Tiger', 'Bear', 'Webelos', 'Arrow of Light']

async function openPackTab(api: TestApi, page: Page) {
  const leader = await api.createLeader()
  const { pack } = leader.membership
  const { changes, den, scouts } = buildWolfYear(pack)
  const otherDens = OTHER_DEN_NAMES.map((name) => buildDen(name, pack))
  const pastMeetings = ['bobcat-wolf', 'paws-on-the-path'].flatMap(listPlans).map((plan, index) =>
    buildPlanMeeting({
      attendance: { absentScouts: index === 2 ? [scouts[2]!] : [], scouts },
      date: getProgramYearDate(index * 14 - 70),
      dens: [den],
      plan,
    }),
  )
  const nextMeetings = ['safety-in-numbers', 'race-time-wolf']
    .flatMap(listPlans)
    .map((plan, index) =>
      buildPlanMeeting({ date: getProgramYearDate(index * 14 + 12), dens: [den], plan }),
    )
  await pushRecords(leader, [
    ...changes,
    ...otherDens.flatMap((other) => [
      buildCreate('den', other),
      buildCreate('scout', buildScout({ denId: other.id, firstName: 'Maximiliana-Josephine' })),
    ]),
    ...[...pastMeetings, ...nextMeetings].flatMap((meeting) => meeting.changes),
  ])
  await signInFromWelcome(page, leader)
  await tapTab(page, 'Pack')
  await getButton(page, /^Wolf 6 scouts/).waitFor()
}

async function captureSheet(page: Page, button: RegExp | string, name: string) {
  await tapButton(page, button)
  await captureScreen(page, name)
  await getButton(page.getByRole('dialog'), 'Close').click({ position: { x: 5, y: 5 } })
}

async function captureAndReturn(page: Page, button: RegExp | string, name: string) {
  await tapButton(page, button)
  await captureScreen(page, name)
  await tapButton(page, 'Back')
}

test('a wrap-up and what follows from it', async ({ api, page }) => {
  await openPackTab(api, page)
  await captureScreen(page, 'pack-dens')
  await captureSheet(page, 'Enlarge the QR code', 'pack-qr-code')
  await tapButton(page, /^Wolf 6 scouts/)
  await tapButton(page, /^Wrap up Good Neighbors/)
  await page.getByRole('checkbox', { name: 'Leo B.' }).click()
  await captureScreen(page, 'wrap-up')
  await captureSheet(page, /^5 earned Council Fire/, 'wrap-up-hand-out')
  await tapButton(page, 'Done')
  await captureAndReturn(page, /loops to hand out/, 'den-awards')
  await tapButton(page, /^Make-ups/)
  await tapButton(page, 'Show the requirements of Council Fire')
  await captureScreen(page, 'den-make-ups')
  await captureSheet(page, 'Send home for Leo B.', 'den-send-home')
})

test("a den's page", async ({ api, page }) => {
  await openPackTab(api, page)
  await tapButton(page, /^Wolf 6 scouts/)
  await captureScreen(page, 'den')
  await captureAndReturn(page, 'Whole year', 'den-meetings')
  await captureAndReturn(page, /^To enter in Scoutbook/, 'den-scoutbook')
  await tapButton(page, 'More actions')
  await captureSheet(page, /^Edit den/, 'den-edit')
  await tapButton(page, 'Bobcat, Done')
  await captureScreen(page, 'den-adventure')
  await captureSheet(page, /Parent's Guide abuse-prevention/, 'den-requirement')
})

test("the whole pack's Scoutbook entries", async ({ api, page }) => {
  await openPackTab(api, page)
  await tapButton(page, /^To enter in Scoutbook/)
  await captureScreen(page, 'pack-scoutbook')
  await captureSheet(page, 'Share', 'pack-scoutbook-share')
  await getButton(page, /^Mark all entered/)
    .first()
    .click()
  await tapTab(page, 'Entered')
  await captureScreen(page, 'pack-scoutbook-entered')
})

test('earned awards that are on no meeting', async ({ api, page }) => {
  await openPackTab(api, page)
  await tapButton(page, /^Wolf 6 scouts/)
  await tapButton(page, 'Whole year')
  await getButton(page, /Race Time/)
    .first()
    .click()
  await tapChip(page, /^Awards/)
  await captureScreen(page, 'awards-due')
  await tapButton(page, /^Add \d+ earned awards/)
  await getButton(page, 'Add awards').waitFor()
})

test("each scout's progress", async ({ api, page }) => {
  await openPackTab(api, page)
  await tapButton(page, 'Scouts')
  await captureSheet(page, /Ava R\./, 'scout-archive')
  await tapButton(page, 'Back')
  await tapButton(page, /^Wolf 6 scouts/)
  await tapButton(page, "Each scout's progress")
  await captureScreen(page, 'den-grid')
  await captureAndReturn(page, 'Print', 'den-print')
  await tapButton(page, /^Hana P\./)
  await tapButton(page, /^Paws on the Path/)
  await captureScreen(page, 'den-scout')
})

test('a first den, with no account', async ({ page }) => {
  await startWithoutAccount(page)
  await tapTab(page, 'Pack')
  await tapButton(page, 'Add a den')
  await tapChip(page, /^Arrow of Light/)
  await captureScreen(page, 'den-create')
  await tapButton(page, 'Add den')
  await tapButton(page, /^Arrow of Light No scouts/)
  await captureScreen(page, 'den-empty')
  await captureAndReturn(page, /^Add scouts/, 'roster-of-den')
  await captureSheet(page, 'More actions', 'den-menu')
  await tapButton(page, 'More actions')
  await captureSheet(page, /^End this den/, 'den-end')
  await tapButton(page, 'More actions')
  await captureSheet(page, 'Add an elective', 'den-electives')
  await tapButton(page, 'More actions')
  await tapButton(page, 'Earlier years')
  await tapButton(page, /^Webelos/)
  await captureScreen(page, 'den-earlier-year')
})
