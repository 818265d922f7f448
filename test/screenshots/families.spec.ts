import { createChecklist } from '../../dev/seeding/checklists'
import { createUnregisteredHousehold } from '../../dev/seeding/households'
import { buildBlocks, buildEvent, buildPublishedMeeting } from '../../dev/seeding/records'
import { buildRsvpValues } from '../../dev/seeding/responses'
import { pushRecords, type TestApi } from '../../dev/seeding/TestApi'
import { revokeHouseholdPage } from '../../src/api/households'
import { leavePack } from '../../src/api/packs'
import { saveHouseholdRsvp, saveOwnRsvp } from '../../src/api/responses'
import { buildCreate } from '../../src/domain/records/changes'
import {
  getButton,
  getField,
  getText,
  signInFromWelcome,
  tapButton,
  tapChip,
  tapTab,
} from '../e2e/support/actions'
import { test } from '../e2e/support/fixtures'
import { openMyFamily, submitSheet } from '../e2e/support/memberActions'
import { buildTrip, buildTripChanges } from '../support/campouts'
import { captureScreen } from './captureScreen'

const CAMPER_NAMES = ['Jordan Tate', 'Andre Dubois', 'Chris Okafor', 'Beth Collins', 'Dana Wu']
const LONG_NAME = 'Alexandria Montgomery-Featherstonehaugh de la Cruz Villareal'
const PACK_COLUMN_NAMES = ['Dues', 'Health form', 'Photo permission', 'T-shirt', 'Popcorn', 'Book']

async function createCampout(api: TestApi) {
  const leader = await api.createLeader()
  const trip = buildTrip(3, { title: 'Cabin Weekend' })
  const eventId = trip.event.id
  await pushRecords(leader, buildTripChanges(trip))
  const parents = await Promise.all(
    CAMPER_NAMES.map((name) => api.createParent(leader, name, { dens: ['Wolf'] })),
  )
  await api.createParent(leader, 'Ada Okafor', { familyCode: parents[2]!.membership.familyCode })
  await createUnregisteredHousehold(leader, { dens: ['Bear', 'Tiger'], name: LONG_NAME })
  const { householdId } = await createUnregisteredHousehold(leader, { dens: ['Bear'] })
  const rsvps = await Promise.all([
    saveHouseholdRsvp(leader.http, eventId, householdId, buildRsvpValues({ scouts: 1 })),
    ...parents.map(({ http }, index) =>
      saveOwnRsvp(
        http,
        eventId,
        buildRsvpValues({
          questionAnswer: index === 0 ? 'Vegetarian' : '',
          scouts: 1,
          siblingCount: 0,
        }),
      ),
    ),
  ])
  const ids = rsvps.map((rsvp) => rsvp.householdId)
  await createChecklist(leader, { eventId }, [
    { checkedHouseholdIds: ids.slice(0, 5), familyLabel: 'Camp fee' },
    { checkedHouseholdIds: ids.slice(2, 4), familyLabel: 'Paper health form', name: 'Form' },
    { isForFamilies: false, name: 'Arrived' },
  ])
  await createChecklist(
    leader,
    { title: 'Dues and forms' },
    PACK_COLUMN_NAMES.map((name, index) => ({ checkedHouseholdIds: ids.slice(index), name })),
  )
  return { leader, parent: parents[0]! }
}

test('first checklist', async ({ api, page }) => {
  await signInFromWelcome(page, await api.createLeader())
  await tapTab(page, 'Pack')
  await tapButton(page, 'Checklists')
  await captureScreen(page, 'checklists-empty')
  await tapButton(page, 'New checklist')
  await tapButton(page, /^For the whole pack/)
  await captureScreen(page, 'checklist-create')
  await tapButton(page, 'Create checklist')
  const duesCheckbox = page.getByRole('checkbox', { name: 'Dues for Maria Lopez' })
  await duesCheckbox.waitFor()
  await page.context().setOffline(true)
  await duesCheckbox.click()
  await captureScreen(page, 'checklist-offline')
})

test('checklists for a leader', async ({ api, page }) => {
  await signInFromWelcome(page, (await createCampout(api)).leader)
  await tapTab(page, 'Pack')
  await tapButton(page, 'Checklists')
  await getButton(page, /Cabin Weekend/).waitFor()
  await captureScreen(page, 'checklists')
  await tapButton(page, /^Dues and forms/)
  await captureScreen(page, 'checklist-six-columns')
  await tapButton(page, 'Print list')
  await captureScreen(page, 'checklist-print')
  await tapButton(page, 'Back')
  await tapButton(page, 'More actions')
  await submitSheet(page, 'Delete checklist')
  await tapButton(page, 'Undo')
  await tapButton(page, /Cabin Weekend/)
  await captureScreen(page, 'checklist-event')
  await tapButton(page, 'Remind those missing')
  await tapButton(page, /about “Form”/)
  await captureScreen(page, 'checklist-reminder')
  await submitSheet(page, 'Cancel')
  await tapButton(page, /^Form .* column options/)
  await tapButton(page, /^Edit column/)
  await captureScreen(page, 'checklist-column')
  await submitSheet(page, 'Save')
  await tapTab(page, 'No reply')
  await captureScreen(page, 'checklist-no-reply')
  await tapButton(page, 'Print list')
  await captureScreen(page, 'replies-print')
})

test('packet with campers', async ({ api, page }) => {
  await signInFromWelcome(page, (await createCampout(api)).leader)
  await tapButton(page, /Cabin Weekend/)
  await getButton(page, /^Family checklist/).waitFor()
  await captureScreen(page, 'event-checklist')
  await tapButton(page, /^Campout plan/)
  await tapButton(page, 'Print packet')
  await captureScreen(page, 'packet-campers')
})

test('checklists for a family', async ({ api, page }) => {
  await signInFromWelcome(page, (await createCampout(api)).parent)
  await getText(page, 'Hand in to a leader').waitFor()
  await captureScreen(page, 'home-hand-in')
  await tapButton(page, /Cabin Weekend/)
  await captureScreen(page, 'event-hand-in')
  await tapButton(page, 'Back')
  await openMyFamily(page)
  await tapButton(page, /^My phone number/)
  await captureScreen(page, 'my-phone-number')
  await submitSheet(page, 'Close')
  await tapButton(page, /^Fees and forms/)
  await captureScreen(page, 'family-checklists')
})

test('family without the app', async ({ api, page }) => {
  const leader = await api.createLeader()
  await leavePack((await api.createParent(leader, 'Robin Hale')).http, leader.packId)
  await api.createParent(leader, 'Luis Ibarra')
  await signInFromWelcome(page, leader)
  await tapTab(page, 'Pack')
  await tapButton(page, /^Families without the app/)
  await captureScreen(page, 'households-empty')
  await tapButton(page, 'Add a family')
  await getField(page, "Adult's name").fill('Rosa Ibarra')
  await page.getByRole('checkbox', { name: 'Bear' }).click()
  await getField(page, 'Phone number (optional)').fill('(612) 555-0142')
  await tapChip(page, 'Español')
  await captureScreen(page, 'household-form')
  await submitSheet(page, 'Add family')
  await captureScreen(page, 'household')
  await tapButton(page, 'Send the link')
  await captureScreen(page, 'household-share')
  await submitSheet(page, 'Close')
  await tapButton(page, 'Turn off')
  await submitSheet(page, 'Turn off the page')
  await captureScreen(page, 'household-page-off')
  await tapButton(page, 'Back')
  await captureScreen(page, 'households')
  await tapButton(page, 'Back')
  await getButton(page, 'Link them').scrollIntoViewIfNeeded()
  await captureScreen(page, 'household-suggestion')
  await tapButton(page, /^Who joined and left/)
  await captureScreen(page, 'member-activity')
})

test("a family's web page", async ({ api, page }) => {
  const leader = await api.createLeader()
  const household = await createUnregisteredHousehold(leader)
  await page.goto(household.pageUrl!)
  await captureScreen(page, 'family-page-empty')
  const { changes, meeting } = buildPublishedMeeting()
  const blocks = buildBlocks(meeting, [{ title: 'Flag Opening' }, { title: 'Snowball Relay' }])
  const canceledAt = new Date().toISOString()
  await pushRecords(leader, [
    ...changes,
    ...blocks.map((block) => buildCreate('block', block)),
    buildCreate('event', buildTrip(0, { familyDetails: 'The cabins are heated.' }).event),
    buildCreate('event', buildEvent({ canceledAt, cancelReason: 'The gym is closed.' })),
  ])
  await page.reload()
  await page.getByText('The plan').click()
  await captureScreen(page, 'family-page')
  await page.goto((await createUnregisteredHousehold(leader, { language: 'es' })).pageUrl!)
  await captureScreen(page, 'family-page-spanish')
  await revokeHouseholdPage(leader.http, household)
  await page.goto(household.pageUrl!)
  await captureScreen(page, 'family-page-revoked')
})
