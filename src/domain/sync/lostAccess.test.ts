import { buildBlock, buildEvent, buildMeeting, buildScout } from '../../../dev/seeding/records'
import { applyChanges } from '../records/applyChanges'
import { buildRecord } from '../records/buildRecord'
import { buildCreate, buildDelete, buildUpdate } from '../records/changes'
import { buildFailedChange } from './failedChange'
import { redactFailedChanges } from './lostAccess'
import { buildResolution } from './resolution'

const NOW = '2027-01-09T12:00:00.000Z'
const event = buildEvent({ notes: 'Private note' })
const draft = buildMeeting({ notes: '', title: 'Private draft' })
const block = buildBlock({ meetingId: draft.id, title: 'Private block' })
const scout = buildScout({ firstName: 'Private' })
const campout = buildRecord('campout', {
  drivers: ['Private driver', 'Sam'],
  eventId: event.id,
  id: event.id,
})
const tables = applyChanges({}, [
  buildCreate('event', event),
  buildCreate('campout', campout),
  buildCreate('meeting', draft),
  buildCreate('block', block),
  buildCreate('scout', scout),
])

function redactChanges(...changes) {
  return redactFailedChanges(
    changes.map((change) => buildFailedChange(tables, change, 'access_lost')),
    tables,
  )
}

describe.each([
  ['cancel', buildUpdate('event', event, { canceledAt: NOW })],
  ['restore', buildUpdate('event', { ...event, canceledAt: NOW }, { canceledAt: null })],
  ['reschedule', buildUpdate('event', event, { start: NOW })],
  ['publish', buildUpdate('meeting', draft, { eventId: event.id, publishedAt: NOW, title: '' })],
  ['unpublish', buildUpdate('meeting', { ...draft, publishedAt: NOW }, { publishedAt: null })],
  ['attendance', buildUpdate('meeting', draft, { absentScoutIds: [scout.id] })],
  ['reorder', buildUpdate('block', block, { order: 7 })],
  ['create', buildCreate('checklist', { eventId: event.id, id: 'checklist' })],
  ['delete', buildDelete('scout', scout)],
  ['update', buildUpdate('event', event, { seriesId: 'series' })],
])('the action %s', (action, change) => {
  test('is summarized', () => {
    expect(redactChanges(change)).toMatchObject([{ summary: { actions: [action], fields: [] } }])
  })

  test('retains no leader data', () => {
    expect(JSON.stringify(redactChanges(change))).not.toContain('Private')
  })
})

test('a field without an action is summarized by its name', () => {
  const [{ summary }] = redactChanges(buildUpdate('block', block, { minutes: 33 }))

  expect(summary).toEqual({ actions: [], fields: ['minutes'] })
})

test('removing a list item does not retain the other items', () => {
  const change = buildUpdate('campout', campout, { drivers: ['Private driver'] })

  expect(JSON.stringify(redactChanges(change))).not.toContain('Private')
})

test('adding a list item retains only that item', () => {
  const change = buildUpdate('campout', campout, { drivers: [...campout.drivers, 'Lee'] })

  expect(redactChanges(change)).toMatchObject([{ change: { values: { drivers: ['Lee'] } } }])
})

test('a redacted list cannot replace the stored one after access returns', () => {
  const change = buildUpdate('campout', campout, { drivers: [...campout.drivers, 'Lee'] })

  expect(buildResolution(tables, redactChanges(change)[0], 'own')).toBeNull()
})

test("a list item's removal beside the user's own text is summarized", () => {
  const values = { destination: 'Lake', drivers: ['Private driver'] }

  const [ownText, removal] = redactChanges(buildUpdate('campout', campout, values))

  expect(ownText.change.values).toEqual({ destination: 'Lake' })
  expect(removal.summary).toEqual({ actions: [], fields: ['drivers'] })
})

test('a copy of a stored record is summarized', () => {
  const copy = buildCreate('block', { ...block, id: 'copy' })

  expect(redactChanges(copy)).toMatchObject([{ summary: { actions: ['create'] } }])
})

test('a copy with a new title does not retain the copied notes', () => {
  const [{ change }] = redactChanges(buildCreate('event', { ...event, id: 'copy', title: 'Hike' }))

  expect(change.values).toMatchObject({ notes: '', title: 'Hike' })
})

test("the unsent event of a published draft does not retain the draft's title", () => {
  const change = buildCreate('event', buildEvent({ title: draft.title }))

  expect(JSON.stringify(redactChanges(change))).not.toContain('Private')
})

test('an edit that the user reverted is omitted', () => {
  const edit = buildUpdate('block', block, { minutes: 33 })
  const revert = buildUpdate('block', { ...block, minutes: 33 }, { minutes: block.minutes })

  expect(redactChanges(edit, revert)).toEqual([])
})

test('only the last version of continued typing is retained', () => {
  const firstEdit = buildUpdate('meeting', draft, { notes: 'A' })
  const secondEdit = buildUpdate('meeting', { ...draft, notes: 'A' }, { notes: 'AB' })

  expect(redactChanges(firstEdit, secondEdit)).toMatchObject([
    { change: { values: { notes: 'AB' } } },
  ])
})

test('a second loss of access keeps the earlier summary of the same record', () => {
  const earlier = redactChanges(buildUpdate('event', event, { canceledAt: NOW }))
  const later = buildFailedChange(tables, buildUpdate('event', event, { start: NOW }), 'invalid')

  expect(redactFailedChanges([...earlier, later], tables)).toMatchObject([
    { summary: { actions: ['cancel'] } },
    { summary: { actions: ['reschedule'] } },
  ])
})
