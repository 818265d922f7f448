import { decodeCsv } from './decodeCsv'
import { parseRosterCsv } from './parseRosterCsv'
import { parseRosterList } from './parseRosterList'

const CLEAN_CSV = 'First Name,Last Name,Den\nAva,Rookwood,Wolf\nJosé,de Ávila,Bear\n'
const EXPECTED_SCOUTS = [
  { firstName: 'Ava', lastInitial: 'R', den: 'Wolf' },
  { firstName: 'José', lastInitial: 'D', den: 'Bear' },
]

test.each([
  ['semicolons', CLEAN_CSV.replaceAll(',', ';')],
  ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
  ['other letter case', CLEAN_CSV.replace('First Name,Last Name', 'FIRST_NAME,lastname')],
  ['title rows', `${'Roster, Pack 214\n'.repeat(12)}${CLEAN_CSV.replaceAll(',', ';')}`],
  ['blank rows', CLEAN_CSV.replaceAll('\n', '\n,,\n\n')],
  ['mixed line endings', CLEAN_CSV.replace('\n', '\r\n')],
  ['decomposed accents', CLEAN_CSV.normalize('NFD')],
  ['a repeated header', CLEAN_CSV.replace('José', 'First Name,Last Name,Den\nJosé')],
  ['a total row', `${CLEAN_CSV}Total,2,`],
  ['one name column', 'Name,Den\nAva Rookwood Jr.,Wolf\n"de Ávila, José",Bear'],
  ['full names under First Name', 'First Name,Den\nAva Rookwood,Wolf\nJosé de Ávila,Bear'],
  ['an adult section', `,ADULT MEMBERS\nName\nDana Wren\n,YOUTH MEMBERS\n${CLEAN_CSV}`],
])('a file with %s gives the same scouts', (_description, text) => {
  expect(parseRosterCsv(text)).toEqual(EXPECTED_SCOUTS)
})

test('a one-column file is not split at the comma of "Last, First"', () => {
  expect(parseRosterCsv('Name\nRookwood, Ava')).toEqual([{ ...EXPECTED_SCOUTS[0], den: '' }])
})

test.each([
  ['empty', ' \n'],
  ['noNameColumn', 'Date,Amount\n2027-01-01,5'],
  ['noScouts', 'Name,Den\n'],
  ['invalidQuotes', 'Name,Den\nAva R,"Wolf\nBen Kettleby,Bear'],
  ['extraCells', 'Name,Den\nRookwood, Ava,Wolf'],
  ['cellTooLong', `Name\n${'A'.repeat(31)} R`],
  ['tooManyScouts', `Name\n${'Ava R\n'.repeat(501)}`],
])('rejects a file with code %s', (code, text) => {
  expect(() => parseRosterCsv(text)).toThrow(`code ${code}`)
})

test.each(['latin1', 'utf16le'])('rejects %s bytes as wrongly encoded', (encoding) => {
  const bytes = Buffer.from(CLEAN_CSV, encoding)

  expect(() => parseRosterCsv(decodeCsv(bytes))).toThrow('code encoding')
})

test.each([
  ['a header', CLEAN_CSV],
  ['a den after each name', 'Ava R, Wolf\nJosé de Ávila (Bear)'],
  ['den headings and numbers', 'Wolf:\n1. Ava Rookwood\n\nBear\n2. José D.'],
  ['last names first', 'Rookwood, Ava, Wolf\nDávila, José, Bear'],
  ['spreadsheet cells', 'Ava\tR\tWolf\nJosé\tD\tBear'],
])('a pasted list with %s gives the same scouts', (_description, text) => {
  expect(parseRosterList(text, [])).toEqual(EXPECTED_SCOUTS)
})

test('rejects a pasted line whose name order is ambiguous', () => {
  expect(() => parseRosterList('Rookwood\tAva', [])).toThrow('code unrecognizedLine')
})
