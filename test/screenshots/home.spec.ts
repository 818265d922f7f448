import { buildBlock, buildEvent, buildMeeting } from '../../dev/seeding/records'
import { PACK_INPUT, pushRecords } from '../../dev/seeding/TestApi'
import { buildCreate } from '../../src/domain/records/changes'
import { convertToTimestamp, HOUR_MS } from '../../src/domain/time/localTime'
import { getButton, restartApp, signInFromWelcome, tapButton } from '../e2e/support/actions'
import { test } from '../e2e/support/fixtures'
import { captureScreen } from './captureScreen'

test('a pack night, from its draft to a timer left running', async ({ api, page }) => {
  const leader = await api.createLeader()
  const meeting = buildMeeting()
  await pushRecords(leader, [
    buildCreate('event', buildEvent()),
    buildCreate('meeting', meeting),
    buildCreate('block', buildBlock({ meetingId: meeting.id, minutes: 60 })),
  ])
  const startAt = Date.parse(convertToTimestamp(meeting.date!, '18:30', PACK_INPUT.timeZone))
  await signInFromWelcome(page, leader)
  await getButton(page, 'Publish').waitFor()
  await captureScreen(page, 'home-draft')

  await page.clock.setSystemTime(startAt)
  await restartApp(page)
  await tapButton(page, 'Start live')
  await tapButton(page, 'Leave the live view')
  await page.getByText('Pause').waitFor({ state: 'detached' })
  await page.clock.fastForward(14 * HOUR_MS)
  await getButton(page, /^Finish January Pack Night/).waitFor()
  await captureScreen(page, 'home-timer-left-running')
})
