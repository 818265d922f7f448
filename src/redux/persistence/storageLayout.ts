/**
 * The state paths whose properties are stored under separate keys, so that an edit rewrites only
 * the values that it touched. `*` matches one path segment. The list is part of the stored format.
 */
const SPLIT_PATHS = [
  'state',
  'state/chat',
  'state/chat/histories',
  'state/feeds',
  'state/library',
  'state/library/cachedItems',
  'state/library/ownItems',
  'state/planning',
  'state/planning/localTables',
  'state/planning/localTables/*',
  'state/planning/replicas',
  'state/planning/replicas/*',
  'state/planning/replicas/*/tables',
  'state/planning/replicas/*/tables/*',
]

const SPLIT_PATH_PATTERN = new RegExp(`^(${SPLIT_PATHS.join('|').replaceAll('*', '[^/]+')})$`)

const ROOT_PATH = 'state'

type StateNode = Record<string, unknown>

/** Returns the JSON to store at each path that differs, with null for a removed path. */
export function diffState(
  previous: unknown,
  next: unknown,
  path = ROOT_PATH,
): [string, string | null][] {
  if (previous === next) {
    return []
  }
  if (!SPLIT_PATH_PATTERN.test(path)) {
    return [[path, next === undefined ? null : JSON.stringify(next)]]
  }
  const previousNode = (previous ?? {}) as StateNode
  const nextNode = (next ?? {}) as StateNode
  const entries = Object.keys({ ...previousNode, ...nextNode })
    .filter((key) => previousNode[key] !== nextNode[key])
    .flatMap((key) => diffState(previousNode[key], nextNode[key], `${path}/${key}`))
  return previous && next ? entries : [[path, next ? '{}' : null], ...entries]
}

/** Rebuilds the state from the JSON stored at each path. Throws if a value is corrupt. */
export function assembleState(jsonByPath: ReadonlyMap<string, string>): StateNode | undefined {
  const nodes = new Map<string, StateNode>()
  // Sorting puts each path after its parent.
  for (const path of [...jsonByPath.keys()].sort()) {
    const node = JSON.parse(jsonByPath.get(path) ?? '')
    nodes.set(path, node)
    if (path !== ROOT_PATH) {
      const separatorIndex = path.lastIndexOf('/')
      const parent = nodes.get(path.slice(0, separatorIndex))
      if (!parent) {
        throw new Error(`Stored path ${path} has no parent entry.`)
      }
      parent[path.slice(separatorIndex + 1)] = node
    }
  }
  return nodes.get(ROOT_PATH)
}
