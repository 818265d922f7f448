import { defineConfig } from '@playwright/test'

export default defineConfig({
  fullyParallel: true,
  globalSetup: '../support/setUpBackend.ts',
  outputDir: '../../out/contract',
  projects: [{ name: 'fake' }, { name: 'server' }],
  reporter: 'dot',
  timeout: 60_000,
  workers: 2,
})
