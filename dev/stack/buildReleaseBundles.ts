import { execFileSync } from 'node:child_process'
import { readFileSync, statSync } from 'node:fs'
import path from 'node:path'

import { buildBundle, BUNDLE_DIRECTORY } from './buildBundle'

const MAX_BYTECODE_BYTES = 8_000_000
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`

/** Builds one platform's release bytecode, and checks its size and that it holds no dev code. */
function buildReleaseBundle(platform: string): void {
  const bundlePath = buildBundle('index.js', platform)
  const bytecodePath = `${BUNDLE_DIRECTORY}/${platform}.hbc`
  execFileSync(HERMESC_PATH, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ])

  if (readFileSync(`${bundlePath}.map`, 'utf8').includes(`"${path.resolve('dev')}/`)) {
    throw new Error(`The ${platform} release bundle contains a module from dev/.`)
  }
  const { size } = statSync(bytecodePath)
  console.log(`${bytecodePath}: ${(size / 1e6).toFixed(2)} MB`)
  if (size > MAX_BYTECODE_BYTES) {
    throw new Error(`${bytecodePath} exceeds ${MAX_BYTECODE_BYTES} bytes.`)
  }
}

buildReleaseBundle('android')
buildReleaseBundle('ios')
buildBundle('dev/phone/index.tsx', 'android', 'dev-entry')
