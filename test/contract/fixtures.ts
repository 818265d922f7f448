import { test as baseTest } from '@playwright/test'

import { createServerApi } from '../../dev/seeding/createServerApi'
import { TestApi } from '../../dev/seeding/TestApi'

export { expect } from '@playwright/test'

/** Every contract test runs twice: against the fake API and against the server. */
export const test = baseTest.extend<{ api: TestApi }>({
  api: ({}, provide, { project }) =>
    provide(project.name === 'fake' ? new TestApi() : createServerApi()),
})
