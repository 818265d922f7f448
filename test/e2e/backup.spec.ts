import { buildMeeting } from '../../dev/seeding/records'
import { pushRecords } from '../../dev/seeding/TestApi'
import { buildCreate } from '../../src/domain/records/changes'
import exportV1 from '../fixtures/export-v1.json'
import {
  getButton,
  getText,
  restartApp,
  signInFromWelcome,
  startWithoutAccount,
  tapButton,
  tapTab,
} from './support/actions'
import { expect, test } from './support/fixtures'
import { createMeetingFromTemplate } from './support/meetingActions'
import {
  chooseExportFile,
  EXPORT_V1_TEXT,
  exportFile,
  openRestore,
  restoreFile,
} from './support/settingsActions'

test(
  'every record type moves to a fresh install',
  { tag: '@export-restore' },
  async ({ openPhone, page }) => {
    await startWithoutAccount(page)
    await createMeetingFromTemplate(page)
    await restartApp(page)
    await restoreFile(page, EXPORT_V1_TEXT)
    const exportedText = await exportFile(page)
    const newPhone = await openPhone()
    await tapButton(newPhone, 'Use without account')

    await restoreFile(newPhone, exportedText)

    await restartApp(newPhone)
    const restored = JSON.parse(await exportFile(newPhone))
    expect(restored).toEqual({ ...JSON.parse(exportedText), exportedAt: expect.any(String) })
    expect(restored.phone.records.meeting).toHaveLength(2)
  },
)

test("a leader's export contains the pack's meetings", async ({ api, openPhone, page }) => {
  const leader = await api.createLeader()
  await pushRecords(leader, [buildCreate('meeting', buildMeeting({ title: 'Rocket Night' }))])
  const leaderPhone = await openPhone(leader)
  await expect(getText(leaderPhone, 'Rocket Night')).toBeVisible()
  await startWithoutAccount(page)

  await restoreFile(page, await exportFile(leaderPhone))

  await expect(getText(page, 'Rocket Night')).toBeVisible()
})

test('a leader in a pack is led to the restored records', async ({ api, page }) => {
  await page.clock.setFixedTime(exportV1.exportedAt)
  await signInFromWelcome(page, await api.createLeader())
  await openRestore(page)
  await chooseExportFile(page, EXPORT_V1_TEXT)
  await tapButton(page, /^Restore \d+ items/)

  await tapButton(page, "Show this phone's plans")

  await expect(getText(page, 'January Pack Night').first()).toBeVisible()
})

test("a restore offers the file's other set", async ({ page }) => {
  await startWithoutAccount(page)
  await openRestore(page)
  await chooseExportFile(page, EXPORT_V1_TEXT)
  await tapButton(page, /^Restore \d+ items/)

  await tapButton(page, /Cedar Hollow.*Not restored yet/)
  await tapButton(page, /^Restore \d+ item/)

  await expect(getButton(page, 'Done')).toBeVisible()
  await expect(getText(page, 'Not restored yet')).toBeHidden()
})

test.describe('after a restore', () => {
  const RENAMED_TEXT = EXPORT_V1_TEXT.replace('Mitten Match', 'Glove Hunt')

  test.beforeEach(async ({ page }) => {
    await startWithoutAccount(page)
    await restoreFile(page, EXPORT_V1_TEXT)
    await openRestore(page)
  })

  test('the same file has nothing to restore', async ({ page }) => {
    await chooseExportFile(page, EXPORT_V1_TEXT)

    await expect(getText(page, 'Nothing to restore')).toBeVisible()
  })

  test('a differing item is not replaced unasked', async ({ page }) => {
    await chooseExportFile(page, RENAMED_TEXT)

    await expect(getButton(page, 'Restore')).toBeDisabled()
  })

  test("a checked item takes the file's version", async ({ page }) => {
    await chooseExportFile(page, RENAMED_TEXT)

    await page.getByRole('checkbox', { name: 'Glove Hunt' }).click()
    await tapButton(page, 'Restore 1 item')

    await tapButton(page, 'Done')
    await tapTab(page, 'Library')
    await tapTab(page, 'Activities')
    await expect(getText(page, 'Glove Hunt')).toBeVisible()
  })
})

test('a truncated file is reported as corrupt', async ({ page }) => {
  await startWithoutAccount(page)
  await openRestore(page)

  await chooseExportFile(page, EXPORT_V1_TEXT.slice(0, -20))

  await expect(getText(page, /damaged or incomplete/)).toBeVisible()
})
