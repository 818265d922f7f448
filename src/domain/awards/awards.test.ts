import { buildRosterScout, resolveRows } from '../../../test/support/dens'
import { parseAwardCsv } from '../csv/parseAwardCsv'
import { normalizeAwardName, suggestAwards } from './awardNames'
import { matchRecipients } from './matchRecipients'
import { planAwardImport } from './planAwardImport'

const liam = buildRosterScout({ firstName: 'Liam', lastInitial: 'T', den: 'Wolf' })

function listMatches(lines, scouts) {
  const rows = parseAwardCsv(['Name,Den,Award', ...lines].join('\n'))
  return matchRecipients(resolveRows(rows, scouts), scouts, []).map(({ match }) => match)
}

test.each([
  ['Bobcat (AOL) Adventure', 'Bobcat'],
  ['webelos walkabout pin', 'Webelos Walkabout'],
  ['ＢＯＢＣＡＴ.', 'Bobcat'],
  ['Tiger Roar', "Tiger's Roar"],
  ['Arrow of Light Rank Emblem', 'Arrow of Light Badge'],
  ['Derby pin', 'Derby pin'],
])('normalizes %s to %s', (name, expected) => {
  expect(normalizeAwardName(name)).toBe(expected)
})

test('suggests only the adventures of a rank', () => {
  expect(suggestAwards(['bear'], 'paws')).toEqual(['Paws for Action'])
})

test("keeps the rank that an award's name states", () => {
  const rows = resolveRows(parseAwardCsv('Name,Award\nLiam T,Bobcat (Tiger) Adventure'), [liam])

  expect(planAwardImport(matchRecipients(rows, [liam], []), [], 'meeting')).toMatchObject([
    { award: 'Bobcat', statedRank: 'tiger' },
  ])
})

test.each([
  ['Mary Kate Olsen', 'Mary Kate', 'O'],
  ['Mary Kate Olsen', 'Mary', 'K'],
  ['Tobin James Farrow', 'Tobin', 'F'],
  ['Maximilian (Milo) Stone', 'Milo', 'S'],
])('%s matches the roster scout %s %s', (name, firstName, lastInitial) => {
  const scout = buildRosterScout({ firstName, lastInitial })

  expect(listMatches([`${name},Wolf,Bobcat`], [scout])).toEqual([scout])
})

test.each([
  ['"Olsen, Mary Kate"', 'Mary', 'K'],
  ['Benjamin Kettleby', 'Ben', 'K'],
])('%s is ambiguous beside the roster scout %s %s', (name, firstName, lastInitial) => {
  const scout = buildRosterScout({ firstName, lastInitial })

  expect(listMatches([`${name},Wolf,Bobcat`], [scout])).toEqual([undefined])
})

test('an initial that fits two new scouts is ambiguous', () => {
  const lines = ['Ivy Lane,,Bobcat', 'Ivy Lowe,,Bobcat', 'Ivy L.,,Footsteps']

  expect(listMatches(lines, [])).toEqual(['new', 'new', undefined])
})

test('a lone name among whole names is not added without a choice', () => {
  expect(listMatches(['Ivy Lane,,Bobcat', 'Kettleby,,Bobcat'], [])).toEqual(['new', undefined])
})

test('names that may be "Last, First" match the roster, but are not added without a choice', () => {
  const rows = resolveRows(parseAwardCsv('Award,Scouts\nBobcat,"Tarn, Liam"'), [liam])

  expect(matchRecipients(rows, [liam], []).map(({ match }) => match)).toEqual([undefined, liam])
})

test('the den selects between two scouts with the same name', () => {
  const bear = buildRosterScout({ firstName: 'Liam', lastInitial: 'T', den: 'Bear' })

  expect(listMatches(['Liam Tarn,wolves,Bobcat'], [bear, liam])).toEqual([liam])
})

test('two roster scouts with the same name and den are ambiguous', () => {
  const otherLiam = { ...liam, id: buildRosterScout().id }

  expect(listMatches(['Liam Tarn,Wolf,Bobcat'], [liam, otherLiam])).toEqual([undefined])
})

test('two recipients that fit one roster scout are ambiguous', () => {
  const lines = ['Liam Tarn,Wolf,Bobcat', 'Liam Thorn,Wolf,Bobcat']

  expect(listMatches(lines, [liam])).toEqual([undefined, undefined])
})

test('a roster scout in another den is ambiguous', () => {
  expect(listMatches(['Liam Tarn,Bear,Bobcat'], [liam])).toEqual([undefined])
})
