import awardContent from '../../../content/awards.json'
import { type Adventure, listAdventures } from '../adventures/adventures'
import { normalizeAwardName } from '../awards/awardNames'
import { groupBy } from '../collections'
import { ENGLISH_RANK_NAMES, type Rank, RANKS } from '../dens/ranks'

export const RANK_ELECTIVE_COUNT = 2
/** Six required adventures and the electives. */
export const RANK_ADVENTURE_COUNT = 8

/**
 * What a scout earns once: an adventure or a rank's badge. Range electives and badges have no
 * requirements here.
 */
export type Advancement = Omit<Adventure, 'url'>

type Catalog = {
  adventuresByRank: Map<Rank, Advancement[]>
  byId: Map<string, Advancement>
  byName: Map<string, Advancement[]>
}

let cachedCatalog: Catalog | undefined

/** Returns the required adventures, the electives, then the range electives. */
export function listRankAdventures(rank: Rank): readonly Advancement[] {
  return getCatalog().adventuresByRank.get(rank) ?? []
}

export function getBadge(rank: Rank): Advancement {
  const badgeNames: Record<string, string> = awardContent.badgeByRank
  return buildAdvancement('badge', badgeNames[ENGLISH_RANK_NAMES[rank]] ?? '', rank)
}

export function isBadge({ id, rank }: Advancement): boolean {
  return id === getBadge(rank).id
}

export function findAdvancement(id: string): Advancement | undefined {
  return getCatalog().byId.get(id)
}

/** Returns one entry for each rank that has an award of this name, in any spelling. */
export function listNamedAdvancements(awardName: string): readonly Advancement[] {
  return getCatalog().byName.get(normalizeAwardName(awardName)) ?? []
}

/** Built on first use, so that start-up does not load the content. */
function getCatalog(): Catalog {
  if (!cachedCatalog) {
    const adventures = RANKS.flatMap((rank) => [
      ...listAdventures(rank),
      ...listRangeElectives(rank),
    ])
    const advancements = [...adventures, ...RANKS.map(getBadge)]
    cachedCatalog = {
      adventuresByRank: groupBy(adventures, ({ rank }) => rank),
      byId: new Map(advancements.map((entry) => [entry.id, entry])),
      byName: groupBy(advancements, ({ name }) => name),
    }
  }
  return cachedCatalog
}

function listRangeElectives(rank: Rank): Advancement[] {
  const namesByRank: Record<string, string[]> = awardContent.rangeElectivesByRank
  const names = namesByRank[ENGLISH_RANK_NAMES[rank]] ?? []
  return names.map((name) => buildAdvancement(name, name, rank))
}

/** The id, such as "bb-gun-webelos", is stored in planning records, so its format never changes. */
function buildAdvancement(idPrefix: string, name: string, rank: Rank): Advancement {
  const id = `${idPrefix} ${rank}`.toLowerCase().replace(/[ _]/g, '-')
  return { id, isRequired: false, name, rank, requirements: [] }
}
