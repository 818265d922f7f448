import catalog from '../../../content/awards.json'
import { listAdventures } from '../adventures/adventures'
import { findRank } from '../dens/denNames'
import { ENGLISH_RANK_NAMES, type Rank, RANKS } from '../dens/ranks'
import { MAX_TITLE_LENGTH } from '../limits'
import { collapseWhitespace, matchesQuery, normalizeText } from '../text'

const RANGE_ELECTIVES_BY_RANK: Record<string, string[]> = catalog.rangeElectivesByRank
const BADGE_BY_RANK: Record<string, string> = catalog.badgeByRank
const TYPE_SUFFIX = /( (adventure|badge|belt|emblem|loop|pin|rank))+$/

let catalogNamesByKey: Map<string, string> | undefined

/** Returns the catalog's spelling, such as "Bobcat" for "Bobcat (Wolf) Adventure", or else `name`. */
export function normalizeAwardName(name: string): string {
  const text = collapseWhitespace(name)
  return findCatalogName(text) ?? text
}

export function isCatalogAward(name: string): boolean {
  return name.length <= MAX_TITLE_LENGTH && findCatalogName(collapseWhitespace(name)) !== undefined
}

/** Like isCatalogAward, but false for "Wolf", which is a badge and more often a den. */
export function isAdventure(name: string): boolean {
  return isCatalogAward(name) && !findRank(name)
}

/** Returns the rank in a name such as "Bobcat (Wolf)", which normalizeAwardName removes. */
export function findStatedRank(name: string): Rank | undefined {
  return findRank(/\(([^()]*)\)/.exec(name)?.[1] ?? '')
}

/** Returns the key under which two awards of one scout are duplicates. */
export function getAwardKey({ award, scoutId }: { award: string; scoutId: string }): string {
  return `${scoutId} ${normalizeText(normalizeAwardName(award))}`
}

/** Returns the catalog names for `ranks`, or for all ranks if it is empty. */
export function suggestAwards(ranks: readonly Rank[], query: string): string[] {
  return listCatalogNames(ranks.length > 0 ? ranks : RANKS).filter((name) =>
    matchesQuery(name, query.replaceAll('’', "'")),
  )
}

function findCatalogName(name: string): string | undefined {
  catalogNamesByKey ??= new Map(
    listCatalogNames(RANKS).map((entry) => [getCatalogKey(entry), entry]),
  )
  return catalogNamesByKey.get(getCatalogKey(name))
}

function listCatalogNames(ranks: readonly Rank[]): string[] {
  const rankAwardNames = ranks.flatMap((rank) =>
    listAdventures(rank)
      .map(({ name }) => name)
      .concat(
        RANGE_ELECTIVES_BY_RANK[ENGLISH_RANK_NAMES[rank]] ?? [],
        BADGE_BY_RANK[ENGLISH_RANK_NAMES[rank]] ?? [],
      ),
  )
  return [...new Set([...rankAwardNames, ...catalog.recognitions])]
}

function getCatalogKey(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\.$/, '')
    .replace(/ ?\(([^()]*)\)/, (parenthetical, text) => (findRank(text) ? '' : parenthetical))
    .replace(TYPE_SUFFIX, '')
    .replace('&', 'and')
    .replace(/['’]s\b|[\s!,'’–-]/g, '')
}
