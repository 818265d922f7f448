import { act, fireEvent, screen } from '@testing-library/react-native'

import { buildMeeting } from '../../dev/seeding/records'
import type { TestAccount } from '../../dev/seeding/TestApi'
import { deleteAccount } from '../../src/api/accounts'
import { buildCreate } from '../../src/domain/records/changes'
import { signIn } from '../../src/redux/account/sessionThunks'
import { refreshMemberships } from '../../src/redux/memberships/packThunks'
import { saveChanges } from '../../src/redux/planning/planningThunks'
import { welcomeCompleted } from '../../src/redux/settings/settingsSlice'
import type { AppStore } from '../../src/redux/store'
import { openTestStore } from '../support/testStore'
import { createPackFixture, openMemberStore } from './createPackFixture'
import { renderRoutes } from './renderRoutes'

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] })

/** Resolves to the names of the routes that remain. */
async function signOutFromSettings(store: AppStore) {
  store.dispatch(welcomeCompleted())
  const navigation = await renderRoutes(store, { name: 'Tabs' }, { name: 'Settings' })
  await fireEvent.press(screen.getByText('Sign out'))
  await fireEvent.press(screen.getByText('Sign out'))
  await act(() => jest.advanceTimersByTimeAsync(1000))
  return navigation.getRootState().routes.map(({ name }) => name)
}

async function deleteAccountElsewhere(store: AppStore, account: TestAccount) {
  await act(async () => {
    await deleteAccount(account.http)
    await store.dispatch(refreshMemberships())
    await jest.advanceTimersByTimeAsync(1000)
  })
}

test('signing out returns a phone without plans to Welcome', async () => {
  const store = await openMemberStore(await createPackFixture(), 'parent')

  expect(await signOutFromSettings(store)).toEqual(['Welcome'])
})

test('signing out makes Welcome the first screen of the next launch', async () => {
  const store = await openMemberStore(await createPackFixture(), 'leader')

  await signOutFromSettings(store)

  expect(store.getState().settings.hasCompletedWelcome).toBe(false)
})

test('signing out leaves a phone with its own plans in Settings', async () => {
  const store = await openTestStore()
  store.dispatch(saveChanges([buildCreate('meeting', buildMeeting())]))
  await store.dispatch(signIn('google'))

  expect(await signOutFromSettings(store)).toEqual(['Tabs', 'Settings'])
})

test('deleting the account on another phone returns this one to Welcome', async () => {
  const pack = await createPackFixture()
  const store = await openMemberStore(pack, 'parent')
  const navigation = await renderRoutes(store, { name: 'Tabs' })

  await deleteAccountElsewhere(store, pack.parent)

  expect(navigation.getCurrentRoute()?.name).toBe('Welcome')
})

test('a form with unsaved input does not prevent the return to Welcome', async () => {
  const pack = await createPackFixture()
  const coleader = await pack.api.createColeader(pack.leader)
  const store = await openMemberStore({ ...pack, leader: coleader }, 'leader')
  const editorRoute = { name: 'EventEditor', params: { eventId: pack.event.id } }
  const navigation = await renderRoutes(store, { name: 'Tabs' }, editorRoute)
  await fireEvent.changeText(screen.getByDisplayValue(pack.event.title), 'Bike Rodeo')

  await deleteAccountElsewhere(store, coleader)

  expect(navigation.getCurrentRoute()?.name).toBe('Welcome')
})
