import { buildScout } from '../../dev/seeding/records'
import { pushRecords } from '../../dev/seeding/TestApi'
import { rateLibraryItem, withdrawLibraryItem } from '../../src/api/library'
import { BUILT_IN_ITEMS } from '../../src/domain/library/builtInItems'
import { buildCreate } from '../../src/domain/records/changes'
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
import {
  getListing,
  openLibraryItem,
  searchLibraryTab,
  writeCeremony,
} from '../e2e/support/libraryActions'
import { createMeetingFromTemplate } from '../e2e/support/meetingActions'
import { shareTestItem } from '../support/libraryItems'
import { captureScreen } from './captureScreen'

const LONG_TEXT = 'The Very Long Annual Cardboard Castle Siege and Marshmallow Catapult Tournament '

test('a plan that lasts many hours', async ({ page }) => {
  await startWithoutAccount(page)
  await openLibraryItem(page, 'Meeting plans', 'The Patrol Campout')
  await getText(page, '20 hr 30 min').waitFor()
  await captureScreen(page, 'library-long-plan')
})

test('browsing', async ({ api, page }) => {
  const leader = await api.createLeader()
  for (const { id } of BUILT_IN_ITEMS.filter(({ title }) => /^(Color|Snowball)/.test(title))) {
    await rateLibraryItem(leader.http, id, 4)
  }
  await signInFromWelcome(page, leader)
  await searchLibraryTab(page, 'Activities', '')
  await captureScreen(page, 'library')
  await openLibraryItem(page, 'Ceremonies', 'Color Guard Opening')
  await captureScreen(page, 'library-item')
  await tapChip(page, '5 stars')
  await captureScreen(page, 'library-item-rating')
  await tapButton(page, 'Back')
  await tapChip(page, 'Thanks')
  await getText(page, 'No results').waitFor()
  await captureScreen(page, 'library-no-results')
  await openLibraryItem(page, 'Meeting plans', 'Wolf Den')
  await captureScreen(page, 'library-plan')
})

test('writing', async ({ api, page }) => {
  const leader = await api.createLeader()
  await pushRecords(leader, [buildCreate('scout', buildScout())])
  await signInFromWelcome(page, leader)
  await writeCeremony(page, 'Lantern Opening', '(Lights down.)\nCUBMASTER: Ava, light the lantern.')
  await captureScreen(page, 'library-own-item')
  await tapButton(page, 'Share my item')
  await captureScreen(page, 'library-share-preview')
  await tapButton(page, 'Edit')
  await captureScreen(page, 'library-form')
})

test('in a meeting', async ({ page }) => {
  await startWithoutAccount(page)
  await createMeetingFromTemplate(page)
  await tapButton(page, 'Add a block')
  await tapButton(page, 'From library')
  await captureScreen(page, 'library-picker')
  await getListing(page, 'Cup Towers').click()
  await tapButton(page, 'Add block')
  await tapButton(page, 'More actions')
  await tapButton(page, /^Share as a plan/)
  await getField(page, /^Block 2/).scrollIntoViewIfNeeded()
  await captureScreen(page, 'library-plan-form')
  await tapButton(page, 'Preview')
  await tapButton(page, 'Close')
  await tapButton(page, 'Copy to my meeting')
  await captureScreen(page, 'library-copy')
  await tapButton(page, 'Close')
  await tapButton(page, 'Back')
  await tapButton(page, 'More actions')
  await tapButton(page, 'Mark as done')
  await captureScreen(page, 'library-summary-ratings')
})

test('long text and moderation', async ({ api, page }) => {
  await shareTestItem(await api.createAdult('Maximiliana Featherstonehaugh-Cholmondeley'), {
    kind: 'runbook',
    title: LONG_TEXT.repeat(2).slice(0, 120),
    summary: LONG_TEXT.repeat(3),
    supplies: ['x'.repeat(90)],
  })
  await signInFromWelcome(page, await api.createLeader())
  await searchLibraryTab(page, 'Runbooks', 'castle')
  await getListing(page, 'Cardboard Castle').waitFor()
  await captureScreen(page, 'library-long-text')
  await getListing(page, 'Cardboard Castle').click()
  await captureScreen(page, 'library-item-long-text')
  await tapButton(page, 'More actions')
  await tapButton(page, 'Report this item')
  await tapChip(page, 'Spam')
  await captureScreen(page, 'library-report')
  await tapButton(page, 'Send report')
  await tapButton(page, 'More actions')
  await tapButton(page, 'Hide this author')
  await tapButton(page, 'Hide author')
  await tapButton(page, '1 hidden author')
  await captureScreen(page, 'library-hidden-authors')
})

test('loading, errors and offline', async ({ api, context, page }) => {
  const author = await api.createAdult()
  const { id, title } = await shareTestItem(author)
  await startWithoutAccount(page)
  await searchLibraryTab(page, 'Activities', title)
  await getListing(page, title).waitFor()
  await page.route('**/library/items**', (route) => route.fulfill({ status: 500 }))
  await getListing(page, title).click()
  await getText(page, "Couldn't open this item").waitFor()
  await captureScreen(page, 'library-item-error')
  await page.unrouteAll()
  await withdrawLibraryItem(author.http, id)
  await tapButton(page, 'Try again')
  await getText(page, 'This item is no longer shared').waitFor()
  await captureScreen(page, 'library-item-missing')
  await tapButton(page, 'Go back')

  const response = Promise.withResolvers<{ status: number }>()
  await page.route('**/library/items**', async (route) => route.fulfill(await response.promise))
  await tapTab(page, 'Meeting plans')
  await captureScreen(page, 'library-loading')
  response.resolve({ status: 500 })
  await getText(page, /^Couldn't load shared items/).waitFor()
  await captureScreen(page, 'library-error')
  await context.setOffline(true)
  await tapButton(page, 'Clear')
  await captureScreen(page, 'library-offline')
})

test('adventure plans', async ({ page }) => {
  await startWithoutAccount(page)
  await tapTab(page, 'Library')
  await getField(page, 'Search').fill('council fire')
  await captureScreen(page, 'library-all-tabs')
  await tapButton(page, /^Council Fire: Box Town/)
  await tapButton(page, /^Fold the Flag/)
  await page.getByRole('img', { name: /^Fold the flag/ }).scrollIntoViewIfNeeded()
  await captureScreen(page, 'library-diagram')
  await getButton(page, 'Official requirements').scrollIntoViewIfNeeded()
  await captureScreen(page, 'library-requirements')
})
