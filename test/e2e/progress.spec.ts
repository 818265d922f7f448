import { buildWolfYear } from '../../dev/seeding/progress'
import { pushRecords } from '../../dev/seeding/TestApi'
import {
  getButton,
  getText,
  readShareSheet,
  signInFromWelcome,
  tapButton,
  tapTab,
} from './support/actions'
import { expect, test } from './support/fixtures'

test(
  'a wrap-up with one absence yields the awards and a make-up',
  { tag: '@make-up' },
  async ({ api, page }) => {
    const leader = await api.createLeader()
    await pushRecords(leader, buildWolfYear(leader.membership.pack).changes)
    await signInFromWelcome(page, leader)
    await tapTab(page, 'Pack')
    await tapButton(page, /^Wolf 6 scouts/)

    await test.step('three taps from the den page', async () => {
      await tapButton(page, /^Wrap up Good Neighbors/)
      await page.getByRole('checkbox', { name: 'Leo B.' }).click()
      await expect(getText(page, '5 earned Council Fire')).toBeVisible()
      await expect(getButton(page, 'Send home for Leo B.')).toBeVisible()
      await tapButton(page, 'Done')
      await expect(getButton(page, /^5 loops to hand out\s*At Awards Night/)).toBeVisible()
    })

    await test.step('Send home goes to the share sheet', async () => {
      await tapButton(page, /^Make-ups\s*Leo B. missed something/)
      await tapButton(page, 'Send home for Leo B.')
      await tapButton(page, 'Share')
      expect(await readShareSheet(page)).toContain('Council Fire 6')
      await getButton(page, 'Close').click({ position: { x: 5, y: 5 } })
    })

    await test.step('completing the make-up yields the last award', async () => {
      await tapButton(page, 'Show the requirements of Council Fire')
      await page.getByRole('checkbox', { name: /Council Fire 2/ }).click()
      await page.getByRole('checkbox', { name: /Council Fire 6/ }).click()
      await tapButton(page, 'Back')
      await expect(getButton(page, /^6 loops to hand out\s*At Awards Night/)).toBeVisible()
    })
  },
)
