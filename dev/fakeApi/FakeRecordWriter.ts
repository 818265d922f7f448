import { applyChanges } from '../../src/domain/records/applyChanges'
import type { Change } from '../../src/domain/records/changes'
import { mergeChange } from '../../src/domain/records/merge'
import { listDanglingReferences } from '../../src/domain/records/orphans'
import { listChildren } from '../../src/domain/records/recordGraph'
import { filterReferencedIds, REFERENCES } from '../../src/domain/records/references'
import { getRules } from '../../src/domain/records/rules'
import { findRecords, getRecord, listRecords, type Tables } from '../../src/domain/records/tables'
import type { AnyRecord } from '../../src/domain/records/types'
import type { RecordType, Rejection, RejectionReason } from '../../src/generated/api'

type Result = { reason: RejectionReason; fieldNames?: string[] } | null

/** Applies one batch by the server's conflict rules and count limits. It validates no value. */
export class FakeRecordWriter {
  tables: Tables
  /** The records at each revision before this batch. */
  private readonly history: readonly Tables[]
  private readonly priorTables: Tables
  /** The type and id of each record that a conflicting change hid on the phone. */
  private readonly hiddenKeys = new Set<string>()
  private readonly deletedIds = new Set<string>()

  constructor(history: readonly Tables[]) {
    this.history = history
    this.priorTables = history.at(-1) ?? {}
    this.tables = this.priorTables
  }

  applyChanges(changes: readonly Change[]): Rejection[] {
    return changes.flatMap((change, index) => {
      const result = this.applyChange(change)
      return result ? [{ fieldNames: [], ...result, index, message: result.reason }] : []
    })
  }

  private applyChange(change: Change): Result {
    const record = getRecord(this.tables, change.recordType, change.recordId)
    if (change.operation === 'delete') {
      return this.deleteRecord(change)
    }
    if (record) {
      return this.mergeRecord(record, change)
    }
    if (change.operation === 'update' || this.hasUnseenDelete(change)) {
      return { reason: 'record_deleted' }
    }
    return this.saveChange(change)
  }

  private mergeRecord(record: AnyRecord, change: Change): Result {
    const { conflictingFields, values } = mergeChange(record, change)
    const { recordId, recordType } = change
    if (conflictingFields.length > 0) {
      this.hiddenKeys.add(recordType + recordId)
    }
    const rejection =
      Object.keys(values).length > 0
        ? this.saveChange({ operation: 'update', recordType, recordId, values })
        : null
    if (rejection || conflictingFields.length === 0) {
      return rejection
    }
    return { reason: 'field_conflict', fieldNames: conflictingFields }
  }

  private saveChange(change: Change): Result {
    if (listDanglingReferences(this.tables, change).length > 0) {
      return { reason: 'parent_deleted' }
    }
    if (this.countSiblings(change) >= getRules(change.recordType).countLimit.maxCount) {
      return { reason: 'limit_exceeded' }
    }
    const values = { ...change.values }
    for (const { field, from, to } of REFERENCES) {
      if (from === change.recordType && field in values) {
        values[field] = filterReferencedIds(values[field], (id) =>
          Boolean(getRecord(this.tables, to, id)),
        )
      }
    }
    this.commitChange({ ...change, values })
    return null
  }

  private deleteRecord(change: Change): Result {
    if (change.recordType === 'den') {
      return { reason: 'invalid' }
    }
    const unseenKeys = this.listUnseenKeys(change.recordType, change.recordId, change.baseRevision)
    if (unseenKeys.length > 0) {
      unseenKeys.forEach((key) => this.hiddenKeys.add(key))
      return { reason: 'delete_conflict' }
    }
    this.deletedIds.add(change.recordId)
    this.commitChange(change)
    return null
  }

  private commitChange(change: Change): void {
    this.tables = applyChanges(this.tables, [change])
  }

  /** Counts the records that the record of `change` would join. */
  private countSiblings({ operation, recordType, values = {} }: Change): number {
    const { per } = getRules(recordType).countLimit
    if (per !== null) {
      return findRecords(this.tables, recordType, per, values[per]).length
    }
    return operation === 'create' ? listRecords(this.tables, recordType).length : 0
  }

  private listUnseenKeys(recordType: RecordType, id: string, baseRevision = -1): string[] {
    if (!getRecord(this.tables, recordType, id)) {
      return []
    }
    const key = recordType + id
    const priorRecord = getRecord(this.priorTables, recordType, id)
    const seenRecord = getRecord(this.history.at(baseRevision) ?? {}, recordType, id)
    const isUnseen = this.hiddenKeys.has(key) || (priorRecord && priorRecord !== seenRecord)
    const childKeys = listChildren(this.tables, recordType, id).flatMap((child) =>
      this.listUnseenKeys(child.recordType, child.record.id, baseRevision),
    )
    return isUnseen ? [key, ...childKeys] : childKeys
  }

  private hasUnseenDelete({ baseRevision = -1, recordId, recordType }: Change): boolean {
    const hasRecord = (tables: Tables): boolean => Boolean(getRecord(tables, recordType, recordId))
    const isOwnDelete = hasRecord(this.priorTables) || this.deletedIds.has(recordId)
    return !isOwnDelete && this.history.slice(baseRevision).some(hasRecord)
  }
}
