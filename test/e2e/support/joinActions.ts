import type { Page } from '@playwright/test'

import { completeSignIn, getField, tapButton } from './actions'

/** From Welcome: enters the code, taps Join and signs in. */
export async function submitInviteCode(page: Page, code: string, login: string) {
  await tapButton(page, 'Join a pack')
  await getField(page, 'Invite code').fill(code)
  await tapButton(page, 'Join')
  await completeSignIn(page, login)
}
