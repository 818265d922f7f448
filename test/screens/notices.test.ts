import { act, fireEvent, screen } from '@testing-library/react-native'

import { buildMeeting } from '../../dev/seeding/records'
import { buildUpdate } from '../../src/domain/records/changes'
import { messageSubmitted } from '../../src/redux/chat/chatSlice'
import { saveChanges } from '../../src/redux/planning/planningThunks'
import { sessionExpired } from '../../src/redux/session/sessionSlice'
import { networkChanged } from '../../src/redux/status/statusSlice'
import { interceptRequests, rejectWithStatus } from '../support/interceptRequests'
import { openColeaderStore } from '../support/openColeaderStore'
import { createPackFixture, openMemberStore } from './createPackFixture'
import { renderRoutes } from './renderRoutes'

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] })

/** Text saved to a record that does not exist becomes a failure. */
async function openStoreWithFailure() {
  const { store } = await openColeaderStore()
  store.dispatch(saveChanges([buildUpdate('meeting', buildMeeting(), { notes: 'Bring rope' })]))
  return store
}

test.each([
  [/Offline/, networkChanged(false)],
  [/You've been signed out/, sessionExpired()],
])('"Couldn\'t save" does not hide %s', async (expectedText, action) => {
  const store = await openStoreWithFailure()
  store.dispatch(action)

  await renderRoutes(store, { name: 'Settings' })

  expect(screen.getByText("Couldn't save 1 change")).toBeOnTheScreen()
  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

test('signing out warns about an unsent message', async () => {
  const pack = await createPackFixture()
  const store = await openMemberStore(pack, 'parent', {
    openSocket: () => ({ close() {}, send() {} }),
  })
  store.dispatch(messageSubmitted({ id: 'unsent', channelId: pack.channelId, body: 'On our way' }))
  await renderRoutes(store, { name: 'Settings' })

  await fireEvent.press(screen.getByText('Sign out'))

  expect(screen.getByText(/1 chat message hasn't been sent/)).toBeOnTheScreen()
})

test('deleting the account warns about unresolved text', async () => {
  const store = await openStoreWithFailure()
  await renderRoutes(store, { name: 'AccountDelete' })

  await fireEvent.press(screen.getByText('Delete my account'))
  await act(() => jest.advanceTimersByTimeAsync(0))

  expect(screen.getByText(/1 change hasn't reached your pack/)).toBeOnTheScreen()
})

test('a first pull that fails shows a message in place of skeletons', async () => {
  const pack = await createPackFixture()
  const { httpAdapter, interceptor } = interceptRequests(pack.api.connection)
  interceptor.handleRequest = (config) =>
    config.url!.endsWith('/changes')
      ? rejectWithStatus(config, 500)
      : interceptor.forwardRequest(config)

  await renderRoutes(await openMemberStore(pack, 'leader', { httpAdapter }), { name: 'Tabs' })

  expect(screen.getByText(/Denlight is having trouble/)).toBeOnTheScreen()
})
