import { getButton, getField, startWithoutAccount, tapButton, tapTab } from '../e2e/support/actions'
import { test } from '../e2e/support/fixtures'
import { createMeetingFromTemplate, startLive } from '../e2e/support/meetingActions'
import { captureScreen } from './captureScreen'

test.beforeEach(({ page }) => startWithoutAccount(page))

test('list and search', async ({ page }) => {
  await tapButton(page, 'Safety')
  await captureScreen(page, 'safety')
  await getButton(page, 'Guide to Safe Scouting').scrollIntoViewIfNeeded()
  await captureScreen(page, 'safety-helplines')
  await getField(page, 'Search').fill("can't breathe")
  await captureScreen(page, 'safety-results')
  await getField(page, 'Search').fill('bee sting')
  await tapButton(page, /^Bee sting/)
  await captureScreen(page, 'safety-sting')
  await tapButton(page, 'Back')
  await getField(page, 'Search').fill('pinewood derby '.repeat(6))
  await captureScreen(page, 'safety-no-results')
})

test('sections', async ({ context, page }) => {
  await tapButton(page, 'Safety')
  await tapButton(page, /^CPR/)
  await captureScreen(page, 'safety-cpr')
  await getButton(page, 'Guide to Safe Scouting').scrollIntoViewIfNeeded()
  await captureScreen(page, 'safety-sources')
  await tapButton(page, 'Back')
  await context.setOffline(true)
  await tapButton(page, 'Poisoning')
  await captureScreen(page, 'safety-poisoning-offline')
})

test('entry points', async ({ page }) => {
  await tapTab(page, 'More')
  await captureScreen(page, 'safety-from-more')
  await tapTab(page, 'Home')
  await captureScreen(page, 'safety-from-home')
  await createMeetingFromTemplate(page)
  await startLive(page)
  await captureScreen(page, 'safety-from-live')
})
