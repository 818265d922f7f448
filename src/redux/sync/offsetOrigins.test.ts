import { buildEvent, buildMeeting } from '../../../dev/seeding/records'
import { pushRecords } from '../../../dev/seeding/TestApi'
import { openSyncedPack } from '../../../test/support/sync/openSyncedPack'
import { buildCreate, buildUpdate } from '../../domain/records/changes'
import { selectMeeting } from '../meetings/meetingSelectors'
import { updateMeetingDetails } from '../meetings/meetingThunks'

// From 9 AM in Chicago until the next day.
const event = buildEvent({ start: '2100-01-10T15:00:00.000Z', end: '2100-01-11T18:00:00.000Z' })
const meeting = buildMeeting({ eventId: event.id })
const CREATES = [buildCreate('event', event), buildCreate('meeting', meeting)]
const allDayUpdate = buildUpdate('event', event, {
  isAllDay: true,
  start: '2100-01-10T00:00:00.000Z',
  end: '2100-01-12T00:00:00.000Z',
})

function buildRetime(startOffsetMinutes) {
  return buildUpdate('meeting', meeting, { startOffsetMinutes })
}

function getLastQueuedChange({ member, store }) {
  return store.getState().planning.replicas[member.packId].outbox.at(-1)
}

function getMeeting({ store }) {
  return selectMeeting(store.getState(), meeting.id)!
}

test('a queued offset names the event that it counts from', async () => {
  const { device } = await openSyncedPack(CREATES)

  device.saveChanges(buildUpdate('meeting', meeting, { notes: 'Rope' }))
  device.saveChanges(buildRetime(30))

  expect(getLastQueuedChange(device).baseEvent).toMatchObject({ id: event.id, isAllDay: false })
})

test('an offset counts from the times that its own edit gave the event', async () => {
  const { device } = await openSyncedPack(CREATES)

  device.saveChanges(allDayUpdate, buildCreate('meeting', buildMeeting({ eventId: event.id })))

  expect(getLastQueuedChange(device).baseEvent.isAllDay).toBe(true)
})

test('a form that was open while All day was turned on saves its clock time', async () => {
  const { device, leader } = await openSyncedPack(CREATES)
  const shownMeeting = getMeeting(device)
  await pushRecords(leader, [allDayUpdate, buildRetime(9 * 60)])
  await device.syncChanges()

  device.store.dispatch(updateMeetingDetails(shownMeeting, { ...shownMeeting, startTime: '09:30' }))
  await device.syncChanges()

  expect(getMeeting(device).startTime).toBe('09:30')
})

test('Keep mine saves the clock time that was chosen before All day was turned on', async () => {
  const { device, leader } = await openSyncedPack(CREATES)
  device.saveChanges(buildRetime(30))
  await pushRecords(leader, [allDayUpdate, buildRetime(14 * 60)])
  await device.syncChanges()

  device.resolveFailures('own')
  await device.syncChanges()

  expect(getMeeting(device).startTime).toBe('09:30')
})
