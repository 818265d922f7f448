import * as fc from 'fast-check'

import { buildBlock, buildMeeting } from '../../../dev/seeding/records'
import { compareMeetings, sortMeetings } from '../meetings/meeting'
import { applyChanges } from './applyChanges'
import { buildCreate, buildDelete, buildUpdate } from './changes'
import { createSortedView } from './createSortedView'
import { listRecords } from './tables'

// The ids share a first byte, so that the records share a bucket.
const meetings = Array.from({ length: 6 }, (_value, index) => buildMeeting({ id: `00-${index}` }))
const meetingArbitrary = fc.constantFrom(...meetings)
const changeArbitrary = fc.oneof(
  meetingArbitrary.map((meeting) => buildCreate('meeting', meeting)),
  meetingArbitrary.map((meeting) => buildDelete('meeting', meeting)),
  meetingArbitrary.map(({ id }) => buildCreate('block', buildBlock({ id, meetingId: id }))),
  fc
    .tuple(meetingArbitrary, fc.constantFrom('09:00', '19:00', '20:00'))
    .map(([meeting, startTime]) => buildUpdate('meeting', meeting, { startTime })),
)
const changesArbitrary = fc.array(changeArbitrary, { maxLength: 30, size: 'max' })
const PARAMETERS = { seed: 1 }

test('applying changes together equals applying them one at a time', async () => {
  const property = fc.asyncProperty(changesArbitrary, async (changes) => {
    const expectedTables = changes.reduce((tables, change) => applyChanges(tables, [change]), {})

    expect(applyChanges({}, changes)).toEqual(expectedTables)
  })
  await fc.assert(property, PARAMETERS)
})

test('applying changes leaves the input tables unchanged', async () => {
  const property = fc.asyncProperty(changesArbitrary, changesArbitrary, async (first, second) => {
    const tables = applyChanges({}, first)

    applyChanges(tables, second)

    expect(tables).toEqual(applyChanges({}, first))
  })
  await fc.assert(property, PARAMETERS)
})

test('a sorted view equals a full sort after every edit', async () => {
  const property = fc.asyncProperty(fc.array(changesArbitrary), async (edits) => {
    const listMeetings = createSortedView((readRecords) => readRecords('meeting'), compareMeetings)
    let tables = {}
    for (const changes of edits) {
      tables = applyChanges(tables, changes)

      expect(listMeetings(tables)).toEqual(sortMeetings(listRecords(tables, 'meeting')))
    }
  })
  await fc.assert(property, PARAMETERS)
})

test('a sorted view keeps its array when another table changes', () => {
  const listMeetings = createSortedView((readRecords) => readRecords('meeting'), compareMeetings)
  const tables = applyChanges({}, [buildCreate('meeting', meetings[0])])
  const meetingsBefore = listMeetings(tables)

  const editedTables = applyChanges(tables, [buildCreate('block', buildBlock())])

  expect(listMeetings(editedTables)).toBe(meetingsBefore)
})
