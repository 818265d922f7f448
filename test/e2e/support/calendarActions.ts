import type { Page } from '@playwright/test'

import { getField, pickDateTime, tapButton, tapTab } from './actions'

/** Opens the editor from the Calendar tab, and enters a title and a date. */
export async function startNewEvent(page: Page, title: string, date: string) {
  await tapTab(page, 'Calendar')
  await tapButton(page, 'New event')
  await getField(page, 'Title').fill(title)
  await pickDateTime(page, 'Date', date)
}

export async function toggleCheckbox(page: Page, name: RegExp | string) {
  await page.getByRole('checkbox', { name, exact: true }).click()
}
