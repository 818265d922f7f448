import { defineConfig } from '@playwright/test'

import e2eConfig from '../e2e/playwright.config'

export default defineConfig(e2eConfig, { outputDir: '../../out/screenshot-runs', timeout: 480_000 })
