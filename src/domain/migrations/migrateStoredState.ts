import { migrateCachedDens } from './migrateCachedDens'
import { migrateCachedEvents } from './migrateCachedEvents'
import { migrateCachedHouseholds } from './migrateCachedHouseholds'
import { migrateChat } from './migrateChat'
import { migrateFeedPlans } from './migrateFeedPlans'
import { migratePackNumbers } from './migratePackNumbers'
import { migrateCachedPlanBlocks } from './migratePlanBlocks'
import { migratePlanning } from './migratePlanning'
import { migrateTimer } from './migrateTimer'
import type { Values } from './MigrationSet'
import type { SliceStep, StoredState } from './StoredState'

/** From version 1 to 2, in order. A slice or top-level field that starts empty has none. */
const SLICE_STEPS: readonly SliceStep[] = [
  migrateChat,
  migrateTimer,
  migrateFeedPlans,
  migrateCachedDens,
  migrateCachedEvents,
  migrateCachedHouseholds,
  migrateCachedPlanBlocks,
  migratePackNumbers,
]

export function migrateStoredState(state: StoredState, nowMs: number): Values {
  const slices = SLICE_STEPS.reduce((result, applyStep) => applyStep(result, nowMs), state)
  // migratePlanning turns the own items into records.
  const library = { ...slices.library, ownItems: undefined }
  return { ...slices, library, planning: migratePlanning(state, nowMs) }
}
