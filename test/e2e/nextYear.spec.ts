import type { Page } from '@playwright/test'

import { admitAllHouseholds, getDenChannelId, postMessages } from '../../dev/seeding/chat'
import { getCurrentYear } from '../../dev/seeding/dens'
import { buildEventOn } from '../../dev/seeding/packYear'
import { buildAwardItem, buildMeeting, buildScout } from '../../dev/seeding/records'
import { buildSheet } from '../../dev/seeding/responses'
import { pushDens, pushRecords, type TestApi } from '../../dev/seeding/TestApi'
import { ensureCalendarLink } from '../../src/api/calendarLink'
import { pullChanges } from '../../src/api/sync'
import { buildCreate } from '../../src/domain/records/changes'
import {
  getButton,
  getText,
  restartApp,
  signInFromWelcome,
  tapButton,
  tapTab,
} from './support/actions'
import { startNewEvent, toggleCheckbox } from './support/calendarActions'
import { expect, test } from './support/fixtures'

/** Creates a Wolf family in its den chat, and a pack night of `year` with a sheet and an award. */
async function createPack(api: TestApi, year: number) {
  const leader = await api.createLeader()
  const [tigerDenId, wolfDenId] = await pushDens(leader, ['Tiger', 'Wolf'])
  const parent = await api.createParent(leader, 'Jordan Tate', { dens: ['Wolf'] })
  await admitAllHouseholds(leader)
  await postMessages(api, leader, await getDenChannelId(leader, wolfDenId!), 'Have a great summer')
  const event = buildEventOn(`${year}-10-20`, { title: 'Awards Night', type: 'pack_night' })
  const meeting = buildMeeting({ eventId: event.id })
  const scout = buildScout({ denId: wolfDenId })
  const award = buildAwardItem({ given: true, meetingId: meeting.id, scoutId: scout.id })
  await pushRecords(leader, [
    buildCreate('event', event),
    buildCreate('signupSheet', buildSheet({ eventId: event.id })),
    buildCreate('meeting', meeting),
    buildCreate('scout', scout),
    buildCreate('awardItem', award),
    buildCreate(
      'event',
      buildEventOn(`${year + 1}-09-08`, { denIds: [tigerDenId!], title: 'Wolf Kickoff' }),
    ),
  ])
  return { award, coleader: await api.createColeader(leader), leader, parent }
}

async function setUpYearOffline(page: Page) {
  await tapButton(page, /^Start next year/)
  await page.context().setOffline(true)
  await tapButton(page, 'Set up next year')
  await expect(getText(page, /^\d+ Awards Night$/)).toBeVisible()
}

/** Resolves to the result of the first push after reconnecting. */
async function reconnectPhone(page: Page) {
  const responsePromise = page.waitForResponse(
    (response) => response.request().method() === 'POST' && response.url().endsWith('/changes'),
  )
  await page.context().setOffline(false)
  return (await responsePromise).json()
}

// Only the phones' clocks are set. The server refers to dens by id, so its date has no effect.
test(
  'a Wolf family follows its den to Bear',
  { tag: '@next-year' },
  async ({ api, openPhone, page }) => {
    const year = getCurrentYear()
    const { award, coleader, leader, parent } = await createPack(api, year)
    const { densUrl } = await ensureCalendarLink(parent.http, parent.packId)
    const [leaderPage, coleaderPage] = [await openPhone(), await openPhone()]
    for (const [phone, member] of [
      [leaderPage, leader],
      [coleaderPage, coleader],
      [page, parent],
    ] as const) {
      await phone.clock.setSystemTime(`${year + 1}-05-15T12:00:00-05:00`)
      await signInFromWelcome(phone, member)
    }
    await tapTab(page, 'Chat')
    await expect(getButton(page, /^Wolf den/)).toBeVisible()

    await test.step("two leaders' offline copies make one calendar", async () => {
      await setUpYearOffline(leaderPage)
      await setUpYearOffline(coleaderPage)

      expect(await reconnectPhone(leaderPage)).toMatchObject({ rejections: [] })
      expect(await reconnectPhone(coleaderPage)).toMatchObject({ rejections: [] })

      const { records } = await pullChanges(leader.http, leader.packId, 0)
      expect(records.event.filter(({ title }) => title === 'Awards Night')).toHaveLength(2)
      expect(records.signupSheet).toHaveLength(2)
      expect(records.meeting).toHaveLength(2)
      expect(records.den.filter((den) => den.kindergartenYear === year + 1)).toHaveLength(1)
    })

    await test.step('in September, a leader adds a meeting for Bears', async () => {
      for (const phone of [leaderPage, page]) {
        await phone.clock.setSystemTime(`${year + 1}-09-01T12:00:00-05:00`)
        await restartApp(phone)
      }
      await startNewEvent(leaderPage, 'Whittling', `${year + 1}-09-09`)
      await toggleCheckbox(leaderPage, 'Bear · 3rd grade')
      await tapButton(leaderPage, 'Save')
    })

    await test.step("the family's Home has the Bear meeting, and not the new Wolves' event", async () => {
      await expect(getButton(page, /Whittling.*Bear/)).toBeVisible()
      await expect(getButton(page, /Wolf Kickoff/)).toBeHidden()
    })

    await test.step("last year's subscription link has the same events", async () => {
      const calendar = await (await page.request.get(densUrl)).text()

      expect(calendar).toContain('SUMMARY:Whittling')
      expect(calendar).not.toContain('Wolf Kickoff')
    })

    await test.step('the den chat is named for Bears, and keeps its history', async () => {
      await tapTab(page, 'Chat')
      await tapButton(page, /^Bear den/)

      await expect(getText(page, 'Have a great summer')).toBeVisible()
    })

    await test.step("last year's award is unchanged, and was not copied", async () => {
      const { records } = await pullChanges(leader.http, leader.packId, 0)

      expect(records.awardItem).toEqual([award])
    })
  },
)
