import { createServerApi } from '../../../dev/seeding/createServerApi'
import { buildBlock } from '../../../dev/seeding/records'
import { PACK_INPUT, pushDens } from '../../../dev/seeding/TestApi'
import { convertToDraft, type EventDraft } from '../../../src/domain/calendar/eventDraft'
import type { MeetingDetails } from '../../../src/domain/meetings/meetingDetails'
import { buildUpdate } from '../../../src/domain/records/changes'
import { selectEvent } from '../../../src/redux/calendar/calendarSelectors'
import { updateEvent } from '../../../src/redux/calendar/calendarThunks'
import { selectMeeting, selectMeetingBlocks } from '../../../src/redux/meetings/meetingSelectors'
import { createMeeting, updateMeetingDetails } from '../../../src/redux/meetings/meetingThunks'
import { undoExpired } from '../../../src/redux/planning/planningSlice'
import { SyncDevice } from '../sync/SyncDevice'
import { FamilyDevice } from './FamilyDevice'

const DEN_NAMES = ['Wolf', 'Bear']

export type PackDevices = Awaited<ReturnType<typeof openPackDevices>>

/** Opens a pack with two leaders' devices, and a family's device for each of `denIds`. */
export async function openPackDevices() {
  const api = createServerApi()
  const leader = await api.createLeader()
  const denIds = await pushDens(leader, DEN_NAMES)
  const first = await SyncDevice.openDevice(api, leader)
  const second = await SyncDevice.openDevice(api, await api.createColeader(leader))
  const families = await Promise.all(
    DEN_NAMES.map(async (name) =>
      FamilyDevice.openDevice(
        api,
        await api.createParent(leader, `${name} Parent`, { dens: [name] }),
      ),
    ),
  )

  /** The first leader's changes arrive first. Afterwards every device is current. */
  async function syncDevices() {
    for (const device of [first, second, first]) {
      device.store.dispatch(undoExpired())
      await device.syncChanges()
    }
    await Promise.all(families.map((family) => family.refreshFeed()))
  }

  function closeDevices() {
    for (const device of [first, second, ...families]) {
      device.closeApp()
    }
  }

  return { closeDevices, denIds, families, first, second, syncDevices }
}

/** Creates a 20-minute meeting, and returns its id. */
export function planMeeting({ store }: SyncDevice, details: MeetingDetails) {
  return store.dispatch(createMeeting(details, [buildBlock({ minutes: 20 })]))
}

export function editHeader(
  { store }: SyncDevice,
  meetingId: string,
  details: Partial<MeetingDetails>,
) {
  store.dispatch(updateMeetingDetails(selectMeeting(store.getState(), meetingId)!, details))
}

export function setPlanMinutes(device: SyncDevice, meetingId: string, minutes: number) {
  const [block] = selectMeetingBlocks(device.store.getState(), meetingId)
  device.saveChanges(buildUpdate('block', block!, { minutes }))
}

/** Saves the event editor with the values that `getValues` derives from those that it showed. */
export function editEvent(
  { store }: SyncDevice,
  eventId: string | null,
  getValues: (shownDraft: EventDraft) => Partial<EventDraft>,
) {
  const shownEvent = selectEvent(store.getState(), eventId)
  if (shownEvent) {
    const shownDraft = convertToDraft(shownEvent, PACK_INPUT.timeZone)
    const draft = { ...shownDraft, ...getValues(shownDraft) }
    store.dispatch(updateEvent({ draft, followingEvents: [], shownEvent }))
  }
}
