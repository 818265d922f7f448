import type { Den } from '../../generated/api'
import { findLowerBound } from '../collections'
import { getProgramYearStart } from '../dens/programYear'
import type { Rank } from '../dens/ranks'
import type { ResolvedMeeting } from '../meetings/meeting'
import { findRecords, getRecord, type Tables } from '../records/tables'
import type { Advancement } from './advancements'
import type { ProgressSource } from './progressSource'
import { findRequirementAdventure } from './requirements'

/** Returns the requirements of the meeting's blocks. */
export function listPlannedRequirementIds(tables: Tables, meetingId: string): string[] {
  return findRecords(tables, 'block', 'meetingId', meetingId).flatMap(
    ({ requirements }) => requirements,
  )
}

/** Returns the adventures that the meeting planned or finished a part of. */
export function listMeetingAdventures(
  tables: Tables,
  { finishedRequirements, id }: ResolvedMeeting,
): Advancement[] {
  const requirementIds = [...listPlannedRequirementIds(tables, id), ...finishedRequirements]
  return [...new Set(requirementIds.flatMap((entry) => findRequirementAdventure(entry) ?? []))]
}

/** Returns the meetings of one program year, by a binary search of `sortedMeetings`. */
export function listYearMeetings(
  { directory }: ProgressSource,
  sortedMeetings: readonly ResolvedMeeting[],
  year: number,
): ResolvedMeeting[] {
  function findYearIndex(programYear: number): number {
    const firstDate = getProgramYearStart(programYear, directory.yearStartMonth)
    return findLowerBound(sortedMeetings, ({ date }) => date < firstDate)
  }
  return sortedMeetings.slice(findYearIndex(year), findYearIndex(year + 1))
}

/**
 * Returns the den's meetings of one program year. A meeting for the whole pack, or with no event,
 * is the den's if it works on `rank` with the den's scouts.
 */
export function listDenMeetings(
  source: ProgressSource,
  sortedMeetings: readonly ResolvedMeeting[],
  { den, rank, year }: { den: Den; rank: Rank | undefined; year: number },
): ResolvedMeeting[] {
  const { tables } = source

  function includesDenScouts({ expectedScoutIds }: ResolvedMeeting): boolean {
    return (
      expectedScoutIds.length === 0 ||
      expectedScoutIds.some((scoutId) => getRecord(tables, 'scout', scoutId)?.denId === den.id)
    )
  }

  function hasRankRequirement(meeting: ResolvedMeeting): boolean {
    return listMeetingAdventures(tables, meeting).some((adventure) => adventure.rank === rank)
  }

  return listYearMeetings(source, sortedMeetings, year).filter((meeting) =>
    meeting.event?.denIds.length
      ? meeting.event.denIds.includes(den.id)
      : hasRankRequirement(meeting) && includesDenScouts(meeting),
  )
}
