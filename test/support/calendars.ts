import type { ImportWindow } from '../../src/domain/calendar/parsing/types'

export const TEST_WINDOW: ImportWindow = {
  timeZone: 'America/Chicago',
  windowStart: '2027-01-01',
  windowEnd: '2028-01-01',
}

export function formatComponent(name: string, ...lines: string[]): string {
  return [`BEGIN:${name}`, ...lines, `END:${name}`].join('\r\n')
}

export function formatEvent(...lines: string[]): string {
  return formatComponent('VEVENT', ...lines)
}

export function formatCalendar(...lines: string[]): string {
  return formatComponent('VCALENDAR', 'VERSION:2.0', ...lines)
}

export function encodeCalendar(...lines: string[]): Uint8Array {
  return new TextEncoder().encode(formatCalendar(...lines))
}

/** A VTIMEZONE with the rules of US Central time. */
export function formatCentralZone(tzid: string, firstYear = 1970): string {
  return formatComponent(
    'VTIMEZONE',
    `TZID:${tzid}`,
    formatComponent(
      'DAYLIGHT',
      `DTSTART:${firstYear}0308T020000`,
      'TZOFFSETFROM:-0600',
      'TZOFFSETTO:-0500',
      'RRULE:FREQ=YEARLY;BYMONTH=3;BYDAY=2SU',
    ),
    formatComponent(
      'STANDARD',
      `DTSTART:${firstYear}1101T020000`,
      'TZOFFSETFROM:-0500',
      'TZOFFSETTO:-0600',
      'RRULE:FREQ=YEARLY;BYMONTH=11;BYDAY=1SU',
    ),
  )
}
