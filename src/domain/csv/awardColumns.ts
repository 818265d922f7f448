import { isAdventure, isCatalogAward } from '../awards/awardNames'
import { sortBy } from '../collections'
import { isMajority, isMark, isNo } from './cellValues'
import type { Header } from './headers'
import { detectRosterLayout, type RosterLayout } from './scoutColumns'
import { splitAwards } from './splitAwards'
import { listSampleValues, type Table } from './table'

/** In a grid, each column's label is an award, and a mark in a cell gives it to that row's scout. */
export type AwardColumns = { indexes: number[]; isGrid: boolean }

const AWARD_TYPE_PATTERN = /^(adventure|(belt )?loop|pin|patch|badge|rank|required|elective)$/i
const NON_AWARD_KEY_PATTERN =
  /date|dob|birth|dues|paid|fee|form$|total|count$|^age$|qty|quantity|bought|purchased|ordered|approved|awarded|given|earned|completed|present|attend|joined|regist|zip|requirement/
const REQUIREMENT_LABEL_PATTERN = /^(req\w*\.? ?)?\d+[a-z]?([.):/-]|$)|#\d/i

export type AwardLayout = RosterLayout & { awards: AwardColumns }

export function detectAwardLayout(table: Table): AwardLayout {
  const layout = detectRosterLayout(table)
  const { indexes, isGrid } = detectAwardColumns(table)
  const isUnused = (index: number): boolean => layout.scouts.every(({ name }) => name !== index)
  return { ...layout, awards: { indexes: indexes.filter(isUnused), isGrid } }
}

function detectAwardColumns(table: Table): AwardColumns {
  const indexes = findAwardHeaders(table).map(({ index }) => index)
  if (indexes.length > 0) {
    return { indexes, isGrid: false }
  }
  if (table.headers.some(({ label }) => isAdventure(label))) {
    return chooseGridColumns(table)
  }
  const headers = table.headers.filter(
    ({ index, role }) =>
      !role && listSampleValues(table, index).flatMap(splitAwards).some(isAdventure),
  )
  return { indexes: headers.map(({ index }) => index), isGrid: false }
}

/** Chooses each column of a catalog award, and each other column of marks that may be an award. */
export function chooseGridColumns(table: Table): AwardColumns {
  const headers = table.headers.filter(
    ({ index, key, label, role }) =>
      isCatalogAward(label) ||
      (!role &&
        key !== '' &&
        !NON_AWARD_KEY_PATTERN.test(key) &&
        !REQUIREMENT_LABEL_PATTERN.test(label) &&
        isMajority(listSampleValues(table, index), isFlag)),
  )
  return { indexes: headers.map(({ index }) => index), isGrid: true }
}

/** Returns every award column of the highest priority, such as "Award 1" and "Award 2". */
function findAwardHeaders(table: Table): Header[] {
  const headers = table.headers.filter(
    ({ index, role }) =>
      (role === 'award' || role === 'item') &&
      !isMajority(
        listSampleValues(table, index),
        (value) => isFlag(value) || AWARD_TYPE_PATTERN.test(value),
      ),
  )
  // The corner cell of a transposed grid says "Adventure" above the scouts' names.
  const candidates = headers.filter(({ index }) => table.shape !== 'transposed' || index > 0)
  const [best] = sortBy(candidates, ({ priority }) => priority)
  return candidates.filter(({ priority }) => priority === best?.priority)
}

function isFlag(text: string): boolean {
  return isMark(text) || isNo(text)
}
