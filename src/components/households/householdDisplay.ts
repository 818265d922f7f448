import { sortBy } from '../../domain/collections'
import { omitRepeatedLastName } from '../../domain/members/households'
import { normalizeText } from '../../domain/text'
import type { RespondingHousehold } from '../../generated/api'
import { joinNames } from '../members/joinNames'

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
