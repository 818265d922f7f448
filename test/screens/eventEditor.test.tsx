import { fireEvent, screen, userEvent } from '@testing-library/react-native'
import { TextInput } from 'react-native'

import { buildDen } from '../../dev/seeding/dens'
import { buildEventOn, buildNoMeetingDate } from '../../dev/seeding/packYear'
import { buildMeeting } from '../../dev/seeding/records'
import { buildSheet } from '../../dev/seeding/responses'
import { buildCreate, type Change } from '../../src/domain/records/changes'
import type { DateTimePickerProps } from '../../src/global/services/Services'
import { selectCalendarEntries } from '../../src/redux/calendar/calendarSelectors'
import { selectRecords } from '../../src/redux/planning/planningSelectors'
import { saveChanges } from '../../src/redux/planning/planningThunks'
import { localProfileChanged, welcomeCompleted } from '../../src/redux/settings/settingsSlice'
import type { AppStore } from '../../src/redux/store'
import { createTestServices } from '../support/testServices'
import { openTestStore } from '../support/testStore'
import { renderRoutes } from './renderRoutes'

jest.useFakeTimers({ doNotFake: ['queueMicrotask'], now: new Date('2027-01-04T12:00:00Z') })

const SECOND_THURSDAY = '2027-01-14'
const GYM_EVENT = buildEventOn(SECOND_THURSDAY, { location: 'School gym' })

let store: AppStore

function TextPicker({ onChange }: DateTimePickerProps) {
  return <TextInput aria-label="Picker" onChangeText={onChange} />
}

async function openEditor(changes: Change[] = [], params: object = { date: SECOND_THURSDAY }) {
  store = await openTestStore(createTestServices({ DateTimePicker: TextPicker }))
  store.dispatch(welcomeCompleted())
  store.dispatch(localProfileChanged({ timeZone: 'America/Chicago' }))
  store.dispatch(saveChanges(changes))
  await renderRoutes(store, { name: 'EventEditor', params })
}

async function pressText(text: RegExp | string) {
  await userEvent.press(screen.getByText(text))
}

async function saveSeries() {
  await fireEvent.changeText(screen.getByLabelText('Title'), 'Wolf Den')
  await pressText('Review dates')
  await pressText(/^Save \d+ events$/)
  return selectCalendarEntries(store.getState()).map(({ startDate }) => startDate)
}

test('a new start time says where the shifts move', async () => {
  const sheet = buildSheet({ eventId: GYM_EVENT.id, item: 'Pit crew', startOffsetMinutes: 30 })
  await openEditor([buildCreate('event', GYM_EVENT), buildCreate('signupSheet', sheet)], {
    eventId: GYM_EVENT.id,
  })

  await userEvent.press(screen.getAllByText(/^\d+:\d+\s[AP]M$/)[0])
  await fireEvent.changeText(screen.getByLabelText('Picker'), '08:00')

  expect(screen.getByText(/becomes Pit crew, 8:30/)).toBeOnTheScreen()
})

test('Monthly repeats on the week of a date that is chosen afterward', async () => {
  await openEditor()

  await pressText('Monthly')
  await pressText('Thu, Jan 14, 2027')
  await fireEvent.changeText(screen.getByLabelText('Picker'), '2027-01-28')

  expect(await saveSeries()).toEqual([
    '2027-01-28',
    '2027-02-25',
    '2027-03-25',
    '2027-04-22',
    '2027-05-27',
  ])
})

test('a repeat skips no-meeting dates', async () => {
  await openEditor([
    buildCreate('noMeetingDate', buildNoMeetingDate('2027-01-18', { endDate: '2027-01-22' })),
  ])

  await pressText('Weekly')

  expect((await saveSeries()).slice(0, 2)).toEqual([SECOND_THURSDAY, '2027-01-28'])
})

test('a one-day event shows its end date only on request', async () => {
  await openEditor()
  expect(screen.queryByText('End date')).toBeNull()

  await pressText('Add end date')

  expect(screen.getByText('End date')).toBeVisible()
})

test('choosing a remembered location that is in use shows a warning', async () => {
  await openEditor([buildCreate('event', GYM_EVENT)])

  await pressText('School gym')

  expect(screen.getByText('Food Drive is at School gym at the same time.')).toBeVisible()
})

test('an event does not conflict with itself', async () => {
  await openEditor([buildCreate('event', GYM_EVENT)], { eventId: GYM_EVENT.id })

  expect(screen.queryByText(/at the same time/)).toBeNull()
})

test("a duplicate has its source's sheets", async () => {
  const sheet = buildSheet({ eventId: GYM_EVENT.id })
  await openEditor([buildCreate('event', GYM_EVENT), buildCreate('signupSheet', sheet)], {
    eventId: GYM_EVENT.id,
    isCopy: true,
  })

  await pressText('Save')

  const eventIds = selectRecords(store.getState(), 'signupSheet').map(({ eventId }) => eventId)
  expect(new Set(eventIds).size).toBe(2)
})

describe('a new event', () => {
  const den = buildDen('Wolf')
  const denEvent = buildEventOn('2027-01-07', { denIds: [den.id], type: 'den_meeting' })
  const denLeaderChanges = [
    buildCreate('den', den),
    buildCreate('event', denEvent),
    buildCreate('meeting', buildMeeting({ eventId: denEvent.id })),
  ]

  async function saveEvent() {
    await fireEvent.changeText(screen.getByLabelText('Title'), 'Knots')
    await pressText('Save')
    return selectCalendarEntries(store.getState()).at(-1)
  }

  test('is not a den meeting for someone who leads no den', async () => {
    await openEditor()

    expect(await saveEvent()).toMatchObject({ denIds: [], type: 'other' })
  })

  test("is a meeting of a den leader's own den", async () => {
    await openEditor(denLeaderChanges)

    expect(await saveEvent()).toMatchObject({
      denIds: [den.id],
      title: 'Knots',
      type: 'den_meeting',
    })
  })

  test("stays with a den leader's den as an outing", async () => {
    await openEditor(denLeaderChanges)

    await pressText('Other')

    expect(await saveEvent()).toMatchObject({ denIds: [den.id], type: 'other' })
  })

  test('is for the whole pack once a den leader chooses a pack night', async () => {
    await openEditor(denLeaderChanges)

    await pressText('Pack night')

    expect(await saveEvent()).toMatchObject({ denIds: [], type: 'pack_night' })
  })
})
