import type { Page, Route } from '@playwright/test'

import { buildEvent, buildMeeting } from '../../dev/seeding/records'
import { buildRsvpValues, createEventWithSheet } from '../../dev/seeding/responses'
import { pushRecords, type TestLeader } from '../../dev/seeding/TestApi'
import {
  claimSpot,
  getPackResponses,
  saveHouseholdRsvp,
  saveOwnRsvp,
} from '../../src/api/responses'
import { buildCreate, buildUpdate } from '../../src/domain/records/changes'
import { MINUTE_MS } from '../../src/domain/time/localTime'
import {
  getButton,
  getField,
  getText,
  restartApp,
  signInFromWelcome,
  tapButton,
  tapChip,
  tapTab,
} from './support/actions'
import { expect, test } from './support/fixtures'
import { enterInviteCode, submitJoinDetails } from './support/joinActions'

async function readResponses({ http, packId }: TestLeader) {
  return (await getPackResponses(http, packId))!.responses
}

async function saveFamilyOfFive(page: Page) {
  await getField(page, 'Adults').fill('2')
  await getField(page, 'Scouts').fill('2')
  await getField(page, 'Siblings').fill('1')
  const response = page.waitForResponse((entry) => entry.request().postDataJSON()?.adults === 2)
  await tapButton(page, 'Save')
  await response
}

test(
  'one of two parents gets the last spot',
  { tag: '@acceptance-5' },
  async ({ api, openPhone }) => {
    const leader = await api.createLeader()
    const { sheet } = await createEventWithSheet(leader, 2)
    await claimSpot(leader.http, sheet.id)
    const phones = [
      await openPhone(await api.createParent(leader)),
      await openPhone(await api.createParent(leader, 'Priya Nair')),
    ]
    const heldRoutes: Route[] = []
    for (const phone of phones) {
      await phone.route('**/claim', (route) => heldRoutes.push(route))
      await tapButton(phone, 'Sign up for Snacks')
    }
    await expect.poll(() => heldRoutes.length).toBe(2)

    await Promise.all(heldRoutes.map((route) => route.continue()))

    const messages = await Promise.all(
      phones.map((phone) => getText(phone, /^(All spots|You're signed up)/).textContent()),
    )
    expect(messages.sort()).toEqual(['All spots were just taken.', "You're signed up. Thank you!"])
    expect((await readResponses(leader)).claims).toHaveLength(2)
  },
)

test(
  'two adults of one family count once',
  { tag: '@household-headcount' },
  async ({ api, openPhone, page }) => {
    const leader = await api.createLeader()
    await createEventWithSheet(leader)
    const parent = await api.createParent(leader)
    await signInFromWelcome(page, parent)
    const partnerPage = await openPhone()
    await enterInviteCode(
      partnerPage,
      leader.inviteCode,
      (await api.createAdult('Alex Tate')).login,
    )
    await partnerPage.getByRole('checkbox', { name: /I have a family code/ }).click()
    await getField(partnerPage, 'Family code').fill(parent.membership.familyCode)
    await submitJoinDetails(partnerPage)

    await tapChip(page, 'Yes')
    await saveFamilyOfFive(page)
    await tapButton(partnerPage, /^Going · 2 adults, 2 scouts, 1 sibling/)
    await saveFamilyOfFive(partnerPage)

    await expect(getButton(await openPhone(leader), /· 5 people coming/)).toBeVisible()
  },
)

test('one tap reuses the last counts, and the headcount updates live', async ({
  api,
  openPhone,
  page,
}) => {
  const leader = await api.createLeader()
  const parent = await api.createParent(leader)
  const [derby, hike] = [buildEvent(), buildEvent({ title: 'Winter Hike' })]
  await pushRecords(leader, [buildCreate('event', derby), buildCreate('event', hike)])
  await saveOwnRsvp(parent.http, hike.id, buildRsvpValues())
  await signInFromWelcome(page, leader)
  await tapButton(page, /Pinewood Derby/)

  await tapChip(await openPhone(parent), 'Yes')

  await expect(getText(page, '5 coming')).toBeVisible()
})

test('an answer given offline survives a restart and is sent', async ({ api, page }) => {
  const leader = await api.createLeader()
  await createEventWithSheet(leader)
  await signInFromWelcome(page, await api.createParent(leader))
  await page.route('**/rsvp', (route) => route.abort())
  await tapChip(page, 'No')
  await restartApp(page)
  await expect(getText(page, 'Not sent yet')).toBeVisible()

  await page.unroute('**/rsvp')
  await restartApp(page)

  await expect.poll(() => readResponses(leader)).toMatchObject({ rsvps: [{ answer: 'no' }] })
})

test('a later answer takes precedence over a queued one', async ({ api, page }) => {
  const leader = await api.createLeader()
  const { event } = await createEventWithSheet(leader)
  await signInFromWelcome(page, await api.createParent(leader))
  await getText(page, 'Help needed').waitFor()
  await page.context().setOffline(true)
  await tapChip(page, 'No')
  // The elapsed time exceeds any request latency, which the server adds to an answer's time.
  await page.clock.setSystemTime(Date.now() + MINUTE_MS)
  const [, household] = (await readResponses(leader)).households
  await saveHouseholdRsvp(leader.http, event.id, household!.id, buildRsvpValues())

  await page.context().setOffline(false)

  await expect(getText(page, /so their answer stands/)).toBeVisible()
  await expect(getButton(page, /^Going · 2 adults/)).toBeVisible()
})

test('signing up is disabled offline', async ({ api, page }) => {
  const leader = await api.createLeader()
  await createEventWithSheet(leader)
  await signInFromWelcome(page, await api.createParent(leader))
  await getText(page, 'Help needed').waitFor()

  await page.context().setOffline(true)

  await expect(getButton(page, 'Sign up for Snacks')).toBeDisabled()
})

test('a parent gives up a spot', async ({ api, page }) => {
  const leader = await api.createLeader()
  const parent = await api.createParent(leader)
  await claimSpot(parent.http, (await createEventWithSheet(leader)).sheet.id)
  await signInFromWelcome(page, parent)

  await tapButton(page, 'Signed up for Snacks')
  await tapButton(page, 'Give up my spot')

  await expect(getText(page, /^2 left/)).toBeVisible()
})

test('canceling an event closes its sheets and its RSVP', async ({ api, page }) => {
  const leader = await api.createLeader()
  const { event } = await createEventWithSheet(leader)
  await signInFromWelcome(page, await api.createParent(leader))
  await tapButton(page, /Pinewood Derby/)

  await pushRecords(leader, [buildUpdate('event', event, { canceledAt: new Date().toISOString() })])

  await expect(getText(page, 'Canceled')).toBeVisible()
  await expect(getButton(page, 'Sign up for Snacks')).toBeHidden()
  await expect(page.getByRole('radiogroup')).toBeHidden()
})

test('a leader answers for a household', async ({ api, page }) => {
  const leader = await api.createLeader()
  await api.createParent(leader)
  await createEventWithSheet(leader)
  await signInFromWelcome(page, leader)
  await tapButton(page, /Pinewood Derby/)
  await tapButton(page, /^0 coming/)

  await tapButton(page, /Jordan Tate/)
  await saveFamilyOfFive(page)

  await tapTab(page, 'Going · 1')
  await expect(getText(page, '5 people')).toBeVisible()
})

test('a leader adds a sheet and takes a spot on it', async ({ api, page }) => {
  const leader = await api.createLeader()
  await pushRecords(leader, [buildCreate('event', buildEvent())])
  await signInFromWelcome(page, leader)
  await tapButton(page, /Pinewood Derby/)

  await tapButton(page, 'Add to this event…')
  await tapButton(page, /^Sign-up sheet/)
  await getField(page, 'What do you need?').fill('Drivers')
  await tapButton(page, 'Save')
  await tapButton(page, /^Drivers/)
  await tapButton(page, 'Sign up for Drivers')

  await expect(getText(page, '1 of 2 spots taken')).toBeVisible()
})

test("a leader releases a parent's claim", async ({ api, page }) => {
  const leader = await api.createLeader()
  const parent = await api.createParent(leader)
  await claimSpot(parent.http, (await createEventWithSheet(leader)).sheet.id)
  await signInFromWelcome(page, leader)
  await tapButton(page, /Open spot/)
  await tapButton(page, /^Snacks/)

  await tapButton(page, 'Remove Jordan Tate')
  await tapButton(page, 'Remove')

  await expect(getText(page, '0 of 2 spots taken')).toBeVisible()
})

test('deleting a sheet confirms with its claim count', async ({ api, page }) => {
  const leader = await api.createLeader()
  await claimSpot(leader.http, (await createEventWithSheet(leader)).sheet.id)
  await signInFromWelcome(page, leader)
  await tapButton(page, /Open spot/)
  await tapButton(page, /^Snacks 1 of 2/)
  await tapButton(page, 'Edit sheet')

  await tapButton(page, 'Delete')
  await expect(getText(page, 'This also deletes 1 sign-up.')).toBeVisible()
  await tapButton(page, 'Delete sheet')

  await expect(getText(page, 'No sign-ups right now')).toBeVisible()
})

test('deleting an event confirms with its RSVP and claim counts', async ({ api, page }) => {
  const leader = await api.createLeader()
  const { event, sheet } = await createEventWithSheet(leader)
  await saveOwnRsvp(leader.http, event.id, buildRsvpValues())
  await claimSpot(leader.http, sheet.id)
  await signInFromWelcome(page, leader)
  await tapButton(page, /5 people coming/)

  await tapButton(page, 'Delete event')

  await expect(getText(page, /^This also deletes 1 RSVP and 1 sign-up/)).toBeVisible()
})

test("the parent preview shows neither drafts nor leaders' notes", async ({ api, page }) => {
  const leader = await api.createLeader()
  await createEventWithSheet(leader, 2, { familyDetails: 'Bring a car.', notes: 'Private notes' })
  await pushRecords(leader, [buildCreate('meeting', buildMeeting({ title: 'Private draft' }))])
  await signInFromWelcome(page, leader)
  await tapTab(page, 'Pack')

  await tapButton(page, /Preview as a parent/)
  await expect(getText(page, 'Help needed')).toBeVisible()
  await expect(getText(page, /Private/)).toBeHidden()
  await tapButton(page, /Pinewood Derby/)

  await expect(getText(page, 'Bring a car.')).toBeVisible()
  await expect(getText(page, /Private/)).toBeHidden()
})
