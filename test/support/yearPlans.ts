import { buildEvent } from '../../dev/seeding/records'
import type { Rank } from '../../src/domain/dens/ranks'
import { buildCreate } from '../../src/domain/records/changes'
import { convertToTimestamp } from '../../src/domain/time/localTime'
import { scheduleYear } from '../../src/domain/yearPlan/scheduleYear'
import { resolveSettings, type YearSettings } from '../../src/domain/yearPlan/yearSettings'
import type { Event } from '../../src/generated/api'
import { addDen } from '../../src/redux/dens/denThunks'
import { selectMeetings } from '../../src/redux/meetings/meetingSelectors'
import { selectTimeZone } from '../../src/redux/packs/packSelectors'
import { saveChanges } from '../../src/redux/planning/planningThunks'
import type { AppStore } from '../../src/redux/store'
import { selectYearContext } from '../../src/redux/yearPlan/yearPlanSelectors'
import { saveYear, type YearDraft } from '../../src/redux/yearPlan/yearPlanThunks'

/** September 2, 2027 is a Thursday. */
export const PLANNED_YEAR = 2027
export const PLANNING_DATE = '2027-08-01'
export const TWICE_MONTHLY: YearSettings['pattern'] = {
  frequency: 'monthly',
  ordinals: ['first', 'third'],
  weekday: 4,
}

/** Adds a den of `rank` to `store`, and returns functions that plan its year. */
export function createDenPlanner(store: AppStore, rank: Rank = 'wolf') {
  const denId = store.dispatch(addDen({ label: '', rank }, PLANNING_DATE))!

  function getContext() {
    return selectYearContext(store.getState(), denId, PLANNED_YEAR)!
  }

  function buildDraft(choices: Partial<YearSettings> = {}, today = PLANNING_DATE): YearDraft {
    const context = getContext()
    const settings = resolveSettings(context, { pattern: TWICE_MONTHLY, ...choices }, today)
    const schedule = scheduleYear(context, settings, { date: today, time: '12:00' })
    return { context, schedule, settings, today }
  }

  function saveDraft(draft = buildDraft()) {
    store.dispatch(saveYear(draft, 'Den Meeting'))
  }

  /** Creates a meeting of the den from 18:30 to 19:30. */
  function createEvent(date: string, values: Partial<Event> = {}) {
    const [start, end] = ['18:30', '19:30'].map((time) =>
      convertToTimestamp(date, time, selectTimeZone(store.getState())),
    )
    const event = buildEvent({
      denIds: [denId],
      end,
      start,
      title: 'Den Meeting',
      type: 'den_meeting',
      ...values,
    })
    store.dispatch(saveChanges([buildCreate('event', event)]))
    return event
  }

  function listMeetings() {
    return selectMeetings(store.getState())
  }

  return { buildDraft, createEvent, denId, getContext, listMeetings, saveDraft }
}

export function findScheduledPlan({ schedule }: YearDraft, title: string) {
  return schedule.plans.find(({ part }) => part.plan.title === title)!
}
