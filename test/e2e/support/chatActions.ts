import type { Page } from '@playwright/test'

import type { TestMember } from '../../../dev/seeding/TestApi'
import { getField, signInFromWelcome, tapButton, tapTab } from './actions'

export async function openGroupAsParent(page: Page, parent: TestMember) {
  await signInFromWelcome(page, parent)
  await tapTab(page, 'Chat')
  await tapButton(page, /^Wolf den/)
}

export async function submitMessage(page: Page, body: string) {
  await getField(page, 'Message').fill(body)
  await tapButton(page, 'Send')
}

/** The list is inverted, so the newest message is first in document order. */
export function getMessages(page: Page) {
  return page.getByRole('article')
}
