import type { AdventureProgress, AwardItem, Meeting, Scout } from '../../generated/api'
import type { Rank } from '../dens/ranks'
import { type ResolvedMeeting, resolveMeetings, sortMeetings } from '../meetings/meeting'
import type { LocalDate } from '../time/localTime'
import {
  type Advancement,
  getBadge,
  listRankAdventures,
  RANK_ADVENTURE_COUNT,
  RANK_ELECTIVE_COUNT,
} from './advancements'
import { isRankCredited } from './attendance'
import { getAwardDate, indexAwards, isAwardFinal } from './awardIdentity'
import { getDenGrade, type ProgressSource } from './progressSource'
import {
  type AdventureRequirement,
  findRequirementAdventure,
  listRequirements,
} from './requirements'
import { findScoutRecords, type ScoutRecords } from './scoutRecords'

/** `meeting` is undefined for a requirement that a leader checked. */
export type Credit = { date: LocalDate; meeting: ResolvedMeeting | undefined }

/** One scout's progress in one adventure, or toward the rank's badge. */
export type ScoutAdventure = {
  adventure: Advancement
  award: AwardItem | undefined
  /** The date of the last requirement. If only the award completes it, the award's date. */
  completedOn: LocalDate | undefined
  finishedCount: number
  isCompletedByAward: boolean
  isEntered: boolean
  scout: Scout
}

/** One scout's progress in one rank. */
export type ScoutProgress = {
  /** Every adventure of the rank, then its badge, by id. */
  adventures: Map<string, ScoutAdventure>
  /** By requirement id. */
  credits: Map<string, Credit>
  /** The completed adventures that count toward the rank, up to RANK_ADVENTURE_COUNT. */
  doneCount: number
  rank: Rank
  scout: Scout
}

const finishedRanksCache = new WeakMap<Meeting, Set<Rank | undefined>>()

/** Reads only records indexed by the scout, so its cost does not grow with the pack's history. */
export function deriveScoutProgress(
  source: ProgressSource,
  scout: Scout,
  rank: Rank,
): ScoutProgress {
  return deriveProgressFromRecords(source, findScoutRecords(source.tables, scout), rank)
}

export function deriveProgressFromRecords(
  source: ProgressSource,
  scoutRecords: ScoutRecords,
  rank: Rank,
): ScoutProgress {
  const { awardItems, progressRecords, scout } = scoutRecords
  const rankIds = new Set([...listRankAdventures(rank), getBadge(rank)].map(({ id }) => id))
  const records = progressRecords.filter(({ adventureId }) => rankIds.has(adventureId))
  const awards = indexAwards(source, awardItems)
  const credits = indexCredits(records, listCreditedMeetings(source, scoutRecords, rank))
  const enteredIds = new Set(
    records.filter(({ isEntered }) => isEntered).map(({ adventureId }) => adventureId),
  )

  /** `dates` has one entry for each finished part, of which `partCount` are needed. */
  function describeAdventure(
    adventure: Advancement,
    dates: LocalDate[],
    partCount: number,
  ): ScoutAdventure {
    const award = awards.get(adventure.id)
    const earnedOn = dates.length === partCount ? dates.sort().at(-1) : undefined
    const awardedOn =
      !earnedOn && award && isAwardFinal(award) ? getAwardDate(source, award) : undefined
    return {
      adventure,
      award,
      completedOn: earnedOn ?? awardedOn,
      finishedCount: dates.length,
      isCompletedByAward: awardedOn !== undefined,
      isEntered: enteredIds.has(adventure.id),
      scout,
    }
  }

  const adventures = listRankAdventures(rank).map((adventure) => {
    const dates = listRequirements(adventure).flatMap(({ id }) => credits.get(id)?.date ?? [])
    return describeAdventure(adventure, dates, adventure.requirements.length)
  })
  const rankDates = listRankDates(adventures)
  const badge = describeAdventure(getBadge(rank), rankDates, RANK_ADVENTURE_COUNT)
  return {
    adventures: new Map([...adventures, badge].map((entry) => [entry.adventure.id, entry])),
    credits,
    doneCount: rankDates.length,
    rank,
    scout,
  }
}

export function hasCompleted({ adventures }: ScoutProgress, adventureId: string): boolean {
  return adventures.get(adventureId)?.completedOn !== undefined
}

/** True if the requirement is credited, or an award completes its adventure. */
export function hasRequirement(
  progress: ScoutProgress,
  requirement: AdventureRequirement,
): boolean {
  return progress.credits.has(requirement.id) || hasCompleted(progress, requirement.adventure.id)
}

/** Returns every adventure and badge of each scout. */
export function listScoutAdventures(scouts: readonly ScoutProgress[]): ScoutAdventure[] {
  return scouts.flatMap(({ adventures }) => [...adventures.values()])
}

function listCreditedMeetings(
  source: ProgressSource,
  { meetings, scout }: ScoutRecords,
  rank: Rank,
): ResolvedMeeting[] {
  const { tables, timeZone } = source
  const records = meetings.filter(
    (record) => getFinishedRanks(record).has(rank) && !record.absentScoutIds.includes(scout.id),
  )
  return resolveMeetings(tables, records, timeZone).filter((meeting) =>
    isRankCredited(source, meeting, getDenGrade(source, scout.denId, meeting.date), rank),
  )
}

function getFinishedRanks(meeting: Meeting): ReadonlySet<Rank | undefined> {
  const ranks =
    finishedRanksCache.get(meeting) ??
    new Set(meeting.finishedRequirements.map((id) => findRequirementAdventure(id)?.rank))
  finishedRanksCache.set(meeting, ranks)
  return ranks
}

/** The earliest meeting that finished a requirement takes precedence. */
function indexCredits(
  records: readonly AdventureProgress[],
  meetings: readonly ResolvedMeeting[],
): Map<string, Credit> {
  const credits = new Map<string, Credit>()
  for (const { creditedOn, finishedRequirements } of records) {
    if (creditedOn !== null) {
      finishedRequirements.forEach((id) =>
        credits.set(id, { date: creditedOn, meeting: undefined }),
      )
    }
  }
  for (const meeting of sortMeetings(meetings).reverse()) {
    meeting.finishedRequirements.forEach((id) => credits.set(id, { date: meeting.date, meeting }))
  }
  return credits
}

/** Returns the completion dates of the required adventures and of the earliest electives. */
function listRankDates(adventures: readonly ScoutAdventure[]): LocalDate[] {
  const listDates = (isRequired: boolean): LocalDate[] =>
    adventures
      .filter(({ adventure }) => adventure.isRequired === isRequired)
      .flatMap(({ completedOn }) => completedOn ?? [])
  return [...listDates(true), ...listDates(false).sort().slice(0, RANK_ELECTIVE_COUNT)]
}
