import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { getDuplicateKey } from '../../domain/progress/awardIdentity'
import { buildDelete, buildUpdate, type Change } from '../../domain/records/changes'
import { formatScoutName } from '../../domain/scouts/names'
import { formatDate } from '../../domain/time/formatting'
import { convertToLocal } from '../../domain/time/localTime'
import type { AwardItem, Scout } from '../../generated/api'
import { i18n } from '../../global/translations/i18n'
import { selectMeeting } from '../meetings/meetingSelectors'
import { selectTimeZone } from '../packs/packSelectors'
import { saveWithUndo } from '../planning/planningThunks'
import { selectProgressSource } from '../progress/progressSelectors'
import type { AppThunk } from '../types'
import { selectMeetingAwards, selectPendingAwards } from './awardSelectors'
import { buildTargetCreates, selectDefaultAwardTarget } from './awardTargets'
import { checkAwardLimit } from './awardThunks'

/**
 * Moves `awards` of `source` to `target`, and deletes those that `target` already has. One Undo
 * reverts that and `otherChanges`.
 */
export function moveAwards(
  awards: readonly AwardItem[],
  source: ResolvedMeeting,
  target: ResolvedMeeting,
  otherChanges: readonly Change[] = [],
): AppThunk {
  return (dispatch, getState) => {
    const progressSource = selectProgressSource(getState())
    const getKey = (award: AwardItem): string => getDuplicateKey(progressSource, award)
    const targetKeys = new Set(selectMeetingAwards(getState(), target.id).map(getKey))
    const changes = awards.map((award) =>
      targetKeys.has(getKey(award))
        ? buildDelete('awardItem', award)
        : buildUpdate('awardItem', award, {
            carriedFromDate: award.carriedFromDate ?? source.date,
            meetingId: target.id,
          }),
    )
    const movedCount = changes.filter(({ operation }) => operation === 'update').length
    if (dispatch(checkAwardLimit(target.id, movedCount))) {
      const message = i18n.t('awards.carryOver.moved', {
        count: awards.length,
        date: formatDate(target.date, 'monthDay'),
        title: target.title,
      })
      const targetCreates = buildTargetCreates(progressSource.tables, target)
      dispatch(saveWithUndo([...targetCreates, ...changes, ...otherChanges], message))
    }
  }
}

/** Records the absence, and moves the scout's pending awards to the next meeting of their den. */
export function markScoutAway(meetingId: string, scout: Scout): AppThunk {
  return (dispatch, getState) => {
    const state = getState()
    const meeting = selectMeeting(state, meetingId)
    if (!meeting) {
      return
    }
    const awards = selectPendingAwards(state, meetingId).filter(
      ({ scoutId }) => scoutId === scout.id,
    )
    const today = convertToLocal(Date.now(), selectTimeZone(state)).date
    const target = selectDefaultAwardTarget(state, meeting, today, awards)
    const absentScoutIds = [...new Set([...meeting.absentScoutIds, scout.id])]
    const absence = buildUpdate('meeting', meeting.record, { absentScoutIds })
    if (target) {
      dispatch(moveAwards(awards, meeting, target, [absence]))
    } else {
      const values = { count: awards.length, name: formatScoutName(scout) }
      dispatch(saveWithUndo([absence], i18n.t('awards.away.noTarget', values)))
    }
  }
}
