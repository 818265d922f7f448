import { readFile } from 'node:fs/promises'

import { buildEvent, buildMeeting, getDateFromToday } from '../../dev/seeding/records'
import { pushDens, pushRecords } from '../../dev/seeding/TestApi'
import { buildCreate } from '../../src/domain/records/changes'
import { formatDate } from '../../src/domain/time/formatting'
import { addDays } from '../../src/domain/time/localTime'
import {
  getButton,
  getField,
  getText,
  pickDateTime,
  readShareSheet,
  signInFromWelcome,
  startWithoutAccount,
  tapButton,
  tapChip,
  tapTab,
} from './support/actions'
import { startNewEvent, toggleCheckbox } from './support/calendarActions'
import { expect, test } from './support/fixtures'
import { submitSheet } from './support/memberActions'

const EVENT_DATE = getDateFromToday(7)

test.describe('without an account', () => {
  test.beforeEach(async ({ page }) => {
    await startWithoutAccount(page)
    await startNewEvent(page, 'Knot Night', EVENT_DATE)
  })

  test('an end before the start gets a message', async ({ page }) => {
    await pickDateTime(page, 'End time', '17:00')
    await tapButton(page, 'Save')

    await expect(getText(page, "The event can't end before it starts.").last()).toBeInViewport()
  })

  test('closing the editor asks before discarding user text', async ({ page }) => {
    await tapButton(page, 'Close')
    await tapButton(page, 'Keep editing')

    await expect(getField(page, 'Title')).toHaveValue('Knot Night')
  })

  test('a series is previewed, then edited and deleted from one event onward', async ({ page }) => {
    const rows = getButton(page, /Knot Night/)

    await test.step('an unchecked date is not created', async () => {
      await tapChip(page, 'Weekly')
      await pickDateTime(page, 'Repeat until', addDays(EVENT_DATE, 21))
      await tapButton(page, 'Review dates')
      await toggleCheckbox(page, formatDate(addDays(EVENT_DATE, 7), 'full'))
      await tapButton(page, 'Save 3 events')
      await tapButton(page, 'Back')
      await expect(rows).toHaveCount(3)
    })

    await test.step('an edit reaches the following events', async () => {
      await rows.nth(1).click()
      await tapButton(page, 'Edit event')
      await pickDateTime(page, 'Start time', '19:00')
      await tapButton(page, 'Save')
      await tapButton(page, /^This and following/)
      await tapButton(page, 'Back')
      await expect(rows).toHaveText([/6:30 PM/, /7:00 PM/, /7:00 PM/])
    })

    await test.step('a delete reaches the following events, and can be undone', async () => {
      await rows.nth(1).click()
      await tapButton(page, 'Delete event')
      await tapButton(page, /^This and following/)
      await expect(rows).toHaveCount(1)
      await tapButton(page, 'Undo')
      await expect(rows).toHaveCount(3)
    })
  })

  test('a duplicate is a second event', async ({ page }) => {
    await tapButton(page, 'Save')
    await tapButton(page, 'Duplicate')
    await tapButton(page, 'Save')
    await tapButton(page, 'Back')
    await tapButton(page, 'Back')

    await expect(getButton(page, /Knot Night/)).toHaveCount(2)
  })

  test('moving a planned meeting moves its event', async ({ page }) => {
    await tapChip(page, 'Den meeting')
    await tapButton(page, 'Save')
    await tapButton(page, 'Plan this meeting')
    await tapButton(page, /^Pack Night/)

    await tapButton(page, /^Knot Night.*Whole pack/)
    await pickDateTime(page, 'Start time', '19:15')
    await tapButton(page, 'Save')
    await tapButton(page, 'Back')

    await expect(getText(page, /7:15–\u20608:15\sPM$/)).toBeVisible()
  })

  test("a meeting created on an event's date can be its plan", async ({ page }) => {
    await toggleCheckbox(page, 'Wolf · 2nd grade')
    await tapButton(page, 'Save')
    await tapButton(page, 'Back')

    await tapTab(page, 'Meetings')
    await tapButton(page, 'Blank')
    await pickDateTime(page, 'Date', EVENT_DATE)
    await toggleCheckbox(page, /^Knot Night/)
    await tapButton(page, 'Create meeting')

    await expect(getButton(page, /^Knot Night.*6:30 PM · Wolf/)).toBeVisible()
  })

  test('an event is shared as a calendar file', async ({ page }) => {
    await tapButton(page, 'Save')
    await tapButton(page, 'Add to a calendar app')
    const downloadPromise = page.waitForEvent('download')
    await tapButton(page, 'Share calendar file')

    const download = await downloadPromise
    expect(await readFile(await download.path(), 'utf8')).toContain('SUMMARY:Knot Night')
  })
})

test('a parent filters the calendar by den', async ({ api, page }) => {
  const leader = await api.createLeader()
  await pushRecords(leader, [
    buildCreate(
      'event',
      buildEvent({ denIds: await pushDens(leader, ['Wolf']), title: 'Wolf Hike' }),
    ),
    buildCreate(
      'event',
      buildEvent({ denIds: await pushDens(leader, ['Bear']), title: 'Bear Hike' }),
    ),
  ])
  await signInFromWelcome(page, await api.createParent(leader))
  await tapTab(page, 'Calendar')
  await expect(getButton(page, /Hike/)).toHaveCount(2)

  await tapButton(page, 'Filter events')
  await toggleCheckbox(page, 'Wolf · 2nd grade')
  await tapButton(page, 'Done')

  await expect(getButton(page, /Hike/)).toHaveText([/Wolf Hike/])
})

test('a cancellation reaches the share sheet and a parent, until it is undone', async ({
  api,
  openPhone,
  page,
}) => {
  const leader = await api.createLeader()
  await pushRecords(leader, [buildCreate('event', buildEvent())])
  await signInFromWelcome(page, await api.createParent(leader))
  await tapTab(page, 'Calendar')
  await tapButton(page, /Pinewood Derby/)
  const leaderPage = await openPhone(leader)
  await tapButton(leaderPage, /Pinewood Derby/)

  await tapButton(leaderPage, 'Cancel event')
  await getField(leaderPage, 'Reason for families').fill('The gym flooded.')
  await tapButton(leaderPage, 'Cancel event')
  await expect(getText(leaderPage, 'Pinewood Derby is canceled')).toBeVisible()
  await tapButton(leaderPage, 'Share')
  await tapButton(leaderPage.getByRole('dialog', { name: 'Get the word out' }), 'Share')

  expect(await readShareSheet(leaderPage)).toMatch(
    /^Canceled: Pinewood Derby\n.+\nThe gym flooded\.$/,
  )
  await expect(page.getByRole('alert')).toContainText('The gym flooded.')
  await submitSheet(leaderPage, 'Close')
  await tapButton(leaderPage, 'Back')
  await tapButton(leaderPage, 'Undo cancellation')
  await expect(page.getByRole('alert')).toBeHidden()
})

test("publishing adds a meeting to a parent's subscription", async ({ api, openPhone, page }) => {
  const leader = await api.createLeader()
  await pushRecords(leader, [buildCreate('meeting', buildMeeting())])
  const leaderPage = await openPhone(leader)
  await tapButton(leaderPage, /January Pack Night/)
  await tapButton(leaderPage, 'Publish')
  await tapButton(leaderPage, 'Publish to families')

  await signInFromWelcome(page, await api.createParent(leader))
  await tapTab(page, 'Calendar')
  await expect(getButton(page, /January Pack Night/)).toBeVisible()
  await tapButton(page, 'Add to my calendar')

  const response = await page.request.get(await getText(page, /pack\.ics$/).innerText())
  expect(await response.text()).toContain('SUMMARY:January Pack Night')
})

test("the Meetings list filters by the event's den", async ({ api, page }) => {
  const leader = await api.createLeader()
  const event = buildEvent({ denIds: await pushDens(leader, ['Wolf']) })
  await pushRecords(leader, [
    buildCreate('event', event),
    buildCreate('meeting', buildMeeting({ eventId: event.id, title: 'Wolf Night' })),
    buildCreate('meeting', buildMeeting()),
  ])
  await signInFromWelcome(page, leader)
  await tapTab(page, 'Meetings')

  await tapChip(page, 'Wolf')

  await expect(getButton(page, /Night/)).toHaveText([/Wolf Night/])
})

test('the month grid changes by swipe, and returns to today', async ({ page }) => {
  await startWithoutAccount(page)
  await tapTab(page, 'Calendar')
  const selectedToday = getButton(page, /Today, Selected$/)

  await getButton(page, /^Friday/)
    .nth(1)
    .hover()
  await page.mouse.down()
  const { height, y } = (await getButton(page, /^Friday/)
    .nth(1)
    .boundingBox())!
  await page.mouse.move(60, y + height / 2, { steps: 10 })
  await page.mouse.up()
  await expect(getButton(page, / 1, Selected$/)).toBeVisible()

  await tapButton(page, 'Today')
  await expect(selectedToday).toBeVisible()
})

test('the list filters past events by type', async ({ api, page }) => {
  const leader = await api.createLeader()
  const start = `${getDateFromToday(-7)}T15:00:00.000Z`
  await pushRecords(leader, [
    buildCreate('event', buildEvent({ start, end: start, title: 'Fall Derby' })),
    buildCreate('event', buildEvent({ start, end: start, title: 'Fall Camp', type: 'campout' })),
  ])
  await signInFromWelcome(page, leader)
  await tapTab(page, 'Calendar')
  await tapTab(page, 'List')
  await tapButton(page, 'Past events')

  await tapButton(page, 'Filter events')
  await toggleCheckbox(page, 'Campout')
  await tapButton(page, 'Done')

  await expect(getButton(page, /Fall/)).toHaveText([/Fall Camp/])
})
