import { openCompletedDens } from '../../../test/support/completedDens'
import { createDenPlanner } from '../../../test/support/yearPlans'
import { cancelEvent } from '../calendar/calendarThunks'
import { selectMeeting } from '../meetings/meetingSelectors'
import { createMeeting } from '../meetings/meetingThunks'
import { selectRecord, selectRecords } from '../planning/planningSelectors'
import { editUndone } from '../planning/planningSlice'
import { addDueAwardsWithUndo } from './earnedAwardThunks'

let denIds
let store

beforeEach(async () => {
  const fixture = await openCompletedDens({ bear: 'Ben', wolf: 'Wren' })
  denIds = fixture.denIds
  store = fixture.store
})

function addMeeting(eventDenIds: string[], date = '2027-10-12') {
  const event = createDenPlanner(store).createEvent(date, { denIds: eventDenIds })
  const details = { date, eventId: event.id, startTime: '18:30', title: 'Awards Night' }
  const meetingId = store.dispatch(createMeeting(details, []))
  return selectMeeting(store.getState(), meetingId)
}

function listRecipientNames() {
  const state = store.getState()
  return selectRecords(state, 'awardItem')
    .map(({ scoutId }) => selectRecord(state, 'scout', scoutId).firstName)
    .sort()
}

test("a pack meeting gets every den's due awards", () => {
  store.dispatch(addDueAwardsWithUndo(addMeeting([])))

  expect(listRecipientNames()).toEqual(['Ben', 'Wren'])
})

test("a den meeting gets only its den's due awards", () => {
  store.dispatch(addDueAwardsWithUndo(addMeeting([denIds.wolf])))

  expect(listRecipientNames()).toEqual(['Wren'])
})

test('an award that another meeting has is not added again', () => {
  store.dispatch(addDueAwardsWithUndo(addMeeting([denIds.wolf])))

  store.dispatch(addDueAwardsWithUndo(addMeeting([], '2027-10-19')))

  expect(listRecipientNames()).toEqual(['Ben', 'Wren'])
})

test('a meeting before the completion gets no award', () => {
  store.dispatch(addDueAwardsWithUndo(addMeeting([], '2027-09-07')))

  expect(listRecipientNames()).toEqual([])
})

test('a canceled meeting gets no award', () => {
  const { event, id } = addMeeting([])
  store.dispatch(cancelEvent(event, 'Snow'))

  store.dispatch(addDueAwardsWithUndo(selectMeeting(store.getState(), id)))

  expect(listRecipientNames()).toEqual([])
})

test('Undo removes the added awards', () => {
  store.dispatch(addDueAwardsWithUndo(addMeeting([])))

  store.dispatch(editUndone())

  expect(listRecipientNames()).toEqual([])
})
