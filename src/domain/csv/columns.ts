/** The accepted header keys of each column, in descending priority. */
const HEADER_KEYS = {
  advancementType: ['advancementtype'],
  approved: ['approved'],
  award: ['itemname', 'advancement', 'award', 'awardname', 'awards', 'adventure', 'badge', 'item'],
  awarded: ['awarded'],
  den: ['den', 'dentype', 'denname', 'patrol', 'patrolname'],
  denNumber: ['dennumber', 'denno'],
  firstName: ['scoutfirstname', 'firstname', 'first', 'givenname'],
  fullName: ['scoutname', 'scoutsname', 'scout', 'scouts', 'cubscout', 'name', 'names', 'fullname'],
  lastName: ['scoutlastname', 'lastname', 'last', 'surname', 'lastinitial', 'initial'],
  memberId: ['bsamemberid', 'memberid'],
  memberType: ['membertype', 'role', 'type'],
  position: ['positionname'],
}

export type ColumnName = keyof typeof HEADER_KEYS
export type ColumnIndexes = Partial<Record<ColumnName, number>>

/** Reads `cells` as a header row. Only whole names match, so "Date Joined Den" is not a den. */
export function findColumnIndexes(cells: readonly string[]): ColumnIndexes {
  const cellKeys = cells.map((cell) => cell.toLowerCase().replace(/[^a-z0-9]/g, ''))
  const entries = Object.entries(HEADER_KEYS).flatMap(([columnName, headerKeys]) => {
    const matchedKey = headerKeys.find((key) => cellKeys.includes(key))
    return matchedKey ? [[columnName, cellKeys.indexOf(matchedKey)]] : []
  })
  return Object.fromEntries(entries)
}

export function hasNameColumn(columns: ColumnIndexes): boolean {
  return 'firstName' in columns || 'fullName' in columns
}
