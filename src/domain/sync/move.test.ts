import { buildEvent, buildMeeting } from '../../../dev/seeding/records'
import { importEvents, listEvents, planTestImport } from '../../../test/support/calendarImports'
import { formatEvent } from '../../../test/support/calendars'
import { applyChanges } from '../records/applyChanges'
import { buildCreate } from '../records/changes'
import { listRecords } from '../records/tables'
import { buildMove, removeMovedRecords } from './move'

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

async function moveTables(tables, withheldIds: string[] = [], packTables = {}) {
  const pack = { id: 'pack', timeZone: 'America/Chicago' }
  const move = await buildMove(tables, packTables, pack, new Set(withheldIds))
  return {
    packTables: applyChanges(packTables, move.packChanges),
    remainingTables: removeMovedRecords(applyChanges(tables, move.localChanges), move.pendingMove),
  }
}

test('an imported event gets the ids that an import into the pack derives', async () => {
  const { packTables } = await moveTables((await buildLocalCampout()).tables)

  expect(listEvents(packTables)).toEqual(listEvents(await importEvents({}, [CAMPOUT])))
})

test('references follow the new id of an imported event', async () => {
  const { packTables } = await moveTables((await buildLocalCampout()).tables)
  const eventId = listEvents(packTables)[0].id

  expect(listRecords(packTables, 'campout')).toMatchObject([{ id: eventId, eventId }])
  expect(listRecords(packTables, 'gearItem')).toMatchObject([{ campoutEventId: eventId }])
  expect(listRecords(packTables, 'meeting')).toMatchObject([{ eventId }])
})

test('a record gets a new id, because another pack may hold the old one', async () => {
  const event = buildEvent()

  const [movedEvent] = listEvents(
    (await moveTables(applyChanges({}, [buildCreate('event', event)]))).packTables,
  )

  expect(movedEvent).toEqual({ ...event, id: expect.not.stringMatching(event.id) })
})

test('moving a record twice creates it once', async () => {
  const tables = applyChanges({}, [buildCreate('event', buildEvent())])

  const { packTables } = await moveTables(tables, [], (await moveTables(tables)).packTables)

  expect(listEvents(packTables)).toHaveLength(1)
})

test('a withheld event stays on the phone with its descendants', async () => {
  const { eventId, tables } = await buildLocalCampout()

  const { packTables, remainingTables } = await moveTables(tables, [eventId])

  expect(Object.keys(packTables)).toEqual(['calendarSource', 'meeting'])
  expect(Object.keys(remainingTables)).toEqual(['event', 'campout', 'gearItem'])
})

test('a withheld event stays unchecked on a re-import into the pack', async () => {
  const { eventId, tables } = await buildLocalCampout()

  const plan = await planTestImport((await moveTables(tables, [eventId])).packTables, [CAMPOUT])

  expect(plan).toMatchObject({ added: [], excluded: [{ incoming: { title: 'Campout' } }] })
})
