import { v4 as createUuid } from 'uuid'

import { buildChecklistColumn } from '../../../dev/seeding/checklists'
import { buildEventOn } from '../../../dev/seeding/packYear'
import { buildAwardItem, buildBlock, buildMeeting, buildScout } from '../../../dev/seeding/records'
import { buildSheet } from '../../../dev/seeding/responses'
import { buildTrip } from '../../../test/support/campouts'
import type { RecordType } from '../../generated/api'
import { applyChanges } from '../records/applyChanges'
import { buildCreate } from '../records/changes'
import { deriveId } from '../records/deriveId'
import { REFERENCES } from '../records/references'
import { RECORD_TYPES } from '../records/types'
import { getCopyRules } from './copyRules'
import { buildEventCopy } from './eventCopy'
import { convertToDraft } from './eventDraft'
import { type LocalEventTimes, moveToDate } from './eventTimes'

// Daylight saving starts there on 2027-03-14, between the source and its copy.
const PACK = { id: 'pack', timeZone: 'America/Chicago' }
const COPY_ID = createUuid()
const TIMESTAMP = '2027-03-01T12:00:00.000Z'

const { campout, event, gear } = buildTrip(
  1,
  buildEventOn('2027-03-06', {
    canceledAt: TIMESTAMP,
    cancelReason: 'Snow',
    packingList: ['Flashlight'],
    question: 'Tent or cabin?',
    replyByDays: 5,
    sourceUid: 'uid',
  }),
)
const scout = buildScout()
const meeting = buildMeeting({
  absentScoutIds: [scout.id],
  completedAt: TIMESTAMP,
  eventId: event.id,
  expectedScoutIds: [scout.id],
  publishedAt: TIMESTAMP,
  startOffsetMinutes: 30,
  title: 'Campfire',
})
const checklist = { id: createUuid(), eventId: event.id }
const tables = applyChanges({}, [
  buildCreate('event', event),
  buildCreate('signupSheet', buildSheet({ eventId: event.id, startOffsetMinutes: 15 })),
  buildCreate('campout', {
    ...campout,
    depart: '2027-03-06T23:00:00.000Z',
    readinessChecks: ['baloo'],
  }),
  buildCreate('gearItem', { ...gear[0]!, packed: true }),
  buildCreate('scout', scout),
  buildCreate('meeting', meeting),
  buildCreate('block', buildBlock({ meetingId: meeting.id, presenter: 'Maria' })),
  buildCreate('awardItem', buildAwardItem({ meetingId: meeting.id, scoutId: scout.id })),
  buildCreate('checklist', checklist),
  buildCreate(
    'checklistColumn',
    buildChecklistColumn({ checkedHouseholdIds: [createUuid()], checklistId: checklist.id }),
  ),
])

function copyEvent(times: Partial<LocalEventTimes> = {}) {
  const sourceDraft = convertToDraft(event, PACK.timeZone)
  const draft = {
    ...sourceDraft,
    times: { ...moveToDate(sourceDraft.times, '2027-04-10'), ...times },
  }
  return buildEventCopy(
    tables,
    { draft, id: COPY_ID, seriesFrequency: 'unspecified', seriesId: null, source: event },
    PACK,
  )
}

function getCopy(recordType: RecordType, changes = copyEvent()) {
  const { recordId, values } = changes.find((change) => change.recordType === recordType)!
  return { ...values, id: recordId }
}

test('every copied type other than the event has one parent that is copied', () => {
  const isCopied = (type: RecordType) => Object.keys(getCopyRules(type)).length > 0
  const childTypes = REFERENCES.filter(
    ({ field, from, to }) => getCopyRules(from)[field] === 'parent' && isCopied(to),
  ).map(({ from }) => from)

  expect(['event', ...childTypes].sort()).toEqual(RECORD_TYPES.filter(isCopied).sort())
})

test('keeps the packing list, the question and the reply-by date', () => {
  expect(getCopy('event')).toMatchObject({
    packingList: ['Flashlight'],
    question: 'Tent or cabin?',
    replyByDays: 5,
  })
})

test('is neither canceled nor imported', () => {
  expect(getCopy('event')).toMatchObject({ canceledAt: null, cancelReason: '', sourceUid: '' })
})

test('keeps sheets with their times', () => {
  expect(getCopy('signupSheet')).toMatchObject({
    eventId: COPY_ID,
    item: 'Snacks',
    startOffsetMinutes: 15,
  })
})

test('keeps a plan as a draft without attendance', () => {
  expect(getCopy('meeting')).toMatchObject({
    absentScoutIds: [],
    completedAt: null,
    eventId: COPY_ID,
    expectedScoutIds: [],
    publishedAt: null,
    title: 'Campfire',
  })
})

test('keeps blocks without their presenters', () => {
  expect(getCopy('block')).toMatchObject({
    meetingId: getCopy('meeting').id,
    presenter: '',
    title: 'Relay',
  })
})

test('omits awards', () => {
  expect(copyEvent().map(({ recordType }) => recordType)).not.toContain('awardItem')
})

test('keeps gear, unassigned and unpacked', () => {
  expect(getCopy('gearItem')).toMatchObject({
    assignee: '',
    campoutEventId: COPY_ID,
    name: gear[0]!.name,
    packed: false,
  })
})

test('keeps the tour plan without drivers or checks', () => {
  expect(getCopy('campout')).toMatchObject({
    drivers: [],
    emergencyContactRole: 'Committee chair',
    id: COPY_ID,
    readinessChecks: [],
  })
})

test('keeps the clock time of the departure across daylight saving', () => {
  expect(getCopy('campout')).toMatchObject({ depart: '2027-04-10T22:00:00.000Z' })
})

test('keeps checklist columns without their checks', () => {
  expect(getCopy('checklistColumn')).toMatchObject({
    checkedHouseholdIds: [],
    checklistId: getCopy('checklist').id,
    name: 'Fee',
  })
})

test('gives the checklist the id that adding one to the new event derives', () => {
  expect(getCopy('checklist').id).toBe(deriveId(PACK.id, 'checklist', COPY_ID))
})

test("keeps a plan's clock time if the copy is made all-day", () => {
  expect(getCopy('meeting', copyEvent({ isAllDay: true }))).toMatchObject({
    startOffsetMinutes: 19 * 60,
  })
})
