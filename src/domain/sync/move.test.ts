import { buildEvent, buildMeeting } from '../../../dev/seeding/records'
import { importEvents, listEvents, planTestImport } from '../../../test/support/calendarImports'
import { formatEvent } from '../../../test/support/calendars'
import type { Event } from '../../generated/api'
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

describe('an evening that the pack already has', () => {
  const PACK_TIMES = { start: '2027-01-15T00:30:00.000Z', end: '2027-01-15T01:30:00.000Z' }
  const LOCAL_TIMES = { start: '2027-01-14T23:30:00.000Z', end: '2027-01-15T00:30:00.000Z' }

  function buildDenTables(denId: string, values: Partial<Event>) {
    return applyChanges({}, [
      buildCreate('den', { id: denId, kindergartenYear: 2024 }),
      buildCreate('event', buildEvent({ denIds: [denId], type: 'den_meeting', ...values })),
    ])
  }

  async function movePlan(localValues: Partial<Event> = {}, packValues: Partial<Event> = {}) {
    const localTables = applyChanges(
      buildDenTables('localDen', { ...LOCAL_TIMES, id: 'localEvent', ...localValues }),
      [buildCreate('meeting', buildMeeting({ eventId: 'localEvent' }))],
    )
    const packTables = buildDenTables('packDen', { ...PACK_TIMES, id: 'packEvent', ...packValues })
    return (await moveTables(localTables, [], packTables)).packTables
  }

  test("stays one event, with the pack's title and times", async () => {
    const tables = await movePlan({ title: 'Wolf Den Meeting' }, { title: 'Wolves' })

    expect(listEvents(tables)).toMatchObject([{ ...PACK_TIMES, id: 'packEvent', title: 'Wolves' }])
  })

  test('receives the plan', async () => {
    expect(listRecords(await movePlan(), 'meeting')).toMatchObject([{ eventId: 'packEvent' }])
  })

  test('keeps the text of both events', async () => {
    const tables = await movePlan({ notes: 'Key from Sam' }, { familyDetails: 'Door 4' })

    expect(listEvents(tables)).toMatchObject([{ familyDetails: 'Door 4', notes: 'Key from Sam' }])
  })

  test("is not canceled by the phone's event", async () => {
    const tables = await movePlan({ canceledAt: '2027-01-01T00:00:00.000Z' })

    expect(listEvents(tables)).toMatchObject([{ canceledAt: null }])
  })

  test.each<[string, Partial<Event>, Partial<Event>]>([
    ['date', { start: '2027-01-15T23:30:00.000Z', end: '2027-01-16T00:30:00.000Z' }, {}],
    ['den', {}, { denIds: [] }],
    ['type', {}, { type: 'pack_night' }],
    ['title, if its type is other', { title: 'Hike', type: 'other' }, { type: 'other' }],
  ])('does not match an event with another %s', async (_name, localValues, packValues) => {
    expect(listEvents(await movePlan(localValues, packValues))).toHaveLength(2)
  })
})
