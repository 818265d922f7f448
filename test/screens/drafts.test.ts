import { act, fireEvent, screen } from '@testing-library/react-native'

import { buildSheet, createEventWithSheet } from '../../dev/seeding/responses'
import { pushDens, pushRecords, TestApi } from '../../dev/seeding/TestApi'
import { claimSpot } from '../../src/api/responses'
import { MAX_MESSAGE_LENGTH } from '../../src/domain/limits'
import { buildCreate, buildUpdate } from '../../src/domain/records/changes'
import { selectConversations } from '../../src/redux/chat/chatSelectors'
import { openMemberStore } from './createPackFixture'
import { renderRoutes } from './renderRoutes'

const MAX_TAP_COUNT = 4

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] })

async function tapText(text: string) {
  await fireEvent.press(screen.getByText(text))
  await act(() => jest.advanceTimersByTimeAsync(1000))
}

function getMessageField() {
  return screen.getByLabelText(/^Your message/)
}

/** The derby has a full Snacks sheet and an open Cleanup sheet. */
async function openPack() {
  const api = new TestApi()
  const leader = await api.createLeader()
  const { event, sheet } = await createEventWithSheet(leader, 1)
  await pushDens(leader, ['Wolf'])
  await pushRecords(leader, [
    buildCreate('signupSheet', buildSheet({ eventId: event.id, item: 'Cleanup' })),
  ])
  await claimSpot(leader.http, sheet.id)
  return { event, leader, store: await openMemberStore({ api, leader }, 'leader') }
}

async function openDraft(kind: string) {
  const pack = await openPack()
  await renderRoutes(pack.store, { name: 'DraftEditor', params: { kind } })
  return pack
}

test.each([
  ['announcements', ['Message families', 'Reminder', 'Post to Announcements']],
  ['den', ['Message families', 'This week', 'Wolf', 'Post to Wolf den']],
])('a draft reaches the %s channel within four taps from Home', async (kind, taps) => {
  const { store } = await openPack()
  await renderRoutes(store, { name: 'Tabs' })

  for (const text of taps) {
    await tapText(text)
  }

  expect(taps.length).toBeLessThanOrEqual(MAX_TAP_COUNT)
  expect(selectConversations(store.getState())[0]).toMatchObject({
    channel: { kind },
    lastMessage: { body: expect.stringContaining('Pinewood Derby') },
  })
})

test('a call for volunteers lists only the open jobs', async () => {
  await openDraft('volunteers')

  expect(getMessageField().props.value.match(/^• .*/gm)).toEqual(['• Cleanup: 2 spots open'])
})

test('canceling the event from a Cancellation draft fills in the reason', async () => {
  await openDraft('cancellation')

  await tapText('Cancel it')
  await fireEvent.changeText(screen.getByLabelText('Reason for families'), 'The gym flooded.')
  await tapText('Cancel event')

  expect(getMessageField()).toHaveDisplayValue(/Here's why: The gym flooded\./)
})

test("an entered detail persists through another leader's edit of the event", async () => {
  const { event, leader } = await openDraft('reminder')
  await tapText('Details')
  await fireEvent.changeText(screen.getByLabelText(/^Where/), 'Cafeteria')

  await act(() => pushRecords(leader, [buildUpdate('event', event, { title: 'Regatta' })]))
  await tapText('Preview message')

  expect(getMessageField()).toHaveDisplayValue(/Regatta.*Where: Cafeteria/s)
})

test('a message over the length limit cannot be posted', async () => {
  await openDraft('reminder')

  await fireEvent.changeText(getMessageField(), 'x'.repeat(MAX_MESSAGE_LENGTH + 5))

  expect(screen.getByText(/2,000 characters. Take out 5,/)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Post to Announcements' })).toBeDisabled()
})

test('a message with the invite code cannot be posted', async () => {
  const { leader } = await openDraft('reminder')

  await fireEvent.changeText(getMessageField(), `Join with ${leader.inviteCode}`)

  expect(screen.getByRole('button', { name: 'Post to Announcements' })).toBeDisabled()
})

describe('a draft in both languages', () => {
  test('translates what it fills in', async () => {
    await openDraft('volunteers')

    await tapText('Both')

    expect(getMessageField().props.value.match(/^• .*/gm)).toEqual([
      '• Cleanup: 2 spots open',
      '• Cleanup: 2 cupos libres',
    ])
  })

  test('has an entered detail in each', async () => {
    await openDraft('reminder')
    await tapText('Details')
    await fireEvent.changeText(screen.getByLabelText(/^Where/), 'Cafeteria')
    await tapText('Preview message')

    await tapText('Español')
    await tapText('Both')

    expect(getMessageField()).toHaveDisplayValue(/Where: Cafeteria.*Dónde: Cafeteria/s)
  })
})
