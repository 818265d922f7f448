import type { Page } from '@playwright/test'

import { getField, pickDateTime, startWithoutAccount, tapButton, tapChip } from './actions'

/** From a fresh install in August 2027, fills in a Wolf year on Thursdays at 6 PM in Room 12. */
export async function fillWolfYear(page: Page) {
  await page.clock.setSystemTime(new Date('2027-08-15T12:00-05:00'))
  await startWithoutAccount(page)
  await tapButton(page, "Plan my den's year")
  await tapChip(page, 'Wolf · 2nd grade')
  await tapChip(page, 'Thu')
  await pickDateTime(page, 'Time', '18:00')
  await getField(page, 'Location').click()
  await getField(page, 'Location').fill('Room 12')
}
