import { getField, getText, startWithoutAccount, tapButton, tapTab } from './support/actions'
import { expect, test } from './support/fixtures'
import { createMeetingFromTemplate, startLive } from './support/meetingActions'

test.beforeEach(({ page }) => startWithoutAccount(page))

test('search finds the lightning steps offline', async ({ context, page }) => {
  await context.setOffline(true)
  await tapButton(page, 'Safety')

  await getField(page, 'Search').fill('thunder')
  await tapButton(page, /^Lightning/)

  await expect(
    getText(page, 'Wait 30 minutes after the last thunder before you go out.'),
  ).toBeVisible()
})

test('a section is two taps from the live view', async ({ page }) => {
  await createMeetingFromTemplate(page)
  await startLive(page)

  await tapButton(page, 'Safety')
  await tapButton(page, 'Choking')

  await expect(getText(page, 'Give 5 back blows.')).toBeInViewport()
})

test('Back from a related section returns to the previous section', async ({ page }) => {
  await tapTab(page, 'More')
  await tapButton(page, /^Safety/)
  await tapButton(page, 'Choking')
  await tapButton(page, /^CPR/)

  await tapButton(page, 'Back')

  await expect(getText(page, 'Give 5 back blows.')).toBeVisible()
})

test('a call button opens its tel: URL', async ({ page }) => {
  await page.evaluate(() =>
    window.navigation.addEventListener('navigate', (event) => {
      event.preventDefault()
      document.body.dataset.openedUrl = event.destination.url
    }),
  )
  await tapButton(page, 'Safety')
  await tapButton(page, 'Poisoning')

  await tapButton(page, 'Call 1-800-222-1222')

  await expect(page.locator('body')).toHaveAttribute('data-opened-url', 'tel:1-800-222-1222')
})
