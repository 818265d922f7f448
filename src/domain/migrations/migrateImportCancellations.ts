import { mapValues, type MigrationSet } from './MigrationSet'

const VERSION_1_IMPORT_REASON = 'This event was taken off the calendar.'

/** Sets `isCanceledByImport`, which version 1 recorded only through `cancelReason`. */
export function migrateImportCancellations(set: MigrationSet): MigrationSet {
  return mapValues(set, 'event', (values) =>
    values.cancelReason === VERSION_1_IMPORT_REASON
      ? { ...values, isCanceledByImport: true }
      : values,
  )
}
