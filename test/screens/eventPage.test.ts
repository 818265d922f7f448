import { act, fireEvent, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { buildEvent } from '../../dev/seeding/records'
import { buildSheet } from '../../dev/seeding/responses'
import { pushRecords } from '../../dev/seeding/TestApi'
import { getPackResponses } from '../../src/api/responses'
import { buildCreate } from '../../src/domain/records/changes'
import type { Event, SignupSheet } from '../../src/generated/api'
import { signedOut } from '../../src/redux/appActions'
import { selectEvent } from '../../src/redux/calendar/calendarSelectors'
import { packingSlice, selectPackedItems } from '../../src/redux/packing/packingSlice'
import { selectEventSheets } from '../../src/redux/responses/responseSelectors'
import { createPackFixture, openMemberStore, type Role } from './createPackFixture'
import { renderRoutes } from './renderRoutes'

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] })

async function openEventPage(
  role: Role,
  values: Partial<Event>,
  sheets: Partial<SignupSheet>[] = [],
) {
  const pack = await createPackFixture()
  const event = buildEvent(values)
  await pushRecords(pack.leader, [
    buildCreate('event', event),
    ...sheets.map((sheet) =>
      buildCreate('signupSheet', buildSheet({ ...sheet, eventId: event.id })),
    ),
  ])
  const store = await openMemberStore(pack, role)
  await renderRoutes(store, { name: 'EventDetail', params: { eventId: event.id } })
  const readResponses = async () =>
    (await getPackResponses(pack.leader.http, pack.packId))!.responses
  return { eventId: event.id, readResponses, store }
}

async function pressElement(element) {
  await fireEvent.press(element)
  await act(() => jest.advanceTimersByTimeAsync(1000))
}

// Queries by role and name are several times slower on a tree of this size.
const pressLabel = (label) => pressElement(screen.getByLabelText(label))
const pressText = (text) => pressElement(screen.getByText(text))

async function enterText(label: string, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text)
}

describe('a parent', () => {
  test('opens the location in the maps app', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined)
    await openEventPage('parent', { location: 'Elm & 4th' })

    await pressLabel(/Open in maps/)

    expect(openUrl).toHaveBeenCalledWith(expect.stringContaining('?q=Elm%20%26%204th'))
  })

  test("reads a meeting's plan on its event", async () => {
    const pack = await createPackFixture()
    const params = { eventId: pack.meeting.eventId }

    await renderRoutes(await openMemberStore(pack, 'parent'), { name: 'EventDetail', params })

    expect(screen.getByText('Knot Relay')).toBeOnTheScreen()
  })

  test('is not asked to help at a canceled event', async () => {
    await openEventPage('parent', { canceledAt: new Date().toISOString() }, [{}])

    expect(screen.queryByText('Help needed')).toBeNull()
  })

  test('is asked the question after a Yes', async () => {
    const { readResponses } = await openEventPage('parent', { question: 'Which meal?' })

    await pressText('Yes')
    await enterText('Which meal?', 'Vegetarian ')
    await pressText('Save')

    expect((await readResponses()).rsvps.at(-1)?.questionAnswer).toBe('Vegetarian')
  })

  test('is warned of an overlapping shift', async () => {
    await openEventPage('parent', {}, [
      { item: 'Pit crew', startOffsetMinutes: 0 },
      { item: 'Judge', startOffsetMinutes: 30 },
    ])
    await pressLabel(/^Sign up for Pit crew/)

    await pressLabel(/^Sign up for Judge/)

    expect(screen.getByText(/already signed up for Pit crew/)).toBeOnTheScreen()
  })

  test('signs up with a contribution', async () => {
    await openEventPage('parent', {}, [{ item: 'Main dish', asksContribution: true }])

    await pressLabel('Sign up for Main dish')
    await enterText('What are you bringing?', 'Chili')
    await pressText('Sign up')

    expect(screen.getByText("You're bringing Chili")).toBeOnTheScreen()
  })

  test('keeps packing checkmarks until signing out', async () => {
    const { eventId, store } = await openEventPage('parent', { packingList: ['Tent', 'Pillow'] })

    await pressText('Tent')

    expect(selectPackedItems(store.getState(), eventId)).toEqual(['Tent'])
    expect(packingSlice.reducer(store.getState().packing, signedOut())).toEqual({})
  })
})

describe('a leader', () => {
  test('previews a text with the packing list and without notes', async () => {
    await openEventPage('leader', { notes: 'Private notes', packingList: ['Tent'] })

    await pressLabel('Share this event')

    expect(screen.getByText(/What to pack: • Tent/)).not.toHaveTextContent(/Private/)
  })

  test('splits two jobs into the same shifts with "Save and add another"', async () => {
    const { eventId, store } = await openEventPage('leader', {})
    await pressText('Add to this event…')
    await pressText(/^Sign-up sheet/)
    await enterText('What do you need?', 'Pit crew')
    await pressText('Add a time or shifts')
    await pressText('90 min')

    await pressText('Save and add another')
    await enterText('What do you need?', 'Judge')
    await pressText('Save')

    expect(selectEventSheets(store.getState(), eventId)).toMatchObject([
      { item: 'Judge', startOffsetMinutes: 0 },
      { item: 'Pit crew', startOffsetMinutes: 0 },
      { item: 'Judge', startOffsetMinutes: 90 },
      { item: 'Pit crew', startOffsetMinutes: 90 },
    ])
  })

  test('writes in a family without the app', async () => {
    const { readResponses } = await openEventPage('leader', {}, [{ item: 'Drivers' }])
    await pressText(/^Drivers/)

    await pressText('Write in a helper')
    await pressText('Rosa Ibarra')
    await pressText('Add helper')

    expect((await readResponses()).claims.at(-1)).toMatchObject({
      displayName: 'Rosa Ibarra',
      householdId: expect.any(String),
    })
  })

  test('adds a starter packing list', async () => {
    const { eventId, store } = await openEventPage('leader', {})
    await pressText('Add to this event…')
    await pressText(/^Packing list/)

    await pressText('Cabin')
    await pressText('Save')

    expect(selectEvent(store.getState(), eventId)?.packingList).toContain('Flashlight')
  })
})
