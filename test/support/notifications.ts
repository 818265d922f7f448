import { buildEvent, buildPublishedMeeting } from '../../dev/seeding/records'
import { pushRecords, type TestMember } from '../../dev/seeding/TestApi'
import { buildCreate, buildUpdate } from '../../src/domain/records/changes'
import type { Event } from '../../src/generated/api'

export async function publishMeeting(leader: TestMember, title = 'January Pack Night') {
  const { changes, meeting } = buildPublishedMeeting({ title })
  await pushRecords(leader, changes)
  return meeting
}

export async function pushEvent(leader: TestMember, values: Partial<Event> = {}) {
  const event = buildEvent(values)
  await pushRecords(leader, [buildCreate('event', event)])
  return event
}

export function cancelEvent(leader: TestMember, event: Event, cancelReason = 'Snow') {
  const values = { canceledAt: new Date().toISOString(), cancelReason }
  return pushRecords(leader, [buildUpdate('event', event, values)])
}
