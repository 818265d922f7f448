import {
  buildAwardItem,
  buildBlocks,
  buildEvent,
  buildMeeting,
  buildScout,
  getDateFromToday,
} from '../../dev/seeding/records'
import { buildRsvpValues, buildSheet } from '../../dev/seeding/responses'
import { PACK_INPUT, pushRecords, type TestApi, type TestLeader } from '../../dev/seeding/TestApi'
import { claimSpot, saveOwnRsvp } from '../../src/api/responses'
import { buildCreate } from '../../src/domain/records/changes'
import { convertToTimestamp } from '../../src/domain/time/localTime'
import {
  getButton,
  getField,
  getText,
  signInFromWelcome,
  startWithoutAccount,
  tapButton,
  tapChip,
  tapTab,
} from '../e2e/support/actions'
import { test } from '../e2e/support/fixtures'
import { captureScreen } from './captureScreen'

const LONG_TEXT =
  'Annual Blue and Gold Banquet with the Arrow of Light crossover and a cake auction'
const FAMILY_ANSWERS = {
  'Chris Okafor': 'yes',
  'Priya Nair': 'yes',
  'Dana Wu': 'maybe',
  'Sam Rivera': 'no',
} as const

async function createPackNight(leader: TestLeader) {
  const date = getDateFromToday(1)
  const event = buildEvent({
    type: 'pack_night',
    title: 'January Pack Night',
    start: convertToTimestamp(date, '18:30', PACK_INPUT.timeZone),
    end: convertToTimestamp(date, '19:30', PACK_INPUT.timeZone),
    location: 'School gym',
  })
  const meeting = buildMeeting({ eventId: event.id, publishedAt: new Date().toISOString() })
  const scout = buildScout()
  const blocks = buildBlocks(meeting, [
    { type: 'gathering', title: 'Paper Plane Runway' },
    { type: 'opening', title: 'Flag Opening', minutes: 5 },
    { type: 'ceremony', title: 'Winter Trail Awards', minutes: 20 },
    { type: 'activity', title: 'Snowball Relay', minutes: 25 },
  ])
  await pushRecords(leader, [
    buildCreate('event', event),
    buildCreate('meeting', meeting),
    buildCreate('scout', scout),
    buildCreate('awardItem', buildAwardItem({ meetingId: meeting.id, scoutId: scout.id })),
    ...blocks.map((block) => buildCreate('block', block)),
  ])
  return event
}

async function createAnsweredDerby(api: TestApi, leader: TestLeader) {
  const event = buildEvent({ location: 'School gym', familyDetails: 'Weigh-in closes at 8:45.' })
  const claimedSheets = [
    buildSheet({ eventId: event.id, item: 'Track setup', cap: 4 }),
    buildSheet({ eventId: event.id, item: 'Check-in table', cap: 2 }),
  ]
  const sheets = [...claimedSheets, buildSheet({ eventId: event.id, cap: 3 })]
  await pushRecords(leader, [
    buildCreate('event', event),
    ...sheets.map((sheet) => buildCreate('signupSheet', sheet)),
  ])
  for (const [name, answer] of Object.entries(FAMILY_ANSWERS)) {
    const { http } = await api.createParent(leader, name)
    await saveOwnRsvp(http, event.id, buildRsvpValues({ answer }))
    if (answer === 'yes') {
      await Promise.all(claimedSheets.map(({ id }) => claimSpot(http, id)))
    }
  }
}

test('first use', async ({ page }) => {
  await startWithoutAccount(page)
  await captureScreen(page, 'home-first-use')
})

test('leader headcount', async ({ api, page }) => {
  const leader = await api.createLeader()
  await createPackNight(leader)
  await createAnsweredDerby(api, leader)
  await signInFromWelcome(page, leader)
  await getButton(page, /10 people coming/).waitFor()
  await captureScreen(page, 'home-leader')
  await tapButton(page, /Pinewood Derby/)
  await captureScreen(page, 'event-headcount')
  await tapButton(page, 'Delete event')
  await captureScreen(page, 'event-delete-answered')
  await tapButton(page, 'Keep event')
  await tapButton(page, /^10 coming/)
  await captureScreen(page, 'event-replies')
  await tapTab(page, 'Maybe')
  await tapButton(page, /Dana Wu/)
  await captureScreen(page, 'rsvp-for-household')
})

test('leader sheets', async ({ api, page }) => {
  const leader = await api.createLeader()
  await signInFromWelcome(page, leader)
  await getText(page, 'Get set up').waitFor()
  await captureScreen(page, 'home-new-pack')
  await tapTab(page, 'Pack')
  await tapButton(page, /^Sign-ups/)
  await captureScreen(page, 'signups-empty')
  await createAnsweredDerby(api, leader)
  await captureScreen(page, 'signups-leader')
  await tapButton(page, /Track setup/)
  await captureScreen(page, 'signup-claims')
  await tapButton(page, 'Edit sheet')
  await getField(page, 'Spots').fill('1')
  await tapButton(page, 'Save')
  await captureScreen(page, 'signup-editor')
})

test('parent preview', async ({ api, page }) => {
  const leader = await api.createLeader()
  await signInFromWelcome(page, leader)
  await tapTab(page, 'Pack')
  await tapButton(page, /Preview as a parent/)
  await captureScreen(page, 'parent-preview-empty')
  await createPackNight(leader)
  await getButton(page, 'See the plan').waitFor()
  await captureScreen(page, 'parent-preview')
})

test('parent answers', async ({ api, page }) => {
  const leader = await api.createLeader()
  const parent = await api.createParent(leader)
  const packNight = await createPackNight(leader)
  await createAnsweredDerby(api, leader)
  await saveOwnRsvp(parent.http, packNight.id, buildRsvpValues({ adults: 1, siblingCount: 0 }))
  await signInFromWelcome(page, parent)
  await getText(page, 'Help needed').waitFor()
  await captureScreen(page, 'home-parent')
  await tapButton(page, 'See all')
  await captureScreen(page, 'signups-parent')
  await tapButton(page, 'Back')
  await tapButton(page, 'See the plan')
  await captureScreen(page, 'published-plan-rsvp')
  await tapButton(page, 'Back')
  await tapButton(page, /Pinewood Derby/)
  await tapButton(page, 'Sign up for Snacks')
  await getButton(page, 'Signed up for Snacks').waitFor()
  await captureScreen(page, 'event-parent-signed-up')
  await page.context().setOffline(true)
  await tapChip(page, 'Maybe')
  await tapButton(page, 'Save')
  await captureScreen(page, 'event-parent-offline')
  await tapButton(page, 'Back')
  await getText(page, 'My sign-ups').scrollIntoViewIfNeeded()
  await captureScreen(page, 'home-parent-offline')
})

test('long text', async ({ api, openPhone, page }) => {
  const leader = await api.createLeader()
  const parent = await api.createParent(leader, 'Maximiliana Featherstonehaugh-Cholmondeley')
  const event = buildEvent({ title: LONG_TEXT, location: LONG_TEXT })
  const sheet = buildSheet({ eventId: event.id, item: LONG_TEXT, cap: 99 })
  await pushRecords(leader, [
    buildCreate('event', event),
    buildCreate('event', buildEvent({ canceledAt: new Date().toISOString() })),
    buildCreate('signupSheet', sheet),
  ])
  await claimSpot(parent.http, sheet.id)
  await saveOwnRsvp(parent.http, event.id, buildRsvpValues({ adults: 12, siblingCount: 10 }))
  await signInFromWelcome(page, parent)
  await getText(page, 'My sign-ups').waitFor()
  await captureScreen(page, 'home-parent-long')
  const leaderPage = await openPhone(leader)
  await tapButton(leaderPage, /Open spots/)
  await tapButton(leaderPage, /98 spots left/)
  await captureScreen(leaderPage, 'signup-claims-long')
})
