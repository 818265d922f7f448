import { getDateFromToday } from '../../dev/seeding/records'
import { getNotices } from '../../src/api/notices'
import { listNotifications } from '../../src/api/notifications'
import { cancelEvent, pushEvent } from '../support/notifications'
import { getField, getText, signInFromWelcome, tapButton } from './support/actions'
import { expect, test } from './support/fixtures'
import { openSnowDay, SNOW_REASON } from './support/snowDay'

test('a leader cancels the day and reaches every family @snow-day', async ({
  api,
  openPhone,
  page,
}) => {
  const { wolfParent } = await openSnowDay(api, page)

  await tapButton(page, /^Cancel today/)
  await getField(page, 'Reason for families').fill(SNOW_REASON)
  await tapButton(page, 'Cancel 2 events')

  await expect(getText(page, '0 of 3')).toBeVisible()
  await expect(getText(page, /^(Beth Collins|Greg Novak|Rosa Ibarra)$/)).toHaveText([
    'Greg Novak',
    'Beth Collins',
    'Rosa Ibarra',
  ])
  await expect
    .poll(() => listNotifications(wolfParent.http), { timeout: 20_000 })
    .toMatchObject([
      {
        title: 'Canceled: Wolf Den Meeting, Pack Night',
        body: expect.stringContaining(SNOW_REASON),
      },
    ])

  await openPhone(wolfParent)
  await expect(getText(page, '1 saw it in the app')).toBeVisible()

  await tapButton(page, 'Mark told: Greg Novak')
  await tapButton(page, /Rosa Ibarra.*Not on the app/)
  await tapButton(page, 'Mark as told')

  await expect(getText(page, 'Everyone knows')).toBeVisible()
})

test('a cancellation is seen only once it scrolls into view @snow-day', async ({ api, page }) => {
  const leader = await api.createLeader()
  const parent = await api.createParent(leader)
  const events = await Promise.all(
    [2, 3, 4, 5, 6].map((dayCount) => {
      const start = `${getDateFromToday(dayCount)}T15:00:00.000Z`
      return pushEvent(leader, { end: start, start, title: `Hike ${dayCount}` })
    }),
  )
  for (const event of events) {
    await cancelEvent(leader, event)
  }
  await page.setViewportSize({ width: 390, height: 480 })
  async function listSeenEventIds() {
    const { eventNotices } = await getNotices(leader.http, leader.packId)
    // The leader's own household is always listed.
    return eventNotices
      .filter(({ seenHouseholdIds }) => seenHouseholdIds.length > 1)
      .map(({ eventId }) => eventId)
  }

  await signInFromWelcome(page, parent)
  await expect.poll(listSeenEventIds).toContain(events[0]!.id)
  await expect(getText(page, 'Hike 6')).not.toBeInViewport()
  expect(await listSeenEventIds()).not.toContain(events[4]!.id)

  await getText(page, 'Hike 6').evaluate((element) => element.scrollIntoView({ block: 'center' }))

  await expect.poll(listSeenEventIds).toContain(events[4]!.id)
})
