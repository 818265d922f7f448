import { buildRosterScout, resolveRows } from '../../../test/support/dens'
import { normalizeAwardName, suggestAwards } from './awardNames'
import { matchRecipients } from './matchRecipients'
import { parseAwardCsv } from './parseAwardCsv'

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

test('an advancement export gives only approved awards that are not yet awarded', () => {
  const text = [
    'First Name,Last Name,Advancement Type,Advancement,Approved,Awarded',
    'Liam,T,Adventure,Council Fire,True,False',
    'Liam,T,Adventure Requirement,Council Fire #1,True,False',
    'Liam,T,Adventure,Footsteps,0,0',
    'Liam,T,Adventure,Bobcat,1,1',
  ].join('\n')

  expect(parseAwardCsv(text).map(({ award }) => award)).toEqual(['Council Fire'])
})

test('reports the numbers of incomplete rows', () => {
  const onIncompleteRow = jest.fn()

  parseAwardCsv('Name,Award\nLiam T,Bobcat\n\n,Footsteps\nAva R,', onIncompleteRow)

  expect(onIncompleteRow.mock.calls).toEqual([[4], [5]])
})

test.each([
  ['one scout when the den is entered once', 'Liam T.,,Footsteps', [0, 0]],
  ['two scouts when the dens differ', 'Liam T,Bear,Footsteps', [0, 1]],
])('rows with the same name and initial are %s', (_description, line, expected) => {
  const rows = parseAwardCsv(`Name,Den,Award\nLiam T,Wolf,Bobcat\n${line}`)

  expect(rows.map(({ recipientIndex }) => recipientIndex)).toEqual(expected)
})

test('rejects a file without an award column', () => {
  expect(() => parseAwardCsv('Name,Den\nLiam T,Wolf')).toThrow('code noAwardColumn')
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
