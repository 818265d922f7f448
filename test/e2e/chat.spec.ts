import {
  buildBodies,
  createPackWithGroup,
  getAnnouncementsId,
  postAnnouncement,
  postMessages,
} from '../../dev/seeding/chat'
import { deleteMessage, openDirectChannel } from '../../src/api/chat'
import { removeMember, setMemberMuted } from '../../src/api/members'
import { getNotices } from '../../src/api/notices'
import { updateOwnDens } from '../../src/api/packs'
import {
  getButton,
  getField,
  getText,
  restartApp,
  signInFromWelcome,
  tapButton,
  tapChip,
  tapTab,
} from './support/actions'
import { getMessages, openGroupAsParent, submitMessage } from './support/chatActions'
import { expect, test } from './support/fixtures'

test('a parent can start a direct message only with a leader @acceptance-8', async ({
  api,
  page,
}) => {
  const { leader, packId, parent } = await createPackWithGroup(api)
  const otherParent = await api.createParent(leader, 'Dana Wu')
  await signInFromWelcome(page, parent)

  await tapTab(page, 'Chat')
  await tapButton(page, 'Message a leader')

  await expect(getButton(page, /^Maria Lopez/)).toBeVisible()
  await expect(page.getByText('Dana Wu')).toHaveCount(0)
  await expect(openDirectChannel(parent.http, packId, otherParent.user.id)).rejects.toMatchObject({
    status: 403,
  })
})

test("a den's chat follows its families @den-chat", async ({ api, openPhone }) => {
  const leader = await api.createLeader()
  const leaderPage = await openPhone(leader)
  const parent = await api.createParent(leader, 'Jordan Tate', { dens: ['Wolf'] })
  await api.createParent(leader, 'Dana Wu', { dens: ['Wolf'] })
  const parentPage = await openPhone(parent)

  await test.step('a new family waits until a leader admits it', async () => {
    await tapTab(parentPage, 'Chat')
    await expect(getText(parentPage, 'Waiting for a leader to let you in')).toBeVisible()
    await tapButton(leaderPage, 'Let them all in')
    await expect(getButton(parentPage, /^Wolf den/)).toBeVisible()
  })

  await test.step("a leader's message notifies the family", async () => {
    await tapButton(leaderPage, 'Chat')
    await tapButton(leaderPage, /^Wolf den No messages/)
    await submitMessage(leaderPage, 'Bring a shoebox tonight')
    await tapTab(parentPage, 'Home')
    await tapButton(parentPage, 'Notifications, 1 unread')
    await tapButton(parentPage, /Maria Lopez in Wolf den/)
    await expect(getMessages(parentPage)).toHaveText(['Bring a shoebox tonight'])
  })

  await test.step('a parent sees the leaders and no other family', async () => {
    await tapButton(parentPage, 'Details')
    await expect(getText(parentPage, 'Maria Lopez')).toBeVisible()
    await expect(parentPage.getByText('Dana Wu')).toHaveCount(0)
  })

  await test.step('leaving the den closes its chat', async () => {
    await updateOwnDens(parent.http, parent.packId, [])
    await expect(
      parentPage.getByRole('heading', { name: 'This conversation is gone' }),
    ).toBeVisible()
  })
})

test('messages sent during an outage arrive once and in order @chat-reconnect', async ({
  api,
  page,
}) => {
  const { channelId, leader, parent } = await createPackWithGroup(api)
  await openGroupAsParent(page, parent)
  const deletedId = await postMessages(api, leader, channelId, 'First', 'Mistake')
  await expect(getMessages(page)).toHaveText(['Mistake', 'First'])
  await getField(page, 'Message').fill('Fourth')

  await page.context().setOffline(true)
  await expect(getButton(page, 'Send')).toBeDisabled()
  await postMessages(api, leader, channelId, 'Second', 'Third')
  await deleteMessage(leader.http, deletedId)
  await expect(getMessages(page)).toHaveText(['Mistake', 'First'])
  await page.context().setOffline(false)
  await tapButton(page, 'Send')

  await expect(getText(page, 'Sent')).toBeVisible()
  await expect(getMessages(page)).toHaveText(['Fourth', 'Third', 'Second', 'First'])
})

test('a direct message appears on the Home screen of the leader', async ({ api, openPhone }) => {
  const { leader, parent } = await createPackWithGroup(api)
  const leaderPage = await openPhone(leader)
  const parentPage = await openPhone(parent)
  await tapTab(parentPage, 'Chat')
  await tapButton(parentPage, 'Message a leader')
  await tapButton(parentPage, /^Maria Lopez/)

  await submitMessage(parentPage, 'Can we weigh in late?')

  await expect(getButton(leaderPage, 'Chat, 1 unread')).toBeVisible()
  await expect(getButton(leaderPage, /^Jordan Tate Can we weigh in late/)).toBeVisible()
})

test('a leader sees how many families read an announcement', async ({ api, openPhone }) => {
  const { leader, parent } = await createPackWithGroup(api)
  await api.createParent(leader, 'Dana Wu')
  await postMessages(api, leader, await getAnnouncementsId(leader), 'Use door 4.')
  const leaderPage = await openPhone(leader)
  await tapButton(leaderPage, 'Chat')
  await tapButton(leaderPage, /^Announcements/)
  await expect(getText(leaderPage, 'Seen by 0 of 2 families')).toBeVisible()

  await tapButton(await openPhone(parent), /^Announcements/)

  await tapButton(leaderPage, 'Seen by 1 of 2 families')
  await expect(getText(leaderPage, '1 saw it in the app')).toBeVisible()
})

test('an announcement is seen only once it scrolls into view', async ({ api, page }) => {
  const leader = await api.createLeader()
  await postAnnouncement(leader, 'Use door 4.')
  await postAnnouncement(leader, 'Packing list\n'.repeat(30))
  async function listSeenSequences() {
    const { seenAnnouncements } = await getNotices(leader.http, leader.packId)
    return seenAnnouncements.flatMap(({ sequences }) => sequences)
  }

  await signInFromWelcome(page, await api.createParent(leader))
  await tapButton(page, /^Announcements/)
  await expect.poll(listSeenSequences).toEqual([2])

  await getText(page, 'Use door 4.').evaluate((element) =>
    element.scrollIntoView({ block: 'center' }),
  )

  await expect.poll(listSeenSequences).toEqual([1, 2])
})

test('a draft survives a restart', async ({ api, page }) => {
  await openGroupAsParent(page, (await createPackWithGroup(api)).parent)
  await getField(page, 'Message').fill('Half a thought')

  await restartApp(page)
  await tapTab(page, 'Chat')
  await tapButton(page, /^Wolf den Draft/)

  await expect(getField(page, 'Message')).toHaveValue('Half a thought')
})

test('an open channel explains a mute and a removal', async ({ api, page }) => {
  const { leader, packId, parent } = await createPackWithGroup(api)
  const memberKey = { packId, memberId: parent.membership.id }
  await openGroupAsParent(page, parent)

  await setMemberMuted(leader.http, memberKey, true)
  await expect(getText(page, /^A leader has muted you/)).toBeVisible()

  await removeMember(leader.http, memberKey)
  await expect(getText(page, "You're no longer in Pack 214")).toBeVisible()
})

test('a member reports a message and blocks its sender', async ({ api, page }) => {
  const { channelId, leader, parent } = await createPackWithGroup(api)
  await postMessages(api, leader, channelId, 'Buy now')
  await openGroupAsParent(page, parent)

  await getMessages(page).click()
  await tapButton(page, 'Report message')
  await tapChip(page, 'Spam')
  await tapButton(page, 'Send report')
  await expect(getText(page, 'Report sent. Thank you.')).toBeVisible()
  await getMessages(page).click()
  await tapButton(page, 'Block Maria Lopez')
  await tapButton(page, 'Block')

  await expect(getText(page, /Buy now/)).toHaveCount(0)
  await tapButton(page, 'Back')
  await expect(page.getByText('Buy now')).toHaveCount(0)
})

test('a long channel opens at its first unread message and loads older ones', async ({
  api,
  page,
}) => {
  const { channelId, leader, parent } = await createPackWithGroup(api)
  await postMessages(api, leader, channelId, ...buildBodies(110))

  await openGroupAsParent(page, parent)

  await expect(getText(page, 'Message 13')).toBeInViewport()
  await expect(getText(page, 'Message 1')).toBeAttached()
  await tapButton(page, 'Latest')
  await expect(getText(page, 'Message 110')).toBeInViewport()
})

test('deleting a group returns to the chat list', async ({ api, page }) => {
  await signInFromWelcome(page, (await createPackWithGroup(api)).leader)
  await tapButton(page, 'Chat')
  await tapButton(page, /^Wolf den/)
  await tapButton(page, 'Details')

  await tapButton(page, 'Delete group')
  await tapButton(page.getByRole('dialog'), 'Delete group')

  await expect(getText(page, /^Each den gets its own chat/)).toBeVisible()
})
