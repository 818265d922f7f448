import type { Page } from '@playwright/test'

import { getDateFromToday } from '../../../dev/seeding/records'
import { formatCalendar, formatEvent } from '../../support/calendars'
import { getField, tapButton, tapTab } from './actions'

const FEED_URL = 'https://pack.example/feed'

export function formatUpcomingEvent(title: string, days: number, time: string, ...lines: string[]) {
  const start = `DTSTART:${getDateFromToday(days).replaceAll('-', '')}T${time}00`
  return formatEvent(`UID:${title}`, `SUMMARY:${title}`, start, 'DURATION:PT1H', ...lines)
}

export function formatPackCalendar(...events: string[]) {
  return formatCalendar('X-WR-CALNAME:Pack 214 calendar', ...events)
}

/** Responds to the feed's link with `body`, or never if it is undefined. Returns the requests' headers. */
export async function serveFeed(page: Page, body: string | undefined) {
  const requestHeaders: Record<string, string>[] = []
  await page.route(FEED_URL, async (route) => {
    requestHeaders.push(await route.request().allHeaders())
    if (body !== undefined) {
      await route.fulfill({ body, headers: { 'access-control-allow-origin': '*' } })
    }
  })
  return requestHeaders
}

export async function openImport(page: Page) {
  await tapTab(page, 'Calendar')
  await tapButton(page, 'Import a calendar')
}

export async function submitFeedLink(page: Page) {
  await getField(page, 'Subscription link').fill(FEED_URL.replace('https', 'webcal'))
  await tapButton(page, 'Import from link')
}

export async function chooseCalendarFile(page: Page, text: string) {
  const chooser = page.waitForEvent('filechooser')
  await tapButton(page, 'Choose a file')
  await (
    await chooser
  ).setFiles({ name: 'pack.ics', mimeType: 'text/calendar', buffer: Buffer.from(text) })
}
