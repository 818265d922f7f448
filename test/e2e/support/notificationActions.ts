import { expect, type Page } from '@playwright/test'

import type { TestAccount } from '../../../dev/seeding/TestApi'
import { getText, signInFromWelcome, tapButton } from './actions'

/** Matches a notification in the system tray's stand-in. */
export function getSystemNotification(page: Page, name: RegExp) {
  return page.getByRole('complementary', { name: 'System tray' }).getByRole('link', { name })
}

export async function denyNotificationPermission(page: Page) {
  await page.addInitScript("localStorage.notificationPermission ??= 'denied'")
}

/** Signs in and opens the list. Once it has loaded, later notifications count as new. */
export async function openEmptyNotificationList(page: Page, account: TestAccount) {
  await signInFromWelcome(page, account)
  await tapButton(page, 'Notifications')
  await expect(getText(page, "You're all caught up")).toBeVisible()
}
