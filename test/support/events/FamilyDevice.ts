import ICAL from 'ical.js'

import type { TestApi, TestMember } from '../../../dev/seeding/TestApi'
import { ensureCalendarLink } from '../../../src/api/calendarLink'
import { listNotifications } from '../../../src/api/notifications'
import { listAgendaEntries } from '../../../src/domain/family/familyAgenda'
import { convertToLocal } from '../../../src/domain/time/localTime'
import { selectHouseholdEntries } from '../../../src/redux/calendar/calendarSelectors'
import { selectFeed } from '../../../src/redux/feeds/feedSelectors'
import { feedResource } from '../../../src/redux/feeds/feedsSlice'
import { buildReminderNotifications } from '../../../src/redux/notifications/buildReminderNotifications'
import { membershipsReceived } from '../../../src/redux/packs/packsSlice'
import { signedIn } from '../../../src/redux/session/sessionSlice'
import { type OpenStore, openStore } from '../../../src/redux/store'
import { createTestServices } from '../testServices'

/** A parent's store on the real server, with each place in which the family sees an event. */
export class FamilyDevice {
  readonly member: TestMember
  private readonly opened: OpenStore

  private constructor(member: TestMember, opened: OpenStore) {
    this.member = member
    this.opened = opened
  }

  static async openDevice(api: TestApi, member: TestMember) {
    const services = createTestServices({
      apiBaseUrl: api.connection.apiBaseUrl,
      httpAdapter: undefined,
      openSocket: () => ({ close() {}, send() {} }),
    })
    await services.tokenStorage.writeToken(member.token)
    const opened = await openStore(services)
    opened.store.dispatch(signedIn(member.user))
    opened.store.dispatch(membershipsReceived([member.membership]))
    return new FamilyDevice(member, opened)
  }

  get state() {
    return this.opened.store.getState()
  }

  async refreshFeed() {
    await this.opened.store.dispatch(feedResource.refresh(this.member.packId))
  }

  listHomeEntries() {
    const now = convertToLocal(Date.now(), this.member.membership.pack.timeZone)
    return listAgendaEntries(selectHouseholdEntries(this.state), now)
  }

  listPlans() {
    return selectFeed(this.state)!.meetings
  }

  listReminders() {
    return buildReminderNotifications(this.state, createTestServices().locale)
  }

  /** Returns "title | body" of each notification created at or after `since`. */
  async fetchNotificationTexts(since = '') {
    const notifications = await listNotifications(this.member.http)
    return notifications
      .filter(({ createdAt }) => createdAt >= since)
      .map(({ body, title }) => `${title} | ${body}`)
  }

  /** Reads the household's calendar subscription, as a calendar app would. */
  async fetchSubscribedEvents() {
    const { densUrl } = await ensureCalendarLink(this.member.http, this.member.packId)
    const response = await this.member.http.get(densUrl.slice(densUrl.indexOf('/calendars/')))
    const components = new ICAL.Component(ICAL.parse(response.data)).getAllSubcomponents('vevent')
    return components.map((component) => {
      const { endDate, startDate, summary, uid } = new ICAL.Event(component)
      const [start, end] = [startDate, endDate].map((time) => new Date(String(time)).toISOString())
      return { id: uid, title: summary, start: start!, end: end!, isAllDay: startDate.isDate }
    })
  }

  closeApp() {
    this.opened.closeStore()
  }
}
