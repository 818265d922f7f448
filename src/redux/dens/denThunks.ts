import { areDuplicateDens, findOrBuildDen } from '../../domain/dens/denDirectory'
import { buildDenMerge } from '../../domain/dens/denMerges'
import { type DenName, isEmptyDenName } from '../../domain/dens/denNames'
import { getKindergartenYear } from '../../domain/dens/programYear'
import { buildCreate, buildUpdate } from '../../domain/records/changes'
import { collapseWhitespace } from '../../domain/text'
import type { LocalDate } from '../../domain/time/localTime'
import type { Den } from '../../generated/api'
import { selectPackProfile } from '../packs/packSelectors'
import { selectRecord, selectRecords, selectTables } from '../planning/planningSelectors'
import { saveChanges } from '../planning/planningThunks'
import type { AppThunk } from '../types'
import { selectDenDirectory } from './denSelectors'

/** Why an edit was not saved. Each is a key of the `dens.errors` translations. */
export type DenError = 'duplicate' | 'unnamed'

/** Creates those of `dens` that are unsaved, and stores the label of the others. */
export function saveDens(dens: readonly Den[]): AppThunk {
  return (dispatch, getState) => {
    const changes = dens.map((den) => {
      const storedDen = selectRecord(getState(), 'den', den.id)
      return storedDen
        ? buildUpdate('den', storedDen, { label: den.label })
        : buildCreate('den', den)
    })
    dispatch(saveChanges(changes))
  }
}

/** Returns the id of the den that has the name on `date`, or undefined for an empty name. */
export function addDen({ label, rank }: DenName, date: LocalDate): AppThunk<string | undefined> {
  return (dispatch, getState) => {
    const name = { label: collapseWhitespace(label), rank }
    if (isEmptyDenName(name)) {
      return undefined
    }
    const den = findOrBuildDen(selectDenDirectory(getState()), name, date)
    dispatch(saveDens([den]))
    return den.id
  }
}

/** Renames the den, and gives it `rank` on `date`. Its rank in every other year shifts with it. */
export function editDen(
  den: Den,
  { label, rank }: DenName,
  date: LocalDate,
): AppThunk<DenError | undefined> {
  return (dispatch, getState) => {
    const { yearStartMonth } = selectPackProfile(getState())
    const kindergartenYear = getKindergartenYear(rank, date, yearStartMonth)
    return dispatch(updateDen(den, { kindergartenYear, label: collapseWhitespace(label) }))
  }
}

/** Ends the den after `lastDate`. Null reverts that. Its scouts and events keep referring to it. */
export function endDen(den: Den, lastDate: LocalDate | null): AppThunk<DenError | undefined> {
  return updateDen(den, { crossedOverOn: lastDate })
}

/** Does nothing if the ids are equal, or if either den is already merged. */
export function mergeDens(sourceId: string, targetId: string): AppThunk {
  return (dispatch, getState) => {
    const source = selectRecord(getState(), 'den', sourceId)
    const target = selectRecord(getState(), 'den', targetId)
    if (source?.mergedIntoId === null && target?.mergedIntoId === null && source !== target) {
      dispatch(saveChanges(buildDenMerge(selectTables(getState()), source, targetId)))
    }
  }
}

function updateDen(den: Den, values: Partial<Den>): AppThunk<DenError | undefined> {
  return (dispatch, getState) => {
    const error = findDenError({ ...den, ...values }, selectRecords(getState(), 'den'))
    if (!error) {
      dispatch(saveChanges([buildUpdate('den', den, values)]))
    }
    return error
  }
}

function findDenError(den: Den, dens: readonly Den[]): DenError | undefined {
  if (den.kindergartenYear === null && den.label === '') {
    return 'unnamed'
  }
  return dens.some((other) => areDuplicateDens(den, other)) ? 'duplicate' : undefined
}
