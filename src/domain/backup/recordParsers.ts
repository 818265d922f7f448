import type { RecordType } from '../../generated/api'
import { ITEM_KINDS } from '../library/items'
import { BLOCK_TYPES } from '../meetings/blocks'
import { getDefinition, PLAN_BLOCK_FIELDS } from '../records/definitions'
import {
  type AnyField,
  defineList,
  defineNullable,
  type FieldsOf,
  ID,
  INTEGER,
  TEXT,
  TIMESTAMP,
} from '../records/fields'
import { REFERENCES } from '../records/references'
import type { AnyRecord } from '../records/types'
import { type BackupLibraryItem, mapRecordTypes } from './backup'
import {
  allowNull,
  createArrayParser,
  createEnumParser,
  createIntegerParser,
  createObjectParser,
  parseBoolean,
  parseDate,
  parseId,
  type Parser,
  parseText,
  parseTime,
  parseTimestamp,
} from './valueParsers'

const SCALAR_PARSERS = {
  boolean: parseBoolean,
  date: parseDate,
  id: parseId,
  text: parseText,
  time: parseTime,
  timestamp: parseTimestamp,
}

export const RECORD_PARSERS = mapRecordTypes(createRecordParser)

export const parseLibraryItem = createObjectParser(
  createFieldParsers({
    id: ID,
    createdAt: TIMESTAMP,
    kind: { kind: 'enum', choices: ITEM_KINDS },
    title: TEXT,
    summary: TEXT,
    minutes: defineNullable({ ...INTEGER, min: 0 }),
    prepMinutes: defineNullable({ ...INTEGER, min: 0 }),
    blockType: { kind: 'enum', choices: BLOCK_TYPES },
    tags: defineList(TEXT),
    supplies: defineList(TEXT),
    body: TEXT,
    blocks: defineList({ kind: 'object', fields: PLAN_BLOCK_FIELDS }),
  } satisfies FieldsOf<BackupLibraryItem>),
) as Parser<BackupLibraryItem>

function createRecordParser(recordType: RecordType): Parser<AnyRecord> {
  const { fields, isConsistent = () => true } = getDefinition(recordType)
  const idField = REFERENCES.find(({ from, sharesId }) => from === recordType && sharesId)?.field
  return createObjectParser<AnyRecord>(
    { id: parseId, ...createFieldParsers(fields) },
    (record) => isConsistent(record) && record[idField ?? 'id'] === record.id,
  )
}

function createFieldParsers(fields: Record<string, AnyField>): Record<string, Parser<unknown>> {
  return Object.fromEntries(
    Object.entries(fields).map(([name, field]) => [name, createFieldParser(field)]),
  )
}

function createFieldParser(field: AnyField): Parser<unknown> {
  return field.isNullable ? allowNull(createValueParser(field)) : createValueParser(field)
}

function createValueParser(field: AnyField): Parser<unknown> {
  switch (field.kind) {
    case 'enum':
      return createEnumParser(field.choices)
    case 'integer':
      return createIntegerParser(field.min, field.max)
    case 'list':
      return createArrayParser(createFieldParser(field.item))
    case 'object':
      return createObjectParser(createFieldParsers(field.fields))
    default:
      return SCALAR_PARSERS[field.kind]
  }
}
