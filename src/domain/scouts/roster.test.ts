import { buildScout } from '../../../dev/seeding/records'
import { matchRoster } from './matchRoster'
import { getInitial } from './names'
import { groupScoutsByDen, normalizeScout } from './roster'

const AVA = { firstName: 'Ava', lastInitial: 'R', den: 'Wolf' }

function listStatuses(drafts, scouts) {
  return matchRoster(drafts, scouts).map(({ status }) => status)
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

test('normalizes a typed scout', () => {
  const draft = { firstName: ' Ava ', lastInitial: 'r', den: 'wolf ' }

  expect(normalizeScout(draft, ['Wolf'])).toEqual(AVA)
})

test('orders dens by rank, with the empty den last', () => {
  const scouts = ['', 'Dragons', 'Bear', 'Lion'].map((den) => buildScout({ den }))

  expect(groupScoutsByDen(scouts).map(({ den }) => den)).toEqual(['Lion', 'Bear', 'Dragons', ''])
})

test.each(['wolves', 'Wolves.', 'Ｗｏｌｆ', 'Wolf Den 3', ''])(
  'matches an existing Wolf to the den "%s"',
  (den) => {
    expect(listStatuses([{ ...AVA, den }], [buildScout(AVA)])).toEqual(['existing'])
  },
)

test('a second scout with the same name and initial is new', () => {
  expect(listStatuses([AVA, AVA], [buildScout(AVA)])).toEqual(['existing', 'new'])
})

test('the same name in another den is ambiguous', () => {
  expect(listStatuses([{ ...AVA, den: 'Bear' }], [buildScout(AVA)])).toEqual(['otherDen'])
})

test('a match in the same den has priority over an earlier row', () => {
  const drafts = [{ ...AVA, den: 'Bear' }, AVA]

  expect(listStatuses(drafts, [buildScout(AVA)])).toEqual(['new', 'existing'])
})
