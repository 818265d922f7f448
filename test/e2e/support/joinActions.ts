import type { Page } from '@playwright/test'

import { completeSignIn, getField, tapButton } from './actions'

/** From Welcome: enters the code, taps Join and signs in. */
export async function enterInviteCode(page: Page, code: string, login: string) {
  await tapButton(page, 'Join a pack')
  await getField(page, 'Invite code').fill(code)
  await tapButton(page, 'Join')
  await completeSignIn(page, login)
}

/** From Welcome to Home, for a confirmed adult with a valid code. */
export async function submitInviteCode(page: Page, code: string, login: string) {
  await enterInviteCode(page, code, login)
  await submitJoinDetails(page)
}

export async function submitJoinDetails(page: Page, denChoice = 'No scout in the pack') {
  await page.getByRole('checkbox', { name: denChoice }).check()
  await tapButton(page, /^Join Pack /)
}
