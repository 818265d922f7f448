import { act, fireEvent, screen } from '@testing-library/react-native'

import { createFakeCredential } from '../../dev/fakeApi/createFakeApi'
import { buildRsvpValues } from '../../dev/seeding/responses'
import { getMemberKey } from '../../dev/seeding/TestApi'
import { changeMemberRole, removeMember } from '../../src/api/members'
import { cancelEvent } from '../../src/redux/calendar/calendarThunks'
import { moveBlock } from '../../src/redux/meetings/meetingThunks'
import { setHouseholdTold } from '../../src/redux/notices/noticeThunks'
import { saveRsvp } from '../../src/redux/responses/rsvpThunks'
import { interceptRequests, rejectWithTimeout } from '../support/interceptRequests'
import { createPackFixture, openMemberStore } from './createPackFixture'
import { renderRoutes } from './renderRoutes'

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] })

function demoteMember(http, memberKey) {
  return changeMemberRole(http, memberKey, 'parent')
}

/** A co-leader dispatches `createEdit(pack)` offline, loses access, reconnects and opens the list. */
async function openFailures(createEdit, endAccess) {
  const pack = await createPackFixture()
  const coleader = await pack.api.createColeader(pack.leader)
  const { httpAdapter, interceptor } = interceptRequests(pack.api.connection)
  const identity = { requestCredential: () => createFakeCredential('google', coleader.login) }
  const store = await openMemberStore(pack, 'leader', { httpAdapter, identity })
  interceptor.handleRequest = rejectWithTimeout
  store.dispatch(createEdit(pack))
  await endAccess(pack.leader.http, getMemberKey(coleader))
  await jest.advanceTimersByTimeAsync(1000)
  interceptor.handleRequest = interceptor.forwardRequest
  await jest.advanceTimersByTimeAsync(60_000)
  const navigation = await renderRoutes(store, { name: 'Tabs' })
  await act(() => navigation.navigate('SyncFailures'))
}

describe.each([
  ['demotion', demoteMember],
  ['removal', removeMember],
])('after a %s', (_name, endAccess) => {
  test('a cancellation without a reason is listed with its event', async () => {
    await openFailures(({ event }) => cancelEvent(event, ''), endAccess)

    expect(screen.getByText('Canceling the event')).toBeOnTheScreen()
    expect(screen.getByText(/^Pinewood Derby\s· /)).toBeOnTheScreen()
  })

  test("another family's RSVP is listed", async () => {
    await openFailures(
      ({ event, household }) => saveRsvp(event.id, buildRsvpValues(), household.householdId),
      endAccess,
    )

    expect(screen.getByText("Another family's RSVP")).toBeOnTheScreen()
  })

  test('a told mark is listed', async () => {
    await openFailures(
      ({ announcement, household }) =>
        setHouseholdTold(
          { household: { id: household.householdId }, unseenNoticeIds: [announcement.id] },
          true,
        ),
      endAccess,
    )

    expect(screen.getByText('Marking who was told')).toBeOnTheScreen()
  })
})

test('a cancellation with a reason is under the title of its event', async () => {
  await openFailures(({ event }) => cancelEvent(event, 'Snow'), demoteMember)

  expect(screen.getByRole('heading', { name: 'Pinewood Derby' })).toBeOnTheScreen()
})

test('equal changes of one event share a line', async () => {
  await openFailures(({ meeting }) => moveBlock(meeting.id, 0, 1), demoteMember)

  expect(screen.getByText('Block: new order (2)')).toBeOnTheScreen()
})

test('Discard removes every listed change', async () => {
  await openFailures(({ meeting }) => moveBlock(meeting.id, 0, 1), demoteMember)

  await fireEvent.press(screen.getByText('Discard'))

  expect(screen.getByText('All sorted')).toBeOnTheScreen()
})
