import { v4 as createUuid } from 'uuid'

import { resolveMeetings } from '../../src/domain/meetings/meeting'
import { getRecord, listRecords } from '../../src/domain/records/tables'
import { formatDate } from '../../src/domain/time/formatting'
import type { Event, Notification } from '../../src/generated/api'
import { type FakeBackend, type FakeMember, getCurrentTables } from './FakeBackend'

type Content = Pick<Notification, 'body' | 'kind' | 'targetId' | 'title'>

const notificationsByMember = new WeakMap<FakeMember, Notification[]>()
const subjectIds = new WeakMap<Notification, string | null>()

/** Returns the member's notifications, newest first. */
export function getFakeNotifications(member: FakeMember): Notification[] {
  return notificationsByMember.get(member) ?? []
}

/** Unlike the server, it gives every recipient the same text, whatever their language. */
export function createFakeNotifications(
  backend: FakeBackend,
  recipients: readonly FakeMember[],
  content: Content,
  subjectId = content.targetId,
): void {
  for (const member of recipients) {
    const payload = {
      ...content,
      id: createUuid(),
      packId: member.pack.profile.id,
      createdAt: new Date().toISOString(),
      isRead: false,
    }
    subjectIds.set(payload, subjectId)
    notificationsByMember.set(member, [payload, ...getFakeNotifications(member)])
    backend.publishEvent([member.user], { event: 'notification:new', payload })
  }
}

export function withdrawFakeNotifications(
  backend: FakeBackend,
  packId: string,
  subjectId: string,
): void {
  for (const member of backend.listMembers(packId)) {
    withdrawMemberNotifications(backend, member, subjectId)
  }
}

export function withdrawMemberNotifications(
  backend: FakeBackend,
  member: FakeMember,
  subjectId: string,
): void {
  const remaining = getFakeNotifications(member).filter(
    (entry) => subjectIds.get(entry) !== subjectId,
  )
  notificationsByMember.set(member, remaining)
  backend.publishEvent([member.user], { event: 'notification:update', payload: {} })
}

export function listOtherMembers(backend: FakeBackend, sender: FakeMember): FakeMember[] {
  return backend.listMembers(sender.pack.profile.id).filter((member) => member !== sender)
}

/** Notifies of the last push. Unlike the server, it ignores dens and does not combine changes. */
export function notifyRecordChanges(backend: FakeBackend, sender: FakeMember): void {
  const previousTables = sender.pack.history.at(-2) ?? {}
  const tables = getCurrentTables(sender.pack)
  const meetingContents = resolveMeetings(
    tables,
    listRecords(tables, 'meeting'),
    sender.pack.profile.timeZone,
  )
    .filter(
      ({ id, publishedAt }) =>
        publishedAt && !getRecord(previousTables, 'meeting', id)?.publishedAt,
    )
    .map<Content>(({ date, id, title }) => ({
      kind: 'meeting_published',
      title: `New plan: ${title}`,
      body: formatDate(date),
      targetId: id,
    }))
  const eventContents = listRecords(tables, 'event').flatMap(
    (event) =>
      describeEventChange(getRecord(previousTables, 'event', event.id) ?? event, event) ?? [],
  )
  for (const content of [...meetingContents, ...eventContents]) {
    createFakeNotifications(backend, listOtherMembers(backend, sender), content)
  }
}

function describeEventChange(previous: Event, event: Event): Content | undefined {
  const { cancelReason, canceledAt, id: targetId, location, start, title } = event
  if (canceledAt && !previous.canceledAt) {
    return { kind: 'event_canceled', title: `Canceled: ${title}`, body: cancelReason, targetId }
  }
  if (start !== previous.start || location !== previous.location) {
    const label = start === previous.start ? 'New location' : 'New time'
    return { kind: 'event_changed', title: `${label}: ${title}`, body: location, targetId }
  }
  return undefined
}
