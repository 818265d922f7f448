import { buildMigrationSet } from '../../../test/support/migrations'
import { migrateImportCancellations } from './migrateImportCancellations'

test("only an import's reason marks a cancellation", () => {
  const byImport = { cancelReason: 'This event was taken off the calendar.', id: 'a' }
  const byLeader = { cancelReason: 'Snow', id: 'b' }

  const set = migrateImportCancellations(
    buildMigrationSet({ records: { event: [byImport, byLeader] } }),
  )

  expect(set.records.event).toEqual([{ ...byImport, isCanceledByImport: true }, byLeader])
})
