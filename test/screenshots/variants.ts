import type { Page } from '@playwright/test'

import type { displaySettings } from '../../dev/web/displaySettings'
import type { Language } from '../../src/generated/api'
import { waitForStableLayout } from '../e2e/support/actions'
import { scaleText } from './scaleText'

declare const window: { displaySettings?: typeof displaySettings }

type Variant = {
  name: string
  colorScheme: 'dark' | 'light'
  fontScale: number
  height: number
  insets: { top: number; bottom: number }
  language: Language
  width: number
}

export const DEFAULT_VARIANT: Variant = {
  name: 'light-390',
  colorScheme: 'light',
  fontScale: 1,
  height: 844,
  insets: { top: 47, bottom: 34 },
  language: 'en',
  width: 390,
}
const SMALL_PHONE = { ...DEFAULT_VARIANT, width: 320, height: 568, insets: { top: 20, bottom: 0 } }
// Taller than any phone, to show the content that a user scrolls to.
const FULL_PAGE_HEIGHT = 1600

// Each variant has its own size, because only a resize delivers fontScale to components. The
// full-page variants come last, because they reset the scroll offset.
const VARIANTS: Variant[] = [
  DEFAULT_VARIANT,
  { ...SMALL_PHONE, name: 'light-320' },
  { ...DEFAULT_VARIANT, name: 'dark-430', colorScheme: 'dark', width: 430, height: 932 },
  { ...DEFAULT_VARIANT, name: 'large-text', fontScale: 2, height: 852 },
  { ...DEFAULT_VARIANT, name: 'large-text-page', fontScale: 2, height: FULL_PAGE_HEIGHT },
  {
    ...SMALL_PHONE,
    name: 'spanish',
    colorScheme: 'dark',
    language: 'es',
    height: FULL_PAGE_HEIGHT,
  },
]

/** All variants, or those that the comma-separated SCREENSHOT_VARIANTS names. */
export function listVariants() {
  const names = process.env.SCREENSHOT_VARIANTS?.split(',')
  return VARIANTS.filter(({ name }) => !names || names.includes(name))
}

const variantsByPage = new WeakMap<Page, Variant>()

export async function applyVariant(page: Page, variant: Variant) {
  const previousVariant = variantsByPage.get(page)
  variantsByPage.set(page, variant)
  if (variant !== previousVariant) {
    await emulatePhone(page, variant, previousVariant ?? DEFAULT_VARIANT)
  }
  await waitForStableLayout(page)
}

async function emulatePhone(page: Page, variant: Variant, previousVariant: Variant) {
  const { colorScheme, fontScale, height, insets, language, width } = variant
  const session = await page.context().newCDPSession(page)
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets })
  if (language !== previousVariant.language) {
    await setLanguage(page, language)
  }
  if (fontScale !== previousVariant.fontScale) {
    await setFontScale(page, fontScale)
  }
  await page.setViewportSize({ width, height })
  await page.emulateMedia({ colorScheme })
  if (fontScale !== 1 || previousVariant.fontScale !== 1) {
    await waitForStableLayout(page)
    await page.evaluate(scaleText, fontScale)
  }
}

function isServerPage(page: Page) {
  return page.evaluate(() => window.displaySettings === undefined)
}

async function setLanguage(page: Page, language: Language) {
  if (await isServerPage(page)) {
    await page.goto(new URL(`?lang=${language}`, page.url()).href)
  } else {
    await page.evaluate((value) => window.displaySettings!.replaceEnglish(value), language)
  }
}

async function setFontScale(page: Page, fontScale: number) {
  if (await isServerPage(page)) {
    await page.evaluate((value) => {
      document.documentElement.style.fontSize = `${value}rem`
    }, fontScale)
  } else {
    await page.evaluate((value) => window.displaySettings!.setFontScale(value), fontScale)
  }
}
