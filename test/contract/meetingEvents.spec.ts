import { expect, test } from '@playwright/test'

import { getDateFromToday } from '../../dev/seeding/records'
import { buildRsvpValues } from '../../dev/seeding/responses'
import { saveOwnRsvp } from '../../src/api/responses'
import { buildUpdate } from '../../src/domain/records/changes'
import { formatDate } from '../../src/domain/time/formatting'
import { deleteEventsWithUndo } from '../../src/redux/calendar/calendarThunks'
import { selectMeeting } from '../../src/redux/meetings/meetingSelectors'
import { deleteMeetingWithUndo } from '../../src/redux/meetings/meetingThunks'
import { publishMeeting } from '../../src/redux/meetings/publishThunks'
import {
  editEvent,
  editHeader,
  openPackDevices,
  type PackDevices,
  planMeeting,
  setPlanMinutes,
} from '../support/events/packDevices'
import type { SyncDevice } from '../support/sync/SyncDevice'

const DATE = getDateFromToday(7)
const LATER_DATE = getDateFromToday(14)
const DETAILS = { date: DATE, eventId: null, startTime: '18:30', title: 'Knots' }

let pack: PackDevices
let meetingId: string

test.beforeEach(async () => {
  pack = await openPackDevices()
  meetingId = planMeeting(pack.first, DETAILS)
  await pack.syncDevices()
})

test.afterEach(() => pack.closeDevices())

function getMeeting({ store }: SyncDevice, id = meetingId) {
  return selectMeeting(store.getState(), id)!
}

function listHomeEntries() {
  return pack.families[0].listHomeEntries()
}

test('two leaders who publish one meeting offline add one event, without a conflict', async () => {
  pack.first.store.dispatch(publishMeeting(meetingId))
  pack.second.store.dispatch(publishMeeting(meetingId))

  await pack.syncDevices()

  expect(listHomeEntries()).toHaveLength(1)
  expect(pack.second.failures).toEqual([])
})

test('moving a draft that another leader has published conflicts', async () => {
  pack.first.store.dispatch(publishMeeting(meetingId))
  editHeader(pack.second, meetingId, { date: LATER_DATE })

  await pack.syncDevices()

  expect(pack.second.failures).toMatchObject([{ change: { values: { date: LATER_DATE } } }])
})

for (const details of [{ date: LATER_DATE }, { title: 'Ropes' }]) {
  test(`keeping the ${Object.keys(details)} of a draft that was published meanwhile edits its event`, async () => {
    pack.first.store.dispatch(publishMeeting(meetingId))
    editHeader(pack.second, meetingId, details)
    await pack.syncDevices()

    pack.second.resolveFailures('own')
    await pack.syncDevices()

    const { date, title } = { ...DETAILS, ...details }
    expect(listHomeEntries()).toMatchObject([{ endTime: '18:50', startDate: date, title }])
  })
}

test('publishing a draft that another leader has deleted adds no event', async () => {
  pack.first.store.dispatch(deleteMeetingWithUndo(meetingId, { deletesEvent: false }))
  pack.second.store.dispatch(publishMeeting(meetingId))

  await pack.syncDevices()

  expect(listHomeEntries()).toEqual([])
})

test.describe('publishing a draft that another leader has moved', () => {
  test.beforeEach(async () => {
    editHeader(pack.first, meetingId, { date: LATER_DATE })
    pack.second.store.dispatch(publishMeeting(meetingId))
  })

  test('shows families nothing', async () => {
    await pack.syncDevices()

    expect(listHomeEntries()).toEqual([])
  })

  test('is one conflict', async () => {
    await pack.syncDevices()

    expect(pack.second.failures).toMatchObject([{ label: 'Knots', reason: 'field_conflict' }])
  })

  test('does not reject the notes that were written next', async () => {
    pack.second.saveChanges(
      buildUpdate('meeting', getMeeting(pack.second).record, { notes: 'Rope' }),
    )

    await pack.syncDevices()

    expect(getMeeting(pack.first).notes).toBe('Rope')
  })

  test("can be repeated with the publisher's date", async () => {
    await pack.syncDevices()

    pack.second.resolveFailures('own')
    await pack.syncDevices()

    expect(listHomeEntries()).toMatchObject([{ endTime: '18:50', startDate: DATE }])
  })

  test('can be repeated with the new date', async () => {
    await pack.syncDevices()

    pack.second.resolveFailures('current')
    pack.second.store.dispatch(publishMeeting(meetingId))
    await pack.syncDevices()

    expect(listHomeEntries()).toMatchObject([{ endTime: '18:50', startDate: LATER_DATE }])
  })
})

test.describe('a published meeting', () => {
  test.beforeEach(async () => {
    pack.first.store.dispatch(publishMeeting(meetingId))
    await pack.syncDevices()
  })

  test('has one name and end after it is renamed and lengthened', async () => {
    editHeader(pack.first, meetingId, { title: 'Ropes' })
    setPlanMinutes(pack.first, meetingId, 55)

    await pack.syncDevices()

    expect(listHomeEntries()).toMatchObject([{ endTime: '19:25', title: 'Ropes' }])
  })

  test('is announced to families when it moves', async () => {
    editHeader(pack.first, meetingId, { date: LATER_DATE })

    await pack.syncDevices()

    await expect
      .poll(() => pack.families[0].fetchNotificationTexts())
      .toContain(`New time: Knots | ${formatDate(LATER_DATE)} at 6:30 PM`)
  })

  test('has one start, and a conflict, after it is moved and retimed offline', async () => {
    editHeader(pack.first, meetingId, { date: LATER_DATE })
    editHeader(pack.second, meetingId, { startTime: '19:00' })

    await pack.syncDevices()

    expect(getMeeting(pack.second)).toMatchObject({ date: LATER_DATE, startTime: '18:30' })
    expect(listHomeEntries()).toMatchObject([{ startDate: LATER_DATE, startTime: '18:30' }])
    expect(pack.second.failures).toHaveLength(1)
  })

  test('keeps its time if a change to All day conflicts', async () => {
    editHeader(pack.first, meetingId, { date: LATER_DATE })
    editEvent(pack.second, getMeeting(pack.second).eventId, ({ times }) => ({
      times: { ...times, isAllDay: true },
    }))

    await pack.syncDevices()

    expect(getMeeting(pack.second)).toMatchObject({ date: LATER_DATE, startTime: '18:30' })
  })

  test("keeps a second plan's time if another leader turned on All day first", async () => {
    const { eventId } = getMeeting(pack.first)
    editEvent(pack.first, eventId, ({ times }) => ({ times: { ...times, isAllDay: true } }))
    const planId = planMeeting(pack.second, { ...DETAILS, eventId, startTime: '19:15' })

    await pack.syncDevices()

    expect(getMeeting(pack.first, planId)).toMatchObject({ date: DATE, startTime: '19:15' })
  })

  test('leaves the Home of a family that said Yes when it is deleted with its event', async () => {
    await saveOwnRsvp(
      pack.families[0].member.http,
      getMeeting(pack.first).eventId!,
      buildRsvpValues(),
    )

    pack.first.store.dispatch(deleteMeetingWithUndo(meetingId, { deletesEvent: true }))
    await pack.syncDevices()

    expect(listHomeEntries()).toEqual([])
  })

  test('can be published again after its event was deleted', async () => {
    pack.first.store.dispatch(deleteEventsWithUndo([getMeeting(pack.first).event!]))
    await pack.syncDevices()

    pack.second.store.dispatch(publishMeeting(meetingId))
    await pack.syncDevices()

    expect(listHomeEntries()).toMatchObject([{ startDate: DATE, title: 'Knots' }])
  })

  test('that was added while another leader deleted its event keeps its details', async () => {
    const { event } = getMeeting(pack.first)
    const addedId = planMeeting(pack.first, { ...DETAILS, eventId: event!.id, startTime: '19:00' })
    pack.second.store.dispatch(deleteEventsWithUndo([event!]))

    await pack.syncDevices()

    expect(getMeeting(pack.second, addedId)).toMatchObject({ ...DETAILS, startTime: '19:00' })
  })

  test('that was added after another leader deleted its event can be saved again', async () => {
    const { event } = getMeeting(pack.first)
    pack.first.store.dispatch(deleteEventsWithUndo([event!]))
    const addedId = planMeeting(pack.second, { ...DETAILS, eventId: event!.id, startTime: '19:00' })
    await pack.syncDevices()

    pack.second.resolveFailures('own')
    await pack.syncDevices()

    expect(getMeeting(pack.first, addedId)).toMatchObject({
      date: DATE,
      startTime: '19:00',
      title: 'Knots',
    })
  })
})
