import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../time/localTime'
import { PropertyError } from './CalendarError'

/** Wall-clock time, as the epoch milliseconds that it would be in UTC. */
export type LocalMs = number

export type Zone = { getOffsetMs: (instantMs: number) => number }

/** A DATE or DATE-TIME value. A date is midnight in UTC_ZONE. */
export type DateValue = { localMs: LocalMs; isDate: boolean; zone: Zone }

export const UTC_ZONE = createFixedZone(0)

// Groups: year, month, day, hour, minute, second, UTC designator, UTC offset.
const DATE_VALUE_PATTERN =
  /^(\d{4})-?(0[1-9]|1[0-2])-?(\d\d)(?:[T ]([01]\d|2[0-4]):?([0-5]\d):?(\d\d)?(?:\.\d+)?|T)?(?:(Z+)|([+-]\d\d:?\d\d))?$/i
const MIN_DAYS_PER_MONTH = 28

export function createFixedZone(offsetMs: number): Zone {
  return { getOffsetMs: () => offsetMs }
}

/** `zone` applies to a time that has no UTC designator or offset. */
export function parseDateValue(text: string, zone: Zone): DateValue {
  const match = DATE_VALUE_PATTERN.exec(text.trim())
  const day = Number(match?.[3])
  const dateMs = match ? Date.UTC(Number(match[1]), Number(match[2]) - 1, day) : NaN
  if (!match || day === 0 || (day > MIN_DAYS_PER_MONTH && new Date(dateMs).getUTCDate() !== day)) {
    throw new PropertyError(`Invalid date: ${text}`)
  }
  if (match[4] === undefined) {
    return { localMs: dateMs, isDate: true, zone: UTC_ZONE }
  }
  const seconds = Number(match[4]) * 3600 + Number(match[5]) * 60 + Number(match[6] ?? 0)
  const localZone = match[8] ? createFixedZone(parseOffsetMs(match[8])!) : zone
  return {
    localMs: dateMs + seconds * SECOND_MS,
    isDate: false,
    zone: match[7] ? UTC_ZONE : localZone,
  }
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
