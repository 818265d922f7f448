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
  syncEpoch: 'original',
}
const pushingReplica = {
  ...idleReplica,
  outbox: [notesEdit, titleEdit],
  batch: { id: 'batch', size: 1 },
}

function pullMeetings(replica, meetings, syncEpoch = 'original', rejections = []) {
  const pages = [buildChangePage({ meeting: meetings }, syncEpoch)]
  return commitPull(replica, { pages, rejections })
}

test('removes only the answered batch from the outbox', () => {
  expect(pullMeetings(pushingReplica, []).replica).toMatchObject({
    batch: null,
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
  const pages = [{ ...buildChangePage({}, 'original'), tombstones }]

  const { replica } = commitPull(idleReplica, { pages, rejections: [] })

  expect(listRecords(replica.tables, 'meeting')).toEqual([])
})

test('lists a rejected change as failed', () => {
  const rejections = [{ index: 0, reason: 'text_conflict' }]

  expect(pullMeetings(pushingReplica, [], 'original', rejections).failedChanges).toMatchObject([
    { change: notesEdit, reason: 'text_conflict' },
  ])
})

describe('after a database restore', () => {
  test('replaces the rows', () => {
    const olderMeeting = buildMeeting()

    const { replica } = pullMeetings(idleReplica, [olderMeeting], 'restored')

    expect(listRecords(replica.tables, 'meeting')).toEqual([olderMeeting])
  })

  test('lists a missing record', () => {
    expect(pullMeetings(idleReplica, [], 'restored').failedChanges).toMatchObject([
      { change: buildCreate('meeting', meeting), reason: 'server_restored' },
    ])
  })

  test('lists text that differs', () => {
    const { failedChanges } = pullMeetings(idleReplica, [{ ...meeting, notes: 'Old' }], 'restored')

    expect(failedChanges).toMatchObject([{ change: { values: { notes: 'Synced' } } }])
  })

  test('lists the text of a batch that was accepted just before the restore', () => {
    expect(pullMeetings(pushingReplica, [meeting], 'restored').failedChanges).toMatchObject([
      { change: { values: { notes: 'Pushed' } } },
    ])
  })

  test('lists nothing for a batch that the restored database accepted', () => {
    const meetings = [{ ...meeting, notes: 'Pushed' }]

    expect(pullMeetings(pushingReplica, meetings, 'restored').failedChanges).toEqual([])
  })
})
