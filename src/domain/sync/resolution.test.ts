import { buildBlock, buildEvent, buildMeeting } from '../../../dev/seeding/records'
import { applyChanges } from '../records/applyChanges'
import { buildCreate, buildUpdate } from '../records/changes'
import { buildResolution, buildResolutions } from './resolution'

const shownMeeting = buildMeeting({ notes: 'Shown' })
const tables = applyChanges({}, [buildCreate('meeting', { ...shownMeeting, notes: 'Theirs' })])

test.each([
  ['both', [{ notes: 'Theirs\n\nMine' }]],
  ['own', [{ notes: 'Mine' }]],
  ['current', []],
])('resolving a text conflict with %s saves %j', (resolution, expectedValues) => {
  const change = buildUpdate('meeting', shownMeeting, { notes: 'Mine' })

  const updates = buildResolution(tables, { change }, resolution)

  expect(updates.map(({ values }) => values)).toEqual(expectedValues)
})

test('two titles cannot both be kept', () => {
  const change = buildUpdate('meeting', shownMeeting, { title: 'Derby' })

  expect(buildResolution(tables, { change }, 'both')).toBeNull()
})

test('a bulk retry creates a meeting before its block', () => {
  const meeting = buildMeeting()
  const failures = [
    { change: buildCreate('block', buildBlock({ meetingId: meeting.id })) },
    { change: buildCreate('meeting', meeting) },
  ]

  const { changes } = buildResolutions({}, failures, 'own', 'UTC')

  expect(changes.map(({ recordType }) => recordType)).toEqual(['meeting', 'block'])
})

test('a repeated create drops an optional reference to a deleted record', () => {
  const change = buildCreate('event', buildEvent({ sourceId: buildEvent().id }))

  expect(buildResolution(tables, { change }, 'own')).toMatchObject([
    { operation: 'create', values: { sourceId: null } },
  ])
})

test('a create whose parent is deleted cannot be retried', () => {
  const change = buildCreate('block', buildBlock())

  expect(buildResolution(tables, { change }, 'own')).toBeNull()
})
