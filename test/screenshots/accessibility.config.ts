import { defineConfig } from '@playwright/test'

import screenshotConfig from './playwright.config'

export default defineConfig(screenshotConfig, {
  metadata: { shouldSaveImages: false },
  outputDir: '../../out/accessibility',
})
