import { act, fireEvent, screen } from '@testing-library/react-native'
import { v4 as createUuid } from 'uuid'

import { buildDen } from '../../dev/seeding/dens'
import { buildAwardItem, buildBlock, buildScout } from '../../dev/seeding/records'
import { BUILT_IN_ITEMS } from '../../src/domain/library/builtInItems'
import { listDenOpenWork } from '../../src/domain/progress/makeUps'
import { buildRecord } from '../../src/domain/records/buildRecord'
import { buildCreate } from '../../src/domain/records/changes'
import { cancelEvent } from '../../src/redux/calendar/calendarThunks'
import { selectActiveMembership, selectMembership } from '../../src/redux/packs/packSelectors'
import { packActivated } from '../../src/redux/packs/packsSlice'
import { editMade } from '../../src/redux/planning/planningSlice'
import { saveChanges } from '../../src/redux/planning/planningThunks'
import { selectDenYear } from '../../src/redux/progress/progressSelectors'
import { welcomeCompleted } from '../../src/redux/settings/settingsSlice'
import { wrapUpMeeting } from '../support/progress'
import { openTestStore } from '../support/testStore'
import { createDenPlanner, PLANNED_YEAR, PLANNING_DATE } from '../support/yearPlans'
import { createPackFixture, openMemberStore } from './createPackFixture'
import { renderRoutes } from './renderRoutes'

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] })

beforeEach(() => setDate(PLANNING_DATE))

function setDate(date) {
  jest.setSystemTime(new Date(`${date}T17:00Z`))
}

async function pressButton(name) {
  await fireEvent.press(screen.getByRole('button', { name }))
  await act(() => jest.advanceTimersByTimeAsync(1000))
}

async function openPlannedStore() {
  const store = await openTestStore()
  store.dispatch(welcomeCompleted())
  const planner = createDenPlanner(store)
  planner.saveDraft(planner.buildDraft({ finishDate: '2027-09-30' }))
  return { planner, store }
}

test("Home puts the leader's den above an earlier pack night, and omits other dens", async () => {
  const { planner, store } = await openPlannedStore()
  createDenPlanner(store, 'bear').createEvent('2027-08-10', { title: 'Bear Picnic' })
  planner.createEvent('2027-08-24', { denIds: [], title: 'Kickoff', type: 'pack_night' })

  await renderRoutes(store, { name: 'Tabs' })

  const titles = screen
    .getAllByText(/Meet the Den|Bear Picnic|Kickoff/)
    .map(({ props }) => props.children)
  expect(titles).toEqual(['Bobcat: Meet the Den', 'Kickoff'])
})

test("Home's next event is not the den's following meeting", async () => {
  const { planner, store } = await openPlannedStore()
  planner.createEvent('2027-10-09', { denIds: [], title: 'Fall Campout', type: 'campout' })

  await renderRoutes(store, { name: 'Tabs' })

  expect(screen.getByText('Fall Campout')).toBeOnTheScreen()
})

test("Home reminds the leader of last night's wrap-up", async () => {
  setDate('2027-09-03')
  const { store } = await openPlannedStore()

  await renderRoutes(store, { name: 'Tabs' })

  expect(screen.getByText('Wrap up Bobcat: Meet the Den')).toBeOnTheScreen()
})

test('a wrap-up with no scouts and no requirements ends the reminder', async () => {
  setDate('2027-09-03')
  const { planner, store } = await openPlannedStore()
  wrapUpMeeting(store, planner.listMeetings()[0].id, { finishedRequirements: [] })

  await renderRoutes(store, { name: 'Tabs' })

  expect(screen.queryByText(/^Wrap up/)).toBeNull()
})

describe('after a canceled first meeting', () => {
  async function openHome(date) {
    const { planner, store } = await openPlannedStore()
    store.dispatch(cancelEvent(planner.listMeetings()[0].event, ''))
    setDate(date)
    await renderRoutes(store, { name: 'Tabs' })
    return { meetingId: planner.listMeetings()[0].id, store }
  }

  test('Home offers to move its plan the next day', async () => {
    await openHome('2027-09-03')

    await pressButton('Move it')
    await pressButton('Move 2 plans')

    expect(screen.getByText('Bobcat: Meet the Den')).toBeOnTheScreen()
  })

  test('the offer ends when the plan is skipped', async () => {
    await openHome('2027-09-03')

    await pressButton('Skip it')
    await pressButton('Skip this plan')

    expect(screen.queryByText('Move it')).toBeNull()
  })

  test('the confirmation counts the awards that skipping deletes', async () => {
    const { meetingId, store } = await openHome('2027-09-03')
    const scout = buildScout()
    const award = buildAwardItem({ meetingId, scoutId: scout.id })
    await act(() =>
      store.dispatch(saveChanges([buildCreate('scout', scout), buildCreate('awardItem', award)])),
    )

    await pressButton('Skip it')

    expect(screen.getByText(/It also deletes the award/)).toBeOnTheScreen()
  })

  test('the offer ends once the den has met again', async () => {
    await openHome('2027-09-30')

    expect(screen.queryByText('Move it')).toBeNull()
  })
})

test.each([
  ['2027-08-31', 0],
  ['2027-09-01', 1],
])('on %s, Home has %i reminder of a step due on September 1', async (date, expectedCount) => {
  const { store } = await openPlannedStore()
  setDate(date)

  await renderRoutes(store, { name: 'Tabs' })

  expect(screen.queryAllByText('1 thing to do now')).toHaveLength(expectedCount)
})

describe('the page of a new den with a partly planned year', () => {
  beforeEach(async () => {
    const { planner, store } = await openPlannedStore()
    await renderRoutes(store, { name: 'DenDetail', params: { denId: planner.denId } })
  })

  test('opens the year planner', async () => {
    await pressButton(/^Plan the rest of the year/)

    expect(screen.getByText('Plan the Wolf year')).toBeOnTheScreen()
  })

  test('has earlier years only in its menu', async () => {
    expect(screen.queryByText(/Tiger/)).toBeNull()

    await pressButton('More actions')
    await pressButton('Earlier years')
    await pressButton(/^Tiger/)

    expect(screen.getByText('Tiger den')).toBeOnTheScreen()
  })
})

/** Opens the prompt that moves this phone's planned Tiger year into a pack. */
async function openMovePrompt() {
  const pack = await createPackFixture()
  const store = await openMemberStore(pack, 'leader')
  const den = buildDen('Tiger')
  const choice = buildRecord('denAdventure', {
    adventureId: 'tiger-tag',
    denId: den.id,
    id: createUuid(),
  })
  store.dispatch(
    editMade({
      packId: null,
      changes: [buildCreate('den', den), buildCreate('denAdventure', choice)],
    }),
  )
  await renderRoutes(store, { name: 'Tabs', params: { screen: 'Pack' } })
  await pressButton(/^Move my plans into the pack/)
  return {
    expectedDenId: buildDen('Tiger', pack.leader.membership.pack).id,
    getLedDenIds: () => selectMembership(store.getState(), pack.leader.packId).ledDenIds,
    store,
  }
}

test('moving a planned year into a pack makes the member the leader of its den', async () => {
  const { expectedDenId, getLedDenIds } = await openMovePrompt()

  await pressButton('Move my plans')

  expect(getLedDenIds()).toEqual([expectedDenId])
})

test('the member leads the moved den after switching packs during the move', async () => {
  const { expectedDenId, getLedDenIds, store } = await openMovePrompt()
  const unsubscribe = store.subscribe(() => {
    if (store.getState().planning.pendingMove) {
      unsubscribe()
      store.dispatch(packActivated(null))
    }
  })

  await pressButton('Move my plans')

  expect(getLedDenIds()).toEqual([expectedDenId])
})

test("from May on, Home plans the den's next rank", async () => {
  setDate('2028-05-10')
  const { store } = await openPlannedStore()
  await renderRoutes(store, { name: 'Tabs' })

  await pressButton("Plan my den's year")

  expect(screen.getByText('Plan the Bear year')).toBeOnTheScreen()
})

test('an edited wrap-up lists a scout who is added to the roster', async () => {
  const { planner, store } = await openPlannedStore()
  const meetingId = planner.listMeetings()[0].id
  await renderRoutes(store, { name: 'MeetingSummary', params: { meetingId } })
  await fireEvent.press(screen.getAllByRole('checkbox')[0])
  const scout = buildScout({ denId: planner.denId, firstName: 'Leo', lastInitial: 'B' })

  await act(() => store.dispatch(saveChanges([buildCreate('scout', scout)])))

  expect(screen.getByRole('checkbox', { name: 'Leo B.' })).toBeChecked()
})

test('the den page credits a roster that was entered after a wrap-up', async () => {
  const { planner, store } = await openPlannedStore()
  const { denId } = planner
  wrapUpMeeting(store, planner.listMeetings()[0].id)
  store.dispatch(saveChanges([buildCreate('scout', buildScout({ denId }))]))
  await renderRoutes(store, { name: 'DenDetail', params: { denId } })

  await pressButton('Give credit')
  await pressButton('Credit the whole den')

  expect(listDenOpenWork(selectDenYear(store.getState(), denId, PLANNED_YEAR)).makeUps).toEqual([])
})

describe('after every meeting of the year', () => {
  async function openDenPage() {
    const { planner, store } = await openPlannedStore()
    const { denId } = planner
    planner.saveDraft()
    store.dispatch(saveChanges([buildCreate('scout', buildScout({ denId }))]))
    planner.listMeetings().forEach(({ id }) => wrapUpMeeting(store, id))
    await renderRoutes(store, { name: 'DenDetail', params: { denId } })
  }

  test('the rank is not finished while at-home requirements are open', async () => {
    await openDenPage()

    expect(screen.getByText('At-home work left')).toBeOnTheScreen()
  })

  test("the next year's page counts what is not entered in Scoutbook", async () => {
    setDate('2028-06-02')

    await openDenPage()

    expect(screen.getByText(/4 to enter in Scoutbook/)).toBeOnTheScreen()
  })
})

test("the den page publishes all of the den's plans", async () => {
  const store = await openMemberStore(await createPackFixture(), 'leader')
  const planner = createDenPlanner(store, 'tiger')
  planner.saveDraft(planner.buildDraft({ finishDate: '2027-09-30' }))
  await renderRoutes(store, { name: 'DenDetail', params: { denId: planner.denId } })

  await pressButton(/^Publish 2 plans/)
  await pressButton('Publish to families')

  expect(
    planner.listMeetings().filter(({ event }) => event?.denIds.includes(planner.denId)),
  ).toMatchObject(Array(2).fill({ publishedAt: expect.any(String) }))
})

test('"Plan my den\'s year" makes a member who leads no den its leader', async () => {
  const store = await openMemberStore(await createPackFixture(), 'leader')
  const { denId } = createDenPlanner(store, 'tiger')
  await renderRoutes(store, { name: 'YearPlanner' })
  await fireEvent.press(screen.getByRole('radio', { name: /^Tiger/ }))

  await pressButton('See the year')
  await pressButton(/^Add \d+ meetings/)

  expect(selectActiveMembership(store.getState()).ledDenIds).toEqual([denId])
})

test("the year's preview keeps its meetings while the screen closes", async () => {
  const store = await openTestStore()
  store.dispatch(welcomeCompleted())
  const { denId } = createDenPlanner(store)
  await renderRoutes(store, { name: 'YearPlanner', params: { denId } })
  await pressButton('See the year')

  await fireEvent.press(screen.getByRole('button', { name: /^Add \d+ meetings/ }))

  expect(screen.getByText(/^Add \d+ meetings/)).toBeOnTheScreen()
})

test("the library's picker offers an unplanned date and omits a canceled meeting", async () => {
  const { planner, store } = await openPlannedStore()
  store.dispatch(cancelEvent(planner.listMeetings()[0].event, ''))
  planner.createEvent('2027-10-07', { title: 'October Wolves' })
  await renderRoutes(store, { name: 'LibraryItemDetail', params: { itemId: BUILT_IN_ITEMS[0].id } })

  await pressButton('Copy to my meeting')

  const titles = screen
    .getAllByText(/Meet the Den|Pack Your Six|October Wolves/)
    .map(({ props }) => props.children)
  expect(titles).toEqual(['Paws on the Path: Pack Your Six', 'October Wolves'])
})

test("Post puts a step for families into the channel's composer", async () => {
  const pack = await createPackFixture()
  const store = await openMemberStore(pack, 'leader')
  const meetingId = pack.meeting.id
  const preparation = [{ daysAhead: 3, isForFamilies: true, text: 'Please bring a box.' }]
  store.dispatch(saveChanges([buildCreate('block', buildBlock({ meetingId, preparation }))]))
  await renderRoutes(store, {
    name: 'MeetingEditor',
    params: { initialTab: 'getReady', meetingId },
  })

  await pressButton('Post')
  await pressButton('Post in Announcements')

  expect(screen.getByDisplayValue(/Please bring a box\.$/)).toBeOnTheScreen()
})
