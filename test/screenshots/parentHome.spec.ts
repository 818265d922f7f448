import { buildDatePoll, postAnnouncement, postMessages } from '../../dev/seeding/chat'
import {
  buildBlocks,
  buildEvent,
  buildPublishedMeeting,
  getDateFromToday,
} from '../../dev/seeding/records'
import { buildRsvpValues } from '../../dev/seeding/responses'
import { getMemberKey, pushRecords, type TestApi } from '../../dev/seeding/TestApi'
import { openDirectChannel } from '../../src/api/chat'
import { updateMemberPosition } from '../../src/api/members'
import { saveOwnRsvp } from '../../src/api/responses'
import { buildCreate } from '../../src/domain/records/changes'
import {
  completeSignIn,
  getButton,
  getText,
  signInFromWelcome,
  startWithoutAccount,
  tapButton,
  tapTab,
} from '../e2e/support/actions'
import { test } from '../e2e/support/fixtures'
import { createBlankMeeting } from '../e2e/support/meetingActions'
import { captureScreen } from './captureScreen'

function buildTimes(dayCount: number) {
  const date = getDateFromToday(dayCount)
  return { start: `${date}T16:00:00.000Z`, end: `${date}T20:00:00.000Z` }
}

async function createBusyWeek(api: TestApi) {
  const leader = await api.createLeader()
  const denLeader = await api.createColeader(leader, 'Chris Okafor')
  const parent = await api.createParent(leader, 'Jordan Tate', { dens: ['Wolf'] })
  const ledDenIds = parent.membership.dens!.map(({ denId }) => denId)
  await updateMemberPosition(leader.http, getMemberKey(denLeader), { ledDenIds, title: '' })
  const hike = buildEvent({
    ...buildTimes(2),
    packingList: ['Boots'],
    title: 'Ridge Hike',
    type: 'other',
  })
  const cancellation = { canceledAt: new Date().toISOString(), cancelReason: 'The gym is closed.' }
  const { changes, meeting } = buildPublishedMeeting()
  await pushRecords(leader, [
    buildCreate('event', hike),
    buildCreate('event', buildEvent({ ...buildTimes(3), ...cancellation })),
    buildCreate('event', buildEvent({ ...buildTimes(30), title: 'Food Drive', type: 'other' })),
    ...changes,
    ...buildBlocks(meeting, [{ title: 'Flags', type: 'opening' }, {}]).map((block) =>
      buildCreate('block', block),
    ),
  ])
  await saveOwnRsvp(parent.http, hike.id, buildRsvpValues({ siblingCount: 0 }))
  await postAnnouncement(leader, 'Which days work for the spring hike?', { poll: buildDatePoll() })
  const { channelId } = await openDirectChannel(denLeader.http, leader.packId, parent.user.id)
  await postMessages(api, denLeader, channelId, 'Could you bring a shoebox?')
  return parent
}

test('a busy week', async ({ api, page }) => {
  await signInFromWelcome(page, await createBusyWeek(api))
  await getButton(page, /shoebox/).waitFor()
  await getButton(page, /^Which days/).waitFor()
  await captureScreen(page, 'home-parent-busy-week')
  await tapButton(page, /Pinewood Derby/)
  await captureScreen(page, 'event-parent-canceled')
  await tapButton(page, 'Back')
  await tapButton(page, /January Pack Night/)
  await captureScreen(page, 'event-parent-plan')
  await tapButton(page, 'Message a leader')
  await getText(page, 'Your den leaders').waitFor()
  await captureScreen(page, 'chat-parent-contacts')
  await tapButton(page, /^Chris Okafor/)
  await tapButton(page, 'Details')
  await captureScreen(page, 'chat-direct-details')
})

test("a den leader with plans on the phone joins after the year's last event", async ({
  api,
  page,
}) => {
  const leader = await api.createLeader()
  await pushRecords(leader, [buildCreate('event', buildEvent(buildTimes(-7)))])
  await startWithoutAccount(page)
  await createBlankMeeting(page)
  await tapButton(page, 'Back')
  await tapTab(page, 'More')
  await tapButton(page, /^Sign in/)
  await completeSignIn(page, (await api.createParent(leader)).login)
  await page.getByRole('tab', { name: 'Chat' }).waitFor()
  await tapTab(page, 'Home')
  await getText(page, 'Nothing coming up').waitFor()
  await captureScreen(page, 'home-parent-local-plans')
})
