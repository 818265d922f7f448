import { normalizeCalendarUrl } from './calendarUrl'

test.each([
  ['webcal://Band.example/ical?token=A%2Fb', 'https://band.example/ical?token=A%2Fb'],
  [' pack.example/Pack 214.ics\n', 'https://pack.example/Pack%20214.ics'],
  ['file:///calendar.ics', undefined],
  ['our calendar', undefined],
])('normalizes %j to %s', (text, expected) => {
  expect(normalizeCalendarUrl(text)).toBe(expected)
})
