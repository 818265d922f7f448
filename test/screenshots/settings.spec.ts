import {
  getButton,
  getField,
  signInFromWelcome,
  startWithoutAccount,
  tapButton,
  tapTab,
} from '../e2e/support/actions'
import { test } from '../e2e/support/fixtures'
import { enterInviteCode } from '../e2e/support/joinActions'
import {
  chooseExportFile,
  EXPORT_V1_TEXT,
  openRestore,
  restoreFile,
} from '../e2e/support/settingsActions'
import { captureScreen } from './captureScreen'

const LONG_NAME = 'Maximiliana Featherstonehaugh-Oyelaran de la Cruz Wintergreen'

test('more and about without an account', async ({ page }) => {
  await startWithoutAccount(page)
  await tapTab(page, 'More')
  await captureScreen(page, 'more-no-account')
  await tapButton(page, /^Settings/)
  await captureScreen(page, 'settings-no-account')
  await tapButton(page, 'Back')
  await tapButton(page, /^About Denlight/)
  await captureScreen(page, 'about')
  await tapButton(page, 'Privacy policy')
  await captureScreen(page, 'privacy')
})

test('leader settings', async ({ api, page }) => {
  await signInFromWelcome(page, await api.createLeader())
  await tapTab(page, 'More')
  await captureScreen(page, 'more-leader')
  await tapButton(page, /^Settings/)
  await captureScreen(page, 'settings-leader')
  await tapButton(page, /^Export to a file/)
  await captureScreen(page, 'export')
  await tapButton(page, 'Cancel')
  await tapButton(page, 'Sign out other devices')
  await captureScreen(page, 'sign-out-others')
  await tapButton(page, 'Cancel')
  await tapButton(page, /^Display name/)
  await getField(page, 'Your name').clear()
  await tapButton(page, 'Save')
  await captureScreen(page, 'display-name-required')
})

test('parent deletes the account', async ({ api, context, page }) => {
  await signInFromWelcome(page, await api.createParent(await api.createLeader(), LONG_NAME))
  await tapTab(page, 'More')
  await captureScreen(page, 'more-parent-long-name')
  await tapButton(page, /^Settings/)
  await tapButton(page, 'Delete account')
  await tapButton(page, 'Delete my account')
  await captureScreen(page, 'delete-account-confirm')
  await tapButton(page, 'Cancel')
  await context.setOffline(true)
  await captureScreen(page, 'delete-account-offline')
})

test('restore in a pack', async ({ api, page }) => {
  await signInFromWelcome(page, await api.createLeader())
  await openRestore(page)
  await captureScreen(page, 'restore-start')
  await chooseExportFile(page, EXPORT_V1_TEXT.replace('"version":1', '"version":999'))
  await captureScreen(page, 'restore-newer-version')
  await chooseExportFile(page, EXPORT_V1_TEXT)
  await captureScreen(page, 'restore-preview')
  await tapButton(page, /^Restore \d+ items/)
  await captureScreen(page, 'restore-done')
})

test('restore over existing records', async ({ page }) => {
  await startWithoutAccount(page)
  await restoreFile(page, EXPORT_V1_TEXT)
  await openRestore(page)
  await chooseExportFile(page, EXPORT_V1_TEXT)
  await captureScreen(page, 'restore-up-to-date')
  await tapButton(page, 'Done')
  await tapButton(page, /^Restore from a file/)
  const editedText = EXPORT_V1_TEXT.replace('18:30', '19:00')
    .replace('"packed":true', '"packed":false')
    .replace('Snowball relay', 'Snowball relay around the whole gym '.repeat(3))
    .replace('Two lanes.', 'Four lanes, with a parent at each end. '.repeat(20))
  await chooseExportFile(page, editedText)
  await page.getByRole('checkbox', { name: 'First aid kit' }).click()
  await captureScreen(page, 'restore-conflicts')
  await getButton(page, 'Check all').click()
  await page.getByText('Four lanes').scrollIntoViewIfNeeded()
  await captureScreen(page, 'restore-conflicts-long-text')
})

test('terms at the age gate', async ({ api, page }) => {
  const leader = await api.createLeader()
  await page.goto('/')
  await enterInviteCode(page, leader.inviteCode, (await api.createAccount()).login)
  await tapButton(page, 'Terms of use')
  await captureScreen(page, 'age-gate-terms')
})

test('web pages', async ({ api, page }) => {
  for (const path of ['privacy', 'terms', 'delete-account', 'update']) {
    await page.goto(`${api.connection.apiBaseUrl}/${path}`)
    await captureScreen(page, `web-${path}`)
  }
})
