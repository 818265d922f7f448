import { importEvents, listEvents } from '../../../test/support/calendarImports'
import { formatEvent } from '../../../test/support/calendars'
import { applyChanges } from '../records/applyChanges'
import { buildEventDeletes } from './buildEventDeletes'

test.each(['20270309T183000', '20270309'])(
  'a re-import does not restore a deleted event that starts at %s',
  async (start) => {
    const calendar = [
      formatEvent('UID:a', 'SUMMARY:Committee', `DTSTART:${start}`),
      formatEvent('UID:b', 'SUMMARY:Hike', 'DTSTART:20270410T090000'),
    ]
    const importedTables = await importEvents({}, calendar)
    const deletes = buildEventDeletes(importedTables, listEvents(importedTables).slice(0, 1))

    const tables = await importEvents(applyChanges(importedTables, deletes), calendar)

    expect(listEvents(tables).map(({ title }) => title)).toEqual(['Hike'])
  },
)
