import { mapRecordTypes } from '../../src/domain/backup/backup'
import type { ChangePage, RecordLists } from '../../src/generated/api'

export function buildChangePage(records: Partial<RecordLists>, isRestored = false): ChangePage {
  return {
    revision: 2,
    revisionToken: 'token',
    isRestored,
    hasMore: false,
    serverTime: new Date().toISOString(),
    records: { ...mapRecordTypes(() => []), ...records },
    tombstones: [],
  }
}
