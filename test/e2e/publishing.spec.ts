import type { Page } from '@playwright/test'

import {
  buildAwardItem,
  buildBlocks,
  buildMeeting,
  buildPublishedMeeting,
  buildScout,
} from '../../dev/seeding/records'
import { buildRsvpValues } from '../../dev/seeding/responses'
import { pushRecords } from '../../dev/seeding/TestApi'
import { saveOwnRsvp } from '../../src/api/responses'
import { buildCreate } from '../../src/domain/records/changes'
import {
  completeAgeGate,
  completeSignIn,
  getField,
  getText,
  readShareSheet,
  signInFromWelcome,
  startWithoutAccount,
  tapButton,
  tapTab,
} from './support/actions'
import { expect, test } from './support/fixtures'
import { submitInviteCode } from './support/joinActions'
import { createMeetingFromTemplate, startLive } from './support/meetingActions'

const PRIVATE_MARKER = 'Zzprivate'

async function publishOpenMeeting(page: Page) {
  await tapButton(page, 'Publish')
  await tapButton(page, 'Publish to families')
}

/** Returns a function that resolves to every API response body and socket frame so far. */
function recordTraffic(page: Page) {
  const bodies: (Promise<string> | string)[] = []
  page.on('response', (response) => {
    if (response.url().includes('/api/') && ![204, 304].includes(response.status())) {
      bodies.push(response.text())
    }
  })
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => bodies.push(String(payload))),
  )
  return async () => {
    page.removeAllListeners('response')
    return (await Promise.all(bodies)).join('\n')
  }
}

test('a leader goes from Welcome to a plan that a parent sees', async ({
  api,
  openPhone,
  page,
}) => {
  await test.step('six taps start a pack night', async () => {
    await startWithoutAccount(page)
    await createMeetingFromTemplate(page)
    await startLive(page)
    await expect(page.getByRole('timer')).toBeVisible()
    await tapButton(page, 'Leave the live view')
  })

  await test.step('publishing leads through sign-in to a new pack', async () => {
    await tapButton(page, 'Publish')
    await tapButton(page, 'Create a pack')
    await getField(page, 'Pack number').fill('214')
    await tapButton(page, 'Create pack')
    await completeSignIn(page, (await api.createAccount()).login)
    await completeAgeGate(page)
    await publishOpenMeeting(page)
  })

  await test.step('a parent joins with the shared invite and opens the plan', async () => {
    await tapButton(page, 'Back')
    await tapTab(page, 'Pack')
    await tapButton(page, 'Share link')
    const parentPage = await openPhone()
    await submitInviteCode(parentPage, await readShareSheet(page), (await api.createAdult()).login)
    await tapButton(parentPage, /See the plan/)
    await expect(getText(parentPage, 'Paper Plane Runway')).toBeVisible()
  })
})

test(
  'a parent receives block titles and times, and nothing private',
  { tag: '@acceptance-4' },
  async ({ api, openPhone, page }) => {
    const leader = await api.createLeader()
    const meeting = buildMeeting({ notes: PRIVATE_MARKER })
    const scout = buildScout({ firstName: PRIVATE_MARKER })
    const blocks = buildBlocks(meeting, [
      { title: 'Flags', notes: PRIVATE_MARKER },
      { title: 'Relay', presenter: PRIVATE_MARKER },
    ])
    await pushRecords(leader, [
      buildCreate('meeting', meeting),
      buildCreate('meeting', buildMeeting({ title: PRIVATE_MARKER, startTime: '20:00' })),
      ...blocks.map((block) => buildCreate('block', block)),
      buildCreate('scout', scout),
      buildCreate(
        'awardItem',
        buildAwardItem({ meetingId: meeting.id, scoutId: scout.id, award: PRIVATE_MARKER }),
      ),
    ])
    const readTraffic = recordTraffic(page)
    await signInFromWelcome(page, await api.createParent(leader))

    const leaderPage = await openPhone(leader)
    await tapButton(leaderPage, /January Pack Night/)
    await publishOpenMeeting(leaderPage)
    await tapButton(page, /See the plan/)

    await expect(getText(page, /^(6:30|Flags|6:40|Relay)$/)).toHaveText([
      '6:30',
      'Flags',
      '6:40',
      'Relay',
    ])
    const traffic = await readTraffic()
    expect(traffic).toContain('Relay')
    expect(traffic).not.toContain(PRIVATE_MARKER)
    expect(traffic).not.toContain(leader.inviteCode)
  },
)

test('unpublishing removes the plan from an open parent screen', async ({
  api,
  openPhone,
  page,
}) => {
  const leader = await api.createLeader()
  await pushRecords(leader, buildPublishedMeeting().changes)
  await signInFromWelcome(page, await api.createParent(leader))
  await tapButton(page, /See the plan/)

  const leaderPage = await openPhone(leader)
  await tapButton(leaderPage, /January Pack Night/)
  await tapButton(leaderPage, 'More actions')
  await tapButton(leaderPage, 'Unpublish')

  await expect(getText(page, "This plan isn't available")).toBeVisible()
})

test('deleting a published meeting can cancel it for a family that said Yes', async ({
  api,
  openPhone,
  page,
}) => {
  const leader = await api.createLeader()
  const parent = await api.createParent(leader)
  const { changes, event } = buildPublishedMeeting()
  await pushRecords(leader, changes)
  await saveOwnRsvp(parent.http, event.id, buildRsvpValues())
  await signInFromWelcome(page, parent)
  await expect(getText(page, /^Going/)).toBeVisible()
  const leaderPage = await openPhone(leader)
  await tapButton(leaderPage, /January Pack Night/)

  await tapButton(leaderPage, 'More actions')
  await tapButton(leaderPage, 'Delete meeting')
  await tapButton(leaderPage, /^Cancel the meeting/)
  await tapButton(leaderPage, 'Cancel event')

  await expect(getText(page, /^Canceled$/)).toBeVisible()
  await expect(getText(page, /^Going/)).toBeHidden()
})

test('a meeting planned at 9 PM starts the next day', async ({ page }) => {
  await page.clock.install({ time: '2027-05-31T21:00:00-05:00' })
  await startWithoutAccount(page)

  await createMeetingFromTemplate(page)

  await expect(getText(page, /^Tue,\sJun\s1\s· 6:30/)).toBeVisible()
})
