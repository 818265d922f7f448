import { v4 as createUuid } from 'uuid'

import { type ImportedAward, listNewRecipients } from '../../domain/awards/planAwardImport'
import { groupBy } from '../../domain/collections'
import {
  buildAwardRename,
  buildNamedAward,
  type NamedAward,
} from '../../domain/progress/awardChanges'
import { applyChanges } from '../../domain/records/applyChanges'
import { buildCreate, buildUpdate, type Change } from '../../domain/records/changes'
import { getMaxCount } from '../../domain/records/rules'
import { listScoutDens, normalizeScout } from '../../domain/scouts/roster'
import type { AwardItem } from '../../generated/api'
import { i18n } from '../../global/translations/i18n'
import { saveDens } from '../dens/denThunks'
import { selectRecord } from '../planning/planningSelectors'
import { saveChanges, saveWithUndo } from '../planning/planningThunks'
import { selectProgressSource } from '../progress/progressSelectors'
import { checkScoutLimit } from '../scouts/scoutThunks'
import { toastShown } from '../toast/toastSlice'
import type { AppThunk } from '../types'
import { selectMeetingAwards } from './awardSelectors'

/**
 * Skips scouts who have `award` in this meeting or, for an adventure or badge, in any meeting.
 * Returns false at the award limit.
 */
export function addAward(
  meetingId: string,
  award: string,
  scoutIds: readonly string[],
): AppThunk<boolean> {
  return (dispatch, getState) => {
    const source = selectProgressSource(getState())
    const changes = scoutIds.map((scoutId) =>
      buildNamedAward(source, { award, meetingId, scoutId }),
    )
    const count = countAddedAwards(changes)
    if (!dispatch(checkAwardLimit(meetingId, count))) {
      return false
    }
    dispatch(saveChanges(changes))
    dispatch(toastShown(i18n.t('awards.added', { count })))
    return true
  }
}

/** Saves `awards` and their new scouts together. Returns false, and saves nothing, at a limit. */
export function importAwards(
  meetingId: string,
  awards: readonly ImportedAward[],
): AppThunk<boolean> {
  return (dispatch, getState) => {
    if (
      !dispatch(checkAwardLimit(meetingId, awards.length)) ||
      !dispatch(checkScoutLimit(listNewRecipients(awards).length))
    ) {
      return false
    }
    dispatch(saveDens(listScoutDens(listNewRecipients(awards).map(({ draft }) => draft))))
    const scoutChanges: Change[] = []
    const namedAwards: NamedAward[] = []
    for (const [{ draft, match }, entries] of groupBy(awards, ({ recipient }) => recipient)) {
      const scoutId = typeof match === 'object' ? match.id : createUuid()
      if (match === 'new') {
        scoutChanges.push(buildCreate('scout', { ...normalizeScout(draft), id: scoutId }))
      }
      namedAwards.push(...entries.map((entry) => ({ ...entry, meetingId, scoutId })))
    }
    const storedSource = selectProgressSource(getState())
    const source = { ...storedSource, tables: applyChanges(storedSource.tables, scoutChanges) }
    const awardChanges = namedAwards.map((entry) => buildNamedAward(source, entry))
    dispatch(saveChanges([...scoutChanges, ...awardChanges]))
    dispatch(toastShown(i18n.t('awards.added', { count: countAddedAwards(awardChanges) })))
    return true
  }
}

/** Returns false, and saves nothing, if the scout already has that adventure or badge. */
export function renameAward(item: AwardItem, award: string): AppThunk<boolean> {
  return (dispatch, getState) => {
    const changes = buildAwardRename(selectProgressSource(getState()), item, award)
    dispatch(saveChanges(changes ?? []))
    return changes !== null
  }
}

export function setAwardsGiven(awardIds: readonly string[], given: boolean): AppThunk {
  return (dispatch, getState) => {
    const awards = awardIds.flatMap((id) => selectRecord(getState(), 'awardItem', id) ?? [])
    dispatch(saveChanges(awards.map((award) => buildUpdate('awardItem', award, { given }))))
  }
}

export function giveAwardsWithUndo(awards: readonly AwardItem[]): AppThunk {
  return saveWithUndo(
    awards.map((award) => buildUpdate('awardItem', award, { given: true })),
    i18n.t('progress.awards.givenToast', { count: awards.length }),
  )
}

/** Returns false, and tells the user, if `addedCount` more awards would exceed the limit. */
export function checkAwardLimit(meetingId: string, addedCount: number): AppThunk<boolean> {
  return (dispatch, getState) => {
    const total = selectMeetingAwards(getState(), meetingId).length + addedCount
    const limit = getMaxCount('awardItem')
    if (total > limit) {
      dispatch(toastShown(i18n.t('awards.limit', { limit, total })))
    }
    return total <= limit
  }
}

function countAddedAwards(changes: readonly Change[]): number {
  const creates = changes.filter(({ operation }) => operation === 'create')
  return new Set(creates.map(({ recordId }) => recordId)).size
}
