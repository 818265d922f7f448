import type { Page } from '@playwright/test'

import { buildAwardItem, buildBlocks, buildMeeting, buildScout } from '../../dev/seeding/records'
import { pushRecords, type TestApi } from '../../dev/seeding/TestApi'
import { resolveBlock } from '../../src/domain/library/builtInItems'
import { buildCreate } from '../../src/domain/records/changes'
import {
  getButton,
  getText,
  signInFromWelcome,
  tapButton,
  tapChip,
  tapTab,
} from '../e2e/support/actions'
import { test } from '../e2e/support/fixtures'
import { buildAwardNightChanges } from '../support/awardNight'
import { captureScreen } from './captureScreen'

const SCRIPT = `(Dim the lights. Wait for the quiet sign.)
CUBMASTER: Every Scout here has covered new ground this winter. Tonight we find out how far.
DEN LEADER: Wolves, come on up.
CUBMASTER: Families, when you hear your Scout's name, let's hear you.`

function setTime(page: Page, time: string, date = '2027-01-19') {
  return page.clock.setSystemTime(new Date(`${date}T${time}-06:00`))
}

async function dismissSheet(page: Page) {
  await getButton(page.getByRole('dialog'), 'Close').click({ position: { x: 10, y: 10 } })
}

async function openMeeting(api: TestApi, page: Page) {
  const leader = await api.createLeader()
  const meeting = buildMeeting({ date: '2027-01-19' })
  const blocks = buildBlocks(meeting, [
    { ...resolveBlock({ itemSlug: 'square-knot-rescue' }), presenter: 'Chris' },
    {
      minutes: 15,
      notes: SCRIPT,
      presenter: 'Maria',
      title: 'Winter Trail Awards',
      type: 'ceremony',
    },
    { ...resolveBlock({ itemSlug: 'snowball-relay' }), presenter: 'Dana' },
    { minutes: 5, title: 'Closing Circle', type: 'closing' },
  ])
  await pushRecords(leader, [
    buildCreate('meeting', meeting),
    buildCreate('meeting', buildMeeting({ date: '2027-02-16', title: 'Blue and Gold' })),
    ...blocks.map((block) => buildCreate('block', block)),
    ...buildAwardNightChanges(meeting.id),
  ])
  await setTime(page, '12:00')
  await signInFromWelcome(page, leader)
  await tapButton(page, /January Pack Night/)
  return leader
}

test('before the meeting', async ({ api, page }) => {
  await openMeeting(api, page)
  await tapButton(page, /^Square Knot/)
  await captureScreen(page, 'night-block-script')
  await tapButton(page, 'Close this block')
  await tapButton(page, /^Closing Circle/)
  await captureScreen(page, 'night-block-form')
  await dismissSheet(page)
  await tapButton(page, 'More actions')
  await tapButton(page, 'Save as template')
  await captureScreen(page, 'night-template-save')
  await tapButton(page, 'Save template')
  await tapChip(page, /^Awards/)
  await tapButton(page, 'Each award for Ava A.')
  await page.getByRole('checkbox', { name: 'Bobcat' }).click()
  await captureScreen(page, 'night-scout-awards')
  await tapButton(page, 'Move Race Time')
  await tapButton(page, /Blue and Gold/)
  await dismissSheet(page)
  await captureScreen(page, 'night-editor-awards')
  await tapButton(page, 'Start live')
  await captureScreen(page, 'night-practice-question')
  await tapButton(page, /^Practice/)
  await captureScreen(page, 'night-practice')
  await setTime(page, '12:12')
  await tapButton(page, 'All blocks')
  await tapButton(page, 'Finish practice')
  await captureScreen(page, 'night-practice-summary')
  await tapButton(page, 'Done')
  await tapButton(page, 'Back')
  await tapTab(page, 'Meetings')
  await tapTab(page, 'Templates')
  await tapButton(page, 'Preview January Pack Night')
  await captureScreen(page, 'night-template-preview')
})

test('running and following', async ({ api, openPhone, page }) => {
  const leader = await openMeeting(api, page)
  await setTime(page, '18:30')
  await tapButton(page, 'Start live')
  await setTime(page, '18:45')
  await tapButton(page, 'Next')
  await setTime(page, '18:51:43')
  await captureScreen(page, 'night-timer')
  await tapTab(page, 'Script')
  await captureScreen(page, 'night-script')
  await tapTab(page, /^Awards/)
  await tapButton(page, 'Check all, Lion')
  await tapChip(page, /^Tiger/)
  await page.getByRole('checkbox', { name: /^Ava/ }).click()
  await captureScreen(page, 'night-awards')
  // A step after the clock's jumps gives the run the current clock offset.
  await tapTab(page, 'Timer')
  await tapButton(page, 'Pause')
  await tapButton(page, 'Resume')

  const followerPage = await openPhone()
  await setTime(followerPage, '18:52')
  await signInFromWelcome(followerPage, await api.createColeader(leader, 'Dana Wu'))
  await tapButton(followerPage, 'Follow live')
  await captureScreen(followerPage, 'night-following')
  await followerPage.context().setOffline(true)
  await tapButton(followerPage, 'Take over')
  await captureScreen(followerPage, 'night-take-over')
  await tapButton(followerPage, 'Run it on this phone')

  await setTime(page, '08:00', '2027-01-20')
  await getButton(page, "It's still going").waitFor()
  await captureScreen(page, 'night-overdue')
  const push = page.waitForResponse((response) => response.request().method() === 'POST')
  await tapButton(page, 'Finish meeting')
  await push
  await captureScreen(page, 'night-summary')
  await tapButton(page, 'Correct the times')
  await captureScreen(page, 'night-correction')

  await followerPage.context().setOffline(false)
  await tapButton(followerPage, 'Review')
  await captureScreen(followerPage, 'night-two-runs')
})

test('no awards left during the meeting', async ({ api, page }) => {
  const leader = await api.createLeader()
  const meeting = buildMeeting({ date: '2027-01-19' })
  const blocks = buildBlocks(meeting, [{ minutes: 15, title: 'Awards', type: 'ceremony' }])
  const scout = buildScout()
  await pushRecords(leader, [
    buildCreate('meeting', meeting),
    buildCreate('meeting', buildMeeting({ date: '2027-02-16', title: 'Blue and Gold' })),
    ...blocks.map((block) => buildCreate('block', block)),
    buildCreate('scout', scout),
    buildCreate('awardItem', buildAwardItem({ meetingId: meeting.id, scoutId: scout.id })),
  ])
  await setTime(page, '18:30')
  await signInFromWelcome(page, leader)
  await tapButton(page, /January Pack Night/)
  await tapButton(page, 'Start live')
  await tapTab(page, /^Awards/)
  await tapButton(page, /^Away/)
  await getText(page, 'No awards to hand out').waitFor()
  await captureScreen(page, 'night-awards-empty')
})
