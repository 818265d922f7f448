import { getButton, getText, tapButton, tapTab, waitForStableLayout } from './support/actions'
import { expect, test } from './support/fixtures'
import { fillWolfYear } from './support/yearPlanActions'

test(
  'a Wolf year is on the calendar within 12 taps of a fresh install',
  { tag: '@den-year' },
  async ({ page }) => {
    let tapCount = 0
    await page.exposeFunction('countTap', () => (tapCount += 1))
    await page.addInitScript("addEventListener('pointerdown', () => countTap(), true)")

    await fillWolfYear(page)
    await tapButton(page, 'See the year')
    await tapButton(page, 'Add 11 meetings')

    await expect(getText(page, '11 meetings are planned')).toBeVisible()
    expect(tapCount).toBeGreaterThan(0)
    expect(tapCount).toBeLessThanOrEqual(12)
    await tapButton(page, 'Back')
    await tapTab(page, 'Calendar')
    await tapTab(page, 'List')
    await expect(getButton(page, /Wolf Den Meeting.*6:00.*Room 12/).first()).toBeVisible()
  },
)

test('dragging a plan in the preview gives it a later date', async ({ page }) => {
  await fillWolfYear(page)
  await tapButton(page, 'See the year')
  await waitForStableLayout(page)
  const { x, y } = (await page.getByTestId('drag-handle').first().boundingBox())!

  await page.mouse.move(x + 20, y + 30)
  await page.mouse.down()
  await waitForStableLayout(page)
  await page.mouse.move(x + 20, y + 120, { steps: 20 })
  await waitForStableLayout(page)
  await page.mouse.up()

  await expect(getButton(page, /^Sep 16 Meet the Den/i)).toBeVisible()
})
