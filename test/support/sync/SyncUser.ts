import { buildCreate, buildUpdate } from '../../../src/domain/records/changes'
import { findOrphanReason } from '../../../src/domain/records/orphans'
import { listAllRecords } from '../../../src/domain/records/recordGraph'
import { REFERENCES } from '../../../src/domain/records/references'
import { getRecord } from '../../../src/domain/records/tables'
import type { RecordOf, TypedRecord } from '../../../src/domain/records/types'
import type { Values } from '../../../src/domain/records/values'
import { hasEnteredValue } from '../../../src/domain/sync/failures'
import type { Resolution } from '../../../src/domain/sync/resolution'
import type { RecordType } from '../../../src/generated/api'
import { selectTables } from '../../../src/redux/planning/planningSelectors'
import { deleteWithUndo } from '../../../src/redux/planning/planningThunks'
import type { RecordGenerator } from './RecordGenerator'
import type { SyncDevice } from './SyncDevice'
import { listValueKeys } from './valueKeys'

/** Edits as the screens do, and keeps the keys of the values that it enters and removes. */
export class SyncUser {
  readonly device: SyncDevice
  readonly enteredKeys: string[] = []
  /** The values that this user saw, and then replaced, deleted or discarded. */
  readonly removedKeys: string[] = []
  private readonly generator: RecordGenerator
  private openedRecord?: TypedRecord

  constructor(device: SyncDevice, generator: RecordGenerator) {
    this.device = device
    this.generator = generator
  }

  /** Lists the values in the records and under "Couldn't save". */
  listVisibleKeys(): string[] {
    return [...this.listRecordKeys(), ...this.listFailureKeys()]
  }

  createRecord(recordType: RecordType, hasDerivedId = false) {
    const record = this.generator.generateRecord(this.tables, recordType, hasDerivedId)
    if (!record || getRecord(this.tables, recordType, record.id)) {
      return
    }
    // If another device has created the same id, the stored references take precedence.
    const values: Values = { ...record }
    REFERENCES.filter(({ from }) => from === recordType).forEach(
      ({ field }) => delete values[field],
    )
    this.enteredKeys.push(...listValueKeys(recordType, record.id, values))
    this.device.saveChanges(buildCreate(recordType, record as RecordOf<RecordType>))
  }

  openForm(recordType: RecordType) {
    this.openedRecord = this.pickRecord(recordType)
  }

  submitForm() {
    this.saveEdit(this.openedRecord)
    this.openedRecord = undefined
  }

  editRecord(recordType: RecordType) {
    this.saveEdit(this.pickRecord(recordType))
  }

  /** The delete stays undoable until the caller dispatches undoExpired. */
  deleteRecord(recordType: RecordType) {
    const record = this.pickRecord(recordType)?.record as RecordOf<RecordType> | undefined
    if (record) {
      this.trackRemovals(() =>
        this.device.store.dispatch(deleteWithUndo(recordType, [record], 'Deleted')),
      )
    }
  }

  resolveOldestFailure(resolution: Resolution) {
    const applyResolution = () =>
      this.device.resolveFailures(resolution, this.device.failures.slice(0, 1))
    if (resolution === 'both') {
      applyResolution()
    } else {
      this.trackRemovals(applyResolution)
    }
  }

  private get tables() {
    return selectTables(this.device.store.getState())
  }

  private pickRecord(recordType: RecordType): TypedRecord | undefined {
    const record = this.generator.pickRecord(this.tables, recordType)
    return record && { recordType, record }
  }

  private saveEdit(shownRecord: TypedRecord | undefined) {
    if (!shownRecord) {
      return
    }
    const { record, recordType } = shownRecord
    const change = buildUpdate(
      recordType,
      record as RecordOf<RecordType>,
      this.generator.generateEdit(this.tables, recordType, record),
    )
    // An edit of a deleted record is kept only if it has a value that users see.
    if (findOrphanReason(this.tables, change) && !hasEnteredValue(change)) {
      return
    }
    const shownKeys = listValueKeys(recordType, record.id, change.baseValues)
    const newKeys = listValueKeys(recordType, record.id, change.values)
    this.enteredKeys.push(...subtractKeys(newKeys, shownKeys))
    this.removedKeys.push(...subtractKeys(shownKeys, newKeys))
    this.device.saveChanges(change)
  }

  private listRecordKeys() {
    return listAllRecords(this.tables).flatMap(({ record, recordType }) =>
      listValueKeys(recordType, record.id, record),
    )
  }

  private listFailureKeys() {
    return this.device.failures.flatMap(({ change }) =>
      listValueKeys(change.recordType, change.recordId, change.values),
    )
  }

  private trackRemovals(makeEdit: () => void) {
    const [recordKeys, failureKeys] = [this.listRecordKeys(), this.listFailureKeys()]
    makeEdit()
    this.removedKeys.push(
      ...subtractKeys(recordKeys, this.listRecordKeys()),
      ...subtractKeys(failureKeys, this.listVisibleKeys()),
    )
  }
}

function subtractKeys(keys: string[], otherKeys: string[]) {
  const otherKeySet = new Set(otherKeys)
  return keys.filter((key) => !otherKeySet.has(key))
}
