import { execFileSync } from 'node:child_process'

const PLATFORMS = ['android', 'ios'] as const
const OUTPUT_DIRECTORY = 'out/codegen'

type PlatformConfigs = Record<(typeof PLATFORMS)[number], object | null>
type AutolinkingConfig = {
  dependencies: Record<string, { platforms: PlatformConfigs }>
  project: PlatformConfigs
}

function runReactNative(...args: string[]): string {
  return execFileSync('react-native', args, { encoding: 'utf8' })
}

// These are the two steps of a native build that need no SDK.
const { dependencies, project }: AutolinkingConfig = JSON.parse(runReactNative('config'))
const packageNames = Object.keys(dependencies)

for (const platform of PLATFORMS) {
  if (!project[platform]) {
    throw new Error(`Autolinking finds no ${platform} project.`)
  }
  const unlinkedNames = packageNames.filter((name) => !dependencies[name]?.platforms[platform])
  if (unlinkedNames.length > 0) {
    throw new Error(`Autolinking finds no ${platform} code in ${unlinkedNames.join(', ')}.`)
  }
  runReactNative('codegen', '--platform', platform, '--outputPath', OUTPUT_DIRECTORY)
  console.log(`${platform}: autolinking and codegen pass for ${packageNames.length} packages`)
}
