import { writeFile } from 'node:fs/promises'

import { getCurrentYear } from '../../dev/seeding/dens'
import { buildEventOn, buildNoMeetingDate, buildSchoolYearEvents } from '../../dev/seeding/packYear'
import { buildScout } from '../../dev/seeding/records'
import { pushDens, pushRecords, type TestApi } from '../../dev/seeding/TestApi'
import { listPatternDates } from '../../src/domain/calendar/meetingPattern'
import { findOrdinalDate } from '../../src/domain/calendar/seriesPattern'
import { ENGLISH_RANK_NAMES } from '../../src/domain/dens/ranks'
import { buildCreate } from '../../src/domain/records/changes'
import {
  getButton,
  getField,
  getText,
  pickDateTime,
  signInFromWelcome,
  startWithoutAccount,
  tapButton,
  tapChip,
  tapTab,
} from '../e2e/support/actions'
import { startNewEvent, toggleCheckbox } from '../e2e/support/calendarActions'
import { renderPreviewPdf } from '../e2e/support/campoutActions'
import { test } from '../e2e/support/fixtures'
import { captureScreen } from './captureScreen'

async function createPackYear(api: TestApi, year: number) {
  const leader = await api.createLeader()
  const denIds = await pushDens(leader, Object.values(ENGLISH_RANK_NAMES))
  const denMeetings = denIds.flatMap((denId, index) =>
    listPatternDates(
      {
        frequency: 'monthly',
        ordinals: index % 2 ? ['first', 'third'] : ['second', 'fourth'],
        weekday: index < 3 ? 2 : 4,
      },
      `${year}-09-08`,
      `${year + 1}-05-10`,
    ).map((date) =>
      buildEventOn(date, {
        denIds: [denId],
        location: 'Community hall',
        title: 'Den Meeting',
        type: 'den_meeting',
      }),
    ),
  )
  const events = [...buildSchoolYearEvents(leader.membership.pack, year), ...denMeetings]
  const scouts = denIds.flatMap((denId, index) =>
    Array.from({ length: 5 + index }, () => buildScout({ denId })),
  )
  await pushRecords(leader, [
    ...events.map((event) => buildCreate('event', event)),
    ...scouts.map((scout) => buildCreate('scout', scout)),
    buildCreate(
      'noMeetingDate',
      buildNoMeetingDate(findOrdinalDate(`${year + 1}-01-01`, 'third', 1)),
    ),
    buildCreate(
      'noMeetingDate',
      buildNoMeetingDate(`${year}-12-22`, { endDate: `${year}-12-31`, label: 'Winter break' }),
    ),
  ])
  await api.createParent(leader, 'Beth Collins', { dens: ['Arrow of Light'] })
  await api.createParent(leader, 'Greg Novak', { dens: ['Arrow of Light'] })
  return leader
}

test('a full year', async ({ api, page }, testInfo) => {
  const year = getCurrentYear()
  await page.clock.setSystemTime(`${year + 1}-01-19T12:00:00-06:00`)
  await signInFromWelcome(page, await createPackYear(api, year))
  await tapTab(page, 'Calendar')
  await getButton(page, /No school/).waitFor()
  await captureScreen(page, 'year-month')
  await tapTab(page, 'Year')
  await captureScreen(page, 'year-view')
  await tapButton(page, 'Print the year')
  await toggleCheckbox(page, 'Add the join QR code')
  await captureScreen(page, 'year-print')
  await writeFile(testInfo.outputPath('pack.pdf'), await renderPreviewPdf(page))
  await tapChip(page, 'Wolf')
  await captureScreen(page, 'year-print-den')
  await writeFile(testInfo.outputPath('den.pdf'), await renderPreviewPdf(page))
  await tapButton(page, 'Back')
  await tapButton(page, 'No-meeting dates')
  await captureScreen(page, 'year-no-meeting-dates')
})

test('start next year', async ({ api, page }) => {
  const year = getCurrentYear()
  await page.clock.setSystemTime(`${year + 1}-05-25T12:00:00-05:00`)
  await signInFromWelcome(page, await createPackYear(api, year))
  await getButton(page, /^Start next year/).scrollIntoViewIfNeeded()
  await captureScreen(page, 'year-home-offer')
  await tapButton(page, /^Start next year/)
  await getButton(page, 'Choose families').waitFor()
  await captureScreen(page, 'year-setup')
  await tapButton(page, 'Choose events')
  await captureScreen(page, 'year-setup-events')
  await tapButton(page, 'Done')
  await toggleCheckbox(page, /^Remove 2 families/)
  await tapButton(page, 'Set up next year')
  await captureScreen(page, 'year-setup-removal')
  await tapButton(page, 'Cancel')
  await page.context().setOffline(true)
  await getText(page, /^Removing families/).scrollIntoViewIfNeeded()
  await captureScreen(page, 'year-setup-offline')
})

test('a first year', async ({ page }) => {
  await page.clock.setSystemTime('2026-08-20T12:00:00-05:00')
  await startWithoutAccount(page)
  await tapTab(page, 'Calendar')
  await tapTab(page, 'Year')
  await captureScreen(page, 'year-empty')
  await tapButton(page, 'No-meeting dates')
  await captureScreen(page, 'year-no-meeting-dates-empty')
  await tapButton(page, 'Add dates')
  await pickDateTime(page, 'First day', '2026-09-22')
  await captureScreen(page, 'year-no-meeting-form')
  await tapButton(page, 'Save')
  await tapButton(page, 'Back')
  await tapButton(page, /^Use the starter year/)
  await getField(page, 'Location').fill('School gym')
  await captureScreen(page, 'year-starter')
  await getButton(page, /^Date of Holiday/).scrollIntoViewIfNeeded()
  await captureScreen(page, 'year-starter-events')
  await tapButton(page, /^Add \d+ events$/)

  await startNewEvent(page, 'Wolf Den', '2026-09-15')
  await tapChip(page, 'Weekly')
  await tapChip(page, 'School gym')
  await getText(page, /at the same time/).scrollIntoViewIfNeeded()
  await captureScreen(page, 'year-location-warning')
  await tapButton(page, 'Review dates')
  await captureScreen(page, 'year-repeat-warnings')
  await tapButton(page, /^Save \d+ events$/)
  await tapButton(page, 'Edit event')
  await pickDateTime(page, 'Date', '2026-09-17')
  await tapButton(page, 'Save')
  await captureScreen(page, 'year-series-preview')
  await tapButton(page, /^This and following/)
  await tapButton(page, 'Duplicate')
  await captureScreen(page, 'year-duplicate')
})
