import type { RecordType } from '../../generated/api'
import { RECORD_RULES } from '../../generated/recordRules'

type RecordRules = {
  /** `per` is the reference field that the counted records share, or null for the whole pack. */
  countLimit: { maxCount: number; per: string | null }
  /** Fields that form one value, and are compared and applied together. */
  fieldGroups: readonly (readonly string[])[]
  /** Fields that never conflict: the later update takes precedence. */
  lastWriteFields: readonly string[]
  /** The maximum length of each multi-line text. */
  longTextLimits: Partial<Record<string, number>>
  setFields: readonly string[]
}

export function getRules(recordType: RecordType): RecordRules {
  return RECORD_RULES[recordType]
}

/** Returns how many records of `recordType` their parent record, or else the pack, may have. */
export function getMaxCount(recordType: RecordType): number {
  return getRules(recordType).countLimit.maxCount
}

/** Returns the whole group of each of `fields`, once. An ungrouped field is a group of one. */
export function listFieldGroups(
  recordType: RecordType,
  fields: readonly string[],
): (readonly string[])[] {
  const { fieldGroups } = getRules(recordType)
  const groups = fields.map(
    (field) => fieldGroups.find((group) => group.includes(field)) ?? [field],
  )
  return [...new Set(groups)]
}
