import { buildBlocks, buildEvent, buildMeeting, getDateFromToday } from '../../dev/seeding/records'
import { PACK_INPUT, pushDens, pushRecords, type TestApi } from '../../dev/seeding/TestApi'
import { buildCreate } from '../../src/domain/records/changes'
import { convertToTimestamp } from '../../src/domain/time/localTime'
import type { Event } from '../../src/generated/api'
import {
  getButton,
  getField,
  pickDateTime,
  signInFromWelcome,
  startWithoutAccount,
  tapButton,
  tapChip,
  tapTab,
} from '../e2e/support/actions'
import { startNewEvent, toggleCheckbox } from '../e2e/support/calendarActions'
import { test } from '../e2e/support/fixtures'
import { submitSheet } from '../e2e/support/memberActions'
import { captureScreen } from './captureScreen'

const LONG_TEXT =
  'Scouting for Food door-hanger drop-off with the Maple Grove Volunteer Fire Department and the neighborhood pantry'

function buildEveningEvent(dayOffset: number, values: Partial<Event>, nightCount = 0) {
  return buildEvent({
    start: convertToTimestamp(getDateFromToday(dayOffset), '18:30', PACK_INPUT.timeZone),
    end: convertToTimestamp(getDateFromToday(dayOffset + nightCount), '19:30', PACK_INPUT.timeZone),
    ...values,
  })
}

async function createPackCalendar(api: TestApi) {
  const leader = await api.createLeader()
  const workshop = buildEveningEvent(2, {
    type: 'den_meeting',
    title: 'Car Workshop',
    denIds: await pushDens(leader, ['Wolf']),
    familyDetails: 'Bring your car kit and wear clothes that can get paint on them.',
  })
  const events = [
    workshop,
    buildEveningEvent(-3, {
      type: 'den_meeting',
      title: 'Knots Night',
      denIds: await pushDens(leader, ['Bear']),
    }),
    buildEveningEvent(0, {
      type: 'pack_night',
      title: 'Winter Pack Night',
      location: 'School gym',
    }),
    buildEveningEvent(
      7,
      { type: 'campout', title: 'Winter Cabin Trip', location: 'Camp Alder' },
      2,
    ),
    buildEveningEvent(12, {
      title: 'Pinewood Derby',
      location: 'Maple Grove Elementary gym',
      notes: 'Dana has the track key.',
    }),
    buildEveningEvent(12, {
      type: 'other',
      title: LONG_TEXT,
      location: LONG_TEXT,
      denIds: await pushDens(leader, ['Lion', 'Tiger', 'Webelos', 'Arrow of Light']),
    }),
    buildEveningEvent(4, {
      type: 'other',
      title: 'Ice Skating',
      canceledAt: new Date().toISOString(),
    }),
    buildEveningEvent(40, { type: 'pack_night', title: 'Blue and Gold' }),
  ]
  const meeting = buildMeeting({
    eventId: workshop.id,
    publishedAt: new Date().toISOString(),
  })
  const blocks = buildBlocks(meeting, [{ type: 'gathering' }, { minutes: 40 }, { type: 'closing' }])
  await pushRecords(leader, [
    ...events.map((event) => buildCreate('event', event)),
    buildCreate('meeting', meeting),
    buildCreate('meeting', buildMeeting({ title: 'Skit Night', date: getDateFromToday(18) })),
    ...blocks.map((block) => buildCreate('block', block)),
  ])
  return leader
}

test('views', async ({ api, page }) => {
  await signInFromWelcome(page, await createPackCalendar(api))
  await getButton(page, 'Make a plan').waitFor()
  await captureScreen(page, 'calendar-home')
  await tapTab(page, 'Meetings')
  await captureScreen(page, 'calendar-meeting-dens')
  await tapTab(page, 'Calendar')
  await captureScreen(page, 'calendar-month')
  await tapButton(page, 'Next month')
  await captureScreen(page, 'calendar-other-day')
  await tapTab(page, 'List')
  await captureScreen(page, 'calendar-list')
  await tapButton(page, /Skit Night/)
  await tapButton(page, 'Publish')
  await captureScreen(page, 'calendar-publish-offer')
})

test('event detail', async ({ api, page }) => {
  await signInFromWelcome(page, await createPackCalendar(api))
  await tapTab(page, 'Calendar')
  await tapButton(page, /Scouting for Food/)
  await tapButton(page, 'Cancel event')
  await getField(page, 'Reason for families').fill('The roads are icy. We will pick a new date.')
  await captureScreen(page, 'event-cancel')
  await tapButton(page, 'Cancel event')
  await page.getByRole('heading', { name: 'Who knows?' }).waitFor()
  await tapButton(page, 'Share')
  await captureScreen(page, 'event-cancel-share')
  await submitSheet(page, 'Close')
  await tapButton(page, 'Back')
  await page.getByRole('heading', { name: LONG_TEXT }).scrollIntoViewIfNeeded()
  await captureScreen(page, 'event-canceled-long-text')
  await tapButton(page, 'Back')
  await tapButton(page, /Pinewood Derby/)
  await captureScreen(page, 'event-leader')
  await tapButton(page, 'Add to this event…')
  await tapButton(page, /^Meeting plan/)
  await tapButton(page, 'Blank')
  await captureScreen(page, 'event-plan-meeting')
})

test('parent', async ({ api, page }) => {
  const leader = await createPackCalendar(api)
  await signInFromWelcome(page, await api.createParent(leader))
  await tapTab(page, 'Calendar')
  await tapButton(page, /Car Workshop/)
  await captureScreen(page, 'event-parent')
  await tapButton(page, 'Add to a calendar app')
  await captureScreen(page, 'event-share')
  await tapButton(page, 'Cancel')
  await tapButton(page, 'Back')
  await tapButton(page, 'Filter events')
  await captureScreen(page, 'calendar-den-filter')
  await tapButton(page, 'Done')
  await tapButton(page, 'Add to my calendar')
  await getButton(page, 'Copy link').waitFor()
  await captureScreen(page, 'calendar-subscription')
})

test('editor', async ({ page }) => {
  await startWithoutAccount(page)
  await tapTab(page, 'Calendar')
  await captureScreen(page, 'calendar-month-empty')
  await tapTab(page, 'List')
  await captureScreen(page, 'calendar-list-empty')
  await startNewEvent(page, 'Wolf Den', getDateFromToday(4))
  await captureScreen(page, 'event-editor')
  await tapChip(page, 'Monthly')
  await pickDateTime(page, 'End time', '17:00')
  await tapButton(page, 'Review dates')
  await getButton(page, /^Repeat until/).scrollIntoViewIfNeeded()
  await captureScreen(page, 'event-editor-error')
  await pickDateTime(page, 'End time', '19:30')
  await tapButton(page, 'Review dates')
  await captureScreen(page, 'event-repeat-preview')
  await tapButton(page, /^Save \d events$/)
  await tapButton(page, 'Delete event')
  await captureScreen(page, 'event-series-scope')
})

test('filtered and offline', async ({ api, page }) => {
  const leader = await api.createLeader()
  await pushDens(leader, ['Wolf'])
  await pushRecords(leader, [
    buildCreate('event', buildEvent({ denIds: await pushDens(leader, ['Bear']) })),
  ])
  await signInFromWelcome(page, await api.createParent(leader))
  await tapTab(page, 'Calendar')
  await tapTab(page, 'List')
  await tapButton(page, 'Filter events')
  await toggleCheckbox(page, 'Wolf · 2nd grade')
  await tapButton(page, 'Done')
  await page.context().setOffline(true)
  await captureScreen(page, 'calendar-filtered-offline')
})
