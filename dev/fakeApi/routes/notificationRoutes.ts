import { sortBy } from '../../../src/domain/collections'
import { getRecord } from '../../../src/domain/records/tables'
import { HOUR_MS } from '../../../src/domain/time/localTime'
import type { Event, Notification, RsvpReminderResult } from '../../../src/generated/api'
import { defineRoute, type Route } from '../defineRoute'
import { type FakeBackend, type FakeMember, getCurrentTables, refuseRequest } from '../FakeBackend'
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

  function remindHouseholds(sender: FakeMember, event: Event): RsvpReminderResult {
    if (Date.now() - (lastReminderTimes.get(event.id) ?? 0) < HOUR_MS) {
      refuseRequest(409, 'recently_reminded')
    }
    lastReminderTimes.set(event.id, Date.now())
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
    return { householdCount: new Set(recipients.map(({ householdId }) => householdId)).size }
  }

  return [
    defineRoute('get', '/notifications', ({ token }) => listNotifications(token)),

    defineRoute('post', '/notifications/read', ({ body, token }) => {
      for (const notification of listNotifications(token)) {
        notification.isRead ||= body.ids.includes(notification.id)
      }
    }),

    defineRoute('post', '/events/{eventId}/rsvp-reminders', ({ path, token }) => {
      for (const pack of backend.packs) {
        const event = getRecord(getCurrentTables(pack), 'event', path.eventId)
        if (event) {
          return remindHouseholds(backend.getLeadingMember(token, pack.profile.id), event)
        }
      }
      return refuseRequest(404, 'not_found')
    }),
  ]
}
