import { v4 as createUuid } from 'uuid'

import { createChecklist } from '../../dev/seeding/checklists'
import { createEventWithSheet } from '../../dev/seeding/responses'
import { getPackResponses, writeInHelper } from '../../src/api/responses'
import { isUnregistered } from '../../src/domain/members/households'
import {
  getButton,
  getField,
  getText,
  signInFromWelcome,
  tapButton,
  tapTab,
} from './support/actions'
import { expect, test } from './support/fixtures'
import { enterInviteCode } from './support/joinActions'
import { submitSheet } from './support/memberActions'

test(
  'a family without the app counts once, and keeps its answer, spot and checks when it joins',
  { tag: '@family-without-app' },
  async ({ api, openPhone, page }) => {
    const leader = await api.createLeader()
    const { event, sheet } = await createEventWithSheet(leader)
    await createChecklist(leader, { eventId: event.id }, [{ familyLabel: 'Race fee' }])
    const segments = page.getByRole('tab', { name: /^(Going|No reply)/ })
    await signInFromWelcome(page, leader)
    await tapButton(page, /Pinewood Derby/)
    await tapButton(page, /^Family checklist/)

    await tapButton(page, 'Add a family without the app')
    await getField(page, "Adult's name").fill('Rosa Ibarra')
    await page.getByRole('checkbox', { name: 'Wolf' }).click()
    await submitSheet(page, 'Add family')
    await tapButton(page, /^Rosa Ibarra/)
    await submitSheet(page, 'Save')
    await tapTab(page, 'Going')
    await page.getByRole('checkbox', { name: 'Fee for Rosa Ibarra' }).check()
    await expect(segments).toHaveText(['Going · 1', 'No reply · 1'])

    const { households } = (await getPackResponses(leader.http, leader.packId))!.responses
    const household = households.find(isUnregistered)!
    await writeInHelper(leader.http, sheet.id, { householdId: household.id, id: createUuid() })
    const parentPage = await openPhone()
    await enterInviteCode(
      parentPage,
      leader.inviteCode,
      (await api.createAdult('Luis Ibarra')).login,
    )
    await parentPage.getByRole('checkbox', { name: /I have a family code/ }).click()
    await getField(parentPage, 'Family code').fill(household.profile.familyCode)
    await tapButton(parentPage, /^Join Pack /)

    await expect(page.getByRole('checkbox', { name: 'Fee for Luis Ibarra' })).toBeChecked()
    await expect(segments).toHaveText(['Going · 1', 'No reply · 1'])
    await expect(getButton(parentPage, /^Going · 1 adult, 1 scout/)).toBeVisible()
    await getButton(parentPage, /Pinewood Derby/)
      .first()
      .click()
    await expect(getText(parentPage, 'Received')).toBeVisible()
    await expect(getButton(parentPage, 'Signed up for Snacks')).toBeVisible()
  },
)
