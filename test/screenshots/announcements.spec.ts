import {
  admitAllHouseholds,
  buildDatePoll,
  createGroup,
  getDenChannelId,
  postAnnouncement,
  postMessages,
} from '../../dev/seeding/chat'
import { buildHouseholdDens } from '../../dev/seeding/dens'
import { createUnregisteredHousehold } from '../../dev/seeding/households'
import { createEventWithSheet } from '../../dev/seeding/responses'
import { getMemberKey, type TestApi } from '../../dev/seeding/TestApi'
import { changeMemberRole, updateMemberPosition } from '../../src/api/members'
import { castBallot } from '../../src/api/noticeBoard'
import { recordReceipts } from '../../src/api/notices'
import { updateOwnDens } from '../../src/api/packs'
import {
  getButton,
  getField,
  getText,
  signInFromWelcome,
  tapButton,
  tapTab,
} from '../e2e/support/actions'
import { test } from '../e2e/support/fixtures'
import { captureScreen } from './captureScreen'

async function createNoticeBoard(api: TestApi) {
  const leader = await api.createLeader()
  const coleader = await api.createColeader(leader, 'Chris Okafor')
  const parent = await api.createParent(leader, 'Jordan Tate', { dens: ['Wolf'] })
  await updateMemberPosition(leader.http, getMemberKey(leader), {
    ledDenIds: [],
    title: 'Cubmaster',
  })
  await admitAllHouseholds(leader)
  const denChannelId = await getDenChannelId(leader, parent.membership.dens![0]!.denId)
  await postMessages(api, leader, denChannelId, 'Bring a shoebox tonight')
  await updateOwnDens(
    parent.http,
    parent.packId,
    buildHouseholdDens(['Wolf', 'Tiger'], leader.membership.pack),
  )
  const otherParent = await api.createParent(leader, 'Alexandria Montgomery de la Cruz', {
    dens: ['Bear'],
  })
  const { event } = await createEventWithSheet(leader, 2, {
    title: 'Pinewood Derby',
    type: 'derby',
    location: 'School gym',
  })
  await postAnnouncement(
    leader,
    'New to the pack? Start here\nUniforms, dues and who to ask\nhttps://example.org/welcome',
    { isPinned: true },
  )
  const poll = await postAnnouncement(coleader, 'Which days work for the pack hike?', {
    poll: buildDatePoll(),
  })
  await castBallot(parent.http, poll.id, [0, 2])
  await castBallot(otherParent.http, poll.id, [0, 2])
  await castBallot(coleader.http, poll.id, [0])
  await castBallot(leader.http, poll.id, [1])
  await recordReceipts(parent.http, parent.packId, [poll.id])
  await postAnnouncement(
    leader,
    'The front lot is closed on Saturday. Park behind the school and use door 4.',
    { eventId: event.id },
  )
  return { coleader, leader, parent }
}

test('announcements and den chat as a parent', async ({ api, page }) => {
  await signInFromWelcome(page, (await createNoticeBoard(api)).parent)
  await tapTab(page, 'Chat')
  await captureScreen(page, 'den-chat-list')
  await tapButton(page, /^Wolf den/)
  await tapButton(page, 'Details')
  await getText(page, 'Chris Okafor').waitFor()
  await captureScreen(page, 'den-chat-details')
  await tapButton(page, 'Back')
  await tapButton(page, 'Back')
  await tapButton(page, /^Announcements/)
  await getText(page, /^4 families voted/).waitFor()
  await captureScreen(page, 'announcements')
  await page.context().setOffline(true)
  await getText(page, /reconnect to vote/).scrollIntoViewIfNeeded()
  await captureScreen(page, 'announcements-offline')
  await tapButton(page, /^New to the pack/)
  await captureScreen(page, 'announcements-pinned')
})

test('announcements and den chat as a leader', async ({ api, page }) => {
  const { coleader, leader, parent } = await createNoticeBoard(api)
  await createUnregisteredHousehold(leader)
  await createGroup(coleader, [parent], 'Derby crew')
  await changeMemberRole(leader.http, getMemberKey(coleader), 'parent')
  await signInFromWelcome(page, leader)
  await getButton(page, 'Review').scrollIntoViewIfNeeded()
  await captureScreen(page, 'den-chat-home-prompt')
  await tapButton(page, 'Review')
  await captureScreen(page, 'den-chat-admissions')
  await tapButton(page, 'Let them all in')
  await getText(page, 'No one is waiting').waitFor()
  await captureScreen(page, 'den-chat-admissions-empty')
  await tapButton(page, 'Back')
  await tapButton(page, 'Open chat')
  await captureScreen(page, 'den-chat-leader-list')
  await tapButton(page, /^Announcements/)
  await getButton(page, /^End voting and pick/).scrollIntoViewIfNeeded()
  await captureScreen(page, 'announcements-leader')
  await tapButton(page, "Enter a family's vote")
  await captureScreen(page, 'announcements-ballot-families')
  await tapButton(page, /^Rosa Ibarra/)
  await page.getByRole('dialog').getByRole('checkbox').first().click()
  await captureScreen(page, 'announcements-family-ballot')
  await tapButton(page, 'Save vote')
  await getText(page, /^5 families voted/).waitFor()
  await tapButton(page, /^End voting and pick/)
  await getText(page, 'Pack hike').scrollIntoViewIfNeeded()
  await captureScreen(page, 'announcements-poll-closed')
  await tapButton(page, 'Add an event, poll or pin')
  await captureScreen(page, 'announcements-editor')
  await tapButton(page, /^Find a date/)
  await getField(page, 'Question').fill('Which day works for the food drive?')
  await tapButton(page, 'Add a date')
  await tapButton(page, 'Post to the pack')
  await captureScreen(page, 'announcements-editor-poll')
  await getField(page, 'Event name').fill('Food drive')
  await tapButton(page, 'Post to the pack')
  await getText(page, /^No votes/).waitFor()
})
