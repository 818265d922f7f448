import { expect, type Locator, type Page } from '@playwright/test'

import type { TestAccount } from '../../../dev/seeding/TestApi'

type Name = RegExp | string

export function getButton(scope: Locator | Page, name: Name) {
  return scope.getByRole('button', { name, exact: true })
}

/** Matches text on the top screen or sheet only. Covered screens stay mounted, but aria-hidden. */
export function getText(page: Page, text: Name) {
  return page.getByText(text, { exact: true }).and(page.locator(':not([aria-hidden="true"] *)'))
}

export function getField(page: Page, name: Name) {
  return page.getByRole('textbox', { name, exact: true })
}

export async function tapButton(scope: Locator | Page, name: Name) {
  await getButton(scope, name).click()
}

/** Taps a bottom tab or a segment. */
export async function tapTab(page: Page, name: Name) {
  await page.getByRole('tab', { name }).click()
}

export async function tapChip(page: Page, name: Name) {
  await page.getByRole('radio', { name, exact: true }).click()
}

/** Sets an InputDateTime part to a YYYY-MM-DD or HH:mm value. */
export async function pickDateTime(page: Page, label: string, value: string) {
  const field = getButton(page, new RegExp(`^${label},`))
  await field.click()
  await page.getByLabel(`${label} picker`).fill(value)
  await field.click()
}

/** Returns the text in the share sheet's stand-in, and closes it. */
export async function readShareSheet(page: Page) {
  const sheet = page.getByRole('dialog', { name: 'Share sheet' })
  const text = await sheet.locator('pre').textContent()
  await tapButton(sheet, 'Close')
  return text!
}

export async function startWithoutAccount(page: Page) {
  await page.goto('/')
  await tapButton(page, 'Use without account')
}

export async function completeSignIn(page: Page, login: string, provider = 'Google') {
  await tapButton(page, `Continue with ${provider}`)
  await getField(page, 'Any other name').fill(login)
  await page.keyboard.press('Enter')
}

export async function completeAgeGate(page: Page) {
  await page.getByRole('checkbox', { name: 'I am 18 or older' }).click()
  await tapButton(page, 'Continue')
}

export async function signInFromWelcome(page: Page, { login }: TestAccount) {
  await page.goto('/')
  await tapButton(page, 'Sign in')
  await completeSignIn(page, login)
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible()
}

/** Resolves once the app has flushed its state. */
export async function moveAppToBackground(page: Page) {
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' })
    document.dispatchEvent(new Event('visibilitychange'))
  })
  await expect(page.locator('body')).toHaveAttribute('data-pending-write-count', '0')
}

export async function restartApp(page: Page) {
  await moveAppToBackground(page)
  await page.goto('/')
}

/** Resolves when the DOM has not changed for three animation frames. */
export async function waitForStableLayout(page: Page) {
  await page.waitForFunction(async () => {
    let stableFrameCount = 0
    const observer = new MutationObserver(() => (stableFrameCount = 0))
    observer.observe(document.body, { attributes: true, childList: true, subtree: true })
    while (stableFrameCount < 3) {
      await new Promise(requestAnimationFrame)
      // A deferred render changes no DOM until it ends. A background task runs after it.
      await scheduler.postTask(() => {}, { priority: 'background' })
      stableFrameCount += 1
    }
    observer.disconnect()
    return true
  })
}
