import type { AwardItem } from '../../generated/api'
import { findStatedRank, getAwardKey } from '../awards/awardNames'
import { type Rank, RANKS } from '../dens/ranks'
import { findRecords } from '../records/tables'
import type { LocalDate } from '../time/localTime'
import { type Advancement, listNamedAdvancements } from './advancements'
import { findMeeting, getScoutGrade, type ProgressSource } from './progressSource'

/** `statedRank` is the rank that an imported name had before it was normalized. */
export type AwardName = { award: string; statedRank?: Rank | undefined }

/**
 * Returns what the name denotes for a scout in `grade`. The rank comes from the name, or else from
 * the grade. An earlier rank's unique name counts. A later rank's, such as "Swimming", does not.
 */
export function identifyAward(
  { award, statedRank = findStatedRank(award) }: AwardName,
  grade: number | undefined,
): Advancement | undefined {
  const candidates = listNamedAdvancements(award)
  const ownRank = grade === undefined ? undefined : RANKS[Math.min(grade, RANKS.length - 1)]
  const isReached = ({ rank }: Advancement): boolean => RANKS.indexOf(rank) <= (grade ?? Infinity)
  return (
    candidates.find(({ rank }) => rank === (statedRank ?? ownRank)) ??
    (candidates.length === 1 ? candidates.find(isReached) : undefined)
  )
}

/** The date of the meeting that first listed the award. */
export function getAwardDate(source: ProgressSource, item: AwardItem): LocalDate | undefined {
  return item.carriedFromDate ?? findMeeting(source, item.meetingId)?.date
}

/** An award stores no `adventureId` if version 1 saved it, or if its scout had no rank then. */
export function getAwardAdventureId(source: ProgressSource, item: AwardItem): string | undefined {
  if (item.adventureId !== '') {
    return item.adventureId
  }
  const date = getAwardDate(source, item)
  return date && identifyAward(item, getScoutGrade(source, item.scoutId, date))?.id
}

/** Like getAwardKey, but different for the same name in two ranks. */
export function getDuplicateKey(source: ProgressSource, item: AwardItem): string {
  const adventureId = getAwardAdventureId(source, item)
  return adventureId ? `${item.scoutId}:${adventureId}` : getAwardKey(item)
}

/** False for an award that progress added and nobody has handed out, which attendance can revoke. */
export function isAwardFinal({ adventureId, given, isConfirmed }: AwardItem): boolean {
  return given || isConfirmed || adventureId === ''
}

export function indexScoutAwards(source: ProgressSource, scoutId: string): Map<string, AwardItem> {
  return indexAwards(source, findRecords(source.tables, 'awardItem', 'scoutId', scoutId))
}

/** Maps each adventure's or badge's id to one scout's award. Of two, a given one takes precedence. */
export function indexAwards(
  source: ProgressSource,
  items: readonly AwardItem[],
): Map<string, AwardItem> {
  const awards = new Map<string, AwardItem>()
  for (const item of items) {
    const adventureId = getAwardAdventureId(source, item)
    if (adventureId && !awards.get(adventureId)?.given) {
      awards.set(adventureId, item)
    }
  }
  return awards
}
