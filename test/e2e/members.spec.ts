import { getMemberKey, PACK_INPUT } from '../../dev/seeding/TestApi'
import { changeMemberRole, listMembers, removeMember } from '../../src/api/members'
import { createPack, joinPack, listMemberships } from '../../src/api/packs'
import { pullChanges } from '../../src/api/sync'
import {
  completeSignIn,
  getButton,
  getField,
  getText,
  restartApp,
  signInFromWelcome,
  startWithoutAccount,
  tapButton,
  tapTab,
} from './support/actions'
import { expect, test } from './support/fixtures'
import {
  chooseMemberAction,
  LOGO_PATH,
  openMyFamily,
  signInAsParentWithLocalMeeting,
  submitSheet,
  switchPack,
  uploadLogo,
} from './support/memberActions'

test('a promotion reaches the other phone without a restart', async ({ api, openPhone, page }) => {
  const leader = await api.createLeader()
  const parentPage = await openPhone(await api.createParent(leader))
  await signInFromWelcome(page, leader)
  await tapTab(page, 'Pack')

  await chooseMemberAction(page, 'Jordan Tate', 'Make co-leader')
  await submitSheet(page, 'Make co-leader')

  await expect(parentPage.getByRole('tab', { name: 'Meetings' })).toBeVisible()
})

test('removing a member offers a new code', async ({ api, page }) => {
  const leader = await api.createLeader()
  await api.createParent(leader)
  await signInFromWelcome(page, leader)
  await tapTab(page, 'Pack')

  await chooseMemberAction(page, 'Jordan Tate', 'Remove from pack')
  await submitSheet(page, 'Remove')
  await submitSheet(page, 'Replace code')

  await expect(getButton(page, /^Jordan Tate/)).toContainText('Removed')
  expect(await listMemberships(leader.http)).toMatchObject([{ invite: { codeVersion: 2 } }])
})

test('a removed member is told once', async ({ api, page }) => {
  const leader = await api.createLeader()
  const parent = await api.createParent(leader)
  const notice = getText(page, "You're no longer in Pack 214")
  await signInFromWelcome(page, parent)
  await expect(getText(page, 'Pack 214 · Maple Grove')).toBeVisible()

  await removeMember(leader.http, getMemberKey(parent))

  await expect(notice).toBeVisible()
  await restartApp(page)
  await tapButton(page, 'Use without a pack')
  await expect(notice).toBeHidden()
})

test('a leader links two adults who share a last name', async ({ api, page }) => {
  const leader = await api.createLeader()
  await api.createParent(leader, 'Luis Lopez')
  await signInFromWelcome(page, leader)
  await tapTab(page, 'Pack')

  await tapButton(page, 'Link them')
  await submitSheet(page, 'Link as one family')

  await expect(getButton(page, /^Luis Lopez/)).toContainText('With Maria Lopez')
})

test('the last leader leaves after choosing a successor', async ({ api, page }) => {
  const leader = await api.createLeader()
  const parent = await api.createParent(leader)
  await signInFromWelcome(page, leader)
  await openMyFamily(page)

  await tapButton(page, 'Leave the pack')
  await tapButton(page, 'Choose a new leader')
  await submitSheet(page, /^Jordan Tate/)
  await submitSheet(page, 'Make leader')
  await submitSheet(page, 'Leave')

  await expect(getButton(page, 'Use without a pack')).toBeVisible()
  expect(await listMembers(parent.http, parent.packId)).toMatchObject([
    { role: 'leader' },
    { hasLeft: true },
  ])
})

test('the last leader deletes the pack instead', async ({ api, page }) => {
  const leader = await api.createLeader()
  await signInFromWelcome(page, leader)
  await tapTab(page, 'Pack')

  await chooseMemberAction(page, 'Maria Lopez', 'Leave the pack')
  await tapButton(page, 'Delete the pack')
  await getField(page, 'Type 214 to confirm').fill('214')
  await submitSheet(page, 'Delete for everyone')

  await expect(getButton(page, 'Use without a pack')).toBeVisible()
  expect(await listMemberships(leader.http)).toEqual([])
})

test('a parent enters a family code after joining', async ({ api, page }) => {
  const leader = await api.createLeader()
  await signInFromWelcome(page, await api.createParent(leader))
  await openMyFamily(page)

  await tapButton(page, /^Enter a family code/)
  await getField(page, 'Family code').fill(leader.membership.familyCode)
  await submitSheet(page, 'Link as one family')

  await expect(getText(page, 'Maria Lopez')).toBeVisible()
})

test('a parent changes their dens', async ({ api, page }) => {
  await signInFromWelcome(page, await api.createParent(await api.createLeader()))
  await openMyFamily(page)

  await tapButton(page, /^My dens/)
  await page.getByRole('checkbox', { name: 'Bear' }).click()
  await submitSheet(page, 'Save')

  await expect(getButton(page, /^My dens/)).toContainText('Bear')
})

test('the switcher opens a second pack with its own role', async ({ api, page }) => {
  const account = await api.createAdult()
  await createPack(account.http, { ...PACK_INPUT, number: '7' })
  await joinPack(account.http, { code: (await api.createLeader()).inviteCode })
  await signInFromWelcome(page, account)

  await switchPack(page, /^Pack 214/)

  await expect(getText(page, 'Pack 214 · Maple Grove')).toBeVisible()
  await expect(page.getByRole('tab', { name: 'Meetings' })).toBeHidden()
})

test("the switcher opens a parent's own plans", async ({ api, page }) => {
  await signInAsParentWithLocalMeeting(page, await api.createParent(await api.createLeader()))

  await switchPack(page, /^This phone/)

  await expect(getText(page, 'Pack Night')).toBeVisible()
})

test('a promoted parent moves local plans into the pack', async ({ api, page }) => {
  const leader = await api.createLeader()
  const parent = await api.createParent(leader)
  await signInAsParentWithLocalMeeting(page, parent)
  await changeMemberRole(leader.http, getMemberKey(parent), 'coleader')

  await tapTab(page, 'Pack')
  await tapButton(page, /^Move my plans into the pack/)
  await submitSheet(page, 'Move my plans')

  await expect
    .poll(async () => JSON.stringify(await pullChanges(leader.http, leader.packId, 0)))
    .toContain('Pack Night')
})

test("the logo is not part of the accessible name of the pack's row", async ({ api, page }) => {
  await signInFromWelcome(page, await api.createLeader())
  await tapTab(page, 'Pack')
  await tapButton(page, 'Edit pack details')
  await uploadLogo(page, LOGO_PATH)
  await expect(getButton(page, 'Change logo')).toBeEnabled()

  await restartApp(page)
  await tapTab(page, 'More')

  await expect(getButton(page, /^My dens and family/).locator('img')).toBeAttached()
})

test('a leader edits the number, time zone and logo', async ({ api, page }) => {
  const leader = await api.createLeader()
  await signInFromWelcome(page, leader)
  await tapTab(page, 'Pack')
  await tapButton(page, 'Edit pack details')

  await uploadLogo(page, LOGO_PATH)
  await expect(getButton(page, 'Change logo')).toBeEnabled()
  await getField(page, 'Pack number').fill('99')
  await tapButton(page, /^Central Time/)
  await submitSheet(page, /^Pacific Time/)
  await tapButton(page, 'Save')

  await expect(getText(page, 'Pack 99')).toBeVisible()
  expect(await listMemberships(leader.http)).toMatchObject([
    { pack: { logoPath: expect.any(String), timeZone: 'America/Los_Angeles' } },
  ])
})

test('the local profile is edited without an account', async ({ page }) => {
  await startWithoutAccount(page)
  await tapTab(page, 'Pack')

  await tapButton(page, 'Edit pack details')
  await getField(page, 'Pack number').fill('31')
  await tapButton(page, 'Save')

  await expect(getText(page, 'Pack 31')).toBeVisible()
})

test('creating a pack asks an account without a name for one', async ({ api, page }) => {
  await startWithoutAccount(page)
  await tapTab(page, 'Pack')
  await tapButton(page, 'Create a pack')
  await getField(page, 'Pack number').fill('31')
  await tapButton(page, 'Create pack')

  await completeSignIn(page, (await api.createAdult('')).login)
  await expect(page.getByRole('alert')).toContainText('Enter your name')
  await getField(page, 'Your name').fill('Dana Wu')
  await tapButton(page, 'Create pack')

  await expect(getText(page, 'Dana Wu (you)')).toBeVisible()
})
