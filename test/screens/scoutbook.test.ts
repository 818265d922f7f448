import { act, fireEvent, screen } from '@testing-library/react-native'

import { welcomeCompleted } from '../../src/redux/settings/settingsSlice'
import { COMPLETION_DATE, openCompletedDens } from '../support/completedDens'
import { renderRoutes } from './renderRoutes'

jest.useFakeTimers({ doNotFake: ['queueMicrotask'], now: new Date(`${COMPLETION_DATE}T17:00Z`) })

async function pressButton(name) {
  await fireEvent.press(screen.getByRole('button', { name }))
  await act(() => jest.advanceTimersByTimeAsync(1000))
}

async function openTwoDens() {
  const fixture = await openCompletedDens({ bear: 'Ben', wolf: 'Wren' })
  fixture.store.dispatch(welcomeCompleted())
  return fixture
}

test("the Pack tab opens every den's entries", async () => {
  const { store } = await openTwoDens()
  await renderRoutes(store, { name: 'Tabs', params: { screen: 'Pack' } })

  await pressButton(/^To enter in Scoutbook/)

  expect(screen.getAllByRole('checkbox', { name: /^(Ben|Wren) R/ })).toHaveLength(2)
})

test("a den's page opens only its own entries", async () => {
  const { denIds, store } = await openTwoDens()
  await renderRoutes(store, { name: 'DenDetail', params: { denId: denIds.wolf } })

  await pressButton(/^To enter in Scoutbook/)

  expect(screen.getByRole('checkbox')).toHaveTextContent(/^Wren R/)
})

test('"Mark all entered" checks the adventure in one den', async () => {
  const { store } = await openTwoDens()
  await renderRoutes(store, { name: 'ScoutbookEntries' })

  await pressButton('Mark all entered, Bear, Bobcat')

  expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/^Ben R/)
})
