import { expect, type Page } from '@playwright/test'

import type { TestAccount } from '../../../dev/seeding/TestApi'
import { completeSignIn, getButton, startWithoutAccount, tapButton, tapTab } from './actions'
import { createBlankMeeting } from './meetingActions'

export const LOGO_PATH = 'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher.png'

/** Taps a button of the top sheet, and waits until that sheet has closed. */
export async function submitSheet(page: Page, name: RegExp | string) {
  const title = await page
    .getByRole('dialog')
    .filter({ has: getButton(page, name) })
    .getAttribute('aria-label')
  const sheet = page.getByRole('dialog', { name: title!, exact: true })
  await tapButton(sheet, name)
  await expect(sheet).toBeHidden()
}

/** From a member list. */
export async function chooseMemberAction(page: Page, name: string, action: RegExp | string) {
  await tapButton(page, new RegExp(`^${name}`))
  await submitSheet(page, action)
}

export async function openMyFamily(page: Page) {
  await tapTab(page, 'More')
  await tapButton(page, /^My dens and family/)
}

export async function signInAsParentWithLocalMeeting(page: Page, parent: TestAccount) {
  await startWithoutAccount(page)
  await createBlankMeeting(page)
  await tapButton(page, 'Back')
  await tapTab(page, 'More')
  await tapButton(page, /^Sign in/)
  await completeSignIn(page, parent.login)
  await expect(page.getByRole('tab', { name: 'Chat' })).toBeVisible()
}

export async function switchPack(page: Page, name: RegExp) {
  await tapTab(page, 'More')
  await tapButton(page, /^Switch pack/)
  await submitSheet(page, name)
}

/** From the pack editor. */
export async function uploadLogo(page: Page, path: string) {
  const chooser = page.waitForEvent('filechooser')
  await tapButton(page, 'Add a logo')
  await (await chooser).setFiles(path)
}
