import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../time/localTime'
import { PropertyError } from './CalendarError'

/** Wall-clock time, as the epoch milliseconds that it would be in UTC. */
export type LocalMs = number

export type Zone = { getOffsetMs: (instantMs: number) => number }

/** A DATE or DATE-TIME value. A date is midnight in UTC_ZONE. */
export type DateValue = { localMs: LocalMs; isDate: boolean; zone: Zone }

export const UTC_ZONE = createFixedZone(0)

const DATE_VALUE_PATTERN =
  /^(\d{4})-?(\d\d)-?(\d\d)(?:[T ](\d\d):?(\d\d):?(\d\d)?(?:\.\d+)?|T)?(Z+|[+-]\d\d:?\d\d)?$/i

export function createFixedZone(offsetMs: number): Zone {
  return { getOffsetMs: () => offsetMs }
}

/** `zone` applies to a time that has no UTC designator or offset. */
export function parseDateValue(text: string, zone: Zone): DateValue {
  const [, year, month, day, hour, minute = '00', second = '00', offset] =
    DATE_VALUE_PATTERN.exec(text.trim()) ?? []
  const dateMs = Date.parse(`${year}-${month}-${day}`)
  const timeMs = Date.parse(`1970-01-01T${hour ?? '00'}:${minute}:${second}Z`)
  if (new Date(dateMs).getUTCDate() !== Number(day) || Number.isNaN(timeMs)) {
    throw new PropertyError(`Invalid date: ${text}`)
  }
  if (hour === undefined) {
    return { localMs: dateMs, isDate: true, zone: UTC_ZONE }
  }
  const valueZone = offset ? createFixedZone(parseOffsetMs(offset) ?? 0) : zone
  return { localMs: dateMs + timeMs, isDate: false, zone: valueZone }
}

/** Reads a leading UTC offset such as -0500, +05:30 or -5. */
export function parseOffsetMs(text: string): number | undefined {
  const [, sign, hours, minutes = 0] = /^([+-])(\d\d?):?(\d\d)?/.exec(text) ?? []
  const magnitudeMs = Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS
  return sign === undefined ? undefined : magnitudeMs * (sign === '-' ? -1 : 1)
}

/** Follows RFC 5545: a repeated or skipped local time takes the offset before the transition. */
export function convertToInstantMs(localMs: LocalMs, zone: Zone): number {
  const earlierOffsetMs = zone.getOffsetMs(localMs - DAY_MS)
  const laterOffsetMs = zone.getOffsetMs(localMs - earlierOffsetMs)
  const isAfterTransition =
    laterOffsetMs !== earlierOffsetMs && zone.getOffsetMs(localMs - laterOffsetMs) === laterOffsetMs
  return localMs - (isAfterTransition ? laterOffsetMs : earlierOffsetMs)
}

export function getInstantMs({ localMs, zone }: DateValue): number {
  return convertToInstantMs(localMs, zone)
}

/** Returns the wall-clock time of `value` in `zone`. A date is the same in every zone. */
export function convertToZone(value: DateValue, zone: Zone): LocalMs {
  if (value.isDate || value.zone === zone) {
    return value.localMs
  }
  const instantMs = getInstantMs(value)
  return instantMs + zone.getOffsetMs(instantMs)
}

export function getDayStart(localMs: LocalMs): LocalMs {
  return Math.floor(localMs / DAY_MS) * DAY_MS
}

export function formatLocalDate(localMs: LocalMs): string {
  return new Date(localMs).toISOString().slice(0, 10)
}

export function formatInstant(instantMs: number): string {
  return `${new Date(instantMs).toISOString().slice(0, 19)}Z`
}
