import { buildMeeting } from '../../../dev/seeding/records'
import { buildChangePage } from '../../../test/support/changePages'
import { applyChanges } from '../records/applyChanges'
import { buildCreate, buildUpdate } from '../records/changes'
import { listRecords } from '../records/tables'
import { commitPull } from './commitPull'
import { EMPTY_REPLICA, getVisibleTables } from './replica'

const meeting = buildMeeting({ notes: 'Synced' })
const notesEdit = buildUpdate('meeting', meeting, { notes: 'Pushed' })
const titleEdit = buildUpdate('meeting', meeting, { title: 'Derby' })
const idleReplica = {
  ...EMPTY_REPLICA,
  tables: applyChanges({}, [buildCreate('meeting', meeting)]),
  revision: 1,
  revisionToken: 'token',
}
const pushingReplica = {
  ...idleReplica,
  outbox: [notesEdit, titleEdit],
  batches: [{ id: 'batch', size: 1 }],
}

function pullMeetings(replica, meetings, { isRestored = false, rejections = [] } = {}) {
  const pages = [buildChangePage({ meeting: meetings }, isRestored)]
  return commitPull(replica, { pages, rejections })
}

test('removes only the pushed batch from the outbox', () => {
  expect(pullMeetings(pushingReplica, []).replica).toMatchObject({
    batches: [],
    outbox: [titleEdit],
  })
})

test('shows unsent edits over the pulled rows', () => {
  const { replica } = pullMeetings(pushingReplica, [{ ...meeting, startTime: '19:00' }])

  expect(listRecords(getVisibleTables(replica), 'meeting')).toMatchObject([
    { startTime: '19:00', title: 'Derby' },
  ])
})

test('removes a record that has a tombstone', () => {
  const tombstones = [{ recordType: 'meeting', recordId: meeting.id }]
  const pages = [{ ...buildChangePage({}), tombstones }]

  const { replica } = commitPull(idleReplica, { pages, rejections: [] })

  expect(listRecords(replica.tables, 'meeting')).toEqual([])
})

test('keeps the batch if its push got no response', () => {
  expect(pullMeetings(pushingReplica, [], { rejections: null }).replica).toMatchObject({
    batches: pushingReplica.batches,
    outbox: pushingReplica.outbox,
  })
})

test('lists each conflicting field as its own failure', () => {
  const edit = buildUpdate('meeting', meeting, { title: 'Derby', notes: 'Mine' })
  const rejections = [{ index: 0, reason: 'field_conflict', fieldNames: ['title', 'notes'] }]

  const { failedChanges } = pullMeetings({ ...pushingReplica, outbox: [edit] }, [], { rejections })

  expect(failedChanges.map(({ change }) => change.values)).toEqual([
    { title: 'Derby' },
    { notes: 'Mine' },
  ])
})

test('a replica with no token replaces its rows and lists no loss', () => {
  const { failedChanges, replica } = pullMeetings({ ...idleReplica, revisionToken: null }, [])

  expect([listRecords(replica.tables, 'meeting'), failedChanges]).toEqual([[], []])
})

describe('after a database restore', () => {
  test('replaces the rows', () => {
    const olderMeeting = buildMeeting()

    const { replica } = pullMeetings(idleReplica, [olderMeeting], { isRestored: true })

    expect(listRecords(replica.tables, 'meeting')).toEqual([olderMeeting])
  })

  test('lists a missing record', () => {
    expect(pullMeetings(idleReplica, [], { isRestored: true }).failedChanges).toMatchObject([
      { change: buildCreate('meeting', meeting), reason: 'server_restored' },
    ])
  })

  test('lists text that differs', () => {
    const { failedChanges } = pullMeetings(idleReplica, [{ ...meeting, notes: 'Old' }], {
      isRestored: true,
    })

    expect(failedChanges).toMatchObject([{ change: { values: { notes: 'Synced' } } }])
  })

  test('lists the text of a batch that was accepted just before the restore', () => {
    expect(
      pullMeetings(pushingReplica, [meeting], { isRestored: true }).failedChanges,
    ).toMatchObject([{ change: { values: { notes: 'Pushed' } } }])
  })

  test('lists nothing for a batch that the restored database accepted', () => {
    const meetings = [{ ...meeting, notes: 'Pushed' }]

    expect(pullMeetings(pushingReplica, meetings, { isRestored: true }).failedChanges).toEqual([])
  })
})
