import { SAFETY_REFERENCE } from './safetyReference'
import { buildSearchIndex, searchSections } from './searchSections'

const index = buildSearchIndex(SAFETY_REFERENCE.sections)

function searchIds(query: string) {
  return searchSections(index, query).map(({ id }) => id)
}

test.each([
  ['bee sting', 'anaphylaxis'],
  ['stung by a wasp', 'anaphylaxis'],
  ['she ate peanuts', 'anaphylaxis'],
  ['EpiPen', 'anaphylaxis'],
  ['thunder', 'lightning'],
  ['thund', 'lightning'],
  ['thunder at the pool', 'lightning'],
  ['missing', 'missing-child'],
  ['I can’t find my son', 'missing-child'],
  ['lost on a hike', 'missing-child'],
  ["he isn't breathing", 'cpr'],
  ["won't wake up", 'cpr'],
  ['lost consciousness', 'cpr'],
  ['fell in the water', 'cpr'],
  ['drowned in the lake', 'cpr'],
  ['choked on a hot dog', 'choking'],
  ['cut with a knife', 'bleeding'],
  ['hit his head', 'head-injury'],
  ['burned her hand in the campfire', 'burns'],
  ['swallowed pills', 'poisoning'],
  ['wheezing', 'asthma'],
  ['too hot', 'heat-stroke'],
  ['dehydrated', 'heat-exhaustion'],
  ['shivering', 'hypothermia'],
  ['snake bite', 'other-emergency'],
  ['hit by a car', 'other-emergency'],
  ['tent on fire', 'other-emergency'],
  ['low blood sugar', 'other-emergency'],
  ['broken arm', 'other-emergency'],
  ['ticks', 'ticks'],
  ['only one leader came', 'two-deep-leadership'],
  ['abuse', 'report-abuse'],
  ['who can share a tent', 'camping'],
  ['life jackets', 'boating'],
  ['pocket knife', 'knives'],
  ['carpool', 'transport'],
  ['near miss', 'incident-reports'],
  ['overpass', 'tornado'],
])('"%s" ranks %s first', (query, expectedId) => {
  expect(searchIds(query)[0]).toBe(expectedId)
})

test.each(SAFETY_REFERENCE.sections)(
  'the title "$title" ranks its section first',
  ({ id, title }) => {
    expect(searchIds(title)[0]).toBe(id)
  },
)

test('an ambiguous symptom lists each possible cause', () => {
  expect(searchIds('cannot breathe').slice(0, 3)).toEqual(['choking', 'anaphylaxis', 'asthma'])
})

test('a query of stop words matches every section', () => {
  expect(searchIds('my child is')).toHaveLength(SAFETY_REFERENCE.sections.length)
})

test('one word of a longer phrase does not match', () => {
  expect(searchIds('raccoon bite')).toEqual([])
})

test('an unknown word matches nothing', () => {
  expect(searchIds('pinewood')).toEqual([])
})
