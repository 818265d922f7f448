import isEqual from 'fast-deep-equal'

/** Some or all fields of a record. */
export type Values = Record<string, unknown>

export function pickValues(values: Values | undefined, fields: readonly string[]): Values {
  const result: Values = {}
  for (const field of fields) {
    if (values?.[field] !== undefined) {
      result[field] = values[field]
    }
  }
  return result
}

/** Returns the fields of `values` that have another value in `record`. */
export function listDifferingFields(record: Values, values: Values = {}): string[] {
  return Object.keys(values).filter((field) => !isEqual(values[field], record[field]))
}
