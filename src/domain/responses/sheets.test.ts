import { buildEvent } from '../../../dev/seeding/records'
import { buildSheet } from '../../../dev/seeding/responses'
import type { Event, SignupSheet } from '../../generated/api'
import { buildEntries } from '../calendar/calendarEntries'
import { addPlanEffects } from '../calendar/planEffects'
import { applyChanges } from '../records/applyChanges'
import { buildCreate, buildUpdate } from '../records/changes'
import { listRecords } from '../records/tables'
import { buildSheetCreates, createSheetDraft } from './sheetDraft'
import { findOverlappingSheet, groupSheets, isSheetOpen, resolveSheets } from './sheets'
import { countMinutesUntil } from './shifts'

const TIME_ZONE = 'America/Chicago'
// From 9:00 to 12:00.
const EVENT = buildEvent({ start: '2027-03-06T15:00:00.000Z', end: '2027-03-06T18:00:00.000Z' })

function buildResolvedSheets(valueList: readonly Partial<SignupSheet>[], event: Event = EVENT) {
  const sheets = valueList.map((values) => buildSheet({ ...values, eventId: event.id }))
  return resolveSheets(sheets, () => event, TIME_ZONE)
}

test('shifts sort by time, before the sheets that have none', () => {
  const sheets = buildResolvedSheets([
    { item: 'Apples' },
    { item: 'Cleanup', startOffsetMinutes: 60 },
    { item: 'Setup', startOffsetMinutes: -30 },
  ])

  expect(sheets.map(({ item }) => item)).toEqual(['Setup', 'Cleanup', 'Apples'])
})

test('a name that starts with 8:30 sorts before one that starts with 10:00', () => {
  const sheets = buildResolvedSheets([{ item: '10:00 crew' }, { item: '8:30 crew' }])

  expect(sheets[0]?.item).toBe('8:30 crew')
})

test('a name sorts by its letters without accents', () => {
  const sheets = buildResolvedSheets([{ item: 'Bebidas' }, { item: 'Árbitros' }])

  expect(sheets.map(({ item }) => item)).toEqual(['Árbitros', 'Bebidas'])
})

test('a shift follows its event across a daylight saving change', () => {
  const event = { ...EVENT, start: '2027-03-20T14:00:00.000Z', end: '2027-03-20T17:00:00.000Z' }

  const [sheet] = buildResolvedSheets([{ startOffsetMinutes: -30 }], event)

  expect(sheet?.shift?.start).toEqual({ date: '2027-03-20', time: '08:30' })
})

test('turning on All day keeps the clock time of a shift', () => {
  const sheet = buildSheet({ eventId: EVENT.id, startOffsetMinutes: -30 })
  const tables = applyChanges({}, [buildCreate('event', EVENT), buildCreate('signupSheet', sheet)])
  const times = {
    isAllDay: true,
    start: '2027-03-06T00:00:00.000Z',
    end: '2027-03-07T00:00:00.000Z',
  }

  const change = addPlanEffects(tables, buildUpdate('event', EVENT, times), TIME_ZONE)

  const sheets = listRecords(applyChanges(tables, [change]), 'signupSheet')
  expect(buildResolvedSheets(sheets, { ...EVENT, ...times })[0]?.shift?.start.time).toBe('08:30')
})

test('only a job with several shifts gets its own group', () => {
  const sheets = buildResolvedSheets([
    { item: 'Pit crew', startOffsetMinutes: 0 },
    { item: 'Pit crew', startOffsetMinutes: 60 },
    { item: 'Setup', startOffsetMinutes: -30 },
    { item: 'Snacks' },
  ])

  expect(groupSheets(sheets)).toMatchObject([
    { item: 'Pit crew', sheets: [{ startOffsetMinutes: 0 }, { startOffsetMinutes: 60 }] },
    { item: null, sheets: [{ item: 'Setup' }, { item: 'Snacks' }] },
  ])
})

test.each([
  [59, true],
  [60, false],
  [null, false],
])('a sheet at offset %s overlaps the first hour: %s', (startOffsetMinutes, isExpected) => {
  const sheets = buildResolvedSheets([{ startOffsetMinutes: 0 }, { startOffsetMinutes }])

  expect(findOverlappingSheet(sheets[0]!, sheets) !== undefined).toBe(isExpected)
})

test('the last shift of a split takes the remainder', () => {
  const offsets = { startOffsetMinutes: -30, minutes: 150 }

  const changes = buildSheetCreates(EVENT.id, { ...createSheetDraft(), offsets, splitMinutes: 60 })

  expect(changes.map(({ values }) => values)).toMatchObject([
    { startOffsetMinutes: -30, minutes: 60 },
    { startOffsetMinutes: 30, minutes: 60 },
    { startOffsetMinutes: 90, minutes: 30 },
  ])
})

test('an end time before the start time is on the next day', () => {
  expect(countMinutesUntil({ date: '2027-03-06', time: '22:00' }, '02:00')).toBe(240)
})

test.each([
  ['a shift that starts later', 210, true],
  ['a shift that has ended', 120, false],
  ['a sheet without a time', null, false],
])("after the event's end, %s (offset %s) is open: %s", (_name, startOffsetMinutes, expected) => {
  const [sheet] = buildResolvedSheets([{ startOffsetMinutes }])
  const [entry] = buildEntries([EVENT], [], TIME_ZONE)

  expect(isSheetOpen(sheet, entry, { date: '2027-03-06', time: '12:15' })).toBe(expected)
})
