import { convertToTimestamp } from './localTime'

test.each([
  ['standard time', '2027-01-19', '18:30', '2027-01-20T00:30:00.000Z'],
  ['daylight saving time', '2027-07-19', '18:30', '2027-07-19T23:30:00.000Z'],
  ['a skipped time, to an hour later', '2027-03-14', '02:30', '2027-03-14T08:30:00.000Z'],
  ['a repeated time, to its first instant', '2027-11-07', '01:30', '2027-11-07T06:30:00.000Z'],
])('convertToTimestamp converts %s', (_description, date, time, expectedTimestamp) => {
  expect(convertToTimestamp(date, time, 'America/Chicago')).toBe(expectedTimestamp)
})
