import {
  getButton,
  getField,
  startWithoutAccount,
  tapButton,
  tapChip,
  tapTab,
} from '../e2e/support/actions'
import { test } from '../e2e/support/fixtures'
import {
  addBlock,
  createBlankMeeting,
  createMeetingFromTemplate,
  startLive,
} from '../e2e/support/meetingActions'
import { captureScreen } from './captureScreen'

test('first use', async ({ page }) => {
  await page.goto('/')
  await captureScreen(page, 'welcome')
  await tapButton(page, 'Use without account')
  await captureScreen(page, 'home-first-use')
  await tapTab(page, 'Meetings')
  await captureScreen(page, 'meetings-empty')
  await createBlankMeeting(page)
  await captureScreen(page, 'editor-empty')
})

test('planning', async ({ page }) => {
  await startWithoutAccount(page)
  await tapButton(page, 'Plan a meeting')
  await captureScreen(page, 'templates')
  await tapButton(page, /^Pack Night/)
  await captureScreen(page, 'meeting-details')
  await tapButton(page, 'Create meeting')
  await captureScreen(page, 'editor')
  await tapButton(page, 'More actions')
  await captureScreen(page, 'editor-menu')
  await tapButton(page, 'Close')
  await tapButton(page, 'Publish')
  await captureScreen(page, 'publish-needs-pack')
  await tapButton(page, 'Not now')
  await tapButton(page, /^Paper Plane Runway/)
  await tapButton(page, 'Edit')
  await captureScreen(page, 'block-sheet')
  await tapButton(page, 'Delete')
  await tapChip(page, 'Notes')
  await captureScreen(page, 'editor-notes-undo')
  await tapButton(page, 'Back')
  await tapTab(page, 'Meetings')
  await captureScreen(page, 'meetings')
  await tapButton(page, 'Search meetings')
  await getField(page, 'Search').fill('regatta')
  await captureScreen(page, 'meetings-no-results')
})

test('live', async ({ page }) => {
  const setTime = (time: string) => page.clock.setSystemTime(new Date(`2027-01-19T${time}-06:00`))
  await setTime('09:00')
  await startWithoutAccount(page)
  await createMeetingFromTemplate(page)
  await setTime('18:30')
  await startLive(page)
  for (const time of ['18:40', '18:45']) {
    await setTime(time)
    await tapButton(page, 'Next')
  }
  await setTime('18:51:43')
  await captureScreen(page, 'live')
  await setTime('18:59:18')
  await captureScreen(page, 'live-last-minute')
  await tapButton(page, 'Pause')
  await captureScreen(page, 'live-paused')
  await tapButton(page, 'Resume')
  await setTime('19:04:05')
  await getButton(page, 'Catch up').waitFor()
  await captureScreen(page, 'live-overrun')
  await tapButton(page, 'Next')
  await tapButton(page, 'All blocks')
  await captureScreen(page, 'live-blocks')
  await setTime('19:30')
  await tapButton(page, 'Finish meeting')
  await captureScreen(page, 'summary')
})

test('very long text', async ({ page }) => {
  const title =
    'Blue and Gold Banquet with the Arrow of Light Crossover Ceremony and the Annual Family Cake Decorating Contest'
  await startWithoutAccount(page)
  await tapTab(page, 'Meetings')
  await tapButton(page, 'Blank')
  await getField(page, 'Title').fill(title)
  await tapButton(page, 'Create meeting')
  await addBlock(page, title, 180)
  await addBlock(page, title, 181)
  await captureScreen(page, 'block-sheet-error')
  await tapChip(page, '30')
  await tapButton(page, 'Add block')
  await captureScreen(page, 'editor-long-text')
  await startLive(page)
  await captureScreen(page, 'live-long-text')
})
