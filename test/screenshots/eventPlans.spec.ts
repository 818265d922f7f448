import {
  buildBlocks,
  buildEvent,
  buildMeeting,
  buildPublishedMeeting,
} from '../../dev/seeding/records'
import { pushRecords } from '../../dev/seeding/TestApi'
import { buildCreate } from '../../src/domain/records/changes'
import type { Meeting } from '../../src/generated/api'
import {
  getButton,
  pickDateTime,
  signInFromWelcome,
  tapButton,
  tapTab,
} from '../e2e/support/actions'
import { toggleCheckbox } from '../e2e/support/calendarActions'
import { openPackTrip } from '../e2e/support/campoutActions'
import { test } from '../e2e/support/fixtures'
import { buildTrip } from '../support/campouts'
import { captureScreen } from './captureScreen'

function buildBlockCreates(meeting: Meeting) {
  return buildBlocks(meeting, [
    { type: 'opening', title: 'Flag Opening', minutes: 5 },
    { type: 'activity', title: 'Songs and Skits', minutes: 35 },
    { type: 'closing', title: 'Closing Circle', minutes: 5 },
  ]).map((block) => buildCreate('block', block))
}

test('a published meeting and its event', async ({ api, page }) => {
  const leader = await api.createLeader()
  const { changes, meeting } = buildPublishedMeeting()
  await pushRecords(leader, [...changes, ...buildBlockCreates(meeting)])
  await signInFromWelcome(page, leader)
  await tapTab(page, 'Calendar')
  await tapButton(page, /January Pack Night/)
  await tapButton(page, /January Pack Night.*Published/)
  await tapButton(page, /^January Pack Night/)
  await captureScreen(page, 'meeting-details-published')
  await tapButton(page, 'Save')
  await tapButton(page, 'More actions')
  await tapButton(page, 'Delete meeting')
  await captureScreen(page, 'meeting-delete-published')
  await tapButton(page, /^Cancel the meeting/)
  await tapButton(page, 'Keep event')
  await tapButton(page, 'Back')
  await tapButton(page, 'Edit event')
  await pickDateTime(page, 'End time', '19:00')
  await captureScreen(page, 'event-editor-end-extended')
})

test('publishing on a day that has an event', async ({ api, page }) => {
  const leader = await api.createLeader()
  const meeting = buildMeeting({ title: 'Derby Awards' })
  await pushRecords(leader, [
    buildCreate('event', buildEvent()),
    buildCreate('meeting', meeting),
    ...buildBlockCreates(meeting),
  ])
  await signInFromWelcome(page, leader)
  await tapButton(page, /Derby Awards/)
  await tapButton(page, 'Publish')
  await captureScreen(page, 'publish-new-event')
  await toggleCheckbox(page, /Pinewood Derby/)
  await captureScreen(page, 'publish-existing-event')
})

test('an event with several plans', async ({ api, openPhone, page }) => {
  const leader = await api.createLeader()
  const { event } = buildTrip(0)
  const plans = [
    { startOffsetMinutes: 600, title: 'Campfire' },
    { startOffsetMinutes: 1410, title: 'Sunday Morning Flag Ceremony and Awards' },
  ].map((values) => buildMeeting({ ...values, eventId: event.id, publishedAt: event.start }))
  await pushRecords(leader, [
    buildCreate('event', event),
    ...plans.flatMap((plan) => [buildCreate('meeting', plan), ...buildBlockCreates(plan)]),
  ])
  await signInFromWelcome(page, await api.createParent(leader))
  await getButton(page, 'See 2 plans').waitFor()
  await captureScreen(page, 'parent-home-several-plans')
  await tapButton(page, 'See 2 plans')
  await captureScreen(page, 'event-family-several-plans')
  await tapButton(page, /Campfire/)
  await captureScreen(page, 'published-plan-within-event')

  const leaderPage = await openPhone(leader)
  await tapTab(leaderPage, 'Calendar')
  await tapButton(leaderPage, /Winter Cabin Trip/)
  await getButton(leaderPage, /Sunday Morning/).scrollIntoViewIfNeeded()
  await captureScreen(leaderPage, 'event-several-plans')
})

test('an outdated tour plan', async ({ api, page }) => {
  const trip = buildTrip(3)
  const campout = {
    ...trip.campout,
    baseDestination: 'Camp Oak',
    destination: 'Camp Oak, north gate',
  }
  await openPackTrip(api, page, { ...trip, campout })
  await tapTab(page, 'Tour plan')
  await captureScreen(page, 'tour-plan-outdated')
  await tapButton(page, 'Print packet')
  await captureScreen(page, 'packet-outdated')
  await tapButton(page, 'Review')
  await captureScreen(page, 'tour-plan-review')
})
