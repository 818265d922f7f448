import type { Page } from '@playwright/test'

import {
  getButton,
  getField,
  getText,
  restartApp,
  startWithoutAccount,
  tapButton,
  tapTab,
  waitForStableLayout,
} from './support/actions'
import { expect, test } from './support/fixtures'
import { addBlock, createBlankMeeting } from './support/meetingActions'

const BLOCKS = { Gather: 10, Flags: 5, Relay: 30 }

test.use({ locale: 'en-GB' })
test.beforeEach(({ page }) => startWithoutAccount(page))

function getBlockRows(page: Page) {
  return getButton(page, /^(Gather|Flags|Relay)/)
}

test('shows the running total and the end time', { tag: '@acceptance-1' }, async ({ page }) => {
  await createBlankMeeting(page, BLOCKS)

  await expect(getText(page, '45 min')).toBeVisible()
  await expect(getText(page, 'Ends 19:15')).toBeVisible()
})

test('minutes out of range get a message beside the field', async ({ page }) => {
  await createBlankMeeting(page)

  await addBlock(page, 'Hike', 181)

  await expect(page.getByRole('alert')).toHaveText('Enter 1 to 180 minutes.')
})

test('dragging reorders blocks', async ({ page }) => {
  await createBlankMeeting(page, BLOCKS)
  await expect(getBlockRows(page)).toHaveCount(3)
  await waitForStableLayout(page)
  const { x, y } = (await page.getByTestId('drag-handle').first().boundingBox())!

  await page.mouse.move(x + 20, y + 30)
  await page.mouse.down()
  await waitForStableLayout(page)
  await page.mouse.move(x + 20, y + 170, { steps: 20 })
  await waitForStableLayout(page)
  await page.mouse.up()

  await expect(getBlockRows(page)).toContainText(['Flags', 'Relay', 'Gather'])
})

test('Undo restores a deleted block', async ({ page }) => {
  await createBlankMeeting(page, BLOCKS)
  await tapButton(page, /^Flags/)
  await tapButton(page, 'Delete')
  await expect(getBlockRows(page)).toHaveCount(2)

  await tapButton(page, 'Undo')

  await expect(getBlockRows(page)).toContainText(['Gather', 'Flags', 'Relay'])
})

test('dismissing an edited block asks before discarding the text', async ({ page }) => {
  await createBlankMeeting(page)
  await tapButton(page, 'Add a block')
  await getField(page, 'Notes').fill('One rope per den')

  await tapButton(page, 'Close')
  await tapButton(page, 'Keep editing')

  await expect(getField(page, 'Notes')).toHaveValue('One rope per den')
})

test('a saved template starts a meeting after a restart', async ({ page }) => {
  await createBlankMeeting(page, BLOCKS)
  await tapButton(page, 'More actions')
  await tapButton(page, 'Save as template')
  await tapButton(page, 'Save template')
  await restartApp(page)

  await tapTab(page, 'Meetings')
  await tapTab(page, 'Templates')
  await tapButton(page, /^Pack Night 45 min/)
  await tapButton(page, 'Create meeting')

  await expect(getBlockRows(page)).toContainText(['Gather', 'Flags', 'Relay'])
})

test('Duplicate proposes the following week', async ({ page }) => {
  await page.clock.setFixedTime(new Date('2027-01-19T12:00-06:00'))
  await createBlankMeeting(page)

  await tapButton(page, 'More actions')
  await tapButton(page, 'Duplicate')

  await expect(getText(page, 'Tue, Jan 26, 2027')).toBeVisible()
})
