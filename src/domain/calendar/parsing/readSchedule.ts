import ICAL from 'ical.js'

import { DAY_MS, SECOND_MS } from '../../time/localTime'
import { PropertyError } from './CalendarError'
import {
  convertToInstantMs,
  type DateValue,
  getInstantMs,
  parseDateValue,
  type Zone,
} from './dateValues'
import { parseValue, type Property, readProperties, readText } from './properties'
import type { Component } from './readComponents'
import { readRules, type RecurrenceRule } from './recurrenceRule'
import type { ZoneResolver } from './ZoneResolver'

/** Calendar days, which daylight saving can lengthen or shorten, plus an exact time. */
export type Duration = { dayCount: number; exactMs: number }
export type Period = { start: DateValue; duration: Duration }

/** When one VEVENT occurs. Its text is read later, and only if it occurs in the window. */
export type Schedule = Period & {
  component: Component
  uid: string
  sequence: number
  rules: RecurrenceRule[]
  addedPeriods: Period[]
  excludedDates: DateValue[]
  /** RECURRENCE-ID: the start of the occurrence that this VEVENT overrides. */
  originalStart: DateValue | undefined
  overridesFuture: boolean
  unknownZoneId: string | undefined
}

const MAX_DURATION_MS = 100 * 366 * DAY_MS

export function readSchedule(component: Component, zones: ZoneResolver): Schedule {
  function getZone({ parameters: { tzid } }: Property, defaultZone: Zone): Zone {
    return (tzid && zones.findZone(tzid)) || defaultZone
  }
  function parseDates(property: Property | undefined, defaultZone: Zone): DateValue[] {
    return (
      property?.values.map((text) => parseDateValue(text, getZone(property, defaultZone))) ?? []
    )
  }

  const [recurrenceId] = readProperties(component, 'RECURRENCE-ID')
  const startProperty = readProperties(component, 'DTSTART')[0] ?? recurrenceId
  const [start] = parseDates(startProperty, zones.floatingZone)
  if (!start) {
    throw new PropertyError('VEVENT without DTSTART.')
  }
  const [end] = parseDates(readProperties(component, 'DTEND')[0], start.zone)
  const duration = end
    ? measureDuration(start, end)
    : parseDuration(readText(component, 'DURATION'))
  const tzid = start.isDate ? undefined : startProperty?.parameters.tzid
  return {
    component,
    uid: readText(component, 'UID'),
    sequence: Number(readText(component, 'SEQUENCE')) || 0,
    start,
    duration,
    rules: readRules(component, 'RRULE', start),
    addedPeriods: readProperties(component, 'RDATE').flatMap((property) =>
      property.values.map((text) => parsePeriod(text, getZone(property, start.zone), duration)),
    ),
    excludedDates: readProperties(component, 'EXDATE').flatMap((property) =>
      parseDates(property, start.zone),
    ),
    originalStart: parseDates(recurrenceId, start.zone)[0],
    overridesFuture: recurrenceId?.parameters.range?.toUpperCase() === 'THISANDFUTURE',
    unknownZoneId: tzid && !zones.findZone(tzid) ? tzid : undefined,
  }
}

export function isCanceled(component: Component): boolean {
  return /^CANCELL?ED$/i.test(readText(component, 'STATUS'))
}

function measureDuration(start: DateValue, end: DateValue): Duration {
  if (start.isDate) {
    return { dayCount: 0, exactMs: end.localMs - start.localMs }
  }
  const endMs = convertToInstantMs(end.localMs, end.isDate ? start.zone : end.zone)
  return { dayCount: 0, exactMs: endMs - getInstantMs(start) }
}

function parseDuration(text: string): Duration {
  if (text === '' || text.startsWith('-')) {
    return { dayCount: 0, exactMs: 0 }
  }
  const duration = parseValue(text, (durationText) => ICAL.Duration.fromString(durationText))
  const totalMs = duration.toSeconds() * SECOND_MS
  if (Math.abs(totalMs) > MAX_DURATION_MS) {
    throw new PropertyError(`DURATION exceeds 100 years: ${text}`)
  }
  const dayCount = duration.weeks * 7 + duration.days
  return { dayCount, exactMs: totalMs - dayCount * DAY_MS }
}

/** Reads an RDATE value: a start, optionally followed by a slash and an end or a duration. */
function parsePeriod(text: string, zone: Zone, defaultDuration: Duration): Period {
  const [startText = '', endText] = text.split('/')
  const start = parseDateValue(startText, zone)
  if (!endText) {
    return { start, duration: defaultDuration }
  }
  const duration = endText.includes('P')
    ? parseDuration(endText)
    : measureDuration(start, parseDateValue(endText, zone))
  return { start, duration }
}
