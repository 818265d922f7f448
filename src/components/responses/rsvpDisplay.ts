import { sortBy } from '../../domain/collections'
import { omitRepeatedLastName } from '../../domain/members/households'
import { type Party, PARTY_FIELDS } from '../../domain/responses/rsvp'
import { normalizeText } from '../../domain/text'
import type { RespondingHousehold } from '../../generated/api'
import { i18n } from '../../global/translations/i18n'
import { joinNames } from '../members/joinNames'

/** "1 adult, 2 scouts". Counts of zero are left out. */
export function formatParty(party: Party): string {
  return PARTY_FIELDS.filter((field) => party[field] > 0)
    .map((field) => i18n.t(`responses.party.counts.${field}`, { count: party[field] }))
    .join(', ')
}

/** "Chris & Ada Okafor", or the name that a leader gave to a family without the app. */
export function formatHousehold({ memberNames, profile }: RespondingHousehold): string {
  return profile?.name ?? joinNames(omitRepeatedLastName(memberNames))
}

export function sortByHouseholdName<Row extends { household: RespondingHousehold }>(
  rows: readonly Row[],
): Row[] {
  const entries = rows.map((row) => ({ name: normalizeText(formatHousehold(row.household)), row }))
  return sortBy(entries, ({ name }) => name).map(({ row }) => row)
}
