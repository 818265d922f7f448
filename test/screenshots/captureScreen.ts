import path from 'node:path'

import AxeBuilder from '@axe-core/playwright'
import { expect, type Page, test } from '@playwright/test'

import { PROJECT_DIRECTORY } from '../../dev/stack/startBackend'
import { waitForStableLayout } from '../e2e/support/actions'

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'out/screenshots')
const LARGE_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } }
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } }
// The last variant is the one that the page is left in.
const VARIANTS = [
  { phone: SMALL_PHONE, colorScheme: 'light' },
  { phone: LARGE_PHONE, colorScheme: 'dark' },
  { phone: SMALL_PHONE, colorScheme: 'dark' },
  { phone: LARGE_PHONE, colorScheme: 'light' },
] as const

/** False under accessibility.config.ts, which checks one variant and saves nothing. */
export function shouldSaveImages() {
  return test.info().config.metadata.shouldSaveImages !== false
}

/**
 * Saves the current screen in light and dark on two phone sizes, as
 * out/screenshots/<scheme>-<width>/<name>.png, and fails the test on a serious accessibility
 * violation.
 */
export async function captureScreen(page: Page, name: string) {
  const session = await page.context().newCDPSession(page)
  for (const { colorScheme, phone } of listVariants()) {
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.insets })
    await page.setViewportSize({ width: phone.width, height: phone.height })
    await page.emulateMedia({ colorScheme })
    await waitForStableLayout(page)
    if (shouldSaveImages()) {
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${colorScheme}-${phone.width}/${name}.png`,
      })
    }
  }
  await checkAccessibility(page, name)
}

function listVariants() {
  if (!shouldSaveImages()) {
    return VARIANTS.slice(-1)
  }
  return process.env.SCREENSHOT_VARIANTS === 'quick' ? VARIANTS.slice(-2) : VARIANTS
}

async function checkAccessibility(page: Page, name: string) {
  // Phones scroll by touch, so the rule about keyboard access to scrolling regions does not apply.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .disableRules('scrollable-region-focusable')
    .exclude('[aria-hidden="true"]')
    .analyze()
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ failureSummary, html }) => `${id}: ${failureSummary} ${html.slice(0, 200)}`),
    )
  expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([])
}
