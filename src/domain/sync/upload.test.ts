import { buildEvent, buildMeeting } from '../../../dev/seeding/records'
import { importEvents, listEvents, planTestImport } from '../../../test/support/calendarImports'
import { formatEvent } from '../../../test/support/calendars'
import { applyChanges } from '../records/applyChanges'
import { buildCreate } from '../records/changes'
import { listRecords } from '../records/tables'
import { buildUpload } from './upload'

const CAMPOUT = formatEvent('UID:a', 'SUMMARY:Campout', 'DTSTART:20270410')

async function buildLocalCampout() {
  let tables = await importEvents({}, [CAMPOUT], { scopeId: 'local' })
  const eventId = listEvents(tables)[0].id
  tables = applyChanges(tables, [
    buildCreate('campout', { id: eventId, eventId }),
    buildCreate('gearItem', { id: '01', campoutEventId: eventId }),
    buildCreate('meeting', buildMeeting({ eventId })),
  ])
  return { eventId, tables }
}

function uploadTables(tables, withheldIds: string[] = []) {
  const { changes, remainingTables } = buildUpload(
    tables,
    { id: 'pack', timeZone: 'America/Chicago' },
    new Set(withheldIds),
  )
  return { packTables: applyChanges({}, changes), remainingTables }
}

test('an imported event gets the ids that an import into the pack derives', async () => {
  const { packTables } = uploadTables((await buildLocalCampout()).tables)

  expect(listEvents(packTables)).toEqual(listEvents(await importEvents({}, [CAMPOUT])))
})

test('references follow the new id of an imported event', async () => {
  const { packTables } = uploadTables((await buildLocalCampout()).tables)
  const eventId = listEvents(packTables)[0].id

  expect(listRecords(packTables, 'campout')).toMatchObject([{ id: eventId, eventId }])
  expect(listRecords(packTables, 'gearItem')).toMatchObject([{ campoutEventId: eventId }])
  expect(listRecords(packTables, 'meeting')).toMatchObject([{ eventId }])
})

test('an event that a leader typed keeps its id', () => {
  const event = buildEvent()
  const tables = applyChanges({}, [buildCreate('event', event)])

  expect(listEvents(uploadTables(tables).packTables)).toEqual([event])
})

test('a withheld event stays on the phone with its descendants', async () => {
  const { eventId, tables } = await buildLocalCampout()

  const { packTables, remainingTables } = uploadTables(tables, [eventId])

  expect(Object.keys(packTables)).toEqual(['calendarSource', 'meeting'])
  expect(Object.keys(remainingTables)).toEqual(['event', 'campout', 'gearItem'])
})

test('the meeting of a withheld event takes its title and date', async () => {
  const { eventId, tables } = await buildLocalCampout()

  const { packTables } = uploadTables(tables, [eventId])

  expect(listRecords(packTables, 'meeting')).toMatchObject([
    { date: '2027-04-10', title: 'Campout' },
  ])
})

test('a withheld event stays unchecked on a re-import into the pack', async () => {
  const { eventId, tables } = await buildLocalCampout()

  const plan = await planTestImport(uploadTables(tables, [eventId]).packTables, [CAMPOUT])

  expect(plan).toMatchObject({ added: [], excluded: [{ incoming: { title: 'Campout' } }] })
})
