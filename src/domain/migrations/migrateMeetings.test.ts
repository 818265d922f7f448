import { buildEvent } from '../../../dev/seeding/records'
import { buildMigrationSet } from '../../../test/support/migrations'
import { indexVisibleRecords } from './indexRecords'
import { migrateMeetings } from './migrateMeetings'

// 18:30 on January 19 in Chicago.
const START = '2027-01-20T00:30:00.000Z'
const NEXT_WEEK_START = '2027-01-27T00:30:00.000Z'
// The database migration's test derives the same id.
const DERIVED_EVENT_ID = '147dd7a6-9b7d-5a1f-adf4-5eb7d21f4f7c'
const event = buildEvent({
  end: '2027-01-20T01:30:00.000Z',
  location: 'Gym',
  start: START,
  title: 'Derby',
})
const meeting = {
  id: '7d1b6c0e-2a4f-4e8b-9c3d-5f6a7b8c9d0e',
  eventId: event.id,
  title: 'Derby',
  date: '2027-01-19',
  startTime: '18:30',
  notes: '',
  publishedAt: null,
}
const PUBLISHED_WITHOUT_EVENT = { eventId: null, publishedAt: START }

function buildChange(operation, recordType, { id }, values?) {
  return { operation, recordType, recordId: id, values }
}

function migrateReplica(meetingValues, overrides = {}) {
  const records = { event: [event], meeting: [{ ...meeting, ...meetingValues }] }
  const set = migrateMeetings(buildMigrationSet({ isReplica: true, records, ...overrides }))
  const events = indexVisibleRecords(set, 'event')
  return {
    ...set,
    derivedEvent: events.get(DERIVED_EVENT_ID),
    meeting: indexVisibleRecords(set, 'meeting').get(meeting.id),
  }
}

describe('a stored meeting', () => {
  test('that agrees with its event stores no title or start', () => {
    expect(migrateReplica({}).meeting).toMatchObject({
      date: null,
      startOffsetMinutes: 0,
      title: '',
    })
  })

  test('that disagrees with its event keeps its title and start', () => {
    const result = migrateReplica({ startTime: '19:00', title: 'Finals' })

    expect(result.meeting).toMatchObject({ startOffsetMinutes: 30, title: 'Finals' })
  })

  test('that is published without an event gets the one that the server derives', () => {
    const { derivedEvent } = migrateReplica(PUBLISHED_WITHOUT_EVENT)

    expect(derivedEvent).toMatchObject({ end: START, start: START, title: 'Derby' })
  })

  test('that is published on a later day gets a copy of its event', () => {
    const { derivedEvent } = migrateReplica({ date: '2027-01-26', publishedAt: START })

    expect(derivedEvent).toMatchObject({ location: 'Gym', start: NEXT_WEEK_START })
  })

  test('adds nothing to the outbox', () => {
    expect(migrateReplica(PUBLISHED_WITHOUT_EVENT).outbox).toEqual([])
  })

  test.each([true, false])(
    "keeps its date if its event's delete awaits Undo (isReplica: %s)",
    (isReplica) => {
      const undoableChanges = [buildChange('delete', 'event', event)]

      const result = migrateReplica({}, { isReplica, undoableChanges })

      expect(result.meeting).toMatchObject({ date: '2027-01-19', eventId: null, title: 'Derby' })
    },
  )
})

describe('a queued', () => {
  const move = buildChange('update', 'meeting', meeting, { date: '2027-01-26' })

  test('move of a meeting and its event moves the meeting once', () => {
    const times = { end: NEXT_WEEK_START, start: NEXT_WEEK_START }

    const result = migrateReplica(
      {},
      { outbox: [move, buildChange('update', 'event', event, times)] },
    )

    expect(result.meeting).toMatchObject({ eventId: event.id, startOffsetMinutes: 0 })
  })

  test('move of a published meeting without an event moves its new event', () => {
    const { derivedEvent } = migrateReplica(PUBLISHED_WITHOUT_EVENT, { outbox: [move] })

    expect(derivedEvent.start).toBe(NEXT_WEEK_START)
  })

  test('move does not overwrite the title', () => {
    const { outbox } = migrateReplica({}, { outbox: [move] })

    expect(outbox.flatMap(({ values }) => Object.keys(values))).not.toContain('title')
  })

  test('publication keeps its index and its other fields, and is completed after its event', () => {
    const change = buildChange('update', 'meeting', meeting, { notes: 'Rope', publishedAt: START })

    expect(migrateReplica({ eventId: null }, { outbox: [change] }).outbox).toMatchObject([
      { recordId: meeting.id, values: { notes: 'Rope' } },
      { operation: 'create', recordId: DERIVED_EVENT_ID },
      { recordId: meeting.id, values: { eventId: DERIVED_EVENT_ID, publishedAt: START } },
    ])
  })

  test('create ends on its event', () => {
    const outbox = [buildChange('create', 'meeting', meeting, meeting)]

    const result = migrateReplica({}, { outbox, records: { event: [event] } })

    expect(result.meeting).toMatchObject({ date: null, eventId: event.id, title: '' })
  })

  test('delete of a published meeting also deletes its new event', () => {
    const outbox = [buildChange('delete', 'meeting', meeting)]

    expect(migrateReplica(PUBLISHED_WITHOUT_EVENT, { outbox }).derivedEvent).toBeUndefined()
  })
})

test('a failed change of the start time becomes an offset', () => {
  const change = buildChange('update', 'meeting', meeting, { notes: 'Rope', startTime: '19:00' })

  const [failure] = migrateReplica({}, { failures: [{ change }] }).failures

  expect(failure.change.values).toMatchObject({
    notes: 'Rope',
    startOffsetMinutes: 30,
    startTime: null,
  })
})
