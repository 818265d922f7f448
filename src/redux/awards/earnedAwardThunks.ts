import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { buildAdvancementAward } from '../../domain/progress/awardChanges'
import type { ScoutAdventure } from '../../domain/progress/scoutProgress'
import { buildUpdate } from '../../domain/records/changes'
import type { AwardItem } from '../../generated/api'
import { i18n } from '../../global/translations/i18n'
import { saveChanges, saveWithUndo } from '../planning/planningThunks'
import { selectDueAwards, selectProgressSource } from '../progress/progressSelectors'
import { toastShown } from '../toast/toastSlice'
import type { AppThunk } from '../types'
import { buildTargetCreates } from './awardTargets'
import { checkAwardLimit } from './awardThunks'

/** The meeting whose list gets the awards, and whether they were already handed out there. */
export type AwardTarget = { isGiven: boolean; meeting: ResolvedMeeting }

/** With `isConfirmed`, the awards complete their adventures whatever the scouts' requirements. */
export function addEarnedAwards(
  entries: readonly ScoutAdventure[],
  { isGiven, meeting }: AwardTarget,
  { isConfirmed = false } = {},
): AppThunk {
  return (dispatch, getState) => {
    if (entries.length === 0 || !dispatch(checkAwardLimit(meeting.id, entries.length))) {
      return
    }
    const source = selectProgressSource(getState())
    const values = { given: isGiven, isConfirmed, meetingId: meeting.id }
    const changes = entries.map(({ adventure, scout }) =>
      buildAdvancementAward(source, adventure, { ...values, scoutId: scout.id }),
    )
    dispatch(saveChanges([...buildTargetCreates(source.tables, meeting), ...changes]))
    const key = isGiven ? 'progress.awards.givenToast' : 'progress.awards.addedToast'
    dispatch(toastShown(i18n.t(key, { count: entries.length, title: meeting.title })))
  }
}

/** Adds what the meeting's dens have earned, and no meeting's list has. */
export function addDueAwardsWithUndo(meeting: ResolvedMeeting): AppThunk {
  return (dispatch, getState) => {
    const source = selectProgressSource(getState())
    const values = { given: false, isConfirmed: false, meetingId: meeting.id }
    const changes = selectDueAwards(getState(), meeting).map(({ adventure, scout }) =>
      buildAdvancementAward(source, adventure, { ...values, scoutId: scout.id }),
    )
    const count = changes.length
    if (count > 0 && dispatch(checkAwardLimit(meeting.id, count))) {
      const message = i18n.t('progress.awards.addedToast', { count, title: meeting.title })
      dispatch(saveWithUndo(changes, message))
    }
  }
}

/** Keeps awards that are no longer earned. They then complete their adventures. */
export function confirmAwards(awards: readonly AwardItem[]): AppThunk {
  return saveChanges(awards.map((award) => buildUpdate('awardItem', award, { isConfirmed: true })))
}
