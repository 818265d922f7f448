import { buildBlock, buildEvent, buildMeeting, buildScout } from '../../../dev/seeding/records'
import { applyChanges } from '../records/applyChanges'
import { buildCreate } from '../records/changes'
import { buildFailedChange } from './failedChange'
import { listFailureRows } from './failureRows'

const event = buildEvent()
const meeting = buildMeeting({ eventId: event.id })
const eventCreate = buildCreate('event', event)
const blockCreate = buildCreate('block', buildBlock({ meetingId: meeting.id }))
const tables = applyChanges({}, [eventCreate, buildCreate('meeting', meeting)])

function listRowKinds(changes) {
  const failures = changes.map((change) => buildFailedChange(tables, change, 'invalid'))
  return listFailureRows(failures).map(({ kind }) => kind)
}

test("groups a block with its meeting's event", () => {
  expect(listRowKinds([blockCreate, eventCreate])).toEqual(['group', 'failure', 'failure'])
})

test('adds a row for the pack above several groups', () => {
  const kinds = listRowKinds([eventCreate, buildCreate('scout', buildScout())])

  expect(kinds).toEqual(['pack', 'group', 'failure', 'group', 'failure'])
})
