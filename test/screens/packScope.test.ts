import { act, fireEvent, screen } from '@testing-library/react-native'

import { createFakeCredential } from '../../dev/fakeApi/createFakeApi'
import { getMemberKey } from '../../dev/seeding/TestApi'
import { changeMemberRole, removeMember } from '../../src/api/members'
import { createPack } from '../../src/api/packs'
import { listRecords } from '../../src/domain/records/tables'
import { signIn } from '../../src/redux/account/sessionThunks'
import { selectActivePackId } from '../../src/redux/packs/packSelectors'
import { packActivated } from '../../src/redux/packs/packsSlice'
import { selectRecords } from '../../src/redux/planning/planningSelectors'
import { welcomeCompleted } from '../../src/redux/settings/settingsSlice'
import { createTestLocalNotifications } from '../support/services/localNotifications'
import { createTestServices } from '../support/testServices'
import { openTestStore } from '../support/testStore'
import { createPackFixture, openMemberStore } from './createPackFixture'
import { renderRoutes } from './renderRoutes'

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] })

/** Opens a screen of the fixture's pack as a co-leader who also leads another pack. */
async function openScreen(name: string) {
  const pack = await createPackFixture()
  const coleader = await pack.api.createColeader(pack.leader)
  const { pack: otherPack } = await createPack(coleader.http, { number: '7', timeZone: 'UTC' })
  const localNotifications = createTestLocalNotifications()
  const onPress = jest.spyOn(localNotifications, 'onPress')
  const identity = { requestCredential: () => createFakeCredential('google', coleader.login) }
  const store = await openMemberStore(pack, 'leader', { identity, localNotifications })
  const params = { meetingId: pack.meeting.id }
  const navigation = await renderRoutes(store, { name: 'Tabs' }, { name, params })

  function pressOtherPackNotification() {
    const link = {
      id: 'reminder',
      kind: 'event_reminder',
      packId: otherPack.id,
      targetId: null,
    } as const
    return runAndSettle(() => {
      onPress.mock.lastCall![0](link)
    })
  }
  return { ...pack, coleader, navigation, otherPack, pressOtherPackNotification, store }
}

async function openEditedBlock() {
  const phone = await openScreen('MeetingEditor')
  await fireEvent.press(screen.getByText('Knot Relay'))
  await fireEvent.changeText(screen.getByDisplayValue('Knot Relay'), 'Rope Relay')
  return phone
}

function runAndSettle(action: () => unknown) {
  return act(async () => {
    await action()
    await jest.advanceTimersByTimeAsync(1000)
  })
}

async function pressButton(name: string) {
  await fireEvent.press(screen.getByRole('button', { name }))
  await act(() => jest.advanceTimersByTimeAsync(1000))
}

test("a sheet saves to its own pack after another pack's notification", async () => {
  const { packId, pressOtherPackNotification, store } = await openEditedBlock()
  await pressOtherPackNotification()

  await pressButton('Stay here')
  await pressButton('Save')

  expect(selectActivePackId(store.getState())).toBe(packId)
  expect(selectRecords(store.getState(), 'block').map(({ title }) => title)).toContain('Rope Relay')
})

test("switching to the notification's pack closes the sheet", async () => {
  const { otherPack, pressOtherPackNotification, store } = await openEditedBlock()
  await pressOtherPackNotification()

  await pressButton('Switch pack')

  expect(selectActivePackId(store.getState())).toBe(otherPack.id)
  expect(screen.queryByDisplayValue('Rope Relay')).toBeNull()
})

test('a demotion closes an open block sheet', async () => {
  const { coleader, leader } = await openEditedBlock()

  await runAndSettle(() => changeMemberRole(leader.http, getMemberKey(coleader), 'parent'))

  expect(screen.queryByDisplayValue('Rope Relay')).toBeNull()
})

test("a removal closes the pack's screen despite unsaved input", async () => {
  const { coleader, leader, navigation } = await openScreen('EventEditor')
  await fireEvent.changeText(screen.getByLabelText('Title'), 'Fall Hike')

  await runAndSettle(() => removeMember(leader.http, getMemberKey(coleader)))

  expect(navigation.getRootState().routes.map(({ name }) => name)).not.toContain('EventEditor')
})

test('returning to a screen activates its pack again', async () => {
  const { navigation, otherPack, packId, store } = await openScreen('EventEditor')
  await runAndSettle(() => navigation.navigate('PackJoin'))
  await runAndSettle(() => store.dispatch(packActivated(otherPack.id)))

  await runAndSettle(() => navigation.goBack())

  expect(selectActivePackId(store.getState())).toBe(packId)
})

describe.each(['leader', 'parent'] as const)("a form opened before a %s's sign-in", (role) => {
  async function openFormAndSignIn() {
    const pack = await createPackFixture()
    const identity = { requestCredential: () => createFakeCredential('google', pack[role].login) }
    const store = await openTestStore(createTestServices({ ...pack.api.connection, identity }))
    store.dispatch(welcomeCompleted())
    const navigation = await renderRoutes(
      store,
      { name: 'Tabs' },
      { name: 'EventEditor', params: {} },
    )
    await runAndSettle(() => store.dispatch(signIn('google')))
    return { navigation, packId: pack.packId, store }
  }

  test("saves to this phone's own records", async () => {
    const { store } = await openFormAndSignIn()

    await fireEvent.changeText(screen.getByLabelText('Title'), 'Fall Hike')
    await fireEvent.press(screen.getByRole('button', { name: /^(Save|Add event|Create event)/ }))
    await runAndSettle(() => {})

    const events = listRecords(store.getState().planning.localTables, 'event')
    expect(events).toMatchObject([{ title: 'Fall Hike' }])
  })

  test('activates the pack when it closes', async () => {
    const { navigation, packId, store } = await openFormAndSignIn()

    await runAndSettle(() => navigation.goBack())

    expect(selectActivePackId(store.getState())).toBe(packId)
  })
})
