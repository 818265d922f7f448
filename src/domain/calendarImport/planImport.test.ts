import { buildMeeting } from '../../../dev/seeding/records'
import {
  buildTestChanges,
  IMPORT_TIME,
  importEvents,
  listEvents,
  planTestImport,
} from '../../../test/support/calendarImports'
import { formatEvent, TEST_WINDOW } from '../../../test/support/calendars'
import { resolveMeeting } from '../meetings/meeting'
import { applyChanges } from '../records/applyChanges'
import { buildCreate, buildDelete, buildUpdate } from '../records/changes'
import { countUnreviewedChanges } from './planImport'

const DERBY = formatEvent('UID:derby', 'SUMMARY:Derby', 'DTSTART:20270306T100000', 'LOCATION:Gym')
const MOVED_DERBY = DERBY.replace('T100000', 'T090000')
const HIKE = formatEvent('UID:hike', 'SUMMARY:Hike', 'DTSTART:20270410')
const WOLF_LINK = { url: 'https://pack.example/wolf', denIds: ['Wolf'] }
const BEAR_LINK = { url: 'https://pack.example/bear', denIds: ['Bear'] }

describe('a changed event', () => {
  test('keeps its id', async () => {
    const tables = await importEvents({}, [DERBY])

    expect(listEvents(await importEvents(tables, [MOVED_DERBY]))).toMatchObject([
      { id: listEvents(tables)[0].id, start: '2027-03-06T15:00:00.000Z' },
    ])
  })

  test("keeps a leader's edits to the fields that the source did not change", async () => {
    const edits = {
      type: 'other' as const,
      denIds: ['Bear'],
      familyDetails: 'Cars',
      location: 'Hall',
    }
    const imported = await importEvents({}, [DERBY])
    const tables = applyChanges(imported, [buildUpdate('event', listEvents(imported)[0], edits)])

    expect(listEvents(await importEvents(tables, [MOVED_DERBY]))).toMatchObject([edits])
  })

  test('moves its meeting', async () => {
    const imported = await importEvents({}, [DERBY])
    const meeting = buildMeeting({ eventId: listEvents(imported)[0].id })

    const tables = await importEvents(applyChanges(imported, [buildCreate('meeting', meeting)]), [
      MOVED_DERBY,
    ])

    expect(resolveMeeting(tables, meeting, TEST_WINDOW.timeZone)?.startTime).toBe('09:00')
  })

  test('stores a regenerated UID', async () => {
    const tables = await importEvents({}, [DERBY])

    expect(
      listEvents(await importEvents(tables, [DERBY.replace('UID:derby', 'UID:new')])),
    ).toMatchObject([{ sourceUid: 'new' }])
  })
})

describe('a missing event', () => {
  async function planHikeRemoval() {
    const tables = await importEvents({}, [DERBY, HIKE])
    const plan = await planTestImport(tables, [DERBY])
    return { tables, plan, checkedIds: new Set([listEvents(tables)[1].id]) }
  }

  test('stays by default', async () => {
    const { tables } = await planHikeRemoval()

    expect(listEvents(await importEvents(tables, [DERBY]))).toHaveLength(2)
  })

  test('is deleted when checked', async () => {
    const { checkedIds, plan, tables } = await planHikeRemoval()

    expect(buildTestChanges(tables, plan, { checkedIds })).toMatchObject([{ operation: 'delete' }])
  })

  test('is canceled instead if it has responses', async () => {
    const { checkedIds, plan, tables } = await planHikeRemoval()

    expect(buildTestChanges(tables, plan, { checkedIds }, checkedIds)).toMatchObject([
      { values: { canceledAt: IMPORT_TIME, cancelReason: 'Removed' } },
    ])
  })

  test('no longer counts as unreviewed once a leader has kept it', async () => {
    const { plan, tables } = await planHikeRemoval()
    const laterPlan = await planTestImport(await importEvents(tables, [DERBY]), [DERBY])

    expect([plan, laterPlan].map(countUnreviewedChanges)).toEqual([1, 0])
  })

  test('is not proposed if it is past', async () => {
    const tables = await importEvents({}, [DERBY, HIKE.replace('20270410', '20270131')])

    expect((await planTestImport(tables, [DERBY])).removed).toEqual([])
  })

  test('is not proposed if it was skipped as unreadable', async () => {
    const tables = await importEvents({}, [DERBY, HIKE])

    expect(
      (await planTestImport(tables, [DERBY, HIKE.replace('20270410', 'TBD')])).removed,
    ).toEqual([])
  })

  test('is not proposed by an unrelated file of the same name', async () => {
    const tables = await importEvents({}, [HIKE])

    expect(await planTestImport(tables, [DERBY])).toMatchObject({ isNewSource: true, removed: [] })
  })
})

describe('a new event', () => {
  test('starts unchecked if it is private', async () => {
    expect(
      listEvents(await importEvents({}, [DERBY.replace('LOCATION:Gym', 'CLASS:PRIVATE')])),
    ).toEqual([])
  })

  test.each([
    ['a new time', MOVED_DERBY],
    ['a new UID', DERBY.replace('UID:derby', 'UID:new')],
  ])('stays unchecked after %s', async (_name, editedDerby) => {
    const tables = await importEvents({}, [DERBY], { checkedIds: new Set() })

    expect(await planTestImport(tables, [editedDerby])).toMatchObject({
      added: [],
      excluded: [{ incoming: { title: 'Derby' } }],
    })
  })

  test('restores the id of a deleted event', async () => {
    const imported = await importEvents({}, [DERBY])
    const [event] = listEvents(imported)
    const tables = applyChanges(imported, [buildDelete('event', event)])

    expect(buildTestChanges(tables, await planTestImport(tables, [DERBY]))).toMatchObject([
      { operation: 'create', recordId: event.id },
    ])
  })

  test('has a long title cut between characters', async () => {
    const tables = await importEvents({}, [HIKE.replace('Hike', '🥾'.repeat(100))])

    expect(listEvents(tables)[0].title).toBe(`${'🥾'.repeat(59)}…`)
  })
})

describe('sources', () => {
  test('an event that two dens carry appears once, for both', async () => {
    const tables = await importEvents({}, [DERBY], WOLF_LINK)

    expect(listEvents(await importEvents(tables, [DERBY], BEAR_LINK))).toMatchObject([
      { denIds: ['Wolf', 'Bear'] },
    ])
  })

  test('two links that reuse a UID keep their own events', async () => {
    const tables = await importEvents({}, [DERBY], WOLF_LINK)
    const hike = HIKE.replace('UID:hike', 'UID:derby')

    expect(listEvents(await importEvents(tables, [hike], BEAR_LINK))).toHaveLength(2)
  })

  test.each([{ name: 'Pack (1)' }, WOLF_LINK])(
    '%j continues the file that had its events',
    async (origin) => {
      const tables = await importEvents({}, [DERBY, HIKE])

      expect(await planTestImport(tables, [MOVED_DERBY, HIKE], origin)).toMatchObject({
        isNewSource: false,
        changed: [{ changedFields: ['time'] }],
      })
    },
  )
})
