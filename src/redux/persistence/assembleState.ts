import {
  OUTBOX_PATH_PATTERN,
  PAGE_PREFIX,
  ROOT_PATH,
  SPLIT_PATH_PATTERN,
  TABLE_PATH_PATTERN,
} from './storageLayout'

export type StateNode = Record<string, unknown>

/** Rebuilds the state from the JSON stored at each path, without the values that are corrupt. */
export function assembleState(jsonByPath: ReadonlyMap<string, string>): {
  corruptPaths: string[]
  state: StateNode | undefined
} {
  const corruptPaths: string[] = []
  const nodes = new Map<string, StateNode>()

  function addNode(path: string, node: StateNode): StateNode {
    nodes.set(path, node)
    const separatorIndex = path.lastIndexOf('/')
    if (separatorIndex !== -1) {
      const parentPath = path.slice(0, separatorIndex)
      const parent = nodes.get(parentPath) ?? replaceCorruptParent(parentPath)
      attachNode(parent, path.slice(separatorIndex + 1), node)
    }
    return node
  }

  function replaceCorruptParent(path: string): StateNode {
    corruptPaths.push(path)
    return addNode(path, (OUTBOX_PATH_PATTERN.test(path) ? [] : {}) as StateNode)
  }

  // Sorting puts each path after its parent.
  for (const path of [...jsonByPath.keys()].sort()) {
    const node = parseNode(jsonByPath.get(path) ?? '')
    if (node !== undefined) {
      addNode(path, node)
    } else if (SPLIT_PATH_PATTERN.test(path) || OUTBOX_PATH_PATTERN.test(path)) {
      replaceCorruptParent(path)
    } else {
      corruptPaths.push(path)
    }
  }
  nodes.forEach(freezeNode)
  return { corruptPaths, state: nodes.get(ROOT_PATH) }
}

function parseNode(json: string): StateNode | undefined {
  try {
    return JSON.parse(json)
  } catch {
    return undefined
  }
}

function attachNode(parent: StateNode, key: string, node: StateNode): void {
  if (Array.isArray(parent)) {
    parent.push(...Object.values(node))
  } else if (key.startsWith(PAGE_PREFIX)) {
    Object.assign(parent, node)
  } else {
    parent[key] = node
  }
}

/** Immer skips frozen objects. Otherwise the first action would visit and freeze every record. */
function freezeNode(node: StateNode, path: string): void {
  Object.freeze(node)
  if (TABLE_PATH_PATTERN.test(path)) {
    Object.values(node).forEach(Object.freeze)
  }
}
