import { groupBy } from '../collections'
import { areDenNamesCompatible, parseDenName } from '../dens/denNames'
import { isInitial } from '../scouts/names'
import { normalizeText } from '../text'
import type { ScoutEntry } from './readScouts'

type Identity = {
  /** Equal for the entries of one scout, and counted from 0 in file order. */
  index: number
  /** True for an "Ivy L." in a file that has both Ivy Lane and Ivy Lowe. */
  isAmbiguous: boolean
  /** False if no entry of this scout has more than an initial. */
  hasLastName: boolean
}

/** Returns the identity of each of `entries`. "Ivy L." is the only Ivy whose last name and den fit. */
export function identifyScouts(entries: readonly ScoutEntry[]): Identity[] {
  const fullEntries = new Map(
    entries
      .filter(hasLastName)
      .reverse()
      .map((entry) => [getFullKey(entry), entry]),
  )
  const fullEntriesByName = groupBy([...fullEntries.values()], getFirstNameKey)
  const shortEntriesByKey = groupBy(
    entries.filter((entry) => !hasLastName(entry)),
    getFullKey,
  )
  const indexes = new Map<ScoutEntry, number>()

  return entries.map((entry) => {
    const matches = hasLastName(entry)
      ? [fullEntries.get(getFullKey(entry))!]
      : (fullEntriesByName.get(getFirstNameKey(entry)) ?? []).filter((other) =>
          isShortForm(entry, other),
        )
    const firstEntry =
      matches.length === 1
        ? matches[0]!
        : shortEntriesByKey
            .get(getFullKey(entry))!
            .find((other) => haveCompatibleDens(entry, other))!
    indexes.set(firstEntry, indexes.get(firstEntry) ?? indexes.size)
    return {
      index: indexes.get(firstEntry)!,
      isAmbiguous: matches.length > 1,
      hasLastName: hasLastName(firstEntry),
    }
  })
}

export function haveCompatibleDens(left: ScoutEntry, right: ScoutEntry): boolean {
  return areDenNamesCompatible(parseDenName(left.scout.den), parseDenName(right.scout.den))
}

function isShortForm(shortEntry: ScoutEntry, fullEntry: ScoutEntry): boolean {
  const initial = normalizeText(shortEntry.scout.lastInitial)
  return (
    normalizeText(fullEntry.scout.lastInitial).startsWith(initial) &&
    haveCompatibleDens(shortEntry, fullEntry)
  )
}

function hasLastName({ fullName: { lastName } }: ScoutEntry): boolean {
  return lastName !== '' && !isInitial(lastName)
}

function getFullKey({ fullName, memberId }: ScoutEntry): string {
  return normalizeText(
    `${memberId} ${fullName.firstName} ${fullName.lastName.replace(/[.'’]/g, '')}`,
  )
}

function getFirstNameKey({ fullName }: ScoutEntry): string {
  return normalizeText(fullName.firstName)
}
