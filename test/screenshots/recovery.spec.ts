import { getText, signInFromWelcome, tapButton } from '../e2e/support/actions'
import { expect, test } from '../e2e/support/fixtures'
import { publishMeeting } from '../support/notifications'
import { captureScreen } from './captureScreen'

test('a screen that fails to render', async ({ api, page, pageErrors }) => {
  const leader = await api.createLeader()
  const parent = await api.createParent(leader)
  await publishMeeting(leader)
  await page.route('**/api/notifications', async (route) => {
    const response = await route.fetch()
    // React throws when it renders an object as a child.
    const body = (await response.text()).replace(/"title":"[^"]*"/, '"title":{}')
    await route.fulfill({ body, response })
  })
  await signInFromWelcome(page, parent)

  await tapButton(page, /^Notifications/)

  await expect(getText(page, "Couldn't show this screen")).toBeVisible()
  await captureScreen(page, 'render-failure')

  // React and the logger each print the error that the boundary caught.
  expect(pageErrors.splice(0)).toHaveLength(2)
})
