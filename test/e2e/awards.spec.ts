import type { Page } from '@playwright/test'

import { getProgramYearDate } from '../../dev/seeding/progress'
import { buildBlock, buildMeeting, getDateFromToday } from '../../dev/seeding/records'
import { pushRecords, type TestApi } from '../../dev/seeding/TestApi'
import { pullChanges } from '../../src/api/sync'
import { buildCreate } from '../../src/domain/records/changes'
import { buildPurchaseOrder } from '../support/purchaseOrder'
import {
  getText,
  readShareSheet,
  signInFromWelcome,
  startWithoutAccount,
  tapButton,
  tapChip,
  tapTab,
} from './support/actions'
import { createRoster, previewAwardImport } from './support/awardActions'
import { expect, test } from './support/fixtures'
import { createMeetingFromTemplate, startLive } from './support/meetingActions'

async function importAwards(api: TestApi, page: Page) {
  const leader = await api.createLeader()
  // Awards are grouped by the rank on the meeting's date.
  const meeting = buildMeeting({ date: getProgramYearDate(7) })
  const nextMeeting = buildMeeting({ date: getDateFromToday(35), title: 'Blue and Gold' })
  await pushRecords(leader, [
    buildCreate('meeting', meeting),
    buildCreate('meeting', nextMeeting),
    buildCreate('block', buildBlock({ meetingId: meeting.id, title: 'Ceremony' })),
    buildCreate('block', buildBlock({ meetingId: meeting.id, order: 1, title: 'Relay' })),
  ])
  await signInFromWelcome(page, leader)
  await tapButton(page, /January Pack Night/)
  await previewAwardImport(page, buildPurchaseOrder(80))
  await tapButton(page, 'Add 80 awards')
  return { leader, nextMeeting }
}

/** Checks 20 of the 80 awards. */
async function checkAwardsLive(page: Page) {
  await startLive(page)
  await tapTab(page, 'Awards · 0 of 80')
  await tapButton(page, 'Check all, Lion')
  await page.getByRole('checkbox', { name: 'Ava R. Bobcat' }).click()
}

test.describe('a purchase order of 80 awards', { tag: '@award-import' }, () => {
  test('is imported in five taps from Home', async ({ api, page }) => {
    await importAwards(api, page)

    await expect(getText(page, 'Awards · 80')).toBeVisible()
  })

  test('is checked beside the timer and the next block', async ({ api, page }) => {
    await importAwards(api, page)

    await checkAwardsLive(page)

    await expect(getText(page, 'Awards · 20 of 80')).toBeVisible()
    await expect(page.getByRole('timer')).toBeInViewport()
    await expect(getText(page, 'Relay')).toBeInViewport()
  })

  test('carries its unchecked awards over', async ({ api, page }) => {
    const { leader, nextMeeting } = await importAwards(api, page)
    await checkAwardsLive(page)

    await tapButton(page, 'Next')
    await tapButton(page, 'Finish')
    await tapButton(page, /^Move to Blue and Gold/)

    await expect
      .poll(async () => {
        const { records } = await pullChanges(leader.http, leader.packId, 0)
        return records.awardItem.filter(({ meetingId }) => meetingId === nextMeeting.id)
      })
      .toHaveLength(60)
  })
})

test.describe('without an account', () => {
  test.beforeEach(async ({ page }) => {
    await page.clock.setSystemTime('2027-01-19T12:00-06:00')
    await startWithoutAccount(page)
  })

  test('adds a suggested award to a whole den', async ({ page }) => {
    await createRoster(page, 'Ava R, Wolf\nBen K, Wolf\nIsla M, Bear')
    await createMeetingFromTemplate(page)

    await tapChip(page, 'Awards')
    await tapButton(page, 'Add an award')
    await tapButton(page, 'Select all, Wolf')
    await tapChip(page, 'Council Fire')
    await tapButton(page, 'Add for 2 scouts')

    await expect(page.getByRole('checkbox', { name: 'Council Fire' })).toHaveCount(2)
  })

  test('asks which scout an ambiguous row means', async ({ page }) => {
    await createRoster(page, 'Ava S, Lion\nAva S, Tiger')
    await createMeetingFromTemplate(page)
    await previewAwardImport(page, 'Name,Award\nAva Stone,Bobcat')

    await tapButton(page, 'Match 1 scout')
    await tapButton(page, /^Ava S. · Tiger/)
    await tapButton(page, 'Add 1 award')

    await expect(getText(page, 'Tiger · 1 award')).toBeVisible()
  })

  test('names the cause when a file is not UTF-8', async ({ page }) => {
    await createMeetingFromTemplate(page)

    await previewAwardImport(page, Buffer.from('Name,Award\nJosé A,Bobcat', 'latin1'))

    await expect(getText(page, /isn't saved as UTF-8 CSV/)).toBeVisible()
  })

  test('shares the families agenda by default', async ({ page }) => {
    await createMeetingFromTemplate(page)
    await previewAwardImport(page, buildPurchaseOrder(1))
    await tapButton(page, 'Add 1 award')
    await tapButton(page, 'Back')

    await tapButton(page, 'Share agenda')
    await tapButton(page, 'Share')

    const text = await readShareSheet(page)
    expect(text).toContain('Paper Plane Runway')
    expect(text).not.toContain('Ava R.')
  })
})
