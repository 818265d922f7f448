import { defineConfig } from '@playwright/test'

import { findChromium } from '../support/findChromium'
import { WORKER_COUNT } from '../support/workerCount'

// A page lives for seconds: too briefly for V8's optimizers and garbage collector to pay off.
const V8_FLAGS = '--no-maglev --no-turbofan --min-semi-space-size=32 --initial-old-space-size=256'

export default defineConfig({
  expect: { timeout: 15_000 },
  fullyParallel: true,
  globalSetup: ['../support/setUpBackend.ts', '../support/setUpPreview.ts'],
  outputDir: '../../out/e2e',
  reporter: 'list',
  timeout: 120_000,
  use: {
    actionTimeout: 20_000,
    baseURL: process.env.PREVIEW_URL,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      args: ['--font-render-hinting=none', `--js-flags=${V8_FLAGS}`],
      executablePath: findChromium(),
    },
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    timezoneId: 'America/Chicago',
    viewport: { width: 390, height: 844 },
  },
  workers: WORKER_COUNT,
})
