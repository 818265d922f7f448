import { sortBy } from '../../../src/domain/collections'
import { getRecord } from '../../../src/domain/records/tables'
import { HOUR_MS } from '../../../src/domain/time/localTime'
import type { Event, Notification, ReminderResult } from '../../../src/generated/api'
import { defineRoute, type Route } from '../defineRoute'
import { type FakeBackend, type FakeMember, getCurrentTables, rejectRequest } from '../FakeBackend'
import { isMemberChecked } from '../fakeHouseholds'
import {
  createFakeNotifications,
  getFakeNotifications,
  listOtherMembers,
} from '../fakeNotifications'
import { getFakeResponses } from '../fakeResponses'

export function createNotificationRoutes(backend: FakeBackend): Route[] {
  const lastReminderTimes = new Map<string, number>()

  function listNotifications(token: string): Notification[] {
    const user = backend.getAdult(token)
    const members = [...backend.members].filter((member) => member.user === user)
    return sortBy(members.flatMap(getFakeNotifications), ({ createdAt }) => -Date.parse(createdAt))
  }

  function recordReminder(subjectId: string): void {
    if (Date.now() - (lastReminderTimes.get(subjectId) ?? 0) < HOUR_MS) {
      rejectRequest(409, 'recently_reminded')
    }
    lastReminderTimes.set(subjectId, Date.now())
  }

  function remindUncheckedHouseholds(sender: FakeMember, columnId: string): ReminderResult {
    const tables = getCurrentTables(sender.pack)
    const column = getRecord(tables, 'checklistColumn', columnId) ?? rejectRequest(404, 'not_found')
    const { eventId, id, title } = getRecord(tables, 'checklist', column.checklistId)!
    if (!column.isForFamilies) {
      rejectRequest(409, 'column_private')
    }
    recordReminder(columnId)
    const goingIds = getFakeResponses(sender.pack)
      .rsvps.filter((rsvp) => rsvp.eventId === eventId && rsvp.answer === 'yes')
      .map(({ householdId }) => householdId)
    const recipients = listOtherMembers(backend, sender)
      .filter(({ householdId }) => eventId === null || goingIds.includes(householdId))
      .filter((member) => !isMemberChecked(backend, column, member))
    createFakeNotifications(backend, recipients, {
      kind: 'checklist_reminder',
      title: `Still to hand in: ${column.familyLabel || column.name}`,
      body: eventId ? getRecord(tables, 'event', eventId)!.title : title,
      targetId: id,
    })
    return countHouseholds(recipients)
  }

  function remindHouseholds(sender: FakeMember, event: Event): ReminderResult {
    recordReminder(event.id)
    const rsvps = getFakeResponses(sender.pack).rsvps.filter(({ eventId }) => eventId === event.id)
    const recipients = listOtherMembers(backend, sender).filter(({ householdId }) =>
      rsvps.every((rsvp) => rsvp.householdId !== householdId),
    )
    createFakeNotifications(backend, recipients, {
      kind: 'rsvp_request',
      title: `Are you coming? ${event.title}`,
      body: event.location,
      targetId: event.id,
    })
    return countHouseholds(recipients)
  }

  return [
    defineRoute('get', '/notifications', ({ token }) => listNotifications(token)),

    defineRoute('post', '/notifications/read', ({ body, token }) => {
      for (const notification of listNotifications(token)) {
        notification.isRead ||= body.ids.includes(notification.id)
      }
    }),

    defineRoute(
      'post',
      '/packs/{packId}/checklist-columns/{columnId}/reminders',
      ({ path, token }) =>
        remindUncheckedHouseholds(backend.getLeadingMember(token, path.packId), path.columnId),
    ),

    defineRoute('post', '/events/{eventId}/rsvp-reminders', ({ path, token }) => {
      for (const pack of backend.packs) {
        const event = getRecord(getCurrentTables(pack), 'event', path.eventId)
        if (event) {
          return remindHouseholds(backend.getLeadingMember(token, pack.profile.id), event)
        }
      }
      return rejectRequest(404, 'not_found')
    }),
  ]
}

function countHouseholds(members: readonly FakeMember[]): ReminderResult {
  return { householdCount: new Set(members.map(({ householdId }) => householdId)).size }
}
