import type { RecordType } from '../../generated/api'
import { getDefinition, type RECORD_DEFINITIONS } from './definitions'
import type { RecordOf } from './types'

type Fields<Type extends RecordType> = (typeof RECORD_DEFINITIONS)[Type]['fields']

type DefaultedField<Type extends RecordType> = {
  [Name in keyof Fields<Type>]: Fields<Type>[Name] extends { default: unknown } ? Name : never
}[keyof Fields<Type>]

/** A record in which the fields that have a default are optional. */
export type NewRecord<Type extends RecordType> =
  RecordOf<Type> | (Omit<RecordOf<Type>, DefaultedField<Type>> & Partial<RecordOf<Type>>)

/** Returns the record with a default for each omitted field, and without unknown properties. */
export function buildRecord<Type extends RecordType>(
  recordType: Type,
  newRecord: NewRecord<Type>,
): RecordOf<Type> {
  const values: Record<string, unknown> = newRecord
  const record: Record<string, unknown> = { id: values.id }
  const { fields } = getDefinition(recordType)
  for (const name in fields) {
    record[name] = values[name] === undefined ? fields[name]!.default : values[name]
  }
  return record as RecordOf<Type>
}
