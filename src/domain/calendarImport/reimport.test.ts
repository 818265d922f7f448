import { buildEvent } from '../../../dev/seeding/records'
import {
  buildTestChanges,
  IMPORT_TIME,
  importEvents,
  listEvents,
  planTestImport,
} from '../../../test/support/calendarImports'
import { formatEvent } from '../../../test/support/calendars'
import { buildEventRestore } from '../calendar/eventEdits'
import { applyChanges } from '../records/applyChanges'
import { buildCreate, buildUpdate } from '../records/changes'
import { countUnreviewedChanges } from './planImport'

const DERBY = formatEvent(
  'UID:derby@pack.example',
  'SUMMARY:Derby',
  'DTSTART:20270306T100000',
  'LOCATION:Gym',
)
const CANCELED_DERBY = DERBY.replace('LOCATION:Gym', 'STATUS:CANCELLED')
const HIKE = formatEvent('UID:hike', 'SUMMARY:Hike', 'DTSTART:20270410')

function formatSeries(uid: string, start: string, count: number, title = 'Den Meeting') {
  const rule = `RRULE:FREQ=WEEKLY;COUNT=${count}`
  return formatEvent(`UID:${uid}`, `SUMMARY:${title}`, `DTSTART:${start}`, rule)
}

function listIds(tables) {
  return listEvents(tables).map(({ id }) => id)
}

describe('events keep their ids, and so their RSVPs, after the source', () => {
  const series = formatSeries('wolf', '20270302T183000', 4)

  test.each([
    [
      'split a series',
      [series],
      [formatSeries('wolf', '20270302T183000', 2), formatSeries('later', '20270316T180000', 2)],
    ],
    ['changed the weekday of a series', [series], [formatSeries('wolf', '20270304T183000', 4)]],
    [
      'regenerated UIDs and moved a time',
      [DERBY, HIKE],
      [DERBY.replace('T10', 'T09'), HIKE].map((event) => event.replace('UID:', 'UID:new-')),
    ],
  ])('%s', async (_name, before, after) => {
    const tables = await importEvents({}, before)

    expect(listIds(await importEvents(tables, after))).toEqual(listIds(tables))
  })
})

test.each(['Pack', 'Grand Prix'])(
  'a one-event file named %s with a new title and date changes its event',
  async (name) => {
    const tables = await importEvents({}, [DERBY])
    const edited = DERBY.replace('SUMMARY:Derby', 'SUMMARY:Grand Prix').replace('0306', '0313')

    expect(await planTestImport(tables, [edited], { name })).toMatchObject({
      added: [],
      changed: [{ changedFields: ['title', 'time'] }],
      possibleSources: [],
    })
  },
)

describe('an event that a leader entered', () => {
  const START = '2027-03-06T16:00:00.000Z'

  function enterDerby(values = {}) {
    const event = buildEvent({ title: 'derby', start: START, end: START, location: '', ...values })
    return applyChanges({}, [buildCreate('event', event)])
  }

  test("gains the source's location", async () => {
    expect(listEvents(await importEvents(enterDerby(), [DERBY]))).toMatchObject([
      { location: 'Gym' },
    ])
  })

  test('keeps its own location', async () => {
    const tables = await importEvents(enterDerby({ location: 'Door 4' }), [DERBY])

    expect(listEvents(tables)).toMatchObject([{ location: 'Door 4' }])
  })

  test("takes the source's time on the same day", async () => {
    const tables = await importEvents(enterDerby({ start: '2027-03-06T15:00:00.000Z' }), [DERBY])

    expect(listEvents(tables)).toMatchObject([{ start: START }])
  })

  test("gains a new source's dens", async () => {
    const tables = await importEvents(enterDerby({ denIds: ['Wolf'] }), [DERBY], {
      denIds: ['Bear'],
    })

    expect(listEvents(tables).map(({ denIds }) => new Set(denIds))).toEqual([
      new Set(['Wolf', 'Bear']),
    ])
  })

  test("does not match an event of another den's saved source", async () => {
    const link = { url: 'https://pack.example/bear', denIds: ['Bear'] }
    const tables = await importEvents(enterDerby({ denIds: ['Wolf'] }), [HIKE], link)

    expect((await planTestImport(tables, [DERBY, HIKE], link)).added).toHaveLength(1)
  })
})

describe("two dens' files with one name and one pack event", () => {
  const WOLF_FILE = [DERBY, formatSeries('wolf', '20270302T183000', 1)]
  const BEAR_FILE = [DERBY, formatSeries('bear', '20270304T183000', 1)]

  test.each([
    ['one title', BEAR_FILE],
    ['different titles', [DERBY, formatSeries('bear', '20270304T183000', 1, 'Bears')]],
  ])('raise a question if their meetings have %s', async (_name, bearFile) => {
    const tables = await importEvents({}, WOLF_FILE, { denIds: ['Wolf'] })

    expect((await planTestImport(tables, bearFile)).possibleSources).toMatchObject([
      { denIds: ['Wolf'] },
    ])
  })

  test('keep their own dens once the leader says that they differ', async () => {
    const wolfTables = await importEvents({}, WOLF_FILE, { denIds: ['Wolf'] })

    const tables = await importEvents(wolfTables, BEAR_FILE, {
      chosenSourceId: null,
      denIds: ['Bear'],
    })

    expect(listEvents(tables).map(({ denIds }) => [...denIds].sort())).toEqual([
      ['Wolf'],
      ['Bear'],
      ['Bear', 'Wolf'],
    ])
  })

  test('are one source once the leader says so', async () => {
    const tables = await importEvents({}, WOLF_FILE, { denIds: ['Wolf'] })
    const chosenSourceId = listEvents(tables)[0].sourceId

    expect(await planTestImport(tables, [DERBY, HIKE], { chosenSourceId })).toMatchObject({
      isNewSource: false,
      possibleSources: [],
    })
  })

  test("a den's own file with a moved meeting raises no question", async () => {
    const tables = await importEvents({}, WOLF_FILE, { denIds: ['Wolf'] })
    const movedFile = [DERBY, formatSeries('wolf', '20270303T183000', 1)]

    expect((await planTestImport(tables, movedFile)).possibleSources).toEqual([])
  })
})

describe('an event that its source canceled', () => {
  test.each([
    ['the whole calendar', [CANCELED_DERBY, HIKE], {}],
    ['a file of its own', [CANCELED_DERBY], { name: 'Cancellation' }],
  ])('is canceled by default, by %s', async (_name, events, origin) => {
    const tables = await importEvents(await importEvents({}, [DERBY, HIKE]), events, origin)

    expect(listEvents(tables)).toMatchObject([{ canceledAt: IMPORT_TIME }, { canceledAt: null }])
  })

  test('is canceled alone in its series', async () => {
    const series = formatSeries('wolf', '20270302T183000', 2)
    const override = formatEvent('UID:wolf', 'RECURRENCE-ID:20270309T183000', 'STATUS:CANCELLED')

    const tables = await importEvents(await importEvents({}, [series]), [series, override])

    expect(listEvents(tables)).toMatchObject([{ canceledAt: null }, { canceledAt: IMPORT_TIME }])
  })

  test('is canceled although a leader kept it while it was missing', async () => {
    const keptTables = await importEvents(await importEvents({}, [DERBY, HIKE]), [HIKE])

    const tables = await importEvents(keptTables, [CANCELED_DERBY, HIKE])

    expect(listEvents(tables)[0].canceledAt).toBe(IMPORT_TIME)
  })

  test('stays on in later imports once a leader has unchecked it', async () => {
    const imported = await importEvents({}, [DERBY])
    const tables = await importEvents(imported, [CANCELED_DERBY], { checkedIds: new Set() })

    expect(listEvents(await importEvents(tables, [CANCELED_DERBY]))[0].canceledAt).toBeNull()
  })

  test('stays on if the source created it again', async () => {
    const newDerby = DERBY.replace('UID:', 'UID:new-')

    const tables = await importEvents(await importEvents({}, [DERBY]), [CANCELED_DERBY, newDerby])

    expect(listEvents(tables)).toMatchObject([{ canceledAt: null }])
  })

  test('counts as a change to review', async () => {
    const plan = await planTestImport(await importEvents({}, [DERBY]), [CANCELED_DERBY])

    expect(countUnreviewedChanges(plan)).toBe(1)
  })
})

describe('a canceled event that is in its source', () => {
  async function removeAnsweredDerby() {
    const tables = await importEvents({}, [DERBY, HIKE])
    const checkedIds = new Set([listEvents(tables)[0].id])
    const plan = await planTestImport(tables, [HIKE])
    const changes = buildTestChanges(tables, plan, { checkedIds }, checkedIds)
    return { checkedIds, tables: applyChanges(tables, changes) }
  }

  test('is offered for restoring if an import canceled it', async () => {
    const { tables } = await removeAnsweredDerby()

    expect((await planTestImport(tables, [DERBY, HIKE])).restorable).toMatchObject([
      { title: 'Derby' },
    ])
  })

  test('is restored when checked', async () => {
    const { checkedIds, tables } = await removeAnsweredDerby()

    const [derby] = listEvents(await importEvents(tables, [DERBY, HIKE], { checkedIds }))

    expect(derby).toMatchObject({ canceledAt: null, cancelReason: '' })
  })

  test('is not offered if a leader restored it and then canceled it', async () => {
    const { tables } = await removeAnsweredDerby()
    const restored = applyChanges(tables, [buildEventRestore(listEvents(tables)[0])])
    const canceled = applyChanges(restored, [
      buildUpdate('event', listEvents(restored)[0], { canceledAt: IMPORT_TIME }),
    ])

    expect((await planTestImport(canceled, [DERBY, HIKE])).restorable).toEqual([])
  })

  test('is offered if a leader canceled it and the source rescheduled it', async () => {
    const formatDerby = (date: string) =>
      formatEvent('UID:derby', 'SUMMARY:Derby', `DTSTART:${date}T160000Z`)
    const imported = await importEvents({}, [formatDerby('20270306')])
    const tables = applyChanges(imported, [
      buildUpdate('event', listEvents(imported)[0], { canceledAt: IMPORT_TIME }),
    ])

    expect((await planTestImport(tables, [formatDerby('20270320')])).restorable).toHaveLength(1)
  })

  test('is not offered if a leader canceled it', async () => {
    const imported = await importEvents({}, [DERBY])
    const cancellation = { canceledAt: IMPORT_TIME, cancelReason: 'Snow' }
    const tables = applyChanges(imported, [
      buildUpdate('event', listEvents(imported)[0], cancellation),
    ])

    expect((await planTestImport(tables, [DERBY])).restorable).toEqual([])
  })
})
