import { act, fireEvent, render, screen } from '@testing-library/react-native'

import { buildMeeting } from '../../dev/seeding/records'
import App from '../../src/App'
import { buildCreate } from '../../src/domain/records/changes'
import { saveChanges } from '../../src/redux/planning/planningThunks'
import { flushStore } from '../support/flushStore'
import { takeLoggedErrors } from '../support/services/logger'
import { createTestServices } from '../support/testServices'
import { openTestStore } from '../support/testStore'
import { renderRoutes } from './renderRoutes'

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] })
// React logs each error that a boundary catches.
jest.spyOn(console, 'error').mockImplementation(() => {})

const FAILURE_TITLE = "Couldn't show this screen"

function throwError(): never {
  throw new Error('Injected render error.')
}

async function renderFailingScreen() {
  const services = createTestServices()
  const renderPreview = jest.spyOn(services.printer, 'Preview').mockImplementation(throwError)
  const shareFile = jest.spyOn(services.share, 'shareFile')
  const store = await openTestStore(services)
  const meeting = buildMeeting()
  store.dispatch(saveChanges([buildCreate('meeting', meeting)]))
  const params = { meetingId: meeting.id }
  const navigation = await renderRoutes(store, { name: 'Tabs' }, { name: 'AgendaPreview', params })
  return { meeting, navigation, renderPreview, shareFile }
}

async function exportData() {
  await fireEvent.press(screen.getByRole('button', { name: /Export/ }))
  await fireEvent.press(screen.getByRole('button', { name: /Export/ }))
}

describe('after a render error in a screen', () => {
  afterEach(() => {
    takeLoggedErrors()
  })

  test('the failure message replaces it', async () => {
    await renderFailingScreen()

    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen()
  })

  test('the error is logged', async () => {
    await renderFailingScreen()

    expect(takeLoggedErrors()).toEqual([new Error('Injected render error.')])
  })

  test('Back returns to the previous screen', async () => {
    const { navigation } = await renderFailingScreen()

    await fireEvent.press(screen.getByRole('button', { name: 'Back' }))

    expect(navigation.getCurrentRoute()?.name).toBe('LeaderHome')
  })

  test('Try again renders it again', async () => {
    const { renderPreview } = await renderFailingScreen()
    renderPreview.mockReturnValue(null)

    await fireEvent.press(screen.getByRole('button', { name: 'Try again' }))

    expect(screen.getByText('Print agenda')).toBeOnTheScreen()
  })

  test('the export contains the last edit', async () => {
    const { meeting, shareFile } = await renderFailingScreen()

    await exportData()

    expect(shareFile.mock.lastCall?.[0].text).toContain(meeting.id)
  })
})

test('after an error in the navigator, the export contains the stored data', async () => {
  const services = createTestServices()
  const store = await openTestStore(services)
  const meeting = buildMeeting()
  store.dispatch(saveChanges([buildCreate('meeting', meeting)]))
  await flushStore(store)
  jest.spyOn(services.localNotifications, 'onPress').mockImplementation(throwError)
  const shareFile = jest.spyOn(services.share, 'shareFile')
  await render(<App services={services} />)
  await act(() => jest.advanceTimersByTimeAsync(1000))
  takeLoggedErrors()

  await exportData()

  expect(shareFile.mock.lastCall?.[0].text).toContain(meeting.id)
})
