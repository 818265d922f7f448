type StringKind = 'date' | 'id' | 'text' | 'time' | 'timestamp'

type FieldOptions = {
  /** True for a field that users never see. Every other field has a label in records.json. */
  isInternal?: true
  isUserText?: boolean
}

/** The definition of a field of any type, for code that treats all fields alike. */
export type AnyField = FieldOptions & { default?: unknown; isNullable?: boolean } & (
    | { kind: 'boolean' | StringKind }
    | { kind: 'enum'; choices: readonly string[] }
    | { kind: 'integer'; min: number; max: number }
    | { kind: 'list'; item: AnyField }
    | { kind: 'object'; fields: Record<string, AnyField> }
  )

/** One definition for each property of `Value`. A field with a `default` is optional on create. */
export type FieldsOf<Value> = { [Name in keyof Value]-?: FieldOf<Value[Name]> }

type FieldOf<Value> = KindOf<NonNullable<Value>> &
  (null extends Value ? { isNullable: true } : { isNullable?: false }) &
  FieldOptions & { default?: Readonly<Value> }

// The brackets keep a union, such as an enum, from being split into its members.
type KindOf<Value> = [Value] extends [boolean]
  ? { kind: 'boolean' }
  : [Value] extends [number]
    ? { kind: 'integer'; min: number; max: number }
    : [Value] extends [string]
      ? string extends Value
        ? { kind: StringKind }
        : { kind: 'enum'; choices: readonly Value[] }
      : [Value] extends [(infer Item)[]]
        ? { kind: 'list'; item: FieldOf<Item> }
        : { kind: 'object'; fields: FieldsOf<Value> }

const MAX_INTEGER = 2 ** 31 - 1

export const DATE = { kind: 'date' } as const
export const FLAG = { kind: 'boolean', default: false } as const
export const ID = { kind: 'id' } as const
export const INTEGER = { kind: 'integer', min: -MAX_INTEGER, max: MAX_INTEGER } as const
export const TIME = { kind: 'time' } as const
export const TIMESTAMP = { kind: 'timestamp' } as const
/** A string that no user wrote, such as a key or a calendar's UID. */
export const TEXT = { kind: 'text' } as const
/** Text that a user wrote. It is kept for the user whenever it cannot be saved. */
export const USER_TEXT = { kind: 'text', isUserText: true } as const
export const OPTIONAL_USER_TEXT = { ...USER_TEXT, default: '' } as const

/** Defines a field that defaults to null. */
export function defineNullable<const Field extends AnyField>(
  field: Field,
): Field & { default: null; isNullable: true } {
  return { ...field, default: null, isNullable: true }
}

/** Defines a field that defaults to an empty list. The server's serializer says if it is a set. */
export function defineList<const Item extends AnyField>(
  item: Item,
): { kind: 'list'; item: Item; default: readonly never[] } {
  return { kind: 'list', item, default: [] }
}

export function defineInternal<const Field extends AnyField>(
  field: Field,
): Field & { isInternal: true } {
  return { ...field, isInternal: true }
}
