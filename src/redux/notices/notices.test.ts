import { postAnnouncement } from '../../../dev/seeding/chat'
import { createPackFixture, openMemberStore } from '../../../test/screens/createPackFixture'
import { interceptRequests, rejectWithTimeout } from '../../../test/support/interceptRequests'
import { getNotices } from '../../api/notices'
import { cancelEvent, restoreEvent } from '../calendar/calendarThunks'
import { selectRecord } from '../planning/planningSelectors'
import { selectIsChangeUnsent, selectShownNotice } from './noticeSelectors'
import { noticeSeen } from './noticesSlice'
import { setHouseholdTold } from './noticeThunks'
import { selectHouseholdReach } from './reachSelectors'

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] })

function waitForRetries() {
  return jest.advanceTimersByTimeAsync(60_000)
}

async function openPhone(pack, role) {
  const { httpAdapter, interceptor } = interceptRequests(pack.api.connection)
  const store = await openMemberStore(pack, role, { httpAdapter })
  function setOffline(isOffline: boolean) {
    interceptor.handleRequest = isOffline ? rejectWithTimeout : interceptor.forwardRequest
  }
  return { ...store, setOffline }
}

/** Jordan Tate said yes to the event. Rosa Ibarra has no app. */
async function cancelDerby({ isOffline = false } = {}) {
  const pack = await createPackFixture()
  const leader = await openPhone(pack, 'leader')
  const eventId = pack.event.id
  leader.setOffline(isOffline)
  leader.dispatch(cancelEvent(pack.event, 'Snow'))
  await waitForRetries()
  const listRows = () => selectHouseholdReach(leader.getState(), { eventIds: [eventId] })
  const restoreDerby = () =>
    leader.dispatch(restoreEvent(selectRecord(leader.getState(), 'event', eventId)))
  return { eventId, leader, listRows, pack, restoreDerby }
}

function showNotice(parent, { event, packId }) {
  parent.dispatch(noticeSeen({ id: selectShownNotice(parent.getState(), event.id).id, packId }))
}

test("the list includes a family without the app, and not the leader's own", async () => {
  const { listRows } = await cancelDerby()

  expect(listRows().map(({ household }) => household)).toMatchObject([
    { memberNames: ['Jordan Tate'] },
    { profile: { name: 'Rosa Ibarra' } },
  ])
})

test('a phone that only fetched the cancellation is unreached', async () => {
  const { listRows, pack } = await cancelDerby()

  await openPhone(pack, 'parent')

  expect(listRows()[0].status).toBe('unreached')
})

test('a notice that was seen offline is reported when the connection returns', async () => {
  const { listRows, pack } = await cancelDerby()
  const parent = await openPhone(pack, 'parent')
  parent.setOffline(true)
  showNotice(parent, pack)
  await waitForRetries()
  expect(listRows()[0].status).toBe('unreached')

  parent.setOffline(false)
  await waitForRetries()

  expect(listRows()[0].status).toBe('seen')
})

test('an unsent newer change needs seeing again', async () => {
  const { leader, listRows, pack, restoreDerby } = await cancelDerby()
  showNotice(await openPhone(pack, 'parent'), pack)
  await waitForRetries()
  leader.setOffline(true)

  restoreDerby()

  expect(listRows()[0].status).toBe('unreached')
})

test.each([true, false])('a cancellation is unsent if made offline: %s', async (isOffline) => {
  const { eventId, leader } = await cancelDerby({ isOffline })

  expect(selectIsChangeUnsent(leader.getState(), eventId)).toBe(isOffline)
})

test('a mark made before the cancellation was sent reaches the server', async () => {
  const { leader, listRows, pack } = await cancelDerby({ isOffline: true })
  leader.dispatch(setHouseholdTold(listRows()[0], true))

  leader.setOffline(false)
  await waitForRetries()

  const { eventNotices, marks } = await getNotices(pack.leader.http, pack.packId)
  expect(marks).toMatchObject([{ leaderName: 'Maria Lopez', noticeId: eventNotices[0].id }])
})

test('a mark is dropped if its unsent cancellation is undone', async () => {
  const { leader, listRows, pack, restoreDerby } = await cancelDerby({ isOffline: true })
  leader.dispatch(setHouseholdTold(listRows()[0], true))
  restoreDerby()

  leader.setOffline(false)
  await waitForRetries()

  expect((await getNotices(pack.leader.http, pack.packId)).marks).toEqual([])
  expect(leader.getState().notices.queuedMarks).toEqual([])
})

test('a stored mark can be undone', async () => {
  const { leader, listRows } = await cancelDerby()
  leader.dispatch(setHouseholdTold(listRows()[0], true))
  await waitForRetries()
  expect(listRows()[0].status).toBe('told')

  leader.dispatch(setHouseholdTold(listRows()[0], false))
  await waitForRetries()

  expect(listRows()[0].status).toBe('unreached')
})

test('seeing an announcement does not count for an older one', async () => {
  const pack = await createPackFixture()
  const olderMessage = await postAnnouncement(pack.leader, 'Use door 4.')
  const newerMessage = await postAnnouncement(pack.leader, 'Dues are due.')
  const leader = await openPhone(pack, 'leader')
  const parent = await openPhone(pack, 'parent')

  parent.dispatch(noticeSeen({ id: newerMessage.id, packId: pack.packId }))
  await waitForRetries()

  const statuses = [olderMessage, newerMessage].map(
    ({ channelId, id }) =>
      selectHouseholdReach(leader.getState(), { channelId, messageId: id })[0].status,
  )
  expect(statuses).toEqual(['unreached', 'seen'])
})
