import { act, fireEvent, screen } from '@testing-library/react-native'

import {
  buildDatePoll,
  createGroup,
  getAnnouncementsId,
  postAnnouncement,
} from '../../dev/seeding/chat'
import { createEventWithSheet } from '../../dev/seeding/responses'
import { getMemberKey } from '../../dev/seeding/TestApi'
import { leaveGroup, listGroupMembers, listMessages } from '../../src/api/chat'
import { changeMemberRole, updateMemberPosition } from '../../src/api/members'
import { castBallot, getNoticeBoard } from '../../src/api/noticeBoard'
import { selectCalendarEntries } from '../../src/redux/calendar/calendarSelectors'
import { createPollEvent } from '../../src/redux/chat/noticeBoardThunks'
import { selectOwnRsvp } from '../../src/redux/feeds/feedSelectors'
import { networkChanged } from '../../src/redux/status/statusSlice'
import type { AppStore } from '../../src/redux/store'
import { interceptRequests, rejectWithTimeout } from '../support/interceptRequests'
import { createPackFixture, openMemberStore } from './createPackFixture'
import { renderRoutes } from './renderRoutes'

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] })

async function pressText(text: RegExp | string) {
  await fireEvent.press(screen.getByText(text))
  await act(() => jest.advanceTimersByTimeAsync(1000))
}

async function createPackWithPoll() {
  const pack = await createPackFixture()
  const poll = buildDatePoll()
  const { channelId, id: messageId } = await postAnnouncement(pack.leader, 'Which day?', { poll })
  return { messageId, pack, poll, route: { name: 'Channel', params: { channelId } } }
}

function listHikeDates(store: AppStore) {
  return selectCalendarEntries(store.getState())
    .filter(({ title }) => title === 'Pack hike')
    .map(({ startDate }) => startDate)
}

test('offline before the first download, the banner does not mention saved messages', async () => {
  const pack = await createPackFixture()
  const { httpAdapter, interceptor } = interceptRequests(pack.api.connection)
  interceptor.handleRequest = (request) =>
    request.url?.includes(`/packs/${pack.packId}/`)
      ? rejectWithTimeout(request)
      : interceptor.forwardRequest(request)
  const store = await openMemberStore(pack, 'parent', { httpAdapter })
  store.dispatch(networkChanged(false))

  await renderRoutes(store, { name: 'Chat' })

  expect(screen.getByText(/Reconnect to see your messages/)).toBeOnTheScreen()
})

test('a parent who leaves a group during a rename stays out', async () => {
  const pack = await createPackFixture()
  const { channelId, leader, packId, parent } = pack
  const group = { channelId, name: 'Wolf den', userIds: [parent.user.id] }
  const store = await openMemberStore(pack, 'leader')
  await renderRoutes(store, { name: 'Chat' }, { name: 'GroupEditor', params: { group, packId } })
  await fireEvent.changeText(screen.getByLabelText('Group name'), 'Derby crew')

  await act(() => leaveGroup(parent.http, { channelId, packId }))
  await pressText('Save')

  expect(store.getState().chat.channels[channelId]?.name).toBe('Derby crew')
  expect(await listGroupMembers(leader.http, { channelId, packId })).toMatchObject([
    { id: leader.user.id },
  ])
})

test('a leader takes over a group whose only leader was demoted', async () => {
  const pack = await createPackFixture()
  const coleader = await pack.api.createColeader(pack.leader)
  const channelId = await createGroup(coleader, [pack.parent], 'Derby crew')
  await changeMemberRole(pack.leader.http, getMemberKey(coleader), 'parent')
  const store = await openMemberStore(pack, 'leader')
  await renderRoutes(store, { name: 'Chat' })

  await pressText('Take over group')

  expect(store.getState().chat.channels[channelId]).toMatchObject({ postingRestriction: null })
})

test('declining a household takes it off the list of those who wait', async () => {
  const pack = await createPackFixture()
  await pack.api.createParent(pack.leader, 'Dana Wu', { dens: ['Bear'] })
  await renderRoutes(await openMemberStore(pack, 'leader'), { name: 'DenAdmissions' })

  await fireEvent.press(screen.getByLabelText('Take Dana Wu out of Bear'))
  await pressText('Take out of den')

  expect(screen.getByText('No one is waiting')).toBeOnTheScreen()
})

test('before a household is declined, the leader is told that it leaves the den', async () => {
  const pack = await createPackFixture()
  await pack.api.createParent(pack.leader, 'Dana Wu', { dens: ['Bear'] })
  await renderRoutes(await openMemberStore(pack, 'leader'), { name: 'DenAdmissions' })

  await fireEvent.press(screen.getByLabelText('Take Dana Wu out of Bear'))

  expect(screen.getByText(/stop getting this den's events and reminders/)).toBeOnTheScreen()
})

test('a leader enters the ballot of a family without the app', async () => {
  const { pack, route } = await createPackWithPoll()
  await renderRoutes(await openMemberStore(pack, 'leader'), route)
  await pressText("Enter a family's vote")
  await pressText('Rosa Ibarra')

  await fireEvent.press(screen.getAllByRole('checkbox').at(-1)!)
  await pressText('Save vote')

  const { polls } = await getNoticeBoard(pack.leader.http, pack.packId)
  expect(polls).toMatchObject([{ ownOptionIndexes: [], voteCounts: [0, 0, 1] }])
})

test.each([
  ['Park in lot A.', ['Park in lot A.']],
  ['Park in lot B.', ['Park in lot A.', 'Park in lot B.']],
])('posting "%s" after a lost response stores %j', async (body, expectedBodies) => {
  const pack = await createPackFixture()
  const channelId = await getAnnouncementsId(pack.leader)
  const { httpAdapter, interceptor } = interceptRequests(pack.api.connection)
  const store = await openMemberStore(pack, 'leader', { httpAdapter })
  await renderRoutes(store, { name: 'Chat' }, { name: 'AnnouncementEditor', params: { channelId } })
  interceptor.handleRequest = async (config) => {
    interceptor.handleRequest = interceptor.forwardRequest
    await interceptor.forwardRequest(config)
    return rejectWithTimeout(config)
  }
  await fireEvent.changeText(screen.getByLabelText('Announcement'), 'Park in lot A.')
  await pressText('Post to the pack')
  await act(() => jest.advanceTimersByTimeAsync(60_000))

  await fireEvent.changeText(screen.getByLabelText('Announcement'), body)
  await pressText('Post to the pack')

  const since = pack.announcement.revision
  const { messages } = await listMessages(pack.parent.http, channelId, { since })
  expect(messages.map((message) => message.body)).toEqual(expectedBodies)
})

test('checking two options stores one ballot with both', async () => {
  const { pack, route } = await createPackWithPoll()
  await renderRoutes(await openMemberStore(pack, 'parent'), route)

  await fireEvent.press(screen.getAllByRole('checkbox')[0]!)
  await fireEvent.press(screen.getAllByRole('checkbox')[2]!)
  await act(() => jest.advanceTimersByTimeAsync(1000))

  const { polls } = await getNoticeBoard(pack.leader.http, pack.packId)
  expect(polls).toMatchObject([{ ballotCount: 1, voteCounts: [1, 0, 1] }])
})

test('one tap turns the winning date into an event and ends the voting', async () => {
  const { messageId, pack, poll, route } = await createPackWithPoll()
  await castBallot(pack.parent.http, messageId, [1])
  const store = await openMemberStore(pack, 'leader')
  await renderRoutes(store, route)

  await pressText(/^End voting and pick/)

  expect(listHikeDates(store)).toEqual([poll.options[1]])
  expect(screen.getByText(/voting has ended/)).toBeOnTheScreen()
})

test('two phones that schedule one poll create one event', async () => {
  const { messageId, pack, poll } = await createPackWithPoll()
  const date = poll.options[0]!
  const stores = [await openMemberStore(pack, 'leader'), await openMemberStore(pack, 'leader')]

  stores.forEach((store) => store.dispatch(createPollEvent(messageId, date)))
  await jest.advanceTimersByTimeAsync(5000)

  expect(listHikeDates(await openMemberStore(pack, 'parent'))).toEqual([date])
  expect(stores.flatMap((store) => store.getState().planning.failures)).toEqual([])
})

test("an announcement's event card takes an RSVP", async () => {
  const pack = await createPackFixture()
  const { event } = await createEventWithSheet(pack.leader)
  const { channelId } = await postAnnouncement(pack.leader, 'Use door 4.', { eventId: event.id })
  const store = await openMemberStore(pack, 'parent')
  await renderRoutes(store, { name: 'Channel', params: { channelId } })

  await pressText('No')

  expect(selectOwnRsvp(store.getState(), event.id)?.answer).toBe('no')
})

test("a web address in an event's details is a link", async () => {
  const pack = await createPackFixture()
  const familyDetails = 'Rules: https://example.org/derby.'
  const { event } = await createEventWithSheet(pack.leader, 2, { familyDetails })

  await renderRoutes(await openMemberStore(pack, 'parent'), {
    name: 'EventDetail',
    params: { eventId: event.id },
  })

  expect(screen.getByRole('link', { name: 'https://example.org/derby' })).toBeOnTheScreen()
})

test.each([
  ['', /Den leader/],
  ['Treasurer', /Treasurer/],
])("a den leader's message with the title %j is labeled %s", async (title, expected) => {
  const pack = await createPackFixture()
  const { channelId, den, leader } = pack
  await updateMemberPosition(leader.http, getMemberKey(leader), { ledDenIds: [den.id], title })

  await renderRoutes(await openMemberStore(pack, 'parent'), {
    name: 'Channel',
    params: { channelId },
  })

  expect(screen.getByText(expected)).toBeOnTheScreen()
})
