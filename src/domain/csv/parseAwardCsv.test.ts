import { detectAwardLayout } from './awardColumns'
import { parseAwardCsv, readAwards } from './parseAwardCsv'
import { readAwardSheet } from './readSheet'
import { buildTable } from './table'

function listAwards(text: string) {
  return parseAwardCsv(text).map(
    ({ award, firstName, lastInitial }) => `${firstName}|${lastInitial}|${award}`,
  )
}

function readText(text: string) {
  return readAwards(detectAwardLayout(buildTable(readAwardSheet(text))))
}

test.each([
  ['commas between awards', 'Scout,Awards\nAva Rookwood,"Bobcat, Footsteps"\nBen Kettleby,Bobcat'],
  [
    'unquoted commas between awards',
    'Scout,Awards\nAva Rookwood,Bobcat, Footsteps\nBen Kettleby,Bobcat',
  ],
  ['line breaks between awards', 'Scout,Awards earned\nAva R,"Bobcat\nFootsteps"\nBen K,Bobcat'],
  ['"and" between awards', 'Scout,Belt loops\nAva R,Bobcat and Footsteps\nBen K,Bobcat'],
  ['numbered award columns', 'Name,Award 1,Award 2\nAva R,Bobcat,Footsteps\nBen K,Bobcat,n/a'],
  [
    'a name on the first row only',
    'First,Last,Award\nAva,Rookwood,Bobcat\n,,Footsteps\nBen,Kettleby,Bobcat',
  ],
  ['a name above its awards', 'Scout,Award\nAva R,\n,Bobcat\n,Footsteps\n\nBen K,\n,Bobcat'],
  ['den headings', 'Scout,Award\nWolves,\nAva R,Bobcat\nAva R,Footsteps\nBears,\nBen K,Bobcat'],
  ['a grid of marks', 'Name,Dues paid,Bobcat,Footsteps\nAva R,x,✓,X\nBen K,x,TRUE,FALSE'],
  ['a grid of dates', ',Bobcat,Footsteps\nAva R,10/6,2026-12-01\nBen K,Oct 6,3/5'],
  [
    'scouts as columns',
    'Adventure,Ava Rookwood,Ben Kettleby\nNext Rank,Wolf,Wolf\nBobcat,Approved,Approved\n1a. Meet your den,Approved,Approved\nFootsteps,Approved,Awarded',
  ],
  [
    'dates on which awards were given',
    'Name,Award,Date given\nAva R,Bobcat,\nAva R,Footsteps,not yet\nBen K,Bobcat,\nBen K,Footsteps,1/5',
  ],
  [
    'a status column',
    'Name,Award,Status\nAva R,Bobcat,Not awarded\nAva R,Footsteps,Bought\nBen K,Bobcat,\nBen K,Footsteps,Presented',
  ],
  [
    'pasted cells without a header',
    'Ava Rookwood\tWolf\tBobcat; Footsteps\nKettleby, Ben\tWolf\tBobcat',
  ],
  [
    'an unquoted "Last, First"',
    'Name,Award\nRookwood, Ava,Bobcat\nRookwood, Ava,Footsteps\nKettleby, Ben,Bobcat',
  ],
  ['blank rows below a name', 'Scout,Award\nAva R,\n\n,Bobcat\n\n,Footsteps\n\nBen K,\n\n,Bobcat'],
  ['the award first and a name once', 'Award,Scout\nBobcat,Ava R\nFootsteps,\n\nBobcat,Ben K'],
  [
    'columns for kinds of award',
    'Scout,Required adventures,Other awards\nAva R,Bobcat,Footsteps\nBen K,Bobcat,',
  ],
  ['a ditto mark', 'Scout,Award\nAva R,Bobcat\nsame,Footsteps\nBen K,Bobcat'],
  ['scouts as headings', 'January awards\nAva Rookwood\nBobcat\nFootsteps\n\nBen Kettleby\nBobcat'],
  [
    'bullets below each scout',
    'Wolves\nAva R:\n- Bobcat\n- Footsteps\nBears\nBen K:\n- Bobcat\nThanks!',
  ],
  ['a colon after each scout', 'Ava Rookwood: Bobcat, Footsteps\nBen Kettleby: Bobcat'],
  [
    'adults',
    'Name,Den,Award\nAva R,,Bobcat\nAva R,,Footsteps\nBen K,,Bobcat\nMrs. Wren,,Thanks\nLee Park,Leaders,Knot',
  ],
])('reads a sheet with %s', (_description, text) => {
  expect(listAwards(text)).toEqual(['Ava|R|Bobcat', 'Ava|R|Footsteps', 'Ben|K|Bobcat'])
})

test.each([
  ['in one column', 'Bobcat (2)\nAva Rookwood\nBen Kettleby\n\nPopcorn patch\nAva Rookwood'],
  ['below a header', 'Name,Den\nBobcat,\nAva R,Wolf\nBen K,Bear\nPopcorn patch,\nAva R,Wolf'],
  ['with indented names', 'Bobcat,\n,Ava R\n,Ben K\nPopcorn patch,\n,Ava R'],
  ['above a line of names', 'Bobcat:\nAva Rookwood, Ben Kettleby\nPopcorn patch:\nAva Rookwood'],
  ['before a line of names', 'Bobcat: Ava Rookwood, Ben Kettleby\nPopcorn patch - Ava Rookwood'],
])('reads awards as headings %s', (_description, text) => {
  expect(listAwards(text)).toEqual(['Ava|R|Bobcat', 'Ben|K|Bobcat', 'Ava|R|Popcorn patch'])
})

test('reads a column of scouts below each award', () => {
  expect(listAwards('Bobcat,Footsteps\nAva Rookwood,Ava Rookwood\nBen Kettleby,')).toEqual([
    'Ava|R|Bobcat',
    'Ava|R|Footsteps',
    'Ben|K|Bobcat',
  ])
})

test.each([
  ['Scouts', ['Ava||Bobcat', 'Ben||Bobcat']],
  ['Scout', ['Ben|A|Bobcat']],
])('a lone "Ava, Ben" under %s is %j', (label, expected) => {
  expect(listAwards(`Award,${label}\nBobcat,"Ava, Ben"`)).toEqual(expected)
})

test.each([
  'Ava Rookwood, Ben Kettleby',
  'Ava R., Ben K.',
  'Ava Rookwood and Ben Kettleby, Jr.',
  'Ava Rookwood\nBen Kettleby',
  'Rookwood, Ava; Kettleby, Ben',
])('reads the two scouts of %j', (cell) => {
  expect(listAwards(`Award,Scouts\nBobcat,"${cell}"`)).toEqual(['Ava|R|Bobcat', 'Ben|K|Bobcat'])
})

test('reads two first names as a list if another cell lists three', () => {
  const awards = listAwards('Award,Scouts\nBobcat,"Ava, Ben, Isla"\nFootsteps,"Ava, Ben"')

  expect(awards.slice(3)).toEqual(['Ava||Footsteps', 'Ben||Footsteps'])
})

test('an award on its first row only applies to the scouts below', () => {
  expect(listAwards('Award,Scout\nBobcat,Ava R\n,Ben K')).toEqual(['Ava|R|Bobcat', 'Ben|K|Bobcat'])
})

test.each([
  'Build It Up, Knock It Down',
  'Curiosity, Intrigue, and Magical Mysteries Adventure',
  'Ready, Set, Grow',
  'Stronger, Faster, Higher pin',
  'Floats and Boats',
  'Derby (first place, speed)',
])('keeps "%s" whole in a list', (award) => {
  const rows = parseAwardCsv(`Name,Awards\nAva R,"Bobcat, ${award}, and Footsteps"`)

  expect(rows.map((row) => row.award)).toEqual(['Bobcat', award, 'Footsteps'])
})

test("keeps a pack's own award with a comma whole", () => {
  expect(listAwards('Name,Award\nAva R,"Derby, first place"')).toEqual(['Ava|R|Derby, first place'])
})

test('reads the awards after a pasted name as one list', () => {
  expect(listAwards('Ava R, Bobcat, Footsteps\nBen K, Build It Up, Knock It Down')).toEqual([
    'Ava|R|Bobcat',
    'Ava|R|Footsteps',
    'Ben|K|Build It Up, Knock It Down',
  ])
})

test.each([
  ['given', 'Notes', 1],
  ['in stock', 'Ordered', 2],
])('"Received" means %s beside a column %s', (_meaning, label, expectedCount) => {
  expect(listAwards(`Name,Award,Received,${label}\nAva R,Bobcat,x,\nBen K,Bobcat,,`)).toHaveLength(
    expectedCount,
  )
})

test('an advancement export gives only approved awards that are not yet awarded', () => {
  const text = [
    'First Name,Last Name,Advancement Type,Advancement,Approved,Awarded',
    'Liam,T,Adventure,Council Fire,True,False',
    'Liam,T,Adventure Requirement,Council Fire #1,True,False',
    'Liam,T,Adventure,Footsteps,0,0',
    'Liam,T,Adventure,Bobcat,1,1',
  ].join('\n')

  expect(listAwards(text)).toEqual(['Liam|T|Council Fire'])
})

test.each([
  ['a missing scout or award', 'Name,Award\nLiam T,Bobcat\n\n,Buy more cards\nAva R,', [4, 5]],
  ['an award that nobody earned', 'Award,Scouts\nBobcat,Liam T\nFootsteps,', [3]],
  [
    'a group in place of a scout',
    'Name,Award\nLiam T,Bobcat\nAll Wolves,Bobcat\nEveryone,Bobcat',
    [3, 4],
  ],
  [
    "a purchase order's supplies",
    'First Name,Last Name,Item Name\nLiam,T,Bobcat\n,,Award cards',
    [3],
  ],
  ['a den in place of a scout', 'Name,Award\nLiam T,Bobcat\nWolf Den,Footsteps', [3]],
  ['partial progress in a grid', 'Name,Bobcat,Footsteps\nLiam T,x,50%', [2]],
])('reports the rows with %s', (_description, text, expected) => {
  expect(readText(text).incompleteRowNumbers).toEqual(expected)
})

test.each([
  ['one scout when the den is entered once', ['Liam T,Wolf', 'Liam T.,'], [0, 0]],
  ['two scouts when the dens differ', ['Liam T,Wolf', 'Liam T,Bear'], [0, 1]],
  ['one scout when one has the last name', ['Ivy L.,', 'Ivy Lane,'], [0, 0]],
  ['three scouts when two last names fit', ['Ivy Lane,', 'Ivy Lowe,', 'Ivy L.,'], [0, 1, 2]],
])('rows with the same name and initial are %s', (_description, lines, expected) => {
  const rows = parseAwardCsv(
    ['Name,Den,Award', ...lines.map((line) => `${line},Bobcat`)].join('\n'),
  )

  expect(rows.map(({ recipientIndex }) => recipientIndex)).toEqual(expected)
})

test.each([
  ['noAwardColumn', 'Name,Den\nLiam T,Wolf'],
  ['noAwardColumn', 'Ava R\nBobcat\nBen K'],
  ['noAwardColumn', 'Bobcat\nAva R\n\nGolden Skillet\nBen K'],
  ['encoding', 'Name,Award\nLiam T,Lion\ufffds Roar'],
  ['tooManyAwards', `Name,Award\n${'Ava R & Ben K,Bobcat\n'.repeat(251)}`],
])('rejects a file with code %s', (code, text) => {
  expect(() => parseAwardCsv(text)).toThrow(`code ${code}`)
})

test('"Sí" is a mark in a grid of awards', () => {
  const awards = listAwards('Scout,Bobcat,Footsteps\nAna R,Sí,Pendiente\nLuis M,No,Sí')

  expect(awards).toEqual(['Ana|R|Bobcat', 'Luis|M|Footsteps'])
})
