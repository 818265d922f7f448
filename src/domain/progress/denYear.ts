import type { Den } from '../../generated/api'
import { sortBy } from '../collections'
import { type DatedDen, describeDen } from '../dens/denDirectory'
import { getProgramYearEnd, getProgramYearStart } from '../dens/programYear'
import type { Rank } from '../dens/ranks'
import type { ResolvedMeeting } from '../meetings/meeting'
import { findRecords } from '../records/tables'
import { getNameKey } from '../scouts/names'
import type { LocalDate } from '../time/localTime'
import {
  type Advancement,
  listRankAdventures,
  RANK_ADVENTURE_COUNT,
  RANK_ELECTIVE_COUNT,
} from './advancements'
import { isOnRoster, isRankCredited } from './attendance'
import { listDenMeetings, listPlannedRequirementIds, listYearMeetings } from './denMeetings'
import { getDenGrade, type ProgressSource } from './progressSource'
import { listRequirements } from './requirements'
import {
  deriveProgressFromRecords,
  hasCompleted,
  hasRequirement,
  type ScoutProgress,
} from './scoutProgress'
import { listRosterRecords } from './scoutRecords'

const STATUS_ORDER = ['done', 'planned', 'undated'] as const

export type AdventureStatus = (typeof STATUS_ORDER)[number]

/** A den's progress in one adventure. Its lists omit the at-home requirements. */
type DenYearAdventure = {
  adventure: Advancement
  finishedRequirementIds: string[]
  /** Neither finished nor on a meeting that is still to be wrapped up. */
  openRequirementIds: string[]
  /** An adventure that is done entirely at home needs no date, so it starts as 'planned'. */
  status: AdventureStatus
}

export type DenYear = {
  /** The required adventures, then the electives that the den chose or began, done ones first. */
  adventures: DenYearAdventure[]
  den: DatedDen
  /** The done adventures that count toward the rank. */
  doneCount: number
  /** The progress of scouts who were archived by the end of the year. */
  formerScouts: ScoutProgress[]
  /** The last day of the program year. */
  lastDate: LocalDate
  /** In date order, canceled ones included. */
  meetings: ResolvedMeeting[]
  /** Without one, a den has no adventures and no progress. */
  rank: Rank | undefined
  scoutCount: number
  /** In order of name. */
  scouts: ScoutProgress[]
  year: number
}

/** What decides the status of a den's adventures. */
type DenWork = {
  finishedAdventureIds: Set<string>
  finishedRequirementIds: Set<string>
  plannedRequirementIds: Set<string>
  scouts: readonly ScoutProgress[]
}

export function deriveDenYear(
  source: ProgressSource,
  sortedMeetings: readonly ResolvedMeeting[],
  record: Den,
  year: number,
): DenYear {
  const { directory, tables } = source
  const { yearStartMonth } = directory
  const den = describeDen(record, getProgramYearStart(year, yearStartMonth), yearStartMonth)
  const { rank } = den
  const lastDate = getProgramYearEnd(year, yearStartMonth)
  const roster = sortBy(findRecords(tables, 'scout', 'denId', den.id), getNameKey, ({ id }) => id)
  // isRankCredited accepts only the meetings of the rank's year and of the next.
  const creditableMeetings = [year, year + 1]
    .flatMap((programYear) => listYearMeetings(source, sortedMeetings, programYear))
    .map((meeting) => meeting.record)
  const progress = rank
    ? listRosterRecords(tables, roster, creditableMeetings).map((scoutRecords) =>
        deriveProgressFromRecords(source, scoutRecords, rank),
      )
    : []
  const values = {
    den,
    formerScouts: progress.filter(({ scout }) => !isOnRoster(scout, lastDate)),
    lastDate,
    meetings: listDenMeetings(source, sortedMeetings, { den, rank, year }),
    rank,
    scoutCount: countDenScouts(source, den.id, year),
    scouts: progress.filter(({ scout }) => isOnRoster(scout, lastDate)),
    year,
  }
  const adventures = listDenAdventures(source, sortedMeetings, values)
  return { ...values, adventures, doneCount: countDoneAdventures(adventures) }
}

/** Counts the scouts who are on the den's roster at the end of the program `year`. */
export function countDenScouts(
  { directory, tables }: ProgressSource,
  denId: string,
  year: number,
): number {
  const lastDate = getProgramYearEnd(year, directory.yearStartMonth)
  return findRecords(tables, 'scout', 'denId', denId).filter((scout) => isOnRoster(scout, lastDate))
    .length
}

/** Counts those of the rank's adventures that need a date, unchosen electives included. */
export function countUndatedAdventures({ adventures, rank }: DenYear): number {
  const datedAdventures = adventures
    .slice(0, RANK_ADVENTURE_COUNT)
    .filter(({ status }) => status !== 'undated')
  return rank ? RANK_ADVENTURE_COUNT - datedAdventures.length : 0
}

function listDenAdventures(
  source: ProgressSource,
  sortedMeetings: readonly ResolvedMeeting[],
  { den, meetings, rank, scouts, year }: Omit<DenYear, 'adventures' | 'doneCount'>,
): DenYearAdventure[] {
  if (!rank) {
    return []
  }
  const choices = findRecords(source.tables, 'denAdventure', 'denId', den.id)
  const nextYearMeetings = listDenMeetings(source, sortedMeetings, { den, rank, year: year + 1 })
    .filter(({ event, expectedScoutIds }) => event?.denIds.length || expectedScoutIds.length > 0)
    .filter((meeting) =>
      isRankCredited(source, meeting, getDenGrade(source, den.id, meeting.date), rank),
    )
  const work: DenWork = {
    finishedAdventureIds: new Set(
      choices.filter(({ isFinished }) => isFinished).map(({ adventureId }) => adventureId),
    ),
    finishedRequirementIds: new Set(
      [...meetings, ...nextYearMeetings].flatMap(
        ({ finishedRequirements }) => finishedRequirements,
      ),
    ),
    plannedRequirementIds: new Set(
      meetings
        .filter((meeting) => !meeting.isWrappedUp && !meeting.event?.canceledAt)
        .flatMap(({ id }) => listPlannedRequirementIds(source.tables, id)),
    ),
    scouts,
  }
  const adventures = listRankAdventures(rank).map((adventure) => describeAdventure(adventure, work))
  const electives = adventures.filter(
    ({ adventure, finishedRequirementIds, status }) =>
      !adventure.isRequired &&
      (status === 'done' ||
        finishedRequirementIds.length > 0 ||
        listRequirements(adventure).some(({ id }) => work.plannedRequirementIds.has(id)) ||
        choices.some(({ adventureId }) => adventureId === adventure.id)),
  )
  return [
    ...adventures.filter(({ adventure }) => adventure.isRequired),
    ...sortBy(electives, ({ status }) => STATUS_ORDER.indexOf(status)),
  ]
}

/** The den has finished what its meetings did, and what most of its scouts have. */
function describeAdventure(adventure: Advancement, work: DenWork): DenYearAdventure {
  const isMajority = (hasIt: (progress: ScoutProgress) => boolean): boolean =>
    work.scouts.filter(hasIt).length > work.scouts.length / 2
  const isFinished =
    work.finishedAdventureIds.has(adventure.id) ||
    isMajority((progress) => hasCompleted(progress, adventure.id))
  const requirements = listRequirements(adventure).filter(({ isAtHome }) => !isAtHome)
  const finishedRequirementIds = requirements
    .filter(
      (requirement) =>
        isFinished ||
        work.finishedRequirementIds.has(requirement.id) ||
        isMajority((progress) => hasRequirement(progress, requirement)),
    )
    .map(({ id }) => id)
  const openRequirementIds = requirements
    .map(({ id }) => id)
    .filter((id) => !finishedRequirementIds.includes(id) && !work.plannedRequirementIds.has(id))
  const values = { adventure, finishedRequirementIds, openRequirementIds }
  if (
    isFinished ||
    (requirements.length > 0 && finishedRequirementIds.length === requirements.length)
  ) {
    return { ...values, status: 'done' }
  }
  const needsDate = openRequirementIds.length > 0 || adventure.requirements.length === 0
  return { ...values, status: needsDate ? 'undated' : 'planned' }
}

function countDoneAdventures(adventures: readonly DenYearAdventure[]): number {
  const doneAdventures = adventures.filter(({ status }) => status === 'done')
  const requiredCount = doneAdventures.filter(({ adventure }) => adventure.isRequired).length
  return requiredCount + Math.min(doneAdventures.length - requiredCount, RANK_ELECTIVE_COUNT)
}
