import type { LocalDate } from '../../domain/time/localTime'
import { buildMoveChanges, type PlanMove } from '../../domain/yearPlan/planShift'
import type { YearSchedule } from '../../domain/yearPlan/scheduleYear'
import { buildPlanChanges } from '../../domain/yearPlan/yearChanges'
import type { YearContext } from '../../domain/yearPlan/yearContext'
import type { YearSettings } from '../../domain/yearPlan/yearSettings'
import { i18n } from '../../global/translations/i18n'
import { selectPackProfile } from '../packs/packSelectors'
import { selectRecordsBy, selectTables } from '../planning/planningSelectors'
import { saveChanges, saveWithUndo } from '../planning/planningThunks'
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
    const target = { denId, eventTitle, packId, tables: selectTables(state), timeZone, year }
    const openPlans = selectYearContext(state, denId, year)?.openParts.map(({ plan }) => plan)
    const changes = schedule.plans
      .filter(({ part }) => openPlans?.includes(part.plan))
      .flatMap((plan) => buildPlanChanges(plan, target))
    dispatch(saveChanges(changes))
    dispatch(chooseElectives(denId, settings.electiveIds))
    dispatch(markAdventuresFinished(denId, settings.finishedAdventureIds, today))
  }
}

/** Does nothing if the canceled event's plans have been moved since `moves` was listed. */
export function movePlansWithUndo(moves: readonly PlanMove[]): AppThunk {
  return (dispatch, getState) => {
    const canceledId = moves[0]?.source.id
    if (canceledId && selectRecordsBy(getState(), 'meeting', 'eventId', canceledId).length > 0) {
      const changes = buildMoveChanges(selectTables(getState()), moves)
      dispatch(saveWithUndo(changes, i18n.t('yearPlan.shift.moved', { count: moves.length })))
    }
  }
}
