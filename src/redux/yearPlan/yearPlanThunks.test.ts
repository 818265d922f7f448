import { openSyncedPack } from '../../../test/support/sync/openSyncedPack'
import { openTestStore } from '../../../test/support/testStore'
import { createDenPlanner, PLANNED_YEAR, PLANNING_DATE } from '../../../test/support/yearPlans'
import { describeSeries } from '../../domain/calendar/series'
import { buildDelete, buildUpdate } from '../../domain/records/changes'
import {
  collapseMoves,
  findMoveWarning,
  listDisplacedMeetings,
} from '../../domain/yearPlan/planShift'
import { listElectiveChoices } from '../../domain/yearPlan/yearSettings'
import { selectUnplannedEntries } from '../calendar/calendarSelectors'
import { cancelEvent } from '../calendar/calendarThunks'
import { selectOwnDenIds } from '../home/homeSelectors'
import { selectMeetings } from '../meetings/meetingSelectors'
import { selectTimeZone } from '../packs/packSelectors'
import { selectRecords, selectTables } from '../planning/planningSelectors'
import { editUndone } from '../planning/planningSlice'
import { saveChanges } from '../planning/planningThunks'
import { selectDenYear } from '../progress/progressSelectors'
import { selectPlanMoves } from './yearPlanSelectors'
import { movePlansWithUndo, skipPlansWithUndo } from './yearPlanThunks'

const WOLF_PLAN_COUNT = 11

let store
let planner

beforeEach(async () => {
  store = await openTestStore()
  planner = createDenPlanner(store)
})

describe('saveYear', () => {
  function listStatuses() {
    return selectDenYear(store.getState(), planner.denId, PLANNED_YEAR).adventures.map(
      ({ status }) => status,
    )
  }

  test("creates each plan's meeting on an event of the den", () => {
    planner.saveDraft(planner.buildDraft({ location: 'Room 12 ', startTime: '18:00' }))

    expect(planner.listMeetings()[0]).toMatchObject({
      date: '2027-09-02',
      event: { denIds: [planner.denId], location: 'Room 12', type: 'den_meeting' },
      publishedAt: null,
      startTime: '18:00',
      title: 'Bobcat: Meet the Den',
    })
  })

  test('creates a series on the chosen weeks of the month', () => {
    planner.saveDraft()
    const state = store.getState()

    const { pattern } = describeSeries(
      selectTables(state),
      planner.listMeetings()[0].event,
      selectTimeZone(state),
    )

    expect(pattern).toMatchObject({ frequency: 'monthly', ordinals: ['first', 'third'] })
  })

  test('leaves all eight adventures planned', () => {
    planner.saveDraft()

    expect(listStatuses()).toEqual(Array(8).fill('planned'))
  })

  test('records an adventure that was already finished', () => {
    planner.saveDraft(planner.buildDraft({ finishedAdventureIds: ['bobcat-wolf'] }))

    expect(listStatuses()[0]).toBe('done')
  })

  test('a second call with the same draft adds nothing', () => {
    const draft = planner.buildDraft()

    planner.saveDraft(draft)
    planner.saveDraft(draft)

    expect(planner.listMeetings()).toHaveLength(WOLF_PLAN_COUNT)
  })

  test('a plan without requirements is not planned twice', () => {
    const arrowPlanner = createDenPlanner(store, 'arrow_of_light')

    arrowPlanner.saveDraft()

    expect(arrowPlanner.buildDraft().schedule.plans).toEqual([])
  })

  test('planning again restores a deleted plan on its empty date', () => {
    planner.saveDraft()
    const meetings = planner.listMeetings()
    store.dispatch(saveChanges([buildDelete('meeting', meetings[4])]))

    planner.saveDraft()

    expect(planner.listMeetings()).toEqual(meetings)
  })

  test("without a pack, the planned den becomes the user's own", () => {
    createDenPlanner(store, 'bear')

    planner.saveDraft()

    expect(selectOwnDenIds(store.getState(), PLANNING_DATE)).toEqual([planner.denId])
  })

  test('an event stops being listed as unplanned', () => {
    const event = planner.createEvent('2027-09-02')
    expect(selectUnplannedEntries(store.getState(), PLANNING_DATE)).toMatchObject([
      { id: event.id },
    ])

    planner.saveDraft()

    expect(selectUnplannedEntries(store.getState(), PLANNING_DATE)).toEqual([])
  })
})

describe('two leaders who plan offline', () => {
  async function planOnTwoDevices(secondChoices) {
    const { device, leader, openDevice } = await openSyncedPack([])
    const secondDevice = await openDevice(leader)
    const secondPlanner = createDenPlanner(secondDevice.store)
    createDenPlanner(device.store).saveDraft()
    secondPlanner.saveDraft(secondPlanner.buildDraft(secondChoices))
    await device.syncChanges()
    await secondDevice.syncChanges()
    return secondDevice
  }

  test('make one year without a conflict', async () => {
    const device = await planOnTwoDevices({})

    expect(device.listRecords('meeting')).toHaveLength(WOLF_PLAN_COUNT)
    expect(device.failures).toEqual([])
  })

  test('make one year with different times, between which the second leader chooses', async () => {
    const device = await planOnTwoDevices({ startTime: '17:00' })

    expect(device.listRecords('event')).toHaveLength(WOLF_PLAN_COUNT)
    expect(device.failures.map(({ reason }) => reason)).toEqual(
      Array(WOLF_PLAN_COUNT).fill('field_conflict'),
    )
  })

  describe('with different electives', () => {
    let device

    function listDates() {
      return selectMeetings(device.store.getState()).map(({ date }) => date)
    }

    function findOverbookedEvent() {
      const state = device.store.getState()
      return selectMeetings(state)
        .map(({ event }) => event)
        .find((event) => listDisplacedMeetings(selectTables(state), event).length > 0)
    }

    beforeEach(async () => {
      const { context, settings } = planner.buildDraft()
      const otherElectives = listElectiveChoices(context, settings.electiveIds)
      device = await planOnTwoDevices({ electiveIds: otherElectives.map(({ id }) => id) })
    })

    test('make one event for each date', () => {
      expect(device.listRecords('event')).toHaveLength(new Set(listDates()).size)
    })

    test('can give each plan a date of its own', () => {
      for (let event = findOverbookedEvent(); event; event = findOverbookedEvent()) {
        const moves = selectPlanMoves(device.store.getState(), event, PLANNING_DATE)
        expect(moves).not.toEqual([])
        device.store.dispatch(movePlansWithUndo(moves))
      }

      expect(listDates()).toEqual([...new Set(listDates())])
    })
  })
})

describe('after a cancellation', () => {
  let meetings

  function cancelMeeting(index) {
    const { event } = meetings[index]
    store.dispatch(cancelEvent(event, 'Snow'))
    return selectPlanMoves(store.getState(), planner.listMeetings()[index].event, PLANNING_DATE)
  }

  /** Returns the current dates of the last three meetings that were planned. */
  function listLastDates() {
    return meetings
      .slice(-3)
      .map(({ id }) => planner.listMeetings().find((meeting) => meeting.id === id).date)
  }

  beforeEach(() => {
    planner.saveDraft()
    meetings = planner.listMeetings()
  })

  test('each later plan moves back one date, and the last gets a new one', () => {
    store.dispatch(movePlansWithUndo(cancelMeeting(8)))

    expect(listLastDates()).toEqual(['2028-01-20', '2028-02-03', '2028-02-17'])
  })

  test('the shift stops at a date without a plan', () => {
    planner.createEvent('2028-01-27')

    store.dispatch(movePlansWithUndo(cancelMeeting(8)))

    expect(listLastDates()).toEqual(['2028-01-20', '2028-01-27', '2028-02-03'])
  })

  test('a meeting in another place keeps its plan', () => {
    store.dispatch(saveChanges([buildUpdate('event', meetings[9].event, { location: 'The bank' })]))

    store.dispatch(movePlansWithUndo(cancelMeeting(8)))

    expect(listLastDates()).toEqual(['2028-02-03', '2028-01-20', '2028-02-17'])
  })

  test('the canceled plan can move alone', () => {
    store.dispatch(movePlansWithUndo(collapseMoves(cancelMeeting(8))))

    expect(listLastDates()).toEqual(['2028-02-17', '2028-01-20', '2028-02-03'])
  })

  test('an outing that would move into winter has a warning', () => {
    const [move] = collapseMoves(cancelMeeting(2))

    expect(findMoveWarning(selectTables(store.getState()), move)).toBe('needsMild')
  })

  test('a second call moves nothing further', () => {
    const moves = cancelMeeting(8)

    store.dispatch(movePlansWithUndo(moves))
    store.dispatch(movePlansWithUndo(moves))

    expect(listLastDates()).toEqual(['2028-01-20', '2028-02-03', '2028-02-17'])
  })

  test('skipping deletes only the canceled plan', () => {
    cancelMeeting(0)

    store.dispatch(skipPlansWithUndo([meetings[0].record]))

    expect(planner.listMeetings()).toEqual(meetings.slice(1))
  })

  test('Undo restores a skipped plan', () => {
    cancelMeeting(0)
    store.dispatch(skipPlansWithUndo([meetings[0].record]))

    store.dispatch(editUndone())

    expect(planner.listMeetings()[0].record).toEqual(meetings[0].record)
  })

  test('skipping leaves a plan that was moved during the confirmation', () => {
    store.dispatch(movePlansWithUndo(cancelMeeting(8)))

    store.dispatch(skipPlansWithUndo([meetings[8].record]))

    expect(planner.listMeetings()).toHaveLength(WOLF_PLAN_COUNT)
  })

  test('skipping leaves a plan whose event was restored during the confirmation', () => {
    const [{ source }] = cancelMeeting(0)
    store.dispatch(saveChanges([buildUpdate('event', source, { canceledAt: null })]))

    store.dispatch(skipPlansWithUndo([meetings[0].record]))

    expect(planner.listMeetings()).toHaveLength(WOLF_PLAN_COUNT)
  })

  test('Undo restores the dates and removes the new event', () => {
    store.dispatch(movePlansWithUndo(cancelMeeting(8)))

    store.dispatch(editUndone())

    expect(listLastDates()).toEqual(['2028-01-06', '2028-01-20', '2028-02-03'])
    expect(selectRecords(store.getState(), 'event')).toHaveLength(WOLF_PLAN_COUNT)
  })
})
