import type { Logger } from '../../global/services/Logger'
import { assembleState, type StateNode } from './assembleState'
import type { AtomicStorage } from './AtomicStorage'
import { migrateState } from './migrations'

/** The user's own records, and whose they are. The app starts without any other corrupt value. */
const ESSENTIAL_PATH_PATTERN = /^state\/(_persist|planning|session|settings)(\/|$)/
const SERVER_ROWS_PATH_PATTERN = /^(state\/planning\/replicas\/[^/]+)\/tables(\/|$)/

type StateRead = {
  /** In the current format, without the corrupt values. Undefined on the first launch. */
  state: StateNode | undefined
  hasCorruptEssentials: boolean
  /** Every stored path if `state` differs from what they hold, and otherwise none. */
  outdatedPaths: string[]
}

export async function readState(storage: AtomicStorage, logger: Logger): Promise<StateRead> {
  const jsonByPath = await storage.readValues()
  const { corruptPaths, state: assembledState } = assembleState(jsonByPath)
  for (const path of corruptPaths) {
    logger.logWarning(`storage ${path}`, new SyntaxError('The stored value is corrupt.'))
  }
  const isIntact = corruptPaths.length === 0
  const state = migrateState(
    isIntact ? assembledState : assembleState(resetCursors(jsonByPath, corruptPaths)).state,
  )
  return {
    state,
    hasCorruptEssentials: corruptPaths.some(
      (path) => ESSENTIAL_PATH_PATTERN.test(path) && !SERVER_ROWS_PATH_PATTERN.test(path),
    ),
    outdatedPaths: isIntact && state === assembledState ? [] : [...jsonByPath.keys()],
  }
}

/** Makes each replica that lost some of the server's rows pull from zero. */
function resetCursors(
  jsonByPath: Map<string, string>,
  corruptPaths: string[],
): Map<string, string> {
  const replicaPaths = corruptPaths.flatMap(
    (path) => SERVER_ROWS_PATH_PATTERN.exec(path)?.[1] ?? [],
  )
  return new Map([
    ...jsonByPath,
    ...replicaPaths.map((path) => [`${path}/revisionToken`, 'null'] as const),
  ])
}
