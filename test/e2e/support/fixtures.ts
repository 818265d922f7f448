import {
  type BrowserContext,
  type ConsoleMessage,
  expect,
  type Page,
  test as baseTest,
} from '@playwright/test'

import { createServerApi } from '../../../dev/seeding/createServerApi'
import type { TestAccount, TestApi } from '../../../dev/seeding/TestApi'
import { takeLoggedErrors } from '../../support/services/logger'
import { signInFromWelcome } from './actions'

export { expect }

// react-native-paper's Snackbar requests the native animation driver, which only phones have.
const NATIVE_DRIVER_WARNING = 'Animated: `useNativeDriver` is not supported'

type Fixtures = {
  api: TestApi
  /** Opens the app on another phone: at Welcome, or signed in as `account`. */
  openPhone: (account?: TestAccount) => Promise<Page>
  /** Uncaught errors, console errors and warnings of all phones. Any entry fails the test. */
  pageErrors: Error[]
}

export const test = baseTest.extend<Fixtures>({
  api: ({}, provide) => provide(createServerApi()),

  pageErrors: [
    async ({ page }, provide) => {
      const errors: Error[] = []
      collectErrors(page, errors)
      await provide(errors)
      expect([...errors, ...takeLoggedErrors()]).toEqual([])
    },
    { auto: true },
  ],

  async openPhone({ browser, pageErrors }, provide) {
    const contexts: BrowserContext[] = []
    await provide(async (account) => {
      const context = await browser.newContext()
      contexts.push(context)
      const page = await context.newPage()
      collectErrors(page, pageErrors)
      await (account ? signInFromWelcome(page, account) : page.goto('/'))
      return page
    })
    await Promise.all(contexts.map((context) => context.close()))
  },
})

function collectErrors(page: Page, errors: Error[]) {
  page.on('pageerror', (error) => errors.push(error))
  page.on('console', (message) => {
    if (isAppWarningOrError(message)) {
      errors.push(new Error(`Console ${message.type()}: ${message.text()}`))
    }
  })
}

function isAppWarningOrError(message: ConsoleMessage) {
  return (
    ['error', 'warning'].includes(message.type()) &&
    // The browser's own entries, such as those for failed requests, have no arguments.
    message.args().length > 0 &&
    !message.text().startsWith(NATIVE_DRIVER_WARNING)
  )
}
