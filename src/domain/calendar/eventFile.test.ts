import ICAL from 'ical.js'

import { buildEvent } from '../../../dev/seeding/records'
import type { Event } from '../../generated/api'
import { buildEventFile } from './eventFile'

function buildFile(values: Partial<Event>) {
  return buildEventFile(buildEvent(values), '2027-01-01T00:00:00.000Z')
}

test('writes a timed event in UTC', () => {
  const { text } = buildFile({ start: '2027-02-06T15:00:00.000Z', end: '2027-02-06T18:00:00.000Z' })

  expect(text).toContain('DTSTART:20270206T150000Z\r\nDTEND:20270206T180000Z')
})

test('writes an all-day event as dates', () => {
  const { text } = buildFile({
    isAllDay: true,
    start: '2027-02-06T00:00:00.000Z',
    end: '2027-02-08T00:00:00.000Z',
  })

  expect(text).toContain('DTSTART;VALUE=DATE:20270206\r\nDTEND;VALUE=DATE:20270208')
})

test("omits the leaders' notes", () => {
  expect(buildFile({ notes: 'Private' }).text).not.toContain('Private')
})

test('calendar syntax in a field stays text', () => {
  const familyDetails = 'Mug; spoon, bowl\nEND:VEVENT\nBEGIN:VEVENT'

  const events = ICAL.Component.fromString(buildFile({ familyDetails }).text).getAllSubcomponents()

  expect(events.map((event) => event.getFirstPropertyValue('description'))).toEqual([familyDetails])
})

test.each([
  ['../Blue & Gold', 'blue-gold.ics'],
  ['野营', 'event.ics'],
])('names the file of "%s" %s', (title, expectedName) => {
  expect(buildFile({ title }).name).toBe(expectedName)
})
