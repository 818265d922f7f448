import { act, fireEvent, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { createUnregisteredHousehold } from '../../dev/seeding/households'
import { cancelEvent } from '../../src/redux/calendar/calendarThunks'
import { interceptRequests, rejectWithTimeout } from '../support/interceptRequests'
import { createPackFixture, openMemberStore } from './createPackFixture'
import { renderRoutes } from './renderRoutes'

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] })

async function renderCancellation({ isOffline = false, language = 'en' } = {}) {
  const pack = await createPackFixture()
  await createUnregisteredHousehold(pack.leader, {
    language,
    name: 'Lucy Park',
    phoneNumber: '(612) 555-0142',
  })
  const { httpAdapter, interceptor } = interceptRequests(pack.api.connection)
  const store = await openMemberStore(pack, 'leader', { httpAdapter })
  interceptor.handleRequest = isOffline ? rejectWithTimeout : interceptor.forwardRequest
  store.dispatch(cancelEvent(pack.event, 'Snow & ice'))
  await renderRoutes(store, { name: 'WhoKnows', params: { eventIds: [pack.event.id] } })
}

test('offline, it says that families have not been told', async () => {
  await renderCancellation({ isOffline: true })

  expect(screen.getByText(/Families haven't been told yet/)).toBeOnTheScreen()
})

describe('texting a family', () => {
  beforeEach(async () => {
    jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined)
    await renderCancellation()
    await fireEvent.press(screen.getByRole('button', { name: 'Text Lucy Park' }))
    await act(() => jest.advanceTimersByTimeAsync(1000))
  })

  test('opens a text to that one number, with the cancellation filled in', () => {
    expect(Linking.openURL).toHaveBeenLastCalledWith(
      expect.stringMatching(
        /^sms:6125550142[?&]body=From%20Pack%20214.+Pinewood%20Derby.+Snow%20%26%20ice$/,
      ),
    )
  })

  test('marks it as told only after the leader confirms', async () => {
    expect(screen.queryByText(/was told/)).toBeNull()

    await fireEvent.press(screen.getByText('Mark as told'))
    await act(() => jest.advanceTimersByTimeAsync(1000))

    expect(screen.getByText('1 was told by Maria Lopez')).toBeOnTheScreen()
  })
})

test('a text to a family without the app is in its language', async () => {
  jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined)
  await renderCancellation({ language: 'es' })

  await fireEvent.press(screen.getByRole('button', { name: 'Text Lucy Park' }))

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    expect.stringMatching(/Del%20Pack.+Se%20cancela/),
  )
})
