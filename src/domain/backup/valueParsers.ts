import { moment } from '../time/moment'
import { BackupError } from './BackupError'

/** Returns `value` as a `Value`, or throws a BackupError that names `field`. */
export type Parser<Value> = (value: unknown, field: string) => Value

// Well above every field's own limit, so that no text that the app stored makes a file unreadable.
const MAX_TEXT_LENGTH = 100_000
const UUID_PATTERN = /^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$/
const CLOCK_TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/

export const parseBoolean = createParser<boolean>((value) => typeof value === 'boolean')
export const parseText = createTextParser((text) => text.length <= MAX_TEXT_LENGTH)
export const parseId = createTextParser((text) => UUID_PATTERN.test(text))
export const parseTime = createTextParser((text) => CLOCK_TIME_PATTERN.test(text))
export const parseDate = createTextParser((text) => isTimestamp(`${text}T00:00:00.000Z`))
export const parseTimestamp = createTextParser(isTimestamp)

/** A phone can report a zone that the bundled data lacks. The app shows such a zone as UTC. */
export function parseTimeZone(value: unknown, field: string): string {
  const timeZone = parseText(value, field)
  return moment.tz.names().includes(timeZone) ? timeZone : 'UTC'
}

export function createIntegerParser(min: number, max: number): Parser<number> {
  return createParser(
    (value) => typeof value === 'number' && Number.isInteger(value) && value >= min && value <= max,
  )
}

export function createEnumParser<Value extends number | string>(
  choices: readonly Value[],
): Parser<Value> {
  return createParser((value) => choices.includes(value as Value))
}

export function allowNull<Value>(parseValue: Parser<Value>): Parser<Value | null> {
  return (value, field) => (value === null ? null : parseValue(value, field))
}

export function createArrayParser<Item>(parseItem: Parser<Item>): Parser<Item[]> {
  return (value, field) => {
    assertValid(Array.isArray(value), field)
    return value.map((item) => parseItem(item, field))
  }
}

/** The parser drops unlisted fields. `isConsistent` checks a rule that spans several fields. */
export function createObjectParser<Value>(
  fieldParsers: { [Field in keyof Value]-?: Parser<Value[Field]> },
  isConsistent: (value: Value) => boolean = () => true,
): Parser<Value> {
  const parsers: Record<string, Parser<unknown>> = fieldParsers
  const fields = Object.entries(parsers).map(([name, parseField]) => ({ name, parseField }))
  return (value, field) => {
    assertValid(isObject(value), field)
    const result: Record<string, unknown> = {}
    for (const { name, parseField } of fields) {
      result[name] = parseField(value[name], name)
    }
    assertValid(isConsistent(result as Value), field)
    return result as Value
  }
}

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null
}

function createParser<Value>(isValid: (value: unknown) => boolean): Parser<Value> {
  return (value, field) => {
    assertValid(isValid(value), field)
    return value as Value
  }
}

function createTextParser(isValid: (text: string) => boolean): Parser<string> {
  return createParser((value) => typeof value === 'string' && isValid(value))
}

/** toJSON returns null for an invalid date, and other text for a day such as February 30. */
function isTimestamp(text: string): boolean {
  return /^\d{4}-/.test(text) && new Date(text).toJSON() === text
}

function assertValid(isValid: boolean, field: string): asserts isValid {
  if (!isValid) {
    throw new BackupError('corrupt', `Field ${field} has an invalid value.`)
  }
}
