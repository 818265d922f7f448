import { existsSync } from 'node:fs'
import path from 'node:path'

// The headless shell takes precedence: the full browser also renders its own UI for each context.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
]

/** Returns CHROMIUM_PATH, or a Chromium on PATH, or undefined for Playwright's own. */
export function findChromium() {
  const directories = process.env.PATH!.split(path.delimiter)
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  )
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync)
}
