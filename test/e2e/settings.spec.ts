import { getProfile } from '../../src/api/accounts'
import {
  getField,
  getText,
  restartApp,
  signInFromWelcome,
  startWithoutAccount,
  tapButton,
  tapChip,
  tapTab,
} from './support/actions'
import { expect, test } from './support/fixtures'
import { enterInviteCode } from './support/joinActions'
import { openSettings } from './support/settingsActions'

test('the appearance survives a restart', async ({ page }) => {
  await startWithoutAccount(page)
  await openSettings(page)

  await tapChip(page, 'Dark')
  await restartApp(page)

  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark')
})

test('a cue preview follows the sound setting', async ({ page }) => {
  await startWithoutAccount(page)
  await openSettings(page)

  await tapButton(page, 'Try the cue: 1 minute left')
  await page.getByRole('switch', { name: 'Sound' }).click()
  await tapButton(page, "Try the cue: Time's up")

  await expect(page.locator('body')).toHaveAttribute('data-played-cues', 'oneMinute')
})

test('a new display name reaches the server', async ({ api, page }) => {
  const account = await api.createAccount()
  await signInFromWelcome(page, account)
  await openSettings(page)

  await tapButton(page, /^Display name/)
  await getField(page, 'Your name').fill(' Sam R. ')
  await tapButton(page, 'Save')

  await expect.poll(() => getProfile(account.http)).toMatchObject({ displayName: 'Sam R.' })
})

test('signing out other devices reaches an open phone', async ({ api, openPhone, page }) => {
  const leader = await api.createLeader()
  const otherPhone = await openPhone(leader)
  await signInFromWelcome(page, leader)
  await openSettings(page)

  await tapButton(page, 'Sign out other devices')
  await tapButton(page, 'Sign them out')

  await expect(getText(otherPhone, 'Sign in')).toBeVisible()
})

test('the privacy policy opens offline', async ({ context, page }) => {
  await startWithoutAccount(page)
  await context.setOffline(true)
  await tapTab(page, 'More')

  await tapButton(page, /^About Denlight/)
  await tapButton(page, 'Privacy policy')

  await expect(getText(page, 'Who sees what')).toBeVisible()
})

test('the age gate links to the terms', async ({ api, page }) => {
  const leader = await api.createLeader()
  await page.goto('/')
  await enterInviteCode(page, leader.inviteCode, (await api.createAccount()).login)

  await tapButton(page, 'Terms of use')

  await expect(getText(page, "What isn't allowed")).toBeVisible()
})
