import type { Page } from '@playwright/test'

import { pullChanges } from '../../src/api/sync'
import { buildCreate, buildUpdate } from '../../src/domain/records/changes'
import { buildMeeting } from '../support/records'
import { pushRecords, type TestApi, type TestLeader } from '../support/TestApi'
import { getField, getText, signInFromWelcome, tapButton, tapChip } from './support/actions'
import { expect, test } from './support/fixtures'

async function typeNotesOffline(api: TestApi, page: Page, notes: string) {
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

test('an offline edit is marked, then sent on reconnect', async ({ api, page }) => {
  const { leader } = await typeNotesOffline(api, page, 'Bring rope')
  await expect(getText(page, 'Offline')).toBeVisible()
  await expect(getText(page, 'Not sent yet')).toBeVisible()

  await page.context().setOffline(false)

  await expect.poll(() => getServerNotes(leader)).toBe('Bring rope')
})

test('conflicting notes can both be kept', async ({ api, page }) => {
  const { leader, meeting } = await typeNotesOffline(api, page, 'Bring rope')
  await pushRecords(leader, [buildUpdate('meeting', meeting, { notes: 'Door code 12' })])

  await page.context().setOffline(false)
  await tapButton(page, 'Review')
  await tapButton(page, 'Keep both')

  await expect.poll(() => getServerNotes(leader)).toBe('Door code 12\n\nBring rope')
})
