import { getCell, isNo, isSet, isYes, type SheetRow } from './cellValues'
import { isNameHeader } from './headers'
import type { ScoutColumns } from './scoutColumns'
import type { Table } from './table'

/** A pattern for header keys, and the test of such a column's value that selects a row. */
export type ColumnTest = [keyPattern: RegExp, matches: (value: string) => boolean]

const ADULT_AGE = 18
// 1900 is a spreadsheet's placeholder for a missing date.
const ADULT_BIRTH_YEAR_PATTERN = /\b(19[3-9]\d|200\d)\b/
const ADULT_ROLE_PATTERN =
  /adult|leader|parent|guardian|master|committee|chair|treasurer|secretary|chief|charter|coordinator|volunteer|trainer|executive|scouter|l[ií]der|tutor|voluntari|tesorer|secretari|comit[eé]|^([mp]adre|mam[aá]|pap[aá]|a|a?dl|a?cm|cc|cor|mom|dad|mother|father|sibling)$/i
const FORMER_STATUS_PATTERN =
  /inactive|former|dropped|left|moved(?! up)|transferred(?! in)|crossed|alumn|quit|withdr|aged out|graduated|not returning/i
const OMITTED_GROUP_PATTERN =
  /^(pack |den |adult )?(adults?|leaders(hip)?|committee( members)?|parents|volunteers|chiefs|adultos|l[ií]deres|padres|alumni|dropped|crossed over|(inactive|former)( scouts| members)?|(adult|leader|parent|volunteer) names?):?$/i
const ADULT_LABEL_PATTERN =
  /\b(leader|cubmaster|den chief|committee|treasurer)\b|(^|\(| - )(adult|parent|guardian|mom|dad|mother|father|a?dl)(\)|:| -|$)|^(mrs?|ms|miss|dr|sra)\.? /i
// Líder is also a given name, so it counts only as a note or a prefix.
const SPANISH_LEADER_LABEL_PATTERN = /(\(| - )l[ií]der\b|^l[ií]der( del? [^:]*)?:/i
// As in "Ava R (mom: Dana)" and "Ava R - dad is Cubmaster".
const PARENT_NOTE_PATTERN = /(\(| - )(parent|guardian|mom|dad|mother|father)[: ].*/i
const ADULT_TITLE_PATTERN =
  /^(?!.*\b(mom|dad|mother|father|parent|of|no|needs?)\b)([\w.]+ ){0,3}(leader|cubmaster|den chief|chair|treasurer|secretary|committee member)$|^l[ií]der( del? .*)?$/i
const FORMER_NOTE_PATTERN =
  /^(dropped( out)?|inactive|moved( away)?|quit|not returning|crossed over)([ ,-]+\d.*|\.)?$/i
const NOTES_KEY_PATTERN = /^(notes?|comments?)$/

const ADULT_TESTS: ColumnTest[] = [
  [/^adult$/, isYes],
  [/^(youth|scout)$/, isNo],
  [/^age$/, (value) => parseInt(value, 10) >= ADULT_AGE],
  [/^(dob|(date)?birth(date|day)?)$/, (value) => ADULT_BIRTH_YEAR_PATTERN.test(value)],
  [/^positionname$/, (value) => value !== '' && !/^youth/i.test(value)],
  [
    /^(member|person|user|registration|pack|current)?(type|rol(es?)?|cargo|tipo|positions?|leadership|title|adultyouth|youthadult|scoutadult|adultscout)$/,
    (value) => ADULT_ROLE_PATTERN.test(value) && !/^youth|patrol leader/i.test(value),
  ],
]
/** Beside a contact's columns, these may describe the contact. */
const CONTACT_TESTS: ColumnTest[] = [
  [/^relationship$/, (value) => ADULT_ROLE_PATTERN.test(value)],
  [NOTES_KEY_PATTERN, (value) => ADULT_TITLE_PATTERN.test(value)],
]
const FORMER_MEMBER_TESTS: ColumnTest[] = [
  [/^(date)?(left(unit|pack)?|dropped|inactive)(date)?$/, isSet],
  [/^active$/, isNo],
  [NOTES_KEY_PATTERN, (value) => FORMER_NOTE_PATTERN.test(value)],
  [
    /^(member|membership|registration|renewal|scout)?status$/,
    (value) => FORMER_STATUS_PATTERN.test(value),
  ],
]

/** Returns a test that is true for the row of an adult, a den chief or a former member. */
export function createNonScoutTest(
  table: Table,
  columns: ScoutColumns,
): (row: SheetRow) => boolean {
  const nameHeader = table.headers[columns.name ?? -1]
  // In a family's row, a role or an age may be the parent's.
  const isFamilyRow =
    nameHeader?.namesScout &&
    table.headers.some(
      (header) =>
        (isNameHeader(header) && !header.namesScout) ||
        /^(parent|guardian|your).*name$/.test(header.key),
    )
  const hasContact = table.headers.some(({ key }) => /parent|guardian|contact|emergency/.test(key))
  const matchesColumn = createRowTest(table, [
    ...(isFamilyRow ? [] : ADULT_TESTS),
    ...(isFamilyRow || hasContact ? [] : CONTACT_TESTS),
    ...FORMER_MEMBER_TESTS,
  ])
  return (row) => {
    const [name = '', secondLine = ''] = (row.cells[columns.name ?? -1] ?? '').trim().split('\n')
    return (
      matchesColumn(row) ||
      isNonScoutDen(getCell(row, columns.den)) ||
      ADULT_TITLE_PATTERN.test(secondLine.trim()) ||
      name.split(/[;&]| and /).every(isAdultName)
    )
  }
}

/** True for "Mrs. Wren", "Mom: Dana" and "Dana Wren (Den Leader)". */
export function isAdultName(text: string): boolean {
  const name = text.replace(PARENT_NOTE_PATTERN, '')
  return ADULT_LABEL_PATTERN.test(name) || SPANISH_LEADER_LABEL_PATTERN.test(name)
}

/** True for a den cell such as "Leaders" and "Wolf Den Leader". */
export function isNonScoutDen(text: string): boolean {
  return isOmittedGroup(text) || ADULT_TITLE_PATTERN.test(text)
}

/** True for a heading such as "Leaders" and "Former scouts". */
export function isOmittedGroup(text: string): boolean {
  return OMITTED_GROUP_PATTERN.test(text)
}

/** Returns a test that is true if any column of a row passes the test for its header. */
export function createRowTest({ headers }: Table, tests: ColumnTest[]): (row: SheetRow) => boolean {
  const columnTests = headers.flatMap(({ index, key }) =>
    tests.filter(([keyPattern]) => keyPattern.test(key)).map(([, matches]) => ({ index, matches })),
  )
  return (row) => columnTests.some(({ index, matches }) => matches(getCell(row, index)))
}
