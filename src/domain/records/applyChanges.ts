import type { RecordType } from '../../generated/api'
import type { Change } from './changes'
import { REFERENCES } from './references'
import { findRecords, getRecord, putRecord, removeRecord, type Tables } from './tables'

// Replaying a grown outbox reuses earlier steps, so untouched records keep their identity.
const stepCache = new WeakMap<Change, { input: Tables; output: Tables }>()

export function applyChanges(tables: Tables, changes: readonly Change[]): Tables {
  return changes.reduce((input, change) => {
    const step = stepCache.get(change)
    if (step?.input === input) {
      return step.output
    }
    const output = applyChange(input, change)
    stepCache.set(change, { input, output })
    return output
  }, tables)
}

function applyChange(tables: Tables, change: Change): Tables {
  const { operation, recordId, recordType, values } = change
  const record = getRecord(tables, recordType, recordId)
  switch (operation) {
    case 'create':
      return record ? tables : putRecord(tables, recordType, { ...values, id: recordId })
    case 'update':
      return record ? putRecord(tables, recordType, { ...record, ...values }) : tables
    case 'delete':
      return deleteWithReferences(tables, recordType, recordId)
  }
}

function deleteWithReferences(tables: Tables, recordType: RecordType, id: string): Tables {
  let result = removeRecord(tables, recordType, id)
  for (const { from, field, onDelete } of REFERENCES.filter(({ to }) => to === recordType)) {
    for (const referrer of findRecords(result, from, field, id)) {
      result =
        onDelete === 'cascade'
          ? deleteWithReferences(result, from, referrer.id)
          : putRecord(result, from, { ...referrer, [field]: null })
    }
  }
  return result
}
