import type { Page } from '@playwright/test'

import { buildAwardItem, buildBlock, buildMeeting, buildScout } from '../../dev/seeding/records'
import { pushRecords, type TestApi, type TestLeader } from '../../dev/seeding/TestApi'
import { pullChanges } from '../../src/api/sync'
import { buildCreate, buildUpdate } from '../../src/domain/records/changes'
import {
  getField,
  getText,
  restartApp,
  signInFromWelcome,
  tapButton,
  tapChip,
} from './support/actions'
import { expect, test } from './support/fixtures'

async function enterNotesOffline(api: TestApi, page: Page, notes: string) {
  const leader = await api.createLeader()
  const meeting = buildMeeting()
  await pushRecords(leader, [buildCreate('meeting', meeting)])
  await signInFromWelcome(page, leader)
  await tapButton(page, /January Pack Night/)
  await page.context().setOffline(true)
  await tapChip(page, 'Notes')
  await getField(page, 'Meeting notes').fill(notes)
  return { leader, meeting }
}

async function getServerNotes({ http, packId }: TestLeader) {
  return (await pullChanges(http, packId, 0)).records.meeting[0]?.notes
}

/** Unlike setOffline, this lets the page reload. */
async function blockApi(page: Page) {
  await page.route('**/api/**', (route) => route.abort())
}

function getAward(page: Page, award: string) {
  return page.getByRole('checkbox', { name: award })
}

test(
  'two leaders work offline, one app is killed, and all three copies agree',
  { tag: '@offline-sync' },
  async ({ api, openPhone, page }) => {
    const leader = await api.createLeader()
    const meeting = buildMeeting()
    const scouts = ['Ava', 'Ben', 'Leo'].map((firstName) => buildScout({ firstName }))
    const awards = ['Bobcat', 'Council Fire', 'Footsteps'].map((award, index) =>
      buildAwardItem({ award, meetingId: meeting.id, scoutId: scouts[index]!.id }),
    )
    await pushRecords(leader, [
      buildCreate('meeting', meeting),
      buildCreate('block', buildBlock({ meetingId: meeting.id })),
      ...scouts.map((scout) => buildCreate('scout', scout)),
      ...awards.map((award) => buildCreate('awardItem', award)),
    ])
    await signInFromWelcome(page, leader)
    const otherPhone = await openPhone(await api.createColeader(leader))
    const phones = [page, otherPhone]

    await test.step('both edit the meeting offline', async () => {
      for (const phone of phones) {
        await tapButton(phone, /January Pack Night/)
        await phone.context().setOffline(true)
      }
      await getText(page, 'Relay').click()
      await getField(page, 'Title').fill('Snowball relay')
      await tapButton(page, 'Save')
      await tapChip(page, /^Awards/)
      await getAward(page, 'Bobcat').click()
      await tapChip(otherPhone, 'Notes')
      await getField(otherPhone, 'Meeting notes').fill('Bring rope')
      await tapChip(otherPhone, /^Awards/)
      await getAward(otherPhone, 'Council Fire').click()
    })

    await test.step('one app is killed before it reaches the server', async () => {
      await blockApi(otherPhone)
      await otherPhone.context().setOffline(false)
      await restartApp(otherPhone)
      await tapButton(otherPhone, /January Pack Night/)
      expect(await getServerNotes(leader)).toBe('')
    })

    await page.context().setOffline(false)
    await otherPhone.unrouteAll()

    for (const phone of phones) {
      await tapChip(phone, /^Awards/)
      await expect(getAward(phone, 'Bobcat')).toBeChecked()
      await expect(getAward(phone, 'Council Fire')).toBeChecked()
      await tapChip(phone, 'Notes')
      await expect(getField(phone, 'Meeting notes')).toHaveValue('Bring rope')
      await tapChip(phone, /^Blocks/)
      await expect(getText(phone, 'Snowball relay')).toBeVisible()
    }
    const { records } = await pullChanges(leader.http, leader.packId, 0)
    const givenAwards = records.awardItem.filter(({ given }) => given).map(({ award }) => award)
    expect(givenAwards.sort()).toEqual(['Bobcat', 'Council Fire'])
    expect(records).toMatchObject({
      block: [{ title: 'Snowball relay' }],
      meeting: [{ notes: 'Bring rope' }],
    })
  },
)

test('an offline edit is marked, then sent on reconnect', async ({ api, page }) => {
  const { leader } = await enterNotesOffline(api, page, 'Bring rope')
  await expect(getText(page, 'Offline')).toBeVisible()
  await expect(getText(page, 'Not sent yet')).toBeVisible()

  await page.context().setOffline(false)

  await expect.poll(() => getServerNotes(leader)).toBe('Bring rope')
})

test('conflicting notes can both be kept', async ({ api, page }) => {
  const { leader, meeting } = await enterNotesOffline(api, page, 'Bring rope')
  await pushRecords(leader, [buildUpdate('meeting', meeting, { notes: 'Door code 12' })])

  await page.context().setOffline(false)
  await tapButton(page, 'Review')
  await tapButton(page, 'Keep both')
  await tapButton(page, 'Done')

  await expect.poll(() => getServerNotes(leader)).toBe('Door code 12\n\nBring rope')
})
