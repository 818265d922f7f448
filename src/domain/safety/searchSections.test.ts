import { SAFETY_REFERENCE } from './safetyReference'
import { buildSearchIndex, searchSections } from './searchSections'

const index = buildSearchIndex(SAFETY_REFERENCE.sections)

function searchIds(query: string) {
  return searchSections(index, query).map(({ id }) => id)
}

test.each([
  ['bee sting', 'stings'],
  ['stung by a wasp', 'stings'],
  ['stung by a bee and her lips are swollen', 'anaphylaxis'],
  ['bee sting trouble breathing', 'anaphylaxis'],
  ['allergic to bees and got stung', 'anaphylaxis'],
  ['mosquito bites', 'stings'],
  ['nosebleed', 'nosebleed'],
  ["his nose won't stop bleeding", 'nosebleed'],
  ['bloody nose', 'nosebleed'],
  ['sunburn', 'sunburn'],
  ['sunburned shoulders', 'sunburn'],
  ['splinter', 'splinter'],
  ['splinter in her finger', 'splinter'],
  ['poison ivy', 'poison-ivy'],
  ['he touched poison oak', 'poison-ivy'],
  ['itchy rash after the hike', 'poison-ivy'],
  ['blister on his heel', 'blister'],
  ['fish hook in finger', 'fishhook'],
  ['sand in her eye', 'eye-injury'],
  ['poked in the eye with a stick', 'eye-injury'],
  ['knocked out a tooth', 'tooth'],
  ['twisted her ankle', 'sprain-or-fracture'],
  ['fell and hurt his wrist', 'sprain-or-fracture'],
  ['having a seizure', 'seizure'],
  ['she fainted', 'fainting'],
  ['throwing up', 'vomiting-or-fever'],
  ['hit his head and is throwing up', 'head-injury'],
  ['fever at camp', 'vomiting-or-fever'],
  ['bitten by a dog', 'animal-bite'],
  ['raccoon bite', 'animal-bite'],
  ['spider bite', 'spider-bite'],
  ['rattlesnake', 'snakebite'],
  ['tick on his head', 'ticks'],
  ['ate berries and is vomiting', 'poisoning'],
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
  ['snake bite', 'snakebite'],
  ['hit by a car', 'other-emergency'],
  ['tent on fire', 'other-emergency'],
  ['low blood sugar', 'low-blood-sugar'],
  ['broken arm', 'sprain-or-fracture'],
  ['ticks', 'ticks'],
  ['only one leader came', 'two-deep-leadership'],
  ['abuse', 'report-abuse'],
  ['who can share a tent', 'camping'],
  ['life jackets', 'boating'],
  ['pocket knife', 'knives'],
  ['carpool', 'transport'],
  ['near miss', 'incident-reports'],
  ['overpass', 'tornado'],
  ['pulled her out of the pool', 'cpr'],
  ['found face down in the lake', 'cpr'],
  ['choking and turning blue', 'choking'],
  ['fell into the campfire', 'burns'],
  ['spilled hot cocoa on her lap', 'burns'],
  ["she's burning up", 'vomiting-or-fever'],
  ['drank bug spray', 'poisoning'],
  ['does it need stitches', 'bleeding'],
  ['arm looks bent', 'sprain-or-fracture'],
  ['stopped sweating and confused', 'heat-stroke'],
  ['shivering in the tent', 'hypothermia'],
])('"%s" ranks %s first', (query, expectedId) => {
  expect(searchIds(query)[0]).toBe(expectedId)
})

test.each([
  ['stung by a yellow jacket and wheezing', 'anaphylaxis'],
  ['poison ivy rash and swollen tongue', 'anaphylaxis'],
  ['dog bite and now he is unconscious', 'cpr'],
  ["throwing up with a fever and won't wake up", 'cpr'],
  ['broken arm, blood spurting', 'bleeding'],
  ['lightning while camping overnight in a tent', 'lightning'],
])('the urgent keyword in "%s" ranks %s above a longer match', (query, expectedId) => {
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
  expect(searchIds('pinewood bite')).toEqual([])
})

test('an unknown word matches nothing', () => {
  expect(searchIds('pinewood')).toEqual([])
})
