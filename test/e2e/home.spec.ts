import { buildEvent } from '../../dev/seeding/records'
import { pushDens, pushRecords } from '../../dev/seeding/TestApi'
import { buildCreate } from '../../src/domain/records/changes'
import { getButton, getText, signInFromWelcome, tapButton, tapTab } from './support/actions'
import { expect, test } from './support/fixtures'

test('a new phone shows a skeleton, not an empty pack, until the records arrive', async ({
  api,
  page,
}) => {
  await page.route(/\/api\/packs\/.+\/changes/, () => {})

  await signInFromWelcome(page, await api.createLeader())

  await expect(page.getByRole('progressbar')).toBeVisible()
  await expect(getText(page, 'Nothing planned yet')).toBeHidden()
})

test.describe('a Wolf parent', () => {
  test.beforeEach(async ({ api, page }) => {
    const leader = await api.createLeader()
    await pushRecords(leader, [
      buildCreate(
        'event',
        buildEvent({ denIds: await pushDens(leader, ['Wolf']), title: 'Wolf Hike' }),
      ),
      buildCreate(
        'event',
        buildEvent({ denIds: await pushDens(leader, ['Bear']), title: 'Bear Hike' }),
      ),
    ])
    await signInFromWelcome(page, await api.createParent(leader, 'Jordan Tate', { dens: ['Wolf'] }))
  })

  test("sees no other den's events on Home", async ({ page }) => {
    await expect(getButton(page, /Hike/)).toHaveText([/Wolf Hike/])
  })

  test('opens the calendar filtered by that den', async ({ page }) => {
    await tapTab(page, 'Calendar')

    await expect(getText(page, 'Wolf and whole-pack events')).toBeVisible()
    await expect(getButton(page, /Hike/)).toHaveText([/Wolf Hike/])
  })

  test('subscribes to that den by default', async ({ page }) => {
    await tapTab(page, 'Calendar')
    await tapButton(page, 'Add to my calendar')
    await expect(page.getByRole('checkbox', { name: /^Only my dens/ })).toBeChecked()

    const response = await page.request.get(await getText(page, /\.ics$/).innerText())

    expect((await response.text()).match(/SUMMARY:.*/g)).toEqual(['SUMMARY:Wolf Hike'])
  })
})
