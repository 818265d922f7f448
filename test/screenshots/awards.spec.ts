import { buildBlocks, buildMeeting, getDateFromToday } from '../../dev/seeding/records'
import { pushRecords } from '../../dev/seeding/TestApi'
import { buildCreate } from '../../src/domain/records/changes'
import {
  getField,
  getText,
  signInFromWelcome,
  startWithoutAccount,
  tapButton,
  tapChip,
  tapTab,
} from '../e2e/support/actions'
import {
  createRoster,
  openRoster,
  pickCsv,
  previewAwardImport,
  previewPastedRoster,
} from '../e2e/support/awardActions'
import { test } from '../e2e/support/fixtures'
import { createMeetingFromTemplate, startLive } from '../e2e/support/meetingActions'
import { buildPurchaseOrder } from '../support/purchaseOrder'
import { captureScreen } from './captureScreen'

const ROSTER = 'Wolf\nAva R\nBen K\nMateo S\nBear\nIsla M\nNoah P'
const JOIN_NIGHT_CSV = `Parent name,Scout’s name,Grade,Sibling
Dana Wren,Tobin Farrow,2nd,Milo (K)
Lee Quill,Wren Quill,1st,
Sam Rookwood,Ava Rookwood,2nd,`
const AMBIGUOUS_LIST = `Ivy Lane, Tiger
Ivy L., Tiger
Mary Kate Olsen, Lion
Benjamin Kettleby, Bear
Dana Wren (Den Leader)
Maximiliana-Bartholomea-Josefa W, Arrow of Light`
const LONG_TEXT_CSV = `Name,Den,Award
Maximiliana-Bartholomea-Josefa W,The Thursday Night Fire-Breathing Dragon,Outstanding Service to the Community Food Drive and the Spring Creek Cleanup with a Second Year Gold Star`

async function dismissSheet(page) {
  await page
    .getByRole('dialog')
    .getByLabel('Close')
    .click({ position: { x: 10, y: 10 } })
}

test('roster', async ({ page }) => {
  await startWithoutAccount(page)
  await tapTab(page, 'Pack')
  await captureScreen(page, 'pack-without-account')
  await tapButton(page, /^Scouts/)
  await captureScreen(page, 'roster-empty')
  await previewPastedRoster(page, ' ')
  await captureScreen(page, 'roster-paste-error')
  await getField(page, 'One scout on each line').fill(ROSTER)
  await tapButton(page, 'Preview')
  await tapButton(page, 'Add 5 scouts')
  await tapChip(page, 'Wolf · 2nd grade')
  await captureScreen(page, 'roster')
  await previewPastedRoster(page, 'Ava R, Bear\nBen K, Wolf\nZoë D, Lion\nTheo M')
  await captureScreen(page, 'roster-preview')
  await tapButton(page, 'Add 2 scouts')
  await tapButton(page, 'Ava R.')
  await getField(page, 'Initial').fill('')
  await tapButton(page, 'Save')
  await captureScreen(page, 'scout-sheet-error')
  await tapButton(page, 'Delete')
  await captureScreen(page, 'scout-delete')
  await tapButton(page, 'Delete')
  await page.getByRole('button', { name: 'Select' }).first().click()
  await tapButton(page, 'Select all, Wolf')
  await captureScreen(page, 'roster-selection')
  await tapButton(page, 'Move to a den')
  await captureScreen(page, 'roster-move')
  await dismissSheet(page)
  await tapButton(page, 'Stop selecting')
  await tapButton(page, 'Search scouts')
  await getField(page, 'Search').fill('Quinn')
  await captureScreen(page, 'roster-no-results')
  await tapButton(page, 'Close search')
  await tapButton(page, 'Back')
  await captureScreen(page, 'roster-share-prompt')
})

test('choosing columns', async ({ page }) => {
  await startWithoutAccount(page)
  await openRoster(page)
  await previewPastedRoster(page, 'Ava, Rookwood, Wolf\nBen, Kettleby, Bear')
  await captureScreen(page, 'roster-import-question')
  await tapButton(page, 'Choose the column')
  await captureScreen(page, 'roster-import-column-menu')
  await tapChip(page, /^Column 1/)
  await tapButton(page, 'Add 2 scouts')
  await tapButton(page, 'Import scouts')
  await pickCsv(page, /^Choose a CSV file/, JOIN_NIGHT_CSV)
  await captureScreen(page, 'roster-import')
  await tapButton(page, 'Close')
  await previewPastedRoster(page, AMBIGUOUS_LIST)
  await getText(page, 'New · 2').scrollIntoViewIfNeeded()
  await captureScreen(page, 'roster-import-checks')
  await tapButton(page, 'Close')
  await previewPastedRoster(page, 'Name,Den\nAva, Rookwood, Wolf')
  await tapButton(page, 'Layout')
  await captureScreen(page, 'roster-import-error')
})

test('pasting an award grid', async ({ page }) => {
  await startWithoutAccount(page)
  await createMeetingFromTemplate(page)
  await tapChip(page, 'Awards')
  await tapButton(page, 'Paste cells')
  await getField(page, 'Scouts and their awards').fill(
    'Scout\tBobcat\tFootsteps\nAva R\tx\tx\nBen K\tx\t50%',
  )
  await tapButton(page, 'Preview')
  await captureScreen(page, 'award-import-grid')
})

test('adding awards', async ({ page }) => {
  await startWithoutAccount(page)
  await createMeetingFromTemplate(page)
  await tapChip(page, 'Awards')
  await captureScreen(page, 'awards-empty')
  await tapButton(page, 'Add an award')
  await captureScreen(page, 'award-create-empty')
  await tapButton(page, 'Close')
  await pickCsv(page, 'Import a CSV file', '\n')
  await captureScreen(page, 'award-import-error')
  await pickCsv(page, 'Choose another file', LONG_TEXT_CSV)
  await captureScreen(page, 'award-import-long-text')
  await tapButton(page, 'Add 1 award')
  await captureScreen(page, 'awards-long-text')
  await tapButton(page, 'More actions')
  await tapButton(page, /^Mark as done/)
  await captureScreen(page, 'summary-no-next-meeting')
  await tapButton(page, 'Done')
  await tapButton(page, 'Back')
  await openRoster(page)
  await captureScreen(page, 'roster-long-text')
})

test('award night', async ({ api, page }) => {
  const leader = await api.createLeader()
  const meeting = buildMeeting({ notes: 'The gym opens at 6.' })
  const blocks = buildBlocks(meeting, [
    { notes: 'Dim the lights.', presenter: 'Maria', title: 'Winter Awards', type: 'ceremony' },
    { minutes: 20, presenter: 'Chris', title: 'Snowball Relay' },
    { minutes: 5, presenter: 'Maria', title: 'Closing Circle', type: 'closing' },
  ])
  await pushRecords(leader, [
    buildCreate('meeting', meeting),
    buildCreate('meeting', buildMeeting({ date: getDateFromToday(35), title: 'Blue and Gold' })),
    ...blocks.map((block) => buildCreate('block', block)),
  ])
  await signInFromWelcome(page, leader)
  await captureScreen(page, 'home-share-agenda')
  await createRoster(page, 'Ava R, Tiger\nBen R, Lion')
  await tapTab(page, 'Pack')
  await captureScreen(page, 'pack-with-scouts')
  await tapTab(page, 'Meetings')
  await tapButton(page, /January Pack Night/)
  await previewAwardImport(page, buildPurchaseOrder(80))
  await captureScreen(page, 'award-import')
  await tapButton(page, 'Match 1 scout')
  await captureScreen(page, 'award-import-question')
  await tapButton(page, /^Add as a new scout/)
  await tapButton(page, 'Add 80 awards')
  await tapButton(page, 'Each award for Ben R.')
  await tapButton(page, 'Edit Bobcat for Ben R.')
  await captureScreen(page, 'award-sheet')
  await dismissSheet(page)
  await dismissSheet(page)
  await tapButton(page, 'Add awards')
  await tapButton(page, /^Add an award/)
  await tapButton(page, 'Select all, Lion')
  await captureScreen(page, 'award-create')
  await tapButton(page, 'Close')
  await tapButton(page, 'Discard')
  await page.getByRole('checkbox', { name: 'Ava R. Bobcat' }).click()
  await captureScreen(page, 'awards')
  await tapButton(page, 'Share')
  await captureScreen(page, 'share-menu')
  await tapButton(page, /^Share agenda/)
  await captureScreen(page, 'share-agenda')
  await dismissSheet(page)
  await tapButton(page, 'Share')
  await tapButton(page, /^Presenter sheet/)
  await captureScreen(page, 'share-presenter')
  await dismissSheet(page)
  await startLive(page)
  await tapTab(page, /^Awards/)
  await tapButton(page, 'Check all, Lion')
  await tapButton(page, 'Next')
  await tapButton(page, 'Next')
  await tapButton(page, 'Finish')
  await captureScreen(page, 'summary-awards')
  await tapButton(page, 'Share summary')
  await tapChip(page, 'For leaders')
  await captureScreen(page, 'share-summary')
  await dismissSheet(page)
  await tapButton(page, /^Move to Blue and Gold/)
  await tapButton(page, 'Done')
  await tapButton(page, 'Back')
  await tapButton(page, /Blue and Gold/)
  await tapChip(page, /^Awards/)
  await captureScreen(page, 'awards-carried-over')
})
