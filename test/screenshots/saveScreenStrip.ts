import { readFileSync } from 'node:fs'
import path from 'node:path'

import type { Page } from '@playwright/test'

import { PROJECT_DIRECTORY } from '../../dev/stack/startBackend'
import { shouldSaveImages } from './captureScreen'

const SCREENSHOT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'out/screenshots')
const STYLESHEET = `
  main { display: flex; gap: 10px; width: max-content }
  img { border: 1px solid #8c96a8; border-radius: 18px; width: 195px }`

/** Joins earlier captures into out/screenshots/screens.png, the source of docs/images/screens.png. */
export async function saveScreenStrip(page: Page, captureNames: string[]) {
  if (!shouldSaveImages()) {
    return
  }
  const imageTags = captureNames.map((name) => {
    const image = readFileSync(`${SCREENSHOT_DIRECTORY}/light-390/${name}.png`, 'base64')
    return `<img src="data:image/png;base64,${image}">`
  })
  const stripPage = await page.context().newPage()
  await stripPage.setContent(`<style>${STYLESHEET}</style><main>${imageTags.join('')}</main>`)
  await stripPage
    .getByRole('main')
    .screenshot({ omitBackground: true, path: `${SCREENSHOT_DIRECTORY}/screens.png` })
}
