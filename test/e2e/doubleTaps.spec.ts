import type { Locator } from '@playwright/test'

import { buildAwardItem, buildMeeting, buildScout } from '../../dev/seeding/records'
import { pushRecords } from '../../dev/seeding/TestApi'
import { buildCreate } from '../../src/domain/records/changes'
import { SECOND_MS } from '../../src/domain/time/localTime'
import {
  getButton,
  signInFromWelcome,
  startWithoutAccount,
  tapButton,
  tapChip,
} from './support/actions'
import { expect, test } from './support/fixtures'
import { createBlankMeeting, startLive } from './support/meetingActions'

const TAP_INTERVAL_MS = 120

/** Pauses the page's clock, so that the interval between the taps is the same under any CPU load. */
async function doubleTapButton(button: Locator, position?: { x: number; y: number }) {
  const { clock, mouse } = button.page()
  await button.hover({ position })
  // pauseAt rejects a time that the page's clock has passed.
  await clock.pauseAt(Date.now() + 10 * SECOND_MS)
  await mouse.down()
  await mouse.up()
  await clock.runFor(TAP_INTERVAL_MS)
  await mouse.down()
  await mouse.up()
  await clock.resume()
}

test.beforeEach(({ page }) => page.clock.install())

test('a double tap on Create meeting does not start the live timer', async ({ page }) => {
  await startWithoutAccount(page)
  await tapButton(page, 'Plan a meeting')
  await tapButton(page, /^Pack Night/)

  await doubleTapButton(getButton(page, 'Create meeting'), { x: 300, y: 25 })

  await expect(getButton(page, 'Start live')).toBeVisible()
})

test('a double tap on Next advances one block', async ({ page }) => {
  await startWithoutAccount(page)
  await createBlankMeeting(page, { Gather: 10, Flags: 5, Relay: 30 })
  await startLive(page)

  await doubleTapButton(getButton(page, /^Next/))

  await expect(page.getByRole('timer')).toContainText(/^(5:00|4:\d\d)/)
})

test('a double tap on Check all leaves the awards checked', async ({ api, page }) => {
  const leader = await api.createLeader()
  const meeting = buildMeeting()
  const scout = buildScout()
  await pushRecords(leader, [
    buildCreate('meeting', meeting),
    buildCreate('scout', scout),
    buildCreate(
      'awardItem',
      buildAwardItem({ award: 'Bobcat', meetingId: meeting.id, scoutId: scout.id }),
    ),
  ])
  await signInFromWelcome(page, leader)
  await tapButton(page, /January Pack Night/)
  await tapChip(page, /^Awards/)

  await doubleTapButton(getButton(page, /^Check all/))

  await expect(page.getByRole('checkbox', { name: 'Ava R. Bobcat' })).toBeChecked()
})

test('a later tap on the same point is accepted while the date is fixed', async ({ page }) => {
  await page.clock.setFixedTime('2027-01-19T12:00-06:00')
  await startWithoutAccount(page)
  await createBlankMeeting(page, { Gather: 10, Flags: 5, Relay: 30 })
  await startLive(page)

  await tapButton(page, /^Next/)
  await tapButton(page, /^Next/)

  await expect(page.getByRole('timer')).toContainText('30:00')
})
