import ICAL from 'ical.js'

import { buildEvent } from '../../../dev/seeding/records'
import table from '../../../test/fixtures/calendar-events.json'
import type { Event } from '../../generated/api'
import { buildEventFile } from './eventFile'

function buildFile(values: Partial<Event>, createdAt = '2027-01-01T00:00:00.000Z') {
  return buildEventFile(buildEvent({ ...table.defaults, ...values }), createdAt)
}

function parseEvent({ text }) {
  return ICAL.Component.fromString(text).getFirstSubcomponent('vevent')!
}

// The server's writer is tested against the same table.
test.each(table.cases)('writes $name', ({ event, expectedLines, omittedProperty }) => {
  const file = buildFile(event)

  const names = parseEvent(file)
    .getAllProperties()
    .map(({ name }) => name.toUpperCase())
  expect(file.text.split('\r\n')).toEqual(expect.arrayContaining(expectedLines))
  expect(names.sort()).toEqual(table.properties.filter((name) => name !== omittedProperty))
})

test('a later file has a higher SEQUENCE', () => {
  const [earlier, later] = [buildFile({}), buildFile({}, '2027-01-01T00:00:01.000Z')].map((file) =>
    Number(parseEvent(file).getFirstPropertyValue('sequence')),
  )

  expect(later).toBeGreaterThan(earlier)
})

test('a canceled event has STATUS:CANCELLED', () => {
  expect(buildFile({ canceledAt: '2027-01-01T00:00:00.000Z' }).text).toContain('STATUS:CANCELLED')
})

test("omits the leaders' notes", () => {
  expect(buildFile({ notes: 'Private' }).text).not.toContain('Private')
})

test.each([
  ['../Blue & Gold', 'blue-gold.ics'],
  ['野营', 'event.ics'],
])('names the file of "%s" %s', (title, expectedName) => {
  expect(buildFile({ title }).name).toBe(expectedName)
})
