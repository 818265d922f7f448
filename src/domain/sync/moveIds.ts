import { convertStoredEvents } from '../calendarImport/comparableEvents'
import { ImportIdAllocator } from '../calendarImport/importIds'
import { type Checkpoint, forEachInBatches } from '../checkpoints'
import { getDefinition } from '../records/definitions'
import { deriveAvailableId, deriveId } from '../records/deriveId'
import type { AnyField } from '../records/fields'
import { listAllRecords } from '../records/recordGraph'
import { getRecord, listRecords, type Tables } from '../records/tables'
import { type AnyRecord, RECORD_TYPES, type TypedRecord } from '../records/types'
import type { Values } from '../records/values'

export type IdMap = ReadonlyMap<string, string>

/** The records between two checkpoints. */
export const MOVE_BATCH_SIZE = 25

/**
 * Maps the id of each of this phone's own records to its id in the pack. The ids are derived, so
 * moving a record twice creates it once.
 */
export async function mapIdsToPack(
  localTables: Tables,
  packTables: Tables,
  packId: string,
  matches: ReadonlyMap<string, { id: string }>,
  onCheckpoint?: Checkpoint,
): Promise<IdMap> {
  const importIds = await deriveImportIds(localTables, packId, onCheckpoint)
  const packIdsByKey = indexByIdParts(packTables)
  const newIds = new Map([...matches].map(([localId, { id }]) => [localId, id]))

  function deriveNewId({ record, recordType }: TypedRecord): string {
    const isInPack = (id: string): boolean => getRecord(packTables, recordType, id) !== undefined
    // A record restored from this pack's export is merged with its original.
    if (isInPack(record.id)) {
      return record.id
    }
    const parts = getDefinition(recordType).listIdParts?.(
      replaceIds({ record, recordType }, newIds),
    )
    if (!parts) {
      return importIds.get(record.id) ?? deriveMovedId(packId, record.id)
    }
    return (
      packIdsByKey.get(JSON.stringify([recordType, parts])) ??
      deriveAvailableId(packId, parts, isInPack)
    )
  }

  const options = { batchSize: MOVE_BATCH_SIZE, onCheckpoint }
  await forEachInBatches(listAllRecords(localTables), options, (entry) => {
    // A match is already mapped, as is a record that shares its parent's id.
    if (!newIds.has(entry.record.id)) {
      newIds.set(entry.record.id, deriveNewId(entry))
    }
  })
  return newIds
}

/** The id in the pack of a moved record whose id is not derived from its content. */
export function deriveMovedId(packId: string, localId: string): string {
  return deriveId(packId, 'moved', localId)
}

/** Replaces the record's id and every id in its fields, also within lists and nested objects. */
export function replaceIds({ record, recordType }: TypedRecord, newIds: IdMap): AnyRecord {
  const values = replaceValueIds(getDefinition(recordType).fields, record, newIds)
  return { ...values, id: newIds.get(record.id) ?? record.id }
}

function replaceValueIds(fields: Record<string, AnyField>, values: Values, newIds: IdMap): Values {
  const result: Values = {}
  for (const name in fields) {
    result[name] = replaceFieldIds(fields[name]!, values[name], newIds)
  }
  return result
}

function replaceFieldIds(field: AnyField, value: unknown, newIds: IdMap): unknown {
  if (!value) {
    return value
  }
  switch (field.kind) {
    case 'id':
      return newIds.get(value as string) ?? value
    case 'list':
      return (value as unknown[]).map((item) => replaceFieldIds(field.item, item, newIds))
    case 'object':
      return replaceValueIds(field.fields, value as Values, newIds)
    default:
      return value
  }
}

function indexByIdParts(tables: Tables): Map<string, string> {
  const entries = RECORD_TYPES.flatMap((recordType) => {
    const { listIdParts } = getDefinition(recordType)
    return listIdParts
      ? listRecords(tables, recordType).map(
          (record) => [JSON.stringify([recordType, listIdParts(record)]), record.id] as const,
        )
      : []
  })
  return new Map(entries)
}

/** Maps the id of each imported record to the id that an import into the pack derives. */
async function deriveImportIds(
  tables: Tables,
  packId: string,
  onCheckpoint?: Checkpoint,
): Promise<IdMap> {
  const ids = new ImportIdAllocator(packId)
  const newIds = new Map<string, string>()
  for (const source of listRecords(tables, 'calendarSource')) {
    newIds.set(source.id, ids.allocateSourceId(source))
  }
  const events = listRecords(tables, 'event').filter((event) => event.lastImportedValues !== null)
  const options = { batchSize: MOVE_BATCH_SIZE, onCheckpoint }
  await forEachInBatches(convertStoredEvents(events), options, (stored) => {
    newIds.set(stored.event.id, ids.allocateEventId(stored))
  })
  return newIds
}
