import type { AwardItem, Scout } from '../../generated/api'
import { groupBy, sortBy } from '../collections'
import type { DatedDen } from '../dens/denDirectory'
import { groupScoutsByDen, type RosterScout } from '../scouts/roster'

export type ScoutAwards = { awards: AwardItem[]; scout: Scout }
export type DenAwards = { den: DatedDen | undefined; key: string; recipients: ScoutAwards[] }

/** Groups `awards` by den and scout, in roster order. Scouts without an award are omitted. */
export function groupAwards(
  awards: readonly AwardItem[],
  scouts: readonly RosterScout[],
): DenAwards[] {
  const awardsByScoutId = groupBy(awards, ({ scoutId }) => scoutId)
  return groupScoutsByDen(scouts.filter(({ id }) => awardsByScoutId.has(id))).map((group) => ({
    den: group.den,
    key: group.den?.id ?? 'noDen',
    recipients: group.scouts.map((scout) => ({
      awards: sortBy(awardsByScoutId.get(scout.id) ?? [], ({ award }) => award),
      scout,
    })),
  }))
}

export function listAwardIds(recipients: readonly ScoutAwards[]): string[] {
  return recipients.flatMap(({ awards }) => awards.map(({ id }) => id))
}

/** True if both lists give the same rows in the same order, whichever awards are checked. */
export function haveSameRows(left: readonly AwardItem[], right: readonly AwardItem[]): boolean {
  return (
    left.length === right.length &&
    left.every(({ award, id, scoutId }, index) => {
      const other = right[index]
      return id === other?.id && scoutId === other.scoutId && award === other.award
    })
  )
}
