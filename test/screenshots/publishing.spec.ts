import { buildBlocks, buildMeeting } from '../../dev/seeding/records'
import { pushRecords } from '../../dev/seeding/TestApi'
import { buildCreate, buildUpdate } from '../../src/domain/records/changes'
import {
  completeAgeGate,
  completeSignIn,
  getField,
  signInFromWelcome,
  startWithoutAccount,
  tapButton,
  tapChip,
  tapTab,
} from '../e2e/support/actions'
import { test } from '../e2e/support/fixtures'
import { captureScreen } from './captureScreen'

test('joining', async ({ api, page }) => {
  await startWithoutAccount(page)
  await tapTab(page, 'Pack')
  await captureScreen(page, 'pack-signed-out')
  await tapButton(page, 'Create a pack')
  await captureScreen(page, 'pack-create')
  await tapButton(page, 'Back')
  await tapButton(page, 'Join a pack')
  await getField(page, 'Invite code').fill('K7MX4QPA')
  await tapButton(page, 'Join')
  await captureScreen(page, 'sign-in')
  await completeSignIn(page, (await api.createAccount()).login)
  await page.getByRole('checkbox').waitFor()
  await captureScreen(page, 'age-gate')
  await completeAgeGate(page)
  await page.getByRole('alert').waitFor()
  await captureScreen(page, 'join-error')
})

test('publishing and sync', async ({ api, openPhone, page }) => {
  const leader = await api.createLeader()
  const meeting = buildMeeting()
  const blocks = buildBlocks(meeting, [
    { type: 'gathering', title: 'Paper Plane Runway', presenter: 'Dana' },
    { type: 'ceremony', title: 'Winter Trail Awards', minutes: 15, presenter: 'Maria' },
    { type: 'closing', title: 'Closing Circle', minutes: 5 },
  ])
  await pushRecords(leader, [
    buildCreate('meeting', meeting),
    ...blocks.map((block) => buildCreate('block', block)),
  ])
  await signInFromWelcome(page, leader)
  await captureScreen(page, 'home')
  await tapTab(page, 'Pack')
  await captureScreen(page, 'pack-invite')
  await tapTab(page, 'Meetings')
  await tapButton(page, /January Pack Night/)
  await tapButton(page, 'Publish')
  await captureScreen(page, 'publish-preview')
  await tapButton(page, 'Publish to families')

  const parentPage = await openPhone(await api.createParent(leader))
  await tapButton(parentPage, /See the plan/)
  await captureScreen(parentPage, 'published-plan')

  await page.context().setOffline(true)
  await tapChip(page, 'Notes')
  await getField(page, 'Meeting notes').fill('Bring the spare rope and the lantern.')
  await captureScreen(page, 'editor-offline')
  await pushRecords(leader, [buildUpdate('meeting', meeting, { notes: 'The gym opens at 6:15.' })])
  await page.context().setOffline(false)
  await tapButton(page, 'Review')
  await captureScreen(page, 'sync-conflict')
})
