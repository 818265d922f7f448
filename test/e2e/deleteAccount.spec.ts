import type { Page } from '@playwright/test'

import { buildEvent, buildMeeting } from '../../dev/seeding/records'
import { pushRecords } from '../../dev/seeding/TestApi'
import { getProfile } from '../../src/api/accounts'
import { getPackResponses, saveOwnRsvp } from '../../src/api/responses'
import { buildCreate } from '../../src/domain/records/changes'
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
import { createMeetingFromTemplate } from './support/meetingActions'
import { openSettings } from './support/settingsActions'

async function startDeletion(page: Page) {
  await openSettings(page)
  await tapButton(page, 'Delete account')
  await tapButton(page, 'Delete my account')
}

async function confirmDeletion(page: Page) {
  await tapButton(page, 'Delete for good')
  await expect(getText(page, 'Your account was deleted')).toBeVisible()
}

test.describe('deleting an account', { tag: '@delete-account' }, () => {
  test("removes a parent's RSVP from the headcount", async ({ api, page }) => {
    const leader = await api.createLeader()
    const parent = await api.createParent(leader)
    const event = buildEvent()
    await pushRecords(leader, [buildCreate('event', event)])
    await saveOwnRsvp(parent.http, event.id, {
      answer: 'yes',
      adults: 1,
      scouts: 1,
      siblingCount: 0,
    })
    await signInFromWelcome(page, parent)

    await startDeletion(page)
    await confirmDeletion(page)

    await expect(getButton(page, 'Use without account')).toBeVisible()
    expect((await getPackResponses(leader.http, leader.packId))?.responses.rsvps).toEqual([])
  })

  test("keeps this phone's own meeting", async ({ api, page }) => {
    await startWithoutAccount(page)
    await createMeetingFromTemplate(page)
    await restartApp(page)
    await tapTab(page, 'More')
    await tapButton(page, /^Sign in/)
    await completeSignIn(page, (await api.createAccount()).login)

    await startDeletion(page)
    await confirmDeletion(page)

    await expect(getButton(page, 'Start live')).toBeVisible()
  })

  test("leaves the pack's plans with the last leader's successor", async ({ api, openPhone }) => {
    const leader = await api.createLeader()
    const parent = await api.createParent(leader, 'Jordan Tate')
    await pushRecords(leader, [buildCreate('meeting', buildMeeting({ title: 'Rocket Night' }))])
    const leaderPhone = await openPhone(leader)

    await startDeletion(leaderPhone)
    await tapButton(leaderPhone, 'Choose a new leader')
    await tapButton(leaderPhone, /Jordan Tate/)
    await tapButton(leaderPhone, 'Make leader')
    await confirmDeletion(leaderPhone)

    await expect(getText(leaderPhone, 'Rocket Night')).toBeHidden()
    await expect(getText(await openPhone(parent), 'Rocket Night')).toBeVisible()
  })

  test('proceeds once the last leader has deleted the pack', async ({ api, page }) => {
    const leader = await api.createLeader()
    await signInFromWelcome(page, leader)

    await startDeletion(page)
    await tapButton(page, 'Delete the pack')
    await getField(page, 'Type 214 to confirm').fill('214')
    await tapButton(page, 'Delete for everyone')
    await confirmDeletion(page)

    await expect(getProfile(leader.http)).rejects.toMatchObject({ status: 401 })
  })
})
