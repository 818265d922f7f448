import { RecordGenerator } from '../../../test/support/sync/RecordGenerator'
import { openTestStore } from '../../../test/support/testStore'
import { createDenPlanner } from '../../../test/support/yearPlans'
import { listPlanRequirementIds } from '../../domain/adventures/adventurePlans'
import { listAdventures } from '../../domain/adventures/adventures'
import type { MeetingPattern } from '../../domain/calendar/meetingPattern'
import { RANKS } from '../../domain/dens/ranks'
import { listRequirements } from '../../domain/progress/requirements'
import { addDays, addMonths } from '../../domain/time/localTime'
import { findPlanWarning } from '../../domain/yearPlan/planWarnings'
import { listElectiveChoices } from '../../domain/yearPlan/yearSettings'

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6]
const TWICE_MONTHLY_PATTERNS = WEEKDAYS.flatMap((weekday): MeetingPattern[] => [
  { frequency: 'monthly', ordinals: ['first', 'third'], weekday },
  { frequency: 'monthly', ordinals: ['second', 'fourth'], weekday },
])
const PATTERNS = WEEKDAYS.flatMap((weekday): MeetingPattern[] => [
  { frequency: 'weekly', ordinals: [], weekday },
  { frequency: 'biweekly', ordinals: [], weekday },
  { frequency: 'monthly', ordinals: ['last'], weekday },
]).concat(TWICE_MONTHLY_PATTERNS)
const MONTH_STARTS = Array.from({ length: 12 }, (_value, index) => addMonths('2027-06-01', index))

function listElectivePairs(planner) {
  const ids = listElectiveChoices(planner.getContext(), []).map(({ id }) => id)
  return ids.flatMap((id, index) => ids.slice(index + 1).map((otherId) => [id, otherId]))
}

async function buildTwiceMonthlyDrafts(rank) {
  const planner = createDenPlanner(await openTestStore(), rank)
  planner.createEvent('2028-01-29', { denIds: [], type: 'derby' })
  return TWICE_MONTHLY_PATTERNS.flatMap((pattern) =>
    listElectivePairs(planner).map((electiveIds) => planner.buildDraft({ electiveIds, pattern })),
  )
}

/** Returns a draft for each start month and pattern, over a seeded calendar. */
async function buildSeededDrafts(rank) {
  const random = new RecordGenerator('pack', 1_000_003 * (RANKS.indexOf(rank) + 1))
  const planner = createDenPlanner(await openTestStore(), rank)
  const pickDate = () => addDays('2027-09-01', random.pickIndex(270))
  planner.createEvent(pickDate(), { denIds: [], type: 'derby' })
  planner.createEvent(pickDate(), { denIds: [], type: 'pack_night' })
  new Set([pickDate(), pickDate(), pickDate()]).forEach((date) => planner.createEvent(date))
  return MONTH_STARTS.flatMap((monthStart) =>
    PATTERNS.map((pattern) => {
      const startDate = addDays(monthStart, random.pickIndex(28))
      const electiveIds = random.pickItem(listElectivePairs(planner))
      const finishedAdventureIds = listAdventures(rank)
        .slice(0, random.pickIndex(4))
        .map(({ id }) => id)
      const today = addDays(startDate, -random.pickIndex(30))
      return planner.buildDraft({ electiveIds, finishedAdventureIds, pattern, startDate }, today)
    }),
  )
}

function listNeededRequirementIds({ context, settings }) {
  return listAdventures(context.rank)
    .filter(({ id, isRequired }) => isRequired || settings.electiveIds.includes(id))
    .filter(({ id }) => !settings.finishedAdventureIds.includes(id))
    .flatMap(listRequirements)
    .filter(({ isAtHome }) => !isAtHome)
    .map(({ id }) => id)
}

test.each(RANKS)('%s fits twice-monthly meetings with any two electives', async (rank) => {
  const drafts = await buildTwiceMonthlyDrafts(rank)

  const shortDrafts = drafts.filter(({ schedule }) => schedule.unscheduledParts.length > 0)

  expect(shortDrafts.map(({ settings }) => JSON.stringify(settings))).toEqual([])
})

describe('Arrow of Light, meeting twice a month', () => {
  let plans

  beforeAll(async () => {
    const drafts = await buildTwiceMonthlyDrafts('arrow_of_light')
    plans = drafts.flatMap(({ schedule }) => schedule.plans)
  })

  function getLastMonth(scheduledPlans) {
    return scheduledPlans
      .map(({ slot }) => slot.date.slice(0, 7))
      .sort()
      .at(-1)
  }

  test('finishes by February', () => {
    expect(getLastMonth(plans)).toBe('2028-02')
  })

  test('has its required outdoor plans by November', () => {
    const outdoorPlans = plans.filter(
      ({ part }) => part.adventure.isRequired && part.plan.season === 'mild',
    )

    expect(getLastMonth(outdoorPlans)).toBe('2027-11')
  })
})

describe.each(RANKS)('%s, for every start month and pattern', (rank) => {
  let drafts

  beforeAll(async () => {
    drafts = await buildSeededDrafts(rank)
  })

  test('each requirement has one date, or is reported as not fitting', () => {
    for (const draft of drafts) {
      const { plans, unscheduledParts } = draft.schedule
      const parts = [...plans.map(({ part }) => part), ...unscheduledParts]

      const requirementIds = parts.flatMap(({ plan }) => listPlanRequirementIds(plan))

      expect(requirementIds.sort()).toEqual(listNeededRequirementIds(draft).sort())
    }
  })

  test('each plan has its own time, between the start and finish dates', () => {
    for (const { schedule, settings } of drafts) {
      const times = schedule.plans
        .filter(({ slot }) => settings.startDate <= slot.date && slot.date <= settings.finishDate)
        .map(({ slot }) => `${slot.date} ${slot.startTime}`)

      expect(new Set(times).size).toBe(schedule.plans.length)
    }
  })

  test("an adventure's plans are in order", () => {
    const kinds = drafts.flatMap((draft) =>
      draft.schedule.plans.map((plan) => findPlanWarning(plan, draft)?.kind),
    )

    expect(kinds).not.toContain('outOfOrder')
  })
})
