import { readRoster } from './parseRosterCsv'
import { readRosterSheet } from './readSheet'
import { detectRosterLayout } from './scoutColumns'
import { buildTable } from './table'

function listScoutDens(text: string, knownDens: string[] = []) {
  const { scouts } = readRoster(detectRosterLayout(buildTable(readRosterSheet(text, knownDens))))
  return scouts.map(({ den, firstName }) => `${firstName}|${den}`)
}

test.each([
  'Tigers and Lions',
  'Tigres y Leones',
  'Tigre y León',
  'Tigers & Lions:',
  'Tigers / Lions',
  'Tiger and Lion Dens',
  'Webelos/AOL',
  'Lions, Tigers and Bears',
  'Tigers and Lions - Mrs. Wren',
  'Kindergarten and 1st grade',
])('a scout under the heading "%s" has no den', (heading) => {
  expect(listScoutDens(`Wolf\nAva R\n${heading}\nBen K`)).toEqual(['Ava|Wolf', 'Ben|'])
})

test.each([
  ['on the first line', 'Tigers and Lions\nAva R\nBen K'],
  ['above the header', 'Tigers and Lions\nFirst,Last\nAva,Rookwood\nBen,Kettleby'],
  ['below the header', 'First,Last\nTigers and Lions,\nAva,Rookwood\nBen,Kettleby'],
  ['before the names on its line', 'Tigers and Lions: Ava R, Ben K'],
])('reads a joint heading %s', (_description, text) => {
  expect(listScoutDens(text)).toEqual(['Ava|', 'Ben|'])
})

test('a den of the pack that is named after two ranks is kept', () => {
  expect(listScoutDens('Tigers and Lions\nAva R', ['Tigers and Lions'])).toEqual([
    'Ava|Tigers and Lions',
  ])
})

test('a heading that names one rank twice is its den', () => {
  expect(listScoutDens('Wolf / Lobos\nAva R')).toEqual(['Ava|Wolf'])
})

test('León and a sibling are scouts', () => {
  expect(listScoutDens('Lobos\nLeón y Ana')).toEqual(['León|Wolf', 'Ana|Wolf'])
})
