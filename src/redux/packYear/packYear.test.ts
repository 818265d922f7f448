import { v4 as createUuid } from 'uuid'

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

async function startNextYear({ addsLionDen = false, target = store, today = TODAY } = {}) {
  const copyIds = listDefaultIds(selectCopyProposals(target.getState(), NEXT_YEAR, today))
  await target.dispatch(setUpYear({ addsLionDen, copyIds, today, year: NEXT_YEAR }))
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
async function editOnTwoDevices(changes: Change[], editStore: (target: AppStore) => unknown) {
  const { device, leader, openDevice } = await openSyncedPack(changes)
  const otherDevice = await openDevice(leader)
  await editStore(device.store)
  await editStore(otherDevice.store)
  await device.syncChanges()
  await otherDevice.syncChanges()
  return otherDevice
}

describe('Start next year', () => {
  test('keeps weekdays and the order of consecutive days', async () => {
    addEvents(['2027-01-15', '2027-01-16'])

    await startNextYear()

    expect(listNewDates()).toEqual(['2028-01-14', '2028-01-15'])
  })

  test('keeps pack nights on third Tuesdays', async () => {
    addEvents(['2026-09-15', '2026-10-20', '2026-11-17'], { type: 'pack_night' })

    await startNextYear()

    expect(listNewDates()).toEqual(['2027-09-21', '2027-10-19', '2027-11-16'])
  })

  test("keeps an event of the year's first day within the new year", async () => {
    addEvents(['2026-06-01'])

    await startNextYear()

    expect(listNewDates()).toEqual(['2027-06-07'])
  })

  test('copies no den meeting', async () => {
    addEvents(['2026-10-06'], { type: 'den_meeting' })

    await startNextYear()

    expect(listNewDates()).toEqual([])
  })

  test('copies no event into the past', async () => {
    addEvents(['2026-07-11', '2026-10-10'])

    await startNextYear({ today: '2027-08-15' })

    expect(listNewDates()).toEqual(['2027-10-09'])
  })

  test('by default omits an event that a leader has already added', async () => {
    addEvents(['2026-11-07', '2027-11-13'])

    await startNextYear()

    expect(listNewDates()).toEqual(['2027-11-13'])
  })

  test('by default omits an event that a leader has added early in the next month', async () => {
    addEvents(['2027-01-30', '2028-02-05'])

    await startNextYear()

    expect(listNewDates()).toEqual(['2028-02-05'])
  })

  test('by default copies only the replacement of a canceled event', async () => {
    addEvents(['2027-01-16'], { canceledAt: '2027-01-15T12:00:00.000Z' })
    addEvents(['2027-01-30'])

    await startNextYear()

    expect(listNewDates()).toEqual(['2028-01-29'])
  })

  test('by default copies a canceled event of a series', async () => {
    addEvents(['2027-01-19'], { canceledAt: '2027-01-19T12:00:00.000Z', seriesId: createUuid() })

    await startNextYear()

    expect(listNewDates()).toEqual(['2028-01-18'])
  })

  test.each([
    ['omits an event of a link', 'https://example.org/pack.ics', []],
    ['copies an event of a file', '', ['2027-11-06']],
  ])('by default %s', async (_title, url, expectedDates) => {
    const source = { id: createUuid(), lastImportedAt: new Date().toISOString(), name: 'Pack', url }
    saveRecords(buildCreate('calendarSource', source))
    addEvents(['2026-11-07'], { sourceId: source.id })

    await startNextYear()

    expect(listNewDates()).toEqual(expectedDates)
  })

  test('keeps an imported series on first Mondays', async () => {
    for (const date of ['2027-01-04', '2027-02-01', '2027-03-01']) {
      addEvents([date], { recurrenceId: date, sourceUid: 'committee' })
    }

    await startNextYear()

    expect(listNewDates()).toEqual(['2028-01-03', '2028-02-07', '2028-03-06'])
  })

  test('does not offer an event that has been copied', async () => {
    addEvents(['2026-11-07'])

    await startNextYear()

    expect(selectCopyProposals(store.getState(), NEXT_YEAR, TODAY)).toEqual([])
  })

  test('keeps the end that a published plan gave the event', async () => {
    const event = buildEventOn('2026-11-07')
    const meeting = buildMeeting({ eventId: event.id, publishedAt: event.start })
    const block = buildBlock({ meetingId: meeting.id, minutes: 90 })
    saveRecords(
      buildCreate('event', event),
      buildCreate('meeting', meeting),
      buildCreate('block', block),
    )

    await startNextYear()

    expect(listNewEntries()).toMatchObject([{ endTime: '20:00' }])
  })

  test.each([
    ['Lion', 'lion'],
    ['Arrow of Light', 'arrow_of_light'],
  ])(
    'gives an event of the %s den to the den that then has that rank',
    async (name, expectedRank) => {
      const den = buildDatedDen(name)
      saveRecords(buildCreate('den', den))
      addEvents(['2027-02-27'], { denIds: [den.id] })

      await startNextYear()

      const { denIds, startDate } = listNewEntries()[0]!
      expect(listDens(selectDenDirectory(store.getState()), denIds, startDate)).toMatchObject([
        { rank: expectedRank },
      ])
    },
  )

  test('adds one Lion den, however often it runs', async () => {
    await startNextYear({ addsLionDen: true })
    await startNextYear({ addsLionDen: true })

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
    ['2027-08-01', NEXT_YEAR],
  ])('on %s is %s', (today, expectedYear) => {
    addEvents(['2026-11-07'])

    expect(selectYearToStart(store.getState(), today)).toBe(expectedYear)
  })

  test('ends once the year is set up', async () => {
    addEvents(['2026-11-07'])

    await startNextYear()

    expect(selectYearToStart(store.getState(), TODAY)).toBeUndefined()
  })

  test('ends once a year that has begun has a pack event', () => {
    addEvents(['2026-11-07', '2027-09-14'])

    expect(selectYearToStart(store.getState(), '2027-08-01')).toBeUndefined()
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

  test('makes its pack nights a monthly series', () => {
    expect(findStarterEvent('octoberPackNight')?.seriesFrequency).toBe('monthly')
  })

  test('omits past events', () => {
    expect(proposeStarterYear({ today: '2028-05-01' }).map(({ draft }) => draft.title)).toEqual([
      'springCampout',
      'celebration',
    ])
  })

  test('marks a pack night in a month that has one', () => {
    addEvents(['2027-10-05'], { type: 'pack_night' })

    expect(findStarterEvent('octoberPackNight')?.duplicateRisk).toBe('similarEvent')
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
