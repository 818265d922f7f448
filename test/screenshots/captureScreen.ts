import path from 'node:path'

import { type Page, test } from '@playwright/test'

import { PROJECT_DIRECTORY } from '../../dev/stack/startBackend'
import { checkAccessibility } from './checkAccessibility'
import { applyVariant, DEFAULT_VARIANT, listVariants } from './variants'

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'out/screenshots')

/** False under accessibility.config.ts, which checks one variant and saves nothing. */
export function shouldSaveImages() {
  return test.info().config.metadata.shouldSaveImages !== false
}

/**
 * Saves the current screen in each variant, as out/screenshots/<variant>/<name>.png, and fails the
 * test on a serious accessibility violation.
 */
export async function captureScreen(page: Page, name: string) {
  await applyVariant(page, DEFAULT_VARIANT)
  await checkAccessibility(page, name)
  if (shouldSaveImages()) {
    for (const variant of listVariants()) {
      await applyVariant(page, variant)
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variant.name}/${name}.png` })
    }
    await applyVariant(page, DEFAULT_VARIANT)
  }
}
