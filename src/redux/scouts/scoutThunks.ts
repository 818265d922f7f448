import { v4 as createUuid } from 'uuid'

import { MAX_SCOUTS_PER_PACK } from '../../domain/limits'
import { buildCreate, buildUpdate } from '../../domain/records/changes'
import type { RosterImportPlan } from '../../domain/scouts/matchRoster'
import { formatScoutName } from '../../domain/scouts/names'
import { listScoutDens, normalizeScout, type ScoutDraft } from '../../domain/scouts/roster'
import type { LocalDate } from '../../domain/time/localTime'
import type { Scout } from '../../generated/api'
import { i18n } from '../../global/translations/i18n'
import { saveDens } from '../dens/denThunks'
import { saveChanges, saveWithUndo } from '../planning/planningThunks'
import { toastShown } from '../toast/toastSlice'
import type { AppThunk } from '../types'
import { selectScouts } from './scoutSelectors'

type ScoutUpdate = { scout: Scout; values: Partial<ScoutDraft> }

/** Returns false, and tells the user, if `addedCount` more scouts would exceed the limit. */
export function checkScoutLimit(addedCount: number): AppThunk<boolean> {
  return (dispatch, getState) => {
    const total = selectScouts(getState()).length + addedCount
    if (total > MAX_SCOUTS_PER_PACK) {
      dispatch(toastShown(i18n.t('scouts.limit', { limit: MAX_SCOUTS_PER_PACK, total })))
    }
    return total <= MAX_SCOUTS_PER_PACK
  }
}

/** Returns false, and adds nobody, if the roster would exceed its limit. */
export function addScouts(drafts: readonly ScoutDraft[]): AppThunk<boolean> {
  return (dispatch) => {
    if (!dispatch(checkScoutLimit(drafts.length))) {
      return false
    }
    const scouts = drafts.map((draft) => ({ ...normalizeScout(draft), id: createUuid() }))
    dispatch(saveChanges(scouts.map((scout) => buildCreate('scout', scout))))
    return true
  }
}

/** Returns false, and saves nothing, if the roster would exceed its limit. */
export function importRoster({ additions, moves }: RosterImportPlan): AppThunk<boolean> {
  return (dispatch) => {
    if (!dispatch(checkScoutLimit(additions.length))) {
      return false
    }
    dispatch(saveDens(listScoutDens([...additions, ...moves.map(({ draft }) => draft)])))
    dispatch(
      updateScouts(moves.map(({ draft, scout }) => ({ scout, values: { denId: draft.denId } }))),
    )
    return dispatch(addScouts(additions))
  }
}

export function updateScouts(updates: readonly ScoutUpdate[]): AppThunk {
  return (dispatch) => {
    const changes = updates.map(({ scout, values }) =>
      buildUpdate('scout', scout, normalizeScout({ ...scout, ...values })),
    )
    dispatch(saveChanges(changes))
  }
}

/** Archives the scouts from `archivedOn`, or with null restores them. Their records are unchanged. */
export function setScoutsArchived(
  scouts: readonly Scout[],
  archivedOn: LocalDate | null,
): AppThunk {
  const values = { count: scouts.length, name: scouts[0] && formatScoutName(scouts[0]) }
  return saveWithUndo(
    scouts.map((scout) => buildUpdate('scout', scout, { archivedOn })),
    i18n.t(archivedOn ? 'scouts.archive.archivedToast' : 'scouts.archive.restoredToast', values),
  )
}
