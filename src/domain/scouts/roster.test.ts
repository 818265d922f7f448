import { buildRosterScout, resolveRows } from '../../../test/support/dens'
import { parseRosterCsv } from '../csv/parseRosterCsv'
import { matchRoster } from './matchRoster'
import { findShorterFirstName, getInitial } from './names'
import { groupScoutsByDen, normalizeScout } from './roster'

const AVA = { firstName: 'Ava', lastInitial: 'R', den: 'Wolf' }

function listStatuses(drafts, scouts) {
  return matchRoster(resolveRows(drafts, scouts), scouts).map(({ status }) => status)
}

test.each([
  ['e\u0301', 'É'],
  ['ж', 'Ж'],
  ['ß', 'S'],
  ['李', '李'],
  ["'t Hart", 'T'],
  ['7', ''],
])('the initial of %s is "%s"', (lastName, expected) => {
  expect(getInitial(lastName)).toBe(expected)
})

test('trims the name and uppercases the initial', () => {
  const draft = { firstName: ' Ava ', lastInitial: 'r', denId: null }

  expect(normalizeScout(draft)).toMatchObject({ firstName: 'Ava', lastInitial: 'R' })
})

test('orders dens by rank, with the empty den last', () => {
  const scouts = ['', 'Dragons', 'Bear', 'Lion'].map((den) => buildRosterScout({ den }))

  expect(groupScoutsByDen(scouts).map(({ den }) => den?.rank ?? den?.label)).toEqual([
    'lion',
    'bear',
    'Dragons',
    undefined,
  ])
})

test.each(['wolves', 'Wolves.', 'Ｗｏｌｆ', 'Wolf Den 3', ''])(
  'matches an existing Wolf to the den "%s"',
  (den) => {
    expect(listStatuses([{ ...AVA, den }], [buildRosterScout(AVA)])).toEqual(['existing'])
  },
)

test('a second scout with the same name and initial is new', () => {
  expect(listStatuses([AVA, AVA], [buildRosterScout(AVA)])).toEqual(['existing', 'new'])
})

test('the same name in another den is ambiguous', () => {
  expect(listStatuses([{ ...AVA, den: 'Bear' }], [buildRosterScout(AVA)])).toEqual(['otherDen'])
})

test('a match in the same den has priority over an earlier row', () => {
  const drafts = [{ ...AVA, den: 'Bear' }, AVA]

  expect(listStatuses(drafts, [buildRosterScout(AVA)])).toEqual(['new', 'existing'])
})

test('the same name in the other den of a rank is ambiguous', () => {
  const scout = buildRosterScout({ ...AVA, den: 'Wolf 3' })

  expect(listStatuses([{ ...AVA, den: 'Wolf Den 7' }], [scout])).toEqual(['otherDen'])
})

test.each([
  ['a longer first name', { firstName: 'Avalon' }, 'similarName'],
  [
    'a second first name with that initial',
    { firstName: 'Ava Rose', lastInitial: 'O' },
    'similarName',
  ],
  ['that nickname', { firstName: 'Genevieve', otherNames: [AVA] }, 'existing'],
  ['another initial', { lastInitial: 'S' }, 'new'],
])('beside Ava R., a scout with %s has the expected status', (_description, values, expected) => {
  expect(listStatuses([{ ...AVA, ...values }], [buildRosterScout(AVA)])).toEqual([expected])
})

test.each([
  ['Ava Rookwood', 'R', 'Ava'],
  ['Rookwood, Ava', 'R', 'Ava'],
  ['Mary Kate Olsen', 'O', 'Mary Kate'],
  ['Mary Kate', 'O', undefined],
  ['Rose', 'R', undefined],
])(
  'the first name "%s" with the initial %s is shortened to %s',
  (firstName, lastInitial, expected) => {
    expect(findShorterFirstName({ firstName, lastInitial })).toBe(expected)
  },
)

test('a den number column separates two dens of one rank', () => {
  const text = 'Name,Den Type,Den Number\nAva R,Wolf,3\nBen K,Wolf,7\nCora M,Bear,4'

  expect(parseRosterCsv(text).map(({ den }) => den)).toEqual(['Wolf 3', 'Wolf 7', 'Bear'])
})
