import type { AwardItem } from '../../generated/api'
import { groupBy, sortBy } from '../collections'
import { areDenNamesCompatible } from '../dens/denNames'
import type { ImportedScout, RosterScout } from '../scouts/roster'
import { normalizeText } from '../text'
import { getAwardKey, normalizeAwardName } from './awardNames'
import type { AwardRow } from './parseAwardCsv'

type ResolvedAwardRow = ImportedScout & Omit<AwardRow, 'den'>

/** A roster scout, a scout to create, or a recipient whose awards are not imported. */
export type RecipientMatch = RosterScout | 'new' | 'omitted'

/** One scout of an award file. */
export type Recipient = {
  awards: string[]
  /** The roster scouts with this name, in any den. */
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
  const scoutsByFirstName = groupBy(scouts, ({ firstName }) => normalizeText(firstName))
  const recipients = new Map<number, Recipient>()
  for (const { award, recipientIndex: index, ...draft } of rows) {
    const recipient = recipients.get(index) ?? {
      awards: [],
      candidates: (scoutsByFirstName.get(normalizeText(draft.firstName)) ?? []).filter((scout) =>
        areInitialsCompatible(scout.lastInitial, draft.lastInitial),
      ),
      draft,
      index,
    }
    recipients.set(index, {
      ...recipient,
      awards: [...recipient.awards, normalizeAwardName(award)],
    })
  }
  return [...recipients.values()]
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
    !recipient.match && recipient.candidates.every((scout) => matchedScouts.has(scout))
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
    recipient.awards.every((award) => existingKeys.has(getAwardKey({ award, scoutId }))),
  )
}

function isPossibleMatch({ candidates, draft }: Recipient, scout: RosterScout): boolean {
  return candidates.includes(scout) && areDenNamesCompatible(scout.den, draft.den)
}

function areInitialsCompatible(left: string, right: string): boolean {
  return !left || !right || normalizeText(left) === normalizeText(right)
}
