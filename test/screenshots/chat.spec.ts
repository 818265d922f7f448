import {
  createGroup,
  createPackWithGroup,
  getAnnouncementsId,
  postMessages,
} from '../../dev/seeding/chat'
import { buildHouseholdDens } from '../../dev/seeding/dens'
import type { TestApi } from '../../dev/seeding/TestApi'
import { deleteMessage, markChannelRead, openDirectChannel } from '../../src/api/chat'
import { changeMemberRole } from '../../src/api/members'
import { joinPack } from '../../src/api/packs'
import {
  getButton,
  getField,
  getText,
  signInFromWelcome,
  tapButton,
  tapTab,
} from '../e2e/support/actions'
import { getMessages, openGroupAsParent, submitMessage } from '../e2e/support/chatActions'
import { test } from '../e2e/support/fixtures'
import { captureScreen } from './captureScreen'

const LONG_NAME = 'Alexandria Montgomery-Featherstonehaugh de la Cruz'

async function createConversations(api: TestApi) {
  const leader = await api.createLeader()
  const parent = await api.createParent(leader)
  const coleader = await api.createParent(leader, 'Chris Okafor')
  const otherParent = await api.createParent(leader, 'Dana Wu')
  const { packId } = leader
  await changeMemberRole(leader.http, { packId, memberId: coleader.membership.id }, 'coleader')
  const groupId = await createGroup(leader, [parent, coleader, otherParent])
  const crewId = await createGroup(leader, [parent], 'Derby crew')
  const { channelId: directId } = await openDirectChannel(parent.http, packId, leader.user.id)
  await postMessages(
    api,
    leader,
    await getAnnouncementsId(leader),
    'Derby rules are at https://example.org/derby.',
    'The front lot is closed tonight. Park behind the school and use door 4.',
  )
  await postMessages(api, parent, crewId, 'I can bring the scale')
  await postMessages(api, parent, directId, 'Can we weigh in a little late?')
  await postMessages(
    api,
    coleader,
    groupId,
    'Car workshop is Thursday at 6. Bring your kit and a shirt that can take paint.',
  )
  await postMessages(api, parent, groupId, 'We’ll be there. Does the block need to be cut first?')
  await postMessages(api, coleader, groupId, 'No, just draw the shape on it.')
  await deleteMessage(parent.http, await postMessages(api, parent, groupId, 'Oops'))
  await markChannelRead(parent.http, groupId, 5)
  await postMessages(api, otherParent, groupId, 'We already lost an axle.', 'Any spares?')
  return { leader, parent }
}

test('chat as a parent', async ({ api, page }) => {
  await signInFromWelcome(page, (await createConversations(api)).parent)
  await getButton(page, /^Announcements/).scrollIntoViewIfNeeded()
  await captureScreen(page, 'chat-parent-home')
  await tapTab(page, 'Chat')
  await captureScreen(page, 'chat-list')
  await tapButton(page, /^Announcements/)
  await captureScreen(page, 'chat-announcements')
  await tapButton(page, 'Back')
  await tapButton(page, /^Wolf den/)
  await getMessages(page).filter({ hasText: 'Car workshop' }).waitFor()
  await page.context().setOffline(true)
  await captureScreen(page, 'chat-channel-offline')
  await page.context().setOffline(false)
  await getField(page, 'Message').fill('A long pasted paragraph. '.repeat(82))
  await captureScreen(page, 'chat-message-too-long')
  await getMessages(page).first().click()
  await captureScreen(page, 'chat-message-menu')
  await tapButton(page, 'Block Dana Wu')
  await tapButton(page, 'Block')
  await tapButton(page, 'Back')
  await tapButton(page, 'Blocked people')
  await captureScreen(page, 'chat-blocked-people')
})

test('chat as a leader', async ({ api, page }) => {
  const { leader } = await createConversations(api)
  const { http } = await api.createAdult(LONG_NAME)
  await joinPack(http, {
    code: leader.inviteCode,
    dens: buildHouseholdDens(['Wolf', 'Bear'], leader.membership.pack),
  })
  await signInFromWelcome(page, leader)
  await getButton(page, /^Derby crew/).scrollIntoViewIfNeeded()
  await captureScreen(page, 'chat-leader-home')
  await tapButton(page, 'Open chat')
  await tapButton(page, /^Announcements/)
  await captureScreen(page, 'chat-seen-by')
  await tapButton(page, 'Back')
  await tapButton(page, 'New message')
  await captureScreen(page, 'chat-contacts')
  await tapButton(page, /^New group/)
  await getField(page, 'Group name').fill('Blue and Gold banquet decorations and cleanup committee')
  await page.getByRole('checkbox', { name: 'Bear', exact: true }).click()
  await captureScreen(page, 'chat-group-editor')
  await tapButton(page, 'Create group')
  await getText(page, 'No messages yet').waitFor()
  await captureScreen(page, 'chat-channel-empty')
  await tapButton(page, 'Details')
  await getText(page, LONG_NAME).waitFor()
  await captureScreen(page, 'chat-group-details')
})

test('a failed chat message', async ({ api, page }) => {
  await page.routeWebSocket(/\/socket$/, (socket) => socket.onMessage(() => socket.close()))
  await openGroupAsParent(page, (await createPackWithGroup(api)).parent)
  await submitMessage(page, `See https://example.org/${'a'.repeat(80)}`)
  await getButton(page, 'Try again').waitFor()
  await captureScreen(page, 'chat-message-failed')
})

test('a chat message with a blocked word', async ({ api, page }) => {
  await openGroupAsParent(page, (await createPackWithGroup(api)).parent)
  await submitMessage(page, 'The weather looks shitty for Saturday. Are we still on?')
  await getButton(page, 'Edit message').waitFor()
  await captureScreen(page, 'chat-message-blocked')
})
