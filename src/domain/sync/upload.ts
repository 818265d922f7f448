import type { Event, Pack } from '../../generated/api'
import { addPlanEffects } from '../calendar/planEffects'
import { convertStoredEvents, markUniqueUids } from '../calendarImport/comparableEvents'
import { ImportIdAllocator, listExclusionIds } from '../calendarImport/importIds'
import { applyChanges } from '../records/applyChanges'
import { buildCreate, buildDelete, buildUpdate, type Change } from '../records/changes'
import { REFERENCES } from '../records/references'
import { findRecords, getRecord, listRecords, type Tables, updateTables } from '../records/tables'
import { RECORD_TYPES, type RecordOf, type TypedRecord } from '../records/types'

type Upload = {
  /** The creates that move this phone's records into the pack, referenced records first. */
  changes: Change[]
  /** The withheld events and their descendants, which stay on the phone. */
  remainingTables: Tables
}

export function buildUpload(
  localTables: Tables,
  pack: Pick<Pack, 'id' | 'timeZone'>,
  withheldEventIds: ReadonlySet<string>,
): Upload {
  const withheldEvents = listRecords(localTables, 'event').filter(({ id }) =>
    withheldEventIds.has(id),
  )
  const newIds = deriveImportIds(localTables, pack.id)
  const uploadedTables = applyChanges(localTables, [
    ...buildExclusionUpdates(localTables, withheldEventIds, newIds),
    ...withheldEvents.map((event) =>
      addPlanEffects(localTables, buildDelete(localTables, 'event', event), pack.timeZone),
    ),
  ])
  const remainingRecords = listAllRecords(localTables).filter(
    ({ record, recordType }) => !getRecord(uploadedTables, recordType, record.id),
  )
  return {
    changes: listAllRecords(uploadedTables).map((record) => buildUploadCreate(record, newIds)),
    remainingTables: updateTables({}, (writer) => {
      for (const { record, recordType } of remainingRecords) {
        writer.putRecord(
          recordType,
          recordType === 'event' ? { ...record, sourceId: null } : record,
        )
      }
    }),
  }
}

function listAllRecords(tables: Tables): TypedRecord[] {
  return RECORD_TYPES.flatMap((recordType) =>
    listRecords(tables, recordType).map((record) => ({ recordType, record })),
  )
}

/** Maps the local id of each imported record to the id that an import into the pack derives. */
function deriveImportIds(tables: Tables, packId: string): Map<string, string> {
  const ids = new ImportIdAllocator(packId)
  const newIds = new Map<string, string>()
  for (const source of listRecords(tables, 'calendarSource')) {
    newIds.set(source.id, ids.allocateSourceId(source))
  }
  for (const stored of convertStoredEvents(listRecords(tables, 'event').filter(isImported))) {
    newIds.set(stored.event.id, ids.allocateEventId(stored))
  }
  return newIds
}

function isImported({ lastImportedValues }: Event): boolean {
  return lastImportedValues !== null
}

/** Keeps withheld events unchecked when their source is imported again in the pack. */
function buildExclusionUpdates(
  tables: Tables,
  withheldEventIds: ReadonlySet<string>,
  newIds: Map<string, string>,
): Change[] {
  return listRecords(tables, 'calendarSource').map((source) => {
    const events = convertStoredEvents(findRecords(tables, 'event', 'sourceId', source.id))
    const withheldIds = markUniqueUids(events)
      .filter(({ event }) => withheldEventIds.has(event.id))
      .flatMap(listExclusionIds)
    const earlierIds = source.excludedEventIds.map((id) => newIds.get(id) ?? id)
    return buildUpdate('calendarSource', source, {
      excludedEventIds: [...earlierIds, ...withheldIds],
    })
  })
}

/** A campout has its event's id, so `newIds` also covers campouts and references to them. */
function buildUploadCreate(
  { record, recordType }: TypedRecord,
  newIds: Map<string, string>,
): Change {
  const referenceFields = REFERENCES.filter(({ from }) => from === recordType).map(
    ({ field }) => field,
  )
  const uploadedRecord = { ...record }
  for (const field of ['id', ...referenceFields]) {
    uploadedRecord[field] = newIds.get(String(record[field])) ?? record[field]
  }
  return buildCreate(recordType, uploadedRecord as RecordOf<typeof recordType>)
}
