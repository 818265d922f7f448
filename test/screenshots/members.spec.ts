import { getMemberKey, PACK_INPUT, type TestApi } from '../../dev/seeding/TestApi'
import { changeMemberRole, removeMember, setMemberMuted } from '../../src/api/members'
import { rotateInviteCode, updatePack } from '../../src/api/packs'
import {
  completeSignIn,
  getButton,
  getField,
  getText,
  moveAppToBackground,
  restartApp,
  signInFromWelcome,
  tapButton,
  tapChip,
  tapTab,
} from '../e2e/support/actions'
import { toggleCheckbox } from '../e2e/support/calendarActions'
import { test } from '../e2e/support/fixtures'
import { enterInviteCode, submitJoinDetails } from '../e2e/support/joinActions'
import {
  chooseMemberAction,
  LOGO_PATH,
  openMyFamily,
  signInAsParentWithLocalMeeting,
  submitSheet,
  uploadLogo,
} from '../e2e/support/memberActions'
import { captureScreen } from './captureScreen'

const LONG_NAME = 'Alexandria Montgomery-Featherstonehaugh de la Cruz Villareal'
const LONG_PACK_NAME = 'Saint Bartholomew the Apostle Elementary School of Lakeville'

async function createPopulatedPack(api: TestApi) {
  const leader = await api.createLeader()
  await api.createColeader(leader, 'Chris Okafor')
  const { membership } = await api.createParent(leader, 'Jordan Tate', { dens: ['Wolf', 'Bear'] })
  await api.createParent(leader, LONG_NAME, { familyCode: membership.familyCode })
  await api.createParent(leader, 'Priya Nair', { dens: ['Tiger'] })
  await setMemberMuted(leader.http, getMemberKey(await api.createParent(leader, 'Dev Nair')), true)
  await removeMember(leader.http, getMemberKey(await api.createParent(leader, 'Robin Hale')))
  return leader
}

test('member list', async ({ api, page }) => {
  await signInFromWelcome(page, await createPopulatedPack(api))
  await tapTab(page, 'Pack')
  await captureScreen(page, 'pack-overview')
  await getButton(page, /^Jordan Tate/).evaluate((row) => row.scrollIntoView({ block: 'end' }))
  await captureScreen(page, 'pack-members')
  await tapButton(page, 'Search members')
  await captureScreen(page, 'member-search')
  await tapButton(page, /^Alexandria/)
  await captureScreen(page, 'member-actions')
  await submitSheet(page, 'Same family as…')
  await captureScreen(page, 'member-picker')
})

test('dens of a member', async ({ api, page }) => {
  await signInFromWelcome(page, await createPopulatedPack(api))
  await tapTab(page, 'Pack')
  await chooseMemberAction(page, 'Jordan Tate', /^Family's dens/)
  await captureScreen(page, 'member-dens')
  await submitSheet(page, 'Close')
  await tapButton(page, /^Chris Okafor/)
  await tapButton(page, /^Title and dens led/)
  await getField(page, 'Title').fill('Assistant Cubmaster')
  await tapButton(page, 'Add a den')
  await tapChip(page, 'Wolf · 2nd grade')
  await getField(page, 'Name or number').fill('7')
  await captureScreen(page, 'den-create')
  await tapButton(page, 'Add den')
  await captureScreen(page, 'member-position')
  await submitSheet(page, 'Save')
  await getText(page, 'Assistant Cubmaster · Wolf 7 den leader').scrollIntoViewIfNeeded()
  await captureScreen(page, 'member-with-position')
  await tapButton(page, /^Priya Nair/)
  await tapButton(page, /^Title and dens led/)
  await toggleCheckbox(page, /^Tiger/)
  await tapButton(page, 'Save')
  await getButton(page, 'Make co-leader').waitFor()
  await captureScreen(page, 'member-promotion-offer')
})

test('last leader', async ({ api, page }) => {
  await signInFromWelcome(page, await createPopulatedPack(api))
  await tapTab(page, 'Pack')
  await chooseMemberAction(page, 'Maria Lopez', 'Step down to parent')
  await captureScreen(page, 'last-leader')
  await tapButton(page, 'Delete the pack')
  await captureScreen(page, 'pack-delete')
})

test('pack editor and invite page', async ({ api, page }) => {
  const leader = await api.createLeader()
  await signInFromWelcome(page, leader)
  await tapTab(page, 'Pack')
  await tapButton(page, 'Edit pack details')
  await uploadLogo(page, LOGO_PATH)
  await getButton(page, 'Change logo').waitFor()
  await captureScreen(page, 'pack-editor')
  await tapButton(page, /^Central Time/)
  await captureScreen(page, 'pack-time-zone')
  await restartApp(page)
  await page.locator('img[src*="logo"]').first().waitFor()
  await captureScreen(page, 'home-logo')
  await page.goto(`${api.connection.apiBaseUrl}/join/${leader.inviteCode}`)
  await captureScreen(page, 'invite-page')
  await rotateInviteCode(leader.http, leader.packId)
  await page.reload()
  await captureScreen(page, 'invite-page-replaced')
})

test('join details', async ({ api, page }) => {
  const leader = await api.createLeader()
  await updatePack(leader.http, leader.packId, { ...PACK_INPUT, name: LONG_PACK_NAME })
  await page.goto('/')
  await enterInviteCode(page, leader.inviteCode, (await api.createAdult()).login)
  await tapButton(page, /^Join Pack /)
  await captureScreen(page, 'join-details-no-den')
  await page.getByRole('checkbox', { name: 'Wolf' }).click()
  await captureScreen(page, 'join-details')
  await page.getByRole('checkbox', { name: /I have a family code/ }).click()
  await getField(page, 'Family code').fill('K7MX4QPA')
  await submitJoinDetails(page, 'Wolf')
  await page.getByRole('alert').waitFor()
  await captureScreen(page, 'join-details-error')
})

test('a family link, before joining', async ({ api, page }) => {
  const { inviteCode, membership } = await api.createLeader()
  await page.goto(`${api.connection.apiBaseUrl}/join/family`)
  await captureScreen(page, 'family-link-page')
  await page.goto(`/join/family#${membership.familyCode}`)
  await getText(page, "The pack's code").waitFor()
  await captureScreen(page, 'family-link-invite-needed')
  await getField(page, 'Invite code').fill(inviteCode)
  await captureScreen(page, 'family-link-both-codes')
  await tapButton(page, 'Join')
  await completeSignIn(page, (await api.createAdult()).login)
  await getButton(page, /^Join Pack /).waitFor()
  await captureScreen(page, 'family-link-details')
})

test('a family link, after joining', async ({ api, page }) => {
  const leader = await api.createLeader()
  await signInFromWelcome(page, await api.createParent(leader))
  await moveAppToBackground(page)
  await page.goto(`/join/family#${leader.membership.familyCode}`)
  await getButton(page, 'Link as one family').waitFor()
  await captureScreen(page, 'family-link-question')
  await page.goto(`/join/${leader.inviteCode}#${leader.membership.familyCode}`)
  await getButton(page, "I'm already in Pack 214").waitFor()
  await captureScreen(page, 'family-link-member')
})

test('own membership', async ({ api, page }) => {
  const leader = await api.createLeader()
  const { familyCode } = leader.membership
  const parent = await api.createParent(leader, 'Luis Lopez', { dens: ['Wolf'], familyCode })
  await signInAsParentWithLocalMeeting(page, parent)
  await tapButton(page, /^Switch pack/)
  await captureScreen(page, 'pack-switcher')
  await submitSheet(page, /^Pack 214/)
  await openMyFamily(page)
  await captureScreen(page, 'my-family')
  await tapButton(page, /^Enter a family code/)
  await captureScreen(page, 'family-code')
  await submitSheet(page, 'Close')
  await tapButton(page, /^My dens/)
  await captureScreen(page, 'my-dens')
  await submitSheet(page, 'Close')
  await removeMember(leader.http, getMemberKey(parent))
  await getText(page, "You're no longer in Pack 214").waitFor()
  await captureScreen(page, 'membership-ended')
})

test('promotion with local plans', async ({ api, page }) => {
  const leader = await api.createLeader()
  const parent = await api.createParent(leader)
  await page.route('**/members', (route) => route.fulfill({ status: 500 }))
  await signInAsParentWithLocalMeeting(page, parent)
  await changeMemberRole(leader.http, getMemberKey(parent), 'coleader')
  await tapTab(page, 'Pack')
  await getButton(page, 'Try again').scrollIntoViewIfNeeded()
  await captureScreen(page, 'pack-members-error')
  await tapButton(page, /^Move my plans into the pack/)
  await captureScreen(page, 'pack-move-records')
})
