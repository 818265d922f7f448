import { getDefaultDate } from './eventDraft'

test.each([
  ['09:00', '2027-05-31'],
  ['18:15', '2027-05-31'],
  ['18:16', '2027-06-01'],
  ['21:00', '2027-06-01'],
])('at %s on May 31, a start at 18:30 defaults to %s', (time, expectedDate) => {
  expect(getDefaultDate({ date: '2027-05-31', time }, '18:30')).toBe(expectedDate)
})
