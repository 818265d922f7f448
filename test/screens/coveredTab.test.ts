import { act, fireEvent, screen } from '@testing-library/react-native'

import { saveDisplayName } from '../../src/redux/account/sessionThunks'
import { createPackFixture, openMemberStore } from './createPackFixture'
import { renderRoutes } from './renderRoutes'

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] })

function getGreeting() {
  return screen.getByText(/^Hi, /, { includeHiddenElements: true })
}

beforeEach(async () => {
  const store = await openMemberStore(await createPackFixture(), 'leader')
  await renderRoutes(store, { name: 'Tabs' }, { name: 'About' })
  await act(async () => {
    store.dispatch(saveDisplayName('Noor Shah'))
    await jest.advanceTimersByTimeAsync(1000)
  })
})

test('a covered tab does not render a change', () => {
  expect(getGreeting()).toHaveTextContent('Hi, Maria')
})

test('going back renders the change', async () => {
  await fireEvent.press(screen.getByRole('button', { name: 'Back' }))

  expect(getGreeting()).toHaveTextContent('Hi, Noor')
})

test('the start of a back swipe renders the change', async () => {
  await fireEvent(screen.getByRole('button', { name: 'Back' }), 'gestureBegin')

  expect(getGreeting()).toHaveTextContent('Hi, Noor')
})
