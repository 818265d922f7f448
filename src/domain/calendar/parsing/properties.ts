import ICAL from 'ical.js'

import { PropertyError } from './CalendarError'

/** Every other property is discarded unparsed, so a fault in it is harmless. */
export const PROPERTY_NAMES = [
  'CLASS',
  'DESCRIPTION',
  'DTEND',
  'DTSTART',
  'DURATION',
  'EXDATE',
  'EXRULE',
  'LOCATION',
  'NAME',
  'RDATE',
  'RECURRENCE-ID',
  'RRULE',
  'SEQUENCE',
  'STATUS',
  'SUMMARY',
  'TZID',
  'TZOFFSETFROM',
  'TZOFFSETTO',
  'UID',
  'X-MICROSOFT-CDO-ALLDAYEVENT',
  'X-WR-CALNAME',
  'X-WR-TIMEZONE',
] as const

export type PropertyName = (typeof PROPERTY_NAMES)[number]

/** `value` stays raw, because producers often declare its type wrongly. */
export type Property = { parameters: { range?: string; tzid?: string }; value: string }

export type Component = {
  name: string
  properties: Partial<Record<PropertyName, Property[]>>
  children: Component[]
}

const unescapeText: (value: string) => string = ICAL.design.icalendar.value.text.fromICAL

/** Returns the first value of the property `name`, or an empty string. */
export function readText(component: Component, name: PropertyName): string {
  const property = component.properties[name]?.[0]
  return property ? unescapeText(property.value).trim() : ''
}

/** Returns one property for each value in the comma-separated lists called `name`. */
export function readList(component: Component, name: PropertyName): Property[] {
  return component.properties[name]?.flatMap(splitProperty) ?? []
}

/** Calls an ical.js value parser, and reports its failure as a PropertyError. */
export function parseValue<Value>(text: string, parseText: (text: string) => Value): Value {
  try {
    return parseText(text.replace(/\s/g, '').toUpperCase())
  } catch (error) {
    throw new PropertyError(`Invalid value: ${text}`, { cause: error })
  }
}

function splitProperty({ parameters, value }: Property): Property[] {
  return value.split(',').flatMap((item) => (item ? [{ parameters, value: item }] : []))
}
