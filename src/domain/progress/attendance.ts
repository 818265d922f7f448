import type { Meeting, Scout } from '../../generated/api'
import { type Rank, RANKS } from '../dens/ranks'
import type { ResolvedMeeting } from '../meetings/meeting'
import type { LocalDate } from '../time/localTime'
import { getDenGrade, getScoutGrade, type ProgressSource } from './progressSource'

export type WrapUp = Pick<Meeting, 'absentScoutIds' | 'expectedScoutIds' | 'finishedRequirements'>

export function countAttendees({ absentScoutIds, expectedScoutIds }: WrapUp): number {
  return expectedScoutIds.filter((scoutId) => !absentScoutIds.includes(scoutId)).length
}

/** True unless the scout was archived on or before `date`. */
export function isOnRoster({ archivedOn }: Scout, date: LocalDate): boolean {
  return archivedOn === null || archivedOn > date
}

/**
 * True if the meeting's work on `rank` counts for someone in `grade`. Last year's rank counts too,
 * unless the meeting is shared with those who now have that rank.
 */
export function isRankCredited(
  source: ProgressSource,
  { date, event, expectedScoutIds }: ResolvedMeeting,
  grade: number | undefined,
  rank: Rank,
): boolean {
  const rankGrade = RANKS.indexOf(rank)
  if (grade !== rankGrade + 1) {
    return grade === rankGrade
  }
  return (
    !event?.denIds.some((denId) => getDenGrade(source, denId, date) === rankGrade) &&
    !expectedScoutIds.some((scoutId) => getScoutGrade(source, scoutId, date) === rankGrade)
  )
}
