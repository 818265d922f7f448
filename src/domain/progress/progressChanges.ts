import type { AdventureProgress } from '../../generated/api'
import { groupBy } from '../collections'
import { buildCreate, buildUpdate, type Change } from '../records/changes'
import { deriveId } from '../records/deriveId'
import { findRecords } from '../records/tables'
import type { LocalDate } from '../time/localTime'
import type { ProgressSource } from './progressSource'
import type { AdventureRequirement } from './requirements'

type ProgressKey = Pick<AdventureProgress, 'adventureId' | 'scoutId'>

/** Credits work that the scout did outside meetings. */
export function buildCreditChanges(
  source: ProgressSource,
  scoutId: string,
  requirements: readonly AdventureRequirement[],
  today: LocalDate,
): Change[] {
  return [...groupBy(requirements, ({ adventure }) => adventure.id)].map(([adventureId, group]) => {
    const key = { adventureId, scoutId }
    const storedIds = findProgress(source, key)?.finishedRequirements ?? []
    const finishedRequirements = [...new Set([...storedIds, ...group.map(({ id }) => id)])]
    return buildProgressChange(source, key, { creditedOn: today, finishedRequirements })
  })
}

/** Reverts buildCreditChanges. Credit from a meeting stays. */
export function buildCreditRemovals(
  { tables }: ProgressSource,
  scoutId: string,
  requirements: readonly AdventureRequirement[],
): Change[] {
  const removedIds = new Set(requirements.map(({ id }) => id))
  return findRecords(tables, 'adventureProgress', 'scoutId', scoutId).map((record) =>
    buildUpdate('adventureProgress', record, {
      finishedRequirements: record.finishedRequirements.filter((id) => !removedIds.has(id)),
    }),
  )
}

/** Updates the scout's record of the adventure, or creates it with a derived id. */
export function buildProgressChange(
  source: ProgressSource,
  key: ProgressKey,
  values: Partial<AdventureProgress>,
): Change {
  const record = findProgress(source, key)
  if (record) {
    return buildUpdate('adventureProgress', record, values)
  }
  const id = deriveId(source.directory.packId, 'adventureProgress', key.scoutId, key.adventureId)
  return buildCreate('adventureProgress', { ...key, ...values, id })
}

/** Adds the adventure to the den's choices, with `values`. Two merged dens may each have had it. */
export function buildDenAdventureChanges(
  { directory, tables }: ProgressSource,
  { adventureId, denId }: { adventureId: string; denId: string },
  values: { isFinished?: boolean } = {},
): Change[] {
  const records = findRecords(tables, 'denAdventure', 'denId', denId).filter(
    (record) => record.adventureId === adventureId,
  )
  if (records.length > 0) {
    return records.map((record) => buildUpdate('denAdventure', record, values))
  }
  const id = deriveId(directory.packId, 'denAdventure', denId, adventureId)
  return [buildCreate('denAdventure', { ...values, adventureId, denId, id })]
}

function findProgress(
  { tables }: ProgressSource,
  { adventureId, scoutId }: ProgressKey,
): AdventureProgress | undefined {
  return findRecords(tables, 'adventureProgress', 'scoutId', scoutId).find(
    (record) => record.adventureId === adventureId,
  )
}
