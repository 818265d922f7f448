import ICAL from 'ical.js'

import { PropertyError } from './CalendarError'
import type { Component } from './readComponents'

export type Property = { parameters: { range?: string; tzid?: string }; values: string[] }

// Only text is decoded. Other values stay raw, because producers declare their types wrongly.
const DESIGN_SET = {
  ...ICAL.design.icalendar,
  property: {
    ...ICAL.design.icalendar.property,
    name: { defaultType: 'text' },
    'x-wr-calname': { defaultType: 'text' },
  },
  value: { text: ICAL.design.icalendar.value.text },
}

// Matches an unquoted TZID that contains a colon, such as (UTC-05:00) Eastern Time.
const UNQUOTED_TZID_PATTERN = /^([^:]*;TZID=)([^";:]*[+-]\d\d?:\d\d[^";:]*)(?=[;:])/

/** Returns each property called `name` that has a value. */
export function readProperties(component: Component, name: string): Property[] {
  const lines = component.lines.get(name)
  return lines ? lines.map(parseProperty).filter(({ values }) => values.length > 0) : []
}

/** Returns the first value of the property `name`, or an empty string. */
export function readText(component: Component, name: string): string {
  return readProperties(component, name)[0]?.values[0]?.trim() ?? ''
}

/** Calls an ical.js value parser, and reports its failure as a PropertyError. */
export function parseValue<Value>(text: string, parseText: (text: string) => Value): Value {
  try {
    return parseText(text.replace(/\s/g, '').toUpperCase())
  } catch (error) {
    throw new PropertyError(`Invalid value: ${text}`, { cause: error })
  }
}

function parseProperty(line: string): Property {
  try {
    return parseLine(line.replace(UNQUOTED_TZID_PATTERN, '$1"$2"'))
  } catch {
    // The parameters are malformed. Only TZID affects the meaning of the value.
    const name = line.split(/[;:]/, 1)[0]
    const tzid = /;TZID="?([^";:]+)/i.exec(line)?.[1]
    const value = /:(.*)/.exec(line)?.[1] ?? ''
    return { parameters: { tzid }, values: parseLine(`${name}:${value}`).values }
  }
}

function parseLine(line: string): Property {
  const jcalProperty = ICAL.parse.property(line, DESIGN_SET)
  return { parameters: jcalProperty[1], values: jcalProperty.slice(3).filter(Boolean) }
}
