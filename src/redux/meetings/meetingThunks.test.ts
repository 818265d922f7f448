import { buildBlock } from '../../../dev/seeding/records'
import { openTestStore } from '../../../test/support/testStore'
import { convertToDraft, createEventDraft } from '../../domain/calendar/eventDraft'
import { buildUpdate } from '../../domain/records/changes'
import { selectCalendarEntries, selectEvent } from '../calendar/calendarSelectors'
import { createEvent, deleteEventsWithUndo, updateEvent } from '../calendar/calendarThunks'
import { editUndone } from '../planning/planningSlice'
import { saveChanges } from '../planning/planningThunks'
import { localProfileChanged } from '../settings/settingsSlice'
import { selectMeeting, selectMeetingBlocks, selectMeetings } from './meetingSelectors'
import { createMeeting, deleteMeetingWithUndo, updateMeetingDetails } from './meetingThunks'
import { publishMeeting, unpublishMeeting } from './publishThunks'

const TIME_ZONE = 'America/Chicago'
const DETAILS = { date: '2027-03-09', eventId: null, startTime: '18:30', title: 'Knots' }
let meetingId, store

beforeEach(async () => {
  store = await openTestStore()
  store.dispatch(localProfileChanged({ timeZone: TIME_ZONE }))
  meetingId = store.dispatch(createMeeting(DETAILS, [buildBlock({ minutes: 20 })]))
})

function getMeeting() {
  return selectMeeting(store.getState(), meetingId)
}

function listEntries() {
  return selectCalendarEntries(store.getState()).map(
    ({ endTime, startDate, startTime, title }) => `${title} ${startDate} ${startTime}-${endTime}`,
  )
}

function setPlanMinutes(minutes) {
  const [block] = selectMeetingBlocks(store.getState(), meetingId)
  store.dispatch(saveChanges([buildUpdate('block', block, { minutes })]))
}

function addEvent(times) {
  const draft = createEventDraft(DETAILS.date)
  return store.dispatch(
    createEvent({ ...draft, times: { ...draft.times, ...times }, title: 'Camp' }),
  )
}

function editEventTimes(times) {
  const shownEvent = selectEvent(store.getState(), getMeeting().eventId)
  const shownDraft = convertToDraft(shownEvent, TIME_ZONE)
  const draft = { ...shownDraft, times: { ...shownDraft.times, ...times } }
  store.dispatch(updateEvent({ draft, followingEvents: [], shownEvent }))
}

describe('a meeting published without an event', () => {
  beforeEach(() => store.dispatch(publishMeeting(meetingId)))

  test('is on the calendar once, for the length of its plan', () => {
    expect(listEntries()).toEqual(['Knots 2027-03-09 18:30-18:50'])
  })

  test('gets no second event from a second tap', () => {
    store.dispatch(publishMeeting(meetingId))

    expect(listEntries()).toHaveLength(1)
  })

  test('renames and moves its event', () => {
    store.dispatch(updateMeetingDetails(getMeeting(), { date: '2027-03-16', title: 'Ropes' }))

    expect(listEntries()).toEqual(['Ropes 2027-03-16 18:30-18:50'])
  })

  test('still ends its event after the event is moved', () => {
    editEventTimes({ endTime: '19:20', startTime: '19:00' })

    setPlanMinutes(10)

    expect(listEntries()).toEqual(['Knots 2027-03-09 19:00-19:10'])
  })

  test('does not shorten an end that a leader chose', () => {
    editEventTimes({ endTime: '20:00' })

    setPlanMinutes(10)

    expect(listEntries()).toEqual(['Knots 2027-03-09 18:30-20:00'])
  })

  test('moves in the meetings list with its event', () => {
    selectMeetings(store.getState())

    editEventTimes({ endDate: '2027-03-16', startDate: '2027-03-16' })

    expect(selectMeetings(store.getState())).toMatchObject([{ date: '2027-03-16' }])
  })

  test('leaves its event the end last shown when it is unpublished', () => {
    store.dispatch(unpublishMeeting(meetingId))

    setPlanMinutes(55)

    expect(listEntries()).toEqual(['Knots 2027-03-09 18:30-18:50'])
  })

  test('leaves its event the end last shown when it is deleted', () => {
    store.dispatch(deleteMeetingWithUndo(meetingId, { deletesEvent: false }))

    expect(listEntries()).toEqual(['Knots 2027-03-09 18:30-18:50'])
  })

  test('is restored with its event by Undo', () => {
    store.dispatch(deleteMeetingWithUndo(meetingId, { deletesEvent: true }))

    store.dispatch(editUndone())

    expect(listEntries()).toEqual(['Knots 2027-03-09 18:30-18:50'])
  })

  test('becomes a draft with the same details when its event is deleted', () => {
    store.dispatch(deleteEventsWithUndo([getMeeting().event]))

    expect(getMeeting().record).toMatchObject({ ...DETAILS, publishedAt: null })
  })
})

test('a meeting published on an existing event keeps its title and time', () => {
  const eventId = addEvent({ startTime: '17:00' })

  store.dispatch(publishMeeting(meetingId, { eventId }))

  expect(getMeeting()).toMatchObject({ ...DETAILS, eventId })
})

test.each([
  ['is all-day', { isAllDay: true }, 0],
  ['lasts several days', { endDate: '2027-03-10' }, 0],
  ['has another plan', {}, 1],
])('the header edits only the meeting if its event %s', (_name, times, otherPlanCount) => {
  const eventId = addEvent(times)
  Array.from({ length: otherPlanCount }, () =>
    store.dispatch(createMeeting({ ...DETAILS, eventId }, [])),
  )
  store.dispatch(updateMeetingDetails(getMeeting(), { eventId }))
  const { event } = getMeeting()

  store.dispatch(updateMeetingDetails(getMeeting(), { startTime: '19:00', title: 'Campfire' }))

  expect(getMeeting()).toMatchObject({ event, startTime: '19:00', title: 'Campfire' })
})

test('a meeting created for an event that was just deleted is a draft', () => {
  const eventId = addEvent({})
  store.dispatch(deleteEventsWithUndo([selectEvent(store.getState(), eventId).record]))

  meetingId = store.dispatch(createMeeting({ ...DETAILS, eventId }, []))

  expect(getMeeting()).toMatchObject(DETAILS)
})
