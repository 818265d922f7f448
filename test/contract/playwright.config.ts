import { defineConfig } from '@playwright/test'

import { WORKER_COUNT } from '../support/workerCount'

export default defineConfig({
  fullyParallel: true,
  globalSetup: '../support/setUpBackend.ts',
  outputDir: '../../out/contract',
  projects: [
    // These specs need subscriptions and notification texts, which the fake API lacks.
    { name: 'fake', testIgnore: ['eventAgreement.spec.ts', 'meetingEvents.spec.ts'] },
    { name: 'server' },
  ],
  reporter: 'dot',
  timeout: 120_000,
  workers: WORKER_COUNT,
})
