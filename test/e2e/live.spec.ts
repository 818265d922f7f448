import type { Page } from '@playwright/test'

import { getButton, getText, restartApp, startWithoutAccount, tapButton } from './support/actions'
import { expect, test } from './support/fixtures'
import { createBlankMeeting } from './support/meetingActions'

const BLOCKS = { Gather: 10, Flags: 5, Relay: 30 }

function getTime(clockTime: string) {
  return new Date(`2027-01-19T${clockTime}-06:00`)
}

async function startLive(page: Page, blocks: Record<string, number>) {
  await startWithoutAccount(page)
  await createBlankMeeting(page, blocks)
  await tapStartLive(page)
}

async function tapStartLive(page: Page) {
  await tapButton(page, 'Start live')
  await expect(page.getByRole('timer')).toBeVisible()
}

async function startLiveAt(page: Page, clockTime: string) {
  await page.clock.setFixedTime(getTime('09:00'))
  await startWithoutAccount(page)
  await createBlankMeeting(page, BLOCKS)
  await page.clock.setFixedTime(getTime(clockTime))
  await tapStartLive(page)
}

test('stays awake with the next block visible', { tag: '@acceptance-2' }, async ({ page }) => {
  await page.clock.install()
  await startLive(page, BLOCKS)

  await page.clock.fastForward('05:00')

  await expect(page.getByRole('timer')).toContainText(/^(5:00|4:\d\d)/)
  await expect(page.locator('body')).toHaveAttribute('data-keep-awake', 'true')
  await expect(getText(page, 'Flags')).toBeInViewport()
})

test('fires a cue with one minute left', { tag: '@acceptance-3' }, async ({ page }) => {
  await page.clock.install()
  await startLive(page, { Song: 2 })
  await expect(page.locator('body')).not.toHaveAttribute('data-played-cues')

  await page.clock.runFor('01:00')

  await expect(page.locator('body')).toHaveAttribute('data-played-cues', 'oneMinute')
  await expect(page.getByRole('timer')).toContainText('last minute')
})

test('resumes with the same times after the app is killed', async ({ page }) => {
  await startLiveAt(page, '18:37')

  await page.clock.setFixedTime(getTime('18:49'))
  await restartApp(page)
  await tapButton(page, 'Back to live')

  await expect(page.getByRole('timer')).toContainText('+2:00')
  await expect(getText(page, '9 min behind · ends 7:24 PM')).toBeVisible()
})

test('Catch up brings the projected end back to the plan', async ({ page }) => {
  await startLiveAt(page, '18:37')

  await tapButton(page, 'Catch up')

  await expect(getText(page, 'On time · ends 7:15 PM')).toBeVisible()
})

test('the summary shows actual times and skipped blocks', async ({ page }) => {
  await startLiveAt(page, '18:30')
  await tapButton(page, 'All blocks')
  await tapButton(page, 'Skip Flags')
  await tapButton(page, 'Close')

  await page.clock.setFixedTime(getTime('18:42'))
  await tapButton(page, 'Next')
  await page.clock.setFixedTime(getTime('19:15'))
  await tapButton(page, 'Finish')

  await expect(getText(page, 'Ended right on time')).toBeVisible()
  await expect(getText(page, /^(12 of 10|Skipped|33 of 30)$/)).toHaveCount(3)
})

test('a practice run leaves the meeting a draft', async ({ page }) => {
  await startLiveAt(page, '09:00')

  await tapButton(page, 'All blocks')
  await tapButton(page, 'Finish meeting')
  await tapButton(page, 'It was practice')
  await tapButton(page, 'Done')

  await expect(getText(page, 'Draft')).toBeVisible()
})

test('a double tap on the last Next does not finish the meeting', async ({ page }) => {
  await startLiveAt(page, '18:30')
  await tapButton(page, 'Next')

  await getButton(page, 'Next').dblclick()

  await expect(getButton(page, 'Finish')).toBeEnabled()
})

test('a running timer stays reachable after its meeting is marked done', async ({ page }) => {
  await startLive(page, BLOCKS)
  await tapButton(page, 'Leave the live view')

  await tapButton(page, 'More actions')
  await tapButton(page, 'Mark as done')

  await expect(getButton(page, 'Back to live')).toBeVisible()
})
