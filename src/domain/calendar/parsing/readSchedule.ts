import ICAL from 'ical.js'

import { DAY_MS, SECOND_MS } from '../../time/localTime'
import { PropertyError } from './CalendarError'
import {
  convertToInstantMs,
  type DateValue,
  getInstantMs,
  parseDateValue,
  UTC_ZONE,
  type Zone,
} from './dateValues'
import { type Component, parseValue, type Property, readList, readText } from './properties'
import { readRules, type RecurrenceRule } from './recurrenceRule'
import type { ZoneResolver } from './ZoneResolver'

/** Calendar days, which daylight saving can lengthen or shorten, plus an exact time. */
type Duration = { dayCount: number; exactMs: number }
export type Period = { start: DateValue; duration: Duration }

/** When one VEVENT occurs. Its text is read later, and only if it occurs in the window. */
export type Schedule = Period & {
  component: Component
  uid: string
  rules: RecurrenceRule[]
  addedPeriods: Period[]
  excludedDates: DateValue[]
  exclusionRules: RecurrenceRule[]
  isCanceled: boolean
  /** RECURRENCE-ID: the start of the occurrence that this VEVENT overrides. */
  originalStart: DateValue | undefined
  overridesFuture: boolean
  unknownZoneId: string | undefined
}

const MAX_DURATION_MS = 100 * 366 * DAY_MS

export function readSchedule(component: Component, zones: ZoneResolver): Schedule {
  const { properties } = component
  const recurrenceId = properties['RECURRENCE-ID']?.[0]
  const startProperty = properties.DTSTART?.[0] ?? recurrenceId
  if (!startProperty) {
    throw new PropertyError('VEVENT without DTSTART.')
  }
  const writtenStart = parseDate(startProperty, zones, zones.floatingZone)
  const start = isOutlookAllDay(component, writtenStart)
    ? { ...writtenStart, isDate: true, zone: UTC_ZONE }
    : writtenStart
  const endProperty = properties.DTEND?.[0]
  const duration = endProperty
    ? measureDuration(start, parseDate(endProperty, zones, start.zone))
    : parseDuration(readText(component, 'DURATION'))
  const tzid = start.isDate ? undefined : startProperty.parameters.tzid
  return {
    component,
    uid: readText(component, 'UID'),
    start,
    duration,
    rules: readRules(component, start),
    addedPeriods: readList(component, 'RDATE').map((property) =>
      parsePeriod(property.value, getZone(property, zones, start.zone), duration),
    ),
    excludedDates: readList(component, 'EXDATE').map((property) =>
      parseDate(property, zones, start.zone),
    ),
    exclusionRules: readRules(component, start, 'EXRULE'),
    isCanceled: isCanceled(component),
    originalStart: recurrenceId && parseDate(recurrenceId, zones, start.zone),
    overridesFuture: recurrenceId?.parameters.range?.toUpperCase() === 'THISANDFUTURE',
    unknownZoneId: tzid && !zones.findZone(tzid) ? tzid : undefined,
  }
}

export function isCanceled(component: Component): boolean {
  return /^CANCELL?ED$/i.test(readText(component, 'STATUS'))
}

/** Outlook can write an all-day event as a flag and two local midnights. */
function isOutlookAllDay({ properties }: Component, start: DateValue): boolean {
  const flag = properties['X-MICROSOFT-CDO-ALLDAYEVENT']?.[0]?.value
  return flag === 'TRUE' && start.localMs % DAY_MS === 0
}

function getZone({ parameters }: Property, zones: ZoneResolver, defaultZone: Zone): Zone {
  return (parameters.tzid && zones.findZone(parameters.tzid)) || defaultZone
}

function parseDate(property: Property, zones: ZoneResolver, defaultZone: Zone): DateValue {
  return parseDateValue(property.value, getZone(property, zones, defaultZone))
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
