import { act, fireEvent, screen } from '@testing-library/react-native'

import {
  buildBlocks,
  buildEvent,
  buildMeeting,
  buildPublishedMeeting,
  getDateFromToday,
} from '../../dev/seeding/records'
import { buildRsvpValues, createEventWithSheet } from '../../dev/seeding/responses'
import { getMemberKey, pushDens, pushRecords, TestApi } from '../../dev/seeding/TestApi'
import { removeMember } from '../../src/api/members'
import { saveOwnRsvp } from '../../src/api/responses'
import { buildCreate, buildUpdate } from '../../src/domain/records/changes'
import { refreshAllResources } from '../../src/redux/account/sessionListeners'
import { packActivated } from '../../src/redux/packs/packsSlice'
import { saveChanges } from '../../src/redux/planning/planningThunks'
import { foregroundChanged } from '../../src/redux/status/statusSlice'
import { openMemberStore } from './createPackFixture'
import { renderRoutes } from './renderRoutes'

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] })

function buildEventIn(dayCount, values?) {
  const date = getDateFromToday(dayCount)
  return buildEvent({ start: `${date}T15:00:00.000Z`, end: `${date}T16:00:00.000Z`, ...values })
}

async function createPack(...events) {
  const api = new TestApi()
  const leader = await api.createLeader()
  const parent = await api.createParent(leader, 'Jordan Tate', { dens: ['Wolf'] })
  await pushRecords(
    leader,
    events.map((event) => buildCreate('event', event)),
  )
  return { api, leader, parent }
}

async function openScreen(pack, name = 'Tabs') {
  await renderRoutes(await openMemberStore(pack, 'parent'), { name })
}

async function pressText(text) {
  await fireEvent.press(screen.getByText(text))
  await act(() => jest.advanceTimersByTimeAsync(1000))
}

test('a canceled event is listed with its reason, apart from the RSVP question', async () => {
  const cancellation = { canceledAt: new Date().toISOString(), cancelReason: 'Snow' }
  await openScreen(
    await createPack(
      buildEventIn(2),
      buildEventIn(3, cancellation),
      buildEventIn(4, { title: 'Hike' }),
    ),
  )

  const texts = screen.getAllByText(/Change of plans|Snow|Are you coming|Hike/)

  expect(texts.map(({ props }) => props.children)).toEqual([
    'Change of plans',
    'Canceled\u00a0· Snow',
    'Are you coming?',
    'Hike',
  ])
})

test('an unanswered event precedes an earlier one that is answered', async () => {
  const hike = buildEventIn(3, { title: 'Hike' })
  const pack = await createPack(buildEventIn(2), hike, buildEventIn(4, { title: 'Picnic' }))
  await saveOwnRsvp(pack.parent.http, hike.id, buildRsvpValues())

  await openScreen(pack)

  expect(screen.getAllByText(/Hike|Picnic/)[0]).toHaveTextContent('Picnic')
})

test('a card stays in its section after its answer', async () => {
  await openScreen(await createPack(buildEventIn(2), buildEventIn(3)))

  await fireEvent.press(screen.getAllByText('No')[1])
  await act(() => jest.advanceTimersByTimeAsync(1000))

  expect(screen.getByText('Are you coming?')).toBeOnTheScreen()
})

test('an answered card changes its section when the app moves to the background', async () => {
  const store = await openMemberStore(await createPack(buildEventIn(2), buildEventIn(3)), 'parent')
  await renderRoutes(store, { name: 'Tabs' })
  await fireEvent.press(screen.getAllByText('No')[1])
  await act(() => jest.advanceTimersByTimeAsync(1000))

  await act(() => store.dispatch(foregroundChanged(false)))

  expect(screen.getByText('Coming up')).toBeOnTheScreen()
})

test("an event's page shows a plan that has its own title in full", async () => {
  const pack = await createPack(buildEventIn(2))
  const { changes, meeting } = buildPublishedMeeting()
  const [block] = buildBlocks(meeting, [{ title: 'Knot Relay' }])
  await pushRecords(pack.leader, [...changes, buildCreate('block', block)])
  await pushRecords(pack.leader, [buildUpdate('meeting', meeting, { title: 'Box Town' })])
  const route = { name: 'EventDetail', params: { eventId: meeting.eventId } }

  await renderRoutes(await openMemberStore(pack, 'parent'), route)

  expect(screen.getByText('The plan · Box Town')).toBeOnTheScreen()
  expect(screen.getByText('Knot Relay')).toBeOnTheScreen()
})

test('an event that the household attends links to its packing list', async () => {
  const campout = buildEventIn(2, { packingList: ['Tent'] })
  const pack = await createPack(campout)
  await saveOwnRsvp(pack.parent.http, campout.id, buildRsvpValues())
  await openScreen(pack)

  await pressText('What to pack')

  expect(screen.getByText('Tent')).toBeOnTheScreen()
})

test('a pack whose events are over shows that nothing is coming up', async () => {
  await openScreen(await createPack(buildEventIn(-2)))

  expect(screen.getByText('Nothing coming up')).toBeOnTheScreen()
})

test("the list of sign-ups omits another den's event", async () => {
  const pack = await createPack(buildEventIn(2))
  const denIds = await pushDens(pack.leader, ['Bear'])
  await createEventWithSheet(pack.leader, 2, { denIds, title: 'Bear hike' })
  await createEventWithSheet(pack.leader, 2, { title: 'Pack hike' })

  await openScreen(pack, 'FamilySignups')

  expect(screen.getByText(/hike/)).toHaveTextContent(/Pack hike/)
})

test('a parent with meetings of their own is told where those are', async () => {
  const pack = await createPack(buildEventIn(2))
  const store = await openMemberStore(pack, 'parent')
  store.dispatch(packActivated(null))
  store.dispatch(saveChanges([buildCreate('meeting', buildMeeting())]))
  store.dispatch(packActivated(pack.parent.packId))

  await renderRoutes(store, { name: 'Tabs' })

  expect(screen.getByText(/Your own plans are still on this phone/)).toBeOnTheScreen()
})

test('a parent who leaves their only pack returns to Welcome', async () => {
  const pack = await createPack(buildEventIn(2))
  const route = { name: 'MyFamily', params: { packId: pack.parent.packId } }
  await renderRoutes(await openMemberStore(pack, 'parent'), { name: 'Tabs' }, route)

  await pressText('Leave the pack')
  await pressText('Leave')

  expect(screen.getByText('Use without a pack')).toBeOnTheScreen()
})

test('a parent who is removed from their only pack continues to Welcome', async () => {
  const pack = await createPack(buildEventIn(2))
  const store = await openMemberStore(pack, 'parent')
  await removeMember(pack.leader.http, getMemberKey(pack.parent))
  await store.dispatch(refreshAllResources())
  await renderRoutes(store, { name: 'Tabs' })

  await pressText('Continue')

  expect(screen.getByText('Use without a pack')).toBeOnTheScreen()
})
