import type { RecordType } from '../../generated/api'
import { getDefinition } from '../records/definitions'
import type { AnyField } from '../records/fields'
import { REFERENCES } from '../records/references'
import type { AnyRecord } from '../records/types'
import { mapRecordTypes } from './backup'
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
