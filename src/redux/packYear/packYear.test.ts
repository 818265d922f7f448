import { buildEventOn, buildNoMeetingDate } from '../../../dev/seeding/packYear'
import { buildBlock, buildMeeting } from '../../../dev/seeding/records'
import { buildSheet } from '../../../dev/seeding/responses'
import { buildDatedDen } from '../../../test/support/dens'
import { openSyncedPack } from '../../../test/support/sync/openSyncedPack'
import { openTestStore } from '../../../test/support/testStore'
import { listActiveDens, listDens } from '../../domain/dens/denDirectory'
import { listDefaultIds } from '../../domain/packYear/proposals'
import { DEFAULT_STARTER_SETTINGS, proposeStarterEvents } from '../../domain/packYear/starterYear'
import { buildCreate, type Change } from '../../domain/records/changes'
import type { Event } from '../../generated/api'
import { selectCalendarEntries } from '../calendar/calendarSelectors'
import { selectDenDirectory } from '../dens/denSelectors'
import { undoExpired } from '../planning/planningSlice'
import { saveChanges } from '../planning/planningThunks'
import { localProfileChanged } from '../settings/settingsSlice'
import type { AppStore } from '../store'
import { selectCopyProposals, selectProposalContext, selectYearToStart } from './packYearSelectors'
import { addStarterEvents, setUpYear } from './packYearThunks'

const TODAY = '2027-05-15'
const NEXT_YEAR = 2027
const NEXT_YEAR_START = '2027-06-01'

let store: AppStore

beforeEach(async () => {
  store = await openTestStore()
  store.dispatch(localProfileChanged({ timeZone: 'America/Chicago' }))
})

function saveRecords(...changes: Change[]) {
  store.dispatch(saveChanges(changes))
}

function addEvents(dates: string[], values?: Partial<Event>) {
  saveRecords(...dates.map((date) => buildCreate('event', buildEventOn(date, values))))
}

function startNextYear({ addsLionDen = false, target = store, today = TODAY } = {}) {
  const copyIds = listDefaultIds(selectCopyProposals(target.getState(), NEXT_YEAR, today))
  target.dispatch(setUpYear({ addsLionDen, copyIds, today, year: NEXT_YEAR }))
  target.dispatch(undoExpired())
}

function listNewEntries() {
  return selectCalendarEntries(store.getState()).filter(
    ({ startDate }) => startDate >= NEXT_YEAR_START,
  )
}

function listNewDates() {
  return listNewEntries().map(({ startDate }) => startDate)
}

/** Each proposal's title is its key. */
function proposeStarterYear({ settings = {}, target = store, today = TODAY } = {}) {
  const context = selectProposalContext(target.getState(), NEXT_YEAR, today)
  return proposeStarterEvents({ ...DEFAULT_STARTER_SETTINGS, ...settings }, context, String)
}

function findStarterEvent(key: string, options?: Parameters<typeof proposeStarterYear>[0]) {
  return proposeStarterYear(options).find(({ draft }) => draft.title === key)
}

/** Runs `editStore` on two leaders' phones before either syncs, and returns the second phone. */
async function editOnTwoDevices(changes: Change[], editStore: (target: AppStore) => void) {
  const { device, leader, openDevice } = await openSyncedPack(changes)
  const otherDevice = await openDevice(leader)
  editStore(device.store)
  editStore(otherDevice.store)
  await device.syncChanges()
  await otherDevice.syncChanges()
  return otherDevice
}

describe('Start next year', () => {
  test('keeps weekdays and the order of consecutive days', () => {
    addEvents(['2027-01-15', '2027-01-16'])

    startNextYear()

    expect(listNewDates()).toEqual(['2028-01-14', '2028-01-15'])
  })

  test('keeps pack nights on third Tuesdays', () => {
    addEvents(['2026-09-15', '2026-10-20', '2026-11-17'], { type: 'pack_night' })

    startNextYear()

    expect(listNewDates()).toEqual(['2027-09-21', '2027-10-19', '2027-11-16'])
  })

  test("keeps an event of the year's first day within the new year", () => {
    addEvents(['2026-06-01'])

    startNextYear()

    expect(listNewDates()).toEqual(['2027-06-07'])
  })

  test('copies no den meeting', () => {
    addEvents(['2026-10-06'], { type: 'den_meeting' })

    startNextYear()

    expect(listNewDates()).toEqual([])
  })

  test('copies no event into the past', () => {
    addEvents(['2026-07-11', '2026-10-10'])

    startNextYear({ today: '2027-08-15' })

    expect(listNewDates()).toEqual(['2027-10-09'])
  })

  test('by default omits an event that a leader has already added', () => {
    addEvents(['2026-11-07', '2027-11-13'])

    startNextYear()

    expect(listNewDates()).toEqual(['2027-11-13'])
  })

  test('does not offer an event that has been copied', () => {
    addEvents(['2026-11-07'])

    startNextYear()

    expect(selectCopyProposals(store.getState(), NEXT_YEAR, TODAY)).toEqual([])
  })

  test('keeps the end that a published plan gave the event', () => {
    const event = buildEventOn('2026-11-07')
    const meeting = buildMeeting({ eventId: event.id, publishedAt: event.start })
    const block = buildBlock({ meetingId: meeting.id, minutes: 90 })
    saveRecords(
      buildCreate('event', event),
      buildCreate('meeting', meeting),
      buildCreate('block', block),
    )

    startNextYear()

    expect(listNewEntries()).toMatchObject([{ endTime: '20:00' }])
  })

  test.each([
    ['Lion', 'lion'],
    ['Arrow of Light', 'arrow_of_light'],
  ])('gives an event of the %s den to the den that then has that rank', (name, expectedRank) => {
    const den = buildDatedDen(name)
    saveRecords(buildCreate('den', den))
    addEvents(['2027-02-27'], { denIds: [den.id] })

    startNextYear()

    const { denIds, startDate } = listNewEntries()[0]!
    expect(listDens(selectDenDirectory(store.getState()), denIds, startDate)).toMatchObject([
      { rank: expectedRank },
    ])
  })

  test('adds one Lion den, however often it runs', () => {
    startNextYear({ addsLionDen: true })
    startNextYear({ addsLionDen: true })

    expect(listActiveDens(selectDenDirectory(store.getState()), NEXT_YEAR_START)).toMatchObject([
      { rank: 'lion' },
    ])
  })

  test("merges two leaders' copies", async () => {
    const event = buildEventOn('2026-11-07')
    const changes = [
      buildCreate('event', event),
      buildCreate('signupSheet', buildSheet({ eventId: event.id })),
    ]

    const device = await editOnTwoDevices(changes, (target) =>
      startNextYear({ addsLionDen: true, target }),
    )

    expect(device.listRecords('event')).toHaveLength(2)
    expect(device.listRecords('signupSheet')).toHaveLength(2)
    expect(device.listRecords('den')).toHaveLength(1)
    expect(device.failures).toEqual([])
  })
})

describe("Home's offer", () => {
  test.each([
    ['2027-03-31', undefined],
    ['2027-04-01', NEXT_YEAR],
    ['2027-05-31', NEXT_YEAR],
    ['2027-06-01', undefined],
  ])('on %s is %s', (today, expectedYear) => {
    addEvents(['2026-11-07'])

    expect(selectYearToStart(store.getState(), today)).toBe(expectedYear)
  })

  test('ends once the year is set up', () => {
    addEvents(['2026-11-07'])

    startNextYear()

    expect(selectYearToStart(store.getState(), TODAY)).toBeUndefined()
  })

  test('is absent without dens or events', () => {
    expect(selectYearToStart(store.getState(), TODAY)).toBeUndefined()
  })
})

describe('the starter year', () => {
  test('puts pack nights on the chosen day, time and location', () => {
    const settings = { location: 'Gym', ordinal: 'last', startTime: '19:00', weekday: 1 }

    expect(findStarterEvent('januaryPackNight', { settings })?.draft).toMatchObject({
      location: 'Gym',
      times: { startDate: '2028-01-31', startTime: '19:00' },
    })
  })

  test('moves an event off a no-meeting date', () => {
    saveRecords(
      buildCreate('noMeetingDate', buildNoMeetingDate('2027-12-20', { endDate: '2027-12-31' })),
    )

    expect(findStarterEvent('holidayPackNight')?.draft.times.startDate).toBe('2027-12-14')
  })

  test('puts June at the end of a year that starts in August', () => {
    store.dispatch(localProfileChanged({ yearStartMonth: 8 }))

    expect(findStarterEvent('summerOuting')?.draft.times.startDate).toBe('2028-06-10')
  })

  test('omits past events', () => {
    expect(proposeStarterYear({ today: '2028-05-01' }).map(({ draft }) => draft.title)).toEqual([
      'springCampout',
      'celebration',
    ])
  })

  test('marks a pack night in a month that has one', () => {
    addEvents(['2027-10-05'], { type: 'pack_night' })

    expect(findStarterEvent('octoberPackNight')?.hasSimilarEvent).toBe(true)
  })

  test("merges two leaders' events", async () => {
    const device = await editOnTwoDevices([], (target) => {
      target.dispatch(addStarterEvents(proposeStarterYear({ target })))
      target.dispatch(undoExpired())
    })

    expect(device.listRecords('event')).toHaveLength(proposeStarterYear().length)
    expect(device.failures).toEqual([])
  })
})
