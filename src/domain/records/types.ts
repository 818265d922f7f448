import type { RecordLists, RecordType } from '../../generated/api'
import { RECORD_RULES } from '../../generated/recordRules'

export type RecordOf<Type extends RecordType> = RecordLists[Type][number]

/** A planning record of any type, for code that treats all types alike. */
export type AnyRecord = { id: string } & Record<string, unknown>

export type TypedRecord = { recordType: RecordType; record: AnyRecord }

/** All record types, each after the types that it references. */
export const RECORD_TYPES = Object.keys(RECORD_RULES) as readonly RecordType[]
