import { readFileSync } from 'node:fs'
import path from 'node:path'
import { Script } from 'node:vm'

import { BUNDLE_DIRECTORY } from '../../../dev/stack/buildBundle'

export const PLATFORMS = ['android', 'ios'] as const
export type Platform = (typeof PLATFORMS)[number]

export type ReleaseBundle = {
  /** Each module's path within the project, in the order in which the bundle defines them. */
  modulePaths: string[]
  platform: Platform
  script: Script
}

type IndexSourceMap = { sections: { offset: { line: number }; map: { sources: [string] } }[] }

/** Reads the JavaScript that `npm run bundle` wrote in `projectDirectory`. */
export function readReleaseBundle(platform: Platform, projectDirectory = '.'): ReleaseBundle {
  const bundlePath = path.resolve(projectDirectory, BUNDLE_DIRECTORY, `${platform}.js`)
  const source = readFileSync(bundlePath, 'utf8')
  const lines = source.split('\n')
  const { sections }: IndexSourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'))
  const modulePaths = sections
    .filter(({ offset }) => lines[offset.line]?.startsWith('__d('))
    .map(({ map }) => path.relative(projectDirectory, map.sources[0]))
  return { modulePaths, platform, script: new Script(source, { filename: bundlePath }) }
}
