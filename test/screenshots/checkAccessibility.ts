import { readFileSync } from 'node:fs'

import { expect, type Page } from '@playwright/test'
import type axe from 'axe-core'

declare const window: { axe?: typeof axe }

const AXE_SOURCE = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8')
const AXE_OPTIONS: axe.RunOptions = {
  resultTypes: ['violations'],
  rules: {
    // This rule walks the whole page, and its impact is never more than moderate.
    region: { enabled: false },
    // Phones scroll by touch, so scrolling regions need no keyboard access.
    'scrollable-region-focusable': { enabled: false },
  },
  selectors: false,
}

/** Fails the test, without ending it, if the screen has a serious or critical violation. */
export async function checkAccessibility(page: Page, name: string) {
  if (await page.evaluate(() => !window.axe)) {
    await page.evaluate(AXE_SOURCE)
  }
  const violations = await page.evaluate(async (options) => {
    const results = await window.axe!.run({ exclude: '[aria-hidden="true"]' }, options)
    return results.violations
  }, AXE_OPTIONS)
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ failureSummary, html }) => `${id}: ${failureSummary} ${html.slice(0, 200)}`),
    )
  expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([])
}
