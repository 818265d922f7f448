import { getButton, startWithoutAccount, tapButton } from './support/actions'
import { expect, test } from './support/fixtures'
import { createBlankMeeting, startLive } from './support/meetingActions'

// Each tap lasts 60 ms, as does the pause between them, so they begin 120 ms apart.
const DOUBLE_TAP = { delay: 60 }

test('a double tap on Create meeting does not start the live timer', async ({ page }) => {
  await startWithoutAccount(page)
  await tapButton(page, 'Plan a meeting')
  await tapButton(page, /^Pack Night/)

  await getButton(page, 'Create meeting').dblclick({ ...DOUBLE_TAP, position: { x: 300, y: 25 } })

  await expect(getButton(page, 'Start live')).toBeVisible()
})

test('a double tap on Next advances one block', async ({ page }) => {
  await startWithoutAccount(page)
  await createBlankMeeting(page, { Gather: 10, Flags: 5, Relay: 30 })
  await startLive(page)

  await getButton(page, /^Next/).dblclick(DOUBLE_TAP)

  await expect(page.getByRole('timer')).toContainText(/^(5:00|4:\d\d)/)
})
