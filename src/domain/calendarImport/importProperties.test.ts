import * as fc from 'fast-check'

import {
  buildTestChanges,
  importEvents,
  listEvents,
  planTestImport,
} from '../../../test/support/calendarImports'
import { formatEvent } from '../../../test/support/calendars'
import { applyChanges } from '../records/applyChanges'

const PARAMETERS = { numRuns: 200, seed: 214 }

// Few choices per property, so that UIDs, titles and times collide often.
const eventArbitrary = fc
  .tuple(
    fc.constantFrom('', 'UID:a', 'UID:b', 'UID:c@calendar.pack.example'),
    fc.constantFrom('', 'SUMMARY:Den', 'SUMMARY:Hike', `SUMMARY:${'Long '.repeat(40)}`),
    fc.constantFrom(
      'DTSTART:20270101',
      'DTSTART:20270309',
      'DTSTART:20270309T183000',
      'DTSTART:20261229T003000Z',
      'DTSTART;TZID=Asia/Tokyo:20271231T230000',
    ),
    fc.constantFrom('', 'DURATION:PT1H', 'DTEND:20270310T120000'),
    fc.constantFrom(
      '',
      '',
      'RRULE:FREQ=WEEKLY;COUNT=3',
      'RRULE:FREQ=HOURLY;COUNT=2',
      'RECURRENCE-ID:20270316T183000',
    ),
    fc.constantFrom(
      '',
      '',
      'LOCATION:Gym',
      'DESCRIPTION:<b>Boots</b>',
      'CLASS:PRIVATE',
      'STATUS:CANCELLED',
      'EXDATE:20270323',
    ),
  )
  .map((lines) => formatEvent(...lines))
const calendarArbitrary = fc.array(eventArbitrary, { maxLength: 10 })
const originArbitrary = fc.constantFrom({ url: '' }, { url: 'https://pack.example/feed' })

test('importing a calendar twice changes nothing', async () => {
  const property = fc.asyncProperty(
    calendarArbitrary,
    originArbitrary,
    async (calendar, origin) => {
      const tables = await importEvents({}, calendar, origin)

      expect(buildTestChanges(tables, await planTestImport(tables, calendar, origin))).toEqual([])
    },
  )

  await fc.assert(property, PARAMETERS)
})

test('importing a calendar twice after another calendar changes no event', async () => {
  const importArbitrary = fc.tuple(calendarArbitrary, originArbitrary)
  const property = fc.asyncProperty(importArbitrary, importArbitrary, async (earlier, later) => {
    const tables = await importEvents(await importEvents({}, ...earlier), ...later)

    expect(listEvents(await importEvents(tables, ...later))).toEqual(listEvents(tables))
  })

  await fc.assert(property, PARAMETERS)
})

test('two leaders who import one calendar at once make no duplicates', async () => {
  const property = fc.asyncProperty(
    calendarArbitrary,
    originArbitrary,
    async (calendar, origin) => {
      const tables = await importEvents({}, calendar, origin)
      const concurrentChanges = buildTestChanges({}, await planTestImport({}, calendar, origin))

      expect(applyChanges(tables, concurrentChanges)).toEqual(tables)
    },
  )

  await fc.assert(property, PARAMETERS)
})
