import type { RecordType } from '../../generated/api'
import { type CopyRule, RECORD_DEFINITIONS } from '../records/definitions'

type AllowedRule<Field> =
  | 'copy'
  | (Field extends { kind: 'integer' } ? 'offset' : never)
  | (Field extends { kind: 'id' } ? 'parent' : never)
  | (Field extends { default: unknown } ? 'reset' : never)
  | (Field extends { kind: 'timestamp' } ? 'shift' : never)

type RulesOf<Fields> = { [Name in keyof Fields]: AllowedRule<Fields[Name]> }

/** Fails to compile if a rule does not suit its field's kind, or resets a field with no default. */
const CHECKED_DEFINITIONS: {
  [Type in RecordType]: { copyRules: RulesOf<(typeof RECORD_DEFINITIONS)[Type]['fields']> | null }
} = RECORD_DEFINITIONS

/** Returns no rules for a type that is never copied. */
export function getCopyRules(recordType: RecordType): Record<string, CopyRule> {
  return CHECKED_DEFINITIONS[recordType].copyRules ?? {}
}
