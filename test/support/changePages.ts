import { mapRecordTypes } from '../../src/domain/backup/backup'
import type { ChangePage, RecordLists } from '../../src/generated/api'

export function buildChangePage(records: Partial<RecordLists>, syncEpoch: string): ChangePage {
  return {
    syncEpoch,
    revision: 2,
    hasMore: false,
    records: { ...mapRecordTypes(() => []), ...records },
    tombstones: [],
  }
}
