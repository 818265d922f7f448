import { v4 as createUuid } from 'uuid'

import { getAwardKey } from '../../domain/awards/awardNames'
import { type ImportedAward, listNewRecipients } from '../../domain/awards/planAwardImport'
import { groupBy } from '../../domain/collections'
import { MAX_AWARDS_PER_MEETING } from '../../domain/limits'
import { buildCreate, buildUpdate, type Change } from '../../domain/records/changes'
import { listScoutDens, normalizeScout } from '../../domain/scouts/roster'
import { i18n } from '../../global/translations/i18n'
import { saveDens } from '../dens/denThunks'
import { selectRecord } from '../planning/planningSelectors'
import { saveChanges } from '../planning/planningThunks'
import { checkScoutLimit } from '../scouts/scoutThunks'
import { toastShown } from '../toast/toastSlice'
import type { AppThunk } from '../types'
import { selectMeetingAwards } from './awardSelectors'

/** Skips scouts who already have `award` in the meeting. Returns false at the award limit. */
export function addAward(
  meetingId: string,
  award: string,
  scoutIds: readonly string[],
): AppThunk<boolean> {
  return (dispatch, getState) => {
    const existingKeys = new Set(selectMeetingAwards(getState(), meetingId).map(getAwardKey))
    const changes = scoutIds
      .filter((scoutId) => !existingKeys.has(getAwardKey({ award, scoutId })))
      .map((scoutId) => buildAwardCreate(meetingId, scoutId, award))
    if (!dispatch(checkAwardLimit(meetingId, changes.length))) {
      return false
    }
    dispatch(saveChanges(changes))
    dispatch(toastShown(i18n.t('awards.added', { count: changes.length })))
    return true
  }
}

/** Saves `awards` and their new scouts together. Returns false, and saves nothing, at a limit. */
export function importAwards(
  meetingId: string,
  awards: readonly ImportedAward[],
): AppThunk<boolean> {
  return (dispatch) => {
    if (
      !dispatch(checkAwardLimit(meetingId, awards.length)) ||
      !dispatch(checkScoutLimit(listNewRecipients(awards).length))
    ) {
      return false
    }
    dispatch(saveDens(listScoutDens(listNewRecipients(awards).map(({ draft }) => draft))))
    const changes: Change[] = []
    for (const [{ draft, match }, entries] of groupBy(awards, ({ recipient }) => recipient)) {
      const scoutId = typeof match === 'object' ? match.id : createUuid()
      if (match === 'new') {
        changes.push(buildCreate('scout', { ...normalizeScout(draft), id: scoutId }))
      }
      changes.push(...entries.map(({ award }) => buildAwardCreate(meetingId, scoutId, award)))
    }
    dispatch(saveChanges(changes))
    dispatch(toastShown(i18n.t('awards.added', { count: awards.length })))
    return true
  }
}

export function setAwardsGiven(awardIds: readonly string[], given: boolean): AppThunk {
  return (dispatch, getState) => {
    const awards = awardIds.flatMap((id) => selectRecord(getState(), 'awardItem', id) ?? [])
    dispatch(saveChanges(awards.map((award) => buildUpdate('awardItem', award, { given }))))
  }
}

/** Returns false, and tells the user, if `addedCount` more awards would exceed the limit. */
export function checkAwardLimit(meetingId: string, addedCount: number): AppThunk<boolean> {
  return (dispatch, getState) => {
    const total = selectMeetingAwards(getState(), meetingId).length + addedCount
    if (total > MAX_AWARDS_PER_MEETING) {
      dispatch(toastShown(i18n.t('awards.limit', { limit: MAX_AWARDS_PER_MEETING, total })))
    }
    return total <= MAX_AWARDS_PER_MEETING
  }
}

function buildAwardCreate(meetingId: string, scoutId: string, award: string): Change {
  return buildCreate('awardItem', {
    id: createUuid(),
    meetingId,
    scoutId,
    award,
    given: false,
    carriedFromDate: null,
  })
}
