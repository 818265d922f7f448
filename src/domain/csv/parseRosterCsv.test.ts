import { decodeCsv } from './decodeCsv'
import { parseRosterCsv, readRoster } from './parseRosterCsv'
import { readRosterSheet } from './readSheet'
import { chooseNameColumn, detectRosterLayout, updateScoutColumns } from './scoutColumns'
import { buildTable } from './table'

const CLEAN_CSV = 'First Name,Last Name,Den\nAva,Rookwood,Wolf\nJosé,de Ávila,Bear\n'
const EXPECTED_SCOUTS = [
  { firstName: 'Ava', lastInitial: 'R', den: 'Wolf' },
  { firstName: 'José', lastInitial: 'D', den: 'Bear' },
]

function listScouts(text: string) {
  return parseRosterCsv(text).map((scout) => Object.values(scout).join('|'))
}

function detectLayout(text: string) {
  return detectRosterLayout(buildTable(readRosterSheet(text)))
}

function readText(text: string) {
  return readRoster(detectLayout(text))
}

function testLayouts(layouts: string[][]) {
  test.each(layouts)('reads %s', (_description, text) => {
    expect(parseRosterCsv(text)).toEqual(EXPECTED_SCOUTS)
  })
}

describe('file forms', () => {
  testLayouts([
    ['semicolons', CLEAN_CSV.replaceAll(',', ';')],
    ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
    ['other letter case', CLEAN_CSV.replace('First Name,Last Name', 'FIRST_NAME,lastname')],
    ['title rows', `${'Roster, Pack 214\n'.repeat(12)}${CLEAN_CSV.replaceAll(',', ';')}`],
    ['blank rows', CLEAN_CSV.replaceAll('\n', '\n,,\n\n')],
    ['mixed line endings', CLEAN_CSV.replace('\n', '\r\n')],
    ['decomposed accents', CLEAN_CSV.normalize('NFD')],
    ['a repeated header', CLEAN_CSV.replace('José', 'First Name,Last Name,Den\nJosé')],
    ['a total row', `${CLEAN_CSV}Total,2,`],
    ['a space before a quoted cell', 'Den, Name\nWolf, "Rookwood, Ava"\nBear, "de Ávila, José"'],
    ['scouts as columns', 'Name,Ava Rookwood,José Dávila\nDen,Wolf,Bear'],
    ['two lists side by side', 'Name,Den,,Name,Den\nAva R,Wolf,,José D,Bear'],
    ['dens as columns', 'Wolf,Bear\nAva Rookwood,\n,José Dávila'],
  ])
})

describe('names', () => {
  testLayouts([
    ['one name column', 'Name,Den\nAva Rookwood Jr.,Wolf\n"de Ávila, José",Bear'],
    ['full names under First Name', 'First Name,Den\nAva Rookwood,Wolf\nJosé de Ávila,Bear'],
    [
      'last names in both columns',
      'First,Last,Den\nAva Rookwood,R,Wolf\nJosé de Ávila,de Ávila,Bear',
    ],
    [
      'a label with the last name first',
      'Name (Last First),Den\nRookwood Ava J,Wolf\nde Ávila José,Bear',
    ],
    ['a label with a slash', 'Last/First,Den\nRookwood/Ava,Wolf\nde Ávila / José,Bear'],
    ['last names in uppercase', 'Name,Den\nROOKWOOD Ava,Wolf\nDE ÁVILA José,Bear'],
    [
      'Spanish labels',
      'Nombre del padre,Nombre del niño,Apellido,Grado\nDana,Ava,Rookwood,2\nLee,José,Dávila,3',
    ],
    [
      'a note on a second line',
      'Name,Den\n"Ava Rookwood\npeanut allergy",Wolf\n"José D\nMom: Lee",Bear',
    ],
    [
      'notes below the table',
      `Name,Den\nAva R,Wolf\nJosé D,Bear\nPack Total,\nPlease send corrections to Dana,`,
    ],
    ['middle initials', 'Name,Den\nAva J. Rookwood,Wolf\n"Dávila, José M",Bear'],
    ['footnote marks', 'Name,Den\n*Ava Rookwood,Wolf\n"Dávila, José**",Bear'],
    ['nicknames', 'Name,Den\nAva (Avie) Rookwood,Wolf\n"Dávila, José “Pepe”",Bear'],
    ['an unquoted "Last, First"', 'Name,Den\nRookwood, Ava,Wolf\nde Ávila, José,Bear'],
    ['the same before an unused column', 'Name,Den,Notes\nRookwood, Ava,Wolf\nJosé Dávila,Bear,'],
  ])

  test.each(['Name', 'Name,Den'])('an unquoted "Kettleby, Ben" under %s is Ben K.', (header) => {
    expect(listScouts(`${header}\nKettleby, Ben`)).toEqual(['Ben|K|'])
  })

  test.each([
    ['a short form of a full name', 'Ivy Lane\nIvy L.', [undefined, 'repeat']],
    ['one full name twice', 'Ivy Lane\nivy lane', [undefined, 'repeat']],
    ['two last names with one initial', 'Ivy Lane\nIvy Lowe', [undefined, undefined]],
    ['one initial twice', 'Ivy L\nIvy L', [undefined, undefined]],
    ['three words', 'Mary Kate Olsen\nAna de Ávila', ['wordCount', undefined]],
    ['a second line in a cell', '"Ivy Lane\nDana Lane"', [undefined, 'extraLine']],
    ['a lone word among full names', 'Kettleby\nIvy Lane', ['singleName', undefined]],
  ])('reports the ambiguity of %s', (_description, lines, expected) => {
    expect(readText(`Name\n${lines}`).scouts.map(({ ambiguity }) => ambiguity)).toEqual(expected)
  })

  test('reports a row whose name cell is not a name', () => {
    expect(readText('Name\nAva R\nUpdated 1/5/2027').unreadableRowNumbers).toEqual([3])
  })
})

describe("a parent's name beside the scout's", () => {
  const rows = 'Dana,Wren,Ava,Rookwood,Wolf\nLee,Park,José,Dávila,Bear'

  testLayouts([
    ['possessive labels', `First Name,Last Name,Scout’s first name,Scout’s last name,Den\n${rows}`],
    [
      'labels with notes',
      `First (Parent),Last (Parent),First (Child),Last (Child),Den (if known)\n${rows}`,
    ],
    ['a row of group labels', `Parent,,Scout information,,\nFirst,Last,First,Last,Den\n${rows}`],
    [
      "a form's questions",
      "Your name,What is your child's name?,What grade is your child in?\nDana Wren,Ava Rookwood,2\nLee Park,José Dávila,3",
    ],
    [
      '"Name of Cub Scout"',
      'Name,Name of Cub Scout,Den\nDana Wren,Ava R,Wolf\nLee Park,José D,Bear',
    ],
    [
      '"Your son or daughter"',
      'Name,Your son or daughter,Den\nDana W,Ava R,Wolf\nLee P,José D,Bear',
    ],
    [
      'a den in the name cell',
      'Name,Scout name and den\nDana W,"Ava Rookwood, Wolf"\nLee P,José D - Bear',
    ],
    [
      'a family name',
      'Family,Parents,Scout,Den\nThe Rookwoods,Dana,Ava,Wolf\nDávila,Lee,José,Bear',
    ],
  ])

  test("does not take the parent's initial", () => {
    expect(listScouts('First Name,Last Name,Scout first name\nDana,Wren,Ava')).toEqual(['Ava||'])
  })
})

describe('adults and former members', () => {
  function formatSheet(label: string, scoutValue: string, otherValue: string) {
    const rows = [
      `Ava R,Wolf,${scoutValue}`,
      `Dana Wren,Wolf,${otherValue}`,
      `José D,Bear,${scoutValue}`,
    ]
    return [`${label} "${otherValue}"`, [`Name,Den,${label}`, ...rows].join('\n')]
  }

  testLayouts([
    formatSheet('Adult?', 'No', 'Yes'),
    formatSheet('Youth', 'Y', 'N'),
    formatSheet('Age', '8', '21+'),
    formatSheet('Position', 'Denner', 'Asst. Cubmaster'),
    formatSheet('Adult/Youth', 'Y', 'A'),
    formatSheet('Relationship', 'Scout', 'Mother'),
    formatSheet('Status', 'Active', 'Moved away'),
    formatSheet('Date left', '', '5/31/2026'),
    formatSheet('Active', 'TRUE', 'FALSE'),
    formatSheet('Notes', 'Mom is den leader', 'Den Leader'),
    formatSheet('Notes', 'Dropped off by Sam', 'dropped'),
    formatSheet('DOB', '3/4/2019', '5/6/1984'),
    ['notes about parents', 'Name,Den\nAva R (mom is den leader),Wolf\nJosé D (dad: Lee),Bear'],
    ['honorifics', 'Name,Den\nMrs. Wren,Wolf\nAva R,Wolf\nMr Lee Park,Bear\nJosé D,Bear'],
    ['rows for parents', 'Name,Den\nAva R,Wolf\nMom - Dana Wren,\nJosé D,Bear\nLee Park (father),'],
    ['a title in the den column', `${CLEAN_CSV}Dana,Wren,Wolf Den Leader\nLee,Park,Cubmaster`],
    [
      'a table of leaders',
      'Scout,Den\nAva R,Wolf\nLeader name,Den\nDana Wren,Wolf\nScout,Den\nJosé D,Bear',
    ],
    ['an adult section', `,ADULT MEMBERS\nName\nDana Wren\n,YOUTH MEMBERS\n${CLEAN_CSV}`],
    [
      'a heading for leaders',
      'Name\nLeaders\nDana Wren\nWolf\nAva R\nBear\nJosé D\nFormer scouts\nBen K',
    ],
    ["a den's leader under its heading", 'Wolf\nDana Wren (Den Leader)\nAva R\nBear\nJosé D'],
    ['a den named Adults', `${CLEAN_CSV}Dana,Wren,Adults`],
  ])

  test("a contact's relationship does not omit the scout", () => {
    expect(listScouts('Name,Emergency contact,Relationship\nAva R,Dana Wren,Mother')).toEqual([
      'Ava|R|',
    ])
  })

  test("a parent's role does not omit the scout", () => {
    expect(listScouts('Parent name,Role,Scout\nDana Wren,Den Leader,Ava R')).toEqual(['Ava|R|'])
  })
})

describe('dens', () => {
  testLayouts([
    ['heading rows', 'First,Last\nWolf,\nAva,Rookwood\nBear - Mrs. Wren,\nJosé,Dávila'],
    [
      'a header under each heading',
      'Wolf\nName,Phone\nAva R,555-0100\nBear\nName,Phone\nJosé D,555-0101',
    ],
    ['grades as headings', 'Name\n2nd Grade\nAva R\nThird grade\nJosé D'],
    ['a grade column', 'Name,Grade\nAva R,Second\nJosé D,3rd grade'],
    ['grades with ranks', 'Name,Grade (2027-28)\nAva R,2nd/Wolf\nJosé D,Bear 3rd grade'],
    ['a rank column', 'Name,Rank\nAva R,Wolf\nJosé D,Bear'],
    ['ranks with grades', 'Name,Den\nAva R,Wolf (2nd grade)\nJosé D,3rd grade - Bear'],
    ['ranks beside den numbers', 'Name,Den,Rank\nAva R,3,Wolf\nJosé D,4,Bear'],
    ['grades beside an empty den column', 'Name,Den,Grade\nAva R,,2\nJosé D,,3'],
    ['dens under an unknown label', 'Name,Team\nAva R,Wolf\nJosé D,Bear'],
  ])

  test('"First" beside "Second" labels the scouts of a grade', () => {
    expect(listScouts('First,Second\nAva R,Ben K')).toEqual(['Ava|R|Tiger', 'Ben|K|Wolf'])
  })

  test.each([
    ['"Unassigned"', 'Name,Den\nAva R,Unassigned'],
    ['"First" as the label of first names', 'First,Last\nAva,Rookwood'],
    ['Bobcat as a rank', 'Name,Rank\nAva R,Bobcat'],
    ['a grade outside Cub Scouts', 'Name,Grade\nAva R,7'],
    ["the Rank of Scouting's own export", 'Name,BSA Number,Rank\nAva R,101,Tiger'],
  ])('%s is no den', (_description, text) => {
    expect(listScouts(text)).toEqual(['Ava|R|'])
  })

  test('a den in a merged cell applies to each of its rows', () => {
    expect(listScouts('Den,Name\nWolf,Ava R\n,Ben K')).toEqual(['Ava|R|Wolf', 'Ben|K|Wolf'])
  })
})

test.each([
  ['numbered columns', 'Scout 1,Den 1,Scout 2,Den 2\nAva Rookwood,Wolf,Ben,Lion'],
  ['repeated questions', "Scout's name,Grade,Scout's name,Grade\nAva Rookwood,2,Ben Rookwood,K"],
  ['a sibling column', 'Scout,Grade,Sibling\nAva Rookwood,2nd,Ben (K)\nN/A,,none'],
  ['one cell', 'Scouts,Dens\nAva and Ben Rookwood,Wolf / Lion'],
  ['the lines of one cell', 'Scout,Den\n"Ava Rookwood\nBen Rookwood","Wolf\nLion"'],
  ['one first-name cell', 'Last,First,Den\nRookwood,"Ava, Ben","Wolf, Lion"'],
])('reads siblings in %s', (_description, text) => {
  expect(listScouts(text)).toEqual(['Ava|R|Wolf', 'Ben|R|Lion'])
})

test('reads a comma as a list in a column of first names', () => {
  expect(listScouts('Kids,Den\n"Ava, Ben",\nIsla,\nNoah,')).toEqual([
    'Ava||',
    'Ben||',
    'Isla||',
    'Noah||',
  ])
})

describe('text without a header', () => {
  testLayouts([
    ['a den after each name', 'Ava R, Wolf\nJosé de Ávila (Bear)'],
    ['a den before the names', 'Wolf: Ava Rookwood\nBear: José Dávila'],
    ['den headings and numbers', 'Wolf:\n1. Ava Rookwood\n\nBear\n2. José D.'],
    ['spreadsheet cells', 'Ava\tR\tWolf\nJosé\tD\tBear'],
    [
      'cells with other columns',
      '1\tAva Rookwood\ta@pack.example\tWolf\n2\tJosé Dávila\tj@pack.example\tBear',
    ],
    ['quoted cells', '"Rookwood, Ava",Wolf\n"Dávila, José",Bear'],
  ])

  test('reads one line of whole names as a list', () => {
    expect(listScouts('Ava Rookwood, Ben Kettleby, Isla Marsh')).toEqual([
      'Ava|R|',
      'Ben|K|',
      'Isla|M|',
    ])
  })

  test('reads a K after a first name as an initial, and after a whole name as a grade', () => {
    expect(listScouts('Ben, K\nAva R, K')).toEqual(['Ben|K|', 'Ava|R|Lion'])
  })

  test.each(['Ava, Rookwood, Wolf', 'Rookwood\tAva', 'Dana Wren\tAva Rookwood\tWolf'])(
    'chooses no name column for %j',
    (text) => {
      expect(detectLayout(text).scouts[0].name).toBeUndefined()
    },
  )

  test.each([
    ['Ava, Rookwood, Wolf\nJosé Dávila, Bear', 0],
    ['Rookwood, Ava, Wolf\nJosé Dávila, Bear', 1],
  ])('reads %j once a leader chooses column %d', (text, nameColumn) => {
    const layout = detectLayout(text)
    const columns = chooseNameColumn(layout.table, nameColumn)

    expect(readRoster(updateScoutColumns(layout, 0, columns)).scouts).toMatchObject(EXPECTED_SCOUTS)
  })
})

test.each([
  ['empty', ' \n'],
  ['noNameColumn', 'Date,Amount\n2027-01-01,5'],
  ['noNameColumn', 'Parent name,Den\nDana Wren,Wolf'],
  ['noScouts', 'Name,Den\n'],
  ['invalidQuotes', 'Name,Den\nAva R,"Wolf\nBen Kettleby,Bear'],
  ['extraCells', 'Name,Den\nAva, Rookwood, Wolf'],
  ['extraCells', 'Name,Den,Notes\nRookwood,Ava,Wolf'],
  ['cellTooLong', `Name\n${'A'.repeat(31)} R`],
  ['tooManyColumns', `Name${','.repeat(1000)}`],
  ['tooManyScouts', `Name\n${'Ava R\n'.repeat(501)}`],
])('rejects a file with code %s', (code, text) => {
  expect(() => parseRosterCsv(text)).toThrow(`code ${code}`)
})

test.each(['latin1', 'utf16le'])('rejects %s bytes as wrongly encoded', (encoding) => {
  const bytes = Buffer.from(CLEAN_CSV, encoding)

  expect(() => parseRosterCsv(decodeCsv(bytes))).toThrow('code encoding')
})

test('ignores a corrupt byte in a label, an unused column or an omitted row', () => {
  const text = 'Scout\x92s name,Role,Notes\nAva R,,can\x92t swim\nRen\xe9e Wren,Cubmaster,'

  expect(listScouts(decodeCsv(Buffer.from(text, 'latin1')))).toEqual(['Ava|R|'])
})

test('two spellings of a rank with two den numbers are two dens', () => {
  const text = 'First,Last,Den,Den number\nAva,Ruiz,Wolves,3\nBen,Kim,Wolf,7'

  expect(listScouts(text)).toEqual(['Ava|R|Wolves 3', 'Ben|K|Wolf 7'])
})

describe('Spanish sheets', () => {
  test.each([
    ['León', 'Lion'],
    ['Tigres', 'Tiger'],
    ['Lobos 3', 'Wolf 3'],
    ['Den de Osos', 'Bear'],
    ['Flecha de Luz', 'Arrow of Light'],
    ['Osos Polares', 'Osos Polares'],
    ['webelos', 'webelos'],
  ])('reads the den %s as %s', (cell, expectedDen) => {
    expect(listScouts(`Nombre,Apellido,Den\nAna,Ruiz,${cell}`)).toEqual([`Ana|R|${expectedDen}`])
  })

  test('omits an adult by role', () => {
    expect(listScouts('Nombre,Apellido,Den,Rol\nAna,Ruiz,Lobo,Scout\nEva,Paz,Lobo,Líder')).toEqual([
      'Ana|R|Wolf',
    ])
  })

  test.each(['Eva Paz (líder),Lobos', 'Líder: Eva Paz,Lobos', 'Eva Paz,Líder de Lobos'])(
    'omits the adult in the row %s',
    (row) => {
      expect(listScouts(`Nombre completo,Den\nAna Ruiz,Lobos\n${row}`)).toEqual(['Ana|R|Wolf'])
    },
  )

  test('reads Líder in a name column as a name', () => {
    expect(listScouts('Nombre,Apellido\nLíder,Paz\nAna,Ruiz')).toEqual(['Líder|P|', 'Ana|R|'])
  })

  test('reads Leon in a name column as a name', () => {
    expect(listScouts('Nombre,Apellido\nLeon,Ruiz\nAna,León')).toEqual(['Leon|R|', 'Ana|L|'])
  })

  testLayouts([
    ['an initial and a rank', 'Rango,Inicial del apellido,Nombre\nWolf,R,Ava\nBear,D,José'],
    ['ordinal grades', 'Nombre,Apellido,Grado\nAva,Ruiz,2.º grado\nJosé,Díaz,3.er grado'],
  ])
})
