import type { Block, Meeting, Scout } from '../../generated/api'
import { findDen } from '../dens/denDirectory'
import { type Rank, RANKS } from '../dens/ranks'
import type { ResolvedMeeting } from '../meetings/meeting'
import { applyChanges } from '../records/applyChanges'
import { buildUpdate } from '../records/changes'
import { findRecords, getRecord, listRecords } from '../records/tables'
import type { LocalDate } from '../time/localTime'
import { isBadge } from './advancements'
import { isOnRoster, isRankCredited, type WrapUp } from './attendance'
import { type AwardedAdventure, listDueAwards, listUnearnedAwards } from './completions'
import { listPlannedRequirementIds } from './denMeetings'
import { listOpenWork, type OpenWork } from './makeUps'
import { getDenGrade, type ProgressSource } from './progressSource'
import {
  type AdventureRequirement,
  listRequirementAdventures,
  resolveRequirements,
} from './requirements'
import { deriveScoutProgress, type ScoutAdventure, type ScoutProgress } from './scoutProgress'

/** `shownRecord` is the meeting as it was before the leader changed `values`. */
export type WrapUpDraft = { shownRecord: Meeting; values: WrapUp }

/** What saving a draft would lead to. */
export type WrapUpPreview = OpenWork & {
  dueAwards: ScoutAdventure[]
  /** The ranks of the meeting's dens, scouts and requirements, from youngest to oldest. */
  ranks: Rank[]
  /** What the meeting planned or finished. At-home requirements are checked for each scout instead. */
  requirements: AdventureRequirement[]
  /** One entry for each expected scout and each rank that the meeting credits to that scout. */
  scouts: ScoutProgress[]
  unearnedAwards: AwardedAdventure[]
}

/** True for a meeting that is over, has scouts or requirements to record, and has no wrap-up. */
export function needsWrapUp(
  source: ProgressSource,
  meeting: ResolvedMeeting,
  today: LocalDate,
): boolean {
  const isOver = meeting.completedAt !== null || meeting.date < today
  if (!isOver || meeting.isWrappedUp || meeting.event?.canceledAt) {
    return false
  }
  return (
    listInvitedScouts(source, meeting).length > 0 ||
    listPlannedRequirementIds(source.tables, meeting.id).length > 0
  )
}

/** Returns what is stored, or else that everyone came and finished the blocks that ran. */
export function getInitialWrapUp(
  source: ProgressSource,
  meeting: ResolvedMeeting,
  blocksThatRan: readonly Block[],
): WrapUp {
  const { absentScoutIds, expectedScoutIds, finishedRequirements } = meeting
  return {
    absentScoutIds,
    expectedScoutIds:
      expectedScoutIds.length > 0
        ? expectedScoutIds
        : listInvitedScouts(source, meeting).map(({ id }) => id),
    finishedRequirements: meeting.isWrappedUp
      ? finishedRequirements
      : resolveDenRequirements(blocksThatRan.flatMap(({ requirements }) => requirements)).map(
          ({ id }) => id,
        ),
  }
}

export function previewWrapUp(
  storedSource: ProgressSource,
  meeting: ResolvedMeeting,
  { shownRecord, values }: WrapUpDraft,
): WrapUpPreview {
  const tables = applyChanges(storedSource.tables, [buildUpdate('meeting', shownRecord, values)])
  const source = { ...storedSource, tables }
  const requirements = resolveDenRequirements([
    ...listPlannedRequirementIds(tables, meeting.id),
    ...shownRecord.finishedRequirements,
    ...values.finishedRequirements,
  ])
  const adventures = listRequirementAdventures(requirements)
  const adventureRanks = [...new Set(adventures.map(({ rank }) => rank))]
  const expectedScouts = values.expectedScoutIds.flatMap(
    (id) => getRecord(tables, 'scout', id) ?? [],
  )
  const grades = [
    ...(meeting.event?.denIds ?? []),
    ...expectedScouts.map(({ denId }) => denId),
  ].map((denId) => getDenGrade(source, denId, meeting.date))
  const scouts = expectedScouts.flatMap((scout) => {
    const grade = getDenGrade(source, scout.denId, meeting.date)
    return adventureRanks
      .filter((rank) => isRankCredited(source, { ...meeting, ...values }, grade, rank))
      .map((rank) => deriveScoutProgress(source, scout, rank))
  })
  return {
    ...listOpenWork(scouts, resolveRequirements(values.finishedRequirements), adventures),
    dueAwards: listDueAwards(scouts).filter(
      ({ adventure }) => adventures.includes(adventure) || isBadge(adventure),
    ),
    ranks: RANKS.filter((rank, grade) => adventureRanks.includes(rank) || grades.includes(grade)),
    requirements,
    scouts,
    unearnedAwards: listUnearnedAwards(scouts),
  }
}

/** Returns the scouts of the event's dens. A meeting with no event is for its requirements' ranks. */
export function listInvitedScouts(
  source: ProgressSource,
  { date, event, id }: ResolvedMeeting,
): Scout[] {
  const { directory, tables } = source
  if (event?.denIds.length) {
    return event.denIds
      .flatMap((denId) => findRecords(tables, 'scout', 'denId', denId))
      .filter((scout) => isOnRoster(scout, date))
  }
  const requirements = event ? [] : resolveRequirements(listPlannedRequirementIds(tables, id))
  const grades = new Set<number | undefined>(
    requirements.map(({ adventure }) => RANKS.indexOf(adventure.rank)),
  )
  return listRecords(tables, 'scout').filter(
    (scout) =>
      isOnRoster(scout, date) &&
      (findDen(directory, scout.denId, date)?.status ?? 'active') === 'active' &&
      (grades.size === 0 || grades.has(getDenGrade(source, scout.denId, date))),
  )
}

function resolveDenRequirements(requirementIds: readonly string[]): AdventureRequirement[] {
  return resolveRequirements(requirementIds).filter(({ isAtHome }) => !isAtHome)
}
