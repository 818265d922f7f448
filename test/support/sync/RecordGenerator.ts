import { sortBy } from '../../../src/domain/collections'
import { getDefinition } from '../../../src/domain/records/definitions'
import { deriveId } from '../../../src/domain/records/deriveId'
import type { AnyField } from '../../../src/domain/records/fields'
import { REFERENCES } from '../../../src/domain/records/references'
import { getRules, listFieldGroups } from '../../../src/domain/records/rules'
import { listRecords, type Tables } from '../../../src/domain/records/tables'
import type { AnyRecord } from '../../../src/domain/records/types'
import type { Values } from '../../../src/domain/records/values'
import type { RecordType } from '../../../src/generated/api'

// The parameters of the Park-Miller generator.
const RANDOM_MULTIPLIER = 48_271
const RANDOM_MODULUS = 2 ** 31 - 1
const MAX_ATTEMPTS = 50
// Few enough that several devices create, and recreate, the same ids.
const DERIVED_ID_COUNT = 2
const FIRST_TIME_MS = Date.UTC(2100, 0, 1)
const TIME_STEP_MS = 1441 * 60_000

/** Generates valid records and edits of any type from RECORD_DEFINITIONS, for one pack. */
export class RecordGenerator {
  private readonly packId: string
  private randomState: number
  private readonly createdIds: string[] = []
  private valueCount = 0

  constructor(packId: string, seed: number) {
    this.packId = packId
    this.randomState = seed
  }

  pickIndex(length: number): number {
    this.randomState = (this.randomState * RANDOM_MULTIPLIER) % RANDOM_MODULUS
    return Math.floor((this.randomState / RANDOM_MODULUS) * length)
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.pickIndex(items.length)]
  }

  /** Picks by order of creation, because ids differ from run to run. */
  pickRecord(tables: Tables, recordType: RecordType): AnyRecord | undefined {
    return this.pickItem(
      sortBy(listRecords(tables, recordType), ({ id }) => this.createdIds.indexOf(id)),
    )
  }

  /** Returns undefined if `tables` lacks a record that the new one must reference. */
  generateRecord(tables: Tables, recordType: RecordType, hasDerivedId: boolean) {
    const idPart = hasDerivedId
      ? `derived ${this.pickIndex(DERIVED_ID_COUNT)}`
      : this.createdIds.length
    const id = deriveId(this.packId, recordType, idPart)
    this.createdIds.push(id)
    const fields = Object.keys(getDefinition(recordType).fields)
    const values = this.generateValues(tables, recordType, { id }, fields)
    const idField = REFERENCES.find(({ from, sharesId }) => from === recordType && sharesId)?.field
    return values && { ...values, id: idField ? String(values[idField]) : id }
  }

  /** Returns new values for about half of the record's field groups. */
  generateEdit(tables: Tables, recordType: RecordType, record: AnyRecord) {
    const editableFields = Object.keys(getDefinition(recordType).fields).filter(
      (field) => !findReference(recordType, field)?.sharesId,
    )
    const groups = listFieldGroups(recordType, editableFields).filter(() => this.pickIndex(2) === 0)
    return this.generateValues(tables, recordType, record, groups.flat()) ?? {}
  }

  private generateValues(
    tables: Tables,
    recordType: RecordType,
    record: AnyRecord,
    names: string[],
  ) {
    const { isConsistent = () => true } = getDefinition(recordType)
    for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt += 1) {
      const values: Values = Object.fromEntries(
        names.map((name) => [name, this.generateField(tables, recordType, name, record)]),
      )
      if (recordType === 'meeting' && values.eventId) {
        Object.assign(values, { date: null, startTime: null })
      }
      if (!Object.values(values).includes(undefined) && isConsistent({ ...record, ...values })) {
        return values
      }
    }
    return undefined
  }

  private generateField(tables: Tables, recordType: RecordType, name: string, record: AnyRecord) {
    const reference = findReference(recordType, name)
    const generateId = () =>
      reference ? this.pickRecord(tables, reference.to)?.id : deriveId(this.packId, this.valueCount)
    const value = this.generateValue(getDefinition(recordType).fields[name], generateId)
    const previous = record[name]
    if (Array.isArray(previous) && Array.isArray(value)) {
      return [...new Set([...previous.slice(this.pickIndex(2)), ...value])]
    }
    const appendsText =
      previous && name in getRules(recordType).longTextLimits && this.pickIndex(4) > 0
    return appendsText ? `${previous} ${value}` : value
  }

  private generateValue(field: AnyField, generateId: () => string | undefined): unknown {
    this.valueCount += 1
    if (field.isNullable && this.pickIndex(2) === 0) {
      return null
    }
    const timestamp = new Date(FIRST_TIME_MS + this.valueCount * TIME_STEP_MS).toISOString()
    switch (field.kind) {
      case 'boolean':
        return this.pickItem([false, true])
      case 'date':
        return timestamp.slice(0, 10)
      case 'enum':
        return this.pickItem(field.choices)
      case 'id':
        return generateId()
      case 'integer':
        return Math.min(Math.max(field.min, 0) + this.pickIndex(50), field.max)
      case 'list':
        return [this.generateValue(field.item, generateId)].filter((item) => item !== undefined)
      case 'object':
        return Object.fromEntries(
          Object.entries(field.fields).map(([name, nested]) => [
            name,
            this.generateValue(nested, generateId),
          ]),
        )
      case 'text':
        return field.isUserText ? `word_${this.valueCount}` : this.pickItem([...'ABCDEFGH'])
      case 'time':
        return timestamp.slice(11, 16)
      case 'timestamp':
        return timestamp
    }
  }
}

function findReference(recordType: RecordType, name: string) {
  return REFERENCES.find(({ field, from }) => from === recordType && field === name)
}
