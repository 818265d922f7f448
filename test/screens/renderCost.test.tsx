import { NavigationContainer } from '@react-navigation/native'
import { createStackNavigator } from '@react-navigation/stack'
import { act, screen } from '@testing-library/react-native'

import { buildMeeting, getDateFromToday } from '../../dev/seeding/records'
import { buildCreate, buildUpdate } from '../../src/domain/records/changes'
import { saveChanges } from '../../src/redux/planning/planningThunks'
import LeaderHome from '../../src/screens/home/LeaderHome'
import LiveMeeting from '../../src/screens/live/LiveMeeting'
import { renderWithProviders } from '../support/renderWithProviders'
import { createStoredStateServices, STORED_STATE_TIME } from '../support/storedState'
import { openTestStore } from '../support/testStore'

const Stack = createStackNavigator()

async function renderStoredScreen(Screen) {
  jest.useFakeTimers({ now: STORED_STATE_TIME })
  const store = await openTestStore(createStoredStateServices())
  await renderWithProviders(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen component={Screen} name="Screen" />
      </Stack.Navigator>
    </NavigationContainer>,
    store,
  )
  return store
}

function listElements(root) {
  return root.queryAll(() => true, { includeSelf: true })
}

async function listRenderedElements(update) {
  await act(() => jest.advanceTimersByTimeAsync(1000))
  // React gives an element a new props object each time that it renders.
  const propsBefore = new Set(listElements(screen.root).map(({ props }) => props))
  await act(update)
  return listElements(screen.root).filter(({ props }) => !propsBefore.has(props))
}

test('Home renders from storage while no response has arrived', async () => {
  await renderStoredScreen(LeaderHome)

  expect(screen.getByText('January Pack Night')).toBeOnTheScreen()
  expect(screen.getByText(/5 people coming/)).toBeOnTheScreen()
})

test('an edit to a meeting that Home does not show renders nothing', async () => {
  const store = await renderStoredScreen(LeaderHome)
  const meeting = buildMeeting({ date: getDateFromToday(60) })
  await act(() => store.dispatch(saveChanges([buildCreate('meeting', meeting)])))

  const renderedElements = await listRenderedElements(() =>
    store.dispatch(saveChanges([buildUpdate('meeting', meeting, { notes: 'Bring rope' })])),
  )

  expect(renderedElements.length).toBe(0)
})

test('a live tick renders only the timer', async () => {
  await renderStoredScreen(LiveMeeting)

  const renderedElements = await listRenderedElements(() => jest.advanceTimersByTimeAsync(1000))

  const timer = screen.getByRole('timer')
  const timerElements = listElements(timer)
  expect(timer).toHaveTextContent(/2:58/)
  expect(renderedElements.includes(timer)).toBe(true)
  expect(renderedElements.filter((element) => !timerElements.includes(element)).length).toBe(0)
})
