import { execFileSync } from 'node:child_process'
import { mkdirSync, readFileSync, statSync } from 'node:fs'
import path from 'node:path'

const OUTPUT_DIRECTORY = 'out/bundles'
const MAX_BYTECODE_BYTES = 7_500_000
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`

/** Builds one platform's release bytecode, and checks its size and that it holds no dev code. */
function buildReleaseBundle(platform: string): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`
  const bundleCommand = `bundle --dev false --minify false --entry-file index.js --platform ${platform} --bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map`
  execFileSync('react-native', bundleCommand.split(' '))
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
