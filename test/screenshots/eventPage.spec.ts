import type { Page } from '@playwright/test'

import starterLists from '../../content/packingLists.json'
import { createUnregisteredHousehold } from '../../dev/seeding/households'
import { buildEvent, getDateFromToday } from '../../dev/seeding/records'
import { buildRsvpValues, buildSheet } from '../../dev/seeding/responses'
import { PACK_INPUT, pushRecords, type TestApi } from '../../dev/seeding/TestApi'
import { claimSpot, saveOwnRsvp } from '../../src/api/responses'
import { buildCreate } from '../../src/domain/records/changes'
import { convertToTimestamp } from '../../src/domain/time/localTime'
import {
  getButton,
  getField,
  getText,
  signInFromWelcome,
  tapButton,
  tapChip,
} from '../e2e/support/actions'
import { test } from '../e2e/support/fixtures'
import { captureScreen } from './captureScreen'

function getTimestamp(dayOffset: number, time: string) {
  return convertToTimestamp(getDateFromToday(dayOffset), time, PACK_INPUT.timeZone)
}

async function createPackWithEvents(api: TestApi) {
  const leader = await api.createLeader()
  const parent = await api.createParent(leader)
  const helper = await api.createParent(leader, 'Dana Wu')
  await createUnregisteredHousehold(leader)
  const derby = buildEvent({
    start: getTimestamp(6, '09:00'),
    end: getTimestamp(6, '12:00'),
    location: 'School gym',
    familyDetails: 'Weigh-in closes at 9:30. Cars may weigh up to 5 ounces.',
    replyByDays: 3,
  })
  const campout = buildEvent({
    type: 'campout',
    title: 'Cabin Weekend',
    start: getTimestamp(12, '10:00'),
    end: getTimestamp(13, '11:00'),
    location: 'Camp Alder',
    question: 'Any meal preferences?',
    packingList: starterLists.en.cabin,
  })
  const shifts = [-30, 30, 90].map((startOffsetMinutes) =>
    buildSheet({ eventId: derby.id, item: 'Pit crew', startOffsetMinutes }),
  )
  const dish = buildSheet({ eventId: derby.id, item: 'Main dish', cap: 5, asksContribution: true })
  const otherSheets = [
    buildSheet({ eventId: derby.id, item: 'Judge', startOffsetMinutes: 60 }),
    buildSheet({ eventId: campout.id, item: 'Breakfast crew', startOffsetMinutes: 21 * 60 }),
    buildSheet({ eventId: campout.id, item: 'Bring firewood' }),
  ]
  await pushRecords(leader, [
    ...[derby, campout].map((event) => buildCreate('event', event)),
    ...[...shifts, dish, ...otherSheets].map((sheet) => buildCreate('signupSheet', sheet)),
  ])
  await Promise.all([
    claimSpot(leader.http, shifts[0]!.id),
    claimSpot(helper.http, shifts[0]!.id),
    claimSpot(parent.http, shifts[1]!.id),
    claimSpot(leader.http, dish.id, 'Chili'),
    claimSpot(helper.http, dish.id, 'Baked ziti'),
    saveOwnRsvp(
      parent.http,
      campout.id,
      buildRsvpValues({ scouts: 1, siblingCount: 0, questionAnswer: 'Vegetarian' }),
    ),
  ])
  return { leader, parent }
}

async function openAddOption(page: Page, name: RegExp) {
  await tapButton(page, 'Add to this event…')
  await tapButton(page, name)
}

test("a parent's event page", async ({ api, page }) => {
  await signInFromWelcome(page, (await createPackWithEvents(api)).parent)
  await tapButton(page, /Pinewood Derby/)
  await captureScreen(page, 'event-shifts')
  await tapButton(page, /^Sign up for Judge/)
  await captureScreen(page, 'event-shift-overlap')
  await tapButton(page, 'Cancel')
  await tapButton(page, 'Sign up for Main dish')
  await getField(page, 'What are you bringing?').fill('Tamales')
  await captureScreen(page, 'event-contribution')
  await tapButton(page, 'Sign up')
  await getButton(page, 'Signed up for Main dish').waitFor()
  await getButton(page, 'Message a leader').scrollIntoViewIfNeeded()
  await captureScreen(page, 'event-potluck')
  await tapButton(page, 'Back')
  await tapButton(page, /Cabin Weekend/)
  await page.getByRole('checkbox', { name: 'Pillow' }).click()
  await captureScreen(page, 'event-campout')
  await tapButton(page, /^You're going/)
  await captureScreen(page, 'event-rsvp-question')
  await tapButton(page, 'Save')
  await tapButton(page, 'See the whole list')
  await captureScreen(page, 'event-packing-list')
  await tapButton(page, 'Back')
  await tapButton(page, 'Share this event')
  await captureScreen(page, 'event-share-text')
})

test("a leader's event page", async ({ api, page }) => {
  await signInFromWelcome(page, (await createPackWithEvents(api)).leader)
  await tapButton(page, /Pinewood Derby/)
  await captureScreen(page, 'event-leader-options')
  await tapButton(page, /^Reply by/)
  await captureScreen(page, 'event-reply-by')
  await tapButton(page, 'Save')
  await tapButton(page, 'Add to this event…')
  await captureScreen(page, 'event-add-menu')
  await tapButton(page, /^Question for families/)
  await getField(page, 'Your question').fill('Cheese or pepperoni?')
  await captureScreen(page, 'event-question')
  await tapButton(page, 'Save')
  await openAddOption(page, /^Packing list/)
  await tapButton(page, 'Day trip')
  await captureScreen(page, 'event-packing-editor')
  await tapButton(page, 'Save')
  await openAddOption(page, /^Sign-up sheet/)
  await getField(page, 'What do you need?').fill('Snack bar')
  await tapButton(page, 'Add a time or shifts')
  await tapChip(page, '90 min')
  await captureScreen(page, 'signup-shift-editor')
  await tapButton(page, 'Save and add another')
  await captureScreen(page, 'signup-add-another')
  await tapButton(page, 'Done')
  await getText(page, 'Snack bar').scrollIntoViewIfNeeded()
  await captureScreen(page, 'event-leader-shifts')
  await tapButton(page, 'Print sign-up sheets')
  await captureScreen(page, 'signup-print')
  await tapButton(page, 'Back')
  await tapButton(page, /^Main dish/)
  await tapButton(page, 'Write in a helper')
  await tapChip(page, 'Rosa Ibarra')
  await captureScreen(page, 'signup-write-in')
  await tapButton(page, 'Add helper')
  await getText(page, 'Written in').waitFor()
  await captureScreen(page, 'signup-written-in')
})
