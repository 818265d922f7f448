import ICAL from 'ical.js'

import { type Property, PROPERTY_NAMES, type PropertyName } from './properties'

/** The part of a content line before its value. */
export type Header = {
  /** Undefined for a property that the import does not use. */
  name: PropertyName | 'BEGIN' | 'END' | undefined
  parameters: Property['parameters']
  isUpperCase: boolean
  length: number
}

const KNOWN_NAMES = ['BEGIN', 'END', ...PROPERTY_NAMES] as const
const MAX_HEADER_LENGTH = 100_000
const NAME_PATTERN = /^[a-z][\w-]*(?=[;:])/i
// A colon ends the header unless it is quoted, or in a TZID such as (UTC-05:00) Eastern Time.
const HEADER_PATTERN = /^(?:"[^"]*"|(?:UTC|GMT) ?[+-]\d\d?:\d\d(?!\d)|[^":])*/

/** Returns undefined if `line` is not a content line. */
export function parseHeader(line: string): Header | undefined {
  const rawName = NAME_PATTERN.exec(line)?.[0]
  if (!rawName || !line.includes(':')) {
    return undefined
  }
  const upperCaseName = rawName.toUpperCase()
  const name = KNOWN_NAMES.find((knownName) => knownName === upperCaseName)
  const matchLength = name ? HEADER_PATTERN.exec(line.slice(0, MAX_HEADER_LENGTH))![0].length : 0
  const length = line[matchLength] === ':' ? matchLength : line.indexOf(':')
  const parameters = name ? parseParameters(line.slice(0, length)) : {}
  return { name, parameters, isUpperCase: rawName === upperCaseName, length }
}

/** Passes only TZID and RANGE to ical.js, which rejects a line for any malformed parameter. */
function parseParameters(header: string): Property['parameters'] {
  const parameters = [...header.matchAll(/;(TZID|RANGE)=(?:"([^"]*)"|([^";]*))/gi)].map(
    ([, name, quotedValue, value]) => `;${name}="${quotedValue ?? value}"`,
  )
  return ICAL.parse.property(`X${parameters.join('')}:`)[1]
}
