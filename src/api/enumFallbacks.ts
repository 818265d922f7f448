import { ENUM_FIELDS, ENUM_VALUES } from '../generated/responseEnums'

type EnumName = keyof typeof ENUM_VALUES

/**
 * What the app reads in place of a value that a newer server has added. Null keeps the value, for
 * an enum whose readers skip what they do not know. A new response enum must be listed to compile.
 */
const ENUM_FALLBACKS: { [Name in EnumName]: (typeof ENUM_VALUES)[Name][number] | 'other' | null } =
  {
    BlockType: 'other',
    ChannelKind: 'group',
    EventType: 'other',
    ItemKind: 'activity',
    Language: 'en',
    NoticeKind: 'other',
    NotificationKind: 'other',
    NotificationLevel: 'leaders',
    PollKind: 'text',
    PostingRestrictionEnum: 'channel_read_only',
    RecordType: null,
    RejectionReason: 'invalid',
    Role: 'parent',
    RsvpAnswer: 'maybe',
    SeriesFrequency: 'unspecified',
    SupplyBasis: 'meeting',
    TopicsEnum: null,
    YearStartMonth: null,
  }

const FIELDS_BY_SCHEMA: Record<string, Record<string, string>> = ENUM_FIELDS

/** Replaces each unknown enum value in `body`, in place. `schemaName` is its OpenAPI component. */
export function applyEnumFallbacks(body: unknown, schemaName: string | undefined): void {
  const fields = Object.entries(FIELDS_BY_SCHEMA[schemaName ?? ''] ?? {})
  for (const object of [body].flat().filter(Boolean) as Record<string, unknown>[]) {
    for (const [field, fieldSchemaName] of fields) {
      if (isEnumName(fieldSchemaName)) {
        object[field] = replaceUnknownValue(object[field], fieldSchemaName)
      } else {
        applyEnumFallbacks(object[field], fieldSchemaName)
      }
    }
  }
}

function isEnumName(schemaName: string): schemaName is EnumName {
  return schemaName in ENUM_VALUES
}

function replaceUnknownValue(value: unknown, enumName: EnumName): unknown {
  if (Array.isArray(value)) {
    return value.map((item) => replaceUnknownValue(item, enumName))
  }
  const knownValues: readonly unknown[] = ENUM_VALUES[enumName]
  return !value || knownValues.includes(value) ? value : (ENUM_FALLBACKS[enumName] ?? value)
}
