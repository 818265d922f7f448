import type { Page } from '@playwright/test'

import { buildBlocks, buildMeeting } from '../../dev/seeding/records'
import { pushRecords } from '../../dev/seeding/TestApi'
import { buildCreate } from '../../src/domain/records/changes'
import { MINUTE_MS } from '../../src/domain/time/localTime'
import {
  getButton,
  getText,
  restartApp,
  signInFromWelcome,
  startWithoutAccount,
  tapButton,
} from './support/actions'
import { expect, test } from './support/fixtures'
import { createBlankMeeting, createMeetingFromTemplate, startLive } from './support/meetingActions'

const BLOCKS = { Gather: 10, Flags: 5, Relay: 30 }

function getTime(clockTime: string) {
  return new Date(`2027-01-19T${clockTime}-06:00`)
}

async function startNewMeeting(page: Page, blocks: Record<string, number>) {
  await startWithoutAccount(page)
  await createBlankMeeting(page, blocks)
  await startLive(page)
}

async function startLiveAt(page: Page, clockTime: string) {
  await page.clock.setFixedTime(getTime('09:00'))
  await startWithoutAccount(page)
  await createBlankMeeting(page, BLOCKS)
  await page.clock.setFixedTime(getTime(clockTime))
  await startLive(page)
}

test('stays awake with the next block visible', { tag: '@acceptance-2' }, async ({ page }) => {
  await page.clock.install()
  await startNewMeeting(page, BLOCKS)

  await page.clock.fastForward('05:00')

  await expect(page.getByRole('timer')).toContainText(/^(5:00|4:\d\d)/)
  await expect(page.locator('body')).toHaveAttribute('data-keep-awake', 'true')
  await expect(getText(page, 'Flags')).toBeInViewport()
})

test('fires a cue with one minute left', { tag: '@acceptance-3' }, async ({ page }) => {
  await page.clock.install()
  await startNewMeeting(page, { Song: 2 })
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

/** Six taps from the first launch. */
async function startFirstPractice(page: Page) {
  await page.clock.setFixedTime(getTime('09:00'))
  await startWithoutAccount(page)
  await createMeetingFromTemplate(page)
  await tapButton(page, 'Start live')
  await tapButton(page, /^Practice/)
}

test('a practice leaves the meeting a draft', async ({ page }) => {
  await startFirstPractice(page)

  await tapButton(page, 'All blocks')
  await tapButton(page, 'Finish practice')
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
  await startNewMeeting(page, BLOCKS)
  await tapButton(page, 'Leave the live view')

  await tapButton(page, 'More actions')
  await tapButton(page, 'Mark as done')

  await expect(getButton(page, 'Back to live')).toBeVisible()
})

test(
  'a co-leader follows, then takes over',
  { tag: '@follow-live' },
  async ({ api, openPhone, page }) => {
    const leader = await api.createLeader()
    const meeting = buildMeeting()
    const blocks = buildBlocks(meeting, [
      { title: 'Gather' },
      { title: 'Flags' },
      { minutes: 30, presenter: 'Dana', title: 'Relay' },
      { title: 'Circle' },
    ])
    await pushRecords(leader, [
      buildCreate('meeting', meeting),
      ...blocks.map((block) => buildCreate('block', block)),
    ])
    const followerPage = await openPhone()
    await followerPage.clock.setSystemTime(Date.now() + 20 * MINUTE_MS)
    await signInFromWelcome(followerPage, await api.createColeader(leader, 'Dana Wu'))
    await signInFromWelcome(page, leader)

    await test.step("a follower with a fast clock sees the runner's countdown", async () => {
      await tapButton(page, /January Pack Night/)
      await startLive(page)
      await tapButton(followerPage, 'Follow live')
      await expect(followerPage.getByRole('timer')).toContainText(/^9:\d\d/)
      await expect(getText(followerPage, /^Your part, Relay, starts at about/)).toBeVisible()
    })

    await test.step('the runner continues offline', async () => {
      await page.context().setOffline(true)
      await tapButton(page, 'Next')
      await tapButton(page, 'Next')
      await expect(getText(page, 'Block 3 of 4')).toBeVisible()
      await expect(getText(followerPage, 'Block 1 of 4')).toBeVisible()
    })

    await test.step('the follower catches up when the runner reconnects', async () => {
      await page.context().setOffline(false)
      await expect(getText(followerPage, "You're on: Relay is your part.")).toBeVisible()
      await expect(followerPage.getByRole('timer')).toContainText(/^29:\d\d/)
    })

    await test.step('taking over swaps the roles', async () => {
      await tapButton(followerPage, 'Take over')
      await tapButton(followerPage, 'Run it on this phone')
      await tapButton(followerPage, 'Next')
      await expect(getText(page, 'Block 4 of 4')).toBeVisible()
      await expect(getText(page, /^Dana Wu.* has the timer/)).toBeVisible()
    })

    await test.step('both phones end on the summary', async () => {
      await tapButton(followerPage, 'Finish')
      await expect(getText(followerPage, /^Ended \d+\smin early/)).toBeVisible()
      await expect(getText(page, /^Ended \d+\smin early/)).toBeVisible()
    })
  },
)
