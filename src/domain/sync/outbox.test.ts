import { buildEvent, buildMeeting } from '../../../dev/seeding/records'
import { MAX_BATCH_SIZE } from '../limits'
import { buildCreate, buildUpdate } from '../records/changes'
import { calculateBatchSize } from './outbox'
import { EMPTY_REPLICA, enqueueChanges } from './replica'

const meeting = buildMeeting({ notes: 'A' })
const firstEdit = buildUpdate('meeting', meeting, { notes: 'AB' })
const secondEdit = buildUpdate('meeting', { ...meeting, notes: 'AB' }, { notes: 'ABC' })

test('merged updates keep the earliest base value', () => {
  const { outbox } = enqueueChanges(EMPTY_REPLICA, [firstEdit, secondEdit])

  expect(outbox).toMatchObject([{ values: { notes: 'ABC' }, baseValues: { notes: 'A' } }])
})

test('an update from a stale form does not replace a queued value', () => {
  const staleEdit = buildUpdate('meeting', meeting, { notes: 'AX' })

  expect(enqueueChanges(EMPTY_REPLICA, [firstEdit, staleEdit]).outbox).toHaveLength(2)
})

test('an update does not merge into a batch', () => {
  const replica = { ...EMPTY_REPLICA, outbox: [firstEdit], batches: [{ id: 'batch', size: 1 }] }

  expect(enqueueChanges(replica, [secondEdit]).outbox).toEqual([firstEdit, secondEdit])
})

test('unpublishing cancels an unsent publish', () => {
  const publishedAt = '2027-01-08T12:00:00.000Z'

  const { outbox } = enqueueChanges(EMPTY_REPLICA, [
    buildUpdate('meeting', meeting, { publishedAt }),
    buildCreate('meeting', buildMeeting()),
    buildUpdate('meeting', { ...meeting, publishedAt }, { publishedAt: null }),
  ])

  expect(outbox.map(({ values }) => values.publishedAt)).not.toContain(publishedAt)
})

test('a batch is limited to 500 changes', () => {
  expect(calculateBatchSize(Array(501).fill(firstEdit))).toBe(500)
})

test('a batch is limited to 1 MB', () => {
  const outbox = Array(500).fill(buildUpdate('meeting', meeting, { notes: '語'.repeat(10_000) }))

  const batch = outbox.slice(0, calculateBatchSize(outbox))

  expect(new TextEncoder().encode(JSON.stringify(batch)).length).toBeLessThan(1_000_000)
})

test("a batch does not end between a new event and its draft's publish", () => {
  const event = buildEvent()
  const publish = buildUpdate('meeting', meeting, { eventId: event.id, publishedAt: event.start })
  const earlierChanges = Array(MAX_BATCH_SIZE - 1).fill(firstEdit)

  const size = calculateBatchSize([...earlierChanges, buildCreate('event', event), publish])

  expect(size).toBe(earlierChanges.length)
})
