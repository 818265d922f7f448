import { mapObjectValues } from '../collections'
import { NO_BLOCK_DETAILS } from '../meetings/blocks'
import { mapValues, type MigrationSet, type Values } from './MigrationSet'
import type { StoredState } from './StoredState'

/** Gives the blocks of templates and own items empty requirements, supplies and preparation. */
export function migratePlanBlocks(set: MigrationSet): MigrationSet {
  return mapValues(mapValues(set, 'template', addBlockDetails), 'libraryItem', addBlockDetails)
}

/** Does the same for the shared items that were kept for reading offline. */
export function migrateCachedPlanBlocks(state: StoredState): StoredState {
  const cachedItems = mapObjectValues(state.library.cachedItems ?? {}, addBlockDetails)
  return { ...state, library: { ...state.library, cachedItems } }
}

function addBlockDetails(values: Values): Values {
  const { blocks } = values
  return Array.isArray(blocks)
    ? { ...values, blocks: blocks.map((block) => ({ ...NO_BLOCK_DETAILS, ...block })) }
    : values
}
