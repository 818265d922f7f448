import { buildHouseholdDens } from '../../dev/seeding/dens'
import { runQuery } from '../../dev/stack/databases'
import { listMemberships } from '../../src/api/packs'
import {
  completeAgeGate,
  completeSignIn,
  getButton,
  getField,
  getText,
  tapButton,
  tapTab,
} from './support/actions'
import { expect, test } from './support/fixtures'
import { enterInviteCode, submitInviteCode, submitJoinDetails } from './support/joinActions'

const PACK_NAME = 'Pack 214 · Maple Grove'

test.beforeEach(({ page }) => page.goto('/'))

test('a replaced code is rejected', { tag: '@acceptance-6' }, async ({ api, openPhone, page }) => {
  const leader = await api.createLeader()
  const leaderPage = await openPhone(leader)
  await tapTab(leaderPage, 'Pack')
  await tapButton(leaderPage, 'New code')
  await tapButton(leaderPage, 'Replace code')
  await expect(leaderPage.getByRole('dialog')).toBeHidden()

  await enterInviteCode(page, leader.inviteCode, (await api.createAdult()).login)

  await expect(page.getByRole('alert')).toHaveText(
    'This invite was replaced. Ask your leader for the current link.',
  )
})

test('a 60-day-old code joins as a parent', { tag: '@acceptance-7' }, async ({ api, page }) => {
  const { inviteCode, packId } = await api.createLeader()
  const sql = "UPDATE packs_pack SET created_at = now() - interval '60 days' WHERE id = $1"
  await runQuery(sql, [packId], process.env.TEST_DATABASE_NAME)
  const account = await api.createAdult()

  await submitInviteCode(page, inviteCode, account.login)

  await expect(getText(page, PACK_NAME)).toBeVisible()
  expect(await listMemberships(account.http)).toMatchObject([{ role: 'parent' }])
})

test(
  'the age gate blocks joining until confirmed',
  { tag: '@acceptance-11' },
  async ({ api, page }) => {
    const { inviteCode } = await api.createLeader()
    await enterInviteCode(page, inviteCode, (await api.createAccount()).login)

    await expect(getButton(page, 'Continue')).toBeDisabled()
    await tapButton(page, 'Cancel')
    await expect(getText(page, 'Enter your code')).toBeVisible()

    await tapButton(page, 'Join')
    await completeAgeGate(page)
    await submitJoinDetails(page)
    await expect(getText(page, PACK_NAME)).toBeVisible()
  },
)

test('an invite link carries its code through sign-in and the age gate', async ({ api, page }) => {
  const { inviteCode } = await api.createLeader()

  await page.goto(`/join/${inviteCode}`)
  await tapButton(page, 'Join')
  await completeSignIn(page, `Dana Wu#${inviteCode}`, 'Apple')
  await completeAgeGate(page)
  await submitJoinDetails(page)

  await expect(getText(page, PACK_NAME)).toBeVisible()
})

test('joining saves the name, dens and family', async ({ api, page }) => {
  const leader = await api.createLeader()
  const relative = await api.createParent(leader, 'Jordan Tate')
  const account = await api.createAdult()
  await enterInviteCode(page, leader.inviteCode, account.login)

  await getField(page, 'Your name').fill('Casey Tate')
  await page.getByRole('checkbox', { name: /I have a family code/ }).click()
  await getField(page, 'Family code').fill(relative.membership.familyCode)
  await submitJoinDetails(page, 'Wolf')

  await expect(getText(page, PACK_NAME)).toBeVisible()
  expect(await listMemberships(account.http)).toMatchObject([
    { dens: buildHouseholdDens(['Wolf'], leader.membership.pack) },
  ])
  expect(await listMemberships(relative.http)).toMatchObject([{ relativeNames: ['Casey Tate'] }])
})

test('an adult without the family code can uncheck the box and join', async ({ api, page }) => {
  await enterInviteCode(
    page,
    (await api.createLeader()).inviteCode,
    (await api.createAdult()).login,
  )
  await page.getByRole('checkbox', { name: /I have a family code/ }).click()
  await submitJoinDetails(page)
  await expect(page.getByRole('alert')).toContainText('Enter all 8 characters')

  await page.getByRole('checkbox', { name: /I have a family code/ }).click()
  await submitJoinDetails(page)

  await expect(getText(page, PACK_NAME)).toBeVisible()
})

test('a member who enters the code again is not asked for details', async ({ api, page }) => {
  const leader = await api.createLeader()

  await enterInviteCode(page, leader.inviteCode, (await api.createParent(leader)).login)

  await expect(getText(page, PACK_NAME)).toBeVisible()
})
