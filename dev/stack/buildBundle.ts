import { execFileSync } from 'node:child_process'
import { mkdirSync } from 'node:fs'

export const BUNDLE_DIRECTORY = 'out/bundles'

/** Writes a production JavaScript bundle and its source map. Returns the bundle's path. */
export function buildBundle(entryPath: string, platform: string, bundleName = platform): string {
  const bundlePath = `${BUNDLE_DIRECTORY}/${bundleName}.js`
  const command = `bundle --dev false --minify false --entry-file ${entryPath} --platform ${platform} --bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map`
  mkdirSync(BUNDLE_DIRECTORY, { recursive: true })
  execFileSync('react-native', command.split(' '))
  return bundlePath
}
