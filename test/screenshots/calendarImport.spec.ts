import { DAY_MS } from '../../src/domain/time/localTime'
import {
  getButton,
  getText,
  restartApp,
  signInFromWelcome,
  startWithoutAccount,
  tapButton,
  tapTab,
} from '../e2e/support/actions'
import { test } from '../e2e/support/fixtures'
import {
  chooseCalendarFile,
  formatPackCalendar,
  formatUpcomingEvent,
  openImport,
  serveFeed,
  submitFeedLink,
} from '../e2e/support/importActions'
import { formatEvent } from '../support/calendars'
import { captureScreen } from './captureScreen'

const DEN_MEETINGS = formatUpcomingEvent('Wolf Den', 3, '1800', 'RRULE:FREQ=WEEKLY;COUNT=38')

test('choosing a calendar', async ({ page }) => {
  await startWithoutAccount(page)
  await openImport(page)
  await tapButton(page, 'Import from link')
  await captureScreen(page, 'import-start')
  await tapButton(page, 'Scoutbook')
  await captureScreen(page, 'import-help')
  await tapButton(page, 'Done')
  await serveFeed(page, undefined)
  await submitFeedLink(page)
  await captureScreen(page, 'import-loading')
  await serveFeed(page, '<html></html>')
  await tapButton(page, /^(Cancel|Try another link)$/)
  await submitFeedLink(page)
  await getButton(page, 'Try another link').waitFor()
  await captureScreen(page, 'import-error')
  await chooseCalendarFile(page, formatPackCalendar())
  await captureScreen(page, 'import-no-events')
})

test('refreshing a link', async ({ page }) => {
  await startWithoutAccount(page)
  await openImport(page)
  await serveFeed(
    page,
    formatPackCalendar(
      DEN_MEETINGS,
      formatUpcomingEvent('Pinewood Derby', 22, '1000'),
      formatUpcomingEvent('Ice Skating', 29, '1400'),
    ),
  )
  await submitFeedLink(page)
  await tapButton(page, 'Apply 40 changes')
  await serveFeed(
    page,
    formatPackCalendar(
      DEN_MEETINGS,
      formatUpcomingEvent('Pinewood Derby', 22, '0900'),
      formatUpcomingEvent('Food Drive', 64, '0900'),
      formatUpcomingEvent('Spring Family Campout', 106, '1000', 'LOCATION:Camp Alder'),
    ),
  )
  await page.clock.setSystemTime(Date.now() + 2 * DAY_MS)
  await restartApp(page)
  await getButton(page, /4 changes to review/).scrollIntoViewIfNeeded()
  await captureScreen(page, 'import-home-banner')
  await openImport(page)
  await captureScreen(page, 'import-sources')
  await tapButton(page, 'Refresh Pack 214 calendar')
  await getButton(page, 'Apply 3 changes').waitFor()
  await captureScreen(page, 'import-review')
  await tapButton(page, 'Apply 3 changes')
  await tapTab(page, 'Pack')
  await tapButton(page, 'Create a pack')
  await tapButton(page, /Families will see/)
  await captureScreen(page, 'upload-events')
})

test('a first import into a pack', async ({ api, page }) => {
  const longText = 'Blue and Gold Banquet with the Arrow of Light crossover '.repeat(4)
  await signInFromWelcome(page, await api.createLeader())
  await openImport(page)
  await chooseCalendarFile(
    page,
    formatPackCalendar(
      formatUpcomingEvent(longText, 2, '1800', `LOCATION:${longText}`),
      formatUpcomingEvent('Dentist', 1, '0800', 'CLASS:PRIVATE'),
      formatEvent('SUMMARY:Summer Picnic', 'DTSTART:TBD'),
      DEN_MEETINGS,
    ),
  )
  await getText(page, 'Review import').waitFor()
  await captureScreen(page, 'import-review-pack')
  await page.context().setOffline(true)
  await captureScreen(page, 'import-review-offline')
})

test("a second den's file, a cancellation and a return", async ({ page }) => {
  const derby = formatUpcomingEvent('Pinewood Derby', 22, '1000')
  const skating = formatUpcomingEvent('Ice Skating', 29, '1400')
  const cancelEvent = (event: string) => event.replace('DURATION', 'STATUS:CANCELLED\r\nDURATION')
  async function previewEvents(...events: string[]) {
    await openImport(page)
    await chooseCalendarFile(page, formatPackCalendar(...events))
  }

  await startWithoutAccount(page)
  await previewEvents(derby, skating)
  await page.getByRole('checkbox', { name: 'Wolf' }).click()
  await tapButton(page, 'Apply 2 changes')
  await previewEvents(derby, cancelEvent(skating))
  await tapButton(page, 'Apply 1 change')
  await previewEvents(cancelEvent(derby), skating)
  await getText(page, 'Back in this calendar').waitFor()
  await getText(page, '1 change applied').waitFor({ state: 'hidden' })
  await captureScreen(page, 'import-review-status')
  await tapButton(page, 'Close')
  await previewEvents(derby, formatUpcomingEvent('Bear Den', 5, '1800'))
  await getText(page, 'Which calendar is this?').waitFor()
  await captureScreen(page, 'import-question')
  await tapButton(page, /^A different calendar/)
  await getText(page, 'Who is this calendar for?').waitFor()
})
