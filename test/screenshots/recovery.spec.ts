import { getText, restartApp, signInFromWelcome, tapButton } from '../e2e/support/actions'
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

test('stored plans that cannot be read', async ({ page, pageErrors }) => {
  await page.addInitScript(() => {
    IDBObjectStore.prototype.getAllKeys = () => {
      throw new Error('Injected read failure.')
    }
  })
  await page.goto('/')
  await expect(getText(page, "Couldn't open your saved plans")).toBeVisible()
  await captureScreen(page, 'startup-failure')

  await tapButton(page, 'Export what can be read')

  await expect(getText(page, /^Nothing could be exported/)).toBeVisible()
  await captureScreen(page, 'startup-failure-no-export')
  // The logger prints the failed start and the failed export.
  expect(pageErrors.splice(0)).toHaveLength(2)
})

test('an app that is too old for the server', async ({ api, page }) => {
  await signInFromWelcome(page, await api.createLeader())
  await page.route('**/api/**', (route) =>
    route.continue({ headers: { ...route.request().headers(), 'denlight-api-version': '1' } }),
  )

  await restartApp(page)

  await expect(getText(page, /Update Denlight/)).toBeVisible()
  await captureScreen(page, 'update-required')
})
