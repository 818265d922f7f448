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
  'state/responses',
  'state/responses/cachedByPackId',
]

/** An outbox is stored in pages, so that queuing a change rewrites only the last page. */
const PAGED_PATH_PATTERN = /^state\/planning\/replicas\/[^/]+\/outbox$/
const PAGE_SIZE = 50
const PAGE_KEY_LENGTH = 6

const SPLIT_PATH_PATTERN = new RegExp(`^(${SPLIT_PATHS.join('|').replaceAll('*', '[^/]+')})$`)

const ROOT_PATH = 'state'

type StateNode = Record<string, unknown>
type StorageEntry = [path: string, json: string | null]

/** Returns the JSON to store at each path that differs, with null for a removed path. */
export function diffState(previous: unknown, next: unknown, path = ROOT_PATH): StorageEntry[] {
  if (previous === next) {
    return []
  }
  if (PAGED_PATH_PATTERN.test(path)) {
    const entries = diffPages((previous ?? []) as unknown[], (next ?? []) as unknown[], path)
    return previous && next ? entries : [[path, next ? '[]' : null], ...entries]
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
      if (Array.isArray(parent)) {
        parent.push(...node)
      } else {
        parent[path.slice(separatorIndex + 1)] = node
      }
    }
  }
  // Immer skips frozen objects. Otherwise the first action would visit and freeze every record.
  nodes.forEach(Object.freeze)
  return nodes.get(ROOT_PATH)
}

function diffPages(previous: unknown[], next: unknown[], path: string): StorageEntry[] {
  let equalCount = 0
  while (equalCount < next.length && previous[equalCount] === next[equalCount]) {
    equalCount += 1
  }
  const pageCount = Math.ceil(Math.max(previous.length, next.length) / PAGE_SIZE)
  const entries: StorageEntry[] = []
  for (let index = Math.floor(equalCount / PAGE_SIZE); index < pageCount; index += 1) {
    const page = next.slice(index * PAGE_SIZE, (index + 1) * PAGE_SIZE)
    // The padding makes the keys sort in page order.
    const key = String(index).padStart(PAGE_KEY_LENGTH, '0')
    entries.push([`${path}/${key}`, page.length > 0 ? JSON.stringify(page) : null])
  }
  return entries
}
