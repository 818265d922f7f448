import { act, fireEvent, screen } from '@testing-library/react-native'

import { buildBlock } from '../../dev/seeding/records'
import { BUILT_IN_ITEMS } from '../../src/domain/library/builtInItems'
import { buildCreate } from '../../src/domain/records/changes'
import { cancelEvent } from '../../src/redux/calendar/calendarThunks'
import { saveChanges } from '../../src/redux/planning/planningThunks'
import { welcomeCompleted } from '../../src/redux/settings/settingsSlice'
import { openTestStore } from '../support/testStore'
import { createDenPlanner, PLANNING_DATE } from '../support/yearPlans'
import { createPackFixture, openMemberStore } from './createPackFixture'
import { renderRoutes } from './renderRoutes'

jest.useFakeTimers({ doNotFake: ['queueMicrotask'], now: new Date(`${PLANNING_DATE}T17:00Z`) })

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
