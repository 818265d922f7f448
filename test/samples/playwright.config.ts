import { defineConfig } from '@playwright/test'

// Checks the importers against real files in SAMPLES_DIRECTORY, which are not in the repository.
export default defineConfig({ outputDir: '../../out/samples', reporter: 'dot', workers: 2 })
