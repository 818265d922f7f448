import { execFileSync } from 'node:child_process'
import { mkdirSync, readFileSync, statSync } from 'node:fs'
import path from 'node:path'

const OUTPUT_DIRECTORY = 'out/bundles'
const MAX_BYTECODE_BYTES = 8_000_000
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`

function buildBundle(entryPath: string, platform: string, bundlePath: string): void {
  const command = `bundle --dev false --minify false --entry-file ${entryPath} --platform ${platform} --bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map`
  execFileSync('react-native', command.split(' '))
}

/** Builds one platform's release bytecode, and checks its size and that it holds no dev code. */
function buildReleaseBundle(platform: string): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`
  buildBundle('index.js', platform, bundlePath)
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

mkdirSync(OUTPUT_DIRECTORY, { recursive: true })
buildReleaseBundle('android')
buildReleaseBundle('ios')
buildBundle('dev/phone/index.tsx', 'android', `${OUTPUT_DIRECTORY}/dev-entry.js`)
