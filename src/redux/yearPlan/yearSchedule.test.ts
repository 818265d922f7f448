import { v4 as createUuid } from 'uuid'

import { openTestStore } from '../../../test/support/testStore'
import {
  createDenPlanner,
  findScheduledPlan,
  PLANNING_DATE,
  TWICE_MONTHLY,
} from '../../../test/support/yearPlans'
import { listPatternDates } from '../../domain/calendar/meetingPattern'
import { getYearToPlan } from '../../domain/dens/programYear'
import { buildCreate } from '../../domain/records/changes'
import { getWeekday } from '../../domain/time/localTime'
import { movePlan, swapPlans } from '../../domain/yearPlan/planOrder'
import { findPlanWarning } from '../../domain/yearPlan/planWarnings'
import { findSettingsErrors, resolveSettings } from '../../domain/yearPlan/yearSettings'
import { saveChanges } from '../planning/planningThunks'

let store
let planner

function listDates({ schedule }) {
  return schedule.plans.map(({ slot }) => slot.date)
}

function listTitles({ schedule }) {
  return schedule.plans.map(({ part }) => part.plan.title)
}

function getPlanDate(draft, title) {
  return findScheduledPlan(draft, title).slot.date
}

function getWarning(draft, title) {
  return findPlanWarning(findScheduledPlan(draft, title), draft)
}

function createNoMeetingDate(date) {
  const record = { id: createUuid(), label: 'No school', startDate: date, endDate: date }
  store.dispatch(saveChanges([buildCreate('noMeetingDate', record)]))
}

beforeEach(async () => {
  store = await openTestStore()
  planner = createDenPlanner(store)
})

describe('dates', () => {
  test('Bobcat takes the first date', () => {
    expect(getPlanDate(planner.buildDraft(), 'Meet the Den')).toBe('2027-09-02')
  })

  test('a no-meeting date is skipped, with its label', () => {
    createNoMeetingDate('2027-11-04')

    const draft = planner.buildDraft()

    expect(listDates(draft)).not.toContain('2027-11-04')
    expect(draft.schedule.skippedSlots).toMatchObject([
      { date: '2027-11-04', skipReason: { label: 'No school' } },
    ])
  })

  test('an override meets on a no-meeting date', () => {
    createNoMeetingDate('2027-11-04')

    const draft = planner.buildDraft({ dateOverrides: { '2027-11-04': true } })

    expect(listDates(draft)).toContain('2027-11-04')
  })

  test('an override skips an ordinary date', () => {
    const draft = planner.buildDraft({ dateOverrides: { '2027-09-02': false } })

    expect(listDates(draft)[0]).toBe('2027-09-16')
  })

  test('the date of a pack night is skipped', () => {
    planner.createEvent('2027-09-16', { denIds: [], type: 'pack_night' })

    expect(listDates(planner.buildDraft())).not.toContain('2027-09-16')
  })

  test('Thanksgiving and the winter break are skipped', () => {
    const draft = planner.buildDraft({
      pattern: { ...TWICE_MONTHLY, ordinals: ['second', 'fourth'] },
    })

    expect(draft.schedule.skippedSlots).toMatchObject([
      { date: '2027-11-25' },
      { date: '2027-12-23' },
    ])
  })

  test('a start time that has passed today is not used', () => {
    const draft = planner.buildDraft({ startDate: '2027-09-02', startTime: '09:00' }, '2027-09-02')

    expect(listDates(draft)[0]).toBe('2027-09-16')
  })
})

describe('existing events', () => {
  test('no date is added if the den has enough unplanned ones', () => {
    const mondays = { ...TWICE_MONTHLY, frequency: 'weekly' as const, weekday: 1 }
    listPatternDates(mondays, '2027-10-01', '2028-01-31').forEach((date) =>
      planner.createEvent(date),
    )

    const { plans } = planner.buildDraft().schedule

    expect(plans.filter(({ slot }) => slot.eventId)).toHaveLength(11)
  })

  test("an event replaces the pattern's date in its week", () => {
    planner.createEvent('2027-09-14')

    expect(listDates(planner.buildDraft()).slice(0, 3)).toEqual([
      '2027-09-02',
      '2027-09-14',
      '2027-10-07',
    ])
  })

  test('the date of a canceled meeting is not used', () => {
    planner.createEvent('2027-09-16', { canceledAt: '2027-08-01T00:00:00.000Z' })

    expect(listDates(planner.buildDraft())).not.toContain('2027-09-16')
  })

  test('a biweekly pattern stays in step with them', () => {
    planner.createEvent('2027-09-09')

    const draft = planner.buildDraft({ pattern: { ...TWICE_MONTHLY, frequency: 'biweekly' } })

    expect(listDates(draft).slice(0, 2)).toEqual(['2027-09-09', '2027-09-23'])
  })

  test('they give the default pattern and location', () => {
    const pattern = { ...TWICE_MONTHLY, weekday: 1 }
    listPatternDates(pattern, '2027-09-01', '2028-02-28').forEach((date) =>
      planner.createEvent(date, { location: 'Room 12' }),
    )

    const settings = resolveSettings(planner.getContext(), {}, PLANNING_DATE)

    expect(settings).toMatchObject({ location: 'Room 12', pattern })
  })

  test('the coming ones give the default weekday after the den has changed it', () => {
    const mondays = ['2027-09-06', '2027-09-20', '2027-10-04', '2027-10-18']
    const thursdays = ['2028-01-06', '2028-01-20', '2028-02-03']
    ;[...mondays, ...thursdays].forEach((date) => planner.createEvent(date))

    const { pattern } = resolveSettings(planner.getContext(), {}, '2028-01-03')

    expect(pattern.weekday).toBe(4)
  })

  test("a shared event with another rank's plan is still unplanned", () => {
    const bearPlanner = createDenPlanner(store, 'bear')
    const event = planner.createEvent('2027-09-02', { denIds: [planner.denId, bearPlanner.denId] })
    planner.saveDraft()

    expect(bearPlanner.buildDraft().schedule.plans[0].slot.eventId).toBe(event.id)
  })
})

describe('seasons', () => {
  test('a January start postpones the outings until March', () => {
    const draft = planner.buildDraft({}, '2028-01-02')

    expect(getPlanDate(draft, 'Wildlife Walk')).toBe('2028-03-02')
  })

  test('the Star Party takes the first dark evening', () => {
    const draft = createDenPlanner(store, 'tiger').buildDraft({ electiveIds: ['sky-is-the-limit'] })

    expect(getPlanDate(draft, 'Star Party')).toBe('2027-11-18')
  })

  test('a weekend plan takes a Saturday', () => {
    const draft = createDenPlanner(store, 'arrow_of_light').buildDraft()

    expect(getWeekday(getPlanDate(draft, 'The Patrol Campout'))).toBe(6)
  })

  test("the overnight plan takes the den's unplanned campout", () => {
    const arrowPlanner = createDenPlanner(store, 'arrow_of_light')
    const campout = arrowPlanner.createEvent('2027-11-12', { type: 'campout' })

    const { slot } = findScheduledPlan(arrowPlanner.buildDraft(), 'The Patrol Campout')

    expect(slot.eventId).toBe(campout.id)
  })

  test('cars are built on the last meeting before the derby, and raced at it', () => {
    const derby = planner.createEvent('2028-01-22', { denIds: [], type: 'derby' })

    const draft = planner.buildDraft()

    expect(getPlanDate(draft, 'The Wolf Garage')).toBe('2028-01-20')
    expect(findScheduledPlan(draft, 'Wolves at the Derby').slot.eventId).toBe(derby.id)
  })

  test('the derby elective is not suggested if no meeting precedes the derby', () => {
    planner.createEvent('2028-01-15', { denIds: [], type: 'derby' })

    const { settings } = planner.buildDraft({}, '2028-01-10')

    expect(settings.electiveIds).not.toContain('race-time-wolf')
  })

  test('a plan whose preparation would be overdue follows one that needs less', () => {
    const finishedAdventureIds = ['bobcat-webelos', 'webelos-walkabout', 'stronger-faster-higher']

    const draft = createDenPlanner(store, 'webelos').buildDraft(
      { finishedAdventureIds },
      '2028-01-02',
    )

    expect(listTitles(draft)[0]).toBe('The Safety Inspectors')
  })
})

describe('adventures', () => {
  test('a finished adventure is left out', () => {
    const draft = planner.buildDraft({ finishedAdventureIds: ['bobcat-wolf'] })

    expect(listTitles(draft)).not.toContain('Meet the Den')
  })

  test('a finished elective leaves one to suggest', () => {
    const draft = planner.buildDraft({ finishedAdventureIds: ['air-of-the-wolf'] })

    expect(draft.settings.electiveIds).toHaveLength(1)
  })

  test('electives are the first not to fit', () => {
    const { unscheduledParts } = planner.buildDraft({ finishDate: '2028-01-10' }).schedule

    expect(unscheduledParts.map(({ adventure }) => adventure.isRequired)).toEqual([false, false])
  })
})

describe('order', () => {
  test('moving a plan shifts those in between, and keeps the dates', () => {
    const draft = planner.buildDraft()
    const [first, second, third] = listTitles(draft)

    const movedDraft = planner.buildDraft({
      planOrder: movePlan(draft.schedule, draft.schedule.plans[0], 2),
    })

    expect(listTitles(movedDraft).slice(0, 3)).toEqual([second, third, first])
    expect(listDates(movedDraft)).toEqual(listDates(draft))
  })

  test("swapping an adventure's two parts warns of the order", () => {
    const draft = planner.buildDraft()
    const [first, second] = ['Pack Your Six', 'Wildlife Walk'].map((title) =>
      findScheduledPlan(draft, title),
    )

    const swappedDraft = planner.buildDraft({ planOrder: swapPlans(draft.schedule, first, second) })

    expect(getWarning(swappedDraft, 'Wildlife Walk')).toEqual({
      kind: 'outOfOrder',
      title: 'Pack Your Six',
    })
  })
})

describe('warnings', () => {
  test("another den's meeting in the same place", () => {
    createDenPlanner(store, 'bear').createEvent('2027-09-02', {
      location: 'room 12',
      title: 'Bears',
    })

    const draft = planner.buildDraft({ location: 'Room 12' })

    expect(getWarning(draft, 'Meet the Den')).toEqual({ kind: 'locationInUse', title: 'Bears' })
  })

  test('none for a meeting that starts when the other ends', () => {
    createDenPlanner(store, 'bear').createEvent('2027-09-02', { location: 'Room 12' })

    const draft = planner.buildDraft({ location: 'Room 12', startTime: '19:30' })

    expect(getWarning(draft, 'Meet the Den')).toBeUndefined()
  })

  test('a race without a derby on the calendar', () => {
    const draft = planner.buildDraft({ electiveIds: ['race-time-wolf'] })

    expect(getWarning(draft, 'Wolves at the Derby')).toEqual({ kind: 'needsDerby' })
  })

  test('an outing that only fits in winter', () => {
    const pattern = { ...TWICE_MONTHLY, frequency: 'weekly' as const }

    const draft = planner.buildDraft({ finishDate: '2028-02-29', pattern, startDate: '2027-12-01' })

    expect(getWarning(draft, 'Wildlife Walk')).toEqual({ kind: 'needsMild' })
  })
})

describe('settings', () => {
  test.each([
    ['2028-04-30', 2027],
    ['2028-05-01', 2028],
    ['2028-07-01', 2028],
  ])('on %s the year to plan is %i', (today, expectedYear) => {
    expect(getYearToPlan(today)).toBe(expectedYear)
  })

  test.each([
    [{ finishDate: '2028-06-01' }, { finishDate: 'finishAfterYear' }],
    [{ finishDate: '2027-08-31' }, { finishDate: 'finishBeforeStart' }],
    [{ startDate: '2027-07-31' }, { startDate: 'startInPast' }],
    [{ pattern: { ...TWICE_MONTHLY, ordinals: [] } }, { pattern: 'noOrdinals' }],
  ])('%j is rejected', (choices, expectedErrors) => {
    const { context, settings, today } = planner.buildDraft(choices)

    expect(findSettingsErrors(context, settings, today)).toEqual(expectedErrors)
  })
})
