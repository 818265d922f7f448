import { getPackNightDate } from '../../dev/demo/buildEvents'
import { ensureDemoPack } from '../../dev/demo/ensureDemoPack'
import { TEST_ACCOUNTS } from '../../dev/logins/testAccounts'
import { createServerApi } from '../../dev/seeding/createServerApi'
import { convertToTimestamp } from '../../src/domain/time/localTime'
import { getButton, getText, signInFromWelcome, tapButton, tapTab } from '../e2e/support/actions'
import { test } from '../e2e/support/fixtures'
import { captureScreen } from './captureScreen'
import { defineSpanishTour } from './defineSpanishTour'
import { saveScreenStrip } from './saveScreenStrip'

const TIME_ZONE = 'America/Chicago'

function getPackNightInstant(time: string) {
  return convertToTimestamp(getPackNightDate(TIME_ZONE), time, TIME_ZONE)
}

// The tests share the demo pack's fixed logins, so they run in one worker, in order.
test.describe.configure({ mode: 'default' })

test.beforeAll(async () => {
  await ensureDemoPack(createServerApi(), TIME_ZONE)
})

test.describe('in Spanish', () => defineSpanishTour(TIME_ZONE))

test.describe('at double resolution', () => {
  test.use({ deviceScaleFactor: 2 })

  test('the README strip', async ({ openPhone, page }) => {
    await page.clock.setSystemTime(getPackNightInstant('18:30'))
    await signInFromWelcome(page, TEST_ACCOUNTS.leader)
    await getButton(page, /people coming/).waitFor()
    await getButton(page, /Can we weigh in a little late/).waitFor()
    await captureScreen(page, 'tour-leader-home')
    await tapButton(page, /Pinewood Derby/)
    await captureScreen(page, 'tour-headcount')
    await tapButton(page, 'Back')
    await tapButton(page, /Pack Night/)
    await captureScreen(page, 'tour-editor')
    await tapButton(page, 'Start live')
    for (const blockEndTime of ['18:40', '18:45']) {
      await page.clock.setSystemTime(getPackNightInstant(blockEndTime))
      await tapButton(page, 'Next')
    }
    await page.clock.setSystemTime(getPackNightInstant('18:50:18'))
    await captureScreen(page, 'tour-live')

    const parentPage = await openPhone(TEST_ACCOUNTS.parent)
    await getText(parentPage, 'From your leaders').waitFor()
    await captureScreen(parentPage, 'tour-parent-home')

    await saveScreenStrip(page, [
      'tour-leader-home',
      'tour-editor',
      'tour-live',
      'tour-headcount',
      'tour-parent-home',
    ])
  })
})

test("a leader's tabs", async ({ page }) => {
  await signInFromWelcome(page, TEST_ACCOUNTS.leader)
  for (const tab of ['Meetings', 'Calendar', 'Library', 'More', 'Pack']) {
    await tapTab(page, tab)
    await captureScreen(page, `tour-leader-${tab.toLowerCase()}`)
  }
  await tapButton(page, /Preview as a parent/)
  await captureScreen(page, 'tour-parent-preview')
})

test("a parent's tabs", async ({ page }) => {
  await signInFromWelcome(page, TEST_ACCOUNTS.parent)
  await getText(page, 'From your leaders').waitFor()
  await getText(page, 'My sign-ups').evaluate((heading) => heading.scrollIntoView())
  await captureScreen(page, 'tour-parent-signups')
  for (const tab of ['Calendar', 'More', 'Chat']) {
    await tapTab(page, tab)
    await captureScreen(page, `tour-parent-${tab.toLowerCase()}`)
  }
})
