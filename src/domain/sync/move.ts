import type { Pack } from '../../generated/api'
import { addPlanEffects } from '../calendar/planEffects'
import { convertStoredEvents, markUniqueUids } from '../calendarImport/comparableEvents'
import { listExclusionIds } from '../calendarImport/importIds'
import { type Checkpoint, forEachInBatches } from '../checkpoints'
import { applyChanges } from '../records/applyChanges'
import { buildCreate, buildDelete, buildUpdate, type Change } from '../records/changes'
import { listAllRecords, listReferencedFirst } from '../records/recordGraph'
import {
  findRecords,
  getRecord,
  listDifferingRecords,
  listRecords,
  type Tables,
  updateTables,
} from '../records/tables'
import { RECORD_TYPES, type RecordOf } from '../records/types'
import { type IdMap, mapIdsToPack, MOVE_BATCH_SIZE, replaceIds } from './moveIds'
import { matchPackRecords, type PackMatches } from './moveMatches'

/** A move whose creates are in the pack's outbox. The phone keeps its own records until it ends. */
export type PendingMove = {
  packId: string
  /** The own records that stay afterwards: withheld, rejected, or edited during the move. */
  retainedIds: string[]
}

export type Move = {
  /** The creates for the pack, referenced records first. */
  packChanges: Change[]
  localChanges: Change[]
  pendingMove: PendingMove
}

/** Plans to move this phone's own records, except the withheld events and their descendants. */
export async function buildMove(
  localTables: Tables,
  packTables: Tables,
  pack: Pick<Pack, 'id' | 'timeZone'>,
  withheldEventIds: ReadonlySet<string>,
  onCheckpoint?: Checkpoint,
): Promise<Move> {
  const withheldEvents = listRecords(localTables, 'event').filter(({ id }) =>
    withheldEventIds.has(id),
  )
  const matches = matchPackRecords(localTables, packTables, pack)
  const newIds = await mapIdsToPack(localTables, packTables, pack.id, matches, onCheckpoint)
  const movedTables = applyChanges(localTables, [
    ...buildExclusionUpdates(localTables, withheldEventIds),
    ...withheldEvents.map((event) =>
      addPlanEffects(localTables, buildDelete('event', event), pack.timeZone),
    ),
  ])
  const retainedIds = RECORD_TYPES.flatMap((recordType) =>
    listDifferingRecords(localTables, movedTables, recordType)
      .map(({ id }) => id)
      .filter((id) => !getRecord(movedTables, recordType, id)),
  )
  return {
    packChanges: await buildCreates(movedTables, newIds, matches, onCheckpoint),
    // The calendar that a withheld event came from moves into the pack.
    localChanges: withheldEvents.map((event) => buildUpdate('event', event, { sourceId: null })),
    pendingMove: { packId: pack.id, retainedIds },
  }
}

/** Returns the retained records, with the records that they reference. */
export function removeMovedRecords(localTables: Tables, { retainedIds }: PendingMove): Tables {
  const ids = new Set(retainedIds)
  const retainedRecords = listAllRecords(localTables).filter(({ record }) => ids.has(record.id))
  return updateTables({}, (writer) => {
    for (const { record, recordType } of listReferencedFirst(localTables, retainedRecords)) {
      writer.putRecord(recordType, record)
    }
  })
}

async function buildCreates(
  tables: Tables,
  newIds: IdMap,
  matches: PackMatches,
  onCheckpoint?: Checkpoint,
): Promise<Change[]> {
  const creates: Change[] = []
  const options = { batchSize: MOVE_BATCH_SIZE, onCheckpoint }
  await forEachInBatches(listAllRecords(tables), options, (entry) => {
    const { record: localRecord, recordType } = entry
    // A match keeps the pack's values, so that another spelling does not conflict.
    const record = matches.get(localRecord.id) ?? replaceIds(entry, newIds)
    const create = buildCreate(recordType, record as RecordOf<typeof recordType>)
    creates.push({ ...create, localId: localRecord.id })
  })
  return creates
}

/** Keeps withheld events unchecked when their source is imported again in the pack. */
function buildExclusionUpdates(tables: Tables, withheldEventIds: ReadonlySet<string>): Change[] {
  return listRecords(tables, 'calendarSource').map((source) => {
    const events = convertStoredEvents(findRecords(tables, 'event', 'sourceId', source.id))
    const withheldIds = markUniqueUids(events)
      .filter(({ event }) => withheldEventIds.has(event.id))
      .flatMap(listExclusionIds)
    return buildUpdate('calendarSource', source, {
      excludedEventIds: [...source.excludedEventIds, ...withheldIds],
    })
  })
}
