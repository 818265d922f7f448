import { buildMeeting } from '../../../dev/seeding/records'
import { buildUpdate } from '../records/changes'
import { appendFailures } from './failures'

const meeting = buildMeeting()

function buildNotesEdit(shownNotes: string, notes: string) {
  return buildUpdate('meeting', { ...meeting, notes: shownNotes }, { notes })
}

function listFailedNotes(changes) {
  const failedChanges = changes.map((change) => ({
    change,
    label: '',
    packId: 'pack',
    reason: 'field_conflict',
  }))
  return appendFailures([], failedChanges).map(({ change }) => change.values.notes)
}

test('continued typing makes one failure', () => {
  expect(listFailedNotes([buildNotesEdit('', 'A'), buildNotesEdit('A', 'AB')])).toEqual(['AB'])
})

test('an edit that started from other text makes a second failure', () => {
  expect(listFailedNotes([buildNotesEdit('', 'A'), buildNotesEdit('X', 'XY')])).toEqual(['A', 'XY'])
})
