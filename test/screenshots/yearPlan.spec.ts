import {
  getButton,
  getField,
  getText,
  pickDateTime,
  restartApp,
  startWithoutAccount,
  tapButton,
  tapChip,
  tapTab,
} from '../e2e/support/actions'
import { toggleCheckbox } from '../e2e/support/calendarActions'
import { expect, test } from '../e2e/support/fixtures'
import { fillWolfYear } from '../e2e/support/yearPlanActions'
import { captureScreen } from './captureScreen'

async function planWolfYear(page) {
  await fillWolfYear(page)
  await tapButton(page, 'See the year')
  await tapButton(page, 'Add 11 meetings')
  await tapButton(page, 'Back')
}

test('plan the year, before choosing a den', async ({ page }) => {
  await startWithoutAccount(page)
  await tapButton(page, "Plan my den's year")
  await captureScreen(page, 'year-form-empty')
})

test('plan the year', async ({ page }) => {
  await fillWolfYear(page)
  await getText(page, /^Your den for/).scrollIntoViewIfNeeded()
  await captureScreen(page, 'year-form')
  await pickDateTime(page, 'Finish by', '2027-12-31')
  await getText(page, /^Six adventures are required/).scrollIntoViewIfNeeded()
  await captureScreen(page, 'year-form-electives')
  await tapButton(page, 'See the year')
  await captureScreen(page, 'year-shortfall')
  await tapButton(page, 'Change dates or electives')
  await pickDateTime(page, 'Finish by', '2028-05-31')
  await tapButton(page, 'See the year')
  await tapButton(page, /Rainbow Taste Test/)
  await captureScreen(page, 'year-plan-menu')
  await tapButton(page, "Don't meet on Nov 4")
  await getText(page, /^Rank finished by/).scrollIntoViewIfNeeded()
  await captureScreen(page, 'year-preview')
})

test('get ready', async ({ page }) => {
  await planWolfYear(page)
  await captureScreen(page, 'home-den-leader')
  await tapTab(page, 'Meetings')
  await tapButton(page, /Wildlife Walk/)
  await tapChip(page, /^Get ready/)
  await toggleCheckbox(page, /^First-aid kit/)
  await captureScreen(page, 'get-ready')
  await tapButton(page, 'Share list')
  await tapChip(page, 'Next 4')
  await captureScreen(page, 'get-ready-share')
})

test('a wrap-up that is due', async ({ page }) => {
  await planWolfYear(page)
  await page.clock.setSystemTime(new Date('2027-09-03T12:00-05:00'))
  await restartApp(page)
  await getButton(page, /^Wrap up/).waitFor()
  await captureScreen(page, 'home-wrap-up')
})

test("a block's requirements and supplies", async ({ page }) => {
  await planWolfYear(page)
  await tapButton(page, /Bobcat: Meet the Den/)
  await tapButton(page, 'Add a block')
  await tapButton(page, 'Add a requirement')
  await tapButton(page, /^Council Fire/)
  await toggleCheckbox(page, /^3\./)
  await captureScreen(page, 'block-requirements')
  await tapButton(page, 'Done')
  await tapButton(page, 'Add a supply')
  await getField(page, 'What to bring').fill('Shoeboxes')
  await tapChip(page, 'Per scout')
  await captureScreen(page, 'block-supply')
  await tapButton(page, 'Done')
  await getButton(page, 'Add a supply').scrollIntoViewIfNeeded()
  await captureScreen(page, 'block-details')
  await tapButton(page, 'Add block')
  await tapChip(page, /^Get ready/)
  await expect(page.getByRole('checkbox', { name: /^Shoeboxes.*1 per scout/ })).toBeVisible()
})

test('moving a canceled plan', async ({ page }) => {
  await planWolfYear(page)
  await tapTab(page, 'Calendar')
  await tapTab(page, 'List')
  await getButton(page, /Wolf Den Meeting/)
    .nth(1)
    .click()
  await tapButton(page, 'Cancel event')
  await getField(page, 'Reason for families').fill('School is closed.')
  await tapButton(page, 'Cancel event')
  await getButton(page, 'Close').click({ position: { x: 5, y: 5 } })
  await getButton(page, 'Move it').scrollIntoViewIfNeeded()
  await captureScreen(page, 'plan-shift-offer')
  await tapButton(page, 'Back')
  await tapTab(page, 'Home')
  await captureScreen(page, 'home-canceled-plan')
  await tapButton(page, 'Skip it')
  await captureScreen(page, 'plan-skip')
  await tapButton(page, 'Skip this plan')
  await page.getByRole('dialog').waitFor({ state: 'detached' })
  await tapButton(page, 'Undo')
  await tapButton(page, 'Move it')
  await captureScreen(page, 'plan-shift')
  await tapButton(page, 'Move 10 plans')
  await expect(getText(page, '10 plans moved')).toBeVisible()
})

test('an unplanned date', async ({ page }) => {
  await planWolfYear(page)
  await tapTab(page, 'Meetings')
  await tapButton(page, /Pack Your Six/)
  await tapButton(page, 'More actions')
  await tapButton(page, /^Delete meeting/)
  await captureScreen(page, 'meetings-unplanned')
  await tapButton(page, /No plan/)
  await captureScreen(page, 'meeting-picker')
  await tapButton(page, /^From shared plan/)
  await getField(page, /^Search/).fill('Box Town')
  await tapButton(page, /Council Fire: Box Town/)
  await getText(page, 'Do ahead').scrollIntoViewIfNeeded()
  await captureScreen(page, 'library-plan-supplies')
  await tapButton(page, 'Use this plan')
  await expect(getButton(page, /^Council Fire: Box Town.*Sep 16/)).toBeVisible()
})
