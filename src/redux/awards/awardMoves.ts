import { findStrayAwards, holdsOnlyAwards } from '../../domain/awards/strayAwards'
import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { getDuplicateKey } from '../../domain/progress/awardIdentity'
import { buildDelete, buildUpdate, type Change } from '../../domain/records/changes'
import { formatScoutName } from '../../domain/scouts/names'
import { formatDate } from '../../domain/time/formatting'
import { convertToLocal, type LocalDate } from '../../domain/time/localTime'
import type { AwardItem, Event, Scout } from '../../generated/api'
import { i18n } from '../../global/translations/i18n'
import { selectMeeting } from '../meetings/meetingSelectors'
import { selectTimeZone } from '../packs/packSelectors'
import { selectTables } from '../planning/planningSelectors'
import { saveWithUndo } from '../planning/planningThunks'
import { selectProgressSource } from '../progress/progressSelectors'
import type { AppThunk, RootState } from '../types'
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
    const { changes, movedCount } = buildAwardMoves(getState(), awards, target.id, source.date)
    if (dispatch(checkAwardLimit(target.id, movedCount))) {
      const message = i18n.t('awards.carryOver.moved', {
        count: awards.length,
        date: formatDate(target.date, 'monthDay'),
        title: target.title,
      })
      const targetCreates = buildTargetCreates(selectTables(getState()), target)
      dispatch(saveWithUndo([...targetCreates, ...changes, ...otherChanges], message))
    }
  }
}

/**
 * Moves the event's stray awards into its plan, and deletes their meeting if it holds nothing else.
 * Returns the plan's id, or undefined if nothing moved.
 */
export function moveStrayAwards(event: Event): AppThunk<string | undefined> {
  return (dispatch, getState) => {
    const tables = selectTables(getState())
    const strayAwards = findStrayAwards(tables, event)
    if (!strayAwards) {
      return undefined
    }
    const { awards, source, target } = strayAwards
    const { changes, movedCount } = buildAwardMoves(getState(), awards, target.id, null)
    if (!dispatch(checkAwardLimit(target.id, movedCount))) {
      return undefined
    }
    const deletes = holdsOnlyAwards(tables, source) ? [buildDelete('meeting', source)] : []
    const message = i18n.t('awards.stray.moved', { count: awards.length })
    dispatch(saveWithUndo([...changes, ...deletes], message))
    return target.id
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

/** An award that the target already has is deleted, and passes its checkmark on. */
function buildAwardMoves(
  state: RootState,
  awards: readonly AwardItem[],
  targetId: string,
  carriedFromDate: LocalDate | null,
): { changes: Change[]; movedCount: number } {
  const getKey = (award: AwardItem): string => getDuplicateKey(selectProgressSource(state), award)
  const targetAwardsByKey = new Map(
    selectMeetingAwards(state, targetId).map((award) => [getKey(award), award]),
  )
  const changes = awards.flatMap((award) => {
    const duplicate = targetAwardsByKey.get(getKey(award))
    if (!duplicate) {
      return buildUpdate('awardItem', award, {
        carriedFromDate: award.carriedFromDate ?? carriedFromDate,
        meetingId: targetId,
      })
    }
    return award.given && !duplicate.given
      ? [buildUpdate('awardItem', duplicate, { given: true }), buildDelete('awardItem', award)]
      : buildDelete('awardItem', award)
  })
  const movedCount = awards.filter((award) => !targetAwardsByKey.has(getKey(award))).length
  return { changes, movedCount }
}
