import { detectAwardLayout } from './awardColumns'
import { parseAwardCsv, readAwards } from './parseAwardCsv'
import { parseRosterCsv, readRoster } from './parseRosterCsv'
import { readAwardSheet, readRosterSheet } from './readSheet'
import { detectRosterLayout } from './scoutColumns'
import { buildTable } from './table'

function listScouts(text: string) {
  return parseRosterCsv(text).map((scout) => Object.values(scout).join('|'))
}

function listAwards(text: string) {
  return parseAwardCsv(text).map(({ award, den, firstName, lastInitial }) =>
    [firstName, lastInitial, den, award].join('|'),
  )
}

function detectLayout(text: string) {
  return detectRosterLayout(buildTable(readRosterSheet(text)))
}

describe.each([
  ['Lobos', 'Wolf'],
  ['LOBO', 'Wolf'],
  ['Los Lobos', 'Wolf'],
  ['Den de los Lobos', 'Wolf'],
  ['Lobos 3', 'Wolf 3'],
  ['Den 3 - Lobos', 'Den 3 - Wolf'],
  ['Lobos (2do grado)', 'Wolf'],
  ['Leones', 'Lion'],
  ['Den León', 'Den Lion'],
  ['León 2', 'Lion 2'],
  ['Tigre', 'Tiger'],
  ['Osas', 'Bear'],
  ['Den de Webelos', 'Webelos'],
  ['Flecha de Luz', 'Arrow of Light'],
  ['Sin den', ''],
])('%s', (text, expectedDen) => {
  test('is a heading', () => {
    expect(listScouts(`${text}\nAna Ruiz`)).toEqual([`Ana|R|${expectedDen}`])
  })

  test('is a value of a den column', () => {
    expect(listScouts(`Nombre,Apellido,Den\nAna,Ruiz,${text}`)).toEqual([`Ana|R|${expectedDen}`])
  })
})

test.each([
  ['headings with notes', 'Lobos - Sra. Vega\nAna Ruiz\nOsos (1):\nLuis Paz'],
  ['headings below a header', 'Nombre,Apellido\nLobos,\nAna,Ruiz\nOsos,\nLuis,Paz'],
  ['headings in the last name column', 'Apellido,Nombre\nLobos,\nRuiz,Ana\nOsos,\nPaz,Luis'],
  ['headings beside a note', 'Nombre,Notas\nLobos,Martes\nAna Ruiz,\nOsos,Jueves\nLuis Paz,'],
  ['a title and emoji', 'Lista de scouts\n🐺 Lobos\nAna Ruiz\n🐻 Osos\nLuis Paz'],
  ['emoji after headings', '*Den de Lobos* 🐺\nAna Ruiz\nOsos ⚜️\nLuis Paz'],
  ['a den before a colon', 'Lobos: Ana Ruiz\nOsos: Luis Paz'],
  ['a den after a comma', 'Ana Ruiz, Lobos\nLuis Paz, Osos'],
  ['a den in parentheses', 'Nombre\nAna Ruiz (Lobo)\nLuis Paz (Oso)'],
  ['a column for each den', 'Lobos,Osos\nAna Ruiz,Luis Paz'],
  ['a den column with an unknown label', 'Nombre,Equipo\nAna Ruiz,Lobos\nLuis Paz,Osos'],
  ['whole names', 'Nombres y apellidos,Nombre del den\nAna Ruiz,Lobos\nLuis Paz,Osos'],
  ['last names first', 'Apellidos y nombre,Den\nRuiz Vega Ana,Lobos\nPaz Luis,Osos'],
  ['a student column', 'Alumno,Grado escolar\nAna Ruiz,2\nLuis Paz,3'],
  [
    'two last name columns',
    'Primer nombre,Apellido materno,Apellido paterno,Den\nAna,Vega,Ruiz,Lobo\nLuis,Sosa,Paz,Oso',
  ],
])('reads a roster with %s', (_description, text) => {
  expect(listScouts(text)).toEqual(['Ana|R|Wolf', 'Luis|P|Bear'])
})

test.each([
  ['Lobos: Ana Ruiz, Luis Paz y Eva Gil', ['Ana|R|Wolf', 'Luis|P|Wolf', 'Eva|G|Wolf']],
  ['Osos: Luis Paz e Isabel Gil', ['Luis|P|Bear', 'Isabel|G|Bear']],
  ['Nombre completo,Den\nAna y Luis Paz,Lobos y Osos', ['Ana|P|Wolf', 'Luis|P|Bear']],
])('the conjunction in %j separates scouts', (text, expectedScouts) => {
  expect(listScouts(text)).toEqual(expectedScouts)
})

test.each(['Ana Y Ruiz', 'ana y ruiz'])('%j is one scout with a middle initial', (text) => {
  expect(listScouts(text)).toHaveLength(1)
})

describe('León', () => {
  test.each([
    ['with a last name', 'Lobos\nLeón Ruiz', 'León|R|Wolf'],
    ['among first names', 'Lobos\nLeón\nAna', 'León||Wolf'],
    ['below a singular heading', 'Tigre\nAna\nLeón\nLuis', 'León||Tiger'],
    ['first in a list without headings', 'León\nAna', 'León||'],
    ['directly above the first heading', 'León\nTigre\nLuis', 'León||'],
    ['before a grade', 'Osos\nAna\nLuis\nLeón - 2do grado', 'León||Wolf'],
    ['with a list number', 'Nombre\n1. León\n2. Ana', 'León||'],
    ['before a den', 'León, Lobos\nAna, Osos', 'León||Wolf'],
    ['before a den in parentheses', 'León (Lobos)\nAna (Osos)', 'León||Wolf'],
    ['after a den', 'Lobos, León\nOsos, Ana', 'León||Wolf'],
    ['after a last name', 'Nombre completo\n"Ruiz Vega, León"\n"Paz, Ana"', 'León|R|'],
  ])('%s is a scout', (_description, text, expectedScout) => {
    expect(listScouts(text)).toContain(expectedScout)
  })

  test.each([
    ['before a colon', 'León:\nAna Ruiz\nOsos:\nLuis Paz'],
    ['before a list, like the other lines', 'León: Ana Ruiz\nOso: Luis Paz'],
    ['as the first of the singular headings', 'León\nAna Ruiz\nOso\nLuis Paz'],
    ['where other lines have a den', 'Ana Ruiz, León\nLuis Paz, Oso'],
  ])('%s is a den', (_description, text) => {
    expect(listScouts(text)).toEqual(['Ana|R|Lion', 'Luis|P|Bear'])
  })

  test('before a note is reported', () => {
    const layout = detectLayout('Ana Ruiz\nLuis Paz\nLeón: nuevo')

    expect(readRoster(layout).unreadableRowNumbers).toEqual([3])
  })

  test('alone among whole names is left for the leader to confirm', () => {
    const { scouts } = readRoster(detectLayout('Tigre\nAna Ruiz\nLeón\nLuis Paz'))

    expect(scouts[1]).toMatchObject({ ambiguity: 'singleName', firstName: 'León' })
  })
})

describe('the last name Lobos', () => {
  test.each([
    ['in a whole name', 'Osos\nAna Lobos'],
    ['in its column', 'Nombre,Apellido,Den\nAna,Lobos,Osos'],
    ['in the first column', 'Apellido,Nombre,Den\nLobos,Ana,Osos'],
    ['before a comma', 'Nombre completo,Den\n"Lobos, Ana",Osos'],
  ])('%s gives the initial', (_description, text) => {
    expect(listScouts(text)).toEqual(['Ana|L|Bear'])
  })

  test.each(['Lobos, Ana\nPaz, Luis', 'Ana,Lobos,Osos\nLuis,Paz,Osos'])(
    'in %j leaves the name column to the leader',
    (text) => {
      expect(detectLayout(text).scouts[0].name).toBeUndefined()
    },
  )

  test('without a first name is reported', () => {
    const layout = detectLayout('Nombre,Apellido\nAna,Ruiz\n,Lobos')

    expect(readRoster(layout).unreadableRowNumbers).toEqual([3])
  })
})

describe('awards', () => {
  test.each([
    ['den headings', 'Nombre,Premio\nLobos\nLeón Ruiz,Bobcat\nOsos\nAna Lobos,Whittling'],
    ['no header', 'León Ruiz,Lobos,Bobcat\nAna Lobos,Osos,Whittling'],
    ['lists below dens', 'Lobos\nBobcat: León Ruiz\nOsos\nWhittling: Ana Lobos'],
    [
      'a column of those already given',
      'Nombre,Den,Presilla,Entregado\nLeón Ruiz,Lobo,Bobcat,\nAna Lobos,Oso,Whittling,no\nLuis Paz,Oso,Bobcat,sí',
    ],
  ])('are read with %s', (_description, text) => {
    expect(listAwards(text)).toEqual(['León|R|Wolf|Bobcat', 'Ana|L|Bear|Whittling'])
  })

  test('are separated by a conjunction', () => {
    expect(listAwards('Nombre,Premio\nAna Ruiz,Bobcat y Whittling')).toEqual([
      'Ana|R||Bobcat',
      'Ana|R||Whittling',
    ])
  })

  test('for "Todos los Lobos" create no scout', () => {
    expect(listAwards('Nombre,Premio\nAna Ruiz,Bobcat\nTodos los Lobos,Bobcat')).toHaveLength(1)
  })

  test('below the heading León belong to that scout', () => {
    expect(listAwards('León:\n- Bobcat\nAna:\n- Whittling')).toContain('León|||Bobcat')
  })

  test('for a den in place of a scout are reported', () => {
    const sheet = readAwardSheet('Nombre,Premio\nAna Ruiz,Bobcat\nLobos,Bobcat')

    expect(readAwards(detectAwardLayout(buildTable(sheet))).incompleteRowNumbers).toEqual([3])
  })
})
