import { openTestStore } from '../../../test/support/testStore'
import { convertToDraft, createEventDraft, type EventDraft } from '../../domain/calendar/eventDraft'
import type { LocalEventTimes } from '../../domain/calendar/eventTimes'
import { resolveEvent } from '../../domain/calendar/planTimes'
import { describeSeries } from '../../domain/calendar/series'
import { sortBy } from '../../domain/collections'
import type { Event } from '../../generated/api'
import { selectMeetings, selectUpcomingMeetings } from '../meetings/meetingSelectors'
import { createMeeting, updateMeetingDetails } from '../meetings/meetingThunks'
import { selectRecords, selectTables } from '../planning/planningSelectors'
import { localProfileChanged } from '../settings/settingsSlice'
import type { AppStore } from '../store'
import { selectCalendarEntries } from './calendarSelectors'
import { cancelEvent, createEvent, deleteEventsWithUndo, updateEvent } from './calendarThunks'

// Daylight saving starts there on 2027-03-14.
const TIME_ZONE = 'America/Chicago'
const DRAFT = { ...createEventDraft('2027-03-09'), title: 'Wolf Den' }
const REPEAT_DATES = ['2027-03-16', '2027-03-23']

type DraftValues = Partial<Omit<EventDraft, 'times'>> & { times?: Partial<LocalEventTimes> }

let store: AppStore

beforeEach(async () => {
  store = await openTestStore()
  store.dispatch(localProfileChanged({ timeZone: TIME_ZONE }))
})

function listEvents() {
  return sortBy(selectRecords(store.getState(), 'event'), ({ start }) => start)
}

function getEvent(index = 0) {
  return listEvents()[index]!
}

function getMeeting() {
  return selectMeetings(store.getState())[0]!
}

function listLocalTimes() {
  return selectCalendarEntries(store.getState()).map(
    ({ endTime, startDate, startTime }) => `${startDate} ${startTime}-${endTime}`,
  )
}

function editEvent(event: Event, values: DraftValues, followingEvents: Event[] = []) {
  const shownEvent = resolveEvent(selectTables(store.getState()), event, TIME_ZONE)
  const shownDraft = convertToDraft(shownEvent, TIME_ZONE)
  const draft = { ...shownDraft, ...values, times: { ...shownDraft.times, ...values.times } }
  store.dispatch(updateEvent({ draft, followingEvents, shownEvent }))
}

/** Includes the events that the preview checks by default. */
function editWithFollowing(event: Event, values: DraftValues) {
  const { following } = describeSeries(selectTables(store.getState()), event, TIME_ZONE)
  const regularEvents = following.filter(({ exception }) => !exception).map((entry) => entry.event)
  editEvent(event, values, regularEvents)
}

function buildDates(date: string) {
  return { startDate: date, endDate: date }
}

function planMeeting(eventId: string | null, date = '2027-03-09') {
  const details = { date, eventId, notes: 'Private', startTime: '18:45', title: 'Knots' }
  store.dispatch(createMeeting(details, []))
}

describe('a series', () => {
  beforeEach(() => {
    store.dispatch(createEvent(DRAFT, { dates: REPEAT_DATES, frequency: 'weekly' }))
  })

  test('keeps its local time across daylight saving', () => {
    expect(listEvents().map(({ start }) => start)).toEqual([
      '2027-03-10T00:30:00.000Z',
      '2027-03-16T23:30:00.000Z',
      '2027-03-23T23:30:00.000Z',
    ])
  })

  test('applies a new time to this and following events only', () => {
    editWithFollowing(getEvent(1), { times: { startTime: '18:00' } })

    expect(listLocalTimes()).toEqual([
      '2027-03-09 18:30-19:30',
      '2027-03-16 18:00-19:30',
      '2027-03-23 18:00-19:30',
    ])
  })

  test("keeps a following event's own values in unchanged fields", () => {
    editEvent(getEvent(2), { title: 'Fire Station Visit' })

    editWithFollowing(getEvent(0), { location: 'Room 4' })

    expect(getEvent(2)).toMatchObject({ location: 'Room 4', title: 'Fire Station Visit' })
  })

  test("keeps a following event's own end time when only the date changes", () => {
    editEvent(getEvent(2), { times: { endTime: '20:30' } })

    editWithFollowing(getEvent(1), { times: buildDates('2027-03-18') })

    expect(listLocalTimes().slice(1)).toEqual(['2027-03-18 18:30-19:30', '2027-03-25 18:30-20:30'])
  })

  test("keeps a following event's own duration when only the start changes", () => {
    editEvent(getEvent(2), { times: { endTime: '20:30' } })

    editWithFollowing(getEvent(1), { times: { startTime: '18:00', endTime: '19:00' } })

    expect(listLocalTimes().slice(1)).toEqual(['2027-03-16 18:00-19:00', '2027-03-23 18:00-20:00'])
  })

  test('stores its frequency on each event', () => {
    expect(listEvents().map(({ seriesFrequency }) => seriesFrequency)).toEqual(
      Array(3).fill('weekly'),
    )
  })

  test('moves the meeting of a following event', () => {
    planMeeting(getEvent(2).id, '2027-03-23')

    editWithFollowing(getEvent(0), { times: { startTime: '18:00' } })

    expect(getMeeting()).toMatchObject({ date: '2027-03-23', startTime: '18:15' })
  })
})

test('"This and following" leaves a moved and a canceled event unchanged', () => {
  store.dispatch(
    createEvent(DRAFT, { dates: [...REPEAT_DATES, '2027-03-30'], frequency: 'weekly' }),
  )
  editEvent(getEvent(1), {
    times: { ...buildDates('2027-03-18'), startTime: '17:00', endTime: '18:00' },
  })
  store.dispatch(cancelEvent(getEvent(2), 'School concert'))

  editWithFollowing(getEvent(0), { times: { ...buildDates('2027-03-11'), endTime: '20:00' } })

  expect(listLocalTimes()).toEqual([
    '2027-03-11 18:30-20:00',
    '2027-03-18 17:00-18:00',
    '2027-03-23 18:30-19:30',
    '2027-04-01 18:30-20:00',
  ])
})

test('a series on first Tuesdays moves to first Thursdays', () => {
  const laterDates = ['2027-04-06', '2027-05-04', '2027-06-01', '2027-07-06']
  store.dispatch(
    createEvent(
      { ...createEventDraft('2027-03-02'), title: 'Committee' },
      { dates: laterDates, frequency: 'monthly' },
    ),
  )

  editWithFollowing(getEvent(0), { times: buildDates('2027-03-04') })

  expect(selectCalendarEntries(store.getState()).map(({ startDate }) => startDate)).toEqual([
    '2027-03-04',
    '2027-04-01',
    '2027-05-06',
    '2027-06-03',
    '2027-07-01',
  ])
})

describe('the meeting of an event', () => {
  beforeEach(() => planMeeting(store.dispatch(createEvent(DRAFT))))

  test('keeps its offset when its event moves across daylight saving', () => {
    editEvent(getEvent(), {
      times: { startDate: '2027-03-16', startTime: '19:00', endDate: '2027-03-16' },
    })

    expect(getMeeting()).toMatchObject({ date: '2027-03-16', startTime: '19:15' })
  })

  test('keeps its time when its event becomes all-day', () => {
    editEvent(getEvent(), { times: { isAllDay: true } })

    expect(getMeeting()).toMatchObject({ date: '2027-03-09', startTime: '18:45' })
  })

  test('moves its event by the same amount', () => {
    store.dispatch(updateMeetingDetails(getMeeting(), { date: '2027-03-16', startTime: '19:00' }))

    expect(listLocalTimes()).toEqual(['2027-03-16 18:45-19:45'])
  })

  test('keeps its time when its event stops being all-day', () => {
    editEvent(getEvent(), { times: { isAllDay: true } })

    editEvent(getEvent(), { times: { isAllDay: false, startTime: '09:00' } })

    expect(getMeeting()).toMatchObject({ date: '2027-03-09', startTime: '18:45' })
  })

  test("follows its event into the phone's new time zone", () => {
    store.dispatch(localProfileChanged({ timeZone: 'America/New_York' }))

    expect(getMeeting().startTime).toBe('19:45')
  })

  test('keeps its date and time when its event is deleted', () => {
    store.dispatch(deleteEventsWithUndo([getEvent()]))

    expect(getMeeting()).toMatchObject({ date: '2027-03-09', eventId: null, startTime: '18:45' })
  })

  test('does not move the event that it leaves', () => {
    const { start } = getEvent()

    store.dispatch(updateMeetingDetails(getMeeting(), { date: '2027-03-16', eventId: null }))

    expect(getEvent().start).toBe(start)
  })

  test('is not the next meeting while its event is canceled', () => {
    store.dispatch(cancelEvent(getEvent(), 'Snow'))

    expect(selectUpcomingMeetings(store.getState(), '2027-03-01')).toEqual([])
  })
})

test('an edit keeps a move that arrived while the editor was open', () => {
  store.dispatch(createEvent(DRAFT))
  const shownEvent = getEvent()
  editEvent(shownEvent, { times: { startTime: '17:00' } })

  editEvent(shownEvent, { title: 'Bear Den' })

  expect(listLocalTimes()).toEqual(['2027-03-09 17:00-19:30'])
})
