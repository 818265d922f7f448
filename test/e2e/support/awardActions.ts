import { expect, type Page } from '@playwright/test'

import { getField, tapButton, tapChip, tapTab } from './actions'

export async function openRoster(page: Page) {
  await tapTab(page, 'Pack')
  await tapButton(page, /^Scouts/)
}

/** Uses only the keyboard once the first name has focus. */
export async function addScout(page: Page, firstName: string, initial: string) {
  await getField(page, 'First name').fill(firstName)
  await page.keyboard.press('Enter')
  await expect(getField(page, 'Initial')).toBeFocused()
  await page.keyboard.type(initial)
  await page.keyboard.press('Enter')
  await expect(getField(page, 'First name')).toBeFocused()
}

/** Taps a button that opens the file picker, and picks a file with `content`. */
export async function pickCsv(page: Page, buttonName: RegExp | string, content: Buffer | string) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, buttonName),
  ])
  await chooser.setFiles({ buffer: Buffer.from(content), mimeType: 'text/csv', name: 'export.csv' })
}

/** Three taps from an editor without awards to the import preview, counting the file. */
export async function previewAwardImport(page: Page, content: Buffer | string) {
  await tapChip(page, 'Awards')
  await pickCsv(page, 'Import a CSV file', content)
}

export async function previewPastedRoster(page: Page, text: string) {
  await tapButton(page, 'Import scouts')
  await tapButton(page, /^Paste a list/)
  await getField(page, 'One scout on each line').fill(text)
  await tapButton(page, 'Preview')
}

/** From a tab: imports a pasted roster and returns to Home. */
export async function createRoster(page: Page, text: string) {
  await openRoster(page)
  await previewPastedRoster(page, text)
  await tapButton(page, /^Add \d+ scouts?$/)
  await tapButton(page, 'Back')
  await tapButton(page, 'Not now')
  await tapTab(page, 'Home')
}
