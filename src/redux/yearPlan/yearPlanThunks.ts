import type { LocalDate } from '../../domain/time/localTime'
import {
  buildMoveChanges,
  listDisplacedMeetings,
  type PlanMove,
} from '../../domain/yearPlan/planShift'
import type { YearSchedule } from '../../domain/yearPlan/scheduleYear'
import { buildYearChanges } from '../../domain/yearPlan/yearChanges'
import type { YearContext } from '../../domain/yearPlan/yearContext'
import type { YearSettings } from '../../domain/yearPlan/yearSettings'
import type { Meeting } from '../../generated/api'
import { i18n } from '../../global/translations/i18n'
import { selectPackProfile } from '../packs/packSelectors'
import { selectRecord, selectTables } from '../planning/planningSelectors'
import { deleteWithUndo, saveChanges, saveWithUndo } from '../planning/planningThunks'
import { chooseElectives, markAdventuresFinished } from '../progress/progressThunks'
import type { AppThunk } from '../types'
import { selectYearContext } from './yearPlanSelectors'

/** A year as its preview shows it. */
export type YearDraft = {
  context: YearContext
  schedule: YearSchedule
  settings: YearSettings
  today: LocalDate
}

/** Omits what has been planned since `draft` was built, so a second call adds nothing. */
export function saveYear(draft: YearDraft, eventTitle: string): AppThunk {
  return (dispatch, getState) => {
    const { context, schedule, settings, today } = draft
    const { denId, year } = context
    const state = getState()
    const { id: packId, timeZone } = selectPackProfile(state)
    const target = {
      denId,
      eventTitle,
      packId,
      seriesFrequency: settings.pattern.frequency,
      tables: selectTables(state),
      timeZone,
      year,
    }
    const openPlans = selectYearContext(state, denId, year)?.openParts.map(({ plan }) => plan)
    const plans = schedule.plans.filter(({ part }) => openPlans?.includes(part.plan))
    dispatch(saveChanges(buildYearChanges(plans, target)))
    dispatch(chooseElectives(denId, settings.electiveIds))
    dispatch(markAdventuresFinished(denId, settings.finishedAdventureIds, today))
  }
}

/** Does nothing if the first plan has been moved since `moves` was listed. */
export function movePlansWithUndo(moves: readonly PlanMove[]): AppThunk {
  return (dispatch, getState) => {
    const [move] = moves
    const meeting = selectRecord(getState(), 'meeting', move?.meetings[0]?.id)
    if (meeting && meeting.eventId === move?.source.id) {
      const changes = buildMoveChanges(selectTables(getState()), moves)
      dispatch(saveWithUndo(changes, i18n.t('yearPlan.shift.moved', { count: moves.length })))
    }
  }
}

/** Deletes those of `meetings` that are still displaced. Another leader may have resolved that. */
export function skipPlansWithUndo(meetings: readonly Meeting[]): AppThunk {
  return (dispatch, getState) => {
    const records = meetings.flatMap(({ eventId, id }) => {
      const event = selectRecord(getState(), 'event', eventId)
      const displacedMeetings = event ? listDisplacedMeetings(selectTables(getState()), event) : []
      return displacedMeetings.filter((meeting) => meeting.id === id)
    })
    if (records.length > 0) {
      dispatch(deleteWithUndo('meeting', records, i18n.t('yearPlan.skipPlan.done')))
    }
  }
}
