import type { AwardItem } from '../../generated/api'
import { groupBy, sortBy } from '../collections'
import { areDenNamesCompatible } from '../dens/denNames'
import type { Rank } from '../dens/ranks'
import { NameIndex } from '../scouts/NameIndex'
import {
  type ImportedScout,
  listImportedNames,
  needsConfirmation,
  type RosterScout,
  type SheetScout,
} from '../scouts/roster'
import { normalizeText } from '../text'
import { findStatedRank, getAwardKey, normalizeAwardName } from './awardNames'

export type AwardRow = SheetScout & {
  award: string
  /** Equal for the rows of one scout. It separates two "Liam T" without keeping a last name. */
  recipientIndex: number
}

/** `award` has the catalog's spelling. `statedRank` is the rank in a name such as "Bobcat (Wolf)". */
export type RecipientAward = { award: string; statedRank: Rank | undefined }

type ResolvedAwardRow = ImportedScout & Omit<AwardRow, 'den'>

/** A roster scout, a scout to create, or a recipient whose awards are not imported. */
export type RecipientMatch = RosterScout | 'new' | 'omitted'

/** One scout of an award file. */
export type Recipient = {
  awards: RecipientAward[]
  /** The roster scouts with this name, or else with a similar one, in any den. */
  candidates: RosterScout[]
  draft: ImportedScout
  index: number
  /** Undefined if the match is ambiguous and the user must choose. */
  match?: RecipientMatch
}

/** Groups `rows` by recipient, and matches each to the roster where that is unambiguous. */
export function matchRecipients(
  rows: readonly ResolvedAwardRow[],
  scouts: readonly RosterScout[],
  existingAwards: readonly AwardItem[],
): Recipient[] {
  const recipients = listRecipients(rows, scouts)
  const existingKeys = new Set(existingAwards.map(getAwardKey))
  const groups = groupBy(recipients, ({ draft }) => normalizeText(draft.firstName))
  return [...groups.values()].flatMap((group) => matchGroup(group, existingKeys))
}

function listRecipients(
  rows: readonly ResolvedAwardRow[],
  scouts: readonly RosterScout[],
): Recipient[] {
  const nameIndex = new NameIndex(scouts)
  return [...groupBy(rows, ({ recipientIndex }) => recipientIndex)].map(([index, scoutRows]) => {
    // A sheet may give a scout's initial or den on only some of the rows.
    const draft = sortBy(
      scoutRows,
      ({ lastInitial }) => Number(!lastInitial),
      ({ den }) => Number(!den),
    )[0]!
    const similarScouts = nameIndex.listSimilarScouts(draft)
    const namedScouts = similarScouts.filter((scout) => hasImportedName(scout, draft))
    return {
      awards: scoutRows.map(({ award }) => ({
        award: normalizeAwardName(award),
        statedRank: findStatedRank(award),
      })),
      candidates: namedScouts.length > 0 ? namedScouts : similarScouts,
      draft,
      index,
    }
  })
}

/** Matches recipients that share a first name. No scout is matched to two of them. */
function matchGroup(group: Recipient[], existingKeys: Set<string>): Recipient[] {
  const matchedScouts = new Set<RosterScout>()
  const matchedGroup = sortBy(group, ({ awards }) => -awards.length).map((recipient) => {
    const match = listCertainScouts(recipient, group, existingKeys).find(
      (scout) => !matchedScouts.has(scout),
    )
    if (match) {
      matchedScouts.add(match)
    }
    return { ...recipient, match }
  })
  return matchedGroup.map((recipient) =>
    !recipient.match &&
    !needsConfirmation(recipient.draft) &&
    recipient.candidates.every((scout) => matchedScouts.has(scout))
      ? { ...recipient, match: 'new' }
      : recipient,
  )
}

/** Returns the scouts that `recipient` can be matched to without asking the user. */
function listCertainScouts(
  recipient: Recipient,
  group: Recipient[],
  existingKeys: Set<string>,
): RosterScout[] {
  const scouts = recipient.candidates.filter((scout) => isPossibleMatch(recipient, scout))
  const recipientCount = group.filter((other) =>
    scouts.some((scout) => isPossibleMatch(other, scout)),
  ).length
  if (scouts.length !== recipientCount) {
    return []
  }
  if (scouts.length === 1) {
    return scouts
  }
  // On a re-import, the awards of the earlier import identify each scout.
  return scouts.filter(({ id: scoutId }) =>
    recipient.awards.every(({ award }) => existingKeys.has(getAwardKey({ award, scoutId }))),
  )
}

function isPossibleMatch({ candidates, draft }: Recipient, scout: RosterScout): boolean {
  return (
    candidates.includes(scout) &&
    hasImportedName(scout, draft) &&
    areDenNamesCompatible(scout.den, draft.den)
  )
}

function hasImportedName(scout: RosterScout, draft: ImportedScout): boolean {
  return listImportedNames(draft).some(
    ({ firstName, lastInitial }) =>
      normalizeText(firstName) === normalizeText(scout.firstName) &&
      areInitialsCompatible(lastInitial, scout.lastInitial),
  )
}

function areInitialsCompatible(left: string, right: string): boolean {
  return !left || !right || normalizeText(left) === normalizeText(right)
}
