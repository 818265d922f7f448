import type { Page } from '@playwright/test'

import { buildAwardItem, buildBlocks, buildMeeting, buildScout } from '../../dev/seeding/records'
import { pushRecords, type TestApi } from '../../dev/seeding/TestApi'
import { getLibraryItem, getLibraryOverview } from '../../src/api/library'
import { buildCreate } from '../../src/domain/records/changes'
import { createUniqueTitle, shareTestItem } from '../support/libraryItems'
import {
  completeAgeGate,
  completeSignIn,
  getButton,
  getField,
  getText,
  restartApp,
  signInFromWelcome,
  startWithoutAccount,
  tapButton,
  tapChip,
  tapTab,
} from './support/actions'
import { expect, test } from './support/fixtures'
import {
  getListing,
  openLibraryItem,
  searchLibraryTab,
  writeCeremony,
} from './support/libraryActions'
import { createBlankMeeting, createMeetingFromTemplate } from './support/meetingActions'

const PRIVATE_MARKER = 'Zzprivate'

/** Previews a plan made from a meeting whose first block is titled with a scout's name. */
async function previewPlan(api: TestApi, page: Page) {
  const author = await api.createLeader()
  const meeting = buildMeeting({
    title: createUniqueTitle('Rocket Night'),
    notes: PRIVATE_MARKER,
  })
  const scout = buildScout({ firstName: PRIVATE_MARKER })
  const blocks = buildBlocks(meeting, [
    { title: `Flags with ${PRIVATE_MARKER}`, notes: PRIVATE_MARKER },
    { title: 'Launch', presenter: PRIVATE_MARKER },
  ])
  await pushRecords(author, [
    buildCreate('meeting', meeting),
    buildCreate('scout', scout),
    buildCreate('awardItem', buildAwardItem({ meetingId: meeting.id, scoutId: scout.id })),
    ...blocks.map((block) => buildCreate('block', block)),
  ])
  await signInFromWelcome(page, author)
  await tapButton(page, /Rocket Night/)
  await tapButton(page, 'More actions')
  await tapButton(page, /^Share as a plan/)
  await getField(page, 'Instructions for block 2').fill('Count down from ten.')
  await tapButton(page, 'Preview')
  return meeting
}

async function removeRosterName(page: Page) {
  await tapButton(page, 'Edit')
  await getField(page, /^Block 1/).fill('Flags')
  await tapButton(page, 'Save')
}

test.describe('a shared plan', { tag: '@shared-plan' }, () => {
  test('cannot contain a roster name', async ({ api, page }) => {
    await previewPlan(api, page)

    await expect(getButton(page, 'Share to the library')).toBeDisabled()
  })

  test('is sent without presenters, notes, scouts, awards or its date', async ({ api, page }) => {
    const meeting = await previewPlan(api, page)
    await removeRosterName(page)
    const request = page.waitForRequest((entry) => entry.method() === 'PUT')

    await tapButton(page, 'Share to the library')

    const privatePattern = new RegExp(`${PRIVATE_MARKER}|${meeting.date}|Paws on the Path`)
    expect((await request).postData()).not.toMatch(privatePattern)
  })

  test('is copied by another pack with its instructions', async ({ api, openPhone, page }) => {
    const meeting = await previewPlan(api, page)
    await removeRosterName(page)
    await tapButton(page, 'Share to the library')
    await getText(page, /Shared\sby\syou/).waitFor()
    const readerPage = await openPhone(await api.createLeader('Chris Okafor'))
    await openLibraryItem(readerPage, 'Meeting plans', meeting.title)

    await tapButton(readerPage, 'Copy to my meeting')
    await tapButton(readerPage, 'Create meeting')

    await expect(getButton(readerPage, /^(Flags|Launch)/)).toContainText(['Flags', 'Launch'])
    await tapButton(readerPage, /^Launch/)
    await tapButton(readerPage, 'Edit')
    await expect(getField(readerPage, 'Notes')).toHaveValue('Count down from ten.')
  })
})

test("a rating updates the item's average and count", async ({ api, page }) => {
  const title = createUniqueTitle()
  await shareTestItem(await api.createAdult(), { title })
  await signInFromWelcome(page, await api.createLeader())
  await openLibraryItem(page, 'Activities', title)

  await tapChip(page, '4 stars')

  await expect(getText(page, /^(4\.0|1 rating)$/)).toHaveText(['4.0', '1 rating'])
})

test(
  'a fresh install with no network adds a ceremony to a meeting and looks up lightning',
  { tag: '@offline-library' },
  async ({ context, page }) => {
    await page.goto('/')
    await context.setOffline(true)
    await tapButton(page, 'Use without account')
    await createBlankMeeting(page)
    await tapButton(page, 'Back')

    await openLibraryItem(page, 'Ceremonies', 'Color Guard Opening')
    await tapButton(page, 'Copy to my meeting')
    await tapButton(page, /Pack Night/)
    await tapButton(page, 'Back')
    await tapTab(page, 'Meetings')
    await tapButton(page, /Pack Night/)
    await tapButton(page, /^Color Guard Opening/)
    await tapButton(page, 'Edit')
    await expect(getField(page, 'Notes')).toHaveValue(/CALLER: Color guard, halt/)
    await tapButton(page, 'Save')
    await tapButton(page, 'Back')

    await tapTab(page, 'Home')
    await tapButton(page, 'Safety')
    await getField(page, 'Search').fill('lightning')
    await tapButton(page, /^Lightning/)
    await expect(getText(page, /30 minutes after the last thunder/)).toBeVisible()
  },
)

test('markup in a shared item shows as text', async ({ api, page }) => {
  const body = '<b>Bold</b> &amp; **stars** {{name}}'
  const { title } = await shareTestItem(await api.createAdult(), { body })
  await startWithoutAccount(page)

  await openLibraryItem(page, 'Activities', title)

  await expect(getText(page, body)).toBeVisible()
})

test('an opened item is listed and readable offline', async ({ api, context, page }) => {
  const { body, title } = await shareTestItem(await api.createAdult())
  await startWithoutAccount(page)
  await openLibraryItem(page, 'Activities', title)
  await expect(getText(page, body)).toBeVisible()
  await restartApp(page)
  await context.setOffline(true)

  await openLibraryItem(page, 'Activities', title)

  await expect(getText(page, body)).toBeVisible()
})

test('scrolling loads the next page', async ({ api, page }) => {
  const author = await api.createAdult()
  const title = createUniqueTitle()
  await shareTestItem(author, { title: `${title} oldest` })
  await Promise.all(Array.from({ length: 20 }, () => shareTestItem(author, { title })))
  await startWithoutAccount(page)
  await searchLibraryTab(page, 'Activities', title)

  await expect(async () => {
    await getListing(page, title).last().scrollIntoViewIfNeeded()
    expect(await getListing(page, `${title} oldest`).count()).toBe(1)
  }).toPass()
})

test('"From library" fills the block sheet and keeps entered notes', async ({ page }) => {
  await startWithoutAccount(page)
  await createBlankMeeting(page)
  await tapButton(page, 'Add a block')
  await getField(page, 'Notes').fill('Use the hallway.')

  await tapButton(page, 'From library')
  await getField(page, 'Search').fill('paper plane')
  await getListing(page, 'Paper Plane Runway').click()

  await expect(getField(page, 'Title')).toHaveValue('Paper Plane Runway')
  await expect(getField(page, 'Notes')).toHaveValue(/^Use the hallway\.\n\nTape a runway/)
})

test('"From shared plan" starts a meeting with the plan\'s blocks', async ({ page }) => {
  await startWithoutAccount(page)
  await tapTab(page, 'Meetings')
  await tapButton(page, 'From shared plan')
  await getListing(page, 'September: Room for Everyone').click()

  await tapButton(page, 'Use this plan')
  await tapButton(page, 'Create meeting')

  await expect(getButton(page, 'Start live')).toBeVisible()
  await expect(getButton(page, /^Autograph Hunt/)).toBeVisible()
})

test('the summary takes a rating after sign-in and the age gate', async ({ api, page }) => {
  await startWithoutAccount(page)
  await createMeetingFromTemplate(page)
  await tapButton(page, 'More actions')
  await tapButton(page, 'Mark as done')
  const stars = page.getByRole('radiogroup', { name: 'Snowball Relay' }).getByRole('radio')

  await stars.last().click()
  await completeSignIn(page, (await api.createAccount()).login)
  await completeAgeGate(page)

  await expect(stars.last()).toBeChecked()
})

test('a roster name can be confirmed as not a scout', async ({ api, page }) => {
  const leader = await api.createLeader()
  await pushRecords(leader, [buildCreate('scout', buildScout({ firstName: 'Will' }))])
  await signInFromWelcome(page, leader)
  await writeCeremony(page, createUniqueTitle(), 'ALL: We will do our best.')
  await tapButton(page, 'Share my item')

  await page.getByRole('checkbox', { name: '“Will” here is not a scout' }).click()
  await tapButton(page, 'Share to the library')

  await expect(getText(page, /Shared\sby\syou/)).toBeVisible()
})

test('an author edits an item that was shared from another phone', async ({ api, page }) => {
  const author = await api.createLeader()
  const { id, title } = await shareTestItem(author)
  await signInFromWelcome(page, author)
  await openLibraryItem(page, 'Activities', title)

  await tapButton(page, 'More actions')
  await tapButton(page, 'Edit')
  await getField(page, 'How to run it').fill('Use two buckets.')
  await tapButton(page, 'Save')
  await tapButton(page, 'Share to the library')

  await expect
    .poll(() => getLibraryItem(author.http, id))
    .toMatchObject({ body: 'Use two buckets.' })
})

test('a withdrawn item stays in the pack', async ({ api, page }) => {
  const author = await api.createLeader()
  const { id, title } = await shareTestItem(author, { kind: 'runbook' })
  await signInFromWelcome(page, author)
  await openLibraryItem(page, 'Runbooks', title)

  await tapButton(page, 'More actions')
  await tapButton(page, 'Withdraw from the library')
  await tapButton(page, 'Withdraw')

  await expect(getText(page, 'Runbook · Saved in Pack 214')).toBeVisible()
  await expect(getLibraryItem(author.http, id)).rejects.toMatchObject({ status: 404 })
})

test('an item that is withdrawn and deleted leaves the list', async ({ api, page }) => {
  const author = await api.createLeader()
  const { title } = await shareTestItem(author)
  await signInFromWelcome(page, author)
  await openLibraryItem(page, 'Activities', title)
  await tapButton(page, 'More actions')
  await tapButton(page, 'Withdraw from the library')
  await tapButton(page, 'Withdraw')

  await tapButton(page, 'More actions')
  await tapButton(page, 'Delete')

  await expect(getText(page, 'No results')).toBeVisible()
})

test('sharing a meeting again updates its plan', async ({ api, page }) => {
  const leader = await api.createLeader()
  await signInFromWelcome(page, leader)
  await createMeetingFromTemplate(page)

  for (const summary of ['First version', 'Second version']) {
    await tapButton(page, 'More actions')
    await tapButton(page, /^Share as a plan/)
    await getField(page, 'Summary').fill(summary)
    await tapButton(page, 'Preview')
    await tapButton(page, 'Share to the library')
    await tapButton(page, 'Back')
  }

  const { ownItems } = await getLibraryOverview(leader.http)
  expect(ownItems).toMatchObject([{ summary: 'Second version' }])
})

test("a hidden author's items leave the list until shown again", async ({ api, page }) => {
  const { title } = await shareTestItem(await api.createAdult())
  await signInFromWelcome(page, await api.createLeader())
  await openLibraryItem(page, 'Activities', title)

  await tapButton(page, 'More actions')
  await tapButton(page, 'Hide this author')
  await tapButton(page, 'Hide author')
  await expect(getText(page, 'No results')).toBeVisible()

  await tapButton(page, '1 hidden author')
  await tapButton(page, /^Show again/)
  await expect(getListing(page, title)).toBeVisible()
})
