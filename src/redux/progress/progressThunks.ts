import { findAdvancement } from '../../domain/progress/advancements'
import {
  buildCreditChanges,
  buildCreditRemovals,
  buildDenAdventureChanges,
  buildProgressChange,
} from '../../domain/progress/progressChanges'
import { type AdventureRequirement, listRequirements } from '../../domain/progress/requirements'
import { hasRequirement, type ScoutAdventure } from '../../domain/progress/scoutProgress'
import type { WrapUpDraft } from '../../domain/progress/wrapUp'
import { buildDelete, buildUpdate, type Change } from '../../domain/records/changes'
import type { LocalDate } from '../../domain/time/localTime'
import { selectRecordsBy } from '../planning/planningSelectors'
import { saveChanges } from '../planning/planningThunks'
import type { AppThunk, RootState } from '../types'
import { selectProgressSource, selectScoutProgress } from './progressSelectors'

/** Stores who came and what they finished, and marks the meeting as done. */
export function saveWrapUp({ shownRecord, values }: WrapUpDraft): AppThunk {
  const completedAt = shownRecord.completedAt ?? new Date().toISOString()
  return saveChanges([
    buildUpdate('meeting', shownRecord, { ...values, completedAt, isWrappedUp: true }),
  ])
}

/** Credits work done outside meetings to those of the scouts who lack it. */
export function creditRequirements(
  scoutIds: readonly string[],
  requirements: readonly AdventureRequirement[],
  today: LocalDate,
): AppThunk {
  return (dispatch, getState) => {
    dispatch(saveChanges(buildMissingCredits(getState(), scoutIds, requirements, today)))
  }
}

export function removeCredits(
  scoutIds: readonly string[],
  requirements: readonly AdventureRequirement[],
): AppThunk {
  return (dispatch, getState) => {
    const source = selectProgressSource(getState())
    dispatch(saveChanges(scoutIds.flatMap((id) => buildCreditRemovals(source, id, requirements))))
  }
}

export function setEnteredInScoutbook(
  entries: readonly ScoutAdventure[],
  isEntered: boolean,
): AppThunk {
  return (dispatch, getState) => {
    const source = selectProgressSource(getState())
    const changes = entries.map(({ adventure, scout }) =>
      buildProgressChange(source, { adventureId: adventure.id, scoutId: scout.id }, { isEntered }),
    )
    dispatch(saveChanges(changes))
  }
}

export function chooseElectives(denId: string, adventureIds: readonly string[]): AppThunk {
  return (dispatch, getState) => {
    const source = selectProgressSource(getState())
    const changes = adventureIds.flatMap((adventureId) =>
      buildDenAdventureChanges(source, { adventureId, denId }),
    )
    dispatch(saveChanges(changes))
  }
}

/** Reverts chooseElectives and markAdventuresFinished for the den. Scouts keep their credit. */
export function removeDenAdventure(denId: string, adventureId: string): AppThunk {
  return (dispatch, getState) => {
    const records = selectRecordsBy(getState(), 'denAdventure', 'denId', denId).filter(
      (record) => record.adventureId === adventureId,
    )
    dispatch(saveChanges(records.map((record) => buildDelete('denAdventure', record))))
  }
}

/**
 * Records adventures that the den finished without a wrap-up. Its current scouts are credited with
 * all but the at-home requirements.
 */
export function markAdventuresFinished(
  denId: string,
  adventureIds: readonly string[],
  today: LocalDate,
): AppThunk {
  return (dispatch, getState) => {
    const state = getState()
    const source = selectProgressSource(state)
    const scoutIds = selectRecordsBy(state, 'scout', 'denId', denId)
      .filter(({ archivedOn }) => archivedOn === null)
      .map(({ id }) => id)
    const requirements = adventureIds
      .flatMap((adventureId) => findAdvancement(adventureId) ?? [])
      .flatMap(listRequirements)
      .filter(({ isAtHome }) => !isAtHome)
    const denChanges = adventureIds.flatMap((adventureId) =>
      buildDenAdventureChanges(source, { adventureId, denId }, { isFinished: true }),
    )
    dispatch(
      saveChanges([...denChanges, ...buildMissingCredits(state, scoutIds, requirements, today)]),
    )
  }
}

function buildMissingCredits(
  state: RootState,
  scoutIds: readonly string[],
  requirements: readonly AdventureRequirement[],
  today: LocalDate,
): Change[] {
  return scoutIds.flatMap((scoutId) => {
    const missingRequirements = requirements.filter((requirement) => {
      const progress = selectScoutProgress(state, scoutId, requirement.adventure.rank)
      return progress && !hasRequirement(progress, requirement)
    })
    return buildCreditChanges(selectProgressSource(state), scoutId, missingRequirements, today)
  })
}
