import type { Page } from '@playwright/test'

import { getCurrentYear } from '../../dev/seeding/dens'
import { buildEventOn } from '../../dev/seeding/packYear'
import { pushDens, pushRecords } from '../../dev/seeding/TestApi'
import { listMembers } from '../../src/api/members'
import { isActiveMember } from '../../src/domain/members/memberList'
import { buildCreate } from '../../src/domain/records/changes'
import { addDays } from '../../src/domain/time/localTime'
import {
  getField,
  getText,
  pickDateTime,
  restartApp,
  signInFromWelcome,
  startWithoutAccount,
  tapButton,
  tapChip,
  tapTab,
} from './support/actions'
import { toggleCheckbox } from './support/calendarActions'
import { getPreviewFrame, renderPreviewPdf } from './support/campoutActions'
import { expect, test } from './support/fixtures'

/** Filling a field or choosing a value in a picker counts as one tap. */
async function countTaps(page: Page, performSteps: () => Promise<void>) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 }
    for (const type of ['input', 'pointerdown']) {
      document.addEventListener(type, () => (state.tapCount += 1), { capture: true })
    }
    return state
  })
  await performSteps()
  return (await counter.jsonValue()).tapCount
}

test('a year of 15 pack events takes at most 40 taps, and the next one 6', async ({ page }) => {
  await page.clock.setSystemTime('2026-08-20T12:00:00-05:00')
  await startWithoutAccount(page)

  const starterTapCount = await countTaps(page, async () => {
    await tapTab(page, 'Calendar')
    await tapTab(page, 'Year')
    await tapButton(page, /^Use the starter year/)
    await tapChip(page, 'Mon')
    await tapChip(page, '2nd')
    await pickDateTime(page, 'Start time', '19:00')
    await getField(page, 'Location').fill('School gym')
    await toggleCheckbox(page, /^Popcorn Kickoff/)
    await toggleCheckbox(page, /^Parents' Meeting/)
    await pickDateTime(page, 'Date of Join Night', '2026-09-10')
    await pickDateTime(page, 'Date of Fall Campout', '2026-10-17')
    await pickDateTime(page, 'Date of Scouting for Food', '2026-11-14')
    await pickDateTime(page, 'Date of Pinewood Derby', '2027-01-30')
    await pickDateTime(page, 'Date of Blue and Gold', '2027-02-20')
    await pickDateTime(page, 'Date of Crossover', '2027-03-06')
    await pickDateTime(page, 'Date of Spring Campout', '2027-05-15')
    await tapButton(page, 'Add 15 events')
  })
  await expect(getText(page, '30 Pinewood Derby')).toBeVisible()
  expect(starterTapCount).toBeLessThanOrEqual(40)

  await page.clock.setSystemTime('2027-08-20T12:00:00-05:00')
  await restartApp(page)
  const copyTapCount = await countTaps(page, async () => {
    await tapTab(page, 'Calendar')
    await tapTab(page, 'Year')
    await tapButton(page, /^Copy last year's calendar/)
    await tapButton(page, 'Set up 2027–28')
  })
  await expect(getText(page, '15 events copied')).toBeVisible()
  await expect(getText(page, '29 Pinewood Derby')).toBeVisible()
  expect(copyTapCount).toBeLessThanOrEqual(6)
})

for (const eventCount of [30, 360]) {
  test(`a year of ${eventCount} events prints on one page, with the QR code`, async ({
    api,
    page,
  }) => {
    const leader = await api.createLeader()
    const events = Array.from({ length: eventCount }, (_value, index) =>
      buildEventOn(addDays(`${getCurrentYear()}-06-01`, (index * 360) / eventCount), {
        location: 'Maple Grove Elementary School, 1200 North Ridge Road, by the east parking lot',
        title: 'Scouting for Food with the Volunteer Fire Department',
      }),
    )
    await pushRecords(
      leader,
      events.map((event) => buildCreate('event', event)),
    )
    await signInFromWelcome(page, leader)
    await tapTab(page, 'Calendar')
    await tapTab(page, 'Year')
    await tapButton(page, 'Print the year')

    await toggleCheckbox(page, 'Add the join QR code')

    await expect(getPreviewFrame(page)).toHaveAttribute('srcdoc', /<svg/)
    expect((await renderPreviewPdf(page)).toString('latin1').match(/\/MediaBox/g)).toHaveLength(1)
  })
}

test('removing families who crossed over needs a connection, and keeps leaders', async ({
  api,
  page,
}) => {
  const leader = await api.createLeader()
  await pushDens(leader, ['Arrow of Light'])
  await api.createParent(leader, 'Beth Collins', { dens: ['Arrow of Light'] })
  await api.createParent(leader, 'Luis Lopez', {
    dens: ['Arrow of Light'],
    familyCode: leader.membership.familyCode,
  })
  await signInFromWelcome(page, leader)
  await tapTab(page, 'Calendar')
  await tapTab(page, 'Year')
  await tapButton(page, /^Start next year/)
  await toggleCheckbox(page, /^Remove 1 family/)

  await page.context().setOffline(true)
  await expect(getText(page, /^Removing families needs a connection/)).toBeVisible()
  await page.context().setOffline(false)
  await expect(page.getByRole('checkbox', { name: /^Remove 1 family/ })).toBeChecked()
  await tapButton(page, 'Set up next year')
  await tapButton(page, 'Remove and continue')

  await expect(getText(page, 'Lion den added')).toBeVisible()
  const members = (await listMembers(leader.http, leader.packId)).filter(isActiveMember)
  expect(members.map(({ displayName }) => displayName)).toEqual(['Maria Lopez', 'Luis Lopez'])
})
