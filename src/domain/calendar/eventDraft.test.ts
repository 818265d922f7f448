import { createEventDraft, getDefaultDate, moveToFuture } from './eventDraft'

test.each([
  ['09:00', '2027-05-31'],
  ['18:15', '2027-05-31'],
  ['18:16', '2027-06-01'],
  ['21:00', '2027-06-01'],
])('at %s on May 31, a start at 18:30 defaults to %s', (time, expectedDate) => {
  expect(getDefaultDate({ date: '2027-05-31', time }, '18:30')).toBe(expectedDate)
})

test.each([
  ['2027-01-05', '2027-06-01'],
  ['2027-05-31', '2027-06-01'],
  ['2027-06-08', '2027-06-08'],
])('at 21:00 on May 31, an event drafted for %s is proposed for %s', (date, expectedDate) => {
  const draft = moveToFuture(createEventDraft(date), { date: '2027-05-31', time: '21:00' })

  expect(draft).toEqual(createEventDraft(expectedDate))
})
