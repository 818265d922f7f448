import { readFile } from 'node:fs/promises'

import type { Page } from '@playwright/test'

import exportV1 from '../../fixtures/export-v1.json'
import { tapButton, tapTab } from './actions'

export const EXPORT_V1_TEXT = JSON.stringify(exportV1)

export async function openSettings(page: Page) {
  await tapTab(page, 'More')
  await tapButton(page, /^Settings/)
}

export async function openRestore(page: Page) {
  await openSettings(page)
  await tapButton(page, /^Restore from a file/)
}

export async function chooseExportFile(page: Page, text: string) {
  const chooserEvent = page.waitForEvent('filechooser')
  await tapButton(page, /^Choose (a|another) file/)
  const chooser = await chooserEvent
  await chooser.setFiles({
    buffer: Buffer.from(text),
    mimeType: 'application/json',
    name: 'denlight.json',
  })
}

/** Restores what the phone lacks, and ends on Home. */
export async function restoreFile(page: Page, text: string) {
  await openRestore(page)
  await chooseExportFile(page, text)
  await tapButton(page, /^Restore \d+ item/)
  await tapButton(page, 'Done')
}

/** Returns the text of the exported file, and ends on Settings. */
export async function exportFile(page: Page) {
  await openSettings(page)
  await tapButton(page, /^Export to a file/)
  const downloadEvent = page.waitForEvent('download')
  await tapButton(page, 'Export')
  const download = await downloadEvent
  return readFile(await download.path(), 'utf8')
}
