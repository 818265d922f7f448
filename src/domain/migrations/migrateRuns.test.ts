import { buildBlock } from '../../../dev/seeding/records'
import { buildRun } from '../../../dev/seeding/runs'
import { buildMigrationSet } from '../../../test/support/migrations'
import { migrateRuns } from './migrateRuns'

// server/denlight/meetings/tests/test_meeting_run_migration.py has the same times.
const PLANNED_START = '2027-01-20T00:30:00.000Z'
const COMPLETED_AT = '2027-01-20T01:10:00.000Z'

const meeting = { id: 'meeting', date: '2027-01-19', startTime: '18:30' }
const flags = buildBlock({ meetingId: meeting.id, minutes: 5, title: 'Flags' })
const relay = buildBlock({ meetingId: meeting.id, minutes: 20, order: 1 })

function migratePlan({ actualSeconds = null, completedAt = null }, overrides = {}) {
  const records = {
    block: [
      { ...relay, actualSeconds },
      { ...flags, actualSeconds: null },
    ],
    meeting: [{ ...meeting, completedAt }],
  }
  return migrateRuns(buildMigrationSet({ records, ...overrides }))
}

test('block times become a run that ends when the meeting was completed', () => {
  const { records } = migratePlan({ actualSeconds: 1260, completedAt: COMPLETED_AT })

  expect(records.meetingRun).toMatchObject([
    {
      startedAt: '2027-01-20T00:49:00.000Z',
      endedAt: COMPLETED_AT,
      blocks: [
        { title: 'Flags', minutes: 5, elapsedMs: 0 },
        { title: 'Relay', minutes: 20, elapsedMs: 1_260_000 },
      ],
    },
  ])
})

test('the run of a meeting that is not done starts as planned', () => {
  expect(migratePlan({ actualSeconds: 1260 }).records.meetingRun[0].startedAt).toBe(PLANNED_START)
})

test('an untimed meeting gets no run', () => {
  expect(migratePlan({ completedAt: COMPLETED_AT }).records.meetingRun).toEqual([])
})

test('times that the server has are not sent again', () => {
  expect(migratePlan({ actualSeconds: 1260 }, { isReplica: true }).outbox).toEqual([])
})

test('times in the outbox are sent as a run, after the queued changes', () => {
  const update = { operation: 'update' }
  const outbox = [
    { ...update, recordType: 'block', recordId: relay.id, values: { actualSeconds: 1260 } },
    {
      ...update,
      recordType: 'meeting',
      recordId: meeting.id,
      values: { completedAt: COMPLETED_AT },
    },
  ]

  expect(migratePlan({}, { isReplica: true, outbox }).outbox).toEqual([
    { ...outbox[0], values: {} },
    outbox[1],
    {
      operation: 'create',
      recordType: 'meetingRun',
      recordId: meeting.id,
      values: expect.objectContaining({ endedAt: COMPLETED_AT }),
    },
  ])
})

describe('a timer in progress', () => {
  const overrides = { isReplica: true, unfinishedRun: buildRun([flags], PLANNED_START) }

  test('is sent as an unfinished run of the whole plan', () => {
    expect(migratePlan({}, overrides).outbox).toMatchObject([
      { values: { endedAt: null, blocks: [{ title: 'Flags' }, { title: 'Relay' }] } },
    ])
  })

  test('does not replace the times of a finished meeting', () => {
    const times = { actualSeconds: 1260, completedAt: COMPLETED_AT }

    expect(migratePlan(times, overrides).outbox).toEqual([])
  })
})
