import isEqual from 'fast-deep-equal'

import type { RecordType } from '../../generated/api'
import type { Change } from './changes'
import { REFERENCES } from './references'
import { getRules, listFieldGroups } from './rules'
import { listDifferingFields, pickValues, type Values } from './values'

type Merge = { values: Values; conflictingFields: string[] }

/**
 * Returns the values that `change` writes to an existing record, and the fields that conflict.
 * server/denlight/sync/merge.py has the same rules.
 */
export function mergeChange(record: Values, change: Change): Merge {
  const { baseValues, operation, recordType, values } = change
  const merge: Merge = { values: {}, conflictingFields: [] }
  for (const group of listFieldGroups(recordType, listDifferingFields(record, values))) {
    const next = pickValues(values, group)
    const fields = Object.keys(next)
    const stored = pickValues(record, fields)
    const result =
      operation === 'create'
        ? mergeCreatedGroup(recordType, stored, next)
        : mergeUpdatedGroup(recordType, stored, next, pickValues(baseValues, fields))
    if (result === null) {
      merge.conflictingFields.push(...fields)
    } else if (!isEqual(result, stored)) {
      Object.assign(merge.values, result)
    }
  }
  return merge
}

/** Returns the group's resulting values, or null for a conflict. */
function mergeUpdatedGroup(
  recordType: RecordType,
  stored: Values,
  next: Values,
  base: Values,
): Values | null {
  if (isEqual(next, base)) {
    return stored
  }
  const { lastWriteFields } = getRules(recordType)
  const isLastWrite = Object.keys(next).every((field) => lastWriteFields.includes(field))
  const isUnchanged = listDifferingFields(stored, base).length === 0
  return isUnchanged || isLastWrite ? next : mergeSet(recordType, stored, next, base)
}

/** Like mergeUpdatedGroup, for a create whose id exists. An empty value never conflicts. */
function mergeCreatedGroup(recordType: RecordType, stored: Values, next: Values): Values | null {
  if (isEmpty(next) || Object.keys(next).every((field) => isKeptOnCreate(recordType, field))) {
    return stored
  }
  return isEmpty(stored) ? next : mergeSet(recordType, stored, next, {})
}

/** Applies what `next` adds to and removes from `base`. Returns null unless the group is a set. */
function mergeSet(
  recordType: RecordType,
  stored: Values,
  next: Values,
  base: Values,
): Values | null {
  const [field = '', ...otherFields] = Object.keys(next)
  if (otherFields.length > 0 || !getRules(recordType).setFields.includes(field)) {
    return null
  }
  const baseItems = new Set(base[field] as string[] | undefined)
  const nextItems = new Set(next[field] as string[])
  const items = new Set(stored[field] as string[])
  const keptItems = (stored[field] as string[]).filter(
    (item) => nextItems.has(item) || !baseItems.has(item),
  )
  const addedItems = (next[field] as string[]).filter(
    (item) => !baseItems.has(item) && !items.has(item),
  )
  return { [field]: [...keptItems, ...addedItems] }
}

function isKeptOnCreate(recordType: RecordType, name: string): boolean {
  return (
    getRules(recordType).lastWriteFields.includes(name) ||
    REFERENCES.some(
      ({ field, from, onDelete }) => from === recordType && field === name && onDelete !== 'remove',
    )
  )
}

function isEmpty(values: Values): boolean {
  return Object.values(values).every((value) => !value || isEqual(value, []))
}
