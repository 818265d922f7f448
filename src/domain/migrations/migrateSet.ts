import { fillDefaults } from './fillDefaults'
import { migrateDens } from './migrateDens'
import { migrateImportCancellations } from './migrateImportCancellations'
import { migrateMeetings } from './migrateMeetings'
import { migratePlanBlocks } from './migratePlanBlocks'
import { migrateRuns } from './migrateRuns'
import { migrateTourPlans } from './migrateTourPlans'
import type { MigrationSet, MigrationStep } from './MigrationSet'

/** From version 1 to 2, in order. A field or record type that only needs its default has none. */
const STEPS: readonly MigrationStep[] = [
  migrateRuns,
  migrateMeetings,
  migrateTourPlans,
  migrateDens,
  migratePlanBlocks,
  migrateImportCancellations,
]

export function migrateSet(set: MigrationSet): MigrationSet {
  return fillDefaults(STEPS.reduce((result, applyStep) => applyStep(result), set))
}
