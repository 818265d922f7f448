import isEqual from 'fast-deep-equal'

import type { ChangePage, RecordType } from '../../generated/api'
import { applyChanges, writeChange } from '../records/applyChanges'
import type { Change } from '../records/changes'
import { listChildren } from '../records/recordGraph'
import { getRecord, type Tables, TableWriter } from '../records/tables'
import type { Replica } from './replica'

export type Pull = {
  previousReplica: Replica
  /** The batch that was pushed before the pull. */
  pushedChanges: readonly Change[]
  pages: readonly ChangePage[]
  /** The server's rows and revision after the pull. */
  tables: Tables
  revision: number
}

// Every row and tombstone is newer than this, so the server reports a conflict if one exists.
const CONFLICTING_REVISION = 0

/**
 * Moves the base revision of each queued create and delete past a pull, so that the phone's own
 * pushed changes do not conflict with it. If the pull brought another leader's change to what it
 * affects, it conflicts instead.
 */
export function rebaseChanges(queuedChanges: readonly Change[], pull: Pull): Change[] {
  if (queuedChanges.every(({ baseRevision }) => baseRevision === undefined)) {
    return [...queuedChanges]
  }
  const { previousReplica, pushedChanges, revision, tables } = pull
  const expectedTables = applyChanges(previousReplica.tables, pushedChanges)
  const unexpectedDeleteKeys = listUnexpectedDeleteKeys(pull, expectedTables)
  const writer = new TableWriter(tables)

  function hasUnexpectedChange(recordType: RecordType, id: string): boolean {
    const record = getRecord(tables, recordType, id)
    if (record && !isEqual(record, getRecord(expectedTables, recordType, id))) {
      return true
    }
    return listChildren(writer.tables, recordType, id).some((child) =>
      hasUnexpectedChange(child.recordType, child.record.id),
    )
  }

  function rebaseChange(change: Change): Change {
    const { baseRevision, operation, recordId, recordType } = change
    if (baseRevision !== previousReplica.revision) {
      return change
    }
    const hasConflict =
      operation === 'delete'
        ? hasUnexpectedChange(recordType, recordId)
        : unexpectedDeleteKeys.has(recordType + recordId)
    return { ...change, baseRevision: hasConflict ? CONFLICTING_REVISION : revision }
  }

  return queuedChanges.map((change) => {
    const rebasedChange = rebaseChange(change)
    // An earlier change may move a record under one that a later change deletes.
    writeChange(writer, change)
    return rebasedChange
  })
}

/** Returns the type and id of each pulled tombstone that the pushed changes do not explain. */
function listUnexpectedDeleteKeys(
  { pages, previousReplica, pushedChanges }: Pull,
  expectedTables: Tables,
): Set<string> {
  const creates = pushedChanges.filter(({ operation }) => operation === 'create')
  const knownTables = applyChanges(previousReplica.tables, creates)
  const tombstones = pages
    .flatMap((page) => page.tombstones)
    .filter(
      ({ recordId, recordType }) =>
        !getRecord(knownTables, recordType, recordId) ||
        getRecord(expectedTables, recordType, recordId),
    )
  return new Set(tombstones.map(({ recordId, recordType }) => recordType + recordId))
}
