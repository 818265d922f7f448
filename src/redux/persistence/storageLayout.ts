export const ROOT_PATH = 'state'

/** Marks a key whose value holds further properties of its parent. */
export const PAGE_PREFIX = '@'

/**
 * The state paths whose properties are stored under separate keys, so that an edit rewrites only
 * the values that it touched. These patterns are part of the stored format.
 */
export const SPLIT_PATH_PATTERN = compilePaths([
  'state',
  'state/chat',
  'state/chat/histories',
  'state/feeds',
  'state/library',
  'state/library/cachedItems',
  'state/planning',
  'state/planning/localTables',
  'state/planning/replicas',
  'state/planning/replicas/*',
  'state/planning/replicas/*/tables',
  'state/responses',
  'state/responses/cachedByPackId',
])

export const OUTBOX_PATH_PATTERN = compilePaths(['state/planning/replicas/*/outbox'])

export const TABLE_PATH_PATTERN = compilePaths([
  'state/planning/localTables/*',
  'state/planning/replicas/*/tables/*',
])

/** `*` matches one path segment. */
function compilePaths(paths: string[]): RegExp {
  return new RegExp(`^(${paths.join('|').replaceAll('*', '[^/]+')})$`)
}
