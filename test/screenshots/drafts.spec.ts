import type { Page } from '@playwright/test'

import { pushDens } from '../../dev/seeding/TestApi'
import { getField, startWithoutAccount, tapButton, tapTab } from '../e2e/support/actions'
import {
  buildEventInDays,
  getMessageField,
  openDrafts,
  openPackDrafts,
} from '../e2e/support/draftActions'
import { test } from '../e2e/support/fixtures'
import { captureScreen } from './captureScreen'

test('drafts in a pack', async ({ api, page }) => {
  const denMeetings = [15, 22, 29, 36, 43].map((dayCount) =>
    buildEventInDays(dayCount, { title: 'Den Meeting', type: 'den_meeting' }),
  )
  const banquet = buildEventInDays(10, {
    title:
      'Blue and Gold Banquet, Arrow of Light Crossover and Family Cake Auction with Troop 1214',
    type: 'other',
  })
  const leader = await openPackDrafts(api, page, [banquet, ...denMeetings])
  await pushDens(leader, ['Tiger', 'Wolf', 'Bear'])
  await captureScreen(page, 'drafts')
  await tapButton(page, /^This week/)
  await captureScreen(page, 'draft-this-week')
  await tapButton(page, 'Back')
  await tapButton(page, /^Campout notice/)
  await captureScreen(page, 'draft-message')
  await tapTab(page, 'Details')
  await captureScreen(page, 'draft-details')
  await tapButton(page, 'Back')
  await tapButton(page, /^Cancellation/)
  await tapButton(page, /Choose a different event/)
  await tapButton(page, /Blue and Gold/)
  await captureScreen(page, 'draft-long-title')
  await tapButton(page, /Choose a different event/)
  await captureScreen(page, 'draft-event-picker')
})

test.describe('a draft without an account', () => {
  test.beforeEach(async ({ page }) => {
    await startWithoutAccount(page)
    await openDrafts(page)
    await tapButton(page, /^Thank-you/)
  })

  async function editMessage(page: Page) {
    await getField(page, 'Event').fill('the food drive')
    await getField(page, 'Pack number').fill('77')
    await tapButton(page, 'Preview message')
    await getMessageField(page).fill(`${await getMessageField(page).inputValue()}\nDana`)
  }

  test('with missing values', async ({ page }) => {
    await tapButton(page, 'Preview message')
    await captureScreen(page, 'draft-missing-values')
  })

  test('edited', async ({ page }) => {
    await editMessage(page)
    await tapButton(page, 'Copy')
    await captureScreen(page, 'draft-edited')
  })

  test('before its edits are undone', async ({ page }) => {
    await editMessage(page)
    await tapButton(page, 'Undo my edits')
    await captureScreen(page, 'draft-rewrite')
  })
})
