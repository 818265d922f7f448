import { type BrowserContext, expect, type Page, test as baseTest } from '@playwright/test'

import { createServerApi } from '../../support/createServerApi'
import type { TestAccount, TestApi } from '../../support/TestApi'
import { signInFromWelcome } from './actions'

export { expect }

type Fixtures = {
  api: TestApi
  /** Opens the app on another phone: at Welcome, or signed in as `account`. */
  openPhone: (account?: TestAccount) => Promise<Page>
  /** Uncaught errors of all phones. Any entry fails the test. */
  pageErrors: Error[]
}

export const test = baseTest.extend<Fixtures>({
  api: ({}, provide) => provide(createServerApi()),

  pageErrors: [
    async ({ page }, provide) => {
      const errors: Error[] = []
      page.on('pageerror', (error) => errors.push(error))
      await provide(errors)
      expect(errors).toEqual([])
    },
    { auto: true },
  ],

  async openPhone({ browser, pageErrors }, provide) {
    const contexts: BrowserContext[] = []
    await provide(async (account) => {
      const context = await browser.newContext()
      contexts.push(context)
      const page = await context.newPage()
      page.on('pageerror', (error) => pageErrors.push(error))
      await (account ? signInFromWelcome(page, account) : page.goto('/'))
      return page
    })
    await Promise.all(contexts.map((context) => context.close()))
  },
})
