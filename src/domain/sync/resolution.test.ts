import { buildBlock, buildEvent, buildMeeting } from '../../../dev/seeding/records'
import { applyChanges } from '../records/applyChanges'
import { buildCreate, buildDelete, buildUpdate } from '../records/changes'
import { buildResolution, canRetryChange } from './resolution'

const shownMeeting = buildMeeting({ notes: 'Shown' })
const tables = applyChanges({}, [buildCreate('meeting', { ...shownMeeting, notes: 'Theirs' })])

test.each([
  ['both', { notes: 'Theirs\n\nMine', title: 'Derby' }],
  ['typed', { notes: 'Mine', title: 'Derby' }],
  ['current', { title: 'Derby' }],
])('resolving a text conflict with %s saves %j', (resolution, expectedValues) => {
  const change = buildUpdate('meeting', shownMeeting, { notes: 'Mine', title: 'Derby' })

  const [update] = buildResolution(tables, { change, reason: 'text_conflict' }, resolution)

  expect(update.values).toEqual(expectedValues)
})

test('a repeated delete carries the current text', () => {
  const change = buildDelete({}, 'meeting', shownMeeting)

  expect(buildResolution(tables, { change, reason: 'delete_conflict' }, 'typed')).toMatchObject([
    { operation: 'delete', baseText: { notes: 'Theirs' } },
  ])
})

test('a repeated create drops its link to a deleted event', () => {
  const change = buildCreate('meeting', buildMeeting({ eventId: buildEvent().id }))

  expect(buildResolution(tables, { change, reason: 'invalid' }, 'typed')).toMatchObject([
    { operation: 'create', values: { eventId: null } },
  ])
})

test('a create whose parent is deleted cannot be retried', () => {
  expect(canRetryChange(tables, buildCreate('block', buildBlock()))).toBe(false)
})
